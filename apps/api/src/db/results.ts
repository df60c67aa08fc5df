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
