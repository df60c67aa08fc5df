import { mkdirSync } from 'node:fs';
import type { Logger } from 'pino';
import type { Config } from './config/env';
import { createLogger } from './config/logger';
import { packageFile } from './config/paths';
import { loadTokenKey } from './config/secret';
import type { Context } from './context';
import { createDatabase } from './db/database';
import type { Driver } from './db/driver';
import { lockDataFolder } from './db/lock';
import { openPostgres } from './db/postgres';
import { modules } from './modules';
import { createRealtime } from './services/realtime';
import { scheduleChores } from './services/tasks';

async function openDriver(config: Config, log: Logger): Promise<Driver> {
  if (config.DATABASE_URL) return openPostgres(config.DATABASE_URL, log);
  const unlock = lockDataFolder(config.DATA_DIR);
  const { openEmbedded } = await import('./db/embedded');
  const driver = await openEmbedded(config.DATA_DIR);
  return { ...driver, close: () => driver.close().finally(unlock) };
}

/** Opens and migrates the database, and readies every module. `ctx.driver.close` undoes it. */
export async function openContext(
  config: Config,
  given: Partial<Pick<Context, 'driver' | 'log' | 'now'>> = {},
): Promise<Context> {
  mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
  const log = given.log ?? createLogger(config);
  const driver = given.driver ?? (await openDriver(config, log));
  const database = createDatabase(driver, log);
  const ctx: Context = {
    ...database,
    config,
    driver,
    log,
    modules,
    tokenKey: loadTokenKey(config),
    realtime: createRealtime(database.afterCommit),
    now: given.now ?? (() => new Date()),
  };
  try {
    await driver.migrate(packageFile('db/migrations'));
    for (const module of modules) await module.prepare?.(ctx);
    await scheduleChores(ctx);
  } catch (error) {
    await driver.close();
    throw error;
  }
  return ctx;
}
