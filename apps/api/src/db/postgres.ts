import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Connection, Db, Driver } from './driver';

const MIGRATION_LOCK = 7_402_701;

export function openPostgres(connectionString: string, log: Logger): Driver {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A connection that the server drops raises an event, which would end the process if unheard.
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));

  return {
    pool,
    root: pool as Connection,
    drizzle: (connection) =>
      drizzle({ client: connection as pg.Pool, casing: 'snake_case' }) as unknown as Db,
    async transaction(work) {
      const client = await pool.connect();
      let broken = false;
      try {
        await client.query('begin');
        const result = await work(client as Connection);
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    async migrate(migrationsFolder) {
      const client = await pool.connect();
      try {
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
