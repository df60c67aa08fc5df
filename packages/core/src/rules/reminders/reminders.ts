import type { Saved } from '../../contract/records/kinds';
import { dayOf, DAY_MS, HOUR_MS, MINUTE_MS, momentOf, timeOf } from '../local-time';
import type { Regimen } from '../medications/regimen';
import { MISSED_AFTER_MS, type Dose } from '../medications/schedule';
import type { Stock } from '../medications/stock';
import { renewalReminders } from './renewal-reminders';
import { visitReminderTime } from './visit-reminders';

export const FOLLOW_UP_MINUTES = 30;
export const SNOOZE_MINUTES = 10;
/** How often a medicine that must not be missed is reminded of, until it is recorded or missed. */
const INSIST_MINUTES = 10;
const REFILL_TIME = '10:00';

interface Timed {
  /** The same for the same reminder, in every plan and time zone. */
  id: string;
  at: number;
  /** Past this it is too late to raise it. */
  expiresAt: number;
  personId: string | null;
}

/** How a reminder comes back after its first time, with no end. */
export interface Repeat {
  time: string;
  /** Sunday is 0. Null is every day. */
  weekday: number | null;
  /** What holds for every ring: the medicines with their amounts, the medicines, or just the time. */
  same: 'doses' | 'medicines' | 'time';
}

export interface DoseReminder extends Timed {
  kind: 'dose' | 'followUp' | 'snooze';
  /** One person's unlogged doses of one minute. With `repeat`, the next of each that it rings for. */
  doses: [Dose, ...Dose[]];
  repeat?: Repeat;
}

export type Reminder =
  | DoseReminder
  | (Timed & { kind: 'visit'; visit: Saved<'visit'> })
  | (Timed & { kind: 'refill'; medication: Saved<'medication'>; stock: Stock })
  | (Timed & { kind: 'renewal'; renewal: Saved<'renewal'> })
  | (Timed & { kind: 'lastCall' });

export interface Snooze {
  doseIds: string[];
  until: number;
}

export const doseReminderId = (personId: string | null, dueAt: Date): string =>
  `dose:${personId ?? 'me'}:${dayOf(dueAt)}:${timeOf(dueAt)}`;

/** One reminder for each person and minute that has an unlogged dose. */
export function doseReminders(doses: Dose[]): DoseReminder[] {
  const reminders = new Map<string, DoseReminder>();
  for (const dose of doses) {
    if (dose.log) continue;
    const { personId, dueAt } = dose;
    const id = doseReminderId(personId, dueAt);
    const at = dueAt.getTime();
    const expiresAt = at + MISSED_AFTER_MS;
    const shared = reminders.get(id);
    if (shared) shared.doses.push(dose);
    else reminders.set(id, { id, kind: 'dose', at, expiresAt, personId, doses: [dose] });
  }
  return [...reminders.values()];
}

export function followUpOf(reminder: DoseReminder, minutes = FOLLOW_UP_MINUTES): DoseReminder {
  const at = reminder.at + minutes * MINUTE_MS;
  return { ...reminder, id: `followUp:${minutes}:${reminder.id}`, kind: 'followUp', at };
}

/** The follow-ups of a dose that must not be missed. A snooze takes the place of those it spans. */
export function insistentFollowUps(reminder: DoseReminder, snoozes: Snooze[]): DoseReminder[] {
  const count = MISSED_AFTER_MS / MINUTE_MS / INSIST_MINUTES - 1;
  const ownSnoozes = snoozes.filter(({ doseIds }) =>
    reminder.doses.some(({ id }) => doseIds.includes(id)),
  );
  const quietUntil = Math.max(...ownSnoozes.map(({ until }) => until + MINUTE_MS));
  return Array.from({ length: count }, (_, index) =>
    followUpOf(reminder, (index + 1) * INSIST_MINUTES),
  ).filter(({ at }) => at > quietUntil);
}

/** The reminder again, for those of its doses that are still unlogged. */
export function snoozeReminders({ doseIds, until }: Snooze, doses: Dose[]): DoseReminder[] {
  return doseReminders(doses.filter(({ id }) => doseIds.includes(id))).map((reminder) => ({
    ...reminder,
    id: `snooze:${until}:${reminder.id}`,
    kind: 'snooze',
    at: until,
    expiresAt: Math.max(reminder.expiresAt, until + HOUR_MS),
  }));
}

export function remindersOfVisit(visit: Saved<'visit'>): Reminder[] {
  if (visit.done) return [];
  return [...new Set(visit.leadTimes)].map((lead) => ({
    id: `visit:${visit.id}:${visit.at}:${lead}`,
    kind: 'visit',
    at: visitReminderTime(visit.at, lead).getTime(),
    expiresAt: Date.parse(visit.at),
    personId: visit.personId,
    visit,
  }));
}

/** Each stands until the next one, and the last until the end date is over. */
export function remindersOfRenewal(renewal: Saved<'renewal'>): Reminder[] {
  const { id, endDate, personId } = renewal;
  return renewalReminders(endDate).map(({ lead, at }, place, all) => ({
    id: `renewal:${id}:${endDate}:${lead}`,
    kind: 'renewal',
    at: at.getTime(),
    expiresAt: all[place + 1]?.at.getTime() ?? momentOf(endDate).getTime() + DAY_MS,
    personId,
    renewal,
  }));
}

export function refillReminders(stock: Stock, regimens: Regimen[]): Reminder[] {
  const { medicationId, remindOn, runsOutOn } = stock;
  const medication = regimens.find((one) => one.medication.id === medicationId)?.medication;
  if (!medication || !remindOn) return [];
  const at = momentOf(remindOn, REFILL_TIME).getTime();
  // An as-needed medicine has no day on which it runs out.
  const expiresAt = runsOutOn ? momentOf(runsOutOn).getTime() + DAY_MS : at + 7 * DAY_MS;
  const { personId } = medication;
  const id = `refill:${medicationId}:${remindOn}`;
  return [{ id, kind: 'refill', at, expiresAt, personId, medication, stock }];
}
