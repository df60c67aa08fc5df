import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { imageRoutes, MAX_IMAGE_BYTES } from '@rare/core/contract/images';
import { postRoutes } from '@rare/core/contract/posts';
import { settingsRoutes } from '@rare/core/contract/settings';
import { documentRoutes } from '@rare/core/contract/uploads';
import { DAY_MS } from '@rare/core/rules/local-time';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { storage } from '../../services/storage';
import { scheduleChores } from '../../services/tasks';
import { saveFile } from '../../testing/imports';
import { refusal, startTestApi } from '../../testing/test-api';
import { users } from '../accounts/accounts.tables';
import { eraseAccount, read, report, several, write } from '../posts/testing/scene';
import * as convert from './convert';
import { attach, attachmentsOf } from './holders.service';
import { sweepUploads } from './removal.service';
import { uploadsModule } from './uploads.routes';

const api = await startTestApi();
const [author, reader] = await several(api, 2);

const canvas = (width = 40, height = 20, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });
const jpeg = await canvas().jpeg().toBuffer();
const upload = (bytes = jpeg, by = author) =>
  by.call(imageRoutes.upload, { file: new Blob([bytes]), fileName: '사진.jpg' });
const fetchImage = async (by, { id }, size?) => {
  const reply = await by.call(imageRoutes.read, { params: { id }, query: { size } });
  return Buffer.from(await reply.arrayBuffer());
};
async function filesOf({ id }) {
  await api.runTasks();
  let count = 0;
  for await (const key of storage(api.ctx).keys()) count += Number(key.includes(id));
  return count;
}

test('case 33: a geotagged portrait photo is upright, with no metadata', async () => {
  const blueLeft = { input: await canvas(800, 1200, 'blue').png().toBuffer(), left: 0, top: 0 };
  const photo = await canvas(1600, 1200)
    .composite([blueLeft])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Pocketcam' }, IFD3: { GPSLatitude: '37/1 33/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(photo.includes('Pocketcam')).toBe(true);
  const image = await upload(photo);
  expect(image).toMatchObject({ width: 1200, height: 1600 });
  for (const [size, width] of [
    ['full', 1200],
    ['thumbnail', 640],
  ]) {
    const served = await fetchImage(author, image, size);
    const { exif, xmp, iptc, orientation, ...rest } = await sharp(served).metadata();
    expect([exif ?? xmp ?? iptc ?? orientation, rest.width]).toEqual([undefined, width]);
    const pixels = await sharp(served).raw().toBuffer();
    const topRightBlue = pixels[rest.width * 3 - 1];
    expect(topRightBlue).toBeGreaterThan(200);
  }
});

test.each(['png', 'webp', 'gif', 'avif'] as const)(
  '%s is read, whatever its name',
  async (kind) => {
    const image = await upload(await canvas().toFormat(kind).toBuffer());
    expect((await sharp(await fetchImage(author, image)).metadata()).format).toBe('jpeg');
  },
);

