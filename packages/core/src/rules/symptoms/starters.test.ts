import { expect, test } from 'vitest';
import { namesToOffer } from '../measurements/offered';
import { GENERAL_STARTERS, isTimed, startersToOffer } from './starters';
import { listSymptoms } from './symptom-list';

const SEIZURE = { key: 'seizure', en: 'Seizure', ko: '발작', timed: true };
const FEVER = { key: 'fever', en: 'Fever', ko: '발열' };
const listOf = (...names) =>
  listSymptoms(names.map((name) => ({ id: name, name, hidden: false, mergedInto: null })));

test('starters fill a short list up, and never repeat a name in the other language', () => {
  expect(startersToOffer([], [])).toEqual(GENERAL_STARTERS);
  expect(startersToOffer(listOf('Rash'), [])).toEqual([]);
  expect(startersToOffer(listOf('발작'), [SEIZURE, FEVER])).toEqual([FEVER]);
  expect(startersToOffer(listOf('a', 'b', 'c'), [SEIZURE, FEVER])).toEqual([SEIZURE]);
  expect(startersToOffer(listOf('a', 'b', 'c', 'd', 'e'), [SEIZURE, FEVER])).toEqual([]);
});

test('a starter brings its timer, but does not overrule the list', () => {
  expect(isTimed([], [SEIZURE], 'seizure')).toBe(true);
  expect(isTimed(listOf('Seizure'), [SEIZURE], 'Seizure')).toBe(false);
});

test('a disease’s measurements come before the everyday ones, and typing finds the rest', () => {
  const names = { own: ['몸무게'], starters: ['Factor IX activity', 'Weight'] };
  const offered = namesToOffer({ ...names, typed: '' }, 'ko');
  expect(offered.join()).toBe('체중,제9인자 활성도,체온,혈압,키,산소포화도');
  expect(namesToOffer({ ...names, typed: 'ferr' }, 'en')).toEqual(['Ferritin']);
});
