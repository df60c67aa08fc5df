import type { DoseDetails } from '../../contract/records/medication-forms';
import {
  doseId,
  type Amount,
  type DoseKey,
  type DoseLog,
  type DoseRoute,
  type Schedule,
} from '../../contract/records/medications';
import { groupBy } from '../groups';
import {
  dayOf,
  daysApart,
  daysBetween,
  MINUTE_MS,
  momentOf,
  shiftDay,
  timeOf,
} from '../local-time';
import { unitsFor, whatWasGiven } from './given';
import { latestSchedule, minutesOf, scheduleAt, scheduleOn, type Regimen } from './regimen';
import { isDoseDay } from './rhythm';

const MISSED_AFTER_MINUTES = 120;
export const MISSED_AFTER_MS = MISSED_AFTER_MINUTES * MINUTE_MS;

/** Longer than the longest gap that a rhythm allows. */
const LONGEST_GAP_DAYS = 740;

/** `open` is both a dose still to come and one due for less than two hours. */
export type DoseState = 'taken' | 'skipped' | 'missed' | 'open';

export interface Dose extends DoseKey {
  id: string;
  personId: string | null;
  name: string;
  route?: DoseRoute | null;
  instructions?: string | null;
  /** Once it is logged, the amount that was really given. */
  doseText: string;
  units: number;
  /** The wall-clock time that it is due, and that moment where the device is. */
  time: string;
  dueAt: Date;
  state: DoseState;
  asNeeded: boolean;
  log: DoseLog | null;
  /** What other devices recorded for it before hearing of `log`. */
  otherLogs: DoseLog[];
}

type Planned = Pick<Dose, 'time' | 'doseText' | 'units'>;

/** The versions that can touch a day: the one it starts with, and those made by the next night. */
function versionsAround({ schedules }: Regimen, day: string): Schedule[] {
  if (schedules.length === 1) return schedules;
  const first = schedules.reduce((found, next, index) => (next.fromDate < day ? index : found), 0);
  const nextDay = shiftDay(day, 1);
  return schedules.slice(first).filter(({ fromDate }, index) => index === 0 || fromDate <= nextDay);
}

/** A version's wall clock in minutes from the start of a day. */
const minutesInto = (day: string, { fromDate, fromTime }: Schedule): number =>
  daysApart(day, fromDate) * 1440 + minutesOf(fromTime);

/** A day's doses by slot, replaying each change against the doses that were still open then. */
function plannedOn(regimen: Regimen, day: string): Map<string, Planned> {
  const planned = new Map<string, Planned>();
  for (const [index, version] of versionsAround(regimen, day).entries()) {
    const changedAt = index === 0 ? -Infinity : minutesInto(day, version);
    const wasOpen = (time: string): boolean => minutesOf(time) + MISSED_AFTER_MINUTES > changedAt;
    const usual = scheduleOn(version, day);
    const wanted = isDoseDay(version, day, regimen.logs)
      ? usual.slots.filter(({ firstDay = day }) => firstDay <= day)
      : [];

    for (const [name, { time }] of planned) {
      if (wasOpen(time) && !wanted.some(({ slot }) => slot === name)) planned.delete(name);
    }
    for (const { slot, time, amount, firstDay } of wanted) {
      const { doseText, unitsPerDose: units } = amount ?? usual;
      const before = planned.get(slot);
      if (before && !wasOpen(before.time)) {
        if (minutesOf(time) >= changedAt) planned.set(slot, { time, doseText, units });
      } else if (wasOpen(time) || (!before && firstDay === day)) {
        planned.set(slot, { time, doseText, units });
      } else if (before) {
        // Moved to an hour that has passed: today's keeps its time rather than being lost.
        planned.set(slot, { time: before.time, doseText, units });
      }
    }
  }
  return planned;
}

function doseOf(
  { medication }: Regimen,
  key: Pick<DoseKey, 'date' | 'slot'>,
  planned: Planned,
  log: DoseLog | null,
  now: Date,
): Dose {
  const { id: medicationId, personId, name, route, instructions } = medication;
  const { date, slot } = key;
  const dueAt = momentOf(date, planned.time);
  const unlogged = now.getTime() - dueAt.getTime() >= MISSED_AFTER_MS ? 'missed' : 'open';
  return {
    id: doseId({ medicationId, date, slot }),
    medicationId,
    date,
    slot,
    personId,
    name,
    route,
    instructions,
    ...planned,
    dueAt,
    state: log?.state ?? unlogged,
    asNeeded: log?.asNeeded ?? false,
    log,
    otherLogs: [],
  };
}

