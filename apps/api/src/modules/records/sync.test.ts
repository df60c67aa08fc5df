import { errors } from '@rare/core/contract/errors';
import { syncRoutes } from '@rare/core/contract/records/sync';
import { DAY_MS, daysBetween, HOUR_MS } from '@rare/core/rules/local-time';
import { regimensOf } from '@rare/core/rules/medications/regimen';
import { dosesBetween } from '@rare/core/rules/medications/schedule';
import { at, logged, regimenOf, writesOf } from '@rare/core/testing/regimens';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { refusal, startTestApi } from '../../testing/test-api';
import { deletion, entry, loseReply, severityEdit, testDevice } from '../../testing/test-device';
import { startNewEpoch } from './records.service';
import { recordCounters, records } from './records.tables';

const api = await startTestApi();
let member;
let phone;
let tablet;

beforeEach(async () => {
  api.clock.set('2027-01-06T03:00:00Z');
  member = await api.member();
  [phone, tablet] = [testDevice(api, member), testDevice(api, member, { pageSize: 25 })];
});

const severities = async (device) => (await device.list()).map(({ severity }) => severity);
const many = (count) => Array.from({ length: count }, (_, n) => entry(`e${n}`));
async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}

test('case 16: an edit on a phone an hour slow wins', async () => {
  await phone.save(entry('a', 4));
  await syncInTurn(phone, tablet);
  tablet.skewMs = -HOUR_MS;
  await tablet.save(severityEdit('a', 4, 7));
  await syncInTurn(tablet, phone);
  expect([await severities(phone), await severities(tablet)]).toEqual([[7], [7]]);
});

test('a fast clock is corrected, so its earlier edit loses to a later one', async () => {
  tablet.skewMs = DAY_MS;
  await tablet.sync();
  await tablet.save(entry('a', 2));
  api.clock.advance(1000);
  await phone.save(entry('a', 9));
  await syncInTurn(phone, tablet, phone);
  expect([await severities(phone), await severities(tablet)]).toEqual([[9], [9]]);
});

test('case 17: a deletion holds when a tablet returns after seven weeks', async () => {
  await phone.save(entry('a'));
  await syncInTurn(phone, tablet);
  await tablet.save(severityEdit('a', 4, 5));
  api.clock.advance(HOUR_MS);
  await phone.save(deletion('a'));
  await phone.sync();
  api.clock.advance(49 * DAY_MS);
  await syncInTurn(tablet, phone);
  expect([await phone.list(), await tablet.list(), await tablet.unsent()]).toEqual([[], [], 0]);
});

test('case 18: an edit made while its push is in flight stays pending, and ends as the edit', async () => {
  await phone.save(entry('a', 3));
  let requests = 0;
  const editInFlight = async (send) => {
    if (requests++ > 0) throw errors.unreachable();
    const reply = await send();
    await phone.save(severityEdit('a', 3, 8));
    return reply;
  };
  await refusal(phone.sync(editInFlight));
  expect(await phone.list()).toMatchObject([{ severity: 8, pending: true }]);
  await syncInTurn(phone, tablet);
  expect(await phone.list()).toMatchObject([{ severity: 8, pending: false }]);
  expect(await severities(tablet)).toEqual([8]);
});

test('case 19: a write uploaded late reaches a phone that has pulled since it was made', async () => {
  await tablet.save(entry('early', 6));
  api.clock.advance(HOUR_MS);
  await phone.save(entry('other', 1));
  await phone.sync();
  api.clock.advance(HOUR_MS);
  await syncInTurn(tablet, phone);
  expect((await severities(phone)).sort()).toEqual([1, 6]);
});

test('case 20: 60 records with one timestamp all arrive in pages of 25', async () => {
  await phone.save(...many(60));
  await phone.sync();
  const sizes = [];
  await tablet.sync(async (send, route) => {
    const page = await send();
    if (route === syncRoutes.pull) sizes.push(page.items.length);
    return page;
  });
  expect(sizes).toEqual([25, 25, 10]);
  expect(await tablet.dump()).toEqual(await phone.dump());
});

async function statesOn(device, day, now) {
  const kinds = ['medication', 'schedule', 'scheduleChange', 'dose'];
  const regimens = regimensOf(...(await Promise.all(kinds.map((kind) => device.list(kind)))));
  return dosesBetween(regimens, day, day, at(now)).map(({ state }) => state);
}

test('case 21: a dose taken offline is taken on both, though the other phone showed it missed', async () => {
  const regimen = regimenOf('2027-01-05');
  await phone.save(...writesOf(regimen));
  await syncInTurn(phone, tablet);
  await phone.save(writesOf(logged(regimen, '2027-01-06 08:00')).at(-1));
  await tablet.sync();
  expect(await statesOn(tablet, '2027-01-06', '2027-01-06 10:05')).toEqual(['missed']);
  await syncInTurn(phone, tablet);
  for (const device of [phone, tablet])
    expect(await statesOn(device, '2027-01-06', '2027-01-06 10:05')).toEqual(['taken']);
});

