import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { errors } from '@rare/core/contract/errors';
import { imageSize, type Image, type ImageSize } from '@rare/core/contract/images';
import { DAY_MS } from '@rare/core/rules/local-time';
import {
  and,
  desc,
  eq,
  inArray,
  isNotNull,
  isNull,
  lt,
  notInArray,
  or,
  type SQL,
} from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { found } from '../../db/results';
import { storage } from '../../services/storage';
import { enqueue, type Task } from '../../services/tasks';
import { requireNotSuspended } from '../moderation/suspensions.service';
import { mayReadPost } from '../posts/access.service';
import { convertImage } from './convert';
import { images } from './images.tables';

/** How long an image waits in a draft for its post. */
const UNUSED_MS = 7 * DAY_MS;
const REMOVAL_CHUNK = 50;
const SWEEP_CHUNK = 1000;

const imageColumns = { id: images.id, width: images.width, height: images.height };
const keyOf = (id: string, size: ImageSize): string => `image-${id}-${size}.jpg`;
const ID_IN_KEY = /^image-([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})-/;

export async function uploadImage(ctx: Context, viewer: Viewer, path: string): Promise<Image> {
  await requireNotSuspended(ctx, viewer.id);
  const { files, ...shape } = await convertImage(path);
  // The row comes first, so that no file is ever without one to remove it by.
  const bytes = Object.values(files).reduce((sum, file) => sum + file.length, 0);
  const row = { ...shape, bytes, ownerId: viewer.id, createdAt: isoNow(ctx) };
  const image = found(await ctx.db.insert(images).values(row).returning(imageColumns));
  await Promise.all(
    imageSize.options.map((size) => storage(ctx).put(keyOf(image.id, size), files[size])),
  );
  return image;
}

export async function openImage(
  ctx: Context,
  viewer: Viewer,
  id: string,
  size: ImageSize,
): Promise<Readable> {
  const { ownerId, postId } = found(await ctx.db.select().from(images).where(eq(images.id, id)));
  const allowed = ownerId === viewer.id || (postId && (await mayReadPost(ctx, viewer, postId)));
  const content = allowed && (await storage(ctx).get(keyOf(id, size)));
  if (!content) throw errors.not_found();
  return content;
}

/** Removes the files of images that have no owner, and then their rows. */
export const removeFiles: Task<object> = {
  name: 'remove-image-files',
  async run(ctx) {
    const rows = await ctx.db
      .select({ id: images.id })
      .from(images)
      .where(isNull(images.ownerId))
      .limit(REMOVAL_CHUNK)
      .for('update', { skipLocked: true });
    const ids = rows.map(({ id }) => id);
    const keys = ids.flatMap((id) => imageSize.options.map((size) => keyOf(id, size)));
    await Promise.all(keys.map((key) => storage(ctx).remove(key)));
    await ctx.db.delete(images).where(inArray(images.id, ids));
    return ids.length === REMOVAL_CHUNK ? {} : undefined;
  },
};

/** After a restore: removes the files of images that are newer than the backup. */
export async function removeStrayFiles(ctx: Context): Promise<void> {
  const batch = new Map<string, string>();
  const sweep = async (): Promise<void> => {
    const asked = inArray(images.id, [...batch.values()]);
    const rows = await ctx.db.select({ id: images.id }).from(images).where(asked);
    const known = new Set(rows.map(({ id }) => id));
    for (const [key, id] of batch) if (!known.has(id)) await storage(ctx).remove(key);
    batch.clear();
  };
  for await (const key of storage(ctx).keys()) {
    const id = ID_IN_KEY.exec(key)?.[1];
    if (id && batch.set(key, id).size === SWEEP_CHUNK) await sweep();
  }
  await sweep();
}

/** Nobody can open these images from now on. Their files go after the commit. */
async function release(ctx: Context, which: SQL | undefined): Promise<void> {
  const released = await ctx.db
    .update(images)
    .set({ ownerId: null, postId: null })
    .where(which)
    .returning({ id: images.id });
  if (released.length > 0) await enqueue(ctx, removeFiles, {});
}

/** Makes these uploads a post's images, in this order, and removes its others. */
export async function attachImages(
  ctx: Context,
  ownerId: string,
  postId: string,
  ids: string[],
): Promise<Image[]> {
  await release(ctx, and(eq(images.postId, postId), notInArray(images.id, ids)));
  const free = or(isNull(images.postId), eq(images.postId, postId));
  const rows = await ctx.db
    .update(images)
    .set({ postId })
    .where(and(inArray(images.id, ids), eq(images.ownerId, ownerId), free))
    .returning(imageColumns);
  return [...new Set(ids)].map((id) => {
    const image = rows.find((row) => row.id === id);
    if (!image) throw errors.invalid_input({ [`imageIds.${ids.indexOf(id)}`]: 'image_gone' });
    return image;
  });
}

export function removeImage(ctx: Context, id: string): Promise<void> {
  return release(ctx, eq(images.id, id));
}

export function removeImagesOfPosts(ctx: Context, postIds: string[]): Promise<void> {
  return release(ctx, inArray(images.postId, postIds));
}

export function removeImagesOfMember(ctx: Context, userId: string): Promise<void> {
  return release(ctx, eq(images.ownerId, userId));
}

export function removeUnusedImages(ctx: Context): Promise<void> {
  return release(ctx, and(isNull(images.postId), lt(images.createdAt, isoNow(ctx, -UNUSED_MS))));
}

/** How many files the images of posts have. */
export async function countImageFiles(ctx: Context): Promise<number> {
  return (await ctx.db.$count(images, isNotNull(images.postId))) * imageSize.options.length;
}

/** The pictures themselves, newest first. Each is read only as the export is sent. */
export async function exportImages(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const own = eq(images.ownerId, userId);
  const rows = await ctx.db.select().from(images).where(own).orderBy(desc(images.createdAt));
  async function* exported(): AsyncGenerator<object> {
    for (const row of rows) {
      const file = await storage(ctx).get(keyOf(row.id, 'full'));
      const jpegBase64 = file ? (await buffer(file)).toString('base64') : null;
      yield { ...row, path: `/api/images/${row.id}`, jpegBase64 };
    }
  }
  return { images: exported() };
}
