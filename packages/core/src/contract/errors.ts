/** Field path (`times.0`) to issue code (`required`, `too_long:20`). */
export type FieldIssues = Record<string, string>;

/** A refusal, as the server throws it and as the client receives it. Status 0: no reply came. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldIssues,
  ) {
    super(message);
  }
}

/** Declares refusals as `code: [status, message]`. The app words each one as `error.<code>`. */
export function defineErrors<Code extends string>(
  table: Record<Code, [status: number, message: string]>,
): Record<Code, (fields?: FieldIssues) => ApiError> {
  const makers = Object.entries<[number, string]>(table).map(([code, [status, message]]) => [
    code,
    (fields?: FieldIssues) => new ApiError(status, code, message, fields),
  ]);
  return Object.fromEntries(makers);
}

export const errors = defineErrors({
  unreachable: [0, 'The server could not be reached.'],
  unreadable_reply: [0, 'The reply does not match the contract.'],
  invalid_input: [400, 'Some fields are not valid.'],
  sign_in_required: [401, 'Sign in to do this.'],
  token_expired: [401, 'The access token has expired.'],
  onboarding_required: [403, 'Finish setting up the account first.'],
  forbidden: [403, 'This account may not do this.'],
  not_found: [404, 'There is no such thing.'],
  id_taken: [409, 'Something with other content was already made under this id.'],
  edit_conflict: [409, 'This has changed since the version that was named.'],
  too_large: [413, 'The request is larger than this route accepts.'],
  rate_limited: [429, 'Too many requests. Try again later.'],
  internal: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The server cannot do this right now. Try again.'],
});

export function hasCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A save or decision was refused because the thing has changed since it was read. */
export const isStale = (error: unknown): boolean =>
  hasCode(error, 'edit_conflict', 'news_conflict');
