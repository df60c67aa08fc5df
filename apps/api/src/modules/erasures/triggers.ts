// Triggers feed the journal, so that no way of changing a row can forget to. They are made from the
// rules at each start, and not by migrations, so a rule is one declaration.
import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { RESTORE_RULES } from './restore-rules';
import type { Aspect, Rule } from './rule';

/** Set for the transaction of a restore, whose changes are in the journal already. */
export const REPLAYING = 'rare.replaying';

export interface Journalled extends Rule {
  table: string;
  key: string[];
}

/** The tables whose changes are journalled, in the order of their rules. */
export async function journalledTables(ctx: Context): Promise<Journalled[]> {
  const { rows } = await ctx.db.execute<{ table: string; key: string[] }>(sql`
    select relname as table, json_agg(attname order by array_position(conkey, attnum)) as key
    from pg_constraint join pg_class on pg_class.oid = conrelid
    join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where contype = 'p' and connamespace = 'public'::regnamespace group by relname`);
  return Object.entries(RESTORE_RULES)
    .filter(([, { deleted, aspects }]) => deleted ?? aspects)
    .flatMap(([name, rule]) =>
      rows.filter(({ table }) => table === name).map((row) => ({ ...rule, ...row })),
    );
}

const listOf = (row: string, columns: string[]): string =>
  columns.map((column) => `${row}.${column}`).join();

const objectOf = (row: string, columns: string[]): string =>
  `jsonb_build_object(${columns.map((column) => `'${column}', ${row}.${column}`).join()})`;

export const anchorOf = (row: string, columns: string[]): string =>
  `jsonb_build_array(${listOf(row, columns)})::text`;

export const digestSql = (anchor: string): string =>
  `encode(sha256(convert_to(${anchor}, 'UTF8')), 'hex')`;

function functionBody({ table, key, deleted, added, aspects = {} }: Journalled): string {
  const anchor = (row: string): string => anchorOf(row, added ? [added.owner] : key);
  const note = (condition: string, row: string, aspect: string, values: string): string => `
    if ${condition} then
      insert into change_queue (table_name, anchor, change) values ('${table}', ${anchor(row)},
        jsonb_build_object('key', ${objectOf(row, key)}, 'aspect', '${aspect}', 'values', ${values}));
    end if;`;
  const noteAspect = ([name, { columns, when, withheld }]: [string, Aspect]): string => {
    const changed = `row(${listOf('old', columns)}) is distinct from row(${listOf('new', columns)})`;
    const values = objectOf('new', withheld ? [] : columns);
    return note(`tg_op = 'UPDATE' and ${changed} and (${when ?? true})`, 'new', name, values);
  };
  // A cheer that is given again has its old key, and cancels its own deletion.
  const returned = `tg_op = 'INSERT' and (
    exists (select from change_queue where anchor = ${anchor('new')}) or
    exists (select from sealed_changes where digest = ${digestSql(anchor('new'))}))`;
  const steps = [
    deleted && note(`tg_op = 'DELETE'`, 'old', 'row', 'null'),
    added && note(`tg_op <> 'DELETE' and (${added.when ?? true})`, 'new', 'row', 'to_jsonb(new)'),
    deleted && !added && note(returned, 'new', 'row', 'jsonb_build_object()'),
    ...Object.entries(aspects).map(noteAspect),
  ];
  return `begin
    if current_setting('${REPLAYING}', true) = 'on' then return null; end if;
    ${steps.filter(Boolean).join('')}
    return null;
  end`;
}

function triggerFor(journalled: Journalled): { name: string; statements: string[] } {
  const { table, deleted, comesBack, added, aspects } = journalled;
  const body = functionBody(journalled);
  const events = [
    deleted && (comesBack ? 'delete' : 'insert or delete'),
    (added ?? aspects) && 'update',
  ].filter(Boolean);
  const name = `journal_${hash('sha256', body).slice(0, 16)}`;
  const statements = [
    `create or replace function ${name}() returns trigger language plpgsql as $$${body}$$`,
    `create trigger ${name} after ${events.join(' or ')} on ${table}
       for each row execute function ${name}()`,
  ];
  return { name, statements };
}

/** A trigger is named after its text, so a start that changes no rule locks no table. */
export function installTriggers(ctx: Context): Promise<void> {
  return ctx.transaction(async () => {
    await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtext('journal triggers'))`);
    const wanted = (await journalledTables(ctx)).map(triggerFor);
    const { rows } = await ctx.db.execute<{ name: string }>(
      sql`select tgname as name from pg_trigger where tgname ~ '^journal_[0-9a-f]{16}$'`,
    );
    const outdated = rows.filter((row) => !wanted.some(({ name }) => name === row.name));
    const missing = wanted.filter(({ name }) => !rows.some((row) => row.name === name));
    const statements = [
      ...outdated.map(({ name }) => `drop function ${name} cascade`),
      ...missing.flatMap((trigger) => trigger.statements),
    ];
    for (const statement of statements) await ctx.db.execute(sql.raw(statement));
  });
}
