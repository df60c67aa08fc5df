import { describe, expect, it } from 'vitest';
import { medicationInput } from '../../contract/records/medication-forms';
import { schedule } from '../../contract/records/medications';
import { at, changed, logged, regimenOf } from '../../testing/regimens';
import { editedRegimen, isDoseUnused, keptAnchor } from './medication-edits';
import {
  likelyStepDate,
  startPassesStep,
  stepIssues,
  stepsCrossMidnight,
  stepsWith,
} from './steps';
import { guidanceOf } from './guidance';
import { currentSchedule, latestSchedule, stateSince } from './regimen';
import { dosesBetween, nextDose } from './schedule';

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

describe('a planned step', () => {
  const course = regimenOf('2027-04-01', { startDate: '2027-04-20', endDate: '2027-04-30' });
  const plan = latestSchedule(course);
  const issueOn = (fromDate) =>
    stepIssues(plan, { fromDate, doseText: '2 mg', times: null }, '2027-04-01')?.fromDate;

  it('is offered and accepted only between the start and the end', () => {
    expect(likelyStepDate(plan, '2027-04-01')).toBe('2027-04-27');
    expect(likelyStepDate(plan, '2027-04-27')).toBe('2027-04-30');
    expect(['2027-04-08', '2027-04-20', '2027-04-21', '2027-05-01'].map(issueOn)).toEqual([
      'step_before_start',
      'step_before_start',
      undefined,
      'step_after_end',
    ]);
    const steps = [{ fromDate: '2027-04-25' }];
    expect(startPassesStep({ ...plan, steps }, '2027-04-25')).toBe(true);
    expect(startPassesStep({ ...plan, steps }, '2027-04-24')).toBe(false);
  });

  it('is neither announced nor reached once the end has moved before it', () => {
    const steps = [{ fromDate: '2027-04-25', doseText: '2 mg' }];
    const cut = changed(course, '2027-04-02', { steps, endDate: '2027-04-24' });
    expect(guidanceOf({ regimens: [cut], stocks: [], visits: [] }, at('2027-04-24'))).toEqual([]);
    expect(currentSchedule(cut, '2027-04-26').doseText).toBe('5 mg');
  });
});

it('knows a typed dose that no time would take', () => {
  const times = ['08:00', '20:00'];
  const amounts = [{ doseText: '10 mg' }, { doseText: '5 mg' }];
  const slots = times.map((time, index) => ({ slot: time, time, amount: amounts[index] }));
  const before = { doseText: '10 mg', slots };
  const unused = (doseText, given = amounts) =>
    isDoseUnused({ doseText, times, amounts: given }, before);
  expect([unused('8 mg'), unused('5 mg'), unused('10 mg')]).toEqual([true, true, false]);
  expect(unused('8 mg', [null, amounts[1]])).toBe(false);
  expect(unused('8 mg', [{ doseText: '8 mg' }, amounts[1]])).toBe(false);
});

describe('“A late dose moves the next”', () => {
  const series = (every, unit, anchor) =>
    regimenOf('2027-01-01', {
      rhythm: { type: 'interval', every, unit, anchor, lateMovesNext: false },
    });
  const set = (regimen, when, lateMovesNext) => {
    const rhythm = { ...latestSchedule(regimen).rhythm, lateMovesNext };
    return changed(regimen, when, {
      rhythm: { ...rhythm, anchor: keptAnchor(regimen, rhythm, at(when)) },
    });
  };
  const late = (regimen) => logged(regimen, '2027-01-12 08:00', { when: '2027-01-15 10:00' });
  const nextOn = (regimen, when) => nextDose(regimen, at(when)).date;

  it('counts from a missed infusion, whether it is ticked before or after recording it', () => {
    const infusion = series(2, 'week', '2027-01-12');
    expect(nextOn(late(set(infusion, '2027-01-14', true)), '2027-01-16')).toBe('2027-01-29');
    const ticked = set(late(infusion), '2027-01-16', true);
    expect(nextOn(ticked, '2027-01-16')).toBe('2027-01-29');
    expect(nextOn(set(ticked, '2027-01-17', false), '2027-01-17')).toBe('2027-01-29');
  });

  it('leaves a monthly series on the 31st', () => {
    const ticked = set(series(1, 'month', '2027-01-31'), '2027-02-10', true);
    expect(nextOn(ticked, '2027-03-01')).toBe('2027-03-31');
  });
});

it('keeps the day of a stop through later edits', () => {
  const stopped = changed(dailyAt('08:00'), '2027-04-05', { state: 'stopped' });
  expect(stateSince(edited(stopped, '2027-04-10', { times: ['09:00'] }))).toBe('2027-04-05');
});
