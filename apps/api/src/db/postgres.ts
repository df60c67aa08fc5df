import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../config/env';
import type { Connection, Driver } from './driver';

const MIGRATION_LOCK = 7_402_701;

/** Parameters of the same names in DATABASE_URL replace the last two. */
const TIME_OUTS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
  statement_timeout: 60_000,
  // Frees the locks of a process whose machine has vanished.
  idle_in_transaction_session_timeout: 120_000,
};

const REFUSALS: Record<string, string> = {
  '28P01': 'the password is wrong',
  '28000': 'it does not admit this user',
  '3D000': 'it has no database of that name',
  '57P03': 'it is starting or stopping',
};

export async function firstConnection(
  pool: pg.Pool,
  connectionString: string,
): Promise<pg.PoolClient> {
  // Errors from connecting quote no data, and some (about TLS, say) have only their message.
  return pool.connect().catch(({ code = '', message }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${new URL(connectionString).host}: ` +
        `${REFUSALS[code] ?? (code || message)}. Check that it is running, and DATABASE_URL.`,
    );
  });
}

export async function requireUnicode(client: pg.PoolClient): Promise<void> {
  const encoding = (await client.query('show server_encoding')).rows[0].server_encoding;
  if (encoding === 'UTF8') return;
  throw new OperatorError(
    `The database in DATABASE_URL is encoded as ${encoding}. Create it with the encoding UTF8.`,
  );
}

/** After an error that the transaction's work caught, PostgreSQL answers a commit by rolling back. */
export function requireCommitted({ command }: pg.QueryResult): void {
  if (command !== 'COMMIT') throw new Error('The transaction was rolled back.');
}

export function openPostgres(connectionString: string, log: Logger): Driver {
  const pool = new pg.Pool({ connectionString, ...TIME_OUTS });
  // A connection that the server drops raises an event, which would end the process if unheard.
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));

  return {
    pool,
    root: pool as Connection,
    async transaction(work) {
      const client = await pool.connect();
      let broken = false;
      try {
        await client.query('begin');
        const result = await work(client as Connection);
        requireCommitted(await client.query('commit'));
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    async migrate(migrationsFolder) {
      const client = await firstConnection(pool, connectionString);
      try {
        await requireUnicode(client);
        await client.query('set statement_timeout = 0');
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
        await migrate(drizzle({ client }), { migrationsFolder });
      } finally {
        // Closing the connection gives the lock back.
        client.release(true);
      }
    },
    close: () => pool.end(),
  };
}
