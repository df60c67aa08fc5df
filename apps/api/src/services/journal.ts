// The journal of what a restore must repeat. An entry can be read only with the id of the row that
// it is about, so once that row is gone, only a backup that still holds it can open the entry.
import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import { errors } from '@rare/core/contract/errors';
import { asc, getTableName, inArray, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { outageOf } from '../config/outage';
import type { Context } from '../context';
import { digestOf } from './erasures';
import { appendToLog, compactLog } from './erasures-log';
import { changeQueue, sealedChanges, type Change } from './erasures.tables';

export type Entry = typeof sealedChanges.$inferSelect;
export type Queued = typeof changeQueue.$inferSelect;

const CHUNK = 1000;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const keyOf = (anchor: string): Buffer => hash('sha256', `seal ${anchor}`, 'buffer');

function entryIdOf({ tableName, anchor, change }: Queued): string {
  const subject = hash('sha256', JSON.stringify([tableName, anchor, change.key, change.aspect]));
  return subject.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

export function seal(queued: Queued): Entry {
  const { seq, tableName, anchor, change } = queued;
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', keyOf(anchor), nonce);
  const text = [cipher.update(JSON.stringify(change)), cipher.final()];
  const sealed = Buffer.concat([nonce, ...text, cipher.getAuthTag()]).toString('base64url');
  return { id: entryIdOf(queued), seq, tableName, digest: digestOf(anchor), sealed };
}

/** Undefined for an entry that has been damaged. */
export function unseal({ sealed }: Entry, anchor: string): Change | undefined {
  const bytes = Buffer.from(sealed, 'base64url');
  try {
    const cipher = createDecipheriv('aes-256-gcm', keyOf(anchor), bytes.subarray(0, NONCE_BYTES));
    cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const text = [cipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), cipher.final()];
    return JSON.parse(Buffer.concat(text).toString());
  } catch {
    return undefined;
  }
}

/** The semicolon shows that a line is whole, though a power cut may have torn the one before. */
const lineOf = ({ id, seq, tableName, digest, sealed }: Entry): string =>
  `change ${id} ${seq} ${tableName}:${digest} ${sealed};\n`;

export function entriesIn(log: string): Entry[] {
  const lines = log.matchAll(/change ([\da-f-]{36}) (\d+) (\w+):([\da-f]{64}) ([\w-]+);/g);
  return [...lines].map(([, id = '', seq, tableName = '', digest = '', sealed = '']) => ({
    id,
    seq: Number(seq),
    tableName,
    digest,
    sealed,
  }));
}

/** Keeps the latest entry of each id. Gives those that the journal lacked, oldest first. */
export async function storeEntries(ctx: Context, entries: Entry[]): Promise<Entry[]> {
  const bySeq = (a: Entry, b: Entry): number => a.seq - b.seq;
  const latest = [...new Map([...entries].sort(bySeq).map((one) => [one.id, one])).values()];
  const stored: Entry[] = [];
  for (let from = 0; from < latest.length; from += CHUNK) {
    const upsert = ctx.db
      .insert(sealedChanges)
      .values(latest.slice(from, from + CHUNK))
      .onConflictDoUpdate({
        target: sealedChanges.id,
        set: { seq: sql`excluded.seq`, sealed: sql`excluded.sealed` },
        setWhere: sql`excluded.seq > ${sealedChanges.seq}`,
      });
    stored.push(...(await upsert.returning()));
  }
  return stored.sort(bySeq);
}

async function sealChunk(ctx: Context): Promise<void> {
  const waiting = ctx.db.select().from(changeQueue).orderBy(asc(changeQueue.seq)).limit(CHUNK);
  const queued = await waiting.for('update');
  if (queued.length === 0) return;
  const entries = queued.map(seal);
  const ids = queued.map(({ id }) => id);
  await storeEntries(ctx, entries);
  await ctx.db.delete(changeQueue).where(inArray(changeQueue.id, ids));
  await appendToLog(ctx, entries.map(lineOf).join(''));
}

/**
 * Moves what the triggers have queued to the journal and its copy in `erasures.log`. Call it after
 * a write has committed. What cannot be moved now stays queued, so a failure is only logged.
 */
export async function journalChanges(ctx: Context): Promise<void> {
  const next = ctx.db.select({ id: changeQueue.id }).from(changeQueue).limit(1);
  try {
    while ((await next.execute()).length > 0) {
      await ctx.transaction(() => sealChunk(ctx));
      await compactLog(ctx);
    }
  } catch (err) {
    ctx.log.error({ err }, outageOf(err) ?? 'erasures.log was not written');
  }
}

/**
 * For a row that has just been inserted under its sender's id. If the journal knows that id, the row
 * had been deleted, and this is a late retry of its creation.
 */
export async function requireNeverDeleted(ctx: Context, table: PgTable, id: string): Promise<void> {
  const name = getTableName(table);
  const anchor = `["${id.toLowerCase()}"]`;
  const { rows } = await ctx.db.execute(sql`
    select 1 from ${changeQueue} where table_name = ${name} and anchor = ${anchor} union all
    select 1 from ${sealedChanges} where table_name = ${name} and digest = ${digestOf(anchor)}`);
  if (rows.length > 0) throw errors.id_taken();
}
