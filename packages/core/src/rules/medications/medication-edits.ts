import type {
  MedicationInput,
  StepInput,
  StockInput,
} from '../../contract/records/medication-forms';
import { DEFAULT_REFILL_LEAD_DAYS, type Slot, type Step } from '../../contract/records/medications';
import { dayOf, shiftDay } from '../local-time';
import { currentSchedule, firstSchedule, minutesOf, revisedSchedule, slotsFor } from './regimen';
import type { Plan, Regimen } from './regimen';
import { openDoses } from './schedule';

/** Times this far apart on the clock are at most four hours apart by way of midnight. */
const ACROSS_MIDNIGHT_MINUTES = 20 * 60;
const HALF_DAY_MINUTES = 12 * 60;

/** Equal for equal values, in whatever order their keys were written. */
function canonical(value: unknown): string {
  return JSON.stringify(value, (_, part: unknown) =>
    part && typeof part === 'object' && !Array.isArray(part) ? Object.entries(part).sort() : part,
  );
}

/** The regimen after a change made now. A change that alters nothing adds no version. */
export function withChange(regimen: Regimen, change: Partial<Plan>, now: Date): Regimen {
  const current = currentSchedule(regimen, dayOf(now));
  if (canonical({ ...current, ...change }) === canonical(current)) return regimen;
  return { ...regimen, schedules: [...regimen.schedules, revisedSchedule(regimen, change, now)] };
}

function dosedSlots(times: string[], amounts: StepInput['amounts'], previous: Slot[]): Slot[] {
  return slotsFor(times, previous).map((slot) => {
    const amount = amounts?.[times.indexOf(slot.time)];
    return amount ? { ...slot, amount } : slot;
  });
}

function planOf(input: MedicationInput, before?: Plan): Omit<Plan, 'state' | 'steps'> {
  const { doseText, unitsPerDose, rhythm, startDate, endDate } = input;
  // An as-needed medication keeps its slots, so that going back does not offer a dose twice.
  const kept = before?.slots ?? [];
  const slots = rhythm.type === 'asNeeded' ? kept : dosedSlots(input.times, input.amounts, kept);
  return { doseText, unitsPerDose, rhythm, slots, startDate, endDate };
}

export function newRegimen(id: string, input: MedicationInput, now: Date): Regimen {
  const { personId, catalogueId, name, hospitalName } = input;
  const entered = { enteredOn: dayOf(now), refillLeadDays: DEFAULT_REFILL_LEAD_DAYS };
  return {
    medication: { id, personId, catalogueId, name, hospitalName, ...entered },
    schedules: [firstSchedule(id, { ...planOf(input), state: 'active', steps: [] }, now)],
    logs: [],
  };
}

/** How many minutes later on the clock a slot is than it was. */
function shiftOf(moved: Slot, before: Slot[]): number {
  const was = before.find(({ slot }) => slot === moved.slot) ?? moved;
  return minutesOf(moved.time) - minutesOf(was.time);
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

/**
 * A daily dose that moves across midnight changes its date too. Left on its own, 23:30 to 00:30
 * would give two doses an hour apart, and the way back would leave a night out.
 */
function onItsNight(moved: Slot, regimen: Regimen, now: Date): Slot {
  const today = dayOf(now);
  const shift = shiftOf(moved, currentSchedule(regimen, today).slots);
  // A move that has yet to begin may be a slip, so its correction goes to whichever day is nearer.
  const isWaiting = (moved.firstDay ?? today) > today;
  if (Math.abs(shift) < (isWaiting ? HALF_DAY_MINUTES : ACROSS_MIDNIGHT_MINUTES)) return moved;
  const coming = [...openDoses(regimen, now, shiftDay(today, 3))];
  const next = coming.find(({ slot }) => slot === moved.slot);
  if (!next) return moved;
  const firstDay = shiftDay(next.date, shift < 0 ? 1 : -1);
  // One day can hold a dose at the old time and one at the new, so they need different keys.
  return { ...moved, slot: `${moved.time}@${firstDay}`, firstDay };
}

/** The regimen as the edit form would leave it. */
export function editedRegimen(regimen: Regimen, input: MedicationInput, now: Date): Regimen {
  const { personId, catalogueId, name, hospitalName } = input;
  const before = currentSchedule(regimen, dayOf(now));
  const change = planOf(input, before);
  const isNightly = ({ rhythm, startDate }: typeof change): boolean =>
    rhythm.type === 'daily' && startDate <= dayOf(now);
  if (isNightly(before) && isNightly(change))
    change.slots = change.slots.map((slot) => onItsNight(slot, regimen, now));
  const medication = { ...regimen.medication, personId, catalogueId, name, hospitalName };
  return { ...withChange(regimen, change, now), medication };
}

/** The planned steps with one more, which replaces any on the same day. */
export function stepsWith(plan: Plan, { times, amounts, ...step }: StepInput): Step[] {
  const others = plan.steps.filter(({ fromDate }) => fromDate !== step.fromDate);
  return [...others, { ...step, slots: times && dosedSlots(times, amounts, plan.slots) }];
}

/** The regimen after the stock form has said how much each dose uses. */
export function withUnits(regimen: Regimen, input: StockInput, now: Date): Regimen {
  const slots = currentSchedule(regimen, dayOf(now)).slots.map((slot) => {
    const unitsPerDose = input.unitsByTime?.[slot.time];
    return slot.amount && unitsPerDose
      ? { ...slot, amount: { ...slot.amount, unitsPerDose } }
      : slot;
  });
  return withChange(regimen, { unitsPerDose: input.unitsPerDose, slots }, now);
}
