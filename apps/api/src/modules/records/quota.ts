import { MAX_RECORDS_BYTES, syncErrors } from '@rare/core/contract/records/sync';
import type { StampedRecord } from '@rare/core/contract/records/sync';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../db/results';
import { recordCounters, records } from './records.tables';

const CEILING_BYTES = MAX_RECORDS_BYTES * 1.1;

/** Deletions weigh nothing, so they always go in. */
export function bytesOf(sent: StampedRecord[]): number {
  const contents = sent.flatMap(({ body, trace }) => (body ? [body, trace ?? 0] : []));
  return contents.length === 0 ? 0 : Buffer.byteLength(JSON.stringify(contents));
}

/**
 * For a push that has met the limit of `bytesPushed`: measures what the account holds, and makes
 * room for the push in that count. A full account may still send what does not make it larger.
 */
export async function recountBytes(
  ctx: Context,
  userId: string,
  sent: StampedRecord[],
): Promise<void> {
  const resent = inArray(
    records.id,
    sent.map(({ id }) => id),
  );
  const { held, replaced } = found(
    await ctx.db
      .select({
        held: sql`coalesce(sum(${records.bytes}), 0)`.mapWith(Number),
        replaced: sql`coalesce(sum(${records.bytes}) filter (where ${resent}), 0)`.mapWith(Number),
      })
      .from(records)
      .where(eq(records.userId, userId)),
  );
  const bytes = bytesOf(sent);
  const growth = bytes - replaced;
  // A push that only seems to replace records, since theirs are the later stamps, meets the ceiling.
  const limit = growth > 0 ? MAX_RECORDS_BYTES : CEILING_BYTES;
  if (held + Math.max(growth, 0) > limit) throw syncErrors.records_full();
  await ctx.db
    .update(recordCounters)
    .set({ bytesPushed: Math.min(held, MAX_RECORDS_BYTES - bytes) })
    .where(eq(recordCounters.userId, userId));
}
