// Records under a person or another record, and what becomes of them when that is deleted.
import { declarationOf, filingOf, RECORD_KINDS } from '@rare/core/contract/records/kinds';
import type { StampedRecord } from '@rare/core/contract/records/sync';
import type { Sql } from './database';
import { STAMPED_COLUMNS, toStamped, type StampedRow } from './rows';

/** Each kind that can be under another, as [parent, child]. */
const KINDS_UNDER = RECORD_KINDS.flatMap(
  (kind) => declarationOf(kind).parent?.kinds.map((parent) => [parent, kind] as const) ?? [],
);

/** A kind comes after those that it can be under. */
export const PARENT_KINDS: string[] = [
  ...new Set(['person', ...KINDS_UNDER.map(([parent]) => parent)]),
];

/** Everything under a record, the deepest first. */
export async function idsUnder(
  sql: Sql,
  account: string,
  { id, kind }: { id: string; kind: string },
): Promise<string[]> {
  // A photo is found by the index. For a whole history every row is read, to find unknown kinds too.
  const hasOnlyPhotos =
    kind !== 'person' && KINDS_UNDER.every(([above, under]) => above !== kind || under === 'photo');
  const rows = await sql.getAllAsync<{ id: string }>(
    hasOnlyPhotos
      ? `select id from records
         where account = ?1 and kind = 'photo' and subject = ?2 and body is not null`
      : `with direct as (select id from records
           where account = ?1 and (subject = ?2 or body ->> 'personId' = ?2))
         select id from records
         where account = ?1 and body is not null and (id in direct or subject in direct)
         order by id in direct, subject is null, at is null, at`,
    [account, id],
  );
  return rows.map((row) => row.id);
}

/** The ids of a record's parent and person, whether it is deleted and kept or not. */
export function idsAbove({ kind, body, trace }: StampedRecord): string[] {
  const { parentId, personId } = filingOf({ kind, body: body ?? trace?.kept ?? null });
  return [parentId, personId].filter((id) => id !== null);
}

/** The person or medicine that a record was deleted with. */
export function deletedWith({ trace }: StampedRecord): string | undefined {
  return trace?.deletions?.find((deletion) => deletion.with)?.with;
}

/** `pairs` is the parameter that lists which kinds can be under which. */
const underDeleted = (pairs: string, link: string): string => `select child.rowid
  from json_each(${pairs}) as pair cross join records as gone indexed by records_deleted
    cross join records as child
  where gone.account = ?1 and gone.body is null and gone.kind = pair.value ->> 0
    and child.account = ?1 and child.kind = pair.value ->> 1 and child.body is not null
    and ${link} = +gone.id`;

const KINDS_OF_A_PERSON = RECORD_KINDS.map((kind) => ['person', kind]);

/** What the member has to look at: losing values, kept bodies, and records under a deleted one. */
export async function selectUnsettled(sql: Sql, account: string): Promise<StampedRecord[]> {
  const rows = await sql.getAllAsync<StampedRow>(
    `select ${STAMPED_COLUMNS} from records where rowid in (
       select rowid from records indexed by records_unsettled where account = ?1 and unsettled = 1
       union all ${underDeleted('?2', 'child.subject')}
       union all ${underDeleted('?3', `child.body ->> 'personId'`)})`,
    [account, JSON.stringify(KINDS_UNDER), JSON.stringify(KINDS_OF_A_PERSON)],
  );
  // The latest first, in the same order on every device.
  const keyOf = ({ updatedAt, id }: StampedRow): string => updatedAt + id;
  return rows.sort((a, b) => (keyOf(a) < keyOf(b) ? 1 : -1)).map(toStamped);
}

/** Remembers what a pull has erased as part of a larger deletion, until the whole of that is here. */
export async function rememberErased(
  sql: Sql,
  account: string,
  erased: { root: string; record: StampedRecord }[],
): Promise<void> {
  if (erased.length === 0) return;
  await sql.runAsync(
    `insert or replace into set_aside (account, id, root, record)
     select ?, value ->> '$.record.id', value ->> 'root', value ->> 'record' from json_each(?)`,
    [account, JSON.stringify(erased)],
  );
}

/** Removes and returns what was set aside, where its deletion has fully arrived or been undone. */
export async function takeSetAside(sql: Sql, account: string): Promise<StampedRecord[]> {
  const rows = await sql.getAllAsync<{ record: string }>(
    `delete from set_aside where account = ?1 and (
       exists (select 1 from records where account = ?1 and id = root and body is null) or
       exists (select 1 from records where account = ?1 and id = set_aside.id and body is not null))
     returning record`,
    [account],
  );
  return rows.map(({ record }) => JSON.parse(record) as StampedRecord);
}
