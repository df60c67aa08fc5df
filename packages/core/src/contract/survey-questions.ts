import * as z from 'zod';
import { optionalText, text } from './fields';

export const MAX_QUESTIONS = 50;
export const MAX_OPTIONS = 30;
export const MAX_ANSWER_LENGTH = 2000;
export const MAX_NUMBER = 1_000_000_000_000;
export const SCALE_POINTS = [1, 2, 3, 4, 5];

export const questionType = z.enum(['single', 'multiple', 'scale', 'text', 'number', 'date']);
export type QuestionType = z.infer<typeof questionType>;

export const hasOptions = (type: QuestionType): boolean => type === 'single' || type === 'multiple';

/** Its answers are ticked, so they can be counted one by one and other questions can depend on them. */
export const hasChoices = (type: QuestionType): boolean => hasOptions(type) || type === 'scale';

/** The days, up to today, over which a figure is worked out from a member's records. */
export const FIGURE_DAYS = 30;

export const recordFigure = z.enum(['symptomCount', 'symptomDays', 'adherence', 'measurement']);
export type RecordFigure = z.infer<typeof recordFigure>;

/** Names a question or an option within its survey. It is also a key of `answers`. */
const key = z
  .string()
  .regex(/^[a-z0-9][a-z0-9-]{0,35}$/)
  .refine((value) => !(value in Object.prototype), 'invalid');

export const question = z.object({
  id: key,
  type: questionType,
  title: text(300),
  required: z.boolean().default(true),
  options: z
    .array(z.object({ id: key, label: text(120) }))
    .max(MAX_OPTIONS)
    .default([]),
  /** What 1 and 5 mean on a scale. */
  lowLabel: optionalText(40),
  highLabel: optionalText(40),
  /** What a number is in. */
  unit: optionalText(30).optional(),
  /** Offers a number from the member's records. `name` is the symptom's or the measurement's. */
  fromRecords: z.object({ figure: recordFigure, name: optionalText(60) }).nullish(),
  /** Asked only when an earlier answer holds one of these option ids or scale points. */
  showIf: z
    .object({ questionId: key, anyOf: z.array(key).min(1, 'choose_answers').max(MAX_OPTIONS) })
    .nullable()
    .default(null),
});
export type Question = z.output<typeof question>;
export type Choice = Question['options'][number];

/** What can be chosen, counted and depended on: a question's options, or a scale's points. */
export function choicesOf({ type, options, lowLabel, highLabel }: Question): Choice[] {
  if (type !== 'scale') return hasOptions(type) ? options : [];
  const ends: Record<number, string | null> = { 1: lowLabel, 5: highLabel };
  return SCALE_POINTS.map((point) => ({
    id: String(point),
    label: ends[point] ? `${point} · ${ends[point]}` : String(point),
  }));
}

type Issue = [path: (string | number)[], code: string];

function* optionIssues({ type, options }: Question): Generator<Issue> {
  if (!hasOptions(type) && options.length > 0) yield [['options'], 'invalid'];
  if (hasOptions(type) && options.length < 2) yield [['options'], 'too_few:2'];
  const labels = options.map(({ label }) => label.toLowerCase());
  for (const [at, { id, label }] of options.entries()) {
    if (options.findIndex((other) => other.id === id) < at)
      yield [['options', at, 'id'], 'invalid'];
    if (labels.indexOf(label.toLowerCase()) < at) yield [['options', at, 'label'], 'same_option'];
  }
}

/** The other figures from records have a unit of their own, which each reader gets in their language. */
export const takesUnit = ({ type, fromRecords }: Question): boolean =>
  type === 'number' && (!fromRecords || fromRecords.figure === 'measurement');

function* numberIssues(current: Question): Generator<Issue> {
  const { type, unit, fromRecords } = current;
  if (unit && !takesUnit(current)) yield [['unit'], 'invalid'];
  if (!fromRecords) return;
  if (type !== 'number') yield [['fromRecords'], 'invalid'];
  if (fromRecords.figure !== 'adherence' && !fromRecords.name) {
    yield [['fromRecords', 'name'], 'required'];
  }
}

function* questionIssues(current: Question, earlier: Question[]): Generator<Issue> {
  const { id, showIf } = current;
  if (earlier.some((other) => other.id === id)) yield [['id'], 'invalid'];
  yield* optionIssues(current);
  yield* numberIssues(current);
  if (!showIf) return;
  const source = earlier.find((other) => other.id === showIf.questionId);
  const known = source ? choicesOf(source).map((choice) => choice.id) : [];
  if (known.length === 0) yield [['showIf'], 'show_if_not_earlier'];
  else if (showIf.anyOf.some((choice) => !known.includes(choice))) {
    yield [['showIf'], 'unknown_option'];
  }
}

export const questions = z
  .array(question)
  .min(1, 'no_questions')
  .max(MAX_QUESTIONS)
  .check(({ value, issues }) => {
    if (value.length > MAX_QUESTIONS) return;
    for (const [at, current] of value.entries()) {
      if (current.options.length > MAX_OPTIONS) continue;
      for (const [path, message] of questionIssues(current, value.slice(0, at))) {
        issues.push({ code: 'custom', message, path: [at, ...path], input: current });
      }
    }
  });

/** By question id: an option id, a list of them, a scale point, text, a number or a day. */
export const answers = z.record(
  z.string().max(36),
  z.union([z.string(), z.number(), z.array(z.string().max(36)).max(MAX_OPTIONS)]).nullable(),
);
export type Answers = z.infer<typeof answers>;
export type Answer = Answers[string];
