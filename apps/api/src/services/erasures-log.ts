// `erasures.log`: a second copy of the erasures and the journal, since a restore often follows the
// loss of the database. Several processes may share it.
import { createReadStream, statSync } from 'node:fs';
import { appendFile, open, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';
import { syncFolder } from '../config/disk';
import { perContext, type Context } from '../context';

/** The log is rewritten once it has doubled, and grown by at least this. */
const SLACK_BYTES = 256 * 1024;
const LOCK_RETRY_MS = 5;
const CHANGE_LINE = /^change ([\da-f-]{36}) (\d+) \w+:[\da-f]{64} [\w-]+;$/;

const logOf = (ctx: Context): string => path.join(ctx.config.DATA_DIR, 'erasures.log');
const compaction = perContext(() => ({ dueAtBytes: SLACK_BYTES }));

async function holding<T>(ctx: Context, lock: string, work: () => Promise<T>): Promise<T> {
  const handle = await open(path.join(ctx.config.DATA_DIR, `erasures-${lock}.lock`), 'a+', 0o600);
  try {
    while (!tryLock(handle.fd)) await setTimeout(LOCK_RETRY_MS);
    return await work();
  } finally {
    await handle.close();
  }
}

export function appendToLog(ctx: Context, lines: string): Promise<void> {
  return holding(ctx, 'append', () => appendFile(logOf(ctx), lines, { mode: 0o600, flush: true }));
}

export function readLog(ctx: Context): Promise<string | undefined> {
  return readFile(logOf(ctx), 'utf8').catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return undefined;
    throw error;
  });
}

/** The log's first bytes, less each change that a later one replaces. Any other line is kept. */
async function* currentLines(log: string, bytes: number): AsyncGenerator<string> {
  const lines = () => createInterface({ input: createReadStream(log, { end: bytes - 1 }) });
  const latest = new Map<string, number>();
  for await (const line of lines()) {
    const [, id, seq] = CHANGE_LINE.exec(line) ?? [];
    if (id) latest.set(id, Math.max(Number(seq), latest.get(id) ?? 0));
  }
  let batch: string[] = [];
  for await (const line of lines()) {
    const [, id, seq] = CHANGE_LINE.exec(line) ?? [];
    if (id && latest.get(id) !== Number(seq)) continue;
    if (id) latest.delete(id);
    if (batch.push(`${line}\n`) < 1000) continue;
    yield batch.join('');
    batch = [];
  }
  yield batch.join('');
}

/** Writers wait only while the lines that they added meanwhile are carried over. */
async function rewrite(ctx: Context, log: string, partial: string): Promise<void> {
  const { size } = await holding(ctx, 'append', () => stat(log));
  await writeFile(partial, currentLines(log, size), { mode: 0o600 });
  await holding(ctx, 'append', async () => {
    await appendFile(partial, await buffer(createReadStream(log, { start: size })), {
      flush: true,
    });
    await rename(partial, log);
    await syncFolder(ctx.config.DATA_DIR);
  });
}

/** Drops replaced changes, when that is due. A failure leaves the log as it was. */
export async function compactLog(ctx: Context): Promise<void> {
  const log = logOf(ctx);
  const partial = `${log}.partial`;
  const state = compaction(ctx);
  const size = statSync(log, { throwIfNoEntry: false })?.size ?? 0;
  if (size < state.dueAtBytes) return;
  // Neither a request beside this one, nor the next after a failure, tries it too.
  state.dueAtBytes = size + SLACK_BYTES;
  await holding(ctx, 'compact', () =>
    rewrite(ctx, log, partial).finally(() => rm(partial, { force: true })),
  );
  state.dueAtBytes = 2 * (await stat(log)).size + SLACK_BYTES;
}
