// The difference between two plans, and how one is applied to a plan that may have moved on since.
import type { Schedule, Slot, Step } from '../../contract/records/medications';
import type { PlanDiff } from '../../contract/records/schedule-changes';
import { isSame } from '../records/cells';

/** What a member decides about a schedule: a version without the moment of the decision. */
export type Plan = Omit<Schedule, 'medicationId' | 'changedAt' | 'fromDate' | 'fromTime'>;

const FIELDS = ['state', 'doseText', 'unitsPerDose', 'rhythm', 'startDate', 'endDate'] as const;

/** Null is a value in a difference, where it takes a field away, so only its keys can tell. */
export const isEmptyDiff = (diff?: PlanDiff): boolean =>
  diff !== undefined && Object.keys(diff).length === 0;

/** The fields that differ, as `after` has them. One that it has dropped is null. */
function differing<Item extends object>(
  before: Item,
  after: Item,
  fields: readonly (keyof Item)[] = Object.keys({ ...before, ...after }) as (keyof Item)[],
): Partial<Item> {
  const changed = fields.filter((field) => !isSame(before[field], after[field]));
  return Object.fromEntries(changed.map((field) => [field, after[field] ?? null])) as Partial<Item>;
}

interface ListDiff<Item, Key extends keyof Item> {
  added: Item[];
  edited: (Pick<Item, Key> & Partial<Record<keyof Item, unknown>>)[];
  removed: Item[Key][];
}

function listDiff<Item extends object, Key extends keyof Item>(
  before: Item[],
  after: Item[],
  key: Key,
): ListDiff<Item, Key> | undefined {
  const twin = (item: Item, list: Item[]): Item | undefined =>
    list.find((other) => other[key] === item[key]);
  const added = after.filter((item) => !twin(item, before));
  const removed = before.filter((item) => !twin(item, after)).map((item) => item[key]);
  const edited = after.flatMap((item) => {
    const fields = differing(twin(item, before) ?? item, item);
    return Object.keys(fields).length > 0 ? [{ ...fields, [key]: item[key] } as Item] : [];
  });
  return added.length + edited.length + removed.length > 0 ? { added, edited, removed } : undefined;
}

/**
 * An edit to an item that has been removed does not bring it back. Where two items land on one time
 * or day (`place`), the one that this change put there stays.
 */
function patchedList<Item extends object, Key extends keyof Item>(
  list: Item[],
  { added, edited, removed }: ListDiff<Item, Key>,
  key: Key,
  place: keyof Item,
): Item[] {
  const gone = [...removed, ...added.map((item) => item[key])];
  const untouched: Item[] = [];
  const touched: Item[] = [];
  for (const item of list.filter((one) => !gone.includes(one[key]))) {
    const edit = edited.find((one) => one[key] === item[key]);
    (edit?.[place] === undefined ? untouched : touched).push({ ...item, ...edit });
  }
  const byPlace = new Map([...untouched, ...touched, ...added].map((item) => [item[place], item]));
  return [...byPlace.values()].sort((a, b) => (a[place] < b[place] ? -1 : 1));
}

/** A step without an id is known by the day that it was first planned for. */
export const idOfStep = ({ id, fromDate }: Step): string => id ?? fromDate;

const named = (steps: Step[]): (Step & { id: string })[] =>
  steps.map((step) => ({ ...step, id: idOfStep(step) }));

export function diffOf(before: Plan, after: Plan): PlanDiff {
  const slots = listDiff(before.slots, after.slots, 'slot');
  const steps = listDiff(named(before.steps), named(after.steps), 'id');
  const lists = { ...(slots && { slots }), ...(steps && { steps }) } as PlanDiff;
  return { ...(differing(before, after, FIELDS) as PlanDiff), ...lists };
}

function patchedSlots(before: Slot[], diff: NonNullable<PlanDiff['slots']>): Slot[] {
  const slots = patchedList(before, diff, 'slot', 'time');
  // Two devices that each removed the other's time must not leave a medicine with no reminder.
  if (slots.length === 0) return before;
  return slots.map(({ amount, firstDay, ...slot }) => ({
    ...slot,
    ...(amount && { amount }),
    ...(firstDay && { firstDay }),
  }));
}

export function patched(plan: Plan, { slots, steps, ...fields }: PlanDiff): Plan {
  const { state, doseText, unitsPerDose, rhythm, startDate, endDate } = { ...plan, ...fields };
  return {
    state,
    doseText,
    unitsPerDose,
    rhythm,
    startDate,
    endDate,
    slots: slots ? patchedSlots(plan.slots, slots) : plan.slots,
    steps: steps ? patchedList(named(plan.steps), steps, 'id', 'fromDate') : plan.steps,
  };
}
