import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { at, changed, logged, regimenOf } from '../../testing/regimens';
import { dayOf, DAY_MS, HOUR_MS, MINUTE_MS, shiftDay, timeOf } from '../local-time';
import { planReminders } from './reminder-plan';
import { dosesBetween, nextDose } from '../medications/schedule';
import { stockOf } from '../medications/stock';
import { unusualGaps, zoneMark, zoneShiftSince } from '../medications/zone-change';

const moveTo = (zone) => void vi.stubEnv('TZ', zone);
beforeEach(() => moveTo('Asia/Seoul'));
afterEach(() => vi.unstubAllEnvs());

const plan = (records, now, limits = {}) =>
  planReminders(
    { regimens: [], stocks: [], visits: [], snoozes: [], ...records },
    typeof now === 'string' ? at(now) : now,
    { capacity: 250, followUps: true, ...limits },
  );
const wall = (ms) => `${dayOf(new Date(ms))} ${timeOf(new Date(ms))}`;
const ofKind = ({ upcoming }, kind) => upcoming.filter((one) => one.kind === kind);
const timesOf = (planned, kind = 'dose') => ofKind(planned, kind).map((one) => wall(one.at));
const timesOn = (planned, day) => timesOf(planned).filter((time) => time.startsWith(day));
const visitAt = (when, more = {}) => ({
  id: `visit ${when}`,
  personId: null,
  at: at(when).toISOString(),
  leadTimes: ['1d', '1h'],
  done: false,
  ...more,
});
const every = (count, unit, anchor) => ({
  rhythm: { type: 'interval', every: count, unit, anchor, lateMovesNext: false },
});

test('a renewal in its season is kept when room is short, and those years away crowd out no dose', () => {
  const times = ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];
  const regimens = [regimenOf('2027-04-01', { times })];
  const renewal = (endDate) => ({ id: endDate, personId: null, name: 'Copayment', endDate });
  const far = ['2030-01-01', '2031-01-01', '2032-01-01'].map(renewal);
  const planned = (renewals) => plan({ regimens, renewals }, '2027-04-10 05:00', { capacity: 63 });
  expect(timesOf(planned(far))).toEqual(timesOf(planned([])));
  const near = planned([...far, renewal('2027-06-30')]);
  expect(timesOf(near, 'renewal')).toEqual(['2027-05-31 10:00', '2027-06-23 10:00']);
  expect(timesOf({ upcoming: near.due }, 'renewal')).toEqual(['2027-03-30 10:00']);
});

describe('clocks and zones', () => {
  test.each([
    ['2027-03-26 12:00', '2027-03-28', '03:30'],
    ['2027-10-29 12:00', '2027-10-31', '02:30'],
  ])('case 1: 02:30 in Berlin, planned on %s, rings once on %s', (now, day, time) => {
    moveTo('Europe/Berlin');
    const planned = plan({ regimens: [regimenOf(now, { times: ['02:30'] })] }, now);
    expect(timesOn(planned, day)).toEqual([`${day} ${time}`]);
    expect(timesOf(planned)).toHaveLength(7);
  });

  test('case 2: 08:00 in New York stays 08:00 after the clocks change', () => {
    moveTo('America/New_York');
    const now = '2027-03-12 07:00';
    const doses = ofKind(plan({ regimens: [regimenOf(now)] }, now), 'dose');
    expect(doses.slice(1, 3).map((one) => new Date(one.at).toISOString())).toEqual([
      '2027-03-13T13:00:00.000Z',
      '2027-03-14T12:00:00.000Z',
    ]);
  });

  test('case 3: from Seoul to London, reminders move and the taken dose is not offered again', () => {
    const twice = regimenOf('2027-05-01', { times: ['08:00', '20:00'] });
    const regimens = [logged(twice, '2027-05-10 08:00')];
    const mark = zoneMark(at('2027-05-10 09:00'));
    moveTo('Europe/London');
    const planned = plan({ regimens }, '2027-05-10 07:00');
    expect(zoneShiftSince(mark)).toBe(-8 * 60);
    expect(timesOn(planned, '2027-05-10')).toEqual(['2027-05-10 20:00']);
    expect(new Date(planned.upcoming[0].at).toISOString()).toBe('2027-05-10T19:00:00.000Z');
    expect(unusualGaps(regimens, -8 * 60, at('2027-05-10 07:00'))).toEqual([]);
  });

  test('flying east names the medicine whose gap is halved, and no other', () => {
    moveTo('Europe/London');
    const twice = regimenOf('2027-05-01', { name: 'Twice', times: ['08:00', '20:00'] });
    const regimens = [twice, regimenOf('2027-05-01')].map((one) => logged(one, '2027-05-10 08:00'));
    const mark = zoneMark(at('2027-05-10 08:05'));
    moveTo('Asia/Seoul');
    expect(unusualGaps(regimens, zoneShiftSince(mark), at('2027-05-10 18:00'))).toMatchObject([
      { next: { name: 'Twice', time: '20:00' }, gapMinutes: 4 * 60, usualMinutes: 12 * 60 },
    ]);
  });

  test('summer time is no change of zone', () => {
    moveTo('Europe/Berlin');
    expect(zoneShiftSince(zoneMark(at('2027-03-27 12:00')))).toBe(0);
  });
});

