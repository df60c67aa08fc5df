// Planning a taper or a step up.
import type { FieldIssues } from '../../contract/errors';
import type { StepInput } from '../../contract/records/medication-forms';
import type { Slot, Step } from '../../contract/records/medications';
import { shiftDay } from '../local-time';
import { ACROSS_MIDNIGHT_MINUTES, dosedSlots, shiftOf } from './medication-edits';
import { idOfStep } from './plan-diff';
import { comingSteps, type Plan } from './regimen';

/** Tapers are mostly stepped by the week. */
const USUAL_STEP_DAYS = 7;

/** A week after the start, today or the last step, whichever is latest, and never after the end. */
export function likelyStepDate(plan: Plan, today: string): string {
  const days = [today, plan.startDate, ...comingSteps(plan).map(({ fromDate }) => fromDate)];
  const date = shiftDay(
    days.reduce((a, b) => (a > b ? a : b)),
    USUAL_STEP_DAYS,
  );
  return plan.endDate !== null && plan.endDate < date ? plan.endDate : date;
}

/** A step's date cannot say which night is the first at a time that moves across midnight. */
export function stepsCrossMidnight({ rhythm, slots, steps }: Plan): boolean {
  const timings = [
    slots,
    ...[...steps]
      .sort((a, b) => (a.fromDate < b.fromDate ? -1 : 1))
      .flatMap((step) => (step.slots ? [step.slots] : [])),
  ];
  const crosses = (after: Slot[], at: number): boolean =>
    after.some((slot) => Math.abs(shiftOf(slot, timings[at - 1] ?? [])) >= ACROSS_MIDNIGHT_MINUTES);
  return rhythm.type === 'daily' && timings.some(crosses);
}

/** The planned steps with a new one, or with `edited` changed. */
export function stepsWith(plan: Plan, input: StepInput, edited?: Step): Step[] {
  const { fromDate, doseText, times, amounts } = input;
  const others = plan.steps.filter((step) => !edited || idOfStep(step) !== idOfStep(edited));
  let id = edited ? idOfStep(edited) : fromDate;
  while (others.some((step) => idOfStep(step) === id)) id += '+';
  const isUnchanged = doseText === edited?.doseText;
  const step = {
    id,
    fromDate,
    doseText,
    unitsPerDose: input.unitsPerDose ?? (edited ?? plan).unitsPerDose,
    unitsGuessed: input.unitsPerDose === null ? (isUnchanged ? edited.unitsGuessed : true) : null,
    slots: times && dosedSlots(times, amounts, edited?.slots ?? plan.slots),
  };
  return [...others, step];
}

/** Why a step cannot be planned, if it cannot. */
export function stepIssues(
  plan: Plan,
  input: StepInput,
  today: string,
  edited?: Step,
): FieldIssues | undefined {
  const { fromDate } = input;
  const steps = stepsWith(plan, input, edited);
  if (fromDate <= today) return { fromDate: 'step_not_ahead' };
  if (fromDate <= plan.startDate) return { fromDate: 'step_before_start' };
  if (fromDate > (plan.endDate ?? fromDate)) return { fromDate: 'step_after_end' };
  if (steps.filter((step) => step.fromDate === fromDate).length > 1)
    return { fromDate: 'step_day_taken' };
  if (input.times && stepsCrossMidnight({ ...plan, steps }))
    return { times: 'step_across_midnight' };
  return undefined;
}

/** Whether moving the start to this day would let a planned step replace the first dose. */
export function startPassesStep(plan: Plan, startDate: string): boolean {
  return startDate > plan.startDate && plan.steps.some(({ fromDate }) => fromDate <= startDate);
}
