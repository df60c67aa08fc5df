import * as z from 'zod';
import { isBlank, isStorable, textLength, tidyText } from '../rules/text/text';

/** One character may be built from several code units; past this many on average it is abuse. */
const UNITS_PER_CHARACTER = 16;

/** The bound that comes before any other work. It holds a text to 48 bytes for each character. */
export const isOversize = (value: string, max: number): boolean =>
  value.length > max * UNITS_PER_CHARACTER;

function textIssue(value: string, min: number, max: number): string | undefined {
  if (isOversize(value, max)) return `too_long:${max}`;
  if (!isStorable(value)) return 'unstorable_text';
  if (min > 0 && isBlank(value)) return 'required';
  if (value.length > max && textLength(value) > max) return `too_long:${max}`;
  if (min > 1 && textLength(value) < min) return `too_short:${min}`;
  return undefined;
}

/** Text that a person typed: tidied, counted in characters, and required unless `min` is 0. */
export function text(max: number, min = 1): z.ZodString {
  return z
    .string()
    .overwrite((value) => (isOversize(value, max) ? value : tidyText(value)))
    .check(({ value, issues }) => {
      const message = textIssue(value, min, max);
      if (message) issues.push({ code: 'custom', message, input: value });
    })
    .meta({ minLength: min, maxLength: max });
}

/** Text that may be left out. Absent, null and blank all become null. */
export function optionalText(
  max: number,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
> {
  return text(max, 0)
    .nullish()
    .transform((value) => (value == null || isBlank(value) ? null : value));
}

const isPlausibleYear = (value: string): boolean => value >= '1900' && value < '2200';

export const id = z.uuid().overwrite((value) => value.toLowerCase());

/** A moment with any UTC offset. It leaves validation in UTC, so two of them compare as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isPlausibleYear, { error: 'invalid', abort: true })
  .overwrite((value) => (/\.\d{3}Z$/.test(value) ? value : new Date(value).toISOString()));

/** A calendar day, YYYY-MM-DD. */
export const day = z.iso.date().refine(isPlausibleYear, 'invalid');

/** A wall-clock time, HH:mm. */
export const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const webLink = text(2000).refine((value) => /^https?:\/\/[^\s/]\S*$/i.test(value), 'link');

export const language = z.enum(['ko', 'en']);
export type Language = z.infer<typeof language>;

/** The `q` of a search. */
export const searchTerm = text(100, 0).optional();

/** `true` or `false` in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

/** A repeated query parameter, which arrives as a single value when given once. */
export function queryList<T extends z.ZodType>(
  item: T,
  max: number,
): z.ZodType<z.output<T>[], z.input<T> | z.input<T>[]> {
  return z.preprocess(
    (value: z.input<T> | z.input<T>[]): unknown => (Array.isArray(value) ? value : [value]),
    z.array(item).max(max),
  );
}

/** The `version` of the copy that was edited or decided on. Left out, any copy will do. */
export const basedOnVersion = z.int().min(0).optional();

export const idParams = z.object({ id });

/** The reply of a route that has nothing to say. */
export const done = z.object({});
