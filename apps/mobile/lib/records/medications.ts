import { errors } from '@rare/core/contract/errors';
import type { RecordWrite } from '@rare/core/contract/records/kinds';
import type {
  MedicationInput,
  StepInput,
  StockInput,
} from '@rare/core/contract/records/medication-forms';
import type { Step } from '@rare/core/contract/records/medications';
import { dayOf } from '@rare/core/rules/local-time';
import {
  confirmed,
  editedRegimen,
  newRegimen,
  withChange,
  withState,
} from '@rare/core/rules/medications/medication-edits';
import { idOfStep, isSame } from '@rare/core/rules/medications/plan-diff';
import { currentSchedule, type Plan, type Regimen } from '@rare/core/rules/medications/regimen';
import { startPassesStep, stepIssues, stepsWith } from '@rare/core/rules/medications/steps';
import { countOf, warningLevel, withUnits } from '@rare/core/rules/medications/stock';
import { newId } from '../ids';
import type { Undo } from './doses';
import { loadCurrentRegimens } from './regimens';
import { listRecords, saveRecords } from './store';

/** The writes that turn the regimen that the member saw into what they made of it. */
function writesBetween(before: Regimen | undefined, after: Regimen): RecordWrite[] {
  const writes = after.schedules
    .slice(before?.schedules.length ?? 0)
    .map(
      (body) =>
        ({ kind: body.changed ? 'scheduleChange' : 'schedule', id: newId(), body }) as RecordWrite,
    );
  const { medication } = after;
  if (!isSame(medication, before?.medication))
    writes.push({ kind: 'medication', id: medication.id, body: medication });
  return writes;
}

function countWrite(regimen: Regimen, units: number, added: number): RecordWrite {
  return { kind: 'refill', id: newId(), body: countOf(regimen, units, added, new Date()) };
}

async function save(writes: RecordWrite[]): Promise<Undo> {
  if (writes.length === 0) return async () => undefined;
  await saveRecords(writes);
  return async () => void (await save(writes.map((write) => ({ ...write, body: null }))));
}

export async function addMedication(input: MedicationInput): Promise<Regimen> {
  const regimen = newRegimen(newId(), input, new Date());
  const count = input.stock === null ? [] : [countWrite(regimen, input.stock, 0)];
  await save([...writesBetween(undefined, regimen), ...count]);
  return regimen;
}

/** Saves the edit form. Only what differs from `seen`, the regimen that it showed, is written. */
export async function editMedication(seen: Regimen, input: MedicationInput): Promise<void> {
  const now = new Date();
  if (startPassesStep(currentSchedule(seen, dayOf(now)), input.startDate))
    throw errors.invalid_input({ startDate: 'start_after_step' });
  await save(writesBetween(seen, editedRegimen(seen, input, now)));
}

/** Changes the medication as it is stored now, since a screen may be a save behind. */
async function change(
  medicationId: string,
  edit: (regimen: Regimen, now: Date) => Regimen,
): Promise<Undo> {
  const now = new Date();
  const [regimen] = await loadCurrentRegimens(now, { medicationId });
  if (!regimen) throw errors.not_found();
  return save(writesBetween(regimen, edit(regimen, now)));
}

/** Pauses, resumes or stops from the next unlogged dose. Undoing it leaves no trace. */
export function setMedicationState(medicationId: string, state: Plan['state']): Promise<Undo> {
  return change(medicationId, (regimen, now) => withState(regimen, state, now));
}

/** Plans a new step, or changes `edited`. */
export function planStep(medicationId: string, input: StepInput, edited?: Step): Promise<Undo> {
  return change(medicationId, (regimen, now) => {
    const plan = currentSchedule(regimen, dayOf(now));
    const issues = stepIssues(plan, input, dayOf(now), edited);
    if (issues) throw errors.invalid_input(issues);
    return withChange(regimen, { steps: stepsWith(plan, input, edited) }, now);
  });
}

export function removeStep(medicationId: string, removed: Step): Promise<Undo> {
  return change(medicationId, (regimen, now) => {
    const { steps } = currentSchedule(regimen, dayOf(now));
    const kept = steps.filter((step) => idOfStep(step) !== idOfStep(removed));
    return withChange(regimen, { steps: kept }, now);
  });
}

/** Confirms the result of the clashing changes in `seen`, and of none that has arrived since. */
export function confirmSchedule(seen: Regimen): Promise<Undo> {
  return save(writesBetween(seen, confirmed(seen, new Date())));
}

/** Saves the stock form. `known` is what the app had worked out, which needs no new count. */
export async function saveStock(seen: Regimen, input: StockInput, known?: number): Promise<void> {
  const { left, added, refillLeadDays, warnAtUnits } = input;
  const now = new Date();
  const dosed = withUnits(seen, input, now);
  const isNewLevel = warnAtUnits !== undefined && warnAtUnits !== warningLevel(dosed, dayOf(now));
  const medication = { ...seen.medication, refillLeadDays, ...(isNewLevel && { warnAtUnits }) };
  const after = { ...dosed, medication };
  const count = added > 0 || left !== known ? [countWrite(seen, left + added, added)] : [];
  await save([...writesBetween(seen, after), ...count]);
}

async function erasures(
  kind: 'schedule' | 'scheduleChange' | 'dose' | 'refill',
  subject: string,
): Promise<RecordWrite[]> {
  return (await listRecords(kind, { subject })).map(({ id }) => ({ kind, id, body: null }));
}

export async function stopTrackingStock(medicationId: string): Promise<Undo> {
  const counts = await listRecords('refill', { subject: medicationId });
  await save(counts.map(({ id }) => ({ kind: 'refill', id, body: null })));
  return async () =>
    void (await save(counts.map((body) => ({ kind: 'refill', id: body.id, body }))));
}

/** Erases a medication with its whole history, here and on every device. */
export async function deleteMedication(id: string): Promise<void> {
  const kinds = ['schedule', 'scheduleChange', 'dose', 'refill'] as const;
  const history = await Promise.all(kinds.map((kind) => erasures(kind, id)));
  await save([{ kind: 'medication', id, body: null }, ...history.flat()]);
}
