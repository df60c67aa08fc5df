// What a feature calls to attach files to its things, list them and let them go.
import { errors } from '@rare/core/contract/errors';
import type { Attachment, AttachmentInput } from '@rare/core/contract/uploads';
import { and, eq, inArray, isNull, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import type { Holder } from './holder';
import { releaseUploads } from './removal.service';
import { uploads } from './uploads.tables';

export type { Holder };

/** `Holder.exists` for things that are rows of one table. */
export function rowOf(table: PgTable & { id: PgColumn }): Holder['exists'] {
  return (id) => sql`exists (select from ${table} where ${table.id} = ${id})`;
}

const heldBy = (holder: Holder, ids: string[]): SQL | undefined =>
  and(eq(uploads.holder, holder.name), inArray(uploads.holderId, ids));

interface Attaching {
  to: string;
  /** Who is saving. Their own unattached uploads can be added, and nobody else's. */
  by: string;
  files: AttachmentInput[];
  /** The body's field, for naming a file that cannot be attached. */
  field?: string;
}

/** Makes these the thing's files, in this order, and releases its others. Call it in the save's transaction. */
export async function attach(
  ctx: Context,
  holder: Holder,
  { to, by, files, field = 'attachments' }: Attaching,
): Promise<Attachment[]> {
  const ids = files.map(({ id }) => id);
  const own = eq(uploads.ownerId, by);
  const held = and(heldBy(holder, [to]), holder.idsPerUploader ? own : undefined);
  await releaseUploads(ctx, and(held, notInArray(uploads.id, ids)));
  const free = and(own, isNull(uploads.holder));
  const attached: Attachment[] = [];
  for (const [position, { id, description }] of files.entries()) {
    if (ids.indexOf(id) < position) continue;
    const [row] = await ctx.db
      .update(uploads)
      .set({ holder: holder.name, holderId: to, position, description })
      .where(and(eq(uploads.id, id), or(free, held)))
      .returning();
    const refuse = (issue: string) => errors.invalid_input({ [`${field}.${position}`]: issue });
    if (!row) throw refuse('image_gone');
    const { pdfName, bytes, width, height } = row;
    if (pdfName !== null && !holder.takesPdfs) throw refuse('photos_only');
    attached.push({ id, pdfName, bytes, width, height, description });
  }
  return attached;
}

/** Nobody can open these things' files from now on. They leave the store after the commit. */
export function releaseAttachments(ctx: Context, holder: Holder, ids: string[]): Promise<void> {
  return releaseUploads(ctx, heldBy(holder, ids));
}

/** A thing's files, as a column of a select: `attachments: attachmentsOf(noticeFiles, notices.id)`. */
export function attachmentsOf(holder: Holder, id: PgColumn): SQL<Attachment[]> {
  // Nested, because Drizzle leaves the table's name off a column at a selection's top level.
  const held = sql`file.holder = ${holder.name} and file.holder_id = ${id}`;
  return sql<Attachment[]>`(
    select coalesce(json_agg(json_build_object(
      'id', file.id, 'pdfName', file.pdf_name, 'bytes', file.bytes, 'width', file.width,
      'height', file.height, 'description', file.description) order by file.position), '[]')
    from uploads file where ${held})`;
}

/** The uploads that a member has attached to these things. */
export function ownUploadsOf(
  ctx: Context,
  holder: Holder,
  ownerId: string,
  ids: string[],
): Promise<{ id: string; holderId: string | null }[]> {
  return ctx.db
    .select({ id: uploads.id, holderId: uploads.holderId })
    .from(uploads)
    .where(and(heldBy(holder, ids), eq(uploads.ownerId, ownerId)));
}

/** Stored files in the form in which they are sent, for `requireRetry` and `isChange`. */
export function asSent(files: Attachment[]): AttachmentInput[] {
  return files.map(({ id, description }) => ({ id, description }));
}
