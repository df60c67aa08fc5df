// The journal of what a restore must repeat. An entry can be read only with the id of the row that
// it is about, so once that row is gone, only a backup that still holds it can open the entry.
import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import { asc, inArray } from 'drizzle-orm';
import { outageOf } from '../config/outage';
import type { Context } from '../context';
import { appendToLog, digestOf } from './erasures';
import { changeQueue, sealedChanges, type Change } from './erasures.tables';

export type Entry = typeof sealedChanges.$inferSelect;
export type Queued = typeof changeQueue.$inferSelect;

const CHUNK = 1000;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const keyOf = (anchor: string): Buffer => hash('sha256', `seal ${anchor}`, 'buffer');

export function seal({ id, seq, tableName, anchor, change }: Queued): Entry {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', keyOf(anchor), nonce);
  const text = [cipher.update(JSON.stringify(change)), cipher.final()];
  const sealed = Buffer.concat([nonce, ...text, cipher.getAuthTag()]).toString('base64url');
  return { id, seq, tableName, digest: digestOf(anchor), sealed };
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

async function sealChunk(ctx: Context): Promise<void> {
  const waiting = ctx.db.select().from(changeQueue).orderBy(asc(changeQueue.seq)).limit(CHUNK);
  const entries = (await waiting.for('update')).map(seal);
  if (entries.length === 0) return;
  const ids = entries.map(({ id }) => id);
  await ctx.db.insert(sealedChanges).values(entries).onConflictDoNothing();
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
    while ((await next.execute()).length > 0) await ctx.transaction(() => sealChunk(ctx));
  } catch (err) {
    ctx.log.error({ err }, outageOf(err) ?? 'erasures.log was not written');
  }
}
