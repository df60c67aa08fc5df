import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { at, changed, logged, regimenOf } from '../../testing/regimens';
import { groupBy } from '../groups';
import { dayOf, daysApart, daysBetween, momentOf, shiftDay, timeOf } from '../local-time';
import { dosesBetween, nextDose } from '../medications/schedule';
import { alarmSeries, matchesDoses } from './calendar-alarms';
import { planReminders } from './reminder-plan';
import { dayRungFor, weekdayOf } from './repeats';

const IOS = { capacity: 63, days: 366, canRepeat: true };
const ANDROID = { ...IOS, capacity: 450 };
// A Saturday.
const NOW = '2027-04-10 07:00';
const SIX = ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];

beforeEach(() => void vi.stubEnv('TZ', 'Asia/Seoul'));
afterEach(() => vi.unstubAllEnvs());

const plan = (regimens, limits = IOS, now = at(NOW), more = {}) =>
  planReminders({ regimens, stocks: [], visits: [], snoozes: [], ...more }, now, {
    followUps: true,
    ...limits,
  });
const medicine = (given) => regimenOf('2027-04-01', given);
const repeatsOf = ({ upcoming }) => upcoming.flatMap(({ repeat }) => repeat ?? []);
const daysCovered = ({ runsOutAt }) => daysApart(NOW.slice(0, 10), dayOf(new Date(runsOutAt)));
const weekdays = (...days) => ({ rhythm: { type: 'weekdays', days } });
const every = (count, unit) => ({
  rhythm: { type: 'interval', every: count, unit, anchor: '2027-04-01', lateMovesNext: false },
});

describe('repeating', () => {
  test.each([
    ['daily', { times: SIX }, 6],
    ['on six weekdays', { times: SIX, ...weekdays(1, 2, 3, 4, 5, 6) }, 36],
    ['every week', every(1, 'week'), 1],
  ])('an open-ended schedule %s never runs out', (_name, given, count) => {
    const planned = plan([medicine(given)]);
    expect([repeatsOf(planned).length, planned.runsOutAt]).toEqual([count, null]);
  });

  test('a year of weekly visits does not push a repeating one out', () => {
    const visits = Array.from({ length: 52 }, (_, week) => ({
      id: String(week),
      personId: null,
      at: at(`${shiftDay('2027-04-13', week * 7)} 10:00`).toISOString(),
      leadTimes: ['1d', '1h'],
    }));
    const regimens = [medicine({ times: SIX, ...weekdays(1, 2, 3, 4, 5, 6) })];
    expect(repeatsOf(plan(regimens, IOS, at(NOW), { visits }))).toHaveLength(36);
  });

  test.each([
    [{ endDate: '2027-12-31' }],
    [{ startDate: '2027-04-20' }],
    [{ rhythm: { type: 'cycle', daysOn: 300, daysOff: 7, anchor: '2027-04-01' } }],
  ])('one dose a day with %o is dated, for at least 60 days', (given) => {
    const planned = plan([medicine(given)]);
    expect([repeatsOf(planned), planned.upcoming.length]).toEqual([[], 63]);
    expect(daysCovered(planned)).toBeGreaterThanOrEqual(60);
    expect(planned.upcoming.filter(({ kind }) => kind === 'followUp')).toHaveLength(1);
  });

  test('a dose recorded early leaves its weekday dated, until its time has passed', () => {
    const regimens = [logged(medicine(), '2027-04-10 08:00', { when: NOW })];
    const early = plan(regimens);
    expect(repeatsOf(early).map(({ weekday }) => weekday)).toEqual([0, 1, 2, 3, 4, 5]);
    expect(daysCovered(early)).toBeGreaterThan(340);
    expect(daysCovered(plan(regimens, ANDROID))).toBeGreaterThan(366);
    const after = plan(regimens, IOS, at('2027-04-10 08:01'));
    expect([repeatsOf(after), after.runsOutAt]).toMatchObject([[{ weekday: null }], null]);
  });

  test('a whole day of six recorded early still gives an iPhone three weeks', () => {
    const day = SIX.reduce(
      (one, time) => logged(one, `2027-04-10 ${time}`),
      medicine({ times: SIX }),
    );
    expect(daysCovered(plan([day], IOS, at('2027-04-10 05:00')))).toBeGreaterThanOrEqual(21);
  });

  test('a repeating reminder claims only what holds for all its rings', () => {
    const sameOf = (...regimens) => repeatsOf(plan(regimens)).map(({ same }) => same);
    const steps = [{ fromDate: '2027-05-01', doseText: '2.5 mg' }];
    expect(sameOf(medicine(), medicine())).toEqual(['doses']);
    expect(sameOf(medicine({ steps }))).toEqual(['medicines']);
    expect(sameOf(medicine(), medicine({ endDate: '2027-04-20' }))).toEqual(['time']);
    expect(sameOf(medicine(), medicine(weekdays(1)))).toEqual(Array(7).fill('doses'));
    expect(sameOf(medicine(), medicine(every(2, 'week'))).sort()).toEqual([
      ...Array(6).fill('doses'),
      'time',
    ]);
  });

  test('case 1: a time that the clocks are about to skip is dated', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const regimens = [regimenOf('2027-03-01', { times: ['02:30', '08:00'] })];
    expect(repeatsOf(plan(regimens, IOS, at('2027-03-20')))).toMatchObject([{ time: '08:00' }]);
  });

  test('a ring belongs to its own day: late, after midnight, and across a flight', () => {
    const ms = (when) => at(when).getTime();
    const night = ms('2027-04-10 23:30');
    expect(dayRungFor('23:30', '2027-04-10', night, ms('2027-06-01 23:30'))).toBe('2027-06-01');
    expect(dayRungFor('23:30', '2027-04-10', night, ms('2027-06-02 00:20'))).toBe('2027-06-01');
    const first = ms('2027-04-10 08:00');
    const rangInSeoul = ms('2027-05-10 08:00');
    vi.stubEnv('TZ', 'Europe/London');
    expect(dayRungFor('08:00', '2027-04-10', first, rangInSeoul)).toBe('2027-05-10');
    expect(dayRungFor('08:00', '2027-04-10', first, ms('2027-05-11 08:00'))).toBe('2027-05-11');
  });
});

