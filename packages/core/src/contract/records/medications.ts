import * as z from 'zod';
import { day, id, instant, optionalText, text, timeOfDay } from '../fields';
import { personId } from './people';

export const MAX_TIMES_PER_DAY = 6;

export const medication = z.object({
  personId,
  catalogueId: optionalText(60),
  name: text(200),
  hospitalName: optionalText(100),
  /** Days before this count only where a dose was logged. */
  enteredOn: day,
});
export type Medication = z.infer<typeof medication>;

export const rhythm = z.discriminatedUnion('type', [
  z.object({ type: z.literal('daily') }),
  z.object({ type: z.literal('asNeeded') }),
]);

/** One version of how a medication is taken. A change adds a version and leaves the old ones. */
export const schedule = z.object({
  medicationId: id,
  /** It applies from this wall-clock day and time until the next version's. */
  fromDate: day,
  fromTime: timeOfDay,
  state: z.enum(['active', 'paused', 'stopped']),
  doseText: text(100),
  rhythm,
  /** A slot keeps its name when its time moves, so a logged dose is not offered again. */
  slots: z.array(z.object({ slot: text(40), time: timeOfDay })).max(MAX_TIMES_PER_DAY),
  startDate: day,
  endDate: day.nullable(),
});
export type Schedule = z.infer<typeof schedule>;

/** What was done about one dose. "Missed" is computed and never stored. */
export const doseLog = z.object({
  medicationId: id,
  date: day,
  slot: text(40),
  state: z.enum(['taken', 'skipped']),
  at: instant,
  reason: optionalText(200),
});
export type DoseLog = z.infer<typeof doseLog>;

/** The id of a dose's log, which every phone in every time zone works out alike. */
export function doseId(dose: Pick<DoseLog, 'medicationId' | 'date' | 'slot'>): string {
  return `${dose.medicationId}:${dose.date}:${dose.slot}`;
}

export const refill = z.object({
  medicationId: id,
  at: instant,
  units: z.number().min(0).max(100_000),
});
export type Refill = z.infer<typeof refill>;
