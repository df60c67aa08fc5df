import { ApiError, errors } from '@rare/core/contract/errors';
import type { RecordKind, RecordWrite } from '@rare/core/contract/records/kinds';
import { RECORD_KINDS } from '@rare/core/contract/records/sync';
import { currentRecordsAccount } from '../account/session';
import { recordsDatabase, useStorageProblem } from './database';
import { kindsOf, selectRows, writeRows, type Local, type RecordFilter } from './rows';
import { storageErrors } from './storage-errors';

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

/** Saves all of the writes or none. They are on disk when it resolves, and sync later. */
export async function saveRecords(writes: RecordWrite[]): Promise<void> {
  const account = requireRecordsAccount();
  await recordsDatabase
    .write((sql) => writeRows(sql, account, writes, Date.now()))
    .catch((error: unknown) => {
      throw error instanceof ApiError ? error : storageErrors.records_not_saved();
    });
  announceChange({ source: 'local', kinds: kindsOf(writes) });
}

export async function eraseRecords(account: string): Promise<void> {
  await recordsDatabase.write(async (sql) => {
    await sql.runAsync('delete from records where account = ?', [account]);
    await sql.runAsync('delete from sync_state where account = ?', [account]);
  });
  // The write-ahead log would otherwise keep the erased pages.
  await recordsDatabase.read((sql) => sql.execAsync('pragma wal_checkpoint(truncate)'));
}
