import * as z from 'zod';
import { id, instant, optionalText, text } from '../fields';
import { defineKind } from './define-kind';
import { personId } from './people';

/** An item of one person's symptom list. */
export const symptom = z.object({
  personId,
  name: text(60),
  hidden: z.boolean().default(false),
  mergedInto: id.nullable().default(null),
  /** Home has a timer for it. */
  timed: z.boolean().optional(),
});
export type Symptom = z.infer<typeof symptom>;

export const severity = z.int('severity').min(1, 'severity').max(10, 'severity');

export const MAX_DURATION_MINUTES = 43_200;

export const symptomEntry = z.object({
  personId,
  symptomId: id,
  /** The name when it was logged. The list item holds today's. */
  symptomName: text(60),
  severity,
  occurredAt: instant,
  /** To the nearest minute, and at least 1. */
  durationMin: z.int().min(1).max(MAX_DURATION_MINUTES).nullable().default(null),
  /** The exact duration, where that is not whole minutes. `secondsOf` reads the two together. */
  durationSec: z
    .int()
    .min(1)
    .max(MAX_DURATION_MINUTES * 60)
    .nullish(),
  /** How many times it happened, where one entry stands for a cluster. */
  count: z.int().min(1).max(999).nullish(),
  /** Where on the body. */
  sites: z.array(text(40)).max(10).nullish(),
  note: optionalText(2000),
  triggers: z.array(text(40)).max(10).default([]),
});
export type SymptomEntry = z.infer<typeof symptomEntry>;

/**
 * What the form takes. `keptAt` is an edited entry's stored time, which stands even where this
 * device's clock is behind the one that logged it.
 */
export function symptomEntryInput(now: () => Date, keptAt?: string): z.ZodType<SymptomEntryInput> {
  return symptomEntry.omit({ symptomId: true }).extend({
    occurredAt: instant.refine((at) => at === keptAt || new Date(at) <= now(), 'in_future'),
  });
}
export type SymptomEntryInput = Omit<SymptomEntry, 'symptomId'>;

export const symptomKind = defineKind({
  body: symptom,
  time: null,
  arrives: 'first',
  parent: null,
  person: 'own',
  merge: {},
  exportAs: null,
  summary: 'symptoms',
});

export const symptomEntryKind = defineKind({
  body: symptomEntry,
  time: 'occurredAt',
  arrives: 'byAge',
  parent: { kinds: ['symptom'], field: 'symptomId' },
  person: 'own',
  merge: {
    together: [
      ['personId', 'symptomId', 'symptomName'],
      ['durationMin', 'durationSec'],
    ],
  },
  exportAs: 'symptomEntries',
  summary: 'symptoms',
});
