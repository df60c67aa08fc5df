import { expect, test } from 'vitest';
import { at } from '../../testing/regimens';
import { sharedSymptom } from '../records/share-snapshot';
import { byMonth, durationOf, episodesOf, lastMonths, secondsOf } from './episodes';

const entry = (when, more) => ({ occurredAt: at(when).toISOString(), severity: 5, ...more });
const ENTRIES = [
  entry('2027-01-30 09:00', durationOf(900)),
  entry('2027-01-31 09:00', { ...durationOf(30), count: 4, sites: ['Left knee'] }),
  entry('2027-01-31 23:59', { durationMin: 2, sites: ['Ankle', 'Left knee'] }),
  entry('2027-02-01 00:00'),
];
const RANGE = { from: '2027-01-31', to: '2027-02-02' };

test('a duration keeps its seconds, and its minutes for whoever reads only those', () => {
  expect(durationOf(20)).toEqual({ durationMin: 1, durationSec: 20 });
  for (const seconds of [1, 30, 60, 89, 90, 3601])
    expect(secondsOf(durationOf(seconds))).toBe(seconds);
  expect(secondsOf({ ...durationOf(30), durationMin: 5 })).toBe(300);
});

test('clusters, durations and sites are counted by local day and month', () => {
  const episodes = episodesOf(ENTRIES, RANGE);
  const values = (series) => series.map(({ value }) => value);
  expect(episodes).toMatchObject({
    total: 6,
    durations: { entries: 2, longest: 120, median: 75 },
    sites: [
      { name: 'Left knee', count: 2 },
      { name: 'Ankle', count: 1 },
    ],
  });
  expect(values(episodes.perDay)).toEqual([5, 1, 0]);
  expect(values(episodes.longestPerDay)).toEqual([120, null, null]);
  expect(values(byMonth(episodes.perDay, 'sum'))).toEqual([5, 1]);
  expect(values(byMonth(episodes.longestPerDay, 'max'))).toEqual([120, null]);
  expect(lastMonths(12, '2027-03-31')).toEqual({ from: '2026-04-01', to: '2027-03-31' });
});

test('a health share is the same with and without them', () => {
  const bare = ENTRIES.map(({ occurredAt, severity }) => ({ occurredAt, severity }));
  expect(sharedSymptom('Bleed', ENTRIES, RANGE)).toEqual(sharedSymptom('Bleed', bare, RANGE));
});
