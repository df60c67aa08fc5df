import * as z from 'zod';
import { listItems } from '../../rules/records/list-items';
import { id, instant, optionalText, text } from '../fields';
import { defineKind } from './define-kind';
import { personId } from './people';

export const leadTime = z.enum(['1h', '1d']);
export type LeadTime = z.infer<typeof leadTime>;

export const MAX_VISIT_QUESTIONS = 30;

/** Devices that are apart can each fill the list, and none of their questions may be dropped. */
const MAX_MERGED_QUESTIONS = 4 * MAX_VISIT_QUESTIONS;

export const visitQuestion = z.object({
  id: z
    .string()
    .regex(/^[\w-]{1,40}$/)
    .optional(),
  text: text(300),
  asked: z.boolean(),
});

export const visit = z.object({
  personId,
  hospitalName: text(100),
  department: optionalText(60),
  at: instant,
  leadTimes: z.array(leadTime).max(2),
  done: z.boolean(),
  questions: z
    .array(visitQuestion)
    .max(MAX_MERGED_QUESTIONS)
    .refine((all) => new Set(listItems(all).map(({ id }) => id)).size === all.length, 'invalid')
    .default([]),
  notes: optionalText(5000),
  /** The visit from which this one was booked. */
  follows: id.nullish(),
});
export type Visit = z.infer<typeof visit>;

export const visitKind = defineKind({
  body: visit,
  time: 'at',
  arrives: 'first',
  parent: null,
  person: 'own',
  merge: { lists: ['questions'] },
  exportAs: 'visits',
  summary: 'visits',
});
