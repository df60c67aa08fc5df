// What the medication screens ask for, built from the same fields as the records they become.
import * as z from 'zod';
import { day, id, instant, optionalText } from '../fields';
import { doseLog, doseText, endsAfterStart, medication, rhythm } from './medications';
import { amount, MAX_TIMES_PER_DAY, stockUnits, times, unitsPerDose } from './medications';

/** In the order of `times`. Null is the usual dose. */
const amounts = z.array(amount.nullable()).max(MAX_TIMES_PER_DAY).optional();

export const medicationInput = medication
  .pick({
    personId: true,
    catalogueId: true,
    name: true,
    hospitalName: true,
    leastGapMinutes: true,
    mostIn24Hours: true,
    mustNotMiss: true,
    route: true,
    instructions: true,
  })
  .extend({
    doseText,
    unitsPerDose,
    rhythm,
    times,
    amounts,
    startDate: day,
    endDate: day.nullable(),
    stock: stockUnits.nullable(),
  })
  .refine(endsAfterStart, { path: ['endDate'], error: 'end_before_start' })
  .refine((input) => input.rhythm.type === 'asNeeded' || input.times.length > 0, {
    path: ['times'],
    error: 'too_few:1',
  });
export type MedicationInput = z.infer<typeof medicationInput>;

export const MAX_MORE_MEDICINES = 11;

/** A medicine, and the others of its prescription. Null is a row that was left empty. */
export const prescriptionInput = medicationInput.safeExtend({
  more: z.array(medicationInput.nullable()).max(MAX_MORE_MEDICINES),
});

/** What was really given. A null amount is the one that was due. */
export const doseDetails = doseLog.pick({ note: true, lot: true, site: true }).extend({
  doseText: optionalText(100),
  units: unitsPerDose.nullable(),
});
export type DoseDetails = z.infer<typeof doseDetails>;

const takenAt = instant.refine((at) => Date.parse(at) <= Date.now(), 'in_future');

/** The dose that a symptom's form records with its entry. */
export const treatmentInput = z.object({
  treatment: z.object({ medicationId: id, at: takenAt, details: doseDetails }).nullable(),
});

export const outcomeInput = doseLog.pick({ state: true, reason: true }).extend({
  at: takenAt,
  details: doseDetails.optional(),
});

export const stepInput = z.object({
  fromDate: day,
  doseText,
  /** Null where stock is not tracked. */
  unitsPerDose: unitsPerDose.nullable(),
  /** Null keeps the times. */
  times: times.min(1).nullable(),
  amounts,
});
export type StepInput = z.infer<typeof stepInput>;

export const stockInput = medication
  .pick({ refillLeadDays: true, warnAtUnits: true })
  .extend({
    left: stockUnits,
    added: stockUnits,
    unitsPerDose,
    /** For the times that have an amount of their own. */
    unitsByTime: z.record(z.string(), unitsPerDose).optional(),
    /** For the amounts of planned steps, by the keys that `plannedUses` gives them. */
    unitsByStep: z.record(z.string(), unitsPerDose).optional(),
  })
  .refine(({ left, added }) => stockUnits.safeParse(left + added).success, {
    path: ['added'],
    error: `too_large:${stockUnits.maxValue}`,
  });
export type StockInput = z.infer<typeof stockInput>;
