import { randomUUID } from 'node:crypto';
import {
  MAX_PAGE_BYTES,
  MAX_RECORDS,
  MAX_RECORDS_BYTES,
  RECORDS_CHANGED,
  syncRoutes,
} from '@rare/core/contract/records/sync';
import { settingsRoutes } from '@rare/core/contract/settings';
import { readExport } from '@rare/core/rules/records/record-import';
import { regimenOf, writesOf } from '@rare/core/testing/regimens';
import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { refusal, startTestApi } from '../../testing/test-api';
import { deletion, entry, stamped } from '../../testing/test-device';
import { recordCounters, records } from './records.tables';
import { addSampleRecords } from './samples.service';

const api = await startTestApi();
const push = (member, ...sent) => member.call(syncRoutes.push, { body: { records: sent } });
const pull = (member, query = {}) => member.call(syncRoutes.pull, { query });
const statuses = ({ results }) => results.map(({ status }) => status);

test('only a greater stamp is stored, and a replay changes nothing', async () => {
  const member = await api.member();
  const older = stamped(entry('a', 3), '2027-01-06T01:00:00Z');
  const newer = stamped(entry('a', 8));
  expect(statuses(await push(member, newer))).toEqual(['stored']);
  const before = await pull(member);
  expect(statuses(await push(member, newer, older))).toEqual(['unchanged', 'unchanged']);
  expect(await pull(member)).toEqual(before);
  expect(before.items).toMatchObject([newer]);
});

test('of one record sent twice in a batch, the greater write id wins a tie', async () => {
  const member = await api.member();
  const writeId = (digit) => `${digit}0000000-0000-4000-8000-000000000000`;
  const high = { ...stamped(entry('a', 9)), writeId: writeId('a') };
  const low = { ...stamped(entry('a', 1)), writeId: writeId('9') };
  expect(statuses(await push(member, high, low))).toEqual(['stored', 'unchanged']);
  expect(statuses(await push(member, low))).toEqual(['unchanged']);
});

test('the account’s sockets are told of each new version', async () => {
  const member = await api.member();
  const socket = await member.socket();
  const heard = new Promise((resolve) => socket.once(RECORDS_CHANGED, resolve));
  await push(member, stamped(entry('a')));
  expect(await heard).toEqual({ version: 1 });
});

test('a deletion erases the body and keeps the stamp', async () => {
  const member = await api.member();
  await push(member, stamped(entry('a', 4, { note: 'private' }), '2027-01-06T01:00:00Z'));
  await push(member, stamped(deletion('a')));
  const rows = await api.ctx.db.select().from(records).where(eq(records.userId, member.id));
  expect(rows).toMatchObject([{ id: 'a', body: null, day: null, version: 2 }]);
});

test('records reach their owner only, whatever their ids', async () => {
  const owner = await api.member();
  const other = await api.member();
  const editor = await api.editor();
  await push(owner, stamped(entry('a', 2), '2027-01-06T01:00:00Z'));
  await push(other, stamped(deletion('a')));
  expect((await pull(owner)).items).toMatchObject([{ body: { severity: 2 } }]);
  expect((await pull(editor)).items).toEqual([]);
  expect((await editor.call(syncRoutes.current, { query: {} })).items).toEqual([]);
  expect((await refusal(pull(api.guest))).status).toBe(401);
});

test('pushes at the same moment get distinct versions, and a reader between them misses none', async () => {
  const member = await api.member();
  const seen = new Map();
  let cursor = '0';
  const read = async () => {
    const page = await pull(member, { cursor });
    for (const item of page.items) seen.set(item.id, item.body.severity);
    cursor = page.nextCursor ?? String(page.version);
  };
  let writing = true;
  const writers = Array.from({ length: 30 }, (_, n) => {
    const rival = stamped(entry('same', n === 29 ? 10 : 1), `2027-01-06T02:${10 + n}:00Z`);
    return push(member, stamped(entry(`own-${n}`)), rival);
  });
  const written = Promise.all(writers).finally(() => (writing = false));
  while (writing) await read();
  await written;
  await read();
  expect([seen.size, seen.get('same')]).toEqual([31, 10]);
});

test('case 30: bad input is a 4xx that names the field, and a +09:00 time is accepted', async () => {
  const member = await api.member();
  const malformed = await member.http().post('/api/records/push').type('json').send('{"records":[');
  expect([malformed.status, malformed.body.error.fields]).toEqual([400, { body: 'not_json' }]);

  const [, schedule] = writesOf(regimenOf('2027-01-05'));
  const bad = [
    [entry('a', 4, { occurredAt: '2026-02-30T08:00:00Z' }), 'body.occurredAt', 'invalid'],
    [entry('a', null), 'body.severity', 'severity'],
    [entry('a', 11), 'body.severity', 'severity'],
    [entry('a', 4, { occurredAt: '2027-02-01T08:00:00Z' }), 'body.occurredAt', 'in_future'],
    [
      { ...schedule, body: { ...schedule.body, endDate: '2027-01-04' } },
      'body.endDate',
      'end_before_start',
    ],
    [{ ...entry('a'), kind: 'constructor' }, 'kind', 'invalid'],
    [entry('a\u0000'), 'id', 'unstorable_text'],
    [entry('a'.repeat(201)), 'id', 'too_long:200'],
  ];
  for (const [write, field, issue] of bad) {
    const fields = { [`records.0.${field}`]: issue };
    expect(await refusal(push(member, stamped(write)))).toMatchObject({ status: 400, fields });
  }
  expect((await refusal(push(member, null))).status).toBe(400);
  expect((await refusal(pull(member, { cursor: '-1' }))).fields).toEqual({ cursor: 'invalid' });

  const seoul = entry('a', 4, { occurredAt: '2027-01-06T08:00:00+09:00' });
  await push(member, stamped(seoul, '2027-01-06T08:01:00+09:00'));
  expect((await pull(member)).items).toMatchObject([
    { updatedAt: '2027-01-05T23:01:00.000Z', body: { occurredAt: '2027-01-05T23:00:00.000Z' } },
  ]);
});

