import type { RecordEdit, RecordWrite } from '@rare/core/contract/records/kinds';
import type { DoseDetails } from '@rare/core/contract/records/medication-forms';
import { doseId, type DoseKey, type DoseLog } from '@rare/core/contract/records/medications';
import { dayOf, HOUR_MS, shiftDay, timeOf } from '@rare/core/rules/local-time';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import {
  dosesBetween,
  findDose,
  logOf,
  unplannedDose,
} from '@rare/core/rules/medications/schedule';
import type { Dose, DoseOutcome } from '@rare/core/rules/medications/schedule';
import { previousDose } from '@rare/core/rules/medications/which-dose';
import { thisDevice } from '../account/this-device';
import { newId } from '../ids';
import { loadRegimens, type RegimenFilter } from './regimens';
import type { Local } from './rows';
import { getRecord, listRecords, saveRecords, saveWith, type Undo } from './store';
import { applyWrites } from './writes';

/** How many of a medicine's latest logs its last amounts, lots, sites and notes are sought in. */
const RECENT_LOGS = 60;

/** How many days back to look for a medicine's previous dose, until one is found. */
const LOOK_BACK_DAYS = [2, 40, 740];

export async function loadDoses(
  filter: RegimenFilter & { to: string },
  now: Date,
): Promise<Dose[]> {
  return dosesBetween(await loadRegimens(filter), filter.from, filter.to, now);
}

/**
 * The doses of these doses' medicines, from each one's previous dose until the day after `at`. The
 * doses share a day.
 */
export async function loadDosesAround(doses: [Dose, ...Dose[]], at: Date): Promise<Dose[]> {
  const [{ date }] = doses;
  const to = shiftDay(dayOf(at) > date ? dayOf(at) : date, 1);
  const found: Dose[] = [];
  let sought: Dose[] = doses;
  for (const days of LOOK_BACK_DAYS) {
    const from = shiftDay(date, -days);
    const medicationId = sought.length === 1 ? sought[0]?.medicationId : undefined;
    const regimens = await loadRegimens({ medicationId, from, to });
    sought = sought.filter((dose) => {
      const own = regimens.filter(({ medication }) => medication.id === dose.medicationId);
      const series = dosesBetween(own, from, to, new Date());
      const mayHaveEarlier = own.some(({ medication }) => medication.enteredOn < from);
      const looksFurther = mayHaveEarlier && days !== LOOK_BACK_DAYS.at(-1);
      if (looksFurther && !dose.asNeeded && !previousDose(dose, series)) return true;
      found.push(...series);
      return false;
    });
    if (sought.length === 0) break;
  }
  return found;
}

/** Whether a dose's log is on this device only. The rules pass a log on with its marks. */
export function syncStateOfDose({ log }: Dose): Pick<Local<'dose'>, 'pending' | 'refused'> {
  const { pending = false, refused = null }: Partial<Local<'dose'>> = log ?? {};
  return { pending, refused };
}

/**
 * Each device logs a dose in a record of its own. Two that mark one dose therefore both keep their
 * log, and neither's Undo can reach the other's.
 */
function recordIdOf(log: DoseLog & { id?: string }): string {
  return log.id ?? [doseId(log), log.deviceId].filter(Boolean).join(':');
}

const NO_DETAILS = { planned: null, note: null, lot: null, site: null };

/** A new log, or a correction, which stays under the name of the device that first recorded it. */
function writeOf(log: DoseLog, seen: DoseLog | null): RecordWrite | RecordEdit {
  if (!seen) return { kind: 'dose', id: recordIdOf(log), body: log };
  const to = { ...NO_DETAILS, ...signedAs(log, seen) };
  return { kind: 'dose', id: recordIdOf(seen), from: seen, to };
}

function signedAs(log: DoseLog, { deviceId, deviceName }: DoseLog): DoseLog {
  return { ...log, deviceId, deviceName };
}

const removalOf = (log: DoseLog): RecordWrite => ({
  kind: 'dose',
  id: recordIdOf(log),
  body: null,
});

/** Those of these doses that the schedule still has, and that nobody has logged meanwhile. */
export async function stillUnlogged(keys: DoseKey[], now: Date): Promise<Dose[]> {
  const days = keys.map(({ date }) => date).sort();
  const [from] = days;
  if (!from) return [];
  const regimens = await loadRegimens({ from, to: days.at(-1) });
  return keys.flatMap((key) => {
    const regimen = regimens.find(({ medication }) => medication.id === key.medicationId);
    const dose = regimen && findDose(regimen, key, now);
    return dose && !dose.log ? [dose] : [];
  });
}

/** Marks doses by their keys, as a notification names them. A stale action changes nothing. */
export async function logDoses(
  keys: DoseKey[],
  state: DoseLog['state'],
  at = new Date(),
): Promise<Undo> {
  return markDoses(await stillUnlogged(keys, at), { state, at });
}

