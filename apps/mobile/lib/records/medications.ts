import type { RecordWrite } from '@rare/core/contract/records/kinds';
import type { MedicationInput, StockInput } from '@rare/core/contract/records/medication-forms';
import {
  editedRegimen,
  newRegimen,
  withChange,
  withUnits,
} from '@rare/core/rules/medications/medication-edits';
import type { Plan, Regimen } from '@rare/core/rules/medications/regimen';
import { newId } from '../ids';
import type { Undo } from './doses';
import { listRecords, saveRecords } from './store';

/** The writes that turn one regimen into the other. An untouched record is not written again. */
function writesBetween(before: Regimen | undefined, after: Regimen): RecordWrite[] {
  const writes = after.schedules
    .slice(before?.schedules.length ?? 0)
    .map((body): RecordWrite => ({ kind: 'schedule', id: newId(), body }));
  const { medication } = after;
  if (JSON.stringify(medication) !== JSON.stringify(before?.medication))
    writes.push({ kind: 'medication', id: medication.id, body: medication });
  return writes;
}

function countWrite(medicationId: string, units: number, added: number): RecordWrite {
  const body = { medicationId, at: new Date().toISOString(), units, added };
  return { kind: 'refill', id: newId(), body };
}

async function save(writes: RecordWrite[]): Promise<void> {
  if (writes.length > 0) await saveRecords(writes);
}

export async function addMedication(input: MedicationInput): Promise<Regimen> {
  const regimen = newRegimen(newId(), input, new Date());
  const count = input.stock === null ? [] : [countWrite(regimen.medication.id, input.stock, 0)];
  await save([...writesBetween(undefined, regimen), ...count]);
  return regimen;
}

export function editMedication(regimen: Regimen, input: MedicationInput): Promise<void> {
  return save(writesBetween(regimen, editedRegimen(regimen, input, new Date())));
}

/** Pauses, resumes, stops or replans from the next unlogged dose. Undoing it leaves no trace. */
export async function changePlan(regimen: Regimen, change: Partial<Plan>): Promise<Undo> {
  const writes = writesBetween(regimen, withChange(regimen, change, new Date()));
  await save(writes);
  return () => save(writes.map((write) => ({ ...write, body: null })));
}

/** Saves the stock form. `known` is what the app had worked out, which needs no new count. */
export function saveStock(regimen: Regimen, input: StockInput, known?: number): Promise<void> {
  const { left, added, refillLeadDays } = input;
  const medication = { ...regimen.medication, refillLeadDays };
  const after = { ...withUnits(regimen, input, new Date()), medication };
  const count = added > 0 || left !== known ? [countWrite(medication.id, left + added, added)] : [];
  return save([...writesBetween(regimen, after), ...count]);
}

async function erasures(
  kind: 'schedule' | 'dose' | 'refill',
  subject: string,
): Promise<RecordWrite[]> {
  return (await listRecords(kind, { subject })).map(({ id }) => ({ kind, id, body: null }));
}

export async function stopTrackingStock(medicationId: string): Promise<void> {
  await save(await erasures('refill', medicationId));
}

/** Erases a medication with its whole history, here and on every device. */
export async function deleteMedication(id: string): Promise<void> {
  const kinds = ['schedule', 'dose', 'refill'] as const;
  const history = await Promise.all(kinds.map((kind) => erasures(kind, id)));
  await save([{ kind: 'medication', id, body: null }, ...history.flat()]);
}
