import { errors, type ApiError } from '@rare/core/contract/errors';

/** The one row of a result. No row means `not_found`, which is also what a stranger is told. */
export function found<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw errors.not_found();
  return row;
}

/** For `.catch`: turns the violation of a named constraint into its refusal. */
export function onViolation(refusals: Record<string, () => ApiError>): (error: unknown) => never {
  return (error) => {
    const constraint = (error as { cause?: { constraint?: string } }).cause?.constraint;
    throw refusals[constraint ?? '']?.() ?? error;
  };
}

const RACES = { '23503': 'row_gone', '40P01': 'deadlock' } as const;

/** How a statement lost a race: a row that it names was deleted, or it was picked in a deadlock. */
export function raceLost(error: unknown): 'row_gone' | 'deadlock' | undefined {
  const code = (error as { cause?: { code?: string } } | undefined)?.cause?.code;
  return RACES[code as keyof typeof RACES];
}
