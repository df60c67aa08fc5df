import { RECORD_BODIES, type RecordKind } from '@rare/core/contract/records/kinds';
import type { RecordWrite, Saved } from '@rare/core/contract/records/kinds';
import type { StampedRecord } from '@rare/core/contract/records/sync';
import { validated } from '@rare/core/contract/validate';
import { isNewer, nextUpdatedAt, type Stamp } from '@rare/core/rules/records/stamp';
import { newId } from '../ids';
import type { Sql } from './database';

/** A record on this device. `pending` until the server has it; `refused` if it would not take it. */
export type Local<Kind extends RecordKind> = Saved<Kind> & {
  updatedAt: string;
  pending: boolean;
  refused: string | null;
};

export interface RecordFilter {
  id?: string;
  /** The medication of a schedule, dose or refill; the symptom of an entry. */
  subject?: string;
  /** Null for the member's own. Doses, schedules and refills have their medication's person. */
  personId?: string | null;
  /** From this on, and before that: days for doses, ISO moments for visits, entries and refills. */
  from?: string;
  before?: string;
  newestFirst?: boolean;
  limit?: number;
}

/** Stores records as they are, replacing any with the same id. */
async function putRows(
  sql: Sql,
  account: string,
  records: StampedRecord[],
  pending: boolean,
): Promise<void> {
  await sql.runAsync(
    `insert or replace into records
       (account, id, kind, subject, at, body, updated_at, write_id, pending)
     select ?, value ->> 'id', value ->> 'kind',
       coalesce(value ->> '$.body.medicationId', value ->> '$.body.symptomId'),
       coalesce(value ->> '$.body.date', value ->> '$.body.occurredAt', value ->> '$.body.at'),
       value ->> 'body', value ->> 'updatedAt', value ->> 'writeId', ?
     from json_each(?)`,
    [account, Number(pending), JSON.stringify(records)],
  );
}

async function stampsOf(sql: Sql, account: string, ids: string[]): Promise<Map<string, Stamp>> {
  const rows = await sql.getAllAsync<Stamp & { id: string }>(
    `select id, updated_at as updatedAt, write_id as writeId from records
     where account = ? and id in (select value from json_each(?))`,
    [account, JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/** Stores those records whose stamps are greater than the ones here, and returns them. */
export async function mergeRows(
  sql: Sql,
  account: string,
  records: StampedRecord[],
  pending: boolean,
): Promise<StampedRecord[]> {
  const stamps = await stampsOf(
    sql,
    account,
    records.map(({ id }) => id),
  );
  const newer = records.filter((record) => {
    const held = stamps.get(record.id);
    if (held && !isNewer(record, held)) return false;
    stamps.set(record.id, record);
    return true;
  });
  if (newer.length > 0) await putRows(sql, account, newer, pending);
  return newer;
}

export const STAMPED_COLUMNS = 'id, kind, body, updated_at as updatedAt, write_id as writeId';
export type StampedRow = Omit<StampedRecord, 'body'> & { body: string | null };

export function toStamped({ id, kind, body, updatedAt, writeId }: StampedRow): StampedRecord {
  return { id, kind, updatedAt, writeId, body: body === null ? null : JSON.parse(body) };
}

export function kindsOf(records: { kind: RecordKind }[]): RecordKind[] {
  return [...new Set(records.map(({ kind }) => kind))];
}

/** Validates, stamps and stores the member's own writes. */
export async function writeRows(
  sql: Sql,
  account: string,
  writes: RecordWrite[],
  nowMs: number,
): Promise<void> {
  const state = await sql.getFirstAsync<{ clock_offset: number }>(
    'select clock_offset from sync_state where account = ?',
    [account],
  );
  const stamps = await stampsOf(
    sql,
    account,
    writes.map(({ id }) => id),
  );
  const records = writes.map(({ id, kind, body }) => ({
    id,
    kind,
    body: body && validated(RECORD_BODIES[kind], body),
    updatedAt: nextUpdatedAt(nowMs + (state?.clock_offset ?? 0), stamps.get(id)?.updatedAt),
    writeId: newId(),
  }));
  await putRows(sql, account, records, true);
}

const CONDITIONS = {
  id: 'id = ?',
  subject: 'subject = ?',
  personId: `body ->> 'personId' is ?`,
  from: 'at >= ?',
  before: 'at < ?',
} as const;

export async function selectRows<Kind extends RecordKind>(
  sql: Sql,
  account: string,
  kind: Kind,
  filter: RecordFilter,
): Promise<Local<Kind>[]> {
  const given = (Object.keys(CONDITIONS) as (keyof typeof CONDITIONS)[]).filter(
    (name) => filter[name] !== undefined,
  );
  const rows = await sql.getAllAsync<{
    id: string;
    body: string;
    updatedAt: string;
    pending: number;
    refused: string | null;
  }>(
    `select id, body, updated_at as updatedAt, pending, refused from records
     where account = ? and kind = ? and body is not null
       ${given.map((name) => `and ${CONDITIONS[name]}`).join(' ')}
     order by at ${filter.newestFirst ? 'desc' : 'asc'} limit ?`,
    [account, kind, ...given.map((name) => filter[name] ?? null), filter.limit ?? -1],
  );
  return rows.map(({ body, pending, ...row }) => ({
    ...JSON.parse(body),
    ...row,
    pending: pending === 1,
  }));
}
