import { dayOf, daysBetween, timeOf } from '@rare/core/rules/local-time';
import { at } from '@rare/core/testing/regimens';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { signIn } from '../../testing/app';
import { notifications, phone } from '../../testing/phone-notifications';
import { addMedicine, closeApp, openApp, ringAt, setClock } from '../../testing/reminders';
import { startApp, TODAY } from '../../testing/reminders';
import { useWantedPath } from '../links';
import { logDoses } from '../records/doses';
import { listRecords } from '../records/store';
import { pressesHandled } from './presses';
import { refreshReminders } from './refresh';

const IS_IOS = Platform.OS === 'ios';
const LAST_DAY = '2027-07-09';
const DAYS = daysBetween(TODAY, LAST_DAY);
const wall = (ms) => `${dayOf(new Date(ms))} ${timeOf(new Date(ms))}`;
const rungAs = (title) => phone.rung.filter(({ content }) => title.test(content.title));
const weekday = (day) => new Date(day).getUTCDay();

// Cairo's clocks go forward on 30 April 2027. Jest gives tests a copy of `process`, so the zone is
// set on the real one.
const { env } = require('node:vm').runInThisContext('process');
const zone = env.TZ;
beforeAll(() => void (env.TZ = 'Africa/Cairo'));
afterAll(() => void (zone === undefined ? delete env.TZ : (env.TZ = zone)));

const SIX = ['07:30', '10:00', '13:00', '16:00', '19:00', '23:30'];
const interval = (every, unit) => ({
  type: 'interval',
  every,
  unit,
  anchor: TODAY,
  lateMovesNext: false,
});

/** Each has its medicines, the times due on the nth day, and the days that an iPhone has room for. */
const REGIMENS = {
  'six times a day': { medicines: [{ times: SIX }], due: () => SIX },
  'twice a day, with today’s first dose recorded early': {
    medicines: [{ times: ['08:00', '20:00'] }],
    early: '08:00',
    due: (n) => (n === 0 ? ['20:00'] : ['08:00', '20:00']),
  },
  'a daily tablet, injections on three weekdays and an infusion every two weeks': {
    medicines: [
      { times: ['08:00'] },
      { times: ['08:00', '18:00'], rhythm: { type: 'weekdays', days: [1, 3, 5] } },
      { times: ['10:00'], rhythm: interval(2, 'week') },
    ],
    due: (n, day) => [
      '08:00',
      ...(n % 14 === 0 ? ['10:00'] : []),
      ...([1, 3, 5].includes(weekday(day)) ? ['18:00'] : []),
    ],
  },
  'a taper from twice to once a day that ends after six weeks': {
    medicines: [
      {
        times: ['08:00', '20:00'],
        endDate: '2027-05-21',
        steps: [
          { fromDate: '2027-04-24', doseText: '2.5 mg', slots: [{ slot: '08:00', time: '08:00' }] },
        ],
      },
    ],
    due: (n) => (n < 14 ? ['08:00', '20:00'] : n < 42 ? ['08:00'] : []),
  },
  '21 days on and 7 off': {
    medicines: [
      { times: ['21:00'], rhythm: { type: 'cycle', daysOn: 21, daysOff: 7, anchor: TODAY } },
    ],
    due: (n) => (n % 28 < 21 ? ['21:00'] : []),
    // 61 doses are two cycles and 19 days.
    daysOnIos: 75,
  },
};

test.each(Object.entries(REGIMENS))(
  'offline and unopened for 90 days: %s',
  async (_name, { medicines, early, due, daysOnIos }) => {
    expect(at(TODAY).getTimezoneOffset()).not.toBe(at(LAST_DAY).getTimezoneOffset());
    await startApp();
    for (const given of medicines) {
      const { medication } = await addMedicine(given);
      if (early)
        await logDoses([{ medicationId: medication.id, date: TODAY, slot: early }], 'taken');
    }
    await closeApp();
    phone.online = false;
    notifications.scheduleNotificationAsync.mockClear();
    for (const day of DAYS) {
      ringAt(`${day} 23:59`);
      await phone.wakeInBackground();
    }
    const days = DAYS.slice(0, IS_IOS ? daysOnIos : undefined);
    expect(rungAs(/^Time for/).map((ring) => wall(ring.at))).toEqual(
      days.flatMap((day, n) => due(n, day).map((time) => `${day} ${time}`)),
    );
    expect(rungAs(/^Open the app/)).toHaveLength(days.length < DAYS.length ? 1 : 0);
    expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    if (!IS_IOS) expect(phone.rung.filter(({ channel }) => !channel.enableVibrate)).toEqual([]);
  },
);

test('a button on a repeated reminder records the day on which it rang, each time', async () => {
  const account = await startApp();
  await addMedicine({ times: ['23:30'] });
  for (const [pressed, date] of [
    ['2027-06-02 00:20', '2027-06-01'],
    ['2027-06-02 23:31', '2027-06-02'],
  ]) {
    await closeApp();
    const { identifier } = ringAt(pressed).find((one) => one.identifier.startsWith('repeat'));
    await phone.press(identifier, 'taken');
    await openApp(account);
    await pressesHandled();
    expect(await listRecords('dose', { from: date })).toMatchObject([{ date, state: 'taken' }]);
    if (IS_IOS) expect(useWantedPath.getState().path).toBe(`/doses?date=${date}`);
  }
});

describe('after an upgrade from 0.1.0', () => {
  /** Schedules a dose reminder as that version did. */
  function scheduleAsReleased(accountId, medicationId, date) {
    const ms = at(`${date} 08:00`).getTime();
    const notice = {
      id: `dose:me:${date}:08:00`,
      accountId,
      source: 'plan',
      channel: 'doses',
      at: ms,
      expiresAt: ms + 7_200_000,
      title: 'Time for the 08:00 dose',
      body: '1 medicine. Open the app to see it.',
      link: `/doses?date=${date}`,
      buttons: 'oneDose',
      doses: [{ medicationId, date, slot: '08:00' }],
    };
    return notifications.scheduleNotificationAsync({
      identifier: notice.id,
      content: {
        title: notice.title,
        data: { notice: JSON.stringify(notice) },
        categoryIdentifier: 'oneDose',
      },
      trigger: { type: 'date', date: ms, channelId: 'doses' },
    });
  }

  test('its reminders are replaced, and the one on screen keeps its buttons', async () => {
    const account = await signIn();
    const { medication } = await addMedicine();
    phone.reset();
    await notifications.setNotificationChannelAsync('doses', { name: 'Doses', importance: 5 });
    for (const date of DAYS.slice(0, 7)) await scheduleAsReleased(account.id, medication.id, date);
    const [{ identifier }] = ringAt('08:05');

    await refreshReminders({ rewrite: true });
    await openApp(account);
    await phone.press(identifier, 'taken');
    await waitFor(async () => expect(await listRecords('dose')).toMatchObject([{ date: TODAY }]));
    await pressesHandled();
    await refreshReminders({ rewrite: true });
    setClock('2027-04-13 07:00');
    phone.deliver();
    expect(rungAs(/^Time for/).map((ring) => wall(ring.at))).toEqual(
      DAYS.slice(0, 3).map((day) => `${day} 08:00`),
    );
    if (IS_IOS) return;
    expect(phone.channels.has('doses')).toBe(false);
    expect(phone.channels.get('doses.2')).toMatchObject({ importance: 5, enableVibrate: true });
  });
});
