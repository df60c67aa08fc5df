// A phone can repeat a notification every day or week for ever, but knows no first day, last day
// or exception. So a time repeats only on the weekdays when every ring from now on has a dose.
import { groupBy, type Group } from '../groups';
import { dayOf, daysApart, DAY_MS, HOUR_MS, MINUTE_MS, momentOf, shiftDay } from '../local-time';
import { latestSchedule, type Regimen } from '../medications/regimen';
import { dosesBetween, MISSED_AFTER_MS, type Dose } from '../medications/schedule';
import type { DoseReminder, Repeat } from './reminders';

/** A schedule that takes longer than this to reach its last step is treated as having none. */
const LONGEST_SETTLING_DAYS = 366;
const CLOCK_CHANGE_DAYS = 14;
/** A system may ring a moment before the minute. */
const EARLY_MS = MINUTE_MS;

export const weekdayOf = (day: string): number => new Date(day).getUTCDay();

const dayPlaceOf = ({ personId, time }: Dose): string => `${personId ?? 'me'}:${time}`;
const weekPlaceOf = (dose: Dose): string => `${dayPlaceOf(dose)}:${weekdayOf(dose.date)}`;
const slotOf = ({ medicationId, slot }: Dose): string => `${medicationId}:${slot}`;
const seriesOf = (dose: Dose): string => `${weekPlaceOf(dose)}:${slotOf(dose)}`;
const earliest = (doses: Group<Dose>): Dose => doses.reduce((a, b) => (b.dueAt < a.dueAt ? b : a));

/** The day from which every week of a medicine is the same, for ever. Null if there is none. */
export function steadyFrom(regimen: Regimen, today: string): string | null {
  const { state, rhythm, startDate, endDate, fromDate, steps, slots } = latestSchedule(regimen);
  const isWeekly =
    rhythm.type === 'interval'
      ? rhythm.unit !== 'month' && 7 % (rhythm.every * (rhythm.unit === 'week' ? 7 : 1)) === 0
      : rhythm.type === 'daily' || rhythm.type === 'weekdays';
  if (state !== 'active' || endDate !== null || !isWeekly) return null;
  const lastChange = [
    startDate,
    fromDate,
    rhythm.type === 'interval' ? rhythm.anchor : today,
    ...steps.map((step) => step.fromDate),
    ...[slots, ...steps.map((step) => step.slots ?? [])].flat().map((one) => one.firstDay ?? today),
    ...regimen.logs.map(({ date }) => date),
  ].reduce((a, b) => (a > b ? a : b), today);
  return daysApart(today, lastChange) > LONGEST_SETTLING_DAYS ? null : shiftDay(lastChange, 1);
}

/** Whether these doses of one weekday and time leave out no week between now and the steady ones. */
function isEveryWeek(doses: Group<Dose>, steady: string, now: Date): boolean {
  const [{ date: first, time }] = doses;
  const last = doses[doses.length - 1]?.date ?? first;
  const isNext = momentOf(shiftDay(first, -7), time) <= now;
  return isNext && last >= steady && daysApart(first, last) === (doses.length - 1) * 7;
}

/** Android rings twice, or an hour off, for a repeating time that a clock change skips. */
function meetsClockChange(time: string, now: Date): boolean {
  const offsetAt = (ms: number): number => new Date(ms).getTimezoneOffset();
  const today = dayOf(now);
  const end = momentOf(shiftDay(today, CLOCK_CHANGE_DAYS + 1));
  if (offsetAt(now.getTime()) === offsetAt(end.getTime())) return false;
  return Array.from({ length: CLOCK_CHANGE_DAYS + 1 }).some((_, ahead) => {
    const at = momentOf(shiftDay(today, ahead), time).getTime();
    return offsetAt(at - HOUR_MS) !== offsetAt(at + HOUR_MS);
  });
}

export interface Repeats {
  /** Whether a repeating reminder rings for this dose. */
  covers(dose: Dose): boolean;
  /** Whether the medicine can have a dose on that day that none rings for. */
  needsDates(regimen: Regimen, day: string): boolean;
  /**
   * The repeating reminders, given the other doses that share their times. When there would be more
   * than `room`, a time's seven weekdays share one even where their medicines differ.
   */
  reminders(others: Dose[], room: number): DoseReminder[];
}

