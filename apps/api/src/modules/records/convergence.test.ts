import { errors, hasCode } from '@rare/core/contract/errors';
import { syncRoutes } from '@rare/core/contract/records/sync';
import { DAY_MS, HOUR_MS } from '@rare/core/rules/local-time';
import { isNewer } from '@rare/core/rules/records/stamp';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestApi } from '../../testing/test-api';
import { deletion, entry, testDevice } from '../../testing/test-device';
import { startNewEpoch } from './records.service';
import { recordCounters, records } from './records.tables';

const api = await startTestApi();

const on = fc.nat(2);
const skew = fc.constantFrom(0, 1, -HOUR_MS, HOUR_MS, -400 * DAY_MS, 400 * DAY_MS);
/** A severity of 0 stands for a deletion. */
const edit = fc.record({ id: fc.constantFrom(...'abcdef'), severity: fc.nat(10) });
/** What becomes of each request of a sync in turn. An edit is made while that one is in flight. */
const fate = fc.oneof(fc.constantFrom('arrives', 'dropped', 'reply lost', 'doubled'), edit);
const step = (type, fields, weight) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const story = fc.array(
  fc.oneof(
    step('write', { on, edit }, 8),
    step('sync', { on, fates: fc.array(fate, { maxLength: 4 }) }, 7),
    step('replay', { pick: fc.nat() }, 2),
    step('wait', { ms: fc.constantFrom(1, HOUR_MS, 50 * DAY_MS) }, 2),
    step('reclock', { on, skew }, 1),
    step('backup', {}, 1),
    step('restore', {}, 1),
  ),
  { minLength: 15, maxLength: 45, size: 'max' },
);

async function backUp(userId) {
  const tables = [recordCounters, records];
  const theirs = (table) => eq(table.userId, userId);
  const { db } = api.ctx;
  const kept = await Promise.all(tables.map((t) => db.select().from(t).where(theirs(t))));
  return async function restore() {
    for (const [place, table] of tables.entries()) {
      await db.delete(table).where(theirs(table));
      if (kept[place].length > 0) await db.insert(table).values(kept[place]);
    }
    await startNewEpoch(api.ctx);
  };
}

async function play(skews, steps) {
  api.clock.set('2027-01-06T03:00:00Z');
  const member = await api.member();
  const devices = skews.map((skewMs, n) => testDevice(api, member, { skewMs, pageSize: 2 + n }));
  /** The greatest write ever made to each record, on any device. */
  const winners = new Map();
  const pushes = [];
  let restore = await backUp(member.id);

  async function write(device, { id, severity }) {
    const find = async () => (await device.dump()).find((record) => record.id === id);
    const seen = await find();
    await device.save(severity === 0 ? deletion(id) : entry(id, severity));
    const made = await find();
    // Whatever its clock says, an edit outranks what its author was looking at.
    if (seen) expect(isNewer(made, seen)).toBe(true);
    if (!winners.has(id) || isNewer(made, winners.get(id))) winners.set(id, made);
  }

  const networkOf = (device, fates) => async (send, route) => {
    const next = fates.shift() ?? 'arrives';
    if (route === syncRoutes.push) pushes.push(send);
    if (next === 'dropped') throw errors.unreachable();
    if (next === 'doubled') await send();
    const reply = await send();
    if (next === 'reply lost') throw errors.unreachable();
    if (typeof next === 'object') await write(device, next);
    return reply;
  };

  const actions = {
    write: ({ on, edit }) => write(devices[on], edit),
    sync: ({ on, fates }) =>
      devices[on].sync(networkOf(devices[on], [...fates])).catch((error) => {
        if (!hasCode(error, 'unreachable')) throw error;
      }),
    replay: ({ pick }) => pushes[pick % pushes.length]?.(),
    wait: ({ ms }) => api.clock.advance(ms),
    reclock: ({ on, skew }) => (devices[on].skewMs = skew),
    backup: async () => (restore = await backUp(member.id)),
    restore: () => restore(),
  };
  for (const next of steps) await actions[next.type](next);

  for (const device of [...devices, ...devices]) await device.sync();
  const newcomer = testDevice(api, member);
  await newcomer.sync();
  const expected = [...winners.keys()].sort().map((id) => winners.get(id));
  for (const device of [...devices, newcomer]) {
    expect(await device.dump()).toEqual(expected);
    expect(await device.unsent()).toBe(0);
    await device.close();
  }
}

test('three devices converge on the last write to every record, through skewed clocks, lost replies, replays, deletions and restores', async () => {
  const property = fc.asyncProperty(fc.tuple(skew, skew, skew), story, play);
  await fc.assert(property, { seed: 20270106, numRuns: 60 });
}, 600_000);
