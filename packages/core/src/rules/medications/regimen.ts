import type { Saved } from '../../contract/records/kinds';
import type { DoseLog, Rhythm, Schedule, Slot, Step } from '../../contract/records/medications';
import { MAX_SEEN, type ScheduleChange } from '../../contract/records/schedule-changes';
import { groupBy } from '../groups';
import { dayOf, timeOf } from '../local-time';
import { diffOf, patched, type Plan } from './plan-diff';

export type { Plan };

/** The whole schedule from a moment on, with the change that led to it if one did. */
export type Version = Schedule & Partial<ScheduleChange> & { id?: string };

/** A medication with all that its doses are derived from. */
export interface Regimen<Medication = Saved<'medication'>, Resolved = Version> {
  medication: Medication;
  /** Every version, oldest first. */
  schedules: [Resolved, ...Resolved[]];
  /** The logs of the days in question, and the last taken dose before them. */
  logs: DoseLog[];
  /** When its stock was first counted. Only a medication whose amount has changed needs it. */
  firstCountAt?: string;
}

export type RegimenStatus = Schedule['state'] | 'upcoming' | 'ended';

function byMedication<Row extends { medicationId: string }>(rows: Row[]): Map<string, Row[]> {
  return groupBy(rows, ({ medicationId }) => medicationId);
}

/** What a change makes of the version before it. */
function applied<Change extends ScheduleChange>(
  before: Schedule,
  change: Change,
): Schedule & Change {
  return { ...patched(scheduleOn(before, change.fromDate), change.changed), ...change };
}

/**
 * Joins records into regimens, by name, applying each medication's changes in order. A medication
 * waits until a whole schedule of it has arrived.
 */
export function regimensOf<
  Medication extends Saved<'medication'>,
  Whole extends Saved<'schedule'>,
  Change extends Saved<'scheduleChange'>,
>(
  medications: Medication[],
  schedules: Whole[],
  changes: Change[],
  logs: DoseLog[],
): Regimen<Medication, Whole | (Schedule & Change)>[] {
  const records = byMedication(
    [...schedules, ...changes].sort((a, b) => (a.changedAt + a.id < b.changedAt + b.id ? -1 : 1)),
  );
  const logged = byMedication(logs);
  const isChange = (record: Whole | Change): record is Change => 'changed' in record;
  return [...medications]
    .sort((a, b) => (a.name.toLowerCase() + a.id < b.name.toLowerCase() + b.id ? -1 : 1))
    .flatMap((medication) => {
      const versions: (Whole | (Schedule & Change))[] = [];
      for (const record of records.get(medication.id) ?? []) {
        const before = versions[versions.length - 1];
        if (!isChange(record)) versions.push(record);
        else if (before) versions.push(applied(before, record));
      }
      const [first, ...later] = versions;
      if (!first) return [];
      return [{ medication, schedules: [first, ...later], logs: logged.get(medication.id) ?? [] }];
    });
}

/** A version as it stands on a day: the planned steps reached by then are folded into it. */
export function scheduleOn(version: Schedule, day: string): Schedule {
  return version.steps.reduce<Schedule>((current, step, index) => {
    if (step.fromDate > day) return current;
    const steps = version.steps.slice(index + 1);
    if (step.fromDate > (version.endDate ?? day)) return { ...current, steps };
    const slots = step.slots ?? current.slots.map(({ amount: _replaced, ...slot }) => slot);
    return { ...current, doseText: step.doseText, unitsPerDose: step.unitsPerDose, slots, steps };
  }, version);
}

/** The planned steps that will come: none after the end date does. */
export function comingSteps({ steps, endDate }: Plan): Step[] {
  return steps.filter(({ fromDate }) => fromDate <= (endDate ?? fromDate));
}

export function latestSchedule({ schedules }: Regimen): Version {
  return schedules[schedules.length - 1] ?? schedules[0];
}

/** How the medication is taken today, with the steps still to come. */
export function currentSchedule(regimen: Regimen, today: string): Schedule {
  return scheduleOn(latestSchedule(regimen), today);
}

