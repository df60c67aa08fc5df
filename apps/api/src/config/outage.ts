export class StorageUnavailable extends Error {
  constructor(cause: unknown) {
    super('The S3 server failed.', { cause });
  }
}

const NO_ANSWER = 'The database does not answer. Check that PostgreSQL is running.';

/** By system error code or SQLSTATE. */
const OUTAGES: [code: RegExp, explanation: string][] = [
  [/^(ENOSPC|EDQUOT|EFBIG|53100)$/, 'The disk is full. Free some space.'],
  [/^25006$/, 'The database is read-only: its disk is nearly full, or it is a standby.'],
  [/^(57014|25P03)$/, 'The database took too long over a statement or transaction.'],
  [/^53\w{3}$/, 'The database is out of memory or connections.'],
  [/^(08(?!P01)\w{3}|57P0\d)$/, NO_ANSWER],
  [/^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH)$/, NO_ANSWER],
];

/** node-postgres gives these no code. */
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/**
 * What to tell the operator, if an error means that something the server needs is away or full.
 * Such work may be tried again. The words never quote the error, which may hold health data.
 */
export function outageOf(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  if (error instanceof StorageUnavailable) return 'The S3 server is away, or refuses requests.';
  if (LOST_CONNECTION.test(error.message)) return NO_ANSWER;
  const { code = '' } = error as NodeJS.ErrnoException;
  return OUTAGES.find(([pattern]) => pattern.test(code))?.[1] ?? outageOf(error.cause);
}
