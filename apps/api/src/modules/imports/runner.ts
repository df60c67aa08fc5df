import { access, constants, stat } from 'node:fs/promises';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { ImportProblem } from '@rare/core/contract/import-problems';
import type { ImportReport } from '@rare/core/contract/imports';
import type { Context } from '../../context';
import { rehearsing, chunkWriter, type ApplyChunk } from './chunks';
import { FileRefused, printable, problem } from './importer';
import type { Importer, ImportFile, Refusal } from './importer';

const DEFAULT_CHUNK_SIZE = 500;
const SMALLEST_CHUNK = 20;
/** A chunk has the embedded database to itself, and a request may wait for several. */
const CHUNK_MS = 30;
const MAX_LISTED_REFUSALS = 100;

/** An import at work. The runner writes its progress into `report`, and then calls `announce`. */
export interface Job<Value> {
  importer: Importer<Value>;
  files: ImportFile[];
  report: ImportReport;
  announce(): Promise<void>;
}

async function requireContent(path: string): Promise<void> {
  const found = await access(path, constants.R_OK).then(
    () => stat(path),
    () => undefined,
  );
  if (!found?.isFile()) throw new FileRefused('unreadable_file');
  if (found.size === 0) throw new FileRefused('empty_file');
}

async function eachFile(
  files: ImportFile[],
  work: (file: ImportFile) => Promise<void>,
): Promise<void> {
  for (const file of files) {
    await work(file).catch((error: unknown) => {
      if (error instanceof FileRefused) error.problem.file ??= printable(file.name);
      throw error;
    });
  }
}

/** Reads every file to its end. For a dry run, gives the keys that occur more than once. */
async function checkFiles<Value>(job: Job<Value>): Promise<Set<string>> {
  const { importer, report } = job;
  const seen = new Set<string>();
  const repeated = new Set<string>();
  await eachFile(job.files, async (file) => {
    await requireContent(file.path);
    const totalBefore = report.total;
    for await (const row of importer.read(file)) {
      const keys = report.dryRun && 'value' in row ? importer.keysOf(row.value) : [];
      for (const key of keys) (seen.has(key) ? repeated : seen).add(key);
      if (++report.total % SMALLEST_CHUNK > 0) continue;
      await job.announce();
      await yieldToRequests();
    }
    if (report.total === totalBefore) throw new FileRefused('no_records');
  });
  return repeated;
}

async function applyFiles<Value>(job: Job<Value>, apply: ApplyChunk<Value>): Promise<void> {
  const { importer, report } = job;
  const listedRoutine: ImportProblem[] = [];
  const refuse = (file: ImportFile, { routine, ...refusal }: Refusal): void => {
    if (++report.counts.refused > MAX_LISTED_REFUSALS) {
      // Thousands of routine refusals must not hide the rows that need mending.
      const spare = !routine && listedRoutine.pop();
      if (!spare) return;
      report.refusals.splice(report.refusals.indexOf(spare), 1);
    }
    const listed = { file: printable(file.name), ...refusal };
    report.refusals.push(listed);
    if (routine) listedRoutine.push(listed);
  };
  let chunk: Value[] = [];
  let rowsWaiting = 0;
  const largest = importer.chunkSize ?? DEFAULT_CHUNK_SIZE;
  let size = Math.min(SMALLEST_CHUNK, largest);
  const flush = async (file: ImportFile): Promise<void> => {
    const started = performance.now();
    const outcomes = await apply(chunk);
    const fitting = size * Math.min(CHUNK_MS / (performance.now() - started), 1.5);
    size = Math.min(Math.max(fitting, SMALLEST_CHUNK), largest);
    for (const { added = 0, changed = 0, unchanged = 0, refusals = [] } of outcomes) {
      report.counts.added += added;
      report.counts.changed += changed;
      report.counts.unchanged += unchanged;
      for (const refusal of refusals) refuse(file, refusal);
    }
    [chunk, rowsWaiting] = [[], 0];
    await job.announce();
    await yieldToRequests();
  };
  await eachFile(job.files, async (file) => {
    for await (const row of importer.read(file)) {
      if ('value' in row) chunk.push(row.value);
      else refuse(file, row.refusal);
      if (++rowsWaiting >= size) await flush(file);
    }
    await flush(file);
  });
}

/** Checks all of the files, then applies them. It leaves the report `done` or `failed`. */
export async function runJob<Value>(ctx: Context, job: Job<Value>): Promise<void> {
  const { importer, report } = job;
  try {
    const repeated = await checkFiles(job);
    report.status = 'applying';
    await job.announce();
    const run = await importer.start(ctx);
    const keysOf = (value: Value): string[] => importer.keysOf(value);
    const store = chunkWriter(ctx, run, keysOf);
    await applyFiles(job, report.dryRun ? rehearsing(ctx, store, keysOf, repeated) : store);
    if (!report.dryRun) await ctx.transaction(async () => run.finish?.());
    report.status = 'done';
  } catch (err) {
    if (!(err instanceof FileRefused)) ctx.log.error({ err, kind: report.kind }, 'import failed');
    report.failure = err instanceof FileRefused ? err.problem : problem('internal');
    report.status = 'failed';
  }
}
