import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { at, changed, regimenOf } from '../../testing/regimens';
import { dayOf, HOUR_MS, shiftDay, timeOf } from '../local-time';
import { dosesBetween, logOf, nextDose } from './schedule';

afterEach(() => vi.unstubAllEnvs());

const RUNS = { seed: 20270106, numRuns: 250 };

// Clock changes at 02:00, at midnight and by half an hour, and offsets of quarter hours.
const zone = fc.constantFrom(
  'Asia/Seoul',
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
/** Each is a few days before one of those changes. */
const firstDay = fc.constantFrom(
  '2027-03-10',
  '2027-03-24',
  '2027-03-31',
  '2027-09-01',
  '2027-09-29',
  '2027-10-28',
);
const time = fc
  .nat(47)
  .map((half) => `${String(half >> 1).padStart(2, '0')}:${half % 2 ? '30' : '00'}`);
const times = fc.uniqueArray(time, { minLength: 1, maxLength: 6 });
const small = fc.integer({ min: 1, max: 4 });
const rhythm = fc.oneof(
  fc.constant({ type: 'daily' }),
  fc.record({ type: fc.constant('weekdays'), days: fc.uniqueArray(fc.nat(6), { minLength: 1 }) }),
  fc.record({ type: fc.constant('cycle'), daysOn: small, daysOff: small, anchor: firstDay }),
  fc.record({
    type: fc.constant('interval'),
    every: small,
    unit: fc.constant('day'),
    anchor: fc.constant('2027-03-01'),
    lateMovesNext: fc.boolean(),
  }),
);
const change = fc.oneof(
  fc.record({ times }),
  fc.record({ rhythm }),
  fc.record({ doseText: fc.constantFrom('1 mg', '2 mg') }),
  fc.record({ state: fc.constantFrom('active', 'paused', 'stopped') }),
);
const event = fc.record({
  afterHours: fc.integer({ min: 1, max: 20 }),
  action: fc.oneof(change, fc.constantFrom('taken', 'skipped')),
});
const story = fc.record({
  zone,
  firstDay,
  times,
  rhythm,
  events: fc.array(event, { maxLength: 12 }),
});

const summary = ({ id, time, doseText, state }) => ({ id, time, doseText, state });

/** Plays a story, showing `onChange` the doses before and after each change of schedule. */
function play({ zone, firstDay, times, rhythm, events }, onChange = () => undefined) {
  vi.stubEnv('TZ', zone);
  const all = (regimen, now) => dosesBetween([regimen], firstDay, shiftDay(firstDay, 40), now);
  let regimen = regimenOf(`${firstDay} 06:00`, { times, rhythm });
  let now = at(`${firstDay} 06:00`);
  for (const { afterHours, action } of events) {
    now = new Date(now.getTime() + afterHours * HOUR_MS);
    const before = all(regimen, now);
    if (typeof action === 'string') {
      const dose = before.findLast(({ log, dueAt }) => !log && dueAt <= now);
      if (dose) regimen.logs.push(logOf(dose, { state: action, at: now }));
    } else {
      regimen = changed(regimen, `${dayOf(now)} ${timeOf(now)}`, action);
      onChange({ before, after: all(regimen, now), now });
    }
  }
  return { regimen, now, doses: all(regimen, now) };
}

it('gives a daily medicine each of its times once a day, in every zone', () => {
  const property = fc.property(zone, firstDay, times, (zone, firstDay, times) => {
    const { doses } = play({ zone, firstDay, times, rhythm: { type: 'daily' }, events: [] });
    expect(new Set(doses.map(({ id }) => id)).size).toBe(41 * times.length);
    expect(doses).toHaveLength(41 * times.length);
    const shifted = doses.filter(
      ({ dueAt, date, time }) => dayOf(dueAt) + timeOf(dueAt) !== date + time,
    );
    // Only the one skipped hour moves anything, and it holds two half hours.
    expect(shifted.length).toBeLessThanOrEqual(2);
  });
  fc.assert(property, RUNS);
});

it('never lets a change alter a logged dose or an earlier day, or add a missed dose', () => {
  const property = fc.property(story, (given) => {
    play(given, ({ before, after, now }) => {
      const settledBefore = dayOf(new Date(now.getTime() - 3 * HOUR_MS));
      const history = (doses) =>
        doses.filter(({ log, date }) => log || date < settledBefore).map(summary);
      expect(history(after)).toEqual(history(before));
      // An hour's grace, since a change is judged by the wall clock and a clock change moves that.
      const longMissed = (doses) =>
        doses.filter(({ state, dueAt }) => state === 'missed' && now - dueAt >= 3 * HOUR_MS);
      expect(longMissed(before)).toEqual(expect.arrayContaining(longMissed(after)));
      expect(new Set(after.map(({ id }) => id)).size).toBe(after.length);
    });
  });
  fc.assert(property, RUNS);
});

it('names the same doses, with the same logs, in any other zone', () => {
  const property = fc.property(story, zone, (given, elsewhere) => {
    const { regimen, now, doses } = play(given);
    const keys = (of) => of.map(({ id, time, log }) => `${id} ${time} ${log?.state}`).sort();
    vi.stubEnv('TZ', elsewhere);
    const there = dosesBetween([regimen], given.firstDay, shiftDay(given.firstDay, 40), now);
    expect(keys(there)).toEqual(keys(doses));
  });
  fc.assert(property, RUNS);
});

it('derives a range from its own logs and the last taken before it', () => {
  const property = fc.property(story, fc.nat(10), (given, offset) => {
    const { regimen, now, doses } = play(given);
    const from = shiftDay(given.firstDay, offset);
    const to = shiftDay(given.firstDay, 40);
    const earlier = regimen.logs
      .filter(({ date, state }) => date < from && state === 'taken')
      .sort((a, b) => (a.date + a.at < b.date + b.at ? -1 : 1));
    const logs = [...earlier.slice(-1), ...regimen.logs.filter(({ date }) => date >= from)];
    const range = dosesBetween([{ ...regimen, logs }], from, to, now);
    expect(range).toEqual(doses.filter(({ date }) => date >= from));
  });
  fc.assert(property, RUNS);
});

it('finds as the next dose the first unlogged one after now', () => {
  const property = fc.property(story, (given) => {
    const { regimen, now, doses } = play(given);
    const expected = doses.find(({ log, dueAt }) => !log && dueAt > now);
    expect(nextDose(regimen, now)?.id).toBe(expected?.id);
  });
  fc.assert(property, RUNS);
});
