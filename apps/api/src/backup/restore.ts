import { OperatorError } from '../config/env';
import type { Context } from '../context';
import type { Connection, Driver } from '../db/driver';
import { signEveryoneOut } from '../modules/accounts/restoring.service';
import { countAccounts } from '../modules/accounts/samples.service';
import { readMemory, replayErasures } from '../modules/erasures/replay.service';
import type { Memory, Replayed } from '../modules/erasures/replay.service';
import { releaseOrphans, removeStrayFiles } from '../modules/uploads/removal.service';
import { startNewEpoch } from '../modules/records/records.service';
import { openContext } from '../open-context';
import { openStorage, storage } from '../services/storage';
import { readArchive } from './archive';
import { loadDatabase } from './load';
import { keyOfEntry, type Contents, type Manifest } from './manifest';
import { applyMigrations, dropEverything, knownMigrations, listTables } from './schema';
import { MIGRATION_LOG, prepareTransaction, select } from './schema';

export interface RestoreOptions {
  overwrite?: boolean;
  keepSessions?: boolean;
}

export interface Restored extends Contents, Replayed {
  replacedAccounts: boolean;
  skippedTables: string[];
}

/** What the database to be replaced holds, whichever release made it. */
export interface Present extends Memory {
  hasAccounts: boolean;
}

export async function readPresent(connection: Connection): Promise<Present> {
  if ((await listTables(connection)).size === 0)
    return { hasAccounts: false, erasures: [], entries: [] };
  const ours = `select where to_regclass('${MIGRATION_LOG}') is not null
    and to_regclass('record_counters') is not null`;
  if ((await select(connection, ours)).length === 0)
    throw new OperatorError('This database holds another program’s tables. Use an empty one.');
  return {
    hasAccounts: (await select(connection, 'select 1 from users limit 1')).length > 0,
    ...(await readMemory(connection)),
  };
}

/** Where a restore goes. */
export interface Destination extends Pick<Context, 'config' | 'driver'> {
  present: Present;
  now?: Context['now'];
}

function requireLeave({ hasAccounts }: Present, { overwrite, keepSessions }: RestoreOptions): void {
  if (hasAccounts && !overwrite)
    throw new OperatorError(
      'This database has accounts, and a restore replaces all that it holds. ' +
        'Back it up, then add --overwrite.',
    );
  if (hasAccounts && keepSessions)
    throw new OperatorError(
      '--keep-sessions is for a move to an empty database. Here it would undo sign-outs.',
    );
}

/** A context whose every statement belongs to the restore's one transaction. */
function openWithin({ config, now }: Destination, connection: Connection): Promise<Context> {
  const within: Driver = {
    root: connection,
    transaction: (work) => work(connection),
    migrate: async () => undefined,
    close: async () => undefined,
  };
  return openContext(config, { driver: within, now });
}

async function storeIsEmpty(ctx: Context): Promise<boolean> {
  for await (const key of storage(ctx).keys()) if (key) return false;
  return true;
}

async function loadFiles(ctx: Context, file: string): Promise<number> {
  let files = 0;
  for await (const { name, content } of readArchive(file)) {
    const key = keyOfEntry(name);
    if (!key) continue;
    await storage(ctx).put(key, content);
    files++;
  }
  return files;
}

/**
 * Replaces the database with a checked backup, in one transaction. Files are only added before it
 * commits, so a restore that fails or is killed loses nothing.
 */
export async function restoreBackup(
  destination: Destination,
  { file, manifest }: { file: string; manifest: Manifest },
  options: RestoreOptions,
): Promise<Restored> {
  const { driver, present } = destination;
  requireLeave(present, options);
  await openStorage(destination.config).identify();
  const { ownsStore, ...restored } = await driver.transaction(async (connection) => {
    await prepareTransaction(connection);
    await dropEverything(connection);
    const skippedTables = await loadDatabase(connection, file, manifest);
    await connection.query('analyze');
    await applyMigrations(connection, knownMigrations().slice(manifest.migrations.length));

    const ctx = await openWithin(destination, connection);
    // A trial restore into a spare database may share its store with the real one.
    const ownsStore = options.overwrite || (await storeIsEmpty(ctx));
    const files = await loadFiles(ctx, file);
    const replayed = await replayErasures(ctx, present);
    await releaseOrphans(ctx);
    if (!options.keepSessions) await signEveryoneOut(ctx);
    await startNewEpoch(ctx);
    const accounts = await countAccounts(ctx);
    return { accounts, files, ...replayed, skippedTables, ownsStore };
  });
  if (ownsStore) await removeStrayFiles(await openWithin(destination, driver.root));
  return { ...restored, replacedAccounts: present.hasAccounts };
}
