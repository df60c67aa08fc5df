import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { FileRefused } from './importer';
import { unzipped } from './zip.service';

const MEGABYTE = 1024 * 1024;
/** A workbook cannot be streamed, so these bound the memory that it takes. */
const MAX_UNPACKED_MB = 150;
const MAX_CELLS = 10_000_000;
/** Spreadsheets pack 10 to 30 times. */
const MAX_PACKING_RATIO = 200;

export const EXPECTED = { expected: 'CSV, XLSX' };

/** A row's tag, or a cell's. One that closes itself holds nothing. */
const PLACED_TAG = /<(?:\w+:)?(?:c|row)\s[^<>]*?\br=["']([A-Z]*)(\d+)["'][^<>]*?(\/?)>/g;
const LONGEST_TAG = 1000;

const columnNumber = (letters: string): number =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills the grid up to a sheet's furthest cell, however few cells there are. */
async function gridSize(xml: Readable): Promise<number> {
  const furthest = { row: 0, filledRow: 0, filledColumn: 0 };
  let text = '';
  for await (const chunk of xml as AsyncIterable<Buffer>) {
    text = text.slice(-LONGEST_TAG) + chunk.toString('latin1');
    for (const [, column, row, empty] of text.matchAll(PLACED_TAG)) {
      furthest.row = Math.max(furthest.row, Number(row));
      if (!column || empty) continue;
      furthest.filledRow = Math.max(furthest.filledRow, Number(row));
      furthest.filledColumn = Math.max(furthest.filledColumn, columnNumber(column));
    }
  }
  return furthest.row + furthest.filledRow * furthest.filledColumn;
}

/** Unpacks it once as a stream, since yauzl holds each part to its stated size and the reader does not. */
async function requireBounded(path: string): Promise<void> {
  const zip = await yauzl.openPromise(path);
  const limit = Math.min(MAX_UNPACKED_MB * MEGABYTE, MEGABYTE + zip.fileSize * MAX_PACKING_RATIO);
  let unpacked = 0;
  let cells = 0;
  let isWorkbook = false;
  for await (const entry of zip.eachEntry()) {
    isWorkbook ||= entry.fileName === 'xl/workbook.xml';
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    unpacked += entry.uncompressedSize;
    if (unpacked > limit)
      throw new FileRefused('too_large', { limit: `${Math.floor(limit / MEGABYTE)} MB` });
    cells += await gridSize(unzipped(zip, entry));
    if (cells > MAX_CELLS)
      throw new FileRefused('too_many_cells', { max: MAX_CELLS.toLocaleString('en') });
  }
  if (!isWorkbook) throw new FileRefused('wrong_format', EXPECTED);
}

/** The cells of each sheet of an XLSX file, by row. */
export async function readWorkbook(path: string): Promise<unknown[][][]> {
  const { default: read } = await import('read-excel-file/node');
  try {
    await requireBounded(path);
    // Numbers stay as they were written, since most of them are codes.
    return (await read<string>(path, { parseNumber: (text) => text })).map(({ data }) => data);
  } catch (error) {
    throw error instanceof FileRefused ? error : new FileRefused('damaged', { format: 'XLSX' });
  }
}
