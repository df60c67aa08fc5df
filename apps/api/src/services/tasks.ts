import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { HOUR_MS } from '@rare/core/rules/local-time';
import {
  and,
  asc,
  eq,
  gt,
  inArray,
  isNotNull,
  lte,
  min,
  notInArray,
  or,
  type SQL,
} from 'drizzle-orm';
import { outageOf } from '../config/outage';
import { isoNow, perContext, type Context } from '../context';
import { SKEW_MS, watchClock } from './clock-watch';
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

const fromNow = (ctx: Context, waitMs = 0) => ({ runAt: isoNow(ctx, waitMs), setAt: isoNow(ctx) });

/** Queues a task as part of the current transaction. Using a `key` again replaces that task. */
export async function enqueue<Payload extends object>(
  ctx: Context,
  task: Task<Payload>,
  payload: Payload,
  { runAt, key = randomUUID() }: { runAt?: string; key?: string } = {},
): Promise<void> {
  const timing = runAt ? { runAt, setAt: null } : fromNow(ctx);
  await ctx.db
    .insert(tasks)
    .values({ key: `${task.name}:${key}`, name: task.name, payload, ...timing })
    .onConflictDoUpdate({ target: tasks.key, set: { payload, ...timing, failures: 0 } });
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
      .set({ ...fromNow(ctx, work.everyMs), failures: 0 })
      .where(thisRun);
  } else if (payload) {
    await ctx.db
      .update(tasks)
      .set({ payload, ...fromNow(ctx), failures: 0 })
      .where(thisRun);
  } else {
    await ctx.db.delete(tasks).where(thisRun);
  }
}

const choresOf = (ctx: Context): Chore[] => ctx.modules.flatMap(({ chores = [] }) => chores);

/**
 * A wait that was counted from a time that has not come yet was set by a wrong clock, and is over.
 * Chores and calendar tasks remove and publish for good, so they wait while the clock is in doubt.
 */
function dueWork(ctx: Context, clockBelieved: boolean): SQL | undefined {
  const choreNames = choresOf(ctx).map(({ name }) => name);
  return and(
    or(lte(tasks.runAt, isoNow(ctx)), gt(tasks.setAt, isoNow(ctx, SKEW_MS))),
    inArray(tasks.name, [...known(ctx).keys()]),
    clockBelieved ? undefined : and(isNotNull(tasks.setAt), notInArray(tasks.name, choreNames)),
  );
}

async function runNext(ctx: Context, believeClock: () => boolean): Promise<boolean> {
  let claimed: typeof tasks.$inferSelect | undefined;
  try {
    await ctx.transaction(async () => {
      [claimed] = await ctx.db
        .select()
        .from(tasks)
        .where(dueWork(ctx, believeClock()))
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
      .set({ ...fromNow(ctx, wait), failures: claimed.failures + 1 })
      // Another process may have done it since the lock was given back.
      .where(sameRun(claimed));
  }
  return claimed !== undefined;
}

/** Puts each chore in the queue, and no further off than its own period. */
export async function scheduleChores(ctx: Context): Promise<void> {
  for (const { name, everyMs } of choresOf(ctx)) {
    const setWhere = gt(tasks.runAt, isoNow(ctx, everyMs + SKEW_MS));
    await ctx.db
      .insert(tasks)
      .values({ key: name, name, payload: {}, ...fromNow(ctx) })
      .onConflictDoUpdate({ target: tasks.key, set: fromNow(ctx), setWhere });
  }
}

/** Runs everything that is due by the context's clock. */
export async function runDueTasks(
  ctx: Context,
  signal?: AbortSignal,
  believeClock = (): boolean => true,
): Promise<void> {
  while (!signal?.aborted && (await runNext(ctx, believeClock))) await yieldToRequests();
}

/** The hourly chores' last runs show when the server last worked. */
async function watchClockSinceLastRun(ctx: Context): Promise<() => boolean> {
  const hourly = choresOf(ctx).filter(({ everyMs }) => everyMs <= HOUR_MS);
  const [chores] = await ctx.db
    .select({ lastRun: min(tasks.setAt) })
    .from(tasks)
    .where(
      inArray(
        tasks.name,
        hourly.map(({ name }) => name),
      ),
    );
  return watchClock(ctx.now, chores?.lastRun ?? undefined);
}

/** Keeps running due tasks. The returned function stops after the current chunk. */
export function startWorker(ctx: Context): () => Promise<void> {
  const stopping = new AbortController();
  let running: Promise<void> | undefined;
  let failing = false;
  let believeClock: (() => boolean) | undefined;
  // An outage is logged when it starts, and not at every poll.
  const report = (err: unknown): void => {
    if (!failing) ctx.log.error({ err }, outageOf(err) ?? 'task queue unavailable');
    failing = true;
  };
  const wake = (): void => {
    running ??= yieldToRequests()
      .then(async () => {
        believeClock ??= await watchClockSinceLastRun(ctx);
        await runDueTasks(ctx, stopping.signal, believeClock);
      })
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
