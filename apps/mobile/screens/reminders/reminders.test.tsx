import { dayOf } from '@rare/core/rules/local-time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { setSession, SIGNED_OUT } from '../../lib/account/session';
import { pressesHandled } from '../../lib/reminders/presses';
import { sendTestReminder } from '../../lib/reminders/raise';
import { refreshReminders } from '../../lib/reminders/refresh';
import { thingsToTell } from '../../lib/reminders/status';
import { accountKey, writeStored } from '../../lib/storage/stored';
import { press, show } from '../../testing/app';
import { phone } from '../../testing/phone-notifications';
import { addMedicine, addVisit, closeApp, ringAt, startApp } from '../../testing/reminders';
import CheckRemindersScreen from './check';
import { RemindersBanner } from './RemindersBanner';

const DENIED = 'Reminders are off — enable notifications in settings.';
const IS_ANDROID = Platform.OS === 'android';

beforeEach(() => {
  jest.spyOn(Linking, 'openSettings').mockReset().mockResolvedValue();
  if (IS_ANDROID) jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
});

describe('the banner', () => {
  test('offers reminders once there is something to remind of, then says they are off', async () => {
    Object.assign(phone, { permission: 'undetermined', answer: 'denied' });
    await startApp();
    show(<RemindersBanner />);
    await act(refreshReminders);
    expect(screen.queryByText(/Allow notifications/)).toBeNull();
    await act(addMedicine);
    await press('Turn on');
    await screen.findByText(DENIED);
    await press('Turn on');
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  });

  (IS_ANDROID ? test : test.skip)('counts a silenced dose channel as off', async () => {
    phone.channels.set('doses', { id: 'doses', importance: 2 });
    await startApp();
    show(<RemindersBanner />);
    expect(await screen.findByText(DENIED)).toBeTruthy();
  });

  (IS_ANDROID ? test : test.skip)('stays until the exact-alarm setting is on', async () => {
    phone.exactAlarms = false;
    await startApp();
    await addMedicine();
    show(<RemindersBanner />);
    await press('Open setting');
    await waitFor(() => expect(startActivityAsync).toHaveBeenCalled());
    expect(screen.getByText(/drop to one a day/)).toBeTruthy();
    phone.exactAlarms = true;
    await press('Open setting');
    await waitFor(() => expect(screen.queryByText(/drop to one a day/)).toBeNull());
    // The alarms that were set without it are set again.
    await act(refreshReminders);
    expect(ringAt('08:00')).toHaveLength(1);
  });

  (IS_ANDROID ? test : test.skip).each([true, false])(
    'a test reminder takes it away only by coming on time: %s',
    async (exactAlarms) => {
      phone.exactAlarms = exactAlarms;
      await startApp();
      await addMedicine();
      show(<RemindersBanner />);
      await sendTestReminder();
      const [{ identifier }] = ringAt('07:05');
      await act(() => phone.press(identifier));
      await act(pressesHandled);
      expect(screen.queryAllByText(/drop to one a day/)).toHaveLength(exactAlarms ? 0 : 1);
    },
  );

  test('case 3: tells of a new time zone, and of a halved gap', async () => {
    const profile = await startApp();
    await addMedicine({ times: ['08:00', '20:00'] });
    await closeApp();
    ringAt('18:00');
    phone.shown.clear();
    // The last plan was made eight hours to the west.
    setSession(SIGNED_OUT);
    const mark = { at: Date.now(), offset: new Date().getTimezoneOffset() + 8 * 60 };
    writeStored(accountKey(profile.id, 'reminder-zone'), { mark });
    setSession({ profile, expired: false });
    await phone.wakeInBackground();
    expect(phone.deliver()).toMatchObject([{ content: { title: 'Your time zone changed' } }]);

    show(<RemindersBanner />);
    await screen.findByText(/Ramipril at 20:00 comes 4 h after the dose before, instead of 12 h/);
    await press('Got it');
    expect(screen.queryByText(/time zone changed/)).toBeNull();
  });

  test('words a long gap with the day of the next dose', async () => {
    await startApp();
    const next = { name: 'Ramipril', date: dayOf(new Date()), time: '20:00' };
    const gaps = [{ ...next, gapMinutes: 31 * 60, usualMinutes: 12 * 60 }];
    thingsToTell.set({ zone: { at: Date.now(), gaps } });
    show(<RemindersBanner />);
    await screen.findByText(/next dose \(Today, 20:00\) comes 31 h after the dose before/);
  });
});

describe('Check my reminders', () => {
  test('lists what the phone holds and until when, and sends a test', async () => {
    await startApp();
    show(<CheckRemindersScreen />);
    await screen.findByText('Nothing is scheduled');
    await act(addMedicine);
    await act(() => addVisit('2027-04-11 10:00'));
    await screen.findByText('8 reminders scheduled');
    expect(screen.getByText(/repeat with no end date, even if you never open/)).toBeTruthy();
    expect(screen.getByText('Visit on Sunday, 11 April at 10:00')).toBeTruthy();
    expect(screen.getAllByText('Ramipril 5 mg')).toHaveLength(3);
    await press('Show more');
    expect(screen.getAllByText('Ramipril 5 mg')).toHaveLength(7);

    await press('Send a test reminder');
    await screen.findByText(`It arrives in ${IS_ANDROID ? 60 : 5} seconds.`);
    await act(refreshReminders);
    expect(ringAt('07:30')).toMatchObject([{ content: { title: 'Test reminder' } }]);
  });

  test('leads to each setting that can be in the way', async () => {
    Object.assign(phone, { permission: 'denied' });
    writeStored('asked-for-notifications', true);
    await startApp();
    show(<CheckRemindersScreen />);
    await press('Send a test reminder');
    await screen.findByText('Allow notifications first.');
    await press(/^Notification permission, Off/);
    await press(IS_ANDROID ? /^Battery saving/ : /^Background App Refresh/);
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 2));
    if (IS_ANDROID) expect(startActivityAsync.mock.lastCall[0]).toMatch(/BATTERY_OPTIMIZATION/);
  });
});
