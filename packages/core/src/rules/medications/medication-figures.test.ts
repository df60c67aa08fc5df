import { describe, expect, it } from 'vitest';
import { at, changed, logged, regimenOf } from '../../testing/regimens';
import { adherenceByDay, adherenceByMedication, adherenceOf } from './adherence';
import { doseChanges } from './dose-changes';
import { guidanceOf } from './guidance';
import { latestSchedule, slotsFor } from './regimen';
import { dosesBetween } from './schedule';
import { countOf, plannedUses, stockOf, usedSince, withUnits } from './stock';

describe('adherence', () => {
  const doses = (counts) =>
    Object.entries(counts).flatMap(([state, length]) => Array.from({ length }, () => ({ state })));

  it('leaves out open and as-needed doses, and is null with nothing to count', () => {
    const asNeeded = { state: 'taken', asNeeded: true };
    expect(adherenceOf([...doses({ open: 2 }), asNeeded]).share).toBeNull();
    expect(
      adherenceOf([...doses({ taken: 2, skipped: 1, missed: 1, open: 5 }), asNeeded]).share,
    ).toBe(0.5);
  });

  it('never rounds to all or none', () => {
    expect(adherenceOf(doses({ taken: 500, missed: 1 })).share).toBe(0.99);
    expect(adherenceOf(doses({ taken: 1, missed: 500 })).share).toBe(0.01);
  });

  it('is given by day, empty days included, and by medicine', () => {
    const regimens = [logged(regimenOf('2027-01-02'), '2027-01-02 08:00'), regimenOf('2027-01-03')];
    const all = dosesBetween(regimens, '2027-01-01', '2027-01-03', at('2027-01-04'));
    const shares = (rows) => rows.map(({ share }) => share);
    expect(shares(adherenceByDay(all, '2027-01-01', '2027-01-03'))).toEqual([null, 1, 0]);
    expect(shares(adherenceByMedication(all))).toEqual([0.5, 0]);
  });
});

describe('dose changes', () => {
  const story = (regimen) =>
    doseChanges([regimen]).map((c) => `${c.date.slice(5)} ${c.kind} ${c.doseText}`);

  it('lists each change once, and drops a step that was cancelled in time', () => {
    const steps = [
      { fromDate: '2027-01-10', doseText: '3 mg' },
      { fromDate: '2027-01-20', doseText: '1 mg' },
    ];
    let regimen = changed(regimenOf('2027-01-01', { endDate: '2027-02-01' }), '2027-01-02', {
      steps,
    });
    regimen = changed(regimen, '2027-01-12', { steps: [], times: ['09:00'] });
    regimen = changed(regimen, '2027-01-13', { state: 'paused' });
    regimen = changed(regimen, '2027-01-25', { state: 'active' });
    expect(story(regimen)).toEqual([
      '01-01 started 5 mg',
      '01-10 dose 3 mg',
      '01-12 timing 3 mg',
      '01-13 paused 3 mg',
      '01-25 resumed 3 mg',
      '02-01 ended 3 mg',
    ]);
  });

  it('takes an edit before the start as a correction', () => {
    const planned = regimenOf('2027-01-01', { startDate: '2027-01-10' });
    const regimen = changed(planned, '2027-01-02', { doseText: '50 mg' });
    expect(story(regimen)).toEqual(['01-10 started 50 mg']);
  });
});

it('gives a moved time its old slot, and a new time a slot of its own', () => {
  const moved = slotsFor(['09:00', '20:00'], slotsFor(['08:00', '20:00']));
  const names = slotsFor(['08:00', '09:00', '20:00'], moved).map(({ slot }) => slot);
  expect(names).toEqual(['08:00-2', '08:00', '20:00']);
});

