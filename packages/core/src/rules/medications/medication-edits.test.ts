import { describe, expect, it } from 'vitest';
import { medicationInput } from '../../contract/records/medication-forms';
import { schedule } from '../../contract/records/medications';
import { at, logged, regimenOf } from '../../testing/regimens';
import { editedRegimen } from './medication-edits';
import { stepsCrossMidnight, stepsWith } from './steps';
import { latestSchedule } from './regimen';
import { dosesBetween } from './schedule';

function edited(regimen, when, change) {
  const form = { ...regimen.medication, ...latestSchedule(regimen), stock: null, ...change };
  const after = editedRegimen(regimen, medicationInput.parse(form), at(when));
  return { ...after, schedules: after.schedules.map((version) => schedule.parse(version)) };
}

const dailyAt = (...times) => regimenOf('2027-04-01 12:00', { times });
const dueTimes = (regimen) =>
  dosesBetween([regimen], '2027-04-09', '2027-04-12', at('2027-04-13'))
    .map(({ date, time }) => `${date.slice(8)} ${time}`)
    .join(', ');

describe('case 8: a time that moves across midnight is still one dose a night', () => {
  it.each([
    ['23:30', '00:30', '10 12:00', '09 23:30, 11 00:30, 12 00:30'],
    ['23:30', '00:30', '10 00:10', '10 00:30, 11 00:30, 12 00:30'],
    ['00:30', '23:30', '10 12:00', '09 00:30, 10 00:30, 10 23:30, 11 23:30, 12 23:30'],
    ['00:30', '23:30', '10 00:10', '09 00:30, 09 23:30, 10 23:30, 11 23:30, 12 23:30'],
    ['00:30', '22:00', '10 02:00', '09 00:30, 09 22:00, 10 22:00, 11 22:00, 12 22:00'],
  ])('%s moved to %s on the %s', (was, time, when, expected) => {
    expect(dueTimes(edited(dailyAt(was), `2027-04-${when}`, { times: [time] }))).toBe(expected);
  });

  it('does not offer again the dose that was just taken', () => {
    const late = logged(dailyAt('23:30'), '2027-04-10 23:30');
    expect(dueTimes(edited(late, '2027-04-10 23:45', { times: ['00:30'] }))).toBe(
      '09 23:30, 10 23:30, 12 00:30',
    );
    const early = logged(dailyAt('00:30'), '2027-04-10 00:30');
    expect(dueTimes(edited(early, '2027-04-10 00:45', { times: ['23:30'] }))).toBe(
      '09 00:30, 10 00:30, 10 23:30, 11 23:30, 12 23:30',
    );
  });

  it('holds through a later edit and a planned step', () => {
    const steps = [{ fromDate: '2027-04-11', doseText: '2 mg' }];
    const taper = regimenOf('2027-04-01 12:00', { times: ['23:30'], steps });
    const times = ['00:30'];
    const moved = edited(logged(taper, '2027-04-10 23:30'), '2027-04-10 23:45', { times });
    const again = edited(moved, '2027-04-10 23:50', { times, doseText: '4 mg' });
    expect(dueTimes(again)).toBe('09 23:30, 10 23:30, 12 00:30');
    expect(edited(moved, '2027-04-10 23:50', { times }).schedules).toEqual(moved.schedules);
  });

  it.each([
    [['23:30'], ['00:30'], true],
    [['08:00', '00:30'], ['08:00', '23:30'], true],
    [['23:30'], ['21:00'], false],
    [['23:30'], ['23:30', '00:30'], false],
  ])('knows whether a planned step from %s to %s would', (was, times, expected) => {
    const plan = latestSchedule(dailyAt(...was));
    const steps = stepsWith(plan, { fromDate: '2027-04-11', doseText: '2 mg', times });
    expect(stepsCrossMidnight({ ...plan, steps })).toBe(expected);
  });

  it('does not leave a day out when the move is put right before it has begun', () => {
    const slip = edited(dailyAt('23:30'), '2027-04-10 12:00', { times: ['00:30'] });
    const correctedTo = (time) => dueTimes(edited(slip, '2027-04-10 12:05', { times: [time] }));
    expect(correctedTo('12:30')).toBe('09 23:30, 10 12:30, 11 12:30, 12 12:30');
    expect(correctedTo('20:00')).toBe('09 23:30, 10 20:00, 11 20:00, 12 20:00');
    expect(correctedTo('01:00')).toBe('09 23:30, 11 01:00, 12 01:00');
  });

  it('leaves a weekly dose on its weekday', () => {
    const rhythm = { type: 'weekdays', days: [0] };
    const sundays = regimenOf('2027-04-01 12:00', { times: ['23:30'], rhythm });
    expect(dueTimes(edited(sundays, '2027-04-10 12:00', { times: ['00:30'] }))).toBe('11 00:30');
  });
});
