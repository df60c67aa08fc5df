import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { afterAll, expect, it } from 'vitest';
import { defineLayout, readTable } from './table.service';

const folder = mkdtempSync(path.join(tmpdir(), 'rare-table-'));
afterAll(() => rmSync(folder, { recursive: true }));

const layout = defineLayout({
  required: ['code', 'full_name'],
  optional: ['note'],
  maxCellLength: 50,
  read: (cells) => ({ value: cells }),
});

async function read(content: string | Uint8Array) {
  const file = path.join(folder, 'upload');
  writeFileSync(file, content);
  const rows = [];
  try {
    for await (const row of readTable(file, [layout])) rows.push(row.value ?? row.refusal);
  } catch (error) {
    return error.problem ?? error;
  }
  return rows;
}

function workbook(...sheets: string[][][]) {
  const each = (make) => sheets.map((_, at) => make(at + 1)).join('');
  const cell = (text, column, row) =>
    `<c r="${'ABC'[column]}${row + 1}" t="inlineStr"><is><t>${text}</t></is></c>`;
  const rowXml = (cells, row) =>
    `<row r="${row + 1}">${cells.map((text, column) => cell(text, column, row)).join('')}</row>`;
  const relation = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${relation}"><sheets>${each((n) => `<sheet name="s${n}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((n) => `<Relationship Id="r${n}" Type="${relation}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
  };
  sheets.forEach((rows, at) => {
    parts[`xl/worksheets/sheet${at + 1}.xml`] =
      `<worksheet><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
    { level: 0 },
  );
}

function altered(zip: Uint8Array, word: string) {
  const bytes = Buffer.from(zip);
  bytes[bytes.indexOf(word)] ^= 1;
  return bytes;
}

const CLEAN = 'code,full_name\n007,"파브리병, 고전형"\n008,척수성 근위축증\n';
const ROWS = [
  { code: '007', full_name: '파브리병, 고전형' },
  { code: '008', full_name: '척수성 근위축증' },
];

it.each([
  ['as it is', CLEAN],
  ['with a BOM and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['in CP949', iconv.encode(CLEAN, 'cp949')],
  ['with semicolons', 'code;full_name\n007;파브리병, 고전형\n008;척수성 근위축증'],
  ['with tabs', 'code\tfull_name\n007\t파브리병, 고전형\n008\t척수성 근위축증\n'],
  ['under a title, among empty rows', `List of "codes"\n,\n${CLEAN}\n,\n`],
  ['with its header retyped', CLEAN.replace('code,full_name', 'CODE, Full Name')],
  ['joined to a second header', `${CLEAN}code,full_name\n`],
  [
    'as the second sheet of a workbook',
    workbook([['About']], [['Title'], ['code', 'full_name'], ...ROWS.map(Object.values)]),
  ],
])('reads a table %s', async (_, content) => {
  expect(await read(content)).toEqual(ROWS);
});

it.each(['St Mary’s', 'Sjögren’s syndrome', 'Behçet disease and Sjögren syndrome'])(
  'reads %s in Windows-1252 and in UTF-8',
  async (name) => {
    for (const encoding of ['windows-1252', 'utf-8']) {
      const file = iconv.encode(`code,full_name\n1,${name}\n2,The other one\n`, encoding);
      expect((await read(file))[0]).toEqual({ code: '1', full_name: name });
    }
  },
);

it.each([
  ['a word of CP949', iconv.encode('code,full_name\n1,Fabry disease (파브리)\n', 'cp949')],
  ['Shift JIS', iconv.encode('code,full_name\n1,ファブリー病はまれなびょうきです\n', 'shift_jis')],
])('refuses to guess at %s', async (_, content) => {
  expect(await read(content)).toMatchObject({ code: 'unknown_encoding' });
});

it.each(['\n', '\r\n'])('refuses a bad row by its line (%j), and reads the rest', async (end) => {
  const lines = ['code,full_name', '1,a,b', `2,${'x'.repeat(51)}`, '3,"two', 'lines"', '4'];
  const rows = await read(lines.join(end));
  expect(rows).toMatchObject([
    { code: 'uneven_row', line: 2 },
    { code: 'too_long', line: 3 },
    { code: '3', full_name: 'two\nlines' },
    { code: 'uneven_row', line: 6 },
  ]);
});

it.each([
  ['code,note\n1,a\n', { code: 'missing_columns', details: { columns: 'full_name' } }],
  ['{"studies": []}', { code: 'missing_columns', details: { columns: 'code, full_name' } }],
  ['code,full_name\n1,"cut', { code: 'cut_short' }],
  [workbook([['a']]).slice(0, 200), { code: 'damaged' }],
  [altered(workbook([['code', 'full_name']]), 'full_name'), { code: 'damaged' }],
  [zipSync({ 'a.csv': strToU8(CLEAN) }), { code: 'wrong_format' }],
])('names why a file is unusable (%#)', async (content, problem) => {
  expect(await read(content)).toMatchObject(problem);
});