/** What every ring of one repeating reminder has in common. */
function sameIn(doses: Dose[], endless: Set<string>, weekdays: number): Repeat['same'] {
  const slots = [...groupBy(doses, slotOf).values()];
  const isAlwaysDue = (group: Dose[]): boolean =>
    new Set(group.map(seriesOf).filter((series) => endless.has(series))).size === weekdays;
  if (!slots.every(isAlwaysDue)) return 'time';
  const hasOneAmount = (group: Group<Dose>): boolean =>
    group.every(({ doseText }) => doseText === group[0].doseText);
  return slots.every(hasOneAmount) ? 'doses' : 'medicines';
}

function repeatingReminder(all: Group<Dose>, daily: boolean, same: Repeat['same']): DoseReminder {
  const first = earliest(all);
  const { personId, time, date, dueAt } = first;
  const weekday = daily ? null : weekdayOf(date);
  return {
    id: `repeat:${dayPlaceOf(first)}:${weekday ?? 'daily'}`,
    kind: 'dose',
    at: dueAt.getTime(),
    expiresAt: dueAt.getTime() + MISSED_AFTER_MS,
    personId,
    doses: [...groupBy(all, slotOf).values()].map(earliest) as Group<Dose>,
    repeat: { time, weekday, same },
  };
}

/** Finds the times that can repeat. `near` is every dose of the coming week, logged ones too. */
export function findRepeats(regimens: Regimen[], near: Dose[], now: Date): Repeats {
  const today = dayOf(now);
  const isAhead = (dose: Dose): boolean => dose.dueAt > now && !dose.log;
  // A dose recorded early takes its weekday out, also for the medicines that share its time.
  const recordedEarly = new Set(near.filter((one) => one.log && one.dueAt > now).map(weekPlaceOf));
  const samples = new Map<Regimen, Dose[]>();
  const endless = new Set<string>();
  const places = new Set<string>();
  for (const regimen of regimens) {
    const steady = steadyFrom(regimen, today);
    if (steady === null) continue;
    const doses = dosesBetween([regimen], today, shiftDay(steady, 6), now).filter(isAhead);
    samples.set(regimen, doses);
    for (const [series, weeks] of groupBy(doses, seriesOf)) {
      const place = weekPlaceOf(weeks[0]);
      if (recordedEarly.has(place) || !isEveryWeek(weeks, steady, now)) continue;
      if (meetsClockChange(weeks[0].time, now)) continue;
      endless.add(series);
      places.add(place);
    }
  }
  const covers = (dose: Dose): boolean => isAhead(dose) && places.has(weekPlaceOf(dose));
  const datedWeekdays = new Map(
    [...samples].map(([regimen, doses]) => [
      regimen,
      new Set(doses.filter((dose) => !covers(dose)).map(({ date }) => weekdayOf(date))),
    ]),
  );

  return {
    covers,
    needsDates: (regimen, day) => datedWeekdays.get(regimen)?.has(weekdayOf(day)) ?? true,
    reminders(others, room) {
      const covered = [...[...samples.values()].flat(), ...others].filter(covers);
      const times = [...groupBy(covered, dayPlaceOf).values()].map((doses) => {
        const weekly = [...groupBy(doses, weekPlaceOf).values()].map((ofDay) =>
          repeatingReminder(ofDay, false, sameIn(ofDay, endless, 1)),
        );
        if (weekly.length < 7) return { clearest: weekly, fewest: weekly };
        const same = sameIn(doses, endless, 7);
        const daily = [repeatingReminder(doses, true, same)];
        const losesNames = same === 'time' && weekly.some(({ repeat }) => repeat?.same !== 'time');
        return { clearest: losesNames ? weekly : daily, fewest: daily };
      });
      const clearest = times.flatMap((time) => time.clearest);
      return clearest.length <= room ? clearest : times.flatMap((time) => time.fewest);
    },
  };
}

/**
 * The day of the dose that a repeating reminder rang for. The reminder was set
 * for `firstAt` on `firstDay`. It may have rung after midnight for the evening before, or in the
 * zone where it was set, so the reading that makes it least late wins.
 */
export function dayRungFor(
  time: string,
  firstDay: string,
  firstAt: number,
  rangAt: number,
): string {
  const here = dayOf(new Date(rangAt));
  const daysOn = Math.floor((rangAt + EARLY_MS - firstAt) / DAY_MS);
  const readings = [
    ...[1, 0, -1].map((days) => {
      const day = shiftDay(here, days);
      return { day, late: rangAt - momentOf(day, time).getTime() };
    }),
    { day: shiftDay(firstDay, daysOn), late: rangAt - firstAt - daysOn * DAY_MS },
  ];
  return readings
    .filter(({ late }) => late >= -EARLY_MS)
    .reduce((a, b) => (b.late < a.late ? b : a)).day;
}
