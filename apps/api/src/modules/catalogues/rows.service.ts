import { getTableName, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import type { CatalogueTable } from './editions.service';

/** The items of a cell such as `GLA|GBA1`. */
export function listIn(cell: string | undefined): string[] {
  return (cell ?? '')
    .split('|')
    .map((item) => item.trim())
    .filter(Boolean);
}

/** The stored rows among `ids`. */
export async function rowsById<Table extends CatalogueTable>(
  ctx: Context,
  table: Table,
  ids: string[],
): Promise<Map<string, Table['$inferSelect']>> {
  const rows = (await ctx.db
    .select()
    .from(table as PgTable)
    .where(inArray(table.id, ids))) as Table['$inferSelect'][];
  return new Map(rows.map((row) => [row.id, row]));
}

/** Inserts rows in one statement, or gives the stored ones these values. All have the same keys. */
export async function putRows<Table extends CatalogueTable>(
  ctx: Context,
  table: Table,
  rows: Table['$inferInsert'][],
  leaveOut: string[] = [],
): Promise<void> {
  const keys = Object.keys(rows[0] ?? {}).filter((key) => !leaveOut.includes(key));
  if (keys.length === 0) return;
  const columns = keys.map((key) => sql.identifier(toSnakeCase(key)));
  const list = sql.join(columns, sql`, `);
  const updates = columns.map((column) => sql`${column} = excluded.${column}`);
  const records = (rows as Record<string, unknown>[]).map((row) =>
    Object.fromEntries(keys.map((key) => [toSnakeCase(key), row[key]])),
  );
  const name = sql.identifier(getTableName(table));
  await ctx.db.execute(sql`
    insert into ${name} (${list})
    select ${list} from jsonb_populate_recordset(null::${name}, ${JSON.stringify(records)}::text::jsonb)
    on conflict (id) do update set ${sql.join(updates, sql`, `)}`);
}