/**
 * Writes each log over the one that a screen showed, or else over the one stored under its own id.
 * A screen may be behind: the log that it showed can be gone, and one that it lacks can be there.
 */
function saveLogs(
  logs: { log: DoseLog; seen: DoseLog | null }[],
  alongWith: (RecordWrite | RecordEdit)[],
): Promise<Undo> {
  return saveWith(async (writer) => {
    const storedAs = (log: DoseLog): DoseLog | null =>
      (writer.get(recordIdOf(log))?.body ?? null) as DoseLog | null;
    await writer.load(logs.flatMap(({ log, seen }) => [log, seen ?? log].map(recordIdOf)));
    const writes = logs.map(({ log, seen }) =>
      writeOf(log, seen && storedAs(seen) ? seen : storedAs(log)),
    );
    await applyWrites(writer, [...alongWith, ...writes]);
  });
}

/** Logs or corrects doses that a screen is showing. `alongWith` is saved, and undone, with them. */
export function markDoses(
  doses: Dose[],
  outcome: DoseOutcome,
  alongWith: (RecordWrite | RecordEdit)[] = [],
): Promise<Undo> {
  const { id: deviceId, name: deviceName } = thisDevice();
  const logs = doses.map((dose) => ({
    log: { ...logOf(dose, outcome), deviceId, deviceName },
    seen: dose.log,
  }));
  return saveLogs(logs, alongWith);
}

export function removeLog(log: DoseLog): Promise<Undo> {
  return saveRecords([removalOf(log)]);
}

/** A dose that no schedule asks for, under a slot that no other has. */
export function newUnplannedDose(regimen: Regimen, at: Date): Dose {
  return unplannedDose(regimen, newId().slice(0, 8), at);
}

/** An unplanned dose belongs to the day it was taken, so another day gives it another key. */
export function retimeUnplannedDose(dose: Dose, at: Date, details?: DoseDetails): Promise<Undo> {
  const moved = { ...dose, date: dayOf(at), time: timeOf(at), dueAt: at };
  const outcome: DoseOutcome = { state: 'taken', at, details };
  if (moved.date === dose.date || !dose.log) return markDoses([moved], outcome);
  const log = signedAs(logOf(moved, outcome), dose.log);
  return saveLogs([{ log, seen: null }], [removalOf(dose.log)]);
}

interface LastDetails extends Record<'amounts' | 'lots' | 'sites' | 'notes', string[]> {
  /** The medicine's stock is tracked. */
  counted: boolean;
}

/** What a medicine's latest logs said, the latest first. */
export async function loadLastDetails(subject: string): Promise<LastDetails> {
  const [logs, counts] = await Promise.all([
    listRecords('dose', { subject, newestFirst: true, limit: RECENT_LOGS }),
    listRecords('refill', { subject, limit: 1 }),
  ]);
  logs.sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  const said = (read: (log: DoseLog) => string | null | undefined): string[] => [
    ...new Set(logs.flatMap((log) => read(log) ?? [])),
  ];
  return {
    amounts: said(({ planned, doseText }) => planned && doseText),
    lots: said(({ lot }) => lot),
    sites: said(({ site }) => site),
    notes: said(({ note }) => note),
    counted: counts.length > 0,
  };
}

/** The doses that were given for a symptom entry, while their medicines are that person's. */
export async function loadTreatments(entryId: string, personId: string | null): Promise<Dose[]> {
  const days = new Set((await listRecords('dose', { entryId })).map(({ date }) => date));
  const doses = await Promise.all(
    [...days].map((day) => loadDoses({ personId, from: day, to: day }, new Date())),
  );
  return doses.flat().filter(({ log }) => log?.entryId === entryId);
}

/**
 * One person's unscheduled doses from an hour before an entry to six after, which no entry of theirs
 * has. A dose outlasts the entry or the timer that it was given for.
 */
export async function loadUnlinked(
  entryId: string,
  personId: string | null,
  moment: string,
): Promise<Dose[]> {
  const from = new Date(Date.parse(moment) - HOUR_MS);
  const to = new Date(Date.parse(moment) + 6 * HOUR_MS);
  const doses = await loadDoses({ personId, from: dayOf(from), to: dayOf(to) }, new Date());
  const unlinked: Dose[] = [];
  for (const dose of doses) {
    const { log } = dose;
    if (!log?.asNeeded || log.entryId === entryId) continue;
    if (new Date(log.at) < from || new Date(log.at) > to) continue;
    const entry = log.entryId ? await getRecord('symptomEntry', log.entryId) : null;
    if (entry?.personId !== personId) unlinked.push(dose);
  }
  return unlinked;
}

export function linkDose(log: DoseLog, entryId: string): Promise<Undo> {
  return saveRecords([writeOf({ ...log, entryId }, log)]);
}
