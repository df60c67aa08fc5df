import { errors, hasCode, type FieldIssues } from '@rare/core/contract/errors';
import { declarationOf, filingOf } from '@rare/core/contract/records/kinds';
import { checkRecord, RECORDS_CHANGED, syncErrors } from '@rare/core/contract/records/sync';
import type { PushReply, PushResult, StampedRecord } from '@rare/core/contract/records/sync';
import { spaceErrors } from '@rare/core/contract/system';
import { DAY_MS } from '@rare/core/rules/local-time';
import { covers, mergeRecords } from '@rare/core/rules/records/merge';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { isoNow, perContext, type Context } from '../../context';
import { found, onViolation } from '../../db/results';
import { journalChanges } from '../../services/journal';
import { isDiskFull } from '../system/space.service';
import { bytesOf, recountBytes } from './quota';
import { STAMPED } from './records.service';
import { recordCounters, records } from './records.tables';

interface Stored {
  epoch: string;
  version: number;
  previousVersion: number;
  storedIds: string[];
}

/**
 * Stores what needs no merging in one statement: new ids, and whole records that are later than all
 * that is held. `fresh` reads before the lock is held, which is safe because stamps only grow: it
 * may let a loser through, and the upsert compares again. `merged` records replace what is held.
 */
const storeQuery = perContext(({ db }) => {
  const userId = sql`${sql.placeholder('userId')}::uuid`;
  const merged = sql`${sql.placeholder('merged')}::boolean`;
  const step = (name: string, query: SQL) => db.$with(name, {}).as(query);
  const fresh = step(
    'fresh',
    sql`select sent.*, held.id is null as is_new, row_number() over () as place
        from jsonb_to_recordset(${sql.placeholder('records')}::text::jsonb) as sent(
          id text, kind text, body jsonb, "updatedAt" timestamptz, "writeId" uuid, trace jsonb,
          day date)
        left join lateral (
          select id, updated_at from records where user_id = ${userId} and id = sent.id limit 1
        ) held on true
        where held.id is null or ${merged}
          or (sent.trace is null and sent."updatedAt" > held.updated_at)`,
  );
  const counter = step(
    'counter',
    sql`insert into record_counters as mine (user_id, version, record_count, bytes_pushed)
        select ${userId}, count(*), count(*) filter (where is_new), ${sql.placeholder('bytes')}::int
        from fresh
        on conflict (user_id) do update set
          version = mine.version + excluded.version,
          record_count = mine.record_count + excluded.record_count,
          bytes_pushed = mine.bytes_pushed + excluded.bytes_pushed
        returning epoch, version, version - (select count(*) from fresh) as previous`,
  );
  const stored = step(
    'stored',
    sql`insert into records as held
          (user_id, id, kind, body, updated_at, write_id, trace, version, day)
        select ${userId}, id, kind, body, "updatedAt", "writeId", trace, previous + place, day
        from fresh, counter
        on conflict (user_id, id) do update set
          kind = excluded.kind, body = excluded.body, updated_at = excluded.updated_at,
          write_id = excluded.write_id, trace = excluded.trace, version = excluded.version,
          day = excluded.day
        where ${merged} or (excluded.trace is null and excluded.updated_at > held.updated_at)
        returning id`,
  );
  return db
    .with(fresh, counter, stored)
    .select({
      epoch: sql<string>`epoch`,
      version: sql`version`.mapWith(Number),
      previousVersion: sql`previous`.mapWith(Number),
      storedIds: sql<string[]>`array_to_json(array(select id from stored))`,
    })
    .from(sql`counter`)
    .prepare('store_records');
});

function dayOf(record: StampedRecord): string | undefined {
  if (!record.body) return undefined;
  const byAge = declarationOf(record.kind)?.arrives === 'byAge';
  return byAge ? filingOf(record).time?.slice(0, 10) : '9999-12-31';
}

async function store(
  ctx: Context,
  userId: string,
  all: StampedRecord[],
  merged: boolean,
): Promise<Stored> {
  // Field by field, which is several times faster than spreading each of 500 records.
  const dated = all.map((record) => {
    const { id, kind, body, updatedAt, writeId, trace } = record;
    return { id, kind, body, updatedAt, writeId, trace, day: dayOf(record) };
  });
  const rows = await storeQuery(ctx)
    .execute({ userId, merged, bytes: merged ? 0 : bytesOf(all), records: JSON.stringify(dated) })
    .catch(
      onViolation({
        record_counters_within_limit: syncErrors.records_full,
        record_counters_within_bytes: errors.too_large,
        // The account was deleted while this request waited.
        record_counters_user_id_users_id_fk: errors.sign_in_required,
        records_user_id_users_id_fk: errors.sign_in_required,
      }),
    );
  return found(rows);
}

