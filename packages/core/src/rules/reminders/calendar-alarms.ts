import { groupBy, type Group } from '../groups';
import { dayOf, daysApart, shiftDay } from '../local-time';
import type { Regimen } from '../medications/regimen';
import { dosesBetween, type Dose } from '../medications/schedule';
import { steadyFrom, weekdayOf } from './repeats';

const REACH_DAYS = 366;
/** A change of times is pointed out this long before the calendar would be wrong. */
const CHECKED_DAYS = 14;

/** One repeating calendar event. It holds nothing about a medicine or a person. */
export interface AlarmSeries {
  time: string;
  firstDay: string;
  everyDays: number;
  /** Null for no end. */
  count: number | null;
}

const scheduledDoses = (regimens: Regimen[], from: string, days: number, now: Date): Dose[] =>
  dosesBetween(regimens, from, shiftDay(from, days), now).filter(({ asNeeded }) => !asNeeded);

/** Splits days, in order, into runs with one gap each. */
function evenRuns(days: string[]): Group<string>[] {
  const runs: Group<string>[] = [];
  for (const day of days) {
    const run = runs[runs.length - 1];
    const [first, second = day] = run ?? [day];
    const fits = run && daysApart(first, day) === daysApart(first, second) * run.length;
    if (fits) run.push(day);
    else runs.push([day]);
  }
  return runs;
}

/** Every dose time of the coming year as few series. A weekly pattern with no end has none. */
export function alarmSeries(regimens: Regimen[], now: Date): AlarmSeries[] {
  const today = dayOf(now);
  const steady = new Set(
    regimens.flatMap((regimen) => (steadyFrom(regimen, today) ? regimen.medication.id : [])),
  );
  const byTime = groupBy(scheduledDoses(regimens, today, REACH_DAYS, now), ({ time }) => time);
  return [...byTime].flatMap(([time, doses]) => {
    const days = [...new Set(doses.map(({ date }) => date))];
    const whole = evenRuns(days);
    const weekly = [...groupBy(days, (day) => String(weekdayOf(day))).values()].flatMap(evenRuns);
    return (weekly.length < whole.length ? weekly : whole).map((run) => {
      const [firstDay, second] = run;
      const everyDays = second ? daysApart(firstDay, second) : 1;
      const last = run[run.length - 1] ?? firstDay;
      const goesOn =
        run.length > 7 &&
        7 % everyDays === 0 &&
        daysApart(today, last) + everyDays > REACH_DAYS &&
        doses.some(({ date, medicationId }) => date === last && steady.has(medicationId));
      return { time, firstDay, everyDays, count: goesOn ? null : run.length };
    });
  });
}

/** Whether a calendar that was given these series still rings at the dose times, and no others. */
export function matchesDoses(series: AlarmSeries[], regimens: Regimen[], now: Date): boolean {
  const today = dayOf(now);
  const doses = scheduledDoses(regimens, today, CHECKED_DAYS, now);
  const wanted = new Set(doses.map(({ date, time }) => `${date} ${time}`));
  const ringing = Array.from({ length: CHECKED_DAYS + 1 }).flatMap((_, ahead) => {
    const day = shiftDay(today, ahead);
    return series
      .filter(({ firstDay, everyDays, count }) => {
        const turn = daysApart(firstDay, day) / everyDays;
        return Number.isInteger(turn) && turn >= 0 && turn < (count ?? Infinity);
      })
      .map(({ time }) => `${day} ${time}`);
  });
  return ringing.length === wanted.size && ringing.every((ring) => wanted.has(ring));
}
