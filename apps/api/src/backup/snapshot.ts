// The database as it was at one moment, while members go on writing.
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Connection, Driver } from '../db/driver';
import type { Manifest } from './manifest';
import { listTables, MIGRATION_LOG, prepareTransaction, select, type Tables } from './schema';

const SCHEMA_PREFIX = 'rare_backup_';

interface Moment extends Pick<Manifest, 'migrations' | 'sequences'> {
  accounts: number;
  /** How many pages each table had. A row never leaves its page, so all of the moment's are there. */
  pages: Record<string, number>;
}

export interface Snapshot extends Moment {
  tables: Tables;
  /** Runs a few short statements, between which no setting is lost. */
  step<T>(work: (connection: Connection) => Promise<T>): Promise<T>;
  /** A condition on a table's present rows: this one was there at the moment, as it is now. */
  unchanged: string;
  /** A query for a table's other rows of the moment, with the `ctid` that each had. */
  changed(table: string): string;
}

async function describeMoment(connection: Connection): Promise<Moment> {
  const [moment] = await select<Moment>(
    connection,
    `select (select json_agg(hash order by created_at) from ${MIGRATION_LOG}) as migrations,
       (select count(*)::int from users) as accounts,
       (select coalesce(json_object_agg(sequencename, last_value::text), '{}') from pg_sequences
        where schemaname = 'public' and last_value is not null) as sequences,
       (select json_object_agg(relname, pg_relation_size(oid) / current_setting('block_size')::int)
        from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r') as pages`,
  );
  return moment as Moment;
}

type Use<T> = (snapshot: Snapshot) => Promise<T>;

/** PostgreSQL keeps the moment in a transaction. */
function inTransaction<T>(driver: Driver, use: Use<T>): Promise<T> {
  return driver.transaction(async (connection) => {
    await connection.query('set transaction isolation level repeatable read, read only');
    await prepareTransaction(connection);
    return use({
      ...(await describeMoment(connection)),
      tables: await listTables(connection),
      step: (work) => work(connection),
      unchanged: 'true',
      changed: (table) => `select ctid, * from ${pg.escapeIdentifier(table)} where false`,
    });
  });
}

/** A nearly full disk makes the database read-only, and a backup is wanted then most of all. */
function writing<T>(driver: Driver, work: (connection: Connection) => Promise<T>): Promise<T> {
  return driver.transaction(async (connection) => {
    await connection.query('set transaction read write');
    return work(connection);
  });
}

/** Makes each of `tables` keep the rows that are changed or deleted, until `schema` is dropped. */
async function keepOldRows(driver: Driver, schema: string, tables: Tables): Promise<void> {
  // A crash empties an unlogged table, and the log never holds its rows.
  const keeper = `
    create schema ${schema};
    create unlogged table ${schema}.old_rows (source name, place tid, made_by xid, content text);
    create index on ${schema}.old_rows (source, place);
    create function ${schema}.keep() returns trigger language plpgsql as $$ begin
      insert into ${schema}.old_rows values (tg_table_name, old.ctid, old.xmin, old::text);
      return null;
    end $$`;
  await writing(driver, (connection) => connection.query(keeper));
  for (const table of tables.keys()) {
    const trigger = `create trigger ${schema} after update or delete on ${pg.escapeIdentifier(table)}
      for each row execute function ${schema}.keep()`;
    await writing(driver, (connection) => connection.query(trigger));
  }
}

/**
 * The embedded database has one session, so a long transaction would shut everyone out. It also
 * runs transactions strictly in the order of their ids. So the moment is an id, and its rows are
 * those that earlier transactions made: still in their table, or kept aside as they changed.
 */
async function byKeepingOldRows<T>(driver: Driver, use: Use<T>): Promise<T> {
  const schema = SCHEMA_PREFIX + randomUUID().replaceAll('-', '');
  const tables = await listTables(driver.root);
  try {
    await keepOldRows(driver, schema, tables);
    const { id, moment } = await writing(driver, async (connection) => {
      await connection.query(`delete from ${schema}.old_rows`);
      const [now] = await select<{ id: string }>(
        connection,
        'select pg_current_xact_id()::xid as id',
      );
      return { id: now?.id, moment: await describeMoment(connection) };
    });
    const isEarlier = (column: string): string =>
      `age(${column}) not between 0 and age(xid '${id}')`;
    return await use({
      ...moment,
      tables,
      step: driver.transaction,
      unchanged: isEarlier('xmin'),
      changed: (table) => `
        select kept.place as ctid, whole.*
        from ${schema}.old_rows kept, unnest(array[kept.content::public.${pg.escapeIdentifier(table)}]) whole
        where kept.source = ${pg.escapeLiteral(table)} and ${isEarlier('kept.made_by')}`,
    });
  } finally {
    await dropSchema(driver, schema);
  }
}

const dropSchema = (driver: Driver, schema: string): Promise<unknown> =>
  writing(driver, (connection) => connection.query(`drop schema if exists ${schema} cascade`));

export function withSnapshot<T>(driver: Driver, use: Use<T>): Promise<T> {
  return driver.pool ? inTransaction(driver, use) : byKeepingOldRows(driver, use);
}

/** Removes what killed backups left in the embedded database. Call it as that is opened. */
export async function dropKilledSnapshots(driver: Driver): Promise<void> {
  const left = await select<{ schema: string }>(
    driver.root,
    'select quote_ident(nspname) as schema from pg_namespace where starts_with(nspname, $1)',
    [SCHEMA_PREFIX],
  );
  for (const { schema } of left) await dropSchema(driver, schema);
}
