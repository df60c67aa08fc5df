import { expect, test } from 'vitest';
import { measurement } from '../../contract/records/measurements';
import { check } from '../../contract/validate';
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

test('spellings of a name or unit are one, and different units never are', () => {
  expect(new Set(['Weight', 'weight ', '체중', '몸무게'].map(measurementKey)).size).toBe(1);
  expect(measurementKey('Lyso Gb3')).toBe(measurementKey('lyso-Gb3'));
  expect(measurementName('몸무게', 'en')).toBe('Weight');
  expect(measurementName('Ferritin', 'ko')).toBe('Ferritin');
  expect(unitKey('℃')).toBe(unitKey('°C'));
  expect(unitKey('µg/mL')).toBe(unitKey('μg/ml'));
  expect(unitKey('ng/mL')).not.toBe(unitKey('nmol/L'));
});
