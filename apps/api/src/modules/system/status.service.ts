import { count, gt, max, min, sql } from 'drizzle-orm';
import { freeMegabytes } from '../../config/disk';
import type { Context } from '../../context';
import { tasks } from '../../services/services.tables';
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
