import * as z from 'zod';
import { readRange, readValue, type Unread } from '../../rules/measurements/values';
import { isBlank } from '../../rules/text/text';
import { instant, optionalText, text } from '../fields';
import { defineKind } from './define-kind';
import { personId } from './people';

/** The results of one test day that a form takes at once. */
export const MAX_RESULTS = 30;

const MAX_VALUE_LENGTH = 40;

/** Stores text in the form that `read` gives it. */
function storedAs(read: (typed: string) => { text: string } | Unread) {
  return (typed: string, context: z.RefinementCtx): string => {
    const result = read(typed);
    if ('text' in result) return result.text;
    context.issues.push({ code: 'custom', message: result.issue, input: typed });
    return typed;
  };
}

export const measurement = z.object({
  personId,
  name: text(60),
  /** `62.5`, `<0.5`, `120/80` or `2+`. */
  value: text(MAX_VALUE_LENGTH).transform(storedAs(readValue)),
  unit: optionalText(30),
  at: instant,
  /** From the member's own report: `3.5–5.0`, `<1.8` or `≥60`. The app knows none itself. */
  referenceRange: text(MAX_VALUE_LENGTH, 0)
    .nullish()
    .transform((typed, context) =>
      typed == null || isBlank(typed) ? null : storedAs(readRange)(typed, context),
    ),
  note: optionalText(2000),
});
export type Measurement = z.infer<typeof measurement>;

const result = measurement.pick({ name: true, value: true, unit: true, referenceRange: true });

export type TestDay = Pick<Measurement, 'personId' | 'at' | 'note'> & {
  results: z.infer<typeof result>[];
};

/** What the form takes. `keptAt` is an edited measurement's stored time, which always stands. */
export function testDay(now: () => Date, keptAt?: string): z.ZodType<TestDay> {
  return measurement.pick({ personId: true, note: true }).extend({
    at: instant.refine((at) => at === keptAt || new Date(at) <= now(), 'in_future'),
    results: z.array(result).min(1).max(MAX_RESULTS),
  });
}

export const measurementKind = defineKind({
  body: measurement,
  time: 'at',
  arrives: 'first',
  parent: null,
  person: 'own',
  // One device's value under another's unit would be a figure that nobody measured.
  merge: { together: [['name', 'value', 'unit']] },
  exportAs: 'measurements',
  summary: 'measurements',
});
