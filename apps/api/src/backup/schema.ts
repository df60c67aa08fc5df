// Backups name no table. They ask the database what it has, so they follow every migration.
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { packageFile } from '../config/paths';
import type { Connection } from '../db/driver';

export const MIGRATION_LOG = 'drizzle.__drizzle_migrations';

/** Each table's stored columns, with their types. */
export type Tables = Map<string, Map<string, string>>;

export async function select<Row>(
  connection: Connection,
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return ((await connection.query(statement, values)) as { rows: Row[] }).rows;
}

export function knownMigrations(): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder: packageFile('db/migrations') });
}

/** For this transaction: values read the same as text on every server, and nothing times out. */
export async function prepareTransaction(connection: Connection): Promise<void> {
  const settings = [
    `timezone = 'UTC'`,
    `datestyle = 'ISO'`,
    `intervalstyle = 'postgres'`,
    'extra_float_digits = 3',
    'statement_timeout = 0',
    'idle_in_transaction_session_timeout = 0',
  ];
  for (const setting of settings) await connection.query(`set local ${setting}`);
}

export async function listTables(connection: Connection): Promise<Tables> {
  const columns = await select<{ table: string; name: string; type: string }>(
    connection,
    `select relname as table, attname as name, format_type(atttypid, atttypmod) as type
     from pg_class join pg_attribute on attrelid = pg_class.oid
     where relnamespace = 'public'::regnamespace and relkind = 'r'
       and attnum > 0 and not attisdropped and attgenerated = ''
     order by relname, attnum`,
  );
  const tables: Tables = new Map();
  for (const { table, name, type } of columns)
    tables.set(table, (tables.get(table) ?? new Map()).set(name, type));
  return tables;
}

/** Runs migrations in the caller's transaction, and logs them as Drizzle's migrator does. */
export async function applyMigrations(
  connection: Connection,
  migrations: MigrationMeta[],
): Promise<void> {
  await connection.query('create schema if not exists drizzle');
  await connection.query(
    `create table if not exists ${MIGRATION_LOG}
       (id serial primary key, hash text not null, created_at bigint)`,
  );
  for (const { sql, hash, folderMillis } of migrations) {
    for (const statement of sql) await connection.query(statement);
    await connection.query(
      `insert into ${MIGRATION_LOG} (hash, created_at) values ('${hash}', ${folderMillis})`,
    );
  }
}

/** Drops what any release's migrations may have made. The schema and its grants stay. */
export async function dropEverything(connection: Connection): Promise<void> {
  const drops = await select<{ statement: string }>(
    connection,
    `select format('drop table if exists %I cascade', tablename) as statement
     from pg_tables where schemaname = 'public'
     union all select format('drop sequence if exists %I cascade', sequencename)
     from pg_sequences where schemaname = 'public'
     union all select format('drop type if exists %I cascade', typname)
     from pg_type where typnamespace = 'public'::regnamespace and typtype = 'e'`,
  );
  for (const { statement } of drops) await connection.query(statement);
  await connection.query(`drop table if exists ${MIGRATION_LOG}`);
}
