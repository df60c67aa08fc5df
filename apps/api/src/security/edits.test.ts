import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { watchWrites } from '../testing/world/database-state';
import type { EditRow } from '../testing/world/edits/rows';
import { nameOf, startWorld } from '../testing/world/world';

const world = await startWorld();
const features = import.meta.glob(['../testing/world/edits/*.ts', '!**/rows.ts'], { eager: true });
const rows: EditRow[] = Object.values(features).flatMap((feature) => feature.default(world));
const ofKind = (kind) => rows.filter((row) => row.kind === kind).map((row) => [row.route, row]);
afterEach(world.restore);

async function send(as, request: string, body?: object) {
  const [method, path] = request.split(' ');
  const { status, ok, text } = await world.send(
    as,
    { method, path, body },
    { url: `/api${path}`, body },
  );
  return { status, ok, json: JSON.parse(text) };
}

async function accepted(as, request: string, body?: object) {
  const { ok, json } = await send(as, request, body);
  expect(ok, `${request}: ${JSON.stringify(json)}`).toBe(true);
  return json;
}

/** A catalogue's edition only tells processes to read it again. */
const written = async (since) => (await since()).filter((table) => table !== 'catalogues');

test('every route that writes has a row, and every row a route', () => {
  const writing = world.routes.filter(({ method }) => !['GET', 'DELETE'].includes(method));
  expect([...new Set(rows.map(({ route }) => route))].sort()).toEqual(writing.map(nameOf).sort());
});

test.for(ofKind('creates'))('%s takes a retry, and refuses a changed one', async ([, row]) => {
  const id = randomUUID();
  const request = row.route.replace(':id', row.idInPath ? id : row.id);
  const body = { ...row.body, ...(row.idInPath ? { version: 0 } : { id }) };
  expect((await accepted(row.as, request, body)).id).toBe(id);
  const since = await watchWrites(world.api.ctx);
  expect((await accepted(row.as, request, body)).id).toBe(id);
  expect((await send(row.as, request, { ...body, ...row.change })).status).toBe(409);
  expect(await written(since)).toEqual([]);
});

test.for(ofKind('edits'))('%s refuses a stale save', async ([, row]) => {
  const request = row.route.replace(':id', row.id);
  const { read = request.split(' ')[1] } = row;
  const [path, find = (reply) => reply] = [read].flat();
  const versionNow = async () => find(await accepted(row.as, `GET ${path}`)).version;
  const version = await versionNow();
  expect(version).toBeGreaterThan(0);
  const [colleague, theirRequest, theirs] = row.meanwhile ?? [row.as, request, row.body];
  const theirSave = () => accepted(colleague, theirRequest, { ...theirs, version });
  await theirSave();

  const since = await watchWrites(world.api.ctx);
  await theirSave();
  const mine = { ...row.body, ...row.change };
  const { status, json } = await send(row.as, request, { ...mine, version });
  expect([status, json.error?.code]).toEqual([409, expect.stringMatching(/_conflict$/)]);
  expect(await written(since), 'written by a repeated or a stale save').toEqual([]);
  await accepted(row.as, request, { ...mine, version: await versionNow() });
});
