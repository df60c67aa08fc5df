import { expect, test } from 'vitest';
import { dayIndexAt, layOutDayChart } from './day-chart';
import { shiftDay } from '../local-time';

const chart = (kind, numbers, more = {}) =>
  layOutDayChart({
    kind,
    values: numbers.map((value, index) => ({ day: shiftDay('2027-06-01', index), value })),
    width: 436,
    height: 132,
    ...more,
  });

test('a line joins neighbouring days only, on a scale from 0 to the maximum', () => {
  expect(chart('line', [10, 5, null, 1], { max: 10 }).line).toBe('M80 8L180 58M380 98');
});

test('bars fit a scale with whole ticks, and a zero has no bar', () => {
  const { marks, valueTicks } = chart('bar', [3, 0, null, 5]);
  expect(marks.match(/M/g)).toHaveLength(2);
  expect(valueTicks.map(({ value }) => value)).toEqual([0, 3, 6]);
});

test('a position names its day, or the nearest one', () => {
  const shape = chart('bar', [1, 1, 1, 1]);
  expect([0, 129, 131, 429, 900].map((x) => dayIndexAt(shape, x))).toEqual([0, 0, 1, 3, 3]);
});

test('markers outside the days are dropped, and two on one day share a line', () => {
  const markers = [
    { day: '2027-06-02', shape: 'triangle' },
    { day: '2027-06-02', shape: 'square' },
    { day: '2027-07-01', shape: 'square' },
  ];
  const { markerLines, markerHeads } = chart('line', [1, 2, 3], { markers });
  expect(markerLines.match(/M/g)).toHaveLength(1);
  expect(markerHeads.match(/M/g)).toHaveLength(2);
});

test.each([[[]], [[4]], [[null, null]]])('%j draws without a broken number', (numbers) => {
  for (const kind of ['line', 'bar']) {
    expect(JSON.stringify(chart(kind, numbers))).not.toMatch(/NaN|Infinity|null/);
  }
});
