import { expect, test } from 'vitest';
import { measurement } from '../../contract/records/measurements';
import { check } from '../../contract/validate';
import { daysSpanning, extremesOf, layOutValueChart, nearestTo } from './chart';
import { measurementKey, measurementName, unitKey } from './offered';
import { readRange, storedValue } from './values';

const checked = (more) =>
  check(measurement, { name: 'eGFR', value: '1', at: '2027-01-05T09:00:00Z', ...more });

test.each([
  ['62.50', '62.50', [62.5]],
  [' 62,5 ', '62.5', [62.5]],
  ['６２．５', '62.5', [62.5]],
  ['250,000', '250000', [250000]],
  ['−2.1', '-2.1', [-2.1]],
  ['< 0.5', '<0.5', [0.5]],
  ['＜.5', '<0.5', [0.5]],
  ['>=90', '≥90', [90]],
  ['0.5 미만', '<0.5', [0.5]],
  ['120 / 80', '120/80', [120, 80]],
  ['2+', '2+', []],
  ['음성', '음성', []],
])('%s is stored as %s, and stays so', (value, stored, numbers) => {
  expect(checked({ value }).value.value).toBe(stored);
  expect(checked({ value: stored }).value.value).toBe(stored);
  expect(storedValue(stored).numbers).toEqual(numbers);
});

test.each([
  ['', 'required'],
  ['62 kg', 'not_a_value'],
  ['<', 'not_a_value'],
  ['120/', 'not_a_value'],
  ['<120/80', 'not_a_value'],
  ['1e9', 'not_a_value'],
  ['4,500', 'ambiguous_separator'],
  ['9'.repeat(41), 'too_long:40'],
])('the value "%s" is refused', (value, issue) => {
  expect(checked({ value }).fields).toEqual({ value: issue });
});

test.each([
  ['3.5 - 5.0', { text: '3.5–5.0', low: 3.5, high: 5 }],
  ['50～100', { text: '50–100', low: 50, high: 100 }],
  ['-2--1', { text: '-2–-1', low: -2, high: -1 }],
  ['<1.8', { text: '<1.8', low: null, high: 1.8 }],
  ['60 이상', { text: '≥60', low: 60, high: null }],
])('the range %s is read', (typed, range) => {
  expect(readRange(typed)).toEqual(range);
  expect(readRange(range.text)).toEqual(range);
});

test('a range is optional, and anything else is refused', () => {
  expect(checked({ referenceRange: ' ' }).value.referenceRange).toBeNull();
  for (const referenceRange of ['5-3', '60', 'normal', '90/60-120/80'])
    expect(checked({ referenceRange }).fields).toEqual({ referenceRange: 'not_a_range' });
});

const readingsOf = (values) =>
  values.map((value, n) => ({ value, at: new Date(2022, 0, 1 + n, 12).toISOString() }));
const chartOf = (values, more = {}) => {
  const readings = readingsOf(values);
  const days = daysSpanning(readings, values.length > 10 ? '2027-01-01' : '2022-01-10');
  return layOutValueChart({
    readings,
    days,
    changes: [],
    range: null,
    width: 300,
    height: 200,
    ...more,
  });
};

test('a limit is on no line, a pair makes two, and a grade is not charted', () => {
  const shape = chartOf(['3', '2', '<0.5', '1'], { changes: ['2022-01-02', '2030-01-01'] });
  expect(shape.line.replace(/[^ML]/g, '')).toBe('MLM');
  expect([shape.bounds, shape.markerHeads].map((path) => path.match(/M/g).length)).toEqual([1, 1]);
  expect(nearestTo(shape, 0).reading.value).toBe('3');
  expect(chartOf(['120/80', '130/85']).line.replace(/[^ML]/g, '')).toBe('MLML');
  expect(chartOf(['2+'])).toBeNull();
  expect(extremesOf(readingsOf(['0.5', '<0.5', '9', '2+']))).toMatchObject({
    lowest: { value: '<0.5' },
    highest: { value: '9' },
  });
});

test.each([[['0']], [['36.5', '39.1']], [['-2.1', '0.003']], [['250000', '250000']]])(
  'the scale encloses %j',
  (values) => {
    const levels = chartOf(values).valueTicks.map(({ value }) => value);
    expect(levels[0]).toBeLessThanOrEqual(Math.min(...values));
    expect(levels.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
    expect(levels.length).toBeLessThan(7);
  },
);

test('years of daily values are thinned to the width, and keep their one peak', () => {
  const shape = chartOf(Array.from({ length: 1800 }, (_, n) => (n === 901 ? '40' : '37')));
  expect(shape.line.match(/L/g).length).toBeLessThan(300);
  expect(shape.line).toMatch(new RegExp(` ${shape.plot.top}L`));
});

test('spellings of a name or unit are one, and different units never are', () => {
  expect(new Set(['Weight', 'weight ', '체중', '몸무게'].map(measurementKey)).size).toBe(1);
  expect(measurementKey('Lyso Gb3')).toBe(measurementKey('lyso-Gb3'));
  expect(measurementName('몸무게', 'en')).toBe('Weight');
  expect(measurementName('Zinc', 'ko')).toBe('Zinc');
  expect(unitKey('℃')).toBe(unitKey('°C'));
  expect(unitKey('µg/mL')).toBe(unitKey('μg/ml'));
  expect(unitKey('ng/mL')).not.toBe(unitKey('nmol/L'));
});
