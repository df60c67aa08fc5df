// A restore opens the database itself, without migrating it: what is there may be from a later
// release, or broken. It also has it alone, so no server is left with what it remembered.
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError, type Config } from '../config/env';
import { createLogger } from '../config/logger';
import type { Driver } from '../db/driver';
import { FolderInUse, lockDataFolder } from '../db/lock';
import { openPostgres } from '../db/postgres';
import { readPresent, type Destination } from './restore';
import { select } from './schema';

export interface Target extends Destination {
  /** Where an embedded database that would not open has been put. */
  setAside?: string;
}

async function inspect(config: Config, driver: Driver): Promise<Target> {
  try {
    if (driver.pool) await requireAlone(driver);
    return { config, driver, present: await readPresent(driver.root) };
  } catch (error) {
    await driver.close();
    throw error;
  }
}

/** A running server always holds a connection, on which it listens for the others' events. */
async function requireAlone({ root }: Driver): Promise<void> {
  const others = await select(
    root,
    `select 1 from pg_stat_activity where datname = current_database() and usename = session_user
       and backend_type = 'client backend' and pid <> pg_backend_pid()`,
  ).catch(({ code = 'no answer' }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot connect to the database (${code}). Check DATABASE_URL.`);
  });
  if (others.length === 0) return;
  throw new OperatorError(
    'Something else is connected to the database. Stop every server, then restore.',
  );
}

async function openFolder(config: Config, overwrite: boolean): Promise<Target> {
  const { openEmbedded } = await import('../db/embedded');
  const open = async (): Promise<Target> => inspect(config, await openEmbedded(config.DATA_DIR));
  const folder = path.join(config.DATA_DIR, 'database');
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
    return await use(target).finally(() => target.driver.close());
  } finally {
    unlock();
  }
}
