import { syncRoutes } from '@rare/core/contract/records/sync';
import { doseId } from '@rare/core/contract/records/medications';
import { waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { answer } from '../testing/app';
import { phone } from '../testing/phone-notifications';
import { addMedicine, closeApp, openApp, ringAt, startApp, TODAY } from '../testing/reminders';
import { SIGNED_OUT, useSession } from './account/session';
import { newId } from './ids';
import { listRecords } from './records/store';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const flyTo = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);
const onAndroid = Platform.OS === 'android' ? test : test.skip;

beforeEach(() => {
  flyTo('Asia/Seoul');
  reloadAppAsync.mockReset().mockResolvedValue();
});

test('case 3: a new zone restarts the engine, after the press that opened the app is saved', async () => {
  const account = await startApp();
  await addMedicine();
  await closeApp();
  await phone.wakeInBackground();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  const [{ identifier }] = ringAt('08:00');
  flyTo('Europe/London');
  let saved;
  reloadAppAsync.mockImplementation(async () => (saved ??= listRecords('dose')));
  await phone.press(identifier, 'taken');
  await openApp(account);
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
  expect(await saved).toMatchObject([{ state: 'taken' }]);
});

test('a background task goes on planning when the restart is refused', async () => {
  await startApp();
  await addMedicine();
  await closeApp();
  flyTo('Europe/London');
  reloadAppAsync.mockRejectedValue(new Error('The current activity is no longer available'));
  ringAt('2027-04-15 12:00');
  await phone.wakeInBackground();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  expect(phone.upcoming().filter(({ identifier }) => /^followUp/.test(identifier))).toHaveLength(7);
});

onAndroid('a dose that the sync after a press finds taken elsewhere does not ring', async () => {
  await startApp();
  const { medication } = await addMedicine({ times: ['08:00', '08:20'] });
  await closeApp();
  const [{ identifier }] = ringAt('08:00');
  const now = new Date().toISOString();
  const body = { medicationId: medication.id, date: TODAY, slot: '08:20', state: 'taken', at: now };
  const log = { kind: 'dose', id: doseId(body), body, updatedAt: now, writeId: newId() };
  const position = { epoch: newId(), version: 9, serverTime: now };
  answer(syncRoutes.push, ({ body: { records } }) => ({
    ...position,
    previousVersion: 1,
    results: records.map(() => ({ status: 'stored' })),
  }));
  answer(syncRoutes.pull, { ...position, items: [log], nextCursor: null });
  await phone.press(identifier, 'taken');
  expect(await listRecords('dose')).toHaveLength(2);
  expect(ringAt('09:00')).toEqual([]);
});

onAndroid('a press that finds the session unreadable cancels no reminder', async () => {
  await startApp();
  await addMedicine();
  await closeApp();
  const [{ identifier }] = ringAt('08:00');
  const held = phone.upcoming();
  useSession.setState(SIGNED_OUT);
  await phone.press(identifier, 'taken');
  expect(phone.upcoming()).toEqual(held);
});
