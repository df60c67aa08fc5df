import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { FileRefused } from './importer';
import { limitRecords, readHead, readText } from './text.service';
import { EXPECTED, readWorkbook } from './workbook';

const SEPARATORS = [',', ';', '\t', '|'];
const LINE_END = /\r\n?|\n/;
const MEGABYTE = 1024 * 1024;
const MAX_RECORD_MB = 4;
const SIGNATURES = { zip: '504b0304', oldExcel: 'd0cf11e0' };

export interface SheetRow {
  line: number;
  cells: string[];
}

/** Reads rows from the start, each time that it is called. */
export type Sheet = () => AsyncIterable<SheetRow> | Iterable<SheetRow>;

async function* csvRows(path: string, delimiter: string): AsyncGenerator<SheetRow> {
  // The parser's own count takes a CRLF inside quotes for two lines.
  let line = 1;
  const starts: number[] = [];
  const parser = parse({
    delimiter,
    on_record(cells) {
      starts.push(line);
      line += cells.join().split(LINE_END).length;
      return cells;
    },
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    max_record_size: MAX_RECORD_MB * MEGABYTE,
  });
  // The parser's own limit does not count separators.
  const text = limitRecords(readText(path), MAX_RECORD_MB);
  // A failure of either stream reaches the loop through the parser.
  const records: AsyncIterable<string[]> = pipeline(text.stream, parser, () => {});
  try {
    for await (const cells of records) {
      text.next();
      yield { line: starts.shift() ?? line, cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code === 'CSV_QUOTE_NOT_CLOSED') throw new FileRefused('cut_short', undefined, line);
    throw error.code === 'CSV_MAX_RECORD_SIZE'
      ? new FileRefused('too_large', { limit: `${MAX_RECORD_MB} MB` }, line)
      : new FileRefused('damaged', { format: 'CSV' }, line);
  }
}

function cellText(cell: unknown): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');
}

async function workbookSheets(path: string): Promise<Sheet[]> {
  return (await readWorkbook(path)).map(
    (data) => () => data.map((cells, index) => ({ line: index + 1, cells: cells.map(cellText) })),
  );
}

/**
 * A file's sheets, each as its possible readings. A workbook's sheet has one. A text file is one
 * sheet, with a reading for each separator: the right one is that which shows the header.
 */
export async function openSheets(path: string): Promise<Sheet[][]> {
  const signature = (await readHead(path, 4)).toString('hex');
  if (signature === SIGNATURES.oldExcel) throw new FileRefused('wrong_format', EXPECTED);
  if (signature === SIGNATURES.zip) return (await workbookSheets(path)).map((sheet) => [sheet]);
  return [SEPARATORS.map((separator) => () => csvRows(path, separator))];
}
