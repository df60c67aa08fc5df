import { describe, expect, it } from 'vitest';
import { medicationInput } from '../../contract/records/medication-forms';
import { at } from '../../testing/regimens';
import { doseChanges } from './dose-changes';
import { editedRegimen, newRegimen, withChange } from './medication-edits';
import { stepsWith } from './steps';
import { doseTextOf, latestSchedule } from './regimen';
import { planReminders } from '../reminders/reminder-plan';
import { dosesBetween } from './schedule';
import { stockOf } from './stock';

const NOW = at('2027-04-10 07:00');
const HALF = { doseText: '5 mg', unitsPerDose: 0.5 };

const input = (change = {}) =>
  medicationInput.parse({
    ...{ personId: null, name: 'Hydrocortisone', doseText: '10 mg', unitsPerDose: 1, stock: null },
    ...{ rhythm: { type: 'daily' }, startDate: '2027-04-10', endDate: null },
    ...{ times: ['20:00', '08:00'], amounts: [HALF, null] },
    ...change,
  });
const regimen = newRegimen('medicine', input(), NOW);
const dosesOn = (one, day) => dosesBetween([one], day, day, NOW).map((dose) => dose.doseText);

describe('an amount for one time of day', () => {
  it('is that of its doses and reminders, and uses its own share of the stock', () => {
    expect(dosesOn(regimen, '2027-04-10')).toEqual(['10 mg', '5 mg']);
    const records = { regimens: [regimen], stocks: [], visits: [], snoozes: [] };
    const { upcoming } = planReminders(records, NOW, { capacity: 63, followUps: false });
    expect(upcoming.slice(0, 2).map(({ doses }) => doses[0].doseText)).toEqual(['10 mg', '5 mg']);
    expect(stockOf(regimen, 15, 0, NOW).daysLeft).toBe(10);
  });

  it('is a change of dose when it changes, and of timing when it only moves', () => {
    const amounts = [{ ...HALF, doseText: '2.5 mg' }];
    const lower = editedRegimen(regimen, input({ amounts }), at('2027-04-11 12:00'));
    const moved = editedRegimen(
      lower,
      input({ amounts, times: ['18:00', '08:00'] }),
      at('2027-04-12 12:00'),
    );
    expect(doseChanges([moved]).map(({ kind, doseText }) => [kind, doseText])).toEqual([
      ['started', '10 mg (08:00), 5 mg (20:00)'],
      ['dose', '10 mg (08:00), 2.5 mg (20:00)'],
      ['timing', '10 mg (08:00), 2.5 mg (18:00)'],
    ]);
    expect(dosesOn(moved, '2027-04-10')).toEqual(['10 mg', '5 mg']);
    expect(editedRegimen(regimen, input(), NOW).schedules).toHaveLength(1);
  });

  it('never outlasts a planned step that names one dose', () => {
    const step = { fromDate: '2027-04-15', doseText: '2 mg', unitsPerDose: 1, times: null };
    const tapered = withChange(regimen, { steps: stepsWith(latestSchedule(regimen), step) }, NOW);
    expect(dosesOn(tapered, '2027-04-14')).toEqual(['10 mg', '5 mg']);
    expect(dosesOn(tapered, '2027-04-15')).toEqual(['2 mg', '2 mg']);
  });

  it('is not named once the medicine is taken as needed', () => {
    const asNeeded = editedRegimen(regimen, input({ rhythm: { type: 'asNeeded' } }), NOW);
    expect(doseTextOf(latestSchedule(asNeeded))).toBe('10 mg');
  });
});
