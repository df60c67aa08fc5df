import { afterEach, describe, expect, it, vi } from 'vitest';
import { schedule } from '../../contract/records/medications';
import { check } from '../../contract/validate';
import { at, changed, logged, regimenOf } from '../../testing/regimens';
import { adherenceOf } from './adherence';
import { HOUR_MS } from '../local-time';
import { statusOf } from './regimen';
import { dosesBetween, nextDose, untrackedDoses } from './schedule';
import { todaysDoses } from './today';

afterEach(() => vi.unstubAllEnvs());

const inZone = (zone) => vi.stubEnv('TZ', zone);
const dosesOf = (regimen, now, from = now.slice(0, 10), to = from) =>
  dosesBetween([regimen], from, to, at(now));
const lines = (...args) => dosesOf(...args).map((d) => `${d.time} ${d.doseText} ${d.state}`);
const datesOf = (regimen, from, to) => dosesOf(regimen, from, from, to).map(({ date }) => date);

describe('clocks and zones', () => {
  it('case 1: a time that is skipped or repeated gives one dose', () => {
    inZone('Europe/Berlin');
    const regimen = regimenOf('2027-03-01 12:00', { times: ['02:30'] });
    const moments = (day) => dosesOf(regimen, day).map(({ dueAt }) => dueAt.toISOString());
    expect(moments('2027-03-28')).toEqual(['2027-03-28T01:30:00.000Z']);
    expect(moments('2027-10-31')).toEqual(['2027-10-31T00:30:00.000Z']);
  });

  it('case 2: 08:00 stays 08:00 across a clock change', () => {
    inZone('America/New_York');
    const doses = dosesOf(regimenOf('2027-03-12 07:00'), '2027-03-12', '2027-03-13', '2027-03-14');
    expect(doses.map(({ dueAt }) => dueAt.toISOString().slice(11, 16))).toEqual(['13:00', '12:00']);
  });

  it('case 3: a dose taken in Seoul is not offered again in London', () => {
    inZone('Asia/Seoul');
    const start = regimenOf('2027-05-01 07:00', { times: ['08:00', '20:00'] });
    const regimen = logged(start, '2027-05-10 08:00');
    inZone('Europe/London');
    expect(lines(regimen, '2027-05-10 07:30')).toEqual(['08:00 5 mg taken', '20:00 5 mg open']);
    expect(nextDose(regimen, at('2027-05-10 07:30')).dueAt).toEqual(new Date('2027-05-10T19:00Z'));
  });

  it('case 4: the 23:30 dose taken at 00:20 belongs to its own day', () => {
    const start = regimenOf('2027-02-03 09:00', { times: ['23:30'] });
    const onHome = (regimen, now) => todaysDoses([regimen], at(now)).map((d) => [d.date, d.state]);
    expect(onHome(start, '2027-02-04 00:20')[0]).toEqual(['2027-02-03', 'open']);
    const regimen = logged(start, '2027-02-03 23:30', { when: '2027-02-04 00:20' });
    expect(onHome(regimen, '2027-02-04 00:20')).toEqual([
      ['2027-02-03', 'taken'],
      ['2027-02-04', 'open'],
    ]);
    expect(regimen.logs[0].lateOn).toBeNull();
    expect(onHome(regimen, '2027-02-04 01:30')).toHaveLength(1);
  });

  it('case 10: nothing is due on the day before the start, west of Greenwich', () => {
    inZone('America/Los_Angeles');
    const regimen = regimenOf('2027-02-05 12:00', { startDate: '2027-02-08', times: ['20:00'] });
    expect(datesOf(regimen, '2027-02-05', '2027-02-08')).toEqual(['2027-02-08']);
  });

  it('is missed from exactly two hours on', () => {
    const regimen = regimenOf('2027-01-05 07:00');
    const due = at('2027-01-05 08:00').getTime();
    const stateAt = (ms) => todaysDoses([regimen], new Date(due + ms))[0].state;
    expect([stateAt(2 * HOUR_MS - 1), stateAt(2 * HOUR_MS)]).toEqual(['open', 'missed']);
  });
});

