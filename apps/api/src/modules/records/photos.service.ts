// The pictures of photo records. They come after their record, so that no push waits for one.
import type { Readable } from 'node:stream';
import type { ImageSize } from '@rare/core/contract/images';
import { PHOTO_GRACE_MS } from '@rare/core/contract/records/photos';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { found } from '../../db/results';
import { attach, ownUploadsOf, type Holder } from '../uploads/holders.service';
import { openUpload, uploadImage } from '../uploads/uploads.service';
import { records } from './records.tables';

export const recordPhotos: Holder = {
  name: 'photo',
  // Two accounts that imported one file have records with the same ids.
  idsPerUploader: true,
  mayOpen: async () => false,
  // A deleted record that keeps its body is one that the member may still choose to keep.
  exists: (id, uploaderId, ctx) => sql`exists (
    select from records where records.user_id = ${uploaderId} and records.id = ${id}::text
      and (body is not null or trace -> 'kept' is not null
        or updated_at > ${isoNow(ctx, -PHOTO_GRACE_MS)}))`,
};

async function requirePhotoRecord(ctx: Context, userId: string, id: string): Promise<void> {
  const own = and(eq(records.userId, userId), eq(records.id, id));
  const isPhoto = and(eq(records.kind, 'photo'), isNotNull(records.body));
  found(await ctx.db.select({ id: records.id }).from(records).where(and(own, isPhoto)));
}

export async function missingPictures(
  ctx: Context,
  userId: string,
  ids: string[],
): Promise<string[]> {
  const held = await ownUploadsOf(ctx, recordPhotos, userId, ids);
  return ids.filter((id) => !held.some(({ holderId }) => holderId === id));
}

export async function savePicture(
  ctx: Context,
  userId: string,
  id: string,
  source: string,
): Promise<void> {
  await requirePhotoRecord(ctx, userId, id);
  if ((await missingPictures(ctx, userId, [id])).length === 0) return;
  const image = await uploadImage(ctx, userId, source);
  const files = [{ id: image.id, description: null }];
  await ctx.transaction(() => attach(ctx, recordPhotos, { to: id, by: userId, files }));
}

export async function openPicture(
  ctx: Context,
  viewer: Viewer,
  id: string,
  size: ImageSize,
): Promise<Readable> {
  await requirePhotoRecord(ctx, viewer.id, id);
  const upload = found(await ownUploadsOf(ctx, recordPhotos, viewer.id, [id]));
  return (await openUpload(ctx, viewer, upload.id, size)).content;
}