/** The first step of a push. Where there is no room, its deletions go in all the same, to make some. */
async function storeIfRoom(ctx: Context, userId: string, all: StampedRecord[]): Promise<Stored> {
  const deletions = all.filter(({ body }) => !body);
  if (deletions.length === all.length) return store(ctx, userId, all, false);
  try {
    if (isDiskFull(ctx)) throw spaceErrors.server_full();
    return await store(ctx, userId, all, false).catch(async (error: unknown) => {
      if (!hasCode(error, 'too_large')) throw error;
      await recountBytes(ctx, userId, all);
      return store(ctx, userId, all, false);
    });
  } catch (error) {
    const full = hasCode(error, 'server_full', 'records_full');
    if (full && deletions.length > 0) await pushRecords(ctx, userId, deletions);
    throw error;
  }
}

/** Merges with what is held, under the account's lock. A merge past a limit goes to `refusals`. */
function mergeAndStore(
  ctx: Context,
  userId: string,
  sent: Map<string, StampedRecord>,
  refusals: Map<string, FieldIssues>,
): Promise<Stored> {
  return ctx.transaction(async () => {
    const { db } = ctx;
    await db.select().from(recordCounters).where(eq(recordCounters.userId, userId)).for('update');
    const rows = await db
      .select(STAMPED)
      .from(records)
      .where(and(eq(records.userId, userId), inArray(records.id, [...sent.keys()])));
    const changed = rows.flatMap((held) => {
      const record = sent.get(held.id);
      if (!record || covers(held, record)) return [];
      const { value, fields } = checkRecord(mergeRecords(held, record));
      if (fields) refusals.set(held.id, fields);
      return value ?? [];
    });
    return store(ctx, userId, changed, true);
  });
}

function oneOfEach(all: StampedRecord[]): Map<string, StampedRecord> {
  const byId = new Map<string, StampedRecord>();
  for (const record of all) {
    const earlier = byId.get(record.id);
    byId.set(record.id, earlier ? mergeRecords(record, earlier) : record);
  }
  return byId;
}

function checkSent(input: unknown, latestMoment: string): ReturnType<typeof checkRecord> {
  const checked = checkRecord(input);
  const occurredAt = checked.value?.body?.occurredAt;
  const inFuture = typeof occurredAt === 'string' && occurredAt > latestMoment;
  return inFuture ? { fields: { 'body.occurredAt': 'in_future' } } : checked;
}

function nameByPlace(refusals: (FieldIssues | undefined)[]): FieldIssues {
  return Object.fromEntries(
    refusals.flatMap((fields, place) =>
      Object.entries(fields ?? {}).map(([path, issue]) => [`records.${place}.${path}`, issue]),
    ),
  );
}

/** Takes in each valid record's new writes, answers for each, and tells the account's devices. */
export async function pushRecords(
  ctx: Context,
  userId: string,
  sent: unknown[],
): Promise<PushReply> {
  // A phone's clock may run fast, and what it logs as "now" is still true.
  const latestMoment = isoNow(ctx, DAY_MS);
  const checked = sent.map((input) => checkSent(input, latestMoment));
  const valid = oneOfEach(checked.flatMap(({ value }) => value ?? []));
  if (valid.size === 0)
    throw errors.invalid_input(nameByPlace(checked.map(({ fields }) => fields)));

  const first = await storeIfRoom(ctx, userId, [...valid.values()]);
  const left = new Map(valid);
  for (const id of first.storedIds) left.delete(id);
  const refusals = new Map<string, FieldIssues>();
  const last = left.size > 0 ? await mergeAndStore(ctx, userId, left, refusals) : first;
  const { epoch, version } = last;
  // Another push may have come between the two steps, and its versions are not this one's.
  const { previousVersion } = last.previousVersion === first.version ? first : last;
  const stored = new Set([...first.storedIds, ...last.storedIds]);
  if ([...stored].some((id) => !valid.get(id)?.body)) await journalChanges(ctx);
  if (stored.size > 0) ctx.realtime.emitOften(`user:${userId}`, RECORDS_CHANGED, { version });

  const results = checked.map(({ value, fields }): PushResult => {
    if (!value || refusals.has(value.id))
      return { status: 'refused', fields: value ? refusals.get(value.id) : fields };
    const together = valid.get(value.id) ?? value;
    const isOutdone = together !== value && !together.trace;
    return { status: stored.has(value.id) && !isOutdone ? 'stored' : 'unchanged' };
  });
  return { epoch, version, previousVersion, results, serverTime: isoNow(ctx) };
}
