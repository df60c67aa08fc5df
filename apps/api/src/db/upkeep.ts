// The embedded database has no background processes. This does their work.
import { setTimeout as pause } from 'node:timers/promises';
import { freeMegabytes } from '../config/disk';
import { OperatorError } from '../config/env';
import { outageOf } from '../config/outage';
import type { Context } from '../context';
import type { Connection } from './driver';

const TIDY_MS = 60_000;
/** Between two steps, so that a request of several statements waits for only one of them. */
const PAUSE_MS = 50;
const DISK_CHECK_MS = 1000;
/** Room for a few 16 MB log segments. Failing to write one stops the database. */
const RESERVE_MB = 64;

/**
 * Autovacuum's default thresholds. A crash loses the counters, so a table that has outgrown its
 * recorded size is due as well.
 */
const DUE_TABLES = `
  select name, vacuum from (
    select relid::regclass::text as name,
      n_dead_tup > 50 + 0.2 * reltuples or n_ins_since_vacuum > 1000 + 0.2 * reltuples
        or pg_relation_size(relid) / 8192 > 100 + 1.2 * relpages
        or age(relfrozenxid) > 200000000 as vacuum,
      n_mod_since_analyze > 50 + 0.1 * reltuples as stale
    from pg_stat_all_tables join pg_class on pg_class.oid = relid where relkind = 'r'
  ) tables where vacuum or stale`;

/** Vacuums and analyses the tables that need it, one at a time, and lets the log be reused. */
export async function vacuumTables(connection: Connection, signal?: AbortSignal): Promise<void> {
  await connection.query('select pg_stat_force_next_flush()');
  const due = (await connection.query(DUE_TABLES)) as { rows: { name: string; vacuum: boolean }[] };
  for (const { name, vacuum } of due.rows) {
    for (const step of vacuum ? ['vacuum', 'analyze'] : ['analyze']) {
      if (signal?.aborted) return;
      await connection.query(`${step} ${name}`);
      await pause(PAUSE_MS);
    }
  }
  await connection.query('checkpoint');
}

function shortageIn(dataDir: string): string | undefined {
  const free = freeMegabytes(dataDir);
  if (free >= RESERVE_MB) return undefined;
  return `The disk of ${dataDir} is nearly full: ${free} MB are free, and ${RESERVE_MB} are needed.`;
}

export function requireRoom(dataDir: string): void {
  const shortage = shortageIn(dataDir);
  if (shortage) throw new OperatorError(`${shortage} Free some space, then start again.`);
}

/** Keeps the database tidy, and read-only while its disk is nearly full. Returns the way to stop. */
export function startUpkeep({ config, driver, log }: Context): () => Promise<void> {
  const stopping = new AbortController();
  let readOnly = false;
  let tidiedAt = performance.now();
  let running: Promise<void> | undefined;

  const look = async (): Promise<void> => {
    const shortage = shortageIn(config.DATA_DIR);
    if (readOnly !== Boolean(shortage)) {
      await driver.root.query(`set default_transaction_read_only = ${Boolean(shortage)}`);
      readOnly = Boolean(shortage);
      if (shortage) log.error(`${shortage} Nothing is saved until there is room.`);
      else log.info('The disk has room again.');
    }
    if (readOnly || performance.now() - tidiedAt < TIDY_MS) return;
    tidiedAt = performance.now();
    await vacuumTables(driver.root, stopping.signal);
  };
  const timer = setInterval(() => {
    running ??= look()
      .catch((err: unknown) => log.error({ err }, outageOf(err) ?? 'database upkeep failed'))
      .finally(() => (running = undefined));
  }, DISK_CHECK_MS);

  return async () => {
    clearInterval(timer);
    stopping.abort();
    await running;
  };
}
