import { afterEach, describe, expect, test, vi } from 'vitest';
import { at, logged, regimenOf } from '../../testing/regimens';
import { HOUR_MS } from '../local-time';
import { doubleLogs } from './double-logs';
import { countIn24Hours, passedLimits } from './limits';
import { longGaps } from './long-gaps';
import { dosesBetween, logOf, unplannedDose } from './schedule';
import { comingRounds, dosesInView } from './today';
import { twinsAmong } from './twins';
import { dosesMeant, timeDoubt } from './which-dose';

const DAY = '2027-04-10';
const named = (dose) => `${dose.date.slice(8)} ${dose.time}`;
const around = (regimens, now) => dosesBetween(regimens, '2027-04-01', '2027-04-12', at(now));

function withDose(regimen, when, more = {}) {
  const log = logOf(unplannedDose(regimen, when, at(when)), { state: 'taken', at: at(when) });
  return { ...regimen, logs: [...regimen.logs, { ...log, ...more }] };
}

describe('which dose a tap means', () => {
  function asked(regimens, due, now, state = 'taken') {
    const doses = around(regimens, now);
    const tapped = doses.filter((dose) => named(dose) === due);
    const choices = dosesMeant(tapped, state, doses, at(now));
    return choices?.map((round) => `${named(round[0])} ${round.map(({ name }) => name).join('')}`);
  }
  const twice = regimenOf(DAY, { name: 'A', times: ['08:30', '12:30'] });
  const nightly = regimenOf('2027-04-09', { name: 'A', times: ['22:00'] });

  test('a late dose comes before the next one, until that is within the hour', () => {
    expect(asked([twice], '10 12:30', `${DAY} 11:19`)).toEqual(['10 08:30 A', '10 12:30 A']);
    expect(asked([twice], '10 12:30', `${DAY} 12:25`)).toEqual(['10 12:30 A', '10 08:30 A']);
  });

  test('after midnight it is last night’s, for Skip too', () => {
    for (const state of ['taken', 'skipped']) {
      const choices = asked([nightly], '10 22:00', `${DAY} 00:20`, state);
      expect(choices).toEqual(['09 22:00 A', '10 22:00 A']);
    }
  });

  test('with the previous dose recorded, only Taken more than an hour early asks', () => {
    const done = [logged(twice, `${DAY} 08:30`, { state: 'skipped' })];
    expect(asked(done, '10 12:30', `${DAY} 11:29`)).toEqual(['10 12:30 A']);
    expect(asked(done, '10 12:30', `${DAY} 11:30`)).toBeUndefined();
    expect(asked(done, '10 12:30', `${DAY} 14:20`)).toBeUndefined();
    expect(asked(done, '10 12:30', `${DAY} 09:00`, 'skipped')).toBeUndefined();
  });

  test('an overdue dose asks once the next one is nearer', () => {
    const close = [regimenOf(DAY, { name: 'A', times: ['08:00', '10:00'] })];
    expect(asked(close, '10 08:00', `${DAY} 08:55`)).toBeUndefined();
    expect(asked(close, '10 08:00', `${DAY} 09:50`)).toEqual(['10 10:00 A', '10 08:00 A']);
  });

  test('Take all offers an earlier dose only for the medicines that lack one', () => {
    const other = regimenOf(DAY, { name: 'B', times: ['12:30'] });
    const choices = asked([twice, other], '10 12:30', `${DAY} 12:30`);
    expect(choices).toEqual(['10 12:30 AB', '10 08:30 A']);
  });

  test('last night’s dose stays in view for twelve hours, unless it was recorded that day', () => {
    const inView = (regimen, time) => dosesInView([regimen], at(`${DAY} ${time}`)).map(named);
    const late = logged(nightly, '2027-04-09 22:00', { when: `${DAY} 00:20` });
    expect(inView(nightly, '09:59')).toEqual(['09 22:00', '10 22:00']);
    expect(inView(late, '07:00')).toEqual(['09 22:00', '10 22:00']);
    expect(inView(nightly, '10:00')).toEqual(['10 22:00']);
    expect(inView(logged(nightly, '2027-04-09 22:00'), '00:20')).toEqual(['10 22:00']);
  });

  test('what is next is every dose of that minute', () => {
    const regimens = ['08:00', '08:00', '09:00'].map((time) => regimenOf(DAY, { times: [time] }));
    expect(comingRounds(regimens, at(`${DAY} 21:00`)).flat()).toHaveLength(2);
  });
});

describe('a typed time', () => {
  const now = '2027-04-11 23:00';
  const daily = regimenOf(DAY);
  const doubt = (regimen, typed) => {
    const doses = around([regimen], now);
    return timeDoubt(doses[0], doses, at(typed));
  };

  test.each(['2026-04-10 08:00', '2027-02-10 08:00', `${DAY} 06:59`])('%s is early', (typed) => {
    expect(doubt(daily, typed).offMs).toBeLessThan(-HOUR_MS);
  });

  test.each([`${DAY} 07:00`, `${DAY} 21:00`])('%s is in no doubt', (typed) => {
    expect(doubt(daily, typed)).toEqual({});
  });

  test('past the next dose, it may be that one', () => {
    const { offMs, likelier } = doubt(daily, '2027-04-11 08:10');
    expect(offMs).toBeGreaterThan(24 * HOUR_MS);
    expect(named(likelier)).toBe('11 08:00');
  });
});