describe('must not be missed', () => {
  const timesOn = ({ upcoming }) =>
    upcoming
      .filter((one) => one.kind === 'followUp' && dayOf(new Date(one.at)) === '2027-04-10')
      .map((one) => timeOf(new Date(one.at)));
  const regimen = medicine({ mustNotMiss: true });

  test('it comes every 10 minutes until it is missed, also with follow-ups off', () => {
    const times = timesOn(plan([regimen], { ...IOS, followUps: false }));
    expect([times.length, times[0], times[1], times.at(-1)]).toEqual([
      11,
      '08:10',
      '08:20',
      '09:50',
    ]);
  });

  test('recording ends it, and a snooze quiets it meanwhile', () => {
    const now = at('2027-04-10 08:15');
    expect(timesOn(plan([logged(regimen, '2027-04-10 08:00')], IOS, now))).toEqual([]);
    const doseIds = [nextDose(regimen, at(NOW)).id];
    const snoozes = [{ doseIds, until: at('2027-04-10 08:25').getTime() }];
    expect(timesOn(plan([regimen], IOS, now, { snoozes }))[0]).toBe('08:30');
  });
});

describe('any medicines', () => {
  const shape = fc.constantFrom(
    {},
    {},
    weekdays(1, 3, 5),
    every(2, 'day'),
    every(1, 'week'),
    every(1, 'month'),
    { endDate: '2027-04-25' },
    { startDate: '2027-04-14' },
    { rhythm: { type: 'cycle', daysOn: 21, daysOff: 7, anchor: '2027-04-01' } },
    {
      steps: [{ fromDate: '2027-05-03', doseText: '1 mg', slots: [{ slot: 'x', time: '13:00' }] }],
    },
  );
  const one = fc.record({
    shape,
    times: fc.subarray(['00:00', '08:00', '13:00', '20:00', '23:30'], { minLength: 1 }),
    then: fc.constantFrom('nothing', 'takeNext', 'move'),
  });
  const scene = fc.record({
    zone: fc.constantFrom('Asia/Seoul', 'Australia/Sydney'),
    minutes: fc.nat(7 * 1440),
    medicines: fc.array(one, { minLength: 1, maxLength: 4 }),
    limits: fc.constantFrom(IOS, ANDROID),
  });
  function setUp({ zone, minutes, medicines }) {
    vi.stubEnv('TZ', zone);
    const now = new Date(at('2027-04-02').getTime() + minutes * 60_000);
    const regimens = medicines.map(({ shape, times, then }) => {
      const regimen = medicine({ times, ...shape });
      const next = nextDose(regimen, now);
      if (then === 'takeNext') return logged(regimen, `${next.date} ${next.time}`);
      const when = `${dayOf(now)} ${timeOf(now)}`;
      return then === 'move' ? changed(regimen, when, { times: ['09:00', '20:00'] }) : regimen;
    });
    const last = shiftDay(dayOf(now), 100);
    return { now, regimens, last, doses: dosesBetween(regimens, dayOf(now), last, now) };
  }

  test('each open dose rings once until the last call, and nothing rings without one', () => {
    const holds = (given) => {
      const { now, regimens, last, doses } = setUp(given);
      const { upcoming, runsOutAt } = plan(regimens, given.limits, now);
      const open = doses.filter((dose) => !dose.log && dose.dueAt > now);
      const dueAt = groupBy(open, (dose) => +dose.dueAt);
      const rung = upcoming
        .filter(({ kind }) => kind === 'dose')
        .flatMap((reminder) => {
          if (!reminder.repeat) return [{ reminder, ms: reminder.at }];
          const { time, weekday } = reminder.repeat;
          return daysBetween(dayOf(now), last)
            .filter((day) => weekday === null || weekday === weekdayOf(day))
            .map((day) => ({ reminder, ms: +momentOf(day, time) }));
        })
        .filter(({ ms }) => ms > now && dayOf(new Date(ms)) <= last);
      const moments = new Set(rung.map(({ ms }) => ms));
      const named = (all) =>
        all
          .map((dose) => dose.medicationId + dose.doseText)
          .sort()
          .join();
      const untrue = rung.filter(({ reminder, ms }) => {
        if (!dueAt.has(ms)) return true;
        const isExact =
          (reminder.repeat?.same ?? 'doses') === 'doses' && ms < (runsOutAt ?? Infinity);
        return isExact && named(reminder.doses) !== named(dueAt.get(ms));
      });
      expect([untrue, moments.size]).toEqual([[], rung.length]);
      expect(
        [...dueAt.keys()].filter((ms) => !moments.has(ms) && ms < (runsOutAt ?? Infinity)),
      ).toEqual([]);
      expect(upcoming.length).toBeLessThanOrEqual(given.limits.capacity);
    };
    fc.assert(fc.property(scene, holds), { numRuns: 100, seed: 15 });
  });

  test('calendar alarms ring at the dose times, months later too', () => {
    const holds = (given) => {
      const { now, regimens } = setUp(given);
      const series = alarmSeries(regimens, now);
      for (const days of [0, 14, 28, 200]) {
        expect(matchesDoses(series, regimens, at(shiftDay(dayOf(now), days)))).toBe(true);
      }
    };
    fc.assert(fc.property(scene, holds), { numRuns: 25, seed: 15 });
  });
});

test('calendar alarms are few, endless where the schedule is, and outdated by a new time', () => {
  const regimens = [medicine(), medicine({ times: ['20:00'], ...weekdays(1, 4) })];
  const series = alarmSeries(regimens, at(NOW));
  expect(series).toEqual([
    { time: '08:00', firstDay: '2027-04-10', everyDays: 1, count: null },
    { time: '20:00', firstDay: '2027-04-12', everyDays: 7, count: null },
    { time: '20:00', firstDay: '2027-04-15', everyDays: 7, count: null },
  ]);
  const after = (change) => [changed(regimens[0], NOW, change), regimens[1]];
  expect(matchesDoses(series, after({ doseText: '10 mg' }), at(NOW))).toBe(true);
  expect(matchesDoses(series, after({ times: ['09:00'] }), at(NOW))).toBe(false);
  expect(matchesDoses(series, after({ state: 'stopped' }), at(NOW))).toBe(false);
});
