import { crc32, deflateSync } from 'node:zlib';
import { imageRoutes, MAX_IMAGE_BYTES } from '@rare/core/contract/images';
import { importRoutes, isUnderWay, type ImportKind } from '@rare/core/contract/imports';
import { syncRoutes } from '@rare/core/contract/records/sync';
import { systemRoutes } from '@rare/core/contract/system';
import { zipSync } from 'fflate';
import { createAccount, type Account } from '../support/accounts';
import { expect, test } from '../support/test';

// A server that unpacks or parses any of these whole runs out of heap, and stops answering.
test.use({ serverSettings: { NODE_OPTIONS: '--max-old-space-size=192' } });

const MB = 1024 * 1024;
const filled = (start: string, unit: string, megabytes: number) =>
  Buffer.concat([Buffer.from(start), Buffer.alloc(megabytes * MB, unit)]);

/** The start of a PNG that says it is this wide and high. */
function pngOf(side: number) {
  const number = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (name: string, data: Buffer) => {
    const named = Buffer.concat([Buffer.from(name), data]);
    return Buffer.concat([number(data.length), named, number(crc32(named))]);
  };
  return new Blob([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([number(side), number(side), Buffer.from([8, 6, 0, 0, 0])])),
    chunk('IDAT', deflateSync(Buffer.alloc(MB))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

function workbook(sheet: string | Buffer) {
  const relation = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return Buffer.from(
    zipSync({
      'xl/workbook.xml': Buffer.from(
        `<workbook xmlns:r="${relation}"><sheets><sheet name="s" sheetId="1" r:id="r"/></sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': Buffer.from(
        `<Relationships><Relationship Id="r" Type="${relation}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
      ),
      'xl/worksheets/sheet1.xml': Buffer.from(sheet),
    }),
  );
}

const sheetOf = (rows: string) => `<worksheet><sheetData>${rows}</sheetData></worksheet>`;
const overPacked = () => workbook(filled('<worksheet><sheetData>', '<row/>', 24));

/** The zip's directory says that its last part unpacks to 100 bytes. */
function understated(zip: Buffer) {
  zip.writeUInt32LE(100, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

const STUDY = '{"protocolSection":{"conditionsModule":{"conditions":[';
const FILES: [what: string, ImportKind, content: () => Uint8Array | string, refusal: string][] = [
  ['an over-packed workbook', 'medicines', overPacked, 'too_large'],
  ['a workbook that understates its size', 'medicines', () => understated(overPacked()), 'damaged'],
  [
    'one cell in the far corner',
    'hospitals',
    () => workbook(sheetOf('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')),
    'too_many_cells',
  ],
  [
    'a row numbered in billions',
    'diseases',
    () => workbook(sheetOf('<row r="4000000000"></row>')),
    'too_many_cells',
  ],
  ['a line of separators', 'hospitals', () => filled('id,name\n', ',', 60), 'too_large'],
  ['an over-packed zip', 'trials', () => zipSync({ 'a.json': filled('[', ' ', 24) }), 'too_large'],
  ['a study of millions of values', 'trials', () => filled(STUDY, '{},', 30), 'damaged'],
  ['a study nested without end', 'trials', () => filled(STUDY, '[', 30), 'damaged'],
  ['a study that is one endless text', 'trials', () => filled(`${STUDY}"`, 'a', 70), 'too_large'],
  [
    'a citation that is one endless line',
    'news',
    () => filled('TY  - JOUR\nTI  - ', 'a', 60),
    'too_large',
  ],
  [
    'a feed nested without end',
    'news',
    () => `<rss version="2.0"><channel>${'<a>'.repeat(MB)}</channel></rss>`,
    'damaged',
  ],
];

test('oversize bodies and images are refused within the cap', async ({ server }) => {
  const { call } = await createAccount(server);
  const codeOf = (reply: Promise<unknown>) => reply.catch(({ code }) => code);
  const push = (body: object) =>
    codeOf(call(syncRoutes.push, { body: { records: [{ kind: 'visit', body }] } }));
  const upload = (file: Blob) => codeOf(call(imageRoutes.upload, { file }));
  expect(await push({ notes: 'a'.repeat(60 * MB) })).toBe('too_large');
  expect(await push({ questions: Array(MB).fill({}) })).toBe('too_large');
  expect(await upload(new Blob([Buffer.alloc(6 * MAX_IMAGE_BYTES)]))).toBe('too_large');
  expect(await upload(pngOf(60_000))).toBe('too_many_pixels');

  // As many wrong values as the bounds let through.
  const stamp = { id: 'a', updatedAt: '2027-01-01T00:00:00Z', writeId: crypto.randomUUID() };
  const records = [{ ...stamp, kind: 'visit', body: { questions: Array(65_000).fill({}) } }];
  expect(await codeOf(call(syncRoutes.push, { body: { records } }))).toBe('invalid_input');
});

let editor: Account | undefined;

for (const [what, kind, content, refusal] of FILES) {
  test(`${what} is refused within the cap`, async ({ server }) => {
    const { call } = (editor ??= await createAccount(server, { editor: true }));
    const file = new Blob([content()]);
    const { id } = await call(importRoutes.start, { query: { kind }, file, fileName: 'upload' });
    const report = () => call(importRoutes.get, { params: { id } });
    await expect
      .poll(async () => isUnderWay(await report()), { timeout: 120_000, intervals: [100] })
      .toBe(false);
    expect((await report()).failure?.code).toBe(refusal);
    expect((await call(systemRoutes.health)).status).toBe('ok');
  });
}
