// Takes files in and serves them. What they are attached to is in `holders.service.ts`.
import { readFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { errors } from '@rare/core/contract/errors';
import { imageSize, type ImageSize } from '@rare/core/contract/images';
import { documentErrors, type Attachment } from '@rare/core/contract/uploads';
import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { found } from '../../db/results';
import { storage } from '../../services/storage';
import { convertImage } from './convert';
import { keyOf, storageKeysOf } from './files';
import { holdersOf } from './removal.service';
import { uploads } from './uploads.tables';

/** Readers allow a little before a PDF's first line and after its last. */
const PDF_MARGIN_BYTES = 2048;
const LONGEST_STEM = 100;

type UploadRow = typeof uploads.$inferSelect;

async function store(
  ctx: Context,
  described: Pick<UploadRow, 'ownerId' | 'pdfName' | 'width' | 'height'>,
  contents: Buffer[],
): Promise<Attachment> {
  const bytes = contents.reduce((sum, content) => sum + content.length, 0);
  // The row comes first, so that no file is ever without one to remove it by.
  const values = { ...described, bytes, createdAt: isoNow(ctx) };
  const row = found(await ctx.db.insert(uploads).values(values).returning());
  await Promise.all(
    storageKeysOf(row).map((key, at) => storage(ctx).put(key, contents[at] as Buffer)),
  );
  return row;
}

export async function uploadImage(
  ctx: Context,
  ownerId: string,
  path: string,
): Promise<Attachment> {
  const { files, ...shape } = await convertImage(path);
  const contents = imageSize.options.map((size) => files[size]);
  return store(ctx, { ...shape, ownerId, pdfName: null }, contents);
}

function isWholePdf(content: Buffer): boolean {
  return (
    content.subarray(0, PDF_MARGIN_BYTES).includes('%PDF-') &&
    content.subarray(-PDF_MARGIN_BYTES).includes('%%EOF')
  );
}

/** A name that any device can save under, and that opens as a PDF and as nothing else. */
function safePdfName(given: string): string {
  const plain = given.replace(/\.pdf$/i, '').replace(/[\p{C}\\/:*?"<>|%#]/gu, '_');
  const letters = [...plain.replace(/^[.\s]+/, '')].slice(0, LONGEST_STEM);
  // File systems count a name's length in bytes.
  while (Buffer.byteLength(letters.join('')) > 2 * LONGEST_STEM) letters.pop();
  return `${letters.join('').trim() || 'document'}.pdf`;
}

export async function uploadPdf(
  ctx: Context,
  ownerId: string,
  file: { path: string; name: string },
): Promise<Attachment> {
  const content = await readFile(file.path);
  if (!isWholePdf(content)) throw documentErrors.not_a_pdf({ file: 'not_a_pdf' });
  return store(ctx, { ownerId, pdfName: safePdfName(file.name), width: 0, height: 0 }, [content]);
}

async function mayOpen(ctx: Context, viewer: Viewer, row: UploadRow): Promise<boolean> {
  const holder = holdersOf(ctx).find(({ name }) => name === row.holder);
  const isOwn = row.ownerId === viewer.id;
  if (!holder || !row.holderId) return isOwn;
  return (isOwn && !holder.outlivesUploader) || holder.mayOpen(ctx, viewer, row.holderId);
}

/** A photo of the size asked for, or a PDF. */
export async function openUpload(
  ctx: Context,
  viewer: Viewer,
  id: string,
  wanted: ImageSize | 'pdf',
): Promise<{ content: Readable; pdfName: string | null }> {
  const ofType = wanted === 'pdf' ? isNotNull(uploads.pdfName) : isNull(uploads.pdfName);
  const row = found(
    await ctx.db
      .select()
      .from(uploads)
      .where(and(eq(uploads.id, id), ofType)),
  );
  const key = wanted === 'pdf' ? keyOf(row) : keyOf(row, wanted);
  const content = (await mayOpen(ctx, viewer, row)) && (await storage(ctx).get(key));
  if (!content) throw errors.not_found();
  return { content, pdfName: row.pdfName };
}

/** The files themselves, newest first. Each is read only as the export is sent. */
export async function exportUploads(
  ctx: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const own = eq(uploads.ownerId, userId);
  const rows = await ctx.db.select().from(uploads).where(own).orderBy(desc(uploads.createdAt));
  async function* section(name: 'images' | 'documents', field: string): AsyncGenerator<object> {
    for (const { holder, holderId, position, ...row } of rows) {
      if ((row.pdfName === null) !== (name === 'images')) continue;
      const file = await storage(ctx).get(keyOf(row));
      yield {
        ...row,
        ...(holder && { [`${holder}Id`]: holderId }),
        path: `/api/${name}/${row.id}`,
        [field]: file ? (await buffer(file)).toString('base64') : null,
      };
    }
  }
  return { images: section('images', 'jpegBase64'), documents: section('documents', 'pdfBase64') };
}
