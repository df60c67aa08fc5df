import type { RecordWrite } from '@rare/core/contract/records/kinds';
import { doseId, type DoseKey, type DoseLog } from '@rare/core/contract/records/medications';
import { dayOf, timeOf } from '@rare/core/rules/local-time';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import {
  dosesBetween,
  findDose,
  logOf,
  unplannedDose,
} from '@rare/core/rules/medications/schedule';
import type { Dose, DoseOutcome } from '@rare/core/rules/medications/schedule';
import { newId } from '../ids';
import { loadRegimens, type RegimenFilter } from './regimens';
import type { Local } from './rows';
import { saveRecords } from './store';

/** Puts back what a write replaced. */
export type Undo = () => Promise<void>;

export async function loadDoses(
  filter: RegimenFilter & { to: string },
  now: Date,
): Promise<Dose[]> {
  return dosesBetween(await loadRegimens(filter), filter.from, filter.to, now);
}

/** Whether a dose's log is on this device only. The rules pass a log on with its marks. */
export function syncStateOfDose({ log }: Dose): Pick<Local<'dose'>, 'pending' | 'refused'> {
  const { pending = false, refused = null }: Partial<Local<'dose'>> = log ?? {};
  return { pending, refused };
}

const writeOf = (dose: DoseKey, body: DoseLog | null): RecordWrite => ({
  kind: 'dose',
  id: doseId(dose),
  body,
});

/** Writes the log that `logFor` gives each dose, or removes it for null. All or none are saved. */
export async function writeDoses(
  doses: Dose[],
  logFor: (dose: Dose) => DoseLog | null,
): Promise<Undo> {
  const write = async (body: typeof logFor): Promise<void> => {
    if (doses.length > 0) await saveRecords(doses.map((dose) => writeOf(dose, body(dose))));
  };
  await write(logFor);
  return () => write(({ log }) => log);
}

/**
 * Marks doses by their keys, as a notification names them. A dose that is already logged, or that
 * the schedule no longer has, is left alone, so a repeated or stale action changes nothing.
 */
export async function logDoses(
  keys: DoseKey[],
  state: DoseLog['state'],
  at = new Date(),
): Promise<Undo> {
  const found = await Promise.all(
    keys.map(async (key) => {
      const { medicationId, date } = key;
      const [regimen] = await loadRegimens({ medicationId, from: date, to: date });
      const dose = regimen && findDose(regimen, key, at);
      return dose && !dose.log ? [dose] : [];
    }),
  );
  return markDoses(found.flat(), { state, at });
}

/** Logs or corrects doses that a screen is showing. */
export function markDoses(doses: Dose[], outcome: DoseOutcome): Promise<Undo> {
  return writeDoses(doses, (dose) => logOf(dose, outcome));
}

/** A dose that no schedule asks for, under a slot that no other has. */
export function newUnplannedDose(regimen: Regimen, at: Date): Dose {
  return unplannedDose(regimen, newId().slice(0, 8), at);
}

/** Logs an as-needed dose, or one on top of the schedule. */
export function logUnplannedDose(regimen: Regimen, at: Date): Promise<Undo> {
  return markDoses([newUnplannedDose(regimen, at)], { state: 'taken', at });
}

/** An unplanned dose belongs to the day it was taken, so another day gives it another key. */
export function retimeUnplannedDose(dose: Dose, at: Date): Promise<Undo> {
  const moved = { ...dose, date: dayOf(at), time: timeOf(at), dueAt: at };
  const log = logOf(moved, { state: 'taken', at });
  if (moved.date === dose.date || !dose.log) return writeDoses([moved], () => log);
  return writeDoses([dose, { ...moved, log: null }], (one) => (one === dose ? null : log));
}
