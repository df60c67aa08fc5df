import type { KeyObject } from 'node:crypto';
import { accessSync, constants, mkdirSync } from 'node:fs';
import type { Logger } from 'pino';
import { knownMigrations, MIGRATION_LOG, select } from './backup/schema';
import { OperatorError, type Config } from './config/env';
import { createLogger } from './config/logger';
import { outageOf } from './config/outage';
import { packageFile } from './config/paths';
import { loadTokenKey } from './config/secret';
import type { Context } from './context';
import { createDatabase } from './db/database';
import type { Driver } from './db/driver';
import { lockDataFolder } from './db/lock';
import { openPostgres } from './db/postgres';
import { requireRoom } from './db/upkeep';
import { modules } from './modules';
import { createRealtime } from './services/realtime';
import { scheduleChores } from './services/tasks';

function prepareFolder(config: Config): KeyObject {
  try {
    mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
    if (!config.DATABASE_URL) accessSync(config.DATA_DIR, constants.W_OK);
    return loadTokenKey(config);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (!code) throw error;
    const advice = outageOf(error) ?? 'Check DATA_DIR and its permissions.';
    throw new OperatorError(`Cannot use the folder ${config.DATA_DIR} (${code}). ${advice}`);
  }
}

async function openDriver(config: Config, log: Logger): Promise<Driver> {
  if (config.DATABASE_URL) return openPostgres(config.DATABASE_URL, log);
  const unlock = lockDataFolder(config.DATA_DIR);
  requireRoom(config.DATA_DIR);
  const { openEmbedded } = await import('./db/embedded');
  const driver = await openEmbedded(config.DATA_DIR);
  return { ...driver, close: () => driver.close().finally(unlock) };
}

/** Drizzle's migrator passes over migrations that it does not know, and old code would run on them. */
async function requireKnownSchema({ root }: Driver): Promise<void> {
  const ran = await select(root, `select 1 from ${MIGRATION_LOG}`);
  if (ran.length <= knownMigrations().length) return;
  throw new OperatorError(
    'A later release has migrated this database. Run that release, or restore a backup of this one.',
  );
}

/** Opens and migrates the database, and readies every module. `ctx.driver.close` undoes it. */
export async function openContext(
  config: Config,
  given: Partial<Pick<Context, 'driver' | 'log' | 'now'>> = {},
): Promise<Context> {
  const tokenKey = prepareFolder(config);
  const log = given.log ?? createLogger(config);
  const driver = given.driver ?? (await openDriver(config, log));
  const database = createDatabase(driver, log);
  const ctx: Context = {
    ...database,
    config,
    driver,
    log,
    modules,
    tokenKey,
    realtime: createRealtime(database.afterCommit),
    now: given.now ?? (() => new Date()),
  };
  try {
    await driver.migrate(packageFile('db/migrations'));
    await requireKnownSchema(driver);
    for (const module of modules) await module.prepare?.(ctx);
    await scheduleChores(ctx);
  } catch (error) {
    await driver.close();
    const outage = outageOf(error);
    throw outage ? new OperatorError(outage) : error;
  }
  return ctx;
}
