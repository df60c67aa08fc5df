import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { symptomEntryInput } from '../../contract/records/symptoms';
import { check } from '../../contract/validate';
import { layOutDayChart } from './day-chart';
import { dailyFigures, lastDays, patternOf, rangeBefore, seriesOf } from './pattern';

const entry = (occurredAt, severity, triggers = []) => ({
  occurredAt: new Date(occurredAt).toISOString(),
  severity,
  triggers,
});
const JUNE = { from: '2027-06-01', to: '2027-06-03' };

beforeEach(() => void vi.stubEnv('TZ', 'Asia/Seoul'));
afterEach(() => void vi.unstubAllEnvs());

test('case 25: 00:30 and 23:30 in Seoul are one day, with count 2 and maximum 7', () => {
  const entries = [entry('2027-06-02T00:30+09:00', 3), entry('2027-06-02T23:30+09:00', 7)];
  expect(dailyFigures(entries, JUNE)).toEqual([
    { day: '2027-06-01', count: 0, max: null },
    { day: '2027-06-02', count: 2, max: 7 },
    { day: '2027-06-03', count: 0, max: null },
  ]);
});

test('case 26: a day between two entries has count 0 and a gap in the line', () => {
  const days = dailyFigures([entry('2027-06-01T09:00', 4), entry('2027-06-03T09:00', 6)], JUNE);
  expect(days[1]).toEqual({ day: '2027-06-02', count: 0, max: null });
  const values = seriesOf(days, 'max');
  const { line } = layOutDayChart({ kind: 'line', values, max: 10, width: 300, height: 100 });
  expect(line.match(/[ML]/g)).toEqual(['M', 'M']);
});

test('a pattern gives the figures of its range only', () => {
  const entries = [
    entry('2027-05-31T23:59', 10, ['Cold']),
    entry('2027-06-01T00:00', 2, ['Stress']),
    entry('2027-06-01T18:00', 5, ['Heat', 'Stress']),
    entry('2027-06-03T23:59', 6),
    entry('2027-06-04T00:00', 9),
  ];
  expect(patternOf(entries, JUNE)).toMatchObject({
    daysWithEntries: 2,
    entries: 3,
    worst: 6,
    average: 4.3,
    byDayPart: { night: 1, morning: 0, afternoon: 0, evening: 2 },
    commonestPart: 'evening',
    triggers: [
      { name: 'Stress', count: 2 },
      { name: 'Heat', count: 1 },
    ],
  });
});

test('a tie or no entry names no commonest time of day', () => {
  const tie = [entry('2027-06-01T07:00', 2), entry('2027-06-01T13:00', 2)];
  expect(patternOf(tie, JUNE).commonestPart).toBeNull();
  expect(patternOf([], JUNE)).toMatchObject({ commonestPart: null, worst: null, average: null });
});

test('in any zone, each entry is counted once, in this period or the one before', () => {
  const zone = fc.constantFrom(
    'Asia/Seoul',
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
  );
  const minutesBack = fc.array(fc.integer({ min: 0, max: 55 * 1440 }), { maxLength: 60 });
  const today = fc.constantFrom('2027-04-10', '2027-09-20', '2027-11-05');
  const property = fc.property(zone, today, minutesBack, (tz, day, minutes) => {
    vi.stubEnv('TZ', tz);
    const entries = minutes.map((back) => entry(new Date(`${day}T23:59`) - back * 60_000, 5));
    const range = lastDays(30, day);
    const both = [patternOf(entries, range), patternOf(entries, rangeBefore(range))];
    const days = both.flatMap((pattern) => pattern.days);
    expect(new Set(days.map((one) => one.day)).size).toBe(60);
    expect(days.reduce((sum, { count }) => sum + count, 0)).toBe(entries.length);
    expect(both[0].entries + both[1].entries).toBe(entries.length);
  });
  fc.assert(property, { seed: 25 });
});

const NOW = new Date('2027-06-02T03:00:00Z');
const input = (change) => ({
  symptomName: 'Pain',
  severity: 5,
  occurredAt: NOW.toISOString(),
  ...change,
});

test.each([0, 11, 2.5, NaN, null])('severity %s is refused', (severity) => {
  const { fields } = check(
    symptomEntryInput(() => NOW),
    input({ severity }),
  );
  expect(fields).toEqual({ severity: 'severity' });
});

test('an entry cannot be in the future, unless an edit leaves its time alone', () => {
  const occurredAt = '2027-06-02T03:01:00.000Z';
  const fieldsOf = (keptAt) =>
    check(
      symptomEntryInput(() => NOW, keptAt),
      input({ occurredAt }),
    ).fields;
  expect(fieldsOf(undefined)).toEqual({ occurredAt: 'in_future' });
  expect(fieldsOf(occurredAt)).toBeUndefined();
});
