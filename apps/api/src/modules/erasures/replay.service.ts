// After a restore: does again what the journal holds and the backup does not.
import { sql, type SQL } from 'drizzle-orm';
import { outageOf } from '../../config/outage';
import type { Context } from '../../context';
import type { Connection } from '../../db/driver';
import { raceLost } from '../../db/results';
import { eraseAccountsAgain } from '../accounts/restoring.service';
import { revokeSharesAgain } from '../shares/shares.service';
import { mergeErasures, type Erasure } from '../../services/erasures';
import { readLog } from '../../services/erasures-log';
import { changeQueue, type Change } from '../../services/erasures.tables';
import { entriesIn, seal, storeEntries, unseal } from '../../services/journal';
import type { Entry, Queued } from '../../services/journal';
import type { Row } from './rule';
import { anchorOf, digestSql, journalledTables, REPLAYING, type Journalled } from './triggers';

/** What a database knows to have been deleted, withdrawn or revoked. */
export interface Memory {
  erasures: Erasure[];
  entries: Entry[];
}

/** The counts are by the rules' names for each kind of change. */
export interface Replayed {
  repeated: Record<string, number>;
  notRepeated: Record<string, number>;
  logFound: boolean;
}

/** Reads a database that is about to be replaced, whichever release made it. */
export async function readMemory(connection: Connection): Promise<Memory> {
  const select = async <T>(statement: string): Promise<T[]> =>
    ((await connection.query(statement)) as { rows: T[] }).rows;
  const erasures = await select<Erasure>('select kind, digest from erasures');
  const hasJournal = await select(`select where to_regclass('sealed_changes') is not null`);
  if (hasJournal.length === 0) return { erasures, entries: [] };
  const shared = 'id, seq::float8 as seq, table_name as "tableName"';
  const sealed = await select<Entry>(`select ${shared}, digest, sealed from sealed_changes`);
  const queued = await select<Queued>(`select ${shared}, anchor, change from change_queue`);
  return { erasures, entries: [...sealed, ...queued.map(seal)] };
}

/** Adds entries to the restored journal, and gives those that it lacked, oldest first. */
async function adopt(ctx: Context, entries: Entry[]): Promise<Entry[]> {
  // What was still queued in the backup has been done there already.
  await storeEntries(ctx, (await ctx.db.select().from(changeQueue)).map(seal));
  const added = await storeEntries(ctx, entries);
  // The counter went back with the backup, and later changes must still sort after these.
  await ctx.db.execute(sql`
    select setval(pg_get_serial_sequence('change_queue', 'seq'), max(seq))
    from (select seq from sealed_changes union all select seq from change_queue) known`);
  return added;
}

/** The last change of each aspect of each restored row. Other rows' entries stay shut. */
async function openLatest(ctx: Context, { table, key, added }: Journalled, entries: Entry[]) {
  const anchor = added ? anchorOf('users', ['id']) : anchorOf(table, key);
  const digest = sql.raw(digestSql(anchor));
  const digests = JSON.stringify(entries.map((entry) => entry.digest));
  const { rows } = await ctx.db.execute<{ digest: string; anchor: string }>(sql`
    select ${digest} as digest, ${sql.raw(anchor)} as anchor from ${sql.raw(added ? 'users' : table)}
    where ${digest} in (select jsonb_array_elements_text(${digests}::text::jsonb))`);
  const anchors = new Map(rows.map((row) => [row.digest, row.anchor]));
  const latest = new Map<string, Change>();
  let damaged = 0;
  for (const entry of entries) {
    const known = anchors.get(entry.digest);
    const change = known ? unseal(entry, known) : undefined;
    if (known && !change) damaged++;
    if (!change) continue;
    const subject = JSON.stringify([change.key, change.aspect]);
    latest.delete(subject);
    latest.set(subject, change);
  }
  // Deletions go first, since what was done to a row before it went no longer matters.
  const changes = [...latest.values()].sort((a, b) => Number(!b.values) - Number(!a.values));
  return { changes, damaged };
}