describe('changes', () => {
  const twice = () => regimenOf('2027-04-01 07:00', { times: ['08:00', '20:00'] });

  it('case 6: a new amount and time leave the days so far, and add no dose today', () => {
    const before = logged(regimenOf('2027-04-01 07:00'), '2027-04-10 08:00');
    const after = changed(before, '2027-04-10 08:30', { doseText: '10 mg', times: ['09:00'] });
    const history = (regimen) => lines(regimen, '2027-04-10 08:30', '2027-04-01', '2027-04-10');
    expect(history(after)).toEqual(history(before));
    expect(lines(after, '2027-04-11 07:00')).toEqual(['09:00 10 mg open']);
  });

  it('case 6: an evening dose halved at noon is due at the new amount', () => {
    const regimen = changed(twice(), '2027-04-10 12:00', { doseText: '2.5 mg' });
    expect(lines(regimen, '2027-04-10 12:00')).toEqual(['08:00 5 mg missed', '20:00 2.5 mg open']);
  });

  it('case 7: stopping today keeps the history and the adherence', () => {
    const before = logged(twice(), '2027-04-02 08:00');
    const after = changed(before, '2027-04-02 12:00', { state: 'stopped' });
    expect(statusOf(after, '2027-04-02')).toBe('stopped');
    const doses = dosesOf(after, '2027-05-01', '2027-04-01', '2027-05-01');
    expect(adherenceOf(doses)).toMatchObject({ taken: 1, missed: 2, open: 0, share: 0.33 });
    expect(nextDose(after, at('2027-04-02 12:00'))).toBeNull();
  });

  it.each(['15:00', '16:30', '19:00'])('case 8: 16:00 moved to 17:50 at %s is one dose', (time) => {
    const before = regimenOf('2027-04-01 07:00', { times: ['16:00'] });
    const after = changed(before, `2027-04-10 ${time}`, { times: ['17:50'] });
    const expected = time === '19:00' ? '16:00 5 mg missed' : '17:50 5 mg open';
    expect(lines(after, `2027-04-10 ${time}`)).toEqual([expected]);
  });

  it('applies to a dose that is due but not logged, last night’s too', () => {
    const late = regimenOf('2027-04-01 07:00', { times: ['23:30'] });
    const regimen = changed(late, '2027-04-10 00:20', { doseText: '10 mg' });
    expect(lines(regimen, '2027-04-10 00:20', '2027-04-09')).toEqual(['23:30 10 mg open']);
  });

  it('keeps today’s dose when its new time has passed, and invents no missed one', () => {
    const evening = regimenOf('2027-04-01 07:00', { times: ['20:00'] });
    const regimen = changed(evening, '2027-04-10 15:00', { times: ['07:00', '09:00'] });
    expect(lines(regimen, '2027-04-10 15:00')).toEqual(['20:00 5 mg open']);
  });

  it('has no doses while paused, and resumes with the next', () => {
    const paused = changed(twice(), '2027-04-02 07:00', { state: 'paused' });
    const regimen = changed(paused, '2027-04-05 12:00', { state: 'active' });
    expect(lines(regimen, '2027-04-05 12:00', '2027-04-02', '2027-04-05')).toEqual([
      '20:00 5 mg open',
    ]);
  });

  it('follows a taper by date, and a pause is not ended by its next step', () => {
    const steps = [
      { fromDate: '2027-04-05', doseText: '1 mg', slots: [{ slot: '08:00', time: '08:00' }] },
      { fromDate: '2027-04-03', doseText: '3 mg' },
    ];
    const taper = changed(twice(), '2027-04-01 12:00', { steps });
    const amounts = dosesOf(taper, '2027-04-01', '2027-04-02', '2027-04-05').map((d) => d.doseText);
    expect(amounts).toEqual(['5 mg', '5 mg', '3 mg', '3 mg', '3 mg', '3 mg', '1 mg']);
    const paused = changed(taper, '2027-04-04 07:00', { state: 'paused' });
    expect(lines(paused, '2027-04-06')).toEqual([]);
    const resumed = changed(paused, '2027-04-07 07:00', { state: 'active' });
    expect(lines(resumed, '2027-04-07')).toEqual(['08:00 1 mg open']);
  });
});

describe('ranges and rhythms', () => {
  const interval = (every, unit, anchor, lateMovesNext = false) =>
    regimenOf('2027-01-01 07:00', {
      rhythm: { type: 'interval', every, unit, anchor, lateMovesNext },
    });

  it('case 9: twice daily from 1 to 7 July is 14 doses', () => {
    const dates = { startDate: '2027-07-01', endDate: '2027-07-07' };
    const regimen = regimenOf('2027-06-20 12:00', { ...dates, times: ['08:00', '20:00'] });
    expect(datesOf(regimen, '2027-06-01', '2027-07-31')).toHaveLength(14);
    expect(statusOf(regimen, '2027-07-08')).toBe('ended');
  });

  it('case 14: a medicine taken since 2019 brings no missed doses, but can be back-dated', () => {
    const regimen = regimenOf('2027-01-06 07:00', { startDate: '2019-03-01' });
    expect(lines(regimen, '2027-01-06 07:00', '2019-01-01', '2027-01-06')).toEqual([
      '08:00 5 mg open',
    ]);
    expect(untrackedDoses([regimen], '2027-01-05', at('2027-01-06 07:00'))).toHaveLength(1);
  });

  it('case 30: an end before the start is refused by name', () => {
    const [version] = regimenOf('2027-01-06 07:00').schedules;
    const { fields } = check(schedule, { ...version, endDate: '2027-01-05' });
    expect(fields).toEqual({ endDate: 'end_before_start' });
  });

  it('keeps to chosen weekdays and to cycles', () => {
    const days = (rhythm) =>
      datesOf(regimenOf('2027-01-01', { rhythm }), '2027-01-01', '2027-01-11').map((date) =>
        Number(date.slice(8)),
      );
    expect(days({ type: 'weekdays', days: [0, 3] })).toEqual([3, 6, 10]);
    expect(days({ type: 'cycle', daysOn: 2, daysOff: 3, anchor: '2027-01-05' })).toEqual([
      1, 5, 6, 10, 11,
    ]);
    expect(days({ type: 'asNeeded' })).toEqual([]);
  });

  it('returns to the 31st after a short month', () => {
    const regimen = logged(interval(1, 'month', '2027-01-31', true), '2027-02-28 08:00');
    expect(datesOf(regimen, '2027-02-01', '2027-04-30')).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  it.each([
    [true, '2027-01-21'],
    [false, '2027-01-18'],
  ])('with lateMovesNext %s, an infusion three days late is next due on %s', (moves, next) => {
    const start = interval(2, 'week', '2027-01-04', moves);
    const regimen = logged(start, '2027-01-04 08:00', { when: '2027-01-07 10:00' });
    expect(datesOf(regimen, '2027-01-01', '2027-01-31')).toEqual(['2027-01-04', next]);
  });

  it('finds the next dose however far away it is', () => {
    const now = at('2027-01-02 12:00');
    expect(nextDose(interval(24, 'month', '2027-01-01'), now).date).toBe('2029-01-01');
    const later = regimenOf('2027-01-01', { startDate: '2040-05-05' });
    expect(nextDose(later, now).date).toBe('2040-05-05');
  });
});
