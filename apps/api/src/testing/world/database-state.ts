import { sql } from 'drizzle-orm';
import type { Context } from '../../context';

/** They change with every request, refused or not, and hold nobody's content. */
const UNWATCHED = ['rate_limits', 'socket_io_attachments'];

export async function rowsOf(ctx: Context, statement: string) {
  return (await ctx.db.execute(sql.raw(statement))).rows;
}

/** Every table in the database as it really is, with the columns that can be written. */
export function tablesOf(ctx: Context) {
  return rowsOf(
    ctx,
    `select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns
     where table_schema = 'public' and is_generated = 'NEVER' group by table_name`,
  );
}

async function readMarks(ctx: Context) {
  const rows = await rowsOf(ctx, 'select * from saved.marks()');
  return new Map(rows.map((row) => [row.name, row.mark]));
}

/** After `saveState`. The function returned names the tables that were written since this call. */
export async function watchWrites(ctx: Context) {
  const before = await readMarks(ctx);
  return async () =>
    [...(await readMarks(ctx))].flatMap(([name, mark]) => (mark === before.get(name) ? [] : name));
}

/** Copies the database. The function returned puts it back, and names the tables that had changed. */
export async function saveState(ctx: Context) {
  const tables = (await tablesOf(ctx)).filter(({ name }) => !UNWATCHED.includes(name));
  const copies = tables.map(({ name }) => `create table saved.${name} as table ${name};`);
  // A row's xmin is the transaction that wrote it, so any committed write changes the sum.
  const marks = tables.map(
    ({ name }) =>
      `select '${name}' as name, count(*) || ' ' || coalesce(sum(xmin::text::bigint), 0) as mark from ${name}`,
  );
  await rowsOf(
    ctx,
    `do $$ begin
       create schema saved; ${copies.join('')}
       create function saved.marks() returns table (name text, mark text) language plpgsql as $f$
         #variable_conflict use_column
         begin return query ${marks.join(' union all ')}; end $f$;
     end $$`,
  );
  let known = await readMarks(ctx);

  return async function restore(): Promise<string[]> {
    const now = await readMarks(ctx);
    const changed = tables.filter(({ name }) => now.get(name) !== known.get(name));
    if (changed.length === 0) return [];
    const refills = changed.map(
      ({ name, columns }) => `delete from ${name};
        insert into ${name} (${columns}) overriding system value select ${columns} from saved.${name};`,
    );
    await rowsOf(
      ctx,
      `do $$ begin set local session_replication_role = replica; ${refills.join('')} end $$`,
    );
    known = await readMarks(ctx);
    return changed.map(({ name }) => name);
  };
}
