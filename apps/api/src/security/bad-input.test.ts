import { gzipSync } from 'node:zlib';
import { newPassword, typedPassword } from '@rare/core/contract/auth';
import { urlOf } from '@rare/core/contract/client';
import { check } from '@rare/core/contract/validate';
import { expect, test, vi } from 'vitest';
import { BYTES_PER_VALUE, MAX_JSON_DEPTH } from '../middleware/json-bounds';
import { DEFAULT_MAX_BODY_BYTES } from '../middleware/read-body';
import { placesIn, spoil } from '../testing/world/spoiled';
import { whoMay } from '../testing/world/who-may';
import { nameOf, startWorld, type Sent } from '../testing/world/world';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS = Number(process.env.FUZZ_RUNS ?? 3);

const world = await startWorld();
const ids = [...Object.values(world.things), world.people.peer.id];
const cases = world.routes.map((route) => {
  const rows = whoMay(world).filter(([name]) => name === nameOf(route));
  const [, may, request = {}] = rows.find(([, allowed]) => allowed.length > 0) ?? rows[0] ?? [];
  const role = may?.includes('owner') ? 'owner' : (may?.[0] ?? 'owner');

  /** No request is the server's fault, and one that is refused writes nothing. */
  async function attempt(sent: Sent) {
    const { status, ok, text } = await world.send(role, route, sent);
    const changed = route.method === 'GET' ? [] : await world.restore();
    const label = `${JSON.stringify({ ...sent, raw: undefined }).slice(0, 900)} got ${text.slice(0, 200)}`;
    expect.soft(status, label).toBeLessThan(500);
    if (!ok) expect.soft(changed, label).toEqual([]);
    if (status === 400) expect.soft(JSON.parse(text).error.fields, label).toBeDefined();
    return status;
  }
  return { name: nameOf(route), route, request, attempt };
});

test.for(cases)(
  'spoiled values in $name',
  { timeout: 600_000 },
  async ({ name, route, request, attempt }) => {
    for (const place of placesIn(route, request)) {
      const seed = Buffer.from(name + place.join()).reduce(
        (sum, byte) => (sum * 31 + byte) | 0,
        SEED,
      );
      for (const sent of spoil(request, place, ids, seed, RUNS)) await attempt(sent);
    }
    const path = urlOf(route, request).split('?')[0];
    await attempt({ ...request, url: `${path}?q=%E0%A4%A&limit[a]=1&cursor=%ED%A0%80` });
    if (route.params)
      await attempt({ ...request, url: `/api${route.path.replace(/:\w+/g, '%E0%A4%A')}` });
  },
);

test.for(cases.filter(({ route }) => route.body))(
  'broken bodies to $name',
  async ({ route, request, attempt }) => {
    const limit = route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
    const depth = MAX_JSON_DEPTH + 1;
    const valid = JSON.stringify(request.body);
    const raw = (body, headers = {}) => attempt({ ...request, raw: body, headers });
    const utf16 = { 'Content-Type': 'application/json; charset=utf-16le' };
    expect({
      oversize: await raw(valid.padEnd(limit + 1)),
      packed: await raw(gzipSync(valid.padEnd(limit + 1)), { 'Content-Encoding': 'gzip' }),
      deep: await raw('['.repeat(depth) + ']'.repeat(depth)),
      crowded: await raw(JSON.stringify(Array(limit / BYTES_PER_VALUE + 1).fill(0))),
      cut: await raw(valid.slice(0, -1)),
      utf16: await raw(Buffer.from(valid, 'utf16le'), utf16),
    }).toEqual({ oversize: 413, packed: 413, deep: 413, crowded: 413, cut: 400, utf16: 400 });
  },
);

test.for(cases.filter(({ route }) => route.upload))(
  'broken uploads to $name',
  async ({ request, attempt }) => {
    const part = (name: string, file: string) =>
      `--b\r\nContent-Disposition: form-data; name="${name}"; filename="${file}"\r\n\r\nabc\r\n`;
    const raw = (body: string, type = 'multipart/form-data; boundary=b') =>
      attempt({ query: request.query, raw: body, headers: { 'Content-Type': type } });
    const whole = part('file', 'a');
    const end = '--b--\r\n';
    for (const body of ['', end, whole, whole + whole + end, part('other', 'a') + end]) {
      expect(await raw(body), body).toBe(400);
    }
    expect(await raw(whole + end, 'multipart/form-data')).toBe(400);
    expect(await raw('{}', 'application/json')).toBe(400);
    for (const name of ['a\0b', '../../a', '\u202e'.repeat(999)])
      await raw(part('file', name) + end);
  },
);

test('brackets and commas inside text are not counted as nesting', async () => {
  const { request, attempt } = cases.find(({ name }) => name === 'POST /posts');
  expect(await attempt({ body: { ...request.body, body: '\\"[{,'.repeat(500) } })).toBe(201);
});

test('nothing was logged as an error', () => {
  expect(world.api.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});

test.for([newPassword, typedPassword])(
  'a password is bounded first, and counted once composed',
  (schema) => {
    const korean = '가나다라'.repeat(50);
    expect(schema.parse(korean.normalize('NFD'))).toBe(korean);
    const normalize = vi.spyOn(String.prototype, 'normalize');
    const { fields } = check(schema, `a${'\u0301'.repeat(60_000)}${'\u0316'.repeat(60_000)}`);
    const calls = normalize.mock.calls.length;
    normalize.mockRestore();
    expect([fields, calls]).toEqual([{ body: 'too_long:200' }, 0]);
  },
);
