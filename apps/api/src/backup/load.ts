import pg from 'pg';
import type { Connection } from '../db/driver';
import { damaged, readArchive } from './archive';
import { keyOfEntry, tableOfEntry, type Manifest } from './manifest';
import { applyMigrations, knownMigrations, listTables, select } from './schema';

/** Drops the foreign keys, so that tables load in any order. Gives what adds and checks them. */
async function liftForeignKeys(connection: Connection): Promise<string[]> {
  const keys = await select<{ lift: string; add: string }>(
    connection,
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
       format('alter table %s add constraint %I %s',
         conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
     from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { lift } of keys) await connection.query(lift);
  return keys.map(({ add }) => add);
}

function insertInto(table: string, columns: Map<string, string>, order: string[]): string {
  const names = [...columns.keys()].map(pg.escapeIdentifier);
  const values = [...columns].map(([name, type]) => `(value ->> ${order.indexOf(name)})::${type}`);
  return `insert into ${pg.escapeIdentifier(table)} (${names.join()}) overriding system value
    select ${values.join()} from jsonb_array_elements($1::text::jsonb)`;
}

/**
 * Makes the database as it was at the backup, in an empty schema. Gives the tables that it left
 * out: those that someone had added by hand, which no migration makes.
 */
export async function loadDatabase(
  connection: Connection,
  file: string,
  manifest: Manifest,
): Promise<string[]> {
  await applyMigrations(connection, knownMigrations().slice(0, manifest.migrations.length));
  const inserts = new Map<string, string>();
  for (const [table, columns] of await listTables(connection)) {
    const order = manifest.tables[table] ?? [];
    if ([...columns.keys()].some((column) => !order.includes(column)))
      throw damaged(file, `its table ${table} lacks columns`);
    inserts.set(table, insertInto(table, columns, order));
  }

  // Classes 22 and 23 are bad values and broken constraints. The error's own text quotes the row.
  const refuse = (error: { code?: string }): never => {
    if (!/^2[23]/.test(error.code ?? '')) throw error;
    throw damaged(file, `the database refuses its rows (SQLSTATE ${error.code})`);
  };
  const foreignKeys = await liftForeignKeys(connection);
  // Rows that a migration adds are in the backup too.
  await connection.query(`truncate ${[...inserts.keys()].map(pg.escapeIdentifier).join()}`);
  for await (const { name, content } of readArchive(file)) {
    if (keyOfEntry(name)) break;
    const insert = inserts.get(tableOfEntry(name) ?? '');
    if (insert) await connection.query(insert, [content.toString()]).catch(refuse);
  }
  for (const add of foreignKeys) await connection.query(add).catch(refuse);
  await connection.query(
    `select setval(to_regclass(quote_ident(key)), value::bigint) from json_each_text($1::text::json)`,
    [JSON.stringify(manifest.sequences)],
  );
  return Object.keys(manifest.tables).filter((table) => !inserts.has(table));
}
