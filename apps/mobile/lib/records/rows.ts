import { filingOf, isKnownKind } from '@rare/core/contract/records/kinds';
import type { RecordKind, Saved } from '@rare/core/contract/records/kinds';
import type { StampedRecord } from '@rare/core/contract/records/sync';
import { rivalsOf } from '@rare/core/rules/records/rivals';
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
  /** The symptom entry that a dose was given for. */
  entryId?: string;
  /** From this on, and before that: days for doses, ISO moments for visits, entries and refills. */
  from?: string;
  before?: string;
  /** Only doses with something written on them. */
  noted?: true;
  newestFirst?: boolean;
  limit?: number;
}

const ROWS_AT_ONCE = 2000;

function toRow(record: StampedRecord): unknown[] {
  const { id, kind, body, updatedAt, writeId, trace } = record;
  const { parentId, time } = filingOf(record);
  const isUnsettled = trace?.kept !== undefined || rivalsOf(record).length > 0;
  return [id, kind, parentId, time, body, updatedAt, writeId, trace, Number(isUnsettled)];
}

/** Stores records as they are, replacing any with the same id. */
export async function putRows(
  sql: Sql,
  account: string,
  records: StampedRecord[],
  pending: boolean,
): Promise<void> {
  for (let start = 0; start < records.length; start += ROWS_AT_ONCE) {
    const rows = records.slice(start, start + ROWS_AT_ONCE).map(toRow);
    await sql.runAsync(
      `insert or replace into records
         (account, pending, id, kind, subject, at, body, updated_at, write_id, trace, unsettled)
       select ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
         value ->> 6, value ->> 7, value ->> 8
       from json_each(?)`,
      [account, Number(pending), JSON.stringify(rows)],
    );
  }
}

export const STAMPED_COLUMNS =
  'id, kind, body, trace, updated_at as updatedAt, write_id as writeId';
export type StampedRow = Omit<StampedRecord, 'body' | 'trace'> & {
  body: string | null;
  trace: string | null;
};

export function toStamped(row: StampedRow): StampedRecord {
  const { id, kind, updatedAt, writeId, body, trace } = row;
  const record = { id, kind, updatedAt, writeId, body: body === null ? null : JSON.parse(body) };
  return trace === null ? record : { ...record, trace: JSON.parse(trace) };
}

/** The records with these ids, deleted ones too. */
export async function heldRecords(
  sql: Sql,
  account: string,
  ids: string[],
): Promise<StampedRecord[]> {
  const rows = await sql.getAllAsync<StampedRow>(
    `select ${STAMPED_COLUMNS} from records
     where account = ? and id in (select value from json_each(?))`,
    [account, JSON.stringify(ids)],
  );
  return rows.map(toStamped);
}

/** The kinds among these records that this app can show. */
export function kindsOf(records: { kind: string }[]): RecordKind[] {
  return [...new Set(records.map(({ kind }) => kind))].filter(isKnownKind);
}

export const LOCAL_COLUMNS = 'id, body, updated_at as updatedAt, pending, refused';
export interface LocalRow {
  id: string;
  body: string;
  updatedAt: string;
  pending: number;
  refused: string | null;
}

export function toLocal<Kind extends RecordKind>({ body, pending, ...row }: LocalRow): Local<Kind> {
  return { ...JSON.parse(body), ...row, pending: pending === 1 };
}

const CONDITIONS = {
  id: 'id = ?',
  subject: 'subject = ?',
  personId: `body ->> 'personId' is ?`,
  entryId: `body ->> 'entryId' = ?`,
  from: 'at >= ?',
  before: 'at < ?',
  noted: `? and coalesce(body ->> 'note', body ->> 'reason', body ->> 'lot', body ->> 'site') notnull`,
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
  const rows = await sql.getAllAsync<LocalRow>(
    `select ${LOCAL_COLUMNS} from records
     where account = ? and kind = ? and body is not null
       ${given.map((name) => `and ${CONDITIONS[name]}`).join(' ')}
     order by at ${filter.newestFirst ? 'desc' : 'asc'} limit ?`,
    [account, kind, ...given.map((name) => filter[name] ?? null), filter.limit ?? -1],
  );
  return rows.map(toLocal<Kind>);
}
