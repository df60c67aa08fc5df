// A restore opens the database itself, without migrating it: what is there may be from a later
// release, or broken. It also has it alone, so no server is left with what it remembered.
import { mkdir, rename } from 'node:fs/promises';
import type { PoolClient } from 'pg';
import { OperatorError, type Config } from '../config/env';
import { createLogger } from '../config/logger';
import { embeddedFolder, hasEmbedded, noteLocation, prepareEmbedded } from '../db/data-folder';
import type { Driver } from '../db/driver';
import { openEmbedded } from '../db/embedded';
import { FolderInUse, lockDataFolder } from '../db/lock';
import { firstConnection, openPostgres, requireUnicode } from '../db/postgres';
import { requireRoom } from '../db/upkeep';
import { readPresent, type Destination } from './restore';

export interface Target extends Destination {
  /** Where an embedded database that would not open has been put. */
  setAside?: string;
}

/** A running server always holds a connection, on which it listens for the others' events. */
async function requireAlone(client: PoolClient): Promise<void> {
  const { rowCount } = await client.query(
    `select 1 from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()
       and (starts_with(application_name, 'rare-community:')
         or usename = session_user and backend_type = 'client backend')`,
  );
  if (rowCount === 0) return;
  throw new OperatorError(
    'Something else is connected to the database. Stop every server, then restore.',
  );
}

async function inspect(config: Config, driver: Driver): Promise<Target> {
  try {
    if (driver.pool && config.DATABASE_URL) {
      const client = await firstConnection(driver.pool, config.DATABASE_URL);
      await requireUnicode(client)
        .then(() => requireAlone(client))
        .finally(() => client.release());
    }
    return { config, driver, present: await readPresent(driver.root) };
  } catch (error) {
    await driver.close();
    throw error;
  }
}

async function openFolder(config: Config, overwrite: boolean): Promise<Target> {
  requireRoom(config.DATA_DIR);
  const open = async (): Promise<Target> =>
    inspect(config, await openEmbedded(await prepareEmbedded(config.DATA_DIR)));
  const folder = embeddedFolder(config.DATA_DIR);
  if (!hasEmbedded(config.DATA_DIR)) return open();
  try {
    return await open();
  } catch {
    if (!overwrite)
      throw new OperatorError(
        `The database in ${folder} does not open. Add --overwrite to move it aside and restore.`,
      );
    const setAside = `${folder}-unreadable-${Date.now()}`;
    await rename(folder, setAside);
    return { ...(await open()), setAside };
  }
}

function lockOutServers(dataDir: string): () => void {
  try {
    return lockDataFolder(dataDir);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    throw new OperatorError(`A server is using ${dataDir}. Stop it, then restore.`);
  }
}

export async function withTarget<T>(
  config: Config,
  overwrite: boolean,
  use: (target: Target) => Promise<T>,
): Promise<T> {
  const { DATA_DIR, DATABASE_URL } = config;
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  const unlock = lockOutServers(DATA_DIR);
  try {
    const target = DATABASE_URL
      ? await inspect(config, openPostgres(DATABASE_URL, createLogger(config)))
      : await openFolder(config, overwrite);
    const result = await use(target).finally(() => target.driver.close());
    // A restore into PostgreSQL may be a trial, so there the first server notes the move.
    if (!DATABASE_URL) await noteLocation(config);
    return result;
  } finally {
    unlock();
  }
}