describe('what is reminded of', () => {
  test('case 6: a changed dose is not reminded twice, and is reminded at its new amount', () => {
    const taken = logged(regimenOf('2027-04-01'), '2027-04-10 08:00');
    const moved = changed(taken, '2027-04-10 08:30', { doseText: '10 mg', times: ['09:00'] });
    const [first] = plan({ regimens: [moved] }, '2027-04-10 08:30').upcoming;
    expect([wall(first.at), first.doses[0].doseText]).toEqual(['2027-04-11 09:00', '10 mg']);

    const evening = regimenOf('2027-04-01', { times: ['20:00'] });
    const halved = changed(evening, '2027-04-10 12:00', { doseText: '2.5 mg' });
    const [tonight] = plan({ regimens: [halved] }, '2027-04-10 12:00').upcoming;
    expect([wall(tonight.at), tonight.doses[0].doseText]).toEqual(['2027-04-10 20:00', '2.5 mg']);
  });

  test('case 8: 16:00 moved to 17:50 gives one reminder', () => {
    const before = regimenOf('2027-04-01', { times: ['16:00'] });
    const regimens = [changed(before, '2027-04-10 15:00', { times: ['17:50'] })];
    expect(timesOn(plan({ regimens }, '2027-04-10 15:00'), '2027-04-10')).toEqual([
      '2027-04-10 17:50',
    ]);
  });

  test('case 11: a dose taken early has no reminder, and its companion keeps one', () => {
    const early = logged(regimenOf('2027-04-10'), '2027-04-10 08:00', { when: '2027-04-10 07:55' });
    const now = '2027-04-10 07:56';
    expect(wall(plan({ regimens: [early] }, now).upcoming[0].at)).toBe('2027-04-11 08:00');
    const regimens = [early, regimenOf('2027-04-10', { name: 'Other' })];
    expect(plan({ regimens }, now).upcoming.slice(0, 3)).toMatchObject([
      { kind: 'dose', doses: [{ name: 'Other' }] },
      { kind: 'followUp', doses: [{ name: 'Other' }] },
      { kind: 'dose', doses: [{ name: 'Ramipril' }, { name: 'Other' }] },
    ]);
  });

  test('two people never share a reminder', () => {
    const personId = '0b6f3b4e-1c53-5a0e-9d55-0a4c1f6f2a01';
    const regimens = [regimenOf('2027-04-10'), regimenOf('2027-04-10', { personId })];
    const firstTwo = plan({ regimens }, '2027-04-10 07:00').upcoming.slice(0, 2);
    expect(firstTwo.map((one) => [one.personId, one.doses.length])).toEqual([
      [personId, 1],
      [null, 1],
    ]);
  });

  test('case 15: a visit in 3 hours keeps its 1-hour reminder only', () => {
    const visits = [visitAt('2027-04-10 15:00'), visitAt('2027-04-20 15:00', { done: true })];
    const planned = plan({ visits }, '2027-04-10 12:00');
    expect(planned.upcoming.map((one) => wall(one.at))).toEqual(['2027-04-10 14:00']);
    expect(planned.runsOutAt).toBeNull();
  });

  test('an injection four months away is planned, with the tablet of that minute', () => {
    const injection = regimenOf('2027-01-05', {
      name: 'Injection',
      ...every(4, 'month', '2027-01-05'),
    });
    const alone = plan({ regimens: [injection] }, '2027-01-06 12:00');
    expect(timesOf(alone)).toEqual(['2027-05-05 08:00']);
    expect(timesOf(alone, 'lastCall')).toEqual(['2027-09-04 08:00']);
    const both = plan({ regimens: [injection, regimenOf('2027-01-05')] }, '2027-01-06 12:00');
    expect(ofKind(both, 'dose').at(-1).doses).toHaveLength(2);
    expect(wall(both.runsOutAt)).toBe('2027-01-14 08:00');
  });

  test('a course that ends within the week needs no last call; a paused one, nothing', () => {
    const course = regimenOf('2027-07-01', { times: ['08:00', '20:00'], endDate: '2027-07-07' });
    const planned = plan({ regimens: [course] }, '2027-07-01 07:00');
    expect([timesOf(planned).length, timesOf(planned, 'lastCall')]).toEqual([14, []]);
    const paused = changed(course, '2027-07-01 07:00', { state: 'paused' });
    expect(plan({ regimens: [paused] }, '2027-07-01 07:00').upcoming).toEqual([]);
  });

  test('a snooze rings for the doses that are still unlogged, even past two hours', () => {
    const one = regimenOf('2027-04-10');
    const other = regimenOf('2027-04-10', { name: 'Other' });
    const doseIds = dosesBetween([one, other], '2027-04-10', '2027-04-10', at('2027-04-10')).map(
      ({ id }) => id,
    );
    const snoozes = [{ doseIds, until: at('2027-04-10 10:05').getTime() }];
    const regimens = [logged(one, '2027-04-10 08:00'), other];
    expect(ofKind(plan({ regimens, snoozes }, '2027-04-10 10:01'), 'snooze')).toMatchObject([
      { at: snoozes[0].until, doses: [{ name: 'Other' }] },
    ]);
  });

  test('a refill is reminded of a week before the stock runs out', () => {
    const regimen = regimenOf('2027-04-01');
    const stocks = [stockOf(regimen, 20, 0, at('2027-04-10 07:00'))];
    const planned = plan({ regimens: [regimen], stocks }, '2027-04-10 07:00');
    expect(timesOf(planned, 'refill')).toEqual(['2027-04-23 10:00']);
  });
});