test('what is not a whole image is refused with its cause', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const large = await canvas(900, 900).jpeg().toBuffer();
  for (const bytes of [svg, 'text', '', large.subarray(0, large.length / 2)])
    expect((await refusal(upload(Buffer.from(bytes)))).code).toBe('not_an_image');
  expect((await refusal(upload(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0')))).code).toBe(
    'heic_image',
  );

  const huge = Buffer.from(jpeg);
  huge.writeUInt32BE(20_000 * 0x10001, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  expect((await refusal(upload(huge))).code).toBe('too_many_pixels');
});

test('a file that would be decoded whole is refused if that takes too much memory', async () => {
  const whole = await canvas().jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
  expect((await upload(whole)).width).toBe(40);
  whole.writeUInt32BE(10_000 * 0x10001, whole.indexOf(Buffer.from([0xff, 0xc2])) + 5);
  expect((await refusal(upload(whole))).code).toBe('too_many_pixels');
});

test('10 MB is accepted, and one byte more is not', async () => {
  expect((await upload(Buffer.concat([jpeg], MAX_IMAGE_BYTES))).width).toBe(40);
  expect((await refusal(upload(Buffer.concat([jpeg], MAX_IMAGE_BYTES + 1)))).status).toBe(413);
});

test('an image is served to those who may see its post', async () => {
  const image = await upload();
  expect((await refusal(fetchImage(reader, image))).status).toBe(404);
  const post = await write(author, 'Rash', { imageIds: [image.id], imageDescriptions: ['Arm'] });
  expect((await read(reader, post)).images).toEqual([{ ...image, description: 'Arm' }]);
  expect((await fetchImage(reader, image)).length).toBeGreaterThan(0);
  expect((await refusal(fetchImage(api.guest, image))).status).toBe(401);
  for (const reporter of await several(api, 3)) await report(reporter, post);
  expect((await refusal(fetchImage(reader, image))).status).toBe(404);
});

test('a post takes up to four of its author’s own unused images', async () => {
  const member = await api.member();
  const used = await upload(jpeg, member);
  const foreign = await upload();
  await write(member, 'First', { imageIds: [used.id] });
  for (const id of [used.id, foreign.id, randomUUID()]) {
    const { fields } = await refusal(write(member, 'Second', { imageIds: [id] }));
    expect(fields).toEqual({ 'imageIds.0': 'image_gone' });
  }
  const five = { imageIds: Array(5).fill(used.id) };
  expect((await refusal(write(member, 'x', five))).fields).toEqual({ imageIds: 'too_many:4' });
  expect((await member.call(postRoutes.mine, { query: {} })).items).toHaveLength(1);
});

test('files go with an edit, a deleted post, a deleted account, or a week unused', async () => {
  const member = await api.member();
  const [dropped, deleted, kept, unused] = await Promise.all(
    [1, 2, 3, 4].map(() => upload(jpeg, member)),
  );
  const lasting = await write(member, 'x', { imageIds: [kept.id] });
  const params = await write(member, 'x', { imageIds: [dropped.id, deleted.id] });
  await member.call(postRoutes.edit, { params, body: { body: 'x', imageIds: [deleted.id] } });
  expect([await filesOf(dropped), await filesOf(deleted)]).toEqual([0, 2]);
  await member.call(postRoutes.remove, { params });
  expect([await filesOf(deleted), await filesOf(unused)]).toEqual([0, 2]);

  await scheduleChores(api.ctx);
  api.clock.advance(8 * DAY_MS);
  expect([await filesOf(unused), await filesOf(kept)]).toEqual([0, 2]);
  await eraseAccount(api, member, false);
  expect([await filesOf(kept), (await read(reader, lasting)).images]).toEqual([0, []]);
});

test('an upload waits where no other user can read it, and is gone by the reply', async () => {
  const { convertImage } = convert;
  let folder;
  let mode;
  vi.spyOn(convert, 'convertImage').mockImplementationOnce((file) => {
    folder = path.dirname(file);
    mode = statSync(folder).mode & 0o777;
    return convertImage(file);
  });
  await upload();
  expect([mode, existsSync(folder)]).toEqual([0o700, false]);
});

test('a form field with a huge index is refused', async () => {
  const sent = author.http().post('/api/images').field('a[999999999]', '1');
  expect((await sent.attach('file', jpeg, 'a.jpg')).body.error.fields).toEqual({ file: 'invalid' });
});

test('the drawing process ends in silence when its parent has gone', async () => {
  const program = new URL('./draw.js', import.meta.url);
  const child = fork(program, [saveFile(api.ctx, 'a.jpg', jpeg)], { execArgv: [], silent: true });
  const exited = new Promise((resolve) => child.once('exit', resolve));
  child.disconnect();
  expect([await text(child.stderr), await exited]).toEqual(['', 0]);
});

test('the export holds every image whatever their size, or else fails', async () => {
  const member = await api.member();
  const large = Buffer.concat([jpeg], 11 * 1024 * 1024);
  for (let count = 0; count < 3; count++)
    await storage(api.ctx).put(`image-${(await upload(jpeg, member)).id}-full.jpg`, large);
  const exported = async () => (await member.call(settingsRoutes.exportAccount)).json();
  const whole = ({ jpegBase64 }) => Buffer.from(jpegBase64, 'base64').equals(large);
  expect((await exported()).images.map(whole)).toEqual([true, true, true]);

  const { get } = storage(api.ctx);
  vi.spyOn(storage(api.ctx), 'get').mockImplementationOnce(get).mockRejectedValueOnce(new Error());
  await expect(exported()).rejects.toThrow();
});

const PDF = '%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\r\n';
const uploadPdf = (by, content = PDF, name = '진단서.pdf') =>
  by.call(documentRoutes.upload, { file: new Blob([content]), query: { name } });
const fetchPdf = (by, { id }) => by.call(documentRoutes.read, { params: { id } });

test('a PDF is known by its content, and is served as a download under a safe name', async () => {
  for (const content of [jpeg, '', '<html>', PDF.slice(0, 20)])
    expect((await refusal(uploadPdf(author, content))).code).toBe('not_a_pdf');
  const pdf = await uploadPdf(author, PDF, '../진단서.html');
  expect(pdf.pdfName).toBe('_진단서.html.pdf');
  const reply = await fetchPdf(author, pdf);
  expect(reply.headers.get('content-type')).toBe('application/pdf');
  expect(reply.headers.get('content-disposition')).toMatch(/^attachment;/);
  expect(await reply.text()).toBe(PDF);
  expect((await refusal(fetchPdf(reader, pdf))).status).toBe(404);
  expect((await refusal(fetchImage(author, pdf))).status).toBe(404);
  const { fields } = await refusal(write(author, 'x', { imageIds: [pdf.id] }));
  expect(fields).toEqual({ 'imageIds.0': 'photos_only' });
  const { documents } = await (await author.call(settingsRoutes.exportAccount)).json();
  expect(documents.map(({ pdfBase64 }) => atob(pdfBase64))).toEqual([PDF]);
});

test('a holder says who opens its files, which may outlive their uploader but not it', async () => {
  let isThere = true;
  const board = {
    name: 'board',
    takesPdfs: true,
    outlivesUploader: true,
    mayOpen: async (_, viewer) => viewer.id === reader.id,
    exists: () => sql.raw(`(${isThere})`),
  };
  uploadsModule.holders = [board];
  onTestFinished(() => void delete uploadsModule.holders);
  const member = await api.member();
  const pdf = await uploadPdf(member);
  const photo = await upload(jpeg, member);
  const files = [photo, pdf].map(({ id }) => ({ id, description: null }));
  await attach(api.ctx, board, { to: reader.id, by: member.id, files });
  expect((await refusal(fetchPdf(member, pdf))).status).toBe(404);

  await eraseAccount(api, member, true);
  const kept = await attach(api.ctx, board, {
    to: reader.id,
    by: author.id,
    files: files.toReversed(),
  });
  const listed = await api.ctx.db
    .select({ files: attachmentsOf(board, users.id) })
    .from(users)
    .where(eq(users.id, reader.id));
  expect([listed, kept[0]]).toEqual([[{ files: kept }], pdf]);
  await sweepUploads(api.ctx);
  expect([await filesOf(pdf), await (await fetchPdf(reader, pdf)).text()]).toEqual([1, PDF]);
  isThere = false;
  await sweepUploads(api.ctx);
  expect([await filesOf(pdf), await filesOf(photo)]).toEqual([0, 0]);
});
