import { rename, stat } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { syncFolder } from '../config/disk';
import { OperatorError } from '../config/env';
import { isoNow, type Context } from '../context';
import { countAttachedFiles } from '../modules/uploads/removal.service';
import { isDiskFull } from '../modules/system/space.service';
import { storage } from '../services/storage';
import { MANIFEST, writeArchive, type Entry } from './archive';
import { fileEntry, FORMAT, keyOfEntry, rowsEntry, type Contents, type Manifest } from './manifest';
import { readTableForBackup, requireWhole } from './read-table';
import { withSnapshot, type Snapshot } from './snapshot';
import { withPartialFile } from './unfinished';

export interface BackupOptions {
  /** Saves what can be read, with no check that it is everything. */
  allowIncomplete?: boolean;
}

export interface BackedUp extends Contents {
  createdAt: string;
  /** Stored files that the database names and the store lacks. */
  missingFiles: number;
}

function manifestOf({ tables, migrations, sequences }: Snapshot, createdAt: string): Manifest {
  const columns = [...tables].map(([table, types]) => [table, [...types.keys()]]);
  return { ...FORMAT, createdAt, migrations, tables: Object.fromEntries(columns), sequences };
}

async function* rowEntries(snapshot: Snapshot, options: BackupOptions): AsyncGenerator<Entry> {
  for (const table of snapshot.tables.keys()) {
    let part = 0;
    let read = 0;
    for await (const rows of readTableForBackup(snapshot, table)) {
      read += rows.length;
      const content = Buffer.from(`[${rows.map((row) => JSON.stringify(row)).join(',\n')}]`);
      yield { name: rowsEntry(table, ++part), content };
    }
    if (!options.allowIncomplete) await requireWhole(snapshot, table, read);
  }
}

/**
 * A stored file never changes. One that is gone by now was deleted by its owner, and one that is
 * newer than the rows is dropped by the restore.
 */
async function* fileEntries(ctx: Context): AsyncGenerator<Entry> {
  for await (const key of storage(ctx).keys()) {
    const stored = keyOfEntry(fileEntry(key)) && (await storage(ctx).get(key));
    if (stored) yield { name: fileEntry(key), content: await buffer(stored) };
  }
}

/** Stops a backup on the data folder's own disk before it takes the room that the server needs. */
async function* leavingRoom(
  ctx: Context,
  file: string,
  entries: AsyncIterable<Entry>,
): AsyncGenerator<Entry> {
  const sharesDisk = (await stat(path.dirname(file))).dev === (await stat(ctx.config.DATA_DIR)).dev;
  for await (const entry of entries) {
    if (sharesDisk && isDiskFull(ctx))
      throw new OperatorError(
        `Cannot back up to ${file}: that would fill the disk that the server uses. ` +
          'Back up to another disk, or free some space.',
      );
    yield entry;
  }
}

/**
 * Writes the database as it is at this moment, and the stored files, to one file. That appears
 * whole or not at all, so a failure leaves an earlier backup of the same name.
 */
export async function createBackup(
  ctx: Context,
  file: string,
  options: BackupOptions = {},
): Promise<BackedUp> {
  const createdAt = isoNow(ctx);
  const expectedBefore = await countAttachedFiles(ctx);
  let files = 0;
  async function* entries(snapshot: Snapshot): AsyncGenerator<Entry> {
    yield { name: MANIFEST, content: Buffer.from(JSON.stringify(manifestOf(snapshot, createdAt))) };
    yield* rowEntries(snapshot, options);
    for await (const entry of fileEntries(ctx)) {
      files++;
      yield entry;
    }
  }

  return withPartialFile(ctx.config.DATA_DIR, file, async (partial) => {
    const accounts = await withSnapshot(ctx.driver, async (snapshot) => {
      await writeArchive(partial, leavingRoom(ctx, file, entries(snapshot)), ctx.now());
      return snapshot.accounts;
    });
    // Members may add and delete images meanwhile.
    const expected = Math.min(expectedBefore, await countAttachedFiles(ctx));
    if (expected > 0 && files === 0 && !options.allowIncomplete)
      throw new OperatorError(
        'The store has none of the images that the database names, so no backup was made. Give ' +
          'this command the server’s S3_URL and DATA_DIR. If they are lost, add --allow-incomplete.',
      );
    await rename(partial, file);
    await syncFolder(path.dirname(file));
    return { createdAt, accounts, files, missingFiles: Math.max(0, expected - files) };
  });
}