describe('at the cap', () => {
  const now = '2027-04-10 05:00';

  test('case 12: 72 doses a day keep the soonest, the far visit and a last call', () => {
    const regimens = Array.from({ length: 12 }, (_, n) => {
      const times = [6, 9, 12, 15, 18, 21].map((hour) => timeOf(new Date(2027, 0, 1, hour, n * 5)));
      return regimenOf(now, { times });
    });
    const records = { regimens, visits: [visitAt('2027-05-01 10:00')] };
    const capped = plan(records, now, { capacity: 64 });
    expect(capped.upcoming).toHaveLength(64);
    expect(timesOf(capped)).toEqual(timesOf(plan(records, now)).slice(0, 61));
    expect(timesOf(capped, 'visit')).toEqual(['2027-04-30 10:00', '2027-05-01 09:00']);
    expect(timesOf(capped, 'followUp')).toEqual([]);
    expect(timesOf(capped, 'lastCall')).toEqual(['2027-04-10 21:00']);
    expect(wall(capped.runsOutAt)).toBe('2027-04-10 21:05');
  });

  test('a year of booked visits does not push out this week’s doses', () => {
    const visits = Array.from({ length: 52 }, (_, week) =>
      visitAt(`${shiftDay('2027-04-20', week * 7)} 10:00`),
    );
    const regimens = [regimenOf(now, { times: ['08:00', '14:00', '20:00'] })];
    expect(timesOf(plan({ regimens, visits }, now, { capacity: 64 }))).toHaveLength(21);
  });
});

