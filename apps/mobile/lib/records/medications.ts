import { errors } from '@rare/core/contract/errors';
import type { RecordEdit, RecordWrite } from '@rare/core/contract/records/kinds';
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
import { idOfStep } from '@rare/core/rules/medications/plan-diff';
import { currentSchedule, type Plan, type Regimen } from '@rare/core/rules/medications/regimen';
import { startPassesStep, stepIssues, stepsWith } from '@rare/core/rules/medications/steps';
import { countOf, refillChoice, withUnits } from '@rare/core/rules/medications/stock';
import { isSame } from '@rare/core/rules/records/cells';
import { newId } from '../ids';
import { oneAtATime } from '../turns';
import { loadCurrentRegimens } from './regimens';
import { listRecords, saveRecords, type Undo } from './store';

type Write = RecordWrite | RecordEdit;

/** The writes that turn the regimen that the member saw into what they made of it. */
function writesBetween(before: Regimen, after: Regimen): Write[] {
  const { medication: from } = before;
  const changes = after.schedules
    .slice(before.schedules.length)
    .map((body) => ({ kind: 'scheduleChange', id: newId(), body }) as Write);
  if (isSame(from, after.medication)) return changes;
  return [...changes, { kind: 'medication', id: from.id, from, to: after.medication }];
}

function countWrite(regimen: Regimen, units: number, added: number): RecordWrite {
  return { kind: 'refill', id: newId(), body: countOf(regimen, units, added, new Date()) };
}

/** Adds the medicines of one prescription, all or none. */
export async function addMedications(inputs: MedicationInput[]): Promise<Regimen[]> {
  const now = new Date();
  const added = inputs.map((input) => ({ ...input, regimen: newRegimen(newId(), input, now) }));
  await saveRecords(
    added.flatMap(({ regimen, stock }): Write[] => [
      { kind: 'medication', id: regimen.medication.id, body: regimen.medication },
      { kind: 'schedule', id: newId(), body: regimen.schedules[0] },
      ...(stock === null ? [] : [countWrite(regimen, stock, 0)]),
    ]),
  );
  return added.map(({ regimen }) => regimen);
}

/** Saves the edit form. Only what differs from `seen`, the regimen that it showed, is written. */
export async function editMedication(seen: Regimen, input: MedicationInput): Promise<void> {
  const now = new Date();
  if (startPassesStep(currentSchedule(seen, dayOf(now)), input.startDate))
    throw errors.invalid_input({ startDate: 'start_after_step' });
  await saveRecords(writesBetween(seen, editedRegimen(seen, input, now)));
}

const inTurn = oneAtATime();

/** Changes the medication as it is stored now, since a screen may be a save behind. */
function change(
  medicationId: string,
  edit: (regimen: Regimen, now: Date) => Regimen,
): Promise<Undo> {
  return inTurn(async () => {
    const now = new Date();
    const [regimen] = await loadCurrentRegimens(now, { medicationId });
    if (!regimen) throw errors.not_found();
    return saveRecords(writesBetween(regimen, edit(regimen, now)));
  });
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
  return saveRecords(writesBetween(seen, confirmed(seen, new Date())));
}

/** Saves the stock form. `known` is what the app had worked out, which needs no new count. */
export async function saveStock(seen: Regimen, input: StockInput, known?: number): Promise<void> {
  const { left, added } = input;
  const now = new Date();
  const dosed = withUnits(seen, input, now);
  const medication = { ...seen.medication, ...refillChoice(dosed, input, dayOf(now)) };
  const after = { ...dosed, medication };
  const count = added > 0 || left !== known ? [countWrite(seen, left + added, added)] : [];
  await saveRecords([...writesBetween(seen, after), ...count]);
}

export async function stopTrackingStock(medicationId: string): Promise<Undo> {
  const counts = await listRecords('refill', { subject: medicationId });
  return saveRecords(counts.map(({ id }) => ({ kind: 'refill', id, body: null })));
}

/** Erases a medication with its whole history, here and on every device. */
export async function deleteMedication(id: string): Promise<void> {
  await saveRecords([{ kind: 'medication', id, body: null }]);
}
