import type { Saved } from '../../contract/records/kinds';
import { dayOf, DAY_MS, MINUTE_MS, shiftDay } from '../local-time';
import type { Regimen } from '../medications/regimen';
import { doseReminders, followUpOf, refillReminders, remindersOfVisit } from './reminders';
import { snoozeReminders, type Reminder, type Snooze } from './reminders';
import { dosesBetween, nextDose, openDoses, type Dose } from '../medications/schedule';
import type { Stock } from '../medications/stock';

export const PLAN_DAYS = 7;

export interface ReminderRecords {
  /** With their logs from yesterday on. */
  regimens: Regimen[];
  stocks: Stock[];
  visits: Saved<'visit'>[];
  snoozes: Snooze[];
}

export interface PlanLimits {
  /** How many notifications the platform keeps. */
  capacity: number;
  followUps: boolean;
}

export interface ReminderPlan {
  /** What the system should hold, soonest first. */
  upcoming: Reminder[];
  /** Those whose time has come and that nobody has acted on. */
  due: Reminder[];
  /** The time of the first reminder that is left out. Null if none is. */
  runsOutAt: number | null;
}

const byTime = (a: Reminder, b: Reminder): number => a.at - b.at || (a.id < b.id ? -1 : 1);

/** The doses from yesterday to the horizon, and everything due with a next dose beyond it. */
function dosesToRemind(regimens: Regimen[], next: Dose[], now: Date, horizon: number): Dose[] {
  const from = shiftDay(dayOf(now), -1);
  const near = dosesBetween(regimens, from, dayOf(new Date(horizon)), now);
  const far = new Set(next.map(({ dueAt }) => dueAt.getTime()).filter((at) => at > horizon));
  const farDays = new Set([...far].map((at) => dayOf(new Date(at))));
  return [
    ...near.filter(({ dueAt }) => dueAt.getTime() <= horizon),
    ...[...farDays]
      .flatMap((day) => dosesBetween(regimens, day, day, now))
      .filter(({ dueAt }) => far.has(dueAt.getTime())),
  ];
}

/** When the medicine's first dose after the horizon that has no reminder is due. */
function firstUnplanned(regimen: Regimen, planned: Set<string>, horizon: number): number {
  for (const { id, dueAt } of openDoses(regimen, new Date(horizon))) {
    if (dueAt.getTime() > horizon && !planned.has(id)) return dueAt.getTime();
  }
  return Infinity;
}

/**
 * Follow-ups go first, then the farthest. Visits and each medicine's next dose outlast the other
 * far ones, but they never push out the soonest half.
 */
function inKeepingOrder(coming: Reminder[], next: Dose[], capacity: number): Reminder[] {
  const nextIds = new Set(next.map(({ id }) => id));
  const isKept = (reminder: Reminder): boolean =>
    reminder.kind === 'visit' ||
    (reminder.kind === 'dose' && reminder.doses.some(({ id }) => nextIds.has(id)));
  const main = coming.filter(({ kind }) => kind !== 'followUp');
  const later = main.slice(Math.floor(capacity / 2));
  return [
    ...main.slice(0, Math.floor(capacity / 2)),
    ...later.filter(isKept),
    ...later.filter((reminder) => !isKept(reminder)),
    ...coming.filter(({ kind }) => kind === 'followUp'),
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
  { regimens, stocks, visits, snoozes }: ReminderRecords,
  now: Date,
  { capacity, followUps }: PlanLimits,
): ReminderPlan {
  const nowMs = now.getTime();
  const horizon = nowMs + PLAN_DAYS * DAY_MS;
  const next = regimens.flatMap((regimen) => nextDose(regimen, now) ?? []);
  const doses = dosesToRemind(regimens, next, now, horizon);
  const ofDoses = doseReminders(doses);
  const all = [
    ...ofDoses,
    ...(followUps ? ofDoses.map(followUpOf) : []),
    ...snoozes.flatMap((snooze) => snoozeReminders(snooze, doses)),
    ...visits.filter(({ at }) => Date.parse(at) > nowMs).flatMap(remindersOfVisit),
    ...stocks.flatMap((stock) => refillReminders(stock, regimens)),
  ].sort(byTime);
  const due = all.filter(({ at }) => at <= nowMs);
  const coming = all.filter(({ at }) => at > nowMs);

  // One place is always left for the last call.
  const ordered = inKeepingOrder(coming, next, capacity);
  const kept = ordered.slice(0, capacity - 1);
  const dropped = ordered.slice(capacity - 1).filter(({ kind }) => kind !== 'followUp');
  const planned = new Set(doses.map(({ id }) => id));
  const runsOutAt = [
    ...dropped.map(({ at }) => at),
    ...regimens.map((regimen) => firstUnplanned(regimen, planned, horizon)),
  ].reduce((a, b) => Math.min(a, b), Infinity);

  if (runsOutAt === Infinity) return { upcoming: kept.sort(byTime), due, runsOutAt: null };
  return { upcoming: [...kept, lastCall(kept, runsOutAt, nowMs)].sort(byTime), due, runsOutAt };
}