test('case 24: one record of 500 holds a NUL; 499 are stored and that one is flagged', async () => {
  await phone.save(...many(500));
  await phone.database.write((sql) =>
    sql.runAsync(`update records set body = json_set(body, '$.note', json(?)) where id = 'e250'`, [
      JSON.stringify('a\u0000b'),
    ]),
  );
  await syncInTurn(phone, tablet);
  expect(await tablet.list()).toHaveLength(499);
  expect((await phone.list()).filter(({ pending }) => pending)).toMatchObject([
    { id: 'e250', note: 'a\u0000b', refused: '{"body.note":"unstorable_text"}' },
  ]);
  await phone.save({
    kind: 'symptomEntry',
    id: 'e250',
    from: { note: 'a\u0000b' },
    to: { note: 'ab' },
  });
  await syncInTurn(phone, tablet);
  expect([await phone.unsent(), (await tablet.list()).length]).toEqual([0, 500]);
});

test('a record refused on its own is flagged, and is not sent again and again', async () => {
  await phone.save(entry('a', 4, { occurredAt: '2030-01-01T00:00:00Z' }));
  await phone.sync();
  expect(await phone.list()).toMatchObject([{ refused: '{"body.occurredAt":"in_future"}' }]);
  const routes = [];
  await phone.sync((send, route) => (routes.push(route), send()));
  expect(routes).toEqual([syncRoutes.pull]);
});

test('an edit costs one request, and a lost reply makes no second copy', async () => {
  await phone.save(entry('a'));
  await refusal(phone.sync(loseReply));
  expect(await phone.unsent()).toBe(1);
  await phone.sync();
  await phone.save(entry('b'));
  const routes = [];
  await phone.sync((send, route) => (routes.push(route), send()));
  expect(routes).toEqual([syncRoutes.push]);
  expect(await phone.position()).toMatchObject({ version: 2, behind: false });
});

test('a new phone has today’s doses right after its first page of a long history', async () => {
  let daily = regimenOf('2026-06-01', { name: 'A' });
  for (const day of daysBetween('2026-06-01', '2027-01-06')) daily = logged(daily, `${day} 08:00`);
  // Taken five days late, which moves the next from 1 January to the 6th.
  const rhythm = { type: 'interval', every: 4, unit: 'month', lateMovesNext: true };
  const rare = regimenOf('2026-09-01', { name: 'B', rhythm: { ...rhythm, anchor: '2026-09-01' } });
  const late = logged(rare, '2026-09-01 08:00', { when: '2026-09-06 09:00' });
  await phone.save(...writesOf(daily), ...writesOf(late));
  await phone.sync();

  let pulls = 0;
  const cutOff = (send, route) =>
    route === syncRoutes.pull && pulls++ > 0 ? Promise.reject(errors.unreachable()) : send();
  await refusal(tablet.sync(cutOff));
  expect(await statesOn(tablet, '2027-01-06', '2027-01-06 09:00')).toEqual(['taken', 'open']);
  expect(await tablet.position()).toMatchObject({ version: 25, behind: true });
  expect((await tablet.list('dose')).length).toBeLessThan(70);
  await tablet.sync();
  expect(await tablet.dump()).toEqual(await phone.dump());
});

test.each([
  ['a new epoch', () => startNewEpoch(api.ctx)],
  ['a version that went back', async () => undefined],
])('after a restore, shown by %s, phones put back what the backup lacked', async (_, mark) => {
  await phone.save(entry('kept', 1));
  await phone.sync();
  await phone.save(entry('lost', 2));
  await syncInTurn(phone, tablet);
  await api.ctx.db.delete(records).where(eq(records.id, 'lost'));
  const theirs = eq(recordCounters.userId, member.id);
  await api.ctx.db.update(recordCounters).set({ version: 1 }).where(theirs);
  await mark();
  const fresh = testDevice(api, member);
  await syncInTurn(tablet, fresh);
  expect((await severities(fresh)).sort()).toEqual([1, 2]);
  expect(await tablet.unsent()).toBe(0);
});

test('an outdated app is told so and keeps its queue', async () => {
  await phone.save(entry('a'));
  const asOlderApp = (_, route, { body }) => member.call(route, { body: { ...body, format: 0 } });
  expect((await refusal(phone.sync(asOlderApp))).code).toBe('app_outdated');
  expect(await phone.list()).toMatchObject([{ pending: true, refused: null }]);
});

test('a page that arrives after signing out is not stored', async () => {
  await phone.save(entry('a'));
  await phone.sync();
  await refusal(tablet.sync((send) => send().finally(() => (tablet.present = false))));
  expect(await tablet.dump()).toEqual([]);
});
