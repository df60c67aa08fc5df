import type { Saved } from '../../contract/records/kinds';
import { dayOf, DAY_MS, MINUTE_MS, momentOf, shiftDay } from '../local-time';
import type { Regimen } from '../medications/regimen';
import { dosesBetween, nextDose, openDoses, type Dose } from '../medications/schedule';
import type { Stock } from '../medications/stock';
import {
  doseReminderId,
  doseReminders,
  followUpOf,
  insistentFollowUps,
  refillReminders,
} from './reminders';
import { remindersOfRenewal, remindersOfVisit, snoozeReminders } from './reminders';
import type { DoseReminder, Reminder, Snooze } from './reminders';
import { findRepeats, steadyFrom, type Repeats } from './repeats';

/** The least that a plan holds, and how far ahead doses are followed up. */
export const PLAN_DAYS = 7;
/** Doses this far ahead matter more than follow-ups beyond the next day. */
const SEASON_DAYS = 92;

export interface ReminderRecords {
  /** With their logs from yesterday on. */
  regimens: Regimen[];
  stocks: Stock[];
  visits: Saved<'visit'>[];
  renewals?: Saved<'renewal'>[];
  snoozes: Snooze[];
}

export interface PlatformLimits {
  /** How many notifications the platform keeps. */
  capacity: number;
  /** How far ahead dated dose reminders reach, if there is room. */
  days?: number;
  /** Whether it can repeat one daily or weekly. */
  canRepeat?: boolean;
}

export interface ReminderPlan {
  /** What the system should hold, soonest first. */
  upcoming: Reminder[];
  /** The same, with each repeating one replaced by its rings of the coming week. */
  rings: Reminder[];
  /** Those whose time has come and that nobody has acted on. */
  due: Reminder[];
  /** The time of the first reminder that is left out. Null if none is. */
  runsOutAt: number | null;
}

const byTime = (a: Reminder, b: Reminder): number => a.at - b.at || (a.id < b.id ? -1 : 1);
const timeOfDose = ({ dueAt }: Dose): number => dueAt.getTime();

/** Goes on from the first week, day by day, until the platform is full or its reach ends. */
function reachAhead(
  regimens: Regimen[],
  week: Dose[],
  repeats: Repeats,
  now: Date,
  { capacity, days = PLAN_DAYS }: PlatformLimits,
): { doses: Dose[]; horizon: number } {
  const limit = now.getTime() + days * DAY_MS;
  const lastDay = dayOf(new Date(limit));
  const doses: Dose[] = [];
  const dated = new Set<string>();
  const add = (dose: Dose): void => {
    if (timeOfDose(dose) > limit) return;
    doses.push(dose);
    if (dose.dueAt > now && !dose.log && !repeats.covers(dose)) {
      dated.add(doseReminderId(dose.personId, dose.dueAt));
    }
  };
  week.forEach(add);
  let day = shiftDay(dayOf(new Date(now.getTime() + PLAN_DAYS * DAY_MS)), 1);
  for (; day <= lastDay && dated.size < capacity; day = shiftDay(day, 1)) {
    const uncovered = regimens.filter((regimen) => repeats.needsDates(regimen, day));
    if (uncovered.length > 0) dosesBetween(uncovered, day, day, now).forEach(add);
  }
  return { doses, horizon: Math.min(limit, momentOf(day).getTime() - 1) };
}

/** Everything that is due together with a next dose beyond the horizon. */
function farDoses(regimens: Regimen[], next: Dose[], now: Date, horizon: number): Dose[] {
  const far = new Set(next.map(timeOfDose).filter((at) => at > horizon));
  const days = new Set([...far].map((at) => dayOf(new Date(at))));
  return [...days]
    .flatMap((day) => dosesBetween(regimens, day, day, now))
    .filter((dose) => far.has(timeOfDose(dose)));
}

/** When the medicine's first dose after the horizon that has no reminder is due. */
function firstUnplanned(
  regimen: Regimen,
  planned: Set<string>,
  repeats: Repeats,
  horizon: number,
): number {
  const steady = steadyFrom(regimen, dayOf(new Date(horizon)));
  const until = steady === null ? undefined : shiftDay(steady, 6);
  for (const dose of openDoses(regimen, new Date(horizon), until)) {
    const hasReminder = planned.has(dose.id) || (steady !== null && repeats.covers(dose));
    if (timeOfDose(dose) > horizon && !hasReminder) return timeOfDose(dose);
  }
  return Infinity;
}

/**
 * What to keep first when not everything fits. A reminder that is not about a dose, such as a
 * visit's, is kept however far away it is, and so is each medicine's next dose. A renewal is often
 * years away, so until its season it takes only the room that doses leave.
 */
