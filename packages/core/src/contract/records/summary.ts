import * as z from 'zod';
import { daysApart } from '../../rules/local-time';
import { day } from '../fields';

export const MAX_SUMMARY_DAYS = 366;

/** The days that a summary for the doctor covers. */
export function summaryRange(today: string): z.ZodType<{ from: string; to: string }> {
  return z
    .object({ from: day, to: day.refine((to) => to <= today, 'in_future') })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'end_before_start' })
    .refine(({ from, to }) => !(daysApart(from, to) >= MAX_SUMMARY_DAYS), {
      path: ['from'],
      error: `summary_too_long:${MAX_SUMMARY_DAYS}`,
    });
}
