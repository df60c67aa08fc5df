// Every way in which an upload goes. Its row is released first, and a task removes its files.
import { DAY_MS } from '@rare/core/rules/local-time';
import { and, eq, inArray, isNotNull, isNull, lt, not, notInArray, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';
import { storage } from '../../services/storage';
import { enqueue, type Task } from '../../services/tasks';
import { idInKey, storageKeysOf } from './files';
import type { Holder } from './holder';
import { uploads } from './uploads.tables';

/** How long an upload waits in a draft. */
const UNATTACHED_MS = 7 * DAY_MS;
const REMOVAL_CHUNK = 50;
const SWEEP_CHUNK = 1000;

export const holdersOf = (ctx: Context): Holder[] =>
  ctx.modules.flatMap(({ holders = [] }) => holders);

/** Removes the files of released uploads, and then their rows. Queued tasks hold this name. */
export const removeFiles: Task<object> = {
  name: 'remove-image-files',
  async run(ctx) {
    const rows = await ctx.db
      .select()
      .from(uploads)
      .where(and(isNull(uploads.ownerId), isNull(uploads.holder)))
      .limit(REMOVAL_CHUNK)
      .for('update', { skipLocked: true });
    await Promise.all(rows.flatMap(storageKeysOf).map((key) => storage(ctx).remove(key)));
    const ids = rows.map(({ id }) => id);
    await ctx.db.delete(uploads).where(inArray(uploads.id, ids));
    return ids.length === REMOVAL_CHUNK ? {} : undefined;
  },
};

export async function releaseUploads(ctx: Context, which: SQL | undefined): Promise<void> {
  // A file's name may be a patient's. An empty one still says that it is a PDF.
  const nameless = { description: null, pdfName: sql`left(${uploads.pdfName}, 0)` };
  const released = await ctx.db
    .update(uploads)
    .set({ ownerId: null, holder: null, holderId: null, ...nameless })
    .where(which)
    .returning({ id: uploads.id });
  if (released.length > 0) await enqueue(ctx, removeFiles, {});
}

export function releaseUpload(ctx: Context, id: string): Promise<void> {
  return releaseUploads(ctx, eq(uploads.id, id));
}

export function releaseUploadsOfMember(ctx: Context, userId: string): Promise<void> {
  const lasting = holdersOf(ctx).flatMap((holder) => (holder.outlivesUploader ? holder.name : []));
  const goesWithThem = or(isNull(uploads.holder), notInArray(uploads.holder, lasting));
  return releaseUploads(ctx, and(eq(uploads.ownerId, userId), goesWithThem));
}

/** Releases the files of things that are gone. */
export async function releaseOrphans(ctx: Context): Promise<void> {
  for (const { name, exists } of holdersOf(ctx)) {
    const isThere = exists(sql`${uploads.holderId}`, sql`${uploads.ownerId}`, ctx);
    await releaseUploads(ctx, and(eq(uploads.holder, name), not(isThere)));
  }
}

export async function sweepUploads(ctx: Context): Promise<void> {
  const stale = lt(uploads.createdAt, isoNow(ctx, -UNATTACHED_MS));
  await releaseUploads(ctx, and(isNull(uploads.holderId), stale));
  await releaseOrphans(ctx);
}

/** After a restore: removes the files of uploads that are newer than the backup. */
export async function removeStrayFiles(ctx: Context): Promise<void> {
  const batch = new Map<string, string>();
  const sweep = async (): Promise<void> => {
    const asked = inArray(uploads.id, [...batch.values()]);
    const rows = await ctx.db.select({ id: uploads.id }).from(uploads).where(asked);
    const known = new Set(rows.map(({ id }) => id));
    for (const [key, id] of batch) if (!known.has(id)) await storage(ctx).remove(key);
    batch.clear();
  };
  for await (const key of storage(ctx).keys()) {
    const id = idInKey(key);
    if (id && batch.set(key, id).size === SWEEP_CHUNK) await sweep();
  }
  await sweep();
}

/** How many files the store should have for what is attached. */
export async function countAttachedFiles(ctx: Context): Promise<number> {
  const attached = isNotNull(uploads.holderId);
  const photos = await ctx.db.$count(uploads, and(attached, isNull(uploads.pdfName)));
  // A photo has a thumbnail too.
  return photos + (await ctx.db.$count(uploads, attached));
}
