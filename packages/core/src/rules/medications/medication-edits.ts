import type { MedicationInput, StepInput } from '../../contract/records/medication-forms';
import type { Saved } from '../../contract/records/kinds';
import { DEFAULT_REFILL_LEAD_DAYS } from '../../contract/records/medications';
import type { Interval, Slot } from '../../contract/records/medications';
import { dayOf, shiftDay } from '../local-time';
import { settledBy } from './clashes';
import { isEmptyDiff } from './plan-diff';
import { currentSchedule, firstSchedule, minutesOf, revisedSchedule, slotsFor } from './regimen';
import type { Plan, Regimen, Version } from './regimen';
import { isInSeries } from './rhythm';
import { openDoses } from './schedule';

/** Times this far apart on the clock are at most four hours apart by way of midnight. */
export const ACROSS_MIDNIGHT_MINUTES = 20 * 60;
const SAME_DOSE_MINUTES = 4 * 60;
const HALF_DAY_MINUTES = 12 * 60;

function withVersion(regimen: Regimen, version: Version): Regimen {
  return { ...regimen, schedules: [...regimen.schedules, version] };
}

/** The regimen after a change made now. A change that alters nothing adds no version. */
export function withChange(
  regimen: Regimen,
  change: Partial<Plan>,
  now: Date,
  { corrects = true } = {},
): Regimen {
  const version = revisedSchedule(regimen, change, now);
  if (isEmptyDiff(version.changed)) return regimen;
  const settles = corrects ? settledBy(regimen, version.changed) : [];
  return withVersion(regimen, { ...version, settles });
}

/** The regimen after the member has said that the result of clashing changes is right. */
export function confirmed(regimen: Regimen, now: Date): Regimen {
  const settles = settledBy(regimen, 'confirmation');
  if (settles.length === 0) return regimen;
  return withVersion(regimen, { ...revisedSchedule(regimen, {}, now), settles });
}

/** Pauses, stops or resumes. Starting again drops an end date that has passed. */
export function withState(regimen: Regimen, state: Plan['state'], now: Date): Regimen {
  const { endDate } = currentSchedule(regimen, dayOf(now));
  const isOver = state === 'active' && endDate !== null && endDate < dayOf(now);
  return withChange(regimen, { state, endDate: isOver ? null : endDate }, now);
}

export function dosedSlots(
  times: string[],
  amounts: StepInput['amounts'],
  previous: Slot[],
): Slot[] {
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

type Details = Omit<Saved<'medication'>, 'id' | 'enteredOn' | 'refillLeadDays'>;

const OPTIONS = [
  'leastGapMinutes',
  'mostIn24Hours',
  'mustNotMiss',
  'route',
  'instructions',
] as const;

/** What the form says of the medication itself. An option that was never set stays unset. */
function detailsOf(input: MedicationInput, before: Partial<Details> = {}): Details {
  const { personId, catalogueId, name, hospitalName } = input;
  const options = OPTIONS.filter(
    (option) => input[option] !== undefined && (input[option] || before[option]),
  ).map((option) => [option, input[option]]);
  return { personId, catalogueId, name, hospitalName, ...Object.fromEntries(options) };
}

export function newRegimen(id: string, input: MedicationInput, now: Date): Regimen {
  const entered = { enteredOn: dayOf(now), refillLeadDays: DEFAULT_REFILL_LEAD_DAYS };
  return {
    medication: { id, ...detailsOf(input), ...entered },
    schedules: [firstSchedule(id, { ...planOf(input), state: 'active', steps: [] }, now)],
    logs: [],
  };
}

/** How many minutes later on the clock a slot is than it was. */
export function shiftOf(moved: Slot, before: Slot[]): number {
  const was = before.find(({ slot }) => slot === moved.slot) ?? moved;
  return minutesOf(moved.time) - minutesOf(was.time);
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

/** A time that is removed and added again near the same hour is one dose, and is not offered twice. */
function underFormerNames(slots: Slot[], before: Slot[], { schedules }: Regimen): Slot[] {
  const former = schedules.flatMap((version) => version.slots).reverse();
  const inUse = new Set([...before, ...slots].map(({ slot }) => slot));
  return slots.map((added) => {
    if (before.some(({ slot }) => slot === added.slot)) return added;
    const was = former.find(
      ({ slot, time }) =>
        (slot === added.slot || !inUse.has(slot)) &&
        Math.abs(minutesOf(time) - minutesOf(added.time)) <= SAME_DOSE_MINUTES,
    );
    if (was) inUse.add(was.slot);
    return { ...added, slot: was?.slot ?? added.slot };
  });
}

/** The regimen as the edit form would leave it. */
export function editedRegimen(regimen: Regimen, input: MedicationInput, now: Date): Regimen {
  const before = currentSchedule(regimen, dayOf(now));
  const change = planOf(input, before);
  change.slots = underFormerNames(change.slots, before.slots, regimen);
  const isNightly = ({ rhythm, startDate }: typeof change): boolean =>
    rhythm.type === 'daily' && startDate <= dayOf(now);
  if (isNightly(before) && isNightly(change))
    change.slots = change.slots.map((slot) => onItsNight(slot, regimen, now));
  const medication = { ...regimen.medication, ...detailsOf(input, regimen.medication) };
  return { ...withChange(regimen, change, now), medication };
}

/**
 * Where an edited series counts from, if the member chose no day for its next dose. It keeps its
 * first day where it can, since the next dose's day has lost the 31st and any dose taken late.
 */
export function keptAnchor(
  regimen: Regimen,
  edited: Omit<Interval, 'type' | 'anchor'>,
  now: Date,
): string | undefined {
  const { rhythm } = currentSchedule(regimen, dayOf(now));
  if (rhythm.type !== 'interval') return undefined;
  const [next] = openDoses(regimen, now);
  if (!next) return rhythm.anchor;
  const isSameGap = edited.every === rhythm.every && edited.unit === rhythm.unit;
  const leadsThere = edited.lateMovesNext || isInSeries(rhythm, rhythm.anchor, next.date);
  return isSameGap && (leadsThere || !rhythm.lateMovesNext) ? rhythm.anchor : next.date;
}

interface Dosed {
  doseText: string;
  times: string[] | null;
  amounts?: StepInput['amounts'];
}

/** Whether a newly typed dose would reach no time of day, since each has an amount of its own. */
export function isDoseUnused(input: Dosed, before?: Pick<Plan, 'doseText' | 'slots'>): boolean {
  const { doseText, times, amounts = [] } = input;
  if (!times?.length || doseText === before?.doseText) return false;
  return dosedSlots(times, amounts, before?.slots ?? []).every(({ slot, amount }) => {
    const was = before?.slots.find((one) => one.slot === slot)?.amount;
    return amount && (amount.doseText !== doseText || was?.doseText === doseText);
  });
}
