import { rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { errors } from '@rare/core/contract/errors';
import { isUnderWay, type ImportKind, type ImportReport } from '@rare/core/contract/imports';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { and, eq, inArray } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import { isoNow, type Context } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { EVERYTHING, outdate } from '../changes/changes.service';
import { printable, type ImportFile } from './importer';
import { imports } from './imports.tables';
import { isImportLockHeld, takeImportLock } from './lock.service';
import { runJob } from './runner';

const SAVE_EVERY_MS = 300;
const MAX_LISTED_FILES = 20;

interface ImportOptions {
  dryRun?: boolean;
  onProgress?(report: ImportReport): void;
}

const uploadPath = (id: string): string => path.join(tmpdir(), `rare-community-import-${id}`);

async function markInterrupted(ctx: Context, id?: string): Promise<void> {
  const underWay = inArray(imports.status, ['checking', 'applying']);
  const ended = await ctx.db
    .update(imports)
    .set({ status: 'interrupted' })
    .where(and(underWay, id ? eq(imports.id, id) : undefined))
    .returning({ id: imports.id });
  await Promise.all(ended.map((row) => rm(uploadPath(row.id), { force: true })));
}

/** Resolves once the import is the running one, and `ended` once it is over. */
async function begin(
  ctx: Context,
  id: string,
  kind: ImportKind,
  files: ImportFile[],
  { dryRun = false, onProgress }: ImportOptions,
): Promise<{ report: ImportReport; ended: Promise<void> }> {
  const importers = ctx.modules.flatMap((module) => module.importers ?? []);
  const importer = importers.find((candidate) => candidate.kind === kind);
  if (!importer) throw errors.invalid_input({ kind: 'invalid' });
  const report: ImportReport = {
    id,
    kind,
    dryRun,
    fileNames: files.slice(0, MAX_LISTED_FILES).map(({ name }) => printable(name)),
    status: 'checking',
    total: 0,
    counts: { added: 0, changed: 0, unchanged: 0, refused: 0 },
    refusals: [],
    failure: null,
    startedAt: isoNow(ctx),
  };
  const unlock = await takeImportLock(ctx);
  try {
    await markInterrupted(ctx);
    await ctx.db.insert(imports).values(report);
  } catch (error) {
    unlock();
    throw error;
  }

  let savedAt = 0;
  const save = async (): Promise<void> => {
    await ctx.db.update(imports).set(report).where(eq(imports.id, id));
    await outdate(ctx, { subject: 'imports' });
    savedAt = performance.now();
  };
  const announce = async (): Promise<void> => {
    onProgress?.(report);
    if (performance.now() - savedAt >= SAVE_EVERY_MS) await save();
  };
  const finish = async (): Promise<void> => {
    await save();
    // One that failed halfway has changed things too.
    if (!report.dryRun) await outdate(ctx, ...EVERYTHING);
  };
  const ended = runJob(ctx, { importer, files, report, announce }).then(finish).finally(unlock);
  return { report, ended };
}

/** Imports files to the end. A refused file is the report's `failure`, not an exception. */
export async function importFiles(
  ctx: Context,
  kind: ImportKind,
  paths: string[],
  options: ImportOptions = {},
): Promise<ImportReport> {
  const files = paths.map((file) => ({ path: file, name: path.basename(file) }));
  const { report, ended } = await begin(ctx, timeOrderedId(), kind, files, options);
  await ended;
  return report;
}

/** Takes over an uploaded file and imports it after the reply. */
export async function importUpload(
  ctx: Context,
  upload: ImportFile,
  { kind, dryRun, name = upload.name }: { kind: ImportKind; dryRun: boolean; name?: string },
): Promise<ImportReport> {
  const id = timeOrderedId();
  const file = { path: uploadPath(id), name };
  const discard = (): Promise<void> => rm(file.path, { force: true });
  await rename(upload.path, file.path);
  try {
    const { report, ended } = await begin(ctx, id, kind, [file], { dryRun });
    ended.finally(discard).catch((err: unknown) => ctx.log.error({ err }, 'import not recorded'));
    return report;
  } catch (error) {
    await discard();
    throw error;
  }
}

/** A report that is under way while nobody holds the lock has lost its process. */
async function settled(ctx: Context, report: ImportReport): Promise<ImportReport> {
  if (!isUnderWay(report) || (await isImportLockHeld(ctx))) return report;
  await markInterrupted(ctx, report.id);
  return getImport(ctx, report.id);
}

export async function getImport(ctx: Context, id: string): Promise<ImportReport> {
  return settled(ctx, found(await ctx.db.select().from(imports).where(eq(imports.id, id))));
}

export async function listImports(
  ctx: Context,
  query: PageQuery & { kind: ImportKind },
): Promise<Page<ImportReport>> {
  const paging = keyset([imports.startedAt, imports.id], query);
  const rows = await paging.rows(ctx.db.select().from(imports), eq(imports.kind, query.kind));
  const reports = await Promise.all(rows.map((row) => settled(ctx, row)));
  return paging.page(reports, ({ startedAt, id }) => [startedAt, id]);
}