test('a push has a limit, and so has an account, which can still edit when full', async () => {
  const member = await api.member();
  const tooMany = Array.from({ length: 501 }, (_, n) => stamped(entry(`e${n}`)));
  expect((await refusal(push(member, ...tooMany))).fields).toEqual({ records: 'too_many:500' });
  await push(member, stamped(entry('a'), '2027-01-06T01:00:00Z'));
  await api.ctx.db
    .update(recordCounters)
    .set({ recordCount: MAX_RECORDS })
    .where(eq(recordCounters.userId, member.id));
  expect((await refusal(push(member, stamped(entry('b'))))).code).toBe('records_full');
  expect(statuses(await push(member, stamped(entry('a', 9))))).toEqual(['stored']);
});

test('texts that are heavy with marks come back whole, in pages of bounded bytes', async () => {
  const member = await api.member();
  const heavy = (n) => {
    const write = entry(`heavy${n}`);
    return stamped({
      ...write,
      body: { ...write.body, note: `가${'\u20d7'.repeat(15)}`.repeat(1000) },
    });
  };
  const sent = Array.from({ length: 60 }, (_, n) => heavy(n));
  expect(new Set(statuses(await push(member, ...sent)))).toEqual(new Set(['stored']));
  for (const route of [syncRoutes.pull, syncRoutes.current]) {
    const first = await member.call(route, { query: {} });
    const second = await member.call(route, { query: { cursor: first.nextCursor } });
    expect(Buffer.byteLength(JSON.stringify(first))).toBeLessThan(MAX_PAGE_BYTES + 70_000);
    expect(second.nextCursor).toBeNull();
    const notes = [...first.items, ...second.items].map(({ id, body }) => [id, body.note]);
    expect(notes.sort()).toEqual(sent.map(({ id, body }) => [id, body.note]).sort());
  }
});

test('an account’s bytes have a limit: what it holds counts, and deleting makes room', async () => {
  const member = await api.member();
  const early = (write) => stamped(write, '2027-01-06T01:00:00Z');
  await push(member, early(entry('large')), early(entry('small')));
  const atLimit = () =>
    api.ctx.db
      .update(recordCounters)
      .set({ bytesPushed: MAX_RECORDS_BYTES })
      .where(eq(recordCounters.userId, member.id));
  await atLimit();
  expect(statuses(await push(member, stamped(entry('a'))))).toEqual(['stored']);

  const { db } = api.ctx;
  // One row that claims the whole quota stands for 200 MB of them.
  const resize = (from) =>
    db.execute(
      sql.raw(
        `alter table records drop bytes, add bytes integer not null generated always as (${from}) stored`,
      ),
    );
  const measured = 'coalesce(octet_length(body::text), 0)';
  await resize(
    `case when id = 'large' and body is not null then ${MAX_RECORDS_BYTES} else ${measured} end`,
  );
  onTestFinished(() => resize(measured));
  await atLimit();
  expect(statuses(await push(member, stamped(entry('small', 9))))).toEqual(['stored']);
  const mixed = [stamped(entry('b')), stamped(deletion('large'))];
  expect((await refusal(push(member, mixed[0]))).code).toBe('records_full');
  expect(statuses(await push(member, ...mixed))).toEqual(['stored', 'stored']);
});

test('another record format is refused, in either direction', async () => {
  const member = await api.member();
  const body = { format: 0, records: [stamped(entry(randomUUID()))] };
  expect((await refusal(member.call(syncRoutes.push, { body }))).code).toBe('app_outdated');
  expect((await refusal(pull(member, { format: 999 }))).code).toBe('server_outdated');
});

test('the demo’s records are valid, and the account export of them can be imported', async () => {
  const member = await api.member();
  const caregiver = await api.member();
  await addSampleRecords(api.ctx, { member: member.viewer, caregiver: caregiver.viewer });
  const file = await (await member.call(settingsRoutes.exportAccount)).text();
  const { medications, doseLogs, visits } = JSON.parse(file);
  expect([medications.length, visits.length]).toEqual([3, 3]);
  expect(new Set(doseLogs.map(({ state }) => state))).toEqual(
    new Set(['taken', 'skipped', 'missed']),
  );
  expect(readExport(Buffer.from(file))).toEqual((await pull(member, { limit: 1000 })).items);
  const { people } = await (await caregiver.call(settingsRoutes.exportAccount)).json();
  expect(people).toHaveLength(2);
});