const amountIn = (version: Schedule, { slot }: Dose): Amount =>
  version.slots.find((one) => one.slot === slot)?.amount ?? version;

/** Nobody was asked what an amount uses that was given up before the first count. */
function unitsBeforeCount({ schedules, firstCountAt }: Regimen, dose: Dose): number | undefined {
  if (!firstCountAt || dose.dueAt >= new Date(firstCountAt)) return undefined;
  const first = schedules.reduce((found, next) => (next.changedAt <= firstCountAt ? next : found));
  const counted = amountIn(scheduleOn(first, dayOf(new Date(firstCountAt))), dose);
  const since = schedules.slice(schedules.indexOf(first) + 1).map((one) => amountIn(one, dose));
  const wasAsked = [counted, ...since].some(({ doseText }) => doseText === dose.doseText);
  return wasAsked ? undefined : unitsFor(dose.doseText, counted);
}

/**
 * What an earlier dose uses of the stock. The member says that of an amount, often only when they
 * first count, so the last word on that amount holds for doses from before it too.
 */
function unitsOf(regimen: Regimen, dose: Dose): number {
  const { schedules } = regimen;
  const inProportion = unitsBeforeCount(regimen, dose);
  if (inProportion) return inProportion;
  for (let index = schedules.length - 1; index > 0; index--) {
    const version = schedules[index];
    if (!version || version.fromDate < dose.date) break;
    const { doseText, unitsPerDose } = amountIn(version, dose);
    if (doseText === dose.doseText) return unitsPerDose;
  }
  return dose.units;
}

/**
 * Flying west turns the clock back, so a dose that was over when the schedule last changed can come
 * round again. It follows that change: a stopped medicine is not due, and an old amount is not shown.
 */
function sinceLastChange(regimen: Regimen, dose: Dose, now: Date): Dose {
  const latest = latestSchedule(regimen);
  const wasOver = minutesOf(dose.time) + MISSED_AFTER_MINUTES <= minutesInto(dose.date, latest);
  if (dose.state !== 'open' || !wasOver || new Date(latest.changedAt) > now) return dose;
  const slot = latest.slots.find((one) => one.slot === dose.slot);
  if (!slot || !isDoseDay(latest, dose.date, regimen.logs)) return { ...dose, state: 'missed' };
  const { doseText, unitsPerDose: units } = slot.amount ?? latest;
  return { ...dose, doseText, units };
}

function unloggedDose(regimen: Regimen, date: string, slot: string, due: Planned, now: Date): Dose {
  const dose = doseOf(regimen, { date, slot }, due, null, now);
  dose.units = unitsOf(regimen, dose);
  if (regimen.schedules.length === 1 || date > latestSchedule(regimen).fromDate) return dose;
  return sinceLastChange(regimen, dose, now);
}

/** Of two logs of one dose, a taken one leads on every device, and then the earlier. */
const leadOf = ({ state, at, deviceId }: DoseLog): string =>
  `${state === 'taken' ? 0 : 1} ${at} ${deviceId}`;

function dosesOfDay(regimen: Regimen, date: string, logs: DoseLog[], now: Date): Dose[] {
  const planned = plannedOn(regimen, date);
  const doses = [...groupBy(logs, ({ slot }) => slot).values()].map((ofSlot) => {
    const [log, ...otherLogs] = ofSlot.sort((a, b) => (leadOf(a) < leadOf(b) ? -1 : 1));
    const due = planned.get(log.slot);
    planned.delete(log.slot);
    const time = log.time ?? due?.time ?? timeOf(new Date(log.at));
    const doseText = log.doseText ?? due?.doseText ?? scheduleAt(regimen, date).doseText;
    return { ...doseOf(regimen, log, { time, doseText, units: log.units }, log, now), otherLogs };
  });
  for (const [slot, due] of planned) doses.push(unloggedDose(regimen, date, slot, due, now));
  return doses;
}

const inOrder = (a: Dose, b: Dose): number => a.dueAt.getTime() - b.dueAt.getTime();

/** Whether a dose counts. Before the medication was entered, only a logged one does. */
const counts = (regimen: Regimen, dose: Dose): boolean =>
  dose.log !== null || dose.date >= regimen.medication.enteredOn;

