import { describe, expect, it } from 'vitest';
import { schedule } from '../../contract/records/medications';
import { at, changed, regimenOf, stored } from '../../testing/regimens';
import { clashOf } from './clashes';
import { doseChanges } from './dose-changes';
import { confirmed, withChange } from './medication-edits';
import { currentSchedule, latestSchedule, statusOf, timesOf } from './regimen';
import { stepsWith } from './steps';
import { withUnits } from './stock';

const NOW = at('2027-04-10 15:00');
const start = regimenOf('2027-04-01', {
  times: ['08:00', '20:00'],
  steps: [{ fromDate: '2027-04-20', doseText: '1 mg' }],
});
const onA = (change) => changed(start, '2027-04-10 11:00', change);
const onB = (change) => changed(start, '2027-04-10 12:00', change);
const merged = (a, b) => currentSchedule(stored(onA(a), onB(b)), '2027-04-10');
const history = (regimen) =>
  doseChanges([regimen])
    .filter(({ date }) => date <= '2027-04-10')
    .map(({ kind, doseText }) => `${kind} ${doseText}`);

describe('changes on two devices', () => {
  it('keep a new dose and a moved time, with no change that nobody made', () => {
    const both = stored(onA({ doseText: '2 mg' }), onB({ times: ['09:00', '20:00'] }));
    expect(timesOf(latestSchedule(both))).toEqual(['09:00', '20:00']);
    expect(history(both)).toEqual(['started 5 mg', 'dose 2 mg', 'timing 2 mg']);
  });

  it('keep a new dose when the other only counts stock', () => {
    const both = stored(onA({ doseText: '2 mg' }), withUnits(start, { unitsPerDose: 2 }, NOW));
    expect(history(both)).toEqual(['started 5 mg', 'dose 2 mg']);
  });

  it('leave a stopped medicine stopped', () => {
    const both = stored(onA({ state: 'stopped' }), onB({ doseText: '2 mg' }));
    expect(statusOf(both, '2027-04-11')).toBe('stopped');
  });

  it.each([
    [
      ['09:00', '20:00'],
      ['08:00', '21:00'],
      ['09:00', '21:00'],
    ],
    [['08:00', '13:00', '20:00'], ['08:00'], ['08:00', '13:00']],
    [
      ['08:00', '13:00', '20:00'],
      ['13:00', '20:00'],
      ['13:00', '20:00'],
    ],
    [['08:00'], ['08:00', '21:00'], ['08:00']],
    [['08:00'], ['20:00'], ['08:00']],
  ])('merge the times %s and %s one by one', (a, b, expected) => {
    expect(timesOf(merged({ times: a }, { times: b }))).toEqual(expected);
  });

  it('merge planned steps one by one, and the parts of one step', () => {
    const plan = latestSchedule(start);
    const steps = (fromDate, doseText, edited) => ({
      steps: stepsWith(plan, { fromDate, doseText, unitsPerDose: 1, times: null }, edited),
    });
    const planned = (a, b) => merged(a, b).steps.map((step) => `${step.fromDate} ${step.doseText}`);
    expect(planned(steps('2027-04-15', '3 mg'), steps('2027-04-12', '4 mg'))).toEqual([
      '2027-04-12 4 mg',
      '2027-04-15 3 mg',
      '2027-04-20 1 mg',
    ]);
    const [step] = plan.steps;
    expect(planned(steps('2027-04-22', '1 mg', step), steps('2027-04-20', '2 mg', step))).toEqual([
      '2027-04-22 2 mg',
    ]);
  });
});

describe('a clash', () => {
  const both = stored(onA({ doseText: '2 mg' }), onB({ times: ['09:00'] }));

  it('is two different changes that did not see each other', () => {
    expect(clashOf(both)).toEqual(both.schedules.slice(1));
    expect(clashOf(stored(onA({ state: 'paused' }), onB({ state: 'paused' })))).toEqual([]);
  });

  it('is never a long run of changes in turn, even with one undone', () => {
    let regimen = start;
    for (let dose = 1; dose < 30; dose++)
      regimen = changed(regimen, '2027-04-10 11:00', { doseText: `${dose}0 mg` });
    regimen.schedules.splice(20, 1);
    expect(clashOf(stored(regimen))).toEqual([]);
    const late = changed(start, '2027-04-05', { times: ['09:00'] });
    expect(clashOf(stored(regimen, late))[0].id).toBe(latestSchedule(late).id);
  });

  it('lasts until it is confirmed or corrected', () => {
    const after = (regimen) => clashOf(stored(regimen)).length;
    expect(after(withUnits(both, { unitsPerDose: 2 }, NOW))).toBe(2);
    expect(after(withChange(both, { state: 'paused' }, NOW))).toBe(2);
    expect(after(withChange(both, { doseText: '4 mg' }, NOW))).toBe(0);
    const twice = stored(confirmed(both, NOW), confirmed(both, NOW));
    expect(clashOf(twice)).toEqual([]);
    expect(history(twice)).toEqual(history(both));
  });

  it('comes back with a change that the confirmation had not seen', () => {
    const third = changed(start, '2027-04-10 13:00', { endDate: '2027-04-30' });
    expect(clashOf(stored(confirmed(both, NOW), third))).toHaveLength(3);
  });

  it('includes a whole version that arrives over a change, but no history of whole versions', () => {
    const whole = ({ schedules: [first, next], ...rest }) => ({
      ...rest,
      schedules: [first, schedule.parse(next)],
    });
    const a = onA({ doseText: '2 mg' });
    const b = whole(onB({ times: ['09:00'] }));
    expect(clashOf(stored(a, b))).toHaveLength(2);
    const released = stored(whole(a), b);
    expect(clashOf(released)).toEqual([]);
    expect(latestSchedule(released).doseText).toBe('5 mg');
  });
});
