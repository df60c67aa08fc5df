import { ApiError, errors } from '@rare/core/contract/errors';
import { RECORD_KINDS, type RecordKind } from '@rare/core/contract/records/kinds';
import type { RecordEdit, RecordWrite } from '@rare/core/contract/records/kinds';
import { currentRecordsAccount } from '../account/session';
import { recordsDatabase, useStorageProblem } from './database';
import { kindsOf, selectRows, type Local, type RecordFilter } from './rows';
import { storageErrors } from './storage-errors';
import { applyWrites, undoRevisions, writeWith, type Writer } from './writes';

/** `local`: the member wrote something here. `sync`: records arrived, or marks cleared. */
export interface RecordsChange {
  source: 'local' | 'sync';
  kinds: RecordKind[];
}

const listeners = new Set<(change: RecordsChange) => void>();

/** Calls back after each committed change. Returns the way to stop. */
export function onRecordsChanged(listener: (change: RecordsChange) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function announceChange(change: RecordsChange): void {
  for (const listener of listeners) listener(change);
}

// Whatever failed to load while the database was out of reach loads now.
useStorageProblem.subscribe(({ problem }, before) => {
  if (before.problem && !problem) announceChange({ source: 'sync', kinds: RECORD_KINDS });
});

/** The account whose records this device holds. A guest is refused. */
export function requireRecordsAccount(): string {
  const account = currentRecordsAccount();
  if (!account) throw errors.sign_in_required();
  return account;
}

/** The records of the account on this device, oldest first. A guest has none. */
export async function listRecords<Kind extends RecordKind>(
  kind: Kind,
  filter: RecordFilter = {},
): Promise<Local<Kind>[]> {
  const account = currentRecordsAccount();
  return account ? recordsDatabase.read((sql) => selectRows(sql, account, kind, filter)) : [];
}

export async function getRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
): Promise<Local<Kind> | null> {
  return (await listRecords(kind, { id }))[0] ?? null;
}

/** Reverts what one save wrote, except where someone has written since. */
export type Undo = () => Promise<void>;

/** Saves all that `work` writes or none. It is on disk when this resolves, and syncs later. */
export async function saveWith(work: (writer: Writer) => Promise<void>): Promise<Undo> {
  const account = requireRecordsAccount();
  const revisions = await recordsDatabase
    .write((sql) => writeWith(sql, account, Date.now(), work))
    .catch((error: unknown) => {
      throw error instanceof ApiError ? error : storageErrors.records_not_saved();
    });
  if (revisions.length > 0) announceChange({ source: 'local', kinds: kindsOf(revisions) });
  return async () => void (await saveWith((writer) => undoRevisions(writer, revisions)));
}

/** Creates, edits and deletes records, all or none. An edit writes only what the person changed. */
export function saveRecords(writes: (RecordWrite | RecordEdit)[]): Promise<Undo> {
  return saveWith((writer) => applyWrites(writer, writes));
}

export async function eraseRecords(account: string): Promise<void> {
  await recordsDatabase.write(async (sql) => {
    for (const table of ['records', 'set_aside', 'sync_state'])
      await sql.runAsync(`delete from ${table} where account = ?`, [account]);
  });
  // The write-ahead log would otherwise keep the erased pages.
  await recordsDatabase.read((sql) => sql.execAsync('pragma wal_checkpoint(truncate)'));
}