/** Every dose of the days `from` to `to`, both included, in order of time. */
export function dosesBetween(regimens: Regimen[], from: string, to: string, now: Date): Dose[] {
  const days = daysBetween(from, to);
  return regimens
    .flatMap((regimen) => {
      const logs = new Map(days.map((day) => [day, [] as DoseLog[]]));
      for (const log of regimen.logs) logs.get(log.date)?.push(log);
      return [...logs]
        .flatMap(([day, logged]) => dosesOfDay(regimen, day, logged, now))
        .filter((dose) => counts(regimen, dose));
    })
    .sort(inOrder);
}

function dosesOn(regimen: Regimen, day: string, now: Date): Dose[] {
  const logs = regimen.logs.filter(({ date }) => date === day);
  return dosesOfDay(regimen, day, logs, now).sort(inOrder);
}

/** The unlogged doses of a day before the medication was entered, which can still be back-dated. */
export function untrackedDoses(regimens: Regimen[], day: string, now: Date): Dose[] {
  return regimens
    .flatMap((regimen) => dosesOn(regimen, day, now).filter((dose) => !counts(regimen, dose)))
    .sort(inOrder);
}

export function findDose(regimen: Regimen, key: DoseKey, now: Date): Dose | undefined {
  return dosesOn(regimen, key.date, now).find(({ slot }) => slot === key.slot);
}

/** The open doses from those due now onwards, until the schedule ends or `until` is passed. */
export function* openDoses(regimen: Regimen, now: Date, until?: string): Generator<Dose> {
  const { state, rhythm, startDate, endDate, fromDate } = latestSchedule(regimen);
  const today = dayOf(now);
  const latest = (...days: string[]): string => days.reduce((a, b) => (a > b ? a : b));
  // Up to here an earlier version may still apply.
  const settled = latest(today, fromDate);
  const begins = latest(settled, startDate, rhythm.type === 'interval' ? rhythm.anchor : today);
  const isRunning = state === 'active' && rhythm.type !== 'asNeeded';
  const last = isRunning ? (endDate ?? shiftDay(begins, LONGEST_GAP_DAYS)) : settled;

  let day = dayOf(new Date(now.getTime() - MISSED_AFTER_MS));
  while (day <= latest(last, settled) && (until === undefined || day <= until)) {
    yield* dosesOn(regimen, day, now).filter(
      (dose) => dose.state === 'open' && counts(regimen, dose),
    );
    day = day < settled ? shiftDay(day, 1) : latest(shiftDay(day, 1), begins);
  }
}

/** The first unlogged dose after now, however far away. */
export function nextDose(regimen: Regimen, now: Date): Dose | null {
  for (const dose of openDoses(regimen, now)) if (dose.dueAt > now) return dose;
  return null;
}

export function lastTaken({ logs }: Regimen): DoseLog | null {
  return logs.reduce<DoseLog | null>(
    (last, log) => (log.state === 'taken' && (!last || log.at > last.at) ? log : last),
    null,
  );
}

export interface DoseOutcome {
  state: DoseLog['state'];
  at: Date;
  reason?: string | null;
  /** Without them, a corrected log keeps its own. */
  details?: DoseDetails;
  /** The symptom entry that it is given for. */
  entryId?: string;
}

/** The log of a dose. Taking the 23:30 dose at 00:20 does not make it a day late. */
export function logOf(dose: Dose, outcome: DoseOutcome): DoseLog {
  const { state, at, reason, details, entryId = dose.log?.entryId } = outcome;
  const { medicationId, date, slot, time, asNeeded } = dose;
  const isLate = dayOf(at) > date && at.getTime() - dose.dueAt.getTime() >= MISSED_AFTER_MS;
  return {
    medicationId,
    date,
    slot,
    state,
    at: at.toISOString(),
    reason: state === 'skipped' ? (reason ?? null) : null,
    time,
    ...whatWasGiven(dose, state, details),
    asNeeded,
    lateOn: state === 'taken' && isLate ? dayOf(at) : null,
    ...(entryId && { entryId }),
  };
}

/** A dose that no schedule asks for, to be logged as taken at a moment. */
export function unplannedDose(regimen: Regimen, slot: string, at: Date): Dose {
  const date = dayOf(at);
  const { doseText, unitsPerDose: units } = scheduleAt(regimen, date);
  const dose = doseOf(regimen, { date, slot }, { time: timeOf(at), doseText, units }, null, at);
  return { ...dose, units: unitsOf(regimen, dose), asNeeded: true };
}
