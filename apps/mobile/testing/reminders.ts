import { at, regimenOf, writesOf } from '@rare/core/testing/regimens';
import { AppState } from 'react-native';
import { newId } from '../lib/ids';
import { useWantedPath } from '../lib/links';
import { saveRecords } from '../lib/records/store';
import { exactAlarms } from '../lib/reminders/exact-alarms';
import { usePermission } from '../lib/reminders/permission';
import { refreshReminders } from '../lib/reminders/refresh';
import { startReminders } from '../lib/reminders/service';
import { writeStored } from '../lib/storage/stored';
import { signIn } from './app';
import { phone } from './phone-notifications';

export const TODAY = '2027-04-10';

let stop;

/** Sets the clock to a time of `TODAY`, or to a whole `YYYY-MM-DD HH:mm`. */
export const setClock = (when) =>
  jest.setSystemTime(at(when.length > 5 ? when : `${TODAY} ${when}`));

export async function openApp(account) {
  AppState.currentState = 'active';
  stop = startReminders(account.id);
  await refreshReminders();
}

export async function closeApp() {
  AppState.currentState = 'background';
  stop?.();
  stop = undefined;
  await refreshReminders();
}

/** A new account with the app open. */
export async function startApp() {
  const account = await signIn();
  await openApp(account);
  return account;
}

export async function addMedicine(given = {}) {
  const regimen = regimenOf(`${TODAY} 06:00`, { id: newId(), ...given });
  await saveRecords(
    writesOf(regimen).map((write) => ({
      ...write,
      id: write.kind === 'schedule' ? newId() : write.id,
    })),
  );
  await refreshReminders();
  return regimen;
}

export async function addVisit(when, leadTimes = ['1d']) {
  const body = {
    hospitalName: 'Sample Hospital',
    at: at(when).toISOString(),
    leadTimes,
    done: false,
  };
  const id = newId();
  await saveRecords([{ kind: 'visit', id, body }]);
  await refreshReminders();
  return id;
}

/** Moves the clock on, and gives what the phone then shows. */
export function ringAt(when) {
  setClock(when);
  return phone.deliver();
}

beforeEach(() => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  setClock('07:00');
  phone.reset();
  exactAlarms.setState({ known: false });
  usePermission.setState({ permission: undefined });
  useWantedPath.setState({ path: undefined });
  writeStored('asked-for-notifications', undefined);
});

afterEach(async () => {
  await closeApp();
  jest.useRealTimers();
});