describe.each([
  'Asia/Seoul',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
])('any records in %s', (zone) => {
  const time = fc
    .tuple(fc.constantFrom(0, 1, 2, 3, 8, 13, 20, 23), fc.constantFrom(0, 15, 30))
    .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));
  const medicine = fc.record({
    times: fc.uniqueArray(time, { minLength: 1, maxLength: 6 }),
    personId: fc.constantFrom(null, '0b6f3b4e-1c53-5a0e-9d55-0a4c1f6f2a01'),
    days: fc.constantFrom(1, 1, 2, 14, 120),
    startsIn: fc.integer({ min: -20, max: 12 }),
    takeNext: fc.boolean(),
  });
  const scene = fc.record({
    // The weeks before these zones change their clocks.
    week: fc.constantFrom('03-08', '03-22', '03-29', '08-30', '09-27', '10-25', '11-01'),
    minutes: fc.nat(7 * 1440),
    medicines: fc.array(medicine, { maxLength: 8 }),
    visitHours: fc.uniqueArray(fc.integer({ min: -24, max: 900 }), { maxLength: 4 }),
    capacity: fc.constantFrom(30, 63, 250),
  });

  function recordsOf({ medicines, visitHours }, now) {
    const regimens = medicines.map(({ days, startsIn, takeNext, ...given }) => {
      const start = shiftDay(dayOf(now), startsIn);
      const regimen = regimenOf('2027-01-01', {
        ...given,
        startDate: start,
        ...every(days, 'day', start),
      });
      const next = takeNext && nextDose(regimen, now);
      return next ? logged(regimen, `${next.date} ${next.time}`) : regimen;
    });
    const visits = visitHours.map((hours) =>
      visitAt(wall(now.getTime() + hours * HOUR_MS), { id: `v${hours}` }),
    );
    return { regimens, visits };
  }

  test('every dose has one reminder at its time until the last call, within the cap', () => {
    moveTo(zone);
    const holds = (given) => {
      const now = new Date(at(`2027-${given.week}`).getTime() + given.minutes * MINUTE_MS);
      const records = recordsOf(given, now);
      const planned = plan(records, now, { capacity: given.capacity });
      const { upcoming, runsOutAt } = planned;
      const moments = upcoming.map((one) => one.at);
      expect(upcoming.length).toBeLessThanOrEqual(given.capacity);
      expect(new Set(upcoming.map(({ id }) => id)).size).toBe(upcoming.length);
      expect(moments).toEqual([...moments].sort((a, b) => a - b));
      expect(moments.filter((moment) => moment <= now.getTime())).toEqual([]);

      const reminded = ofKind(planned, 'dose').flatMap((one) =>
        one.doses.map((dose) => ({ one, dose })),
      );
      const ids = new Set(reminded.map(({ dose }) => dose.id));
      expect(ids.size).toBe(reminded.length);
      for (const { one, dose } of reminded) {
        expect([dose.dueAt.getTime(), dose.personId, dose.log]).toEqual([
          one.at,
          one.personId,
          null,
        ]);
      }
      const left = dosesBetween(records.regimens, dayOf(now), shiftDay(dayOf(now), 30), now).filter(
        (dose) => !dose.log && dose.dueAt > now && !ids.has(dose.id),
      );
      expect(left.filter(({ dueAt }) => dueAt.getTime() < (runsOutAt ?? Infinity))).toEqual([]);
      expect(ofKind(planned, 'lastCall').map((one) => one.at < runsOutAt)).toEqual(
        runsOutAt ? [true] : [],
      );

      const whole = plan(records, now, { capacity: 10_000 });
      expect(whole.runsOutAt ?? Infinity).toBeGreaterThan(now.getTime() + 7 * DAY_MS);
      expect(timesOf(planned, 'visit')).toEqual(timesOf(whole, 'visit'));
      if (ofKind(planned, 'followUp').length > 0) {
        expect(runsOutAt ?? Infinity).toBeGreaterThan(now.getTime() + 7 * DAY_MS);
      }
    };
    fc.assert(fc.property(scene, holds), { seed: 20270106, numRuns: 120 });
  });
});