describe('stock', () => {
  const now = at('2027-01-01 07:00');

  it('runs out at the first dose that it does not cover', () => {
    const regimen = regimenOf('2027-01-01', { times: ['08:00', '20:00'], unitsPerDose: 0.1 });
    expect(stockOf(regimen, 2.3, 0.3, now)).toMatchObject({
      left: 2,
      daysLeft: 10,
      runsOutOn: '2027-01-11',
      remindOn: '2027-01-04',
      low: false,
    });
    expect(stockOf(regimen, 1, 3, now)).toMatchObject({ left: 0, daysLeft: 0, low: true });
  });

  it('asks what each planned step uses, and then foresees the end of 80 tablets', () => {
    const steps = [
      { fromDate: '2027-01-06', doseText: '6 tablets' },
      { fromDate: '2027-01-11', doseText: '4 tablets' },
    ];
    const taper = regimenOf('2027-01-01', { doseText: '8 tablets', steps, endDate: '2027-01-20' });
    const uses = plannedUses(latestSchedule(taper));
    const unitsByStep = Object.fromEntries(uses.map((use) => [use.key, parseInt(use.doseText)]));
    const told = withUnits(taper, { unitsPerDose: 8, unitsByStep }, now);
    expect(stockOf(told, 80, 0, now).runsOutOn).toBe('2027-01-13');
  });

  it('takes two for a two-tablet dose that was missed before the first count', () => {
    const counted = withUnits(regimenOf('2027-01-01'), { unitsPerDose: 2 }, at('2027-01-02 12:00'));
    expect(logged(counted, '2027-01-02 08:00', { when: '2027-01-02 13:00' }).logs[0].units).toBe(2);
  });

  it('takes a dose of the count’s own minute only if it was recorded after it', () => {
    const before = regimenOf('2027-01-01');
    const after = logged(before, '2027-01-01 08:00');
    const halfPast = new Date(at('2027-01-01 08:00').getTime() + 30_000);
    const used = (known) => usedSince(countOf(known, 10, 0, halfPast), after.logs);
    expect([used(before), used(after)]).toEqual([1, 0]);
  });

  it('does not count today among the days left once its doses are taken', () => {
    const twice = regimenOf('2027-01-01', { times: ['08:00', '20:00'] });
    const taken = logged(logged(twice, '2027-01-01 08:00'), '2027-01-01 20:00');
    expect(stockOf(taken, 2, 0, at('2027-01-01 21:00')).daysLeft).toBe(1);
  });

  it('adds thirds up to a whole', () => {
    expect(stockOf(regimenOf('2027-01-01', { unitsPerDose: 2 / 3 }), 2, 0, now).daysLeft).toBe(3);
  });

  it('warns of an as-needed medicine by what is left', () => {
    const isLow = (left, given) =>
      stockOf(regimenOf('2027-01-01', { rhythm: { type: 'asNeeded' }, ...given }), left, 0, now)
        .low;
    expect([isLow(3), isLow(2), isLow(5, { warnAtUnits: 5 })]).toEqual([false, true, true]);
    expect(isLow(0, { warnAtUnits: 5, refillLeadDays: null })).toBe(false);
  });

  it('follows a taper, and needs no refill for a course that it covers', () => {
    const steps = [{ fromDate: '2027-01-03', doseText: '1 tablet', unitsPerDose: 1 }];
    const taper = { unitsPerDose: 4, steps };
    expect(stockOf(regimenOf('2027-01-01', taper), 10, 0, now).daysLeft).toBe(4);
    const course = regimenOf('2027-01-01', { ...taper, endDate: '2027-01-04' });
    expect(stockOf(course, 10, 0, now)).toMatchObject({ runsOutOn: null, low: false });
  });
});

it('offers at most two guidance cards, the most pressing first', () => {
  const now = at('2027-01-06 12:00');
  const rhythm = {
    type: 'interval',
    every: 2,
    unit: 'week',
    anchor: '2027-01-04',
    lateMovesNext: false,
  };
  const tablets = regimenOf('2027-01-01', {
    steps: [{ fromDate: '2027-01-07', doseText: '1 mg' }],
  });
  const visit = { at: at('2027-01-08 10:00').toISOString(), done: false, questions: [] };
  const kinds = (regimens, stocks, visits = [visit]) =>
    guidanceOf({ regimens, stocks, visits }, now).map(({ kind }) => kind);

  const low = [stockOf(tablets, 3, 0, now)];
  expect(kinds([tablets, regimenOf('2027-01-01', { rhythm })], low)).toEqual(['overdue', 'stock']);
  expect(kinds([tablets], [])).toEqual(['step', 'visit']);
  expect(kinds([], [], [{ ...visit, questions: [{ text: 'Dose?' }] }])).toEqual([]);
});
