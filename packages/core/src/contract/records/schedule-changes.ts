import * as z from 'zod';
import { day, id, instant, timeOfDay } from '../fields';
import {
  amount,
  doseText,
  MAX_STEPS,
  MAX_TIMES_PER_DAY,
  rhythm,
  scheduleState,
  slot,
  slots,
  step,
  stepId,
  unitsPerDose,
} from './medications';

/** How many of the records before it a change names. Older ones count as seen. */
export const MAX_SEEN = 12;
export const MAX_SETTLED = 200;

const slotName = slot.shape.slot;

// Two lists that were within the limit can merge into one that is past it.
const slotChanges = z.object({
  added: z.array(slot).max(MAX_TIMES_PER_DAY),
  edited: z
    .array(
      z.object({
        slot: slotName,
        time: timeOfDay.optional(),
        amount: amount.nullish(),
        firstDay: day.nullish(),
      }),
    )
    .max(MAX_TIMES_PER_DAY * 10),
  removed: z.array(slotName).max(MAX_TIMES_PER_DAY * 10),
});

const stepChanges = z.object({
  added: z.array(step.extend({ id: stepId })).max(MAX_STEPS),
  edited: z
    .array(
      z.object({
        id: stepId,
        fromDate: day.optional(),
        doseText: doseText.optional(),
        unitsPerDose: unitsPerDose.optional(),
        unitsGuessed: z.boolean().nullish(),
        slots: slots.min(1).nullish(),
      }),
    )
    .max(MAX_STEPS * 10),
  removed: z.array(stepId).max(MAX_STEPS * 10),
});

const planDiff = z
  .object({
    state: scheduleState,
    doseText,
    unitsPerDose,
    rhythm,
    startDate: day,
    endDate: day.nullable(),
    slots: slotChanges,
    steps: stepChanges,
  })
  .partial();
export type PlanDiff = z.infer<typeof planDiff>;

/** What someone changed about how a medication is taken, and nothing that they left alone. */
export const scheduleChange = z.object({
  medicationId: id,
  /** Orders it among the medication's versions and changes. */
  changedAt: instant,
  /** The wall clock at the change. It applies to every dose that was still open then. */
  fromDate: day,
  fromTime: timeOfDay,
  changed: planDiff,
  /** The latest versions and changes that its author had before them. */
  seen: z.array(z.string().max(200)).max(MAX_SEEN),
  /** Changes that were made without seeing each other, whose result this confirms or corrects. */
  settles: z.array(z.string().max(200)).max(MAX_SETTLED).default([]),
});
export type ScheduleChange = z.infer<typeof scheduleChange>;
