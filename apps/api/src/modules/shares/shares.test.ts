import { randomUUID } from 'node:crypto';
import { shareRoutes } from '@rare/core/contract/shares';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { refusal, startTestApi } from '../../testing/test-api';
import { wasErased } from '../../services/erasures';
import { requireOwnShare, shareViewsByIds } from './shares.service';
import { shares } from './shares.tables';

const api = await startTestApi();
const owner = await api.member();
const other = await api.editor();

const day = { date: '2027-01-02', count: 2, maxSeverity: 7 };
const symptoms = [{ name: 'Hand pain', days: [day] }];
const range = { fromDate: '2026-12-08', toDate: '2027-01-06' };
const create = (change = {}, member = owner) =>
  member.call(shareRoutes.create, {
    body: { ...range, includes: ['symptoms'], snapshot: { symptoms }, ...change },
  });

test('a retry makes one share, and another member cannot read it through its id', async () => {
  const member = await api.member();
  const id = randomUUID();
  const [first, again] = await Promise.all([create({ id }, member), create({ id }, member)]);
  expect(again).toEqual(first);
  expect((await member.call(shareRoutes.mine, { query: {} })).items).toEqual([first]);

  const params = { id };
  expect((await refusal(create({ id }, other))).code).toBe('not_found');
  expect((await refusal(other.call(shareRoutes.one, { params }))).code).toBe('not_found');
  expect((await refusal(other.call(shareRoutes.revoke, { params }))).code).toBe('not_found');
  expect((await refusal(requireOwnShare(api.ctx, other.id, id))).fields).toHaveProperty('shareId');
  expect(await wasErased(api.ctx, 'share', id)).toBe(false);
});

test('a share covers 7 to 90 days that have begun', async () => {
  await create({ fromDate: '2026-12-31' });
  await create({ fromDate: '2026-10-09' });
  for (const [change, issue] of [
    [{ fromDate: '2027-01-01' }, 'share_range'],
    [{ fromDate: '2026-10-08' }, 'share_range'],
    [{ fromDate: '2027-01-07' }, 'end_before_start'],
    [{ toDate: '2027-01-08' }, 'in_future'],
    [{ toDate: '2027-02-30' }, 'invalid'],
  ])
    expect((await refusal(create(change))).fields.toDate).toBe(issue);
});

test.each([
  ['a note', { symptoms: [{ name: 'Pain', days: [{ ...day, note: 'private' }] }] }],
  ['a hospital', { symptoms, hospitalName: 'A hospital' }],
  ['a log that was not chosen', { symptoms, adherence: [] }],
  [
    'a day outside the range',
    { symptoms: [{ name: 'A', days: [{ ...day, date: '2026-12-07' }] }] },
  ],
  ['a day twice', { symptoms: [{ name: 'A', days: [day, day] }] }],
  ['nothing', {}],
])('a snapshot with %s is refused', async (_, snapshot) => {
  const { status, fields } = await refusal(create({ snapshot }));
  expect([status, Object.keys(fields)[0].split('.')[0]]).toEqual([400, 'snapshot']);
});

test('revoking erases the snapshot for good, and tells those who cached it', async () => {
  const { id } = await create();
  const standing = await create();
  const unknown = randomUUID();
  const revoked = await owner.call(shareRoutes.revoke, { params: { id } });
  api.clock.advance(1000);
  expect(await owner.call(shareRoutes.revoke, { params: { id } })).toEqual(revoked);
  expect((await create({ id })).snapshot).toBeNull();

  const [row] = await api.ctx.db.select().from(shares).where(eq(shares.id, id));
  expect(JSON.stringify(row)).not.toContain('Hand pain');
  expect(await wasErased(api.ctx, 'share', id)).toBe(true);
  expect((await shareViewsByIds(api.ctx, [id, null])).get(id).snapshot).toBeNull();
  expect((await refusal(requireOwnShare(api.ctx, owner.id, id))).status).toBe(400);
  const body = { ids: [id, standing.id, unknown] };
  expect((await other.call(shareRoutes.withdrawn, { body })).ids).toEqual([id, unknown]);
});
