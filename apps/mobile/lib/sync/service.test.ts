import { errors } from '@rare/core/contract/errors';
import { RECORDS_CHANGED, syncRoutes } from '@rare/core/contract/records/sync';
import { AppState } from 'react-native';
import { answer, signIn } from '../../testing/app';
import { answerSync } from '../../testing/sync-server';
import { setSession } from '../account/session';
import { setOnline } from '../api/connection';
import { newId } from '../ids';
import { useSubscriptions } from '../realtime/rooms';
import { listRecords, saveRecords } from '../records/store';
import { accountKey, readStored, writeStored } from '../storage/stored';
import { startSync, syncNow, unsentCount, useSyncStatus } from './service';

const save = (name) => saveRecords([{ kind: 'person', id: newId(), body: { name } }]);
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
let stop = () => undefined;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('it syncs on start, on foreground, on reconnect, after edits and by a gentle poll', async () => {
  const { pull, push } = answerSync();
  const listening = jest.spyOn(AppState, 'addEventListener');
  stop = startSync((await signIn()).id);
  await pass(1);
  expect(pull).toHaveBeenCalledTimes(1);

  listening.mock.calls.at(-1)[1]('active');
  await pass(1);
  setOnline(false);
  setOnline(true);
  await pass(1);
  expect(pull).toHaveBeenCalledTimes(3);

  await save('A');
  await save('B');
  await pass(1);
  expect([push.mock.calls.length, await unsentCount()]).toEqual([1, 0]);

  await pass(31);
  expect(pull).toHaveBeenCalledTimes(4);
  stop();
  await pass(600);
  expect(pull).toHaveBeenCalledTimes(4);
});

test('it pulls at once when the socket tells of another device’s change, and not for its own', async () => {
  const { pull } = answerSync();
  stop = startSync((await signIn()).id);
  await save('A');
  await pass(1);
  pull.mockClear();
  const { listener } = useSubscriptions
    .getState()
    .all.find(({ events }) => events.includes(RECORDS_CHANGED));
  await listener({ version: 1 });
  expect(pull).not.toHaveBeenCalled();
  await listener({ version: 2 });
  expect(pull).toHaveBeenCalledTimes(1);
});

test('an edit is sent without waiting for a pull that has stalled', async () => {
  const { push } = answerSync();
  const stalled = answer(syncRoutes.pull, () => new Promise(() => undefined));
  stop = startSync((await signIn()).id);
  await pass(1);
  expect(stalled).toHaveBeenCalledTimes(1);
  await save('A');
  await pass(1);
  expect([push.mock.calls.length, await unsentCount()]).toEqual([1, 0]);
  expect(useSyncStatus.getState().failures).toBe(0);
  // The pull that followed has stalled too, and the next test would wait behind it.
  answerSync();
  await save('B');
  await syncNow();
});

test('a failing server is tried less and less often, and the queue is kept', async () => {
  const { id } = await signIn();
  const failing = answer(syncRoutes.push, () => Promise.reject(errors.unavailable()));
  await save('A');
  stop = startSync(id);
  await pass(600);
  expect(failing.mock.calls.length).toBeGreaterThanOrEqual(9);
  expect(failing.mock.calls.length).toBeLessThanOrEqual(10);
  expect(await unsentCount()).toBe(1);
  answerSync();
  await pass(300);
  expect(await unsentCount()).toBe(0);
});

test('case 22: another member sees and sends nothing of an expired session, whose owner gets it back', async () => {
  const { push } = answerSync();
  const first = await signIn();
  setSession({ profile: first, expired: true });
  await save('Unsent');
  writeStored(accountKey(first.id, 'draft:note'), 'half written');
  await syncNow();

  await signIn();
  await syncNow();
  expect([await listRecords('person'), await unsentCount()]).toEqual([[], 0]);
  expect(push).not.toHaveBeenCalled();

  await signIn(first);
  await syncNow();
  expect(push.mock.calls[0][0].body.records).toMatchObject([{ body: { name: 'Unsent' } }]);
  expect(await listRecords('person')).toMatchObject([{ name: 'Unsent', pending: false }]);
  expect(readStored(accountKey(first.id, 'draft:note'))).toBe('half written');
});
