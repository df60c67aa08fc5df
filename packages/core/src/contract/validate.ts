import type * as z from 'zod';
import { UnreadNumber } from '../rules/text/numbers';
import { errors, type FieldIssues } from './errors';

const MAX_REPORTED_FIELDS = 50;

/** The issue code of a built-in zod check. A schema's own message wins, and is a code too. */
const issueCode: z.core.$ZodErrorMap = (issue) => {
  if (issue.input == null || issue.input === '') return 'required';
  if (issue.input instanceof UnreadNumber) return issue.input.issue;
  if (issue.code === 'too_big') {
    const kind = { string: 'too_long', array: 'too_many' }[issue.origin as string];
    return `${kind ?? 'too_large'}:${issue.maximum}`;
  }
  if (issue.code === 'too_small') {
    const kind = { string: 'too_short', array: 'too_few' }[issue.origin as string];
    return `${kind ?? 'too_small'}:${issue.minimum}`;
  }
  return 'invalid';
};

export type Checked<T> = { value: T; fields?: never } | { value?: never; fields: FieldIssues };

/** Validates a value, for forms and for the server alike. Gives the first issue of each field. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { error: issueCode });
  if (result.success) return { value: result.data };
  const fields: FieldIssues = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  return { fields };
}

/** As `check`, but throws the `invalid_input` refusal. */
export function validated<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = check(schema, input);
  if (result.fields) throw errors.invalid_input(result.fields);
  return result.value;
}
