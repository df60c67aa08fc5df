import type { Page } from '@rare/core/contract/page';
import { OLDEST_RECORD_FORMAT, RECORD_FORMAT } from '@rare/core/contract/records/kinds';
import { FIRST_PULLED_DAYS, MAX_PAGE_BYTES, syncErrors } from '@rare/core/contract/records/sync';
import type { PullReply, StampedRecord } from '@rare/core/contract/records/sync';
import { DAY_MS } from '@rare/core/rules/local-time';
import { and, eq, gte, sql } from 'drizzle-orm';
import { isoNow, perContext, type Context } from '../../context';
import { keyset } from '../../db/keyset';
import { jsonRows, unplanned } from '../../db/prepared';
import { recordCounters, records } from './records.tables';

const { id, kind, body, updatedAt, writeId, trace, version, day } = records;
export const STAMPED = { id, kind, body, updatedAt, writeId, trace };

interface PageWanted {
  cursor?: string;
  limit: number;
}

/** A newer app's kinds and fields would be dropped here, so it keeps them until the server is updated. */
export function requireFormat(format: number): void {
  if (format < OLDEST_RECORD_FORMAT) throw syncErrors.app_outdated();
  if (format > RECORD_FORMAT) throw syncErrors.server_outdated();
}

const pullQuery = perContext(({ db }) => {
  const after = unplanned('after', 'bigint');
  const spanEnd = unplanned('spanEnd', 'bigint');
  const page = sql`lateral (
    select coalesce(min(version) filter (where total >= ${sql.raw(String(MAX_PAGE_BYTES))}), ${spanEnd}) as until
    from (select version, sum(bytes) over (order by version) as total from records
          where user_id = record_counters.user_id and version > ${after} and version <= ${spanEnd}) sizes
  ) page`;
  const until = sql`page.until`;
  const items = jsonRows<StampedRecord>(
    STAMPED,
    sql`from records where user_id = record_counters.user_id
        and records.version > ${after} and records.version <= ${until} order by records.version`,
  );
  return db
    .select({
      epoch: recordCounters.epoch,
      version: recordCounters.version,
      items,
      until: sql`${until}`.mapWith(Number),
    })
    .from(recordCounters)
    .innerJoin(page, sql`true`)
    .where(eq(recordCounters.userId, sql.placeholder('userId')))
    .prepare('pull_records');
});

/**
 * The records stored after a version. A page is a span of `limit` versions, so its cost has a
 * bound whatever the planner believes of the table. Rewritten records leave gaps in it, and large
 * ones end it early.
 */
export async function pullRecords(
  ctx: Context,
  userId: string,
  { cursor = '0', limit }: PageWanted,
): Promise<PullReply> {
  const after = Number(cursor);
  const [{ until, ...head } = { epoch: null, version: 0, items: [], until: 0 }] = await pullQuery(
    ctx,
  ).execute({ userId, after, spanEnd: after + limit });
  const nextCursor = until < head.version ? String(until) : null;
  for (const record of head.items) record.trace ??= undefined;
  return { ...head, nextCursor, serverTime: isoNow(ctx) };
}

/** A dose's id begins with its medication's and goes on with its date, so the key finds it. */
async function lastTakenDoses(
  ctx: Context,
  userId: string,
  medicationIds: string[],
): Promise<StampedRecord[]> {
  if (medicationIds.length === 0) return [];
  const lastIds = sql`array(
    select (select dose.id from records dose
            where dose.user_id = ${userId} and dose.id > medication || ':0'
              and dose.id < medication || ':9' and dose.body ->> 'state' = 'taken'
            order by dose.id desc limit 1)
    from jsonb_array_elements_text(${JSON.stringify(medicationIds)}::text::jsonb) as medication)`;
  return ctx.db
    .select(STAMPED)
    .from(records)
    .where(and(eq(records.userId, userId), sql`${id} = any(${lastIds})`));
}

/**
 * What today's screens and reminders need: everything but old doses, old entries and deletions.
 * Each medication brings its last taken dose however old, since that can place the next one.
 */
export async function currentRecords(
  ctx: Context,
  userId: string,
  query: PageWanted,
): Promise<Page<StampedRecord>> {
  const since = isoNow(ctx, -FIRST_PULLED_DAYS * DAY_MS).slice(0, 10);
  const current = and(eq(records.userId, userId), gte(day, since));
  const sizes = await keyset([day, version], query).rows(
    ctx.db.select({ bytes: records.bytes }).from(records),
    current,
  );
  let total = 0;
  const fitting = sizes.findIndex(({ bytes }) => (total += bytes) >= MAX_PAGE_BYTES) + 1;
  const limit = Math.min(query.limit, fitting || Infinity);
  const paging = keyset([day, version], { ...query, limit });
  const rows = await paging.rows(
    ctx.db.select({ ...STAMPED, day, version }).from(records),
    current,
  );
  const { items, nextCursor } = paging.page(rows, (row) => [row.day ?? since, row.version]);
  const medicationIds = items.filter((row) => row.kind === 'medication').map((row) => row.id);
  return { items: [...items, ...(await lastTakenDoses(ctx, userId, medicationIds))], nextCursor };
}

/** Call it after restoring a backup. Every phone then pushes all it has and pulls from the start. */
export async function startNewEpoch(ctx: Context): Promise<void> {
  await ctx.db.update(recordCounters).set({ epoch: sql`gen_random_uuid()` });
}