/** Statements about the row that a change names, with the change's values in their columns' types. */
function rowStatements({ table, key }: Journalled, change: Change) {
  const name = sql.identifier(table);
  const json = JSON.stringify({ ...change.values, ...change.key });
  const given = sql`jsonb_populate_record(null::${name}, ${json}::text::jsonb) given`;
  const list = (row: string, columns: string[]): SQL =>
    sql.join(
      columns.map((column) => sql`${sql.raw(row)}${sql.identifier(column)}`),
      sql`, `,
    );
  const match = sql`(${list('held.', key)}) = (${list('given.', key)})`;
  const columns = Object.keys(change.values ?? {});
  return {
    read: sql`select to_jsonb(held) as row from ${name} held, ${given} where ${match}`,
    remove: sql`delete from ${name} held using ${given} where ${match} returning 1`,
    add: sql`insert into ${name} (${list('', columns)}) select ${list('', columns)} from ${given}`,
    set: sql`update ${name} held set (${list('', columns)}) = row(${list('given.', columns)})
      from ${given} where ${match}
        and row(${list('held.', columns)}) is distinct from row(${list('given.', columns)})
      returning 1`,
  };
}

type Outcome = 'repeated' | 'notRepeated' | undefined;

async function repeat(ctx: Context, rule: Journalled, change: Change): Promise<Outcome> {
  const { read, remove, add, set } = rowStatements(rule, change);
  const changed = async (statement: SQL): Promise<Outcome> =>
    (await ctx.db.execute(statement)).rows.length > 0 ? 'repeated' : undefined;
  const { key, values } = change;
  if (!values) {
    if (rule.comesBack) return 'notRepeated';
    if (key.id) await ctx.db.execute(sql`delete from notifications where target_id = ${key.id}`);
    return changed(remove);
  }
  const row = (await ctx.db.execute<{ row: Row }>(read)).rows[0]?.row;
  if (change.aspect === 'row') {
    if (!rule.added) return undefined;
    return changed(row ? set : sql`${add} returning 1`);
  }
  const aspect = rule.aspects?.[change.aspect];
  if (!row || !aspect || aspect.applies?.(row, values) === false) return undefined;
  if (aspect.withheld) return 'notRepeated';
  if (!aspect.redo) return changed(set);
  await aspect.redo(ctx, row, values);
  return 'repeated';
}

/** One change that no longer fits, such as a nickname that is now taken, does not stop the rest. */
async function tryToRepeat(ctx: Context, rule: Journalled, change: Change): Promise<Outcome> {
  await ctx.db.execute(sql`savepoint change`);
  const outcome = await repeat(ctx, rule, change).catch(
    async (error: unknown): Promise<Outcome> => {
      if (outageOf(error)) throw error;
      await ctx.db.execute(sql`rollback to savepoint change`);
      // Such as a block of a member who joined after the backup.
      return raceLost(error) === 'row_gone' ? undefined : 'notRepeated';
    },
  );
  await ctx.db.execute(sql`release savepoint change`);
  return outcome;
}

function nameOf(
  { table, deleted, added, aspects }: Journalled,
  { aspect, values }: Change,
): string {
  return aspects?.[aspect]?.says ?? (values ? added?.says : deleted) ?? table;
}

/** Runs in the restore's transaction, with what the replaced database remembered. */
export async function replayErasures(ctx: Context, replaced: Memory): Promise<Replayed> {
  const log = await readLog(ctx);
  const report: Replayed = { repeated: {}, notRepeated: {}, logFound: log !== undefined };
  const count = (outcome: Outcome, name: string, times = 1): void => {
    if (outcome && times > 0) report[outcome][name] = (report[outcome][name] ?? 0) + times;
  };
  await ctx.db.execute(sql`select set_config(${REPLAYING}, 'on', true)`);
  await mergeErasures(ctx, replaced.erasures, log ?? '');
  count('repeated', 'accounts deleted', await eraseAccountsAgain(ctx));
  count('repeated', 'shares revoked', await revokeSharesAgain(ctx));

  const later = await adopt(ctx, [...replaced.entries, ...entriesIn(log ?? '')]);
  for (const rule of await journalledTables(ctx)) {
    const entries = later.filter(({ tableName }) => tableName === rule.table);
    if (entries.length === 0) continue;
    const { changes, damaged } = await openLatest(ctx, rule, entries);
    count('notRepeated', 'damaged lines of erasures.log', damaged);
    for (const change of changes) {
      const outcome = await tryToRepeat(ctx, rule, change);
      if (outcome === 'repeated') await rule.follow?.(ctx, change.key);
      count(outcome, nameOf(rule, change));
    }
    if (changes.length === 0) continue;
    for (const statement of rule.afterwards ?? []) await ctx.db.execute(sql.raw(statement));
  }
  return report;
}