/** The version in force at the end of a day. */
export function scheduleAt({ schedules }: Regimen, day: string): Schedule {
  const version = schedules.reduce((found, next) => (next.fromDate <= day ? next : found));
  return scheduleOn(version, day);
}

export function statusOf(regimen: Regimen, today: string): RegimenStatus {
  const { state, startDate, endDate } = latestSchedule(regimen);
  if (state === 'stopped') return state;
  if (endDate !== null && endDate < today) return 'ended';
  return state === 'active' && startDate > today ? 'upcoming' : state;
}

/** The day on which it was last stopped, paused or started. Later edits do not move it. */
export function stateSince({ schedules }: Regimen): string {
  return schedules.reduce((since, next) => (next.state === since.state ? since : next)).fromDate;
}

export function isArchived(regimen: Regimen, today: string): boolean {
  return ['stopped', 'ended'].includes(statusOf(regimen, today));
}

export function timesOf({ slots }: { slots: Slot[] }): string[] {
  return slots.map(({ time }) => time).sort();
}

/** A schedule or one of its planned steps. */
interface Dosing {
  doseText: string;
  slots: Slot[] | null;
  rhythm?: Rhythm;
}

export function slotsInOrder({ slots }: Pick<Dosing, 'slots'>): Slot[] {
  return [...(slots ?? [])].sort((a, b) => minutesOf(a.time) - minutesOf(b.time));
}

/** The dose of each time of day in order, or the one dose if they are all the same. */
export function amountsOf(dosing: Dosing): string[] {
  const slots = dosing.rhythm?.type === 'asNeeded' ? [] : slotsInOrder(dosing);
  const texts = slots.map(({ amount }) => (amount ?? dosing).doseText);
  return new Set(texts).size > 1 ? texts : [texts[0] ?? dosing.doseText];
}

/** `5 mg`, or `10 mg (08:00), 5 mg (20:00)`. */
export function doseTextOf(dosing: Dosing): string {
  const amounts = amountsOf(dosing);
  const slots = slotsInOrder(dosing);
  return amounts
    .map((text, index) => (amounts.length > 1 ? `${text} (${slots[index]?.time})` : text))
    .join(', ');
}

export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Gives each time the slot that was nearest to it, so that a moved dose stays the same dose. */
export function slotsFor(times: string[], previous: Slot[] = []): Slot[] {
  const pairs = times
    .flatMap((time) =>
      previous.map(({ slot, time: was }) => ({
        slot,
        time,
        distance: Math.abs(minutesOf(time) - minutesOf(was)),
      })),
    )
    .sort((a, b) => a.distance - b.distance);
  const names = new Map<string, string>();
  const isFree = (slot: string): boolean => ![...names.values()].includes(slot);
  for (const { slot, time } of pairs) {
    if (!names.has(time) && isFree(slot)) names.set(time, slot);
  }
  return [...times].sort().map((time) => {
    let slot = names.get(time);
    for (let copy = 1; slot === undefined; copy++) {
      const name = copy === 1 ? time : `${time}-${copy}`;
      if (isFree(name)) names.set(time, (slot = name));
    }
    const firstDay = previous.find((one) => one.slot === slot)?.firstDay;
    return firstDay ? { slot, time, firstDay } : { slot, time };
  });
}

export function firstSchedule(medicationId: string, plan: Plan, now: Date): Schedule {
  const changedAt = now.toISOString();
  return { ...plan, medicationId, changedAt, fromDate: dayOf(now), fromTime: timeOf(now) };
}

/** The version that a change made now adds. It sorts last even on a phone with a slow clock. */
export function revisedSchedule(
  regimen: Regimen,
  change: Partial<Plan>,
  now: Date,
): Schedule & ScheduleChange {
  const latest = latestSchedule(regimen);
  const current = scheduleOn(latest, dayOf(now));
  return applied(latest, {
    medicationId: regimen.medication.id,
    changedAt: new Date(Math.max(now.getTime(), Date.parse(latest.changedAt) + 1)).toISOString(),
    fromDate: dayOf(now),
    fromTime: timeOf(now),
    changed: diffOf(current, { ...current, ...change }),
    seen: regimen.schedules.flatMap(({ id }) => id ?? []).slice(-MAX_SEEN),
    settles: [],
  });
}
