import { errors, type FieldIssues } from '@rare/core/contract/errors';
import { checkRecord, syncErrors } from '@rare/core/contract/records/sync';
import type { PushReply, PushResult, StampedRecord } from '@rare/core/contract/records/sync';
import { DAY_MS } from '@rare/core/rules/local-time';
import { isNewer } from '@rare/core/rules/records/stamp';
import { sql, type SQL } from 'drizzle-orm';
import { isoNow, perContext, type Context } from '../../context';
import { found, onViolation } from '../../db/results';

/**
 * One statement, and so one transaction. `fresh` reads before the lock is held, which is safe
 * because stamps only grow: it may let a loser through, and the upsert compares again.
 */
const storeQuery = perContext(({ db }) => {
  const userId = sql`${sql.placeholder('userId')}::uuid`;
  const step = (name: string, query: SQL) => db.$with(name, {}).as(query);
  const fresh = step(
    'fresh',
    sql`select sent.*, held.id is null as is_new, row_number() over () as place
        from jsonb_to_recordset(${sql.placeholder('records')}::text::jsonb)
          as sent(id text, kind text, body jsonb, "updatedAt" timestamptz, "writeId" uuid)
        left join lateral (
          select id, updated_at, write_id from records
          where user_id = ${userId} and id = sent.id limit 1
        ) held on true
        where held.id is null
          or (sent."updatedAt", sent."writeId") > (held.updated_at, held.write_id)`,
  );
  const counter = step(
    'counter',
    sql`insert into record_counters as mine (user_id, version, record_count)
        select ${userId}, count(*), count(*) filter (where is_new) from fresh
        on conflict (user_id) do update set
          version = mine.version + excluded.version,
          record_count = mine.record_count + excluded.record_count
        returning epoch, version, version - (select count(*) from fresh) as previous`,
  );
  const stored = step(
    'stored',
    sql`insert into records as held (user_id, id, kind, body, updated_at, write_id, version, day)
        select ${userId}, id, kind, body, "updatedAt", "writeId", previous + place,
          case when body is null then null
               when kind = 'dose' then (body ->> 'date')::date
               when kind = 'symptomEntry' then left(body ->> 'occurredAt', 10)::date
               else date '9999-12-31' end
        from fresh, counter
        on conflict (user_id, id) do update set
          kind = excluded.kind, body = excluded.body, updated_at = excluded.updated_at,
          write_id = excluded.write_id, version = excluded.version, day = excluded.day
        where (excluded.updated_at, excluded.write_id) > (held.updated_at, held.write_id)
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

function latestOfEach(records: StampedRecord[]): Map<string, StampedRecord> {
  const latest = new Map<string, StampedRecord>();
  for (const record of records) {
    const rival = latest.get(record.id);
    if (!rival || isNewer(record, rival)) latest.set(record.id, record);
  }
  return latest;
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

/** Stores each valid record whose stamp is greater than the one held, and answers for each. */
export async function pushRecords(
  ctx: Context,
  userId: string,
  sent: unknown[],
): Promise<PushReply> {
  // A phone's clock may run fast, and what it logs as "now" is still true.
  const latestMoment = isoNow(ctx, DAY_MS);
  const checked = sent.map((input) => checkSent(input, latestMoment));
  const latest = latestOfEach(checked.flatMap(({ value }) => value ?? []));
  if (latest.size === 0)
    throw errors.invalid_input(nameByPlace(checked.map(({ fields }) => fields)));

  const rows = await storeQuery(ctx)
    .execute({ userId, records: JSON.stringify([...latest.values()]) })
    .catch(
      onViolation({
        record_counters_within_limit: syncErrors.records_full,
        // The account was deleted while this request waited.
        record_counters_user_id_users_id_fk: errors.sign_in_required,
        records_user_id_users_id_fk: errors.sign_in_required,
      }),
    );
  const { storedIds, ...position } = found(rows);
  const stored = new Set(storedIds);
  const results = checked.map(({ value, fields }): PushResult => {
    if (!value) return { status: 'refused', fields };
    const won = stored.has(value.id) && latest.get(value.id) === value;
    return { status: won ? 'stored' : 'unchanged' };
  });
  return { ...position, results, serverTime: isoNow(ctx) };
}
