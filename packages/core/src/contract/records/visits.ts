import * as z from 'zod';
import { instant, optionalText, text } from '../fields';
import { personId } from './people';

export const leadTime = z.enum(['1h', '1d']);
export type LeadTime = z.infer<typeof leadTime>;

export const MAX_QUESTIONS = 30;

export const question = z.object({ text: text(300), asked: z.boolean() });
export type Question = z.infer<typeof question>;

export const visit = z.object({
  personId,
  hospitalName: text(100),
  department: optionalText(60),
  at: instant,
  leadTimes: z.array(leadTime).max(2),
  done: z.boolean(),
  questions: z.array(question).max(MAX_QUESTIONS).default([]),
  notes: optionalText(5000),
});
export type Visit = z.infer<typeof visit>;
