import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Logger } from 'pino';
import { knownMigrations, listTables, MIGRATION_LOG, select } from './backup/schema';
import { dropKilledSnapshots } from './backup/snapshot';
import { removeKilledBackups } from './backup/unfinished';
import { readOrCreate } from './config/disk';
import { MIN_SECRET_LENGTH, OperatorError, type Config } from './config/env';
import { createLogger } from './config/logger';
import { outageOf } from './config/outage';
import { packageFile } from './config/paths';
import type { Context } from './context';
import {
  hasEmbedded,
  noteLocation,
  prepareEmbedded,
  refusalToCreate,
  requireNotMoved,
} from './db/data-folder';
import { createDatabase } from './db/database';
import type { Driver } from './db/driver';
import { openEmbedded } from './db/embedded';
import { lockDataFolder } from './db/lock';
import { firstConnection, openPostgres } from './db/postgres';
import { requireRoom } from './db/upkeep';
import { modules } from './modules';
import { createRealtime } from './services/realtime';
import { scheduleChores } from './services/tasks';

/** The key that signs tokens: from TOKEN_SECRET, or made at first start and kept in DATA_DIR. */
function loadTokenKey(config: Config): KeyObject {
  const file = path.join(config.DATA_DIR, 'token-secret');
  const secret = config.TOKEN_SECRET ?? readOrCreate(file, randomBytes(48).toString('base64url'));
  if (secret.length < MIN_SECRET_LENGTH) {
    throw new OperatorError(`${file} is cut short. Remove it, and a new secret is made.`);
  }
  return createSecretKey(secret, 'utf8');
}

/** Runs a step that writes to the data folder, and words a refusal of the system. */
async function inDataFolder<T>({ DATA_DIR }: Config, step: () => T | Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (!syscall) throw error;
    const advice = outageOf(error) ?? 'Check DATA_DIR and its permissions.';
    throw new OperatorError(`Cannot use the folder ${DATA_DIR} (${code}). ${advice}`);
  }
}

const makeFolder = ({ DATA_DIR }: Config): unknown =>
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });

async function openInFolder(config: Config, refusal?: OperatorError): Promise<Driver> {
  const { DATA_DIR } = config;
  requireNotMoved(DATA_DIR);
  if (refusal && !hasEmbedded(DATA_DIR)) throw refusal;
  makeFolder(config);
  const unlock = lockDataFolder(DATA_DIR);
  try {
    requireRoom(DATA_DIR);
    const driver = await openEmbedded(await prepareEmbedded(DATA_DIR));
    return { ...driver, close: () => driver.close().finally(unlock) };
  } catch (error) {
    unlock();
    throw error;
  }
}

async function openDriver(config: Config, log: Logger, serving: boolean): Promise<Driver> {
  // Asked first: a server that starts beside this one marks the folder only once it has migrated.
  const refusal = refusalToCreate(config, serving);
  const url = config.DATABASE_URL;
  const driver = url
    ? openPostgres(url, log)
    : await inDataFolder(config, () => openInFolder(config, refusal));
  try {
    if (url && driver.pool) (await firstConnection(driver.pool, url)).release();
    if (refusal && !(await listTables(driver.root)).has('record_counters')) throw refusal;
    if (!url) await dropKilledSnapshots(driver);
    await removeKilledBackups(config.DATA_DIR);
    return driver;
  } catch (error) {
    await driver.close();
    throw error;
  }
}

/** Drizzle's migrator passes over migrations that it does not know, and old code would run on them. */
async function requireKnownSchema({ root }: Driver): Promise<void> {
  const ran = await select(root, `select 1 from ${MIGRATION_LOG}`);
  if (ran.length <= knownMigrations().length) return;
  throw new OperatorError(
    'A later release has migrated this database. Run that release, or restore a backup of this one.',
  );
}

interface Opening extends Partial<Pick<Context, 'driver' | 'log' | 'now'>> {
  /** For a server: it may begin a community in a new folder, and its database is the folder's. */
  serving?: boolean;
}

/** Opens and migrates the database, and readies every module. `ctx.driver.close` undoes it. */
export async function openContext(config: Config, given: Opening = {}): Promise<Context> {
  const { serving = false, log = createLogger(config), now = () => new Date() } = given;
  const driver = given.driver ?? (await openDriver(config, log, serving));
  try {
    await driver.migrate(packageFile('db/migrations'));
    await requireKnownSchema(driver);
    // Only now, so that a first start that fails leaves the folder new.
    const tokenKey = await inDataFolder(config, async () => {
      makeFolder(config);
      if (serving) await noteLocation(config);
      return loadTokenKey(config);
    });
    const database = createDatabase(driver, log);
    const realtime = createRealtime(database.afterCommit);
    const ctx: Context = { ...database, config, driver, log, modules, tokenKey, realtime, now };
    for (const module of modules) await module.prepare?.(ctx);
    await scheduleChores(ctx);
    return ctx;
  } catch (error) {
    await driver.close();
    const outage = outageOf(error);
    throw outage ? new OperatorError(outage) : error;
  }
}