function inKeepingOrder(
  coming: Reminder[],
  isNextDose: (reminder: DoseReminder) => boolean,
  capacity: number,
  now: number,
): Reminder[] {
  const within = (days: number) => (reminder: Reminder) => reminder.at <= now + days * DAY_MS;
  const main = coming.filter(({ kind }) => kind !== 'followUp');
  const followUps = coming.filter((one): one is DoseReminder => one.kind === 'followUp');
  const thisWeek = main.filter(within(PLAN_DAYS));
  const soonest = thisWeek.slice(0, Math.floor(capacity / 2));
  const quarter = Math.floor(capacity / 4);
  const isOneOff = (one: Reminder): boolean =>
    'doses' in one ? isNextDose(one) : one.kind !== 'renewal' || within(SEASON_DAYS)(one);
  const oneOffs = main.slice(soonest.length).filter(isOneOff);
  return [
    ...new Set([
      ...soonest,
      ...oneOffs.slice(0, quarter),
      ...main.filter((one) => 'doses' in one && one.repeat),
      ...oneOffs,
      ...thisWeek,
      ...followUps.filter((one) => within(1)(one) || isNextDose(one)).slice(0, quarter),
      ...main.filter(within(SEASON_DAYS)),
      ...followUps,
      ...main,
    ]),
  ];
}

/** It follows the last reminder before the gap, or comes a day before the gap if that is later. */
function lastCall(kept: Reminder[], runsOutAt: number, now: number): Reminder {
  const before = kept.filter(({ kind, at }) => kind !== 'followUp' && at < runsOutAt);
  const last = Math.max(now, ...before.map(({ at }) => at));
  const at = Math.min(Math.max(last + MINUTE_MS / 2, runsOutAt - DAY_MS), runsOutAt);
  return { id: 'lastCall', kind: 'lastCall', at, expiresAt: runsOutAt, personId: null };
}

/** Everything that a device should remind of, from its records and the time alone. */
export function planReminders(
  { regimens, stocks, visits, renewals = [], snoozes }: ReminderRecords,
  now: Date,
  { followUps, ...limits }: PlatformLimits & { followUps: boolean },
): ReminderPlan {
  const { capacity, canRepeat } = limits;
  const nowMs = now.getTime();
  const weekEnd = nowMs + PLAN_DAYS * DAY_MS;
  const week = dosesBetween(regimens, shiftDay(dayOf(now), -1), dayOf(new Date(weekEnd)), now);
  const next = regimens.flatMap((regimen) => nextDose(regimen, now) ?? []);
  const running = regimens.filter(({ medication }) =>
    next.some(({ medicationId }) => medicationId === medication.id),
  );
  const repeats = findRepeats(canRepeat ? running : [], week, now);
  const { doses: inReach, horizon } = reachAhead(running, week, repeats, now, limits);
  const doses = [...inReach, ...farDoses(running, next, now, horizon)];

  const nextIds = new Set(next.map(({ id }) => id));
  const isNextDose = (one: DoseReminder): boolean => one.doses.some(({ id }) => nextIds.has(id));
  const mustNotMiss = new Set(
    regimens.flatMap(({ medication }) => (medication.mustNotMiss ? medication.id : [])),
  );
  const followUpsOf = (reminder: DoseReminder): DoseReminder[] => {
    const insists = reminder.doses.some(({ medicationId }) => mustNotMiss.has(medicationId));
    if (insists) return insistentFollowUps(reminder, snoozes);
    return followUps ? [followUpOf(reminder)] : [];
  };
  const ofDoses = doseReminders(doses);
  const isRepeated = (reminder: DoseReminder): boolean => reminder.doses.every(repeats.covers);
  const all = [
    ...repeats.reminders(doses, (capacity * 2) / 3),
    ...ofDoses.filter((reminder) => !isRepeated(reminder)),
    ...ofDoses.filter((one) => one.at <= weekEnd || isNextDose(one)).flatMap(followUpsOf),
    ...snoozes.flatMap((snooze) => snoozeReminders(snooze, week)),
    ...visits.filter(({ at }) => Date.parse(at) > nowMs).flatMap(remindersOfVisit),
    ...renewals.flatMap(remindersOfRenewal).filter(({ expiresAt }) => expiresAt > nowMs),
    ...stocks.flatMap((stock) => refillReminders(stock, regimens)),
  ].sort(byTime);
  const due = all.filter(({ at }) => at <= nowMs);
  const coming = all.filter(({ at }) => at > nowMs);

  // One place is always left for the last call.
  const ordered = inKeepingOrder(coming, isNextDose, capacity, nowMs);
  const kept = ordered.slice(0, capacity - 1);
  const dropped = ordered.slice(capacity - 1).filter(({ kind }) => kind !== 'followUp');
  const planned = new Set(doses.map(({ id }) => id));
  const gap = [
    ...dropped.map(({ at }) => at),
    ...running.map((regimen) => firstUnplanned(regimen, planned, repeats, horizon)),
  ].reduce((a, b) => Math.min(a, b), Infinity);

  const upcoming = [...kept, ...(gap === Infinity ? [] : [lastCall(kept, gap, nowMs)])];
  const rings = [
    ...upcoming.filter((one) => !('doses' in one && one.repeat)),
    ...ofDoses.filter((one) => isRepeated(one) && one.at <= weekEnd && one.at < gap),
  ];
  return {
    upcoming: upcoming.sort(byTime),
    rings: rings.sort(byTime),
    due,
    runsOutAt: gap === Infinity ? null : gap,
  };
}
