// The member's own writes. Each is applied to the record as it is stored, never to a screen's copy.
import { errors } from '@rare/core/contract/errors';
import { declarationOf } from '@rare/core/contract/records/kinds';
import type { RecordEdit, RecordWrite } from '@rare/core/contract/records/kinds';
import type { StampedRecord } from '@rare/core/contract/records/sync';
import { validated } from '@rare/core/contract/validate';
import { isSame, type Body } from '@rare/core/rules/records/cells';
import {
  createdRecord,
  deleted,
  editedRecord,
  undoneRecord,
  type Author,
} from '@rare/core/rules/records/edit';
import { newId } from '../ids';
import type { Sql } from './database';
import { idsUnder, PARENT_KINDS } from './family';
import { heldRecords, putRows } from './rows';

/** What one save did to one record. */
export interface Revision {
  id: string;
  kind: string;
  before: Body | null;
  after: Body | null;
}

/** Revises records inside one transaction. */
export interface Writer {
  sql: Sql;
  account: string;
  author: Author;
  /** Reads records ahead, in one trip. */
  load(ids: string[]): Promise<void>;
  /** A loaded record, with this writer's changes. */
  get(id: string): StampedRecord | undefined;
  put(record: StampedRecord): void;
}

async function authorOf(sql: Sql, account: string, nowMs: number): Promise<Author> {
  const state = await sql.getFirstAsync<{ device: string | null; clock_offset: number }>(
    'select device, clock_offset from sync_state where account = ?',
    [account],
  );
  const writeId = newId();
  // The name goes with the records: a device that has erased them no longer knows what it wrote.
  const device = state?.device ?? writeId.slice(0, 8);
  if (!state?.device)
    await sql.runAsync(
      `insert into sync_state (account, device) values (?, ?)
       on conflict (account) do update set device = excluded.device`,
      [account, device],
    );
  return { device, writeId, nowMs: nowMs + (state?.clock_offset ?? 0) };
}

/** Stores what `work` puts as unsent, in the order put, which is the order of sending. */
export async function writeWith(
  sql: Sql,
  account: string,
  nowMs: number,
  work: (writer: Writer) => Promise<void>,
): Promise<Revision[]> {
  const held = new Map<string, StampedRecord>();
  const written = new Map<string, StampedRecord>();
  const get = (id: string): StampedRecord | undefined => written.get(id) ?? held.get(id);
  await work({
    sql,
    account,
    author: await authorOf(sql, account, nowMs),
    get,
    async load(ids) {
      for (const record of await heldRecords(sql, account, ids)) held.set(record.id, record);
    },
    put(record) {
      if (record !== get(record.id)) written.set(record.id, record);
    },
  });
  await putRows(sql, account, [...written.values()], true);
  return [...written.values()].map(({ id, kind, body }) => ({
    id,
    kind,
    before: held.get(id)?.body ?? null,
    after: body,
  }));
}

/** What is under a record goes first, so that no device sees it left without its parent. */
export async function deleteWithAllUnder(writer: Writer, id: string): Promise<void> {
  const held = writer.get(id);
  if (!held) return;
  const isParent = PARENT_KINDS.includes(held.kind);
  const under = isParent ? await idsUnder(writer.sql, writer.account, held) : [];
  if (under.length > 0) await writer.load(under);
  for (const record of [...under.map(writer.get), held])
    if (record?.body || record?.trace?.kept)
      writer.put(deleted(record, writer.author, isParent ? id : undefined));
}

function create(writer: Writer, { id, kind, body }: RecordWrite): StampedRecord {
  const held = writer.get(id);
  const valid = validated(declarationOf(kind).body, body) as Body;
  if (!held?.body) return createdRecord(held ?? { id, kind }, valid, writer.author);
  // A repeat changes nothing. Anything else would be a save of the whole record, and may be stale.
  if (isSame({ ...held.body, ...valid }, held.body)) return held;
  throw errors.id_taken();
}

function edit(writer: Writer, { id, kind, from, to }: RecordEdit): StampedRecord {
  const held = writer.get(id);
  if (held?.body) return editedRecord(held, from, to, writer.author);
  if (!declarationOf(kind).merge.startsBlank) throw errors.not_found();
  return create(writer, { id, kind, body: { ...from, ...to } } as RecordWrite);
}

export async function applyWrites(
  writer: Writer,
  writes: (RecordWrite | RecordEdit)[],
): Promise<void> {
  await writer.load(writes.map(({ id }) => id));
  for (const write of writes) {
    if ('to' in write) writer.put(edit(writer, write));
    else if (write.body) writer.put(create(writer, write));
    else await deleteWithAllUnder(writer, write.id);
  }
}

/** In reverse, so that a parent comes back before what was under it. */
export async function undoRevisions(writer: Writer, revisions: Revision[]): Promise<void> {
  await writer.load(revisions.map(({ id }) => id));
  for (const revision of [...revisions].reverse()) {
    const held = writer.get(revision.id);
    if (!held) continue;
    const next = undoneRecord(held, revision, writer.author);
    // Something written under a new parent since then still needs it.
    const removesParent = held.body && !next.body && PARENT_KINDS.includes(held.kind);
    const under = removesParent ? await idsUnder(writer.sql, writer.account, held) : [];
    if (under.every((id) => revisions.some((own) => own.id === id))) writer.put(next);
  }
}
