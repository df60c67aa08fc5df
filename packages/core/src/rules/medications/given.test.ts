import { expect, test } from 'vitest';
import { at, regimenOf } from '../../testing/regimens';
import { unitsFor } from './given';
import { dosesBetween, logOf } from './schedule';
import { timesEvery } from './usual-times';

test.each([
  ['10 mg', '5mg', 4],
  ['1,000 iu', '2000 IU', 1],
  ['½ tablet', '2 tablets', 0.5],
  ['1정', '2정', 1],
  ['1 g', '500 mg', undefined],
  ['2', '500 mg', undefined],
  ['5 mg/2 mL', '10 mg/2 mL', undefined],
  ['half', '1 tablet', undefined],
  ['0 mg', '5 mg', undefined],
])('%s, where %s uses 2 of the stock, uses %s', (given, doseText, units) => {
  expect(unitsFor(given, { doseText, unitsPerDose: 2 })).toBe(units);
});

test('what was given outlasts a new time, and goes when the dose is skipped', () => {
  const regimen = regimenOf('2027-04-10', { unitsPerDose: 2 });
  const now = at('2027-04-10 08:00');
  const shown = (...logs) =>
    dosesBetween([{ ...regimen, logs }], '2027-04-10', '2027-04-10', now)[0];
  const details = { doseText: '2.5 mg', units: null, lot: 'A1', note: 'Sleepy' };
  const log = logOf(shown(), { state: 'taken', at: now, details });
  const given = { ...details, units: 1, planned: { doseText: '5 mg', unitsPerDose: 2 } };
  expect(log).toMatchObject(given);
  expect(logOf(shown(log), { state: 'taken', at: at('2027-04-10 09:00') })).toMatchObject(given);

  const skipped = logOf(shown(log), { state: 'skipped', at: now });
  expect(skipped).toMatchObject({ doseText: '5 mg', units: 2, note: 'Sleepy' });
  expect([skipped.planned, skipped.lot]).toEqual([undefined, undefined]);
});

test('a gap in hours goes round the clock from the first time', () => {
  expect(timesEvery(8, '07:30')).toEqual(['07:30', '15:30', '23:30']);
  expect(timesEvery(4, '22:00')).toEqual(['22:00', '02:00', '06:00', '10:00', '14:00', '18:00']);
});
