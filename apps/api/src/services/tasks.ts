import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { and, asc, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { outageOf } from '../config/outage';
import { isoNow, perContext, type Context } from '../context';
import { tasks } from './services.tables';

const POLL_MS = 1000;
const MAX_RETRY_MS = 3_600_000;

/**
 * Work that must happen exactly once, across restarts and processes. `run` shares a transaction
 * with the task's removal. Long work does one chunk and returns the payload for the next.
 */
export interface Task<Payload extends object> {
  name: string;
  run(ctx: Context, payload: Payload): Promise<object | void>;
}

/** Work that comes round again, on one process at a time. */
export interface Chore {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<unknown>;
}

const worker = perContext((): { wake?: () => void } => ({}));

/** Queues a task as part of the current transaction. Using a `key` again replaces that task. */
export async function enqueue<Payload extends object>(
  ctx: Context,
  task: Task<Payload>,
  payload: Payload,
  { runAt = isoNow(ctx), key = randomUUID() }: { runAt?: string; key?: string } = {},
): Promise<void> {
  await ctx.db
    .insert(tasks)
    .values({ key: `${task.name}:${key}`, name: task.name, payload, runAt })
    .onConflictDoUpdate({ target: tasks.key, set: { payload, runAt, failures: 0 } });
  ctx.afterCommit(() => worker(ctx).wake?.());
}

const known = perContext((ctx) => {
  const work = ctx.modules.flatMap(({ tasks = [], chores = [] }) => [...tasks, ...chores]);
  return new Map(work.map((item) => [item.name, item]));
});

const sameRun = (row: typeof tasks.$inferSelect): SQL | undefined =>
  and(eq(tasks.key, row.key), eq(tasks.runAt, row.runAt));

async function runClaimed(ctx: Context, row: typeof tasks.$inferSelect): Promise<void> {
  const work = known(ctx).get(row.name);
  const thisRun = sameRun(row);
  const payload = await work?.run(ctx, row.payload as never);
  if (work && 'everyMs' in work) {
    await ctx.db
      .update(tasks)
      .set({ runAt: isoNow(ctx, work.everyMs), failures: 0 })
      .where(thisRun);
  } else if (payload) {
    await ctx.db
      .update(tasks)
      .set({ payload, runAt: isoNow(ctx), failures: 0 })
      .where(thisRun);
  } else {
    await ctx.db.delete(tasks).where(thisRun);
  }
}

async function runNext(ctx: Context): Promise<boolean> {
  let claimed: typeof tasks.$inferSelect | undefined;
  try {
    await ctx.transaction(async () => {
      [claimed] = await ctx.db
        .select()
        .from(tasks)
        .where(and(lte(tasks.runAt, isoNow(ctx)), inArray(tasks.name, [...known(ctx).keys()])))
        .orderBy(asc(tasks.runAt))
        .limit(1)
        .for('update', { skipLocked: true });
      if (claimed) await runClaimed(ctx, claimed);
    });
  } catch (err) {
    if (!claimed) throw err;
    ctx.log.error({ err, task: claimed.name }, outageOf(err) ?? 'task failed');
    const wait = Math.min(POLL_MS * 2 ** claimed.failures, MAX_RETRY_MS);
    await ctx.db
      .update(tasks)
      .set({ runAt: isoNow(ctx, wait), failures: claimed.failures + 1 })
      // Another process may have done it since the lock was given back.
      .where(sameRun(claimed));
  }
  return claimed !== undefined;
}

/** Puts each chore in the queue, unless an earlier start did. */
export async function scheduleChores(ctx: Context): Promise<void> {
  for (const { name } of ctx.modules.flatMap(({ chores = [] }) => chores)) {
    const row = { key: name, name, payload: {}, runAt: isoNow(ctx) };
    await ctx.db.insert(tasks).values(row).onConflictDoNothing();
  }
}

/** Runs everything that is due by the context's clock. */
export async function runDueTasks(ctx: Context, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted && (await runNext(ctx))) await yieldToRequests();
}

/** Keeps running due tasks. The returned function stops after the current chunk. */
export function startWorker(ctx: Context): () => Promise<void> {
  const stopping = new AbortController();
  let running: Promise<void> | undefined;
  let failing = false;
  // An outage is logged when it starts, and not at every poll.
  const report = (err: unknown): void => {
    if (!failing) ctx.log.error({ err }, outageOf(err) ?? 'task queue unavailable');
    failing = true;
  };
  const wake = (): void => {
    running ??= yieldToRequests()
      .then(() => runDueTasks(ctx, stopping.signal))
      .then(() => void (failing = false), report)
      .finally(() => (running = undefined));
  };
  const timer = setInterval(wake, POLL_MS);
  worker(ctx).wake = wake;
  return async () => {
    clearInterval(timer);
    stopping.abort();
    await running;
  };
}
