// What the phone's database remembers about sync: where it stands, and what it has yet to send.
import type { FieldIssues } from '@rare/core/contract/errors';
import { isKnownKind, type RecordKind } from '@rare/core/contract/records/kinds';
import { MAX_PUSH_RECORDS, type StampedRecord } from '@rare/core/contract/records/sync';
import type { Sql } from '../records/database';
import { STAMPED_COLUMNS, toStamped, type StampedRow } from '../records/rows';

/** Keeps a push small enough for a poor connection to finish it. */
const MAX_BATCH_CHARACTERS = 200_000;
const UNSENT = 'records indexed by records_pending where account = ? and pending = 1';

export interface Position {
  epoch: string | null;
  /** Every record that the server stored up to this version is here. */
  version: number;
  /** The server is known to have more. */
  behind: boolean;
  /** What to add to this device's clock to get the server's, in milliseconds. */
  clockOffset: number;
}

export async function readPosition(sql: Sql, account: string): Promise<Position> {
  const row = await sql.getFirstAsync<Omit<Position, 'behind'> & { behind: number }>(
    'select epoch, version, behind, clock_offset as clockOffset from sync_state where account = ?',
    [account],
  );
  return { epoch: null, version: 0, clockOffset: 0, ...row, behind: row?.behind === 1 };
}

export async function savePosition(sql: Sql, account: string, position: Position): Promise<void> {
  await sql.runAsync(
    `insert into sync_state (account, epoch, version, behind, clock_offset)
     values (?1, ?2, ?3, ?4, ?5)
     on conflict (account) do update set epoch = ?2, version = ?3, behind = ?4, clock_offset = ?5`,
    [account, position.epoch, position.version, Number(position.behind), position.clockOffset],
  );
}

/** The next records to push, oldest write first. Refused ones wait for the member. */
export async function nextBatch(sql: Sql, account: string): Promise<StampedRecord[]> {
  const rows = await sql.getAllAsync<StampedRow>(
    `select ${STAMPED_COLUMNS} from ${UNSENT} and refused is null order by rowid limit ?`,
    [account, MAX_PUSH_RECORDS],
  );
  let characters = 0;
  const fits = (row: StampedRow, place: number): boolean =>
    (characters += (row.body?.length ?? 0) + (row.trace?.length ?? 0)) <= MAX_BATCH_CHARACTERS ||
    place === 0;
  return rows.filter(fits).map(toStamped);
}

/** Marks each record as sent or refused, unless it was written again while the push was away. */
export async function markAnswered(
  sql: Sql,
  account: string,
  batch: StampedRecord[],
  refusals: (FieldIssues | undefined)[],
): Promise<void> {
  const answers = batch.map(({ id, writeId, trace }, place) => [
    id,
    writeId,
    refusals[place] ?? null,
    trace?.seen,
  ]);
  // The cross join makes SQLite walk the answers and look each record up, not the reverse.
  await sql.runAsync(
    `update records set pending = answer.refused is not null, refused = answer.refused
     from (select sent.rowid as place, value ->> 2 as refused
           from json_each(?) cross join records as sent
           where sent.account = ? and sent.id = value ->> 0 and sent.write_id = value ->> 1
             and sent.trace ->> 'seen' is value ->> 3
           limit -1) as answer
     where records.rowid = answer.place`,
    [JSON.stringify(answers), account],
  );
}

export async function markAllUnsent(sql: Sql, account: string): Promise<void> {
  await sql.runAsync('update records set pending = 1, picture_settled = 0 where account = ?', [
    account,
  ]);
}

/** Refused records count as unsent too. */
export async function countUnsent(sql: Sql, account: string): Promise<number> {
  const row = await sql.getFirstAsync<{ count: number }>(
    `select count(*) as count from ${UNSENT}`,
    [account],
  );
  return row?.count ?? 0;
}

export type RefusedRecord = StampedRecord & { kind: RecordKind; fields: FieldIssues };

export async function selectRefused(
  sql: Sql,
  account: string,
  limit: number,
): Promise<RefusedRecord[]> {
  const rows = await sql.getAllAsync<StampedRow & { refused: string }>(
    `select ${STAMPED_COLUMNS}, refused from ${UNSENT} and refused is not null limit ?`,
    [account, limit],
  );
  return rows.flatMap(({ kind, ...row }) =>
    isKnownKind(kind)
      ? { ...toStamped({ ...row, kind }), kind, fields: JSON.parse(row.refused) }
      : [],
  );
}

export async function clearRefusals(sql: Sql, account: string): Promise<void> {
  await sql.runAsync(
    `update records set refused = null
     where rowid in (select rowid from ${UNSENT} and refused is not null)`,
    [account],
  );
}