describe('as-needed limits', () => {
  const rescue = (limits, ...times) =>
    times.reduce(
      (regimen, when) => withDose(regimen, when),
      regimenOf('2027-04-01', { rhythm: { type: 'asNeeded' }, ...limits }),
    );

  test('the least gap holds before and after a dose, to the minute', () => {
    const regimen = rescue({ leastGapMinutes: 240 }, `${DAY} 12:00`);
    const passes = (time) => Boolean(passedLimits(regimen, at(`${DAY} ${time}`)).near);
    expect(['08:00', '08:01', '15:59', '16:00'].map(passes)).toEqual([false, true, true, false]);
  });

  test('without one, a dose within minutes is in doubt; a shorter one is respected', () => {
    const soon = at(`${DAY} 12:10`);
    expect(passedLimits(rescue({}, `${DAY} 12:00`), soon).near).toBeDefined();
    expect(passedLimits(rescue({}, `${DAY} 11:50`), soon)).toEqual({});
    expect(passedLimits(rescue({ leastGapMinutes: 10 }, `${DAY} 12:00`), soon)).toEqual({});
  });

  test('the most is for any 24 hours, across midnight and for a back-dated dose', () => {
    const regimen = rescue({ mostIn24Hours: 2 }, '2027-04-09 20:00', `${DAY} 06:00`);
    const count = (when) => passedLimits(regimen, at(when)).count;
    expect(count(`${DAY} 19:59`)).toBe(3);
    expect(count(`${DAY} 20:00`)).toBeUndefined();
    expect(count('2027-04-09 07:00')).toBe(3);
    expect(count('2027-04-09 05:00')).toBeUndefined();
    expect(countIn24Hours(regimen, at(`${DAY} 19:59`))).toBe(2);
    expect(countIn24Hours(regimen, at(`${DAY} 20:00`))).toBe(1);
  });
});

describe('two devices', () => {
  const now = at(`${DAY} 13:00`);

  test('two logs are one dose, which is taken if either says so', () => {
    const regimen = regimenOf(DAY);
    const [skipped] = logged(regimen, `${DAY} 08:00`, { state: 'skipped' }).logs;
    const [taken] = logged(regimen, `${DAY} 08:00`, { when: `${DAY} 08:20` }).logs;
    for (const logs of [
      [skipped, taken],
      [taken, skipped],
    ]) {
      const both = [{ ...regimen, logs }];
      expect(dosesBetween(both, DAY, DAY, now)).toMatchObject([{ state: 'taken' }]);
      expect(doubleLogs(both, DAY, DAY, now)).toMatchObject([{ logs: [taken, skipped] }]);
    }
  });

  test('as-needed doses are a pair when they are close and from different devices', () => {
    const rescue = regimenOf(DAY, { rhythm: { type: 'asNeeded' } });
    const first = withDose(rescue, `${DAY} 12:00`, { deviceId: 'a' });
    const pairs = (time, deviceId) =>
      doubleLogs([withDose(first, `${DAY} ${time}`, { deviceId })], DAY, DAY, now).length;
    expect([pairs('12:03', 'b'), pairs('12:03', 'a'), pairs('12:40', 'b')]).toEqual([1, 0, 0]);
  });
});

describe('a long gap', () => {
  afterEach(() => vi.unstubAllEnvs());

  test('Seoul to Honolulu leaves 31 hours, until a dose is recorded in between', () => {
    vi.stubEnv('TZ', 'Asia/Seoul');
    const start = regimenOf(DAY, { times: ['08:00', '20:00'] });
    const regimen = logged(logged(start, `${DAY} 08:00`), `${DAY} 20:00`);
    expect(longGaps([regimen], at(`${DAY} 21:00`))).toEqual([]);

    vi.stubEnv('TZ', 'Pacific/Honolulu');
    const now = at(`${DAY} 14:00`);
    expect(longGaps([regimen], now)).toMatchObject([
      { gapMs: 31 * HOUR_MS, usualMs: 12 * HOUR_MS },
    ]);
    expect(longGaps([withDose(regimen, `${DAY} 13:30`)], now)).toEqual([]);
  });

  test('is not made by a skipped dose, or by one taken a little early', () => {
    const regimen = regimenOf(DAY, { times: ['08:00', '09:00', '20:00'] });
    const early = logged(regimen, `${DAY} 08:00`, { when: `${DAY} 06:30` });
    const skipped = logged(early, `${DAY} 09:00`, { state: 'skipped' });
    expect(longGaps([early], at(`${DAY} 07:00`))).toEqual([]);
    expect(longGaps([skipped], at(`${DAY} 10:00`))).toEqual([]);
  });
});

describe('a medicine that is listed twice', () => {
  const asNeeded = { rhythm: { type: 'asNeeded' } };
  const on = (...days) => ({ rhythm: { type: 'weekdays', days } });
  test.each([
    ['entered again', {}, { name: ' ramipril', doseText: '2 mg', times: ['09:00'] }, 1],
    ['as needed', asNeeded, asNeeded, 1],
    ['for morning and evening', {}, { times: ['20:00'] }, 0],
    ['on different weekdays', on(1, 3), on(2, 4), 0],
    ['one after the other', { endDate: '2027-04-12' }, { startDate: '2027-04-13' }, 0],
    ['for two people', {}, { personId: crypto.randomUUID() }, 0],
    ['once stopped', { state: 'stopped' }, {}, 0],
  ])('%s', (_, first, second, pairs) => {
    const regimens = [regimenOf('2027-03-01', first), regimenOf('2027-04-01', second)];
    expect(twinsAmong(regimens, at(`${DAY} 07:00`))).toHaveLength(pairs);
  });

  test('two strengths of one prescription are not', () => {
    const regimens = ['300 mg', '150 mg'].map((doseText) => regimenOf(DAY, { doseText }));
    expect(twinsAmong(regimens, at(`${DAY} 07:00`))).toEqual([]);
  });
});
