import { setTimeout } from 'node:timers/promises';
import { errors } from '@rare/core/contract/errors';
import { spaceErrors } from '@rare/core/contract/system';
import { count, gt, max, min, sql } from 'drizzle-orm';
import { freeMegabytes } from '../../config/disk';
import { isoNow, type Context } from '../../context';
import { tasks } from '../../services/services.tables';
import { isDiskFull } from './space.service';
import { lastBackup } from './system.tables';

export type GoodBackup = Omit<typeof lastBackup.$inferSelect, 'slot'>;

export interface FailingTask {
  name: string;
  /** How many tasks of this name are failing. */
  waiting: number;
  /** The most failures in a row among them. */
  failures: number;
  nextTryAt: string;
}

export interface ServerStatus {
  lastBackup: GoodBackup | null;
  /** On the data folder's disk. */
  freeMegabytes: number;
  failingTasks: FailingTask[];
}

export async function noteGoodBackup(ctx: Context, backup: GoodBackup): Promise<void> {
  await ctx.transaction(async () => {
    // A nearly full disk makes the embedded database read-only, and one row still fits.
    await ctx.db.execute(sql`set transaction read write`);
    await ctx.db
      .insert(lastBackup)
      .values(backup)
      .onConflictDoUpdate({ target: lastBackup.slot, set: backup });
  });
}

/** What an operator must keep an eye on. It names a file on the server, so it is not for members. */
export async function serverStatus(ctx: Context): Promise<ServerStatus> {
  const { createdAt, file, accounts, files } = lastBackup;
  const [backup] = await ctx.db.select({ createdAt, file, accounts, files }).from(lastBackup);
  const failingTasks = await ctx.db
    .select({
      name: tasks.name,
      waiting: count(),
      failures: max(tasks.failures).mapWith(Number),
      nextTryAt: min(tasks.runAt).mapWith(tasks.runAt),
    })
    .from(tasks)
    .where(gt(tasks.failures, 0))
    .groupBy(tasks.name)
    .orderBy(tasks.name);
  return {
    lastBackup: backup ?? null,
    freeMegabytes: freeMegabytes(ctx.config.DATA_DIR),
    failingTasks,
  };
}

const SILENCE_MS = 5000;

export async function checkHealth(ctx: Context): Promise<{ status: 'ok'; time: string }> {
  // A database that has frozen keeps its connections open, and never answers.
  const silence = setTimeout(SILENCE_MS, undefined, { ref: false });
  const answer = ctx.db.execute(sql`show transaction_read_only`).catch(() => undefined);
  const readOnly = (await Promise.race([answer, silence]))?.rows[0]?.transaction_read_only;
  if (isDiskFull(ctx)) throw spaceErrors.server_full();
  if (readOnly !== 'off') throw errors.unavailable();
  return { status: 'ok', time: isoNow(ctx) };
}
