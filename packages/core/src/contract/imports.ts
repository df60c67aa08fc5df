import * as z from 'zod';
import { defineErrors } from './errors';
import { idParams, queryFlag } from './fields';
import { importProblem } from './import-problems';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';

/** The command line has no such limit. */
export const MAX_UPLOAD_BYTES = 500 * 1024 * 1024;

export const importKind = z.enum(['diseases', 'medicines', 'hospitals', 'trials', 'news']);
export type ImportKind = z.infer<typeof importKind>;

const importCounts = z.object({
  added: z.number(),
  changed: z.number(),
  unchanged: z.number(),
  refused: z.number(),
});
export type ImportCounts = z.infer<typeof importCounts>;

export const importReport = z.object({
  id: z.string(),
  kind: importKind,
  fileNames: z.array(z.string()),
  dryRun: z.boolean(),
  status: z.enum(['checking', 'applying', 'done', 'failed', 'interrupted']),
  /** The rows found in the files. It grows while they are checked. */
  total: z.number(),
  counts: importCounts,
  /** The first refused rows. */
  refusals: z.array(importProblem),
  failure: importProblem.nullable(),
  startedAt: z.string(),
});
export type ImportReport = z.infer<typeof importReport>;

export function isUnderWay({ status }: Pick<ImportReport, 'status'>): boolean {
  return status === 'checking' || status === 'applying';
}

export function rowsDone({ added, changed, unchanged, refused }: ImportCounts): number {
  return added + changed + unchanged + refused;
}

export const importErrors = defineErrors({
  import_running: [409, 'Another import is running. Wait for it to finish.'],
});

export const importRoutes = {
  start: defineRoute({
    method: 'POST',
    path: '/imports',
    access: 'editor',
    summary: 'Upload a file and start importing it',
    query: z.object({
      kind: importKind,
      dryRun: queryFlag.default(false),
      /** Shown in the report in place of the uploaded file's own name. */
      name: z.string().min(1).max(255).optional(),
    }),
    upload: { maxBytes: MAX_UPLOAD_BYTES },
    response: importReport,
    status: 202,
    rateLimit: { requests: 120, seconds: 3600 },
    outdates: ['imports'],
  }),
  get: defineRoute({
    method: 'GET',
    path: '/imports/:id',
    access: 'editor',
    summary: 'The progress or report of an import',
    params: idParams,
    response: importReport,
    shows: ['imports'],
  }),
  list: defineRoute({
    method: 'GET',
    path: '/imports',
    access: 'editor',
    summary: 'The imports of one kind, newest first',
    query: pageQuery.extend({ kind: importKind }),
    response: pageOf(importReport),
    shows: ['imports'],
  }),
};
