import { searchKey } from '@rare/core/rules/search/keys';
import { isStorable, tidyText } from '@rare/core/rules/text/text';
import { FileRefused, refuseRow, type ImportRow } from './importer';
import { openSheets, type Sheet, type SheetRow } from './sheets';

/** How far down a sheet the header may lie. */
const HEADER_WITHIN_ROWS = 30;

/** One set of columns that a file may have. Names match in any case, spacing and punctuation. */
export interface Layout<Value> {
  required: readonly string[];
  optional: readonly string[];
  maxCellLength?: number;
  /** Gives nothing for a row that is no record, such as a heading. */
  read(cells: Record<string, string>, line: number): ImportRow<Value> | undefined;
}

/** Declares a layout. A cell is tidied text, and is undefined only where the file lacks its column. */
export function defineLayout<Value, Required extends string, Optional extends string>(layout: {
  required: readonly Required[];
  optional: readonly Optional[];
  maxCellLength?: number;
  read(
    cells: Record<Required, string> & Partial<Record<Optional, string>>,
    line: number,
  ): ImportRow<Value> | undefined;
}): Layout<Value> {
  return layout as Layout<Value>;
}

interface Header<Value> extends SheetRow {
  sheet: Sheet;
  layout: Layout<Value>;
  missing: string[];
}

/** Of the rows that name any required column, the one that lacks the fewest. */
async function findHeader<Value>(
  readings: Sheet[],
  layouts: Layout<Value>[],
): Promise<Header<Value> | undefined> {
  let best: Header<Value> | undefined;
  let failure: unknown;
  for (const sheet of readings) {
    try {
      let rowsLeft = HEADER_WITHIN_ROWS;
      for await (const row of sheet()) {
        const names = new Set(row.cells.map((cell) => searchKey(cell.slice(0, 200))));
        const has = (name: string): boolean => names.has(searchKey(name));
        for (const layout of layouts) {
          const missing = layout.required.filter((name) => !has(name));
          const known = [...layout.required, ...layout.optional].filter(has).length;
          // A title may be one column's name, but a header in a wider file names two or more.
          if (known < Math.min(2, row.cells.length, layout.required.length)) continue;
          if (missing.length === 0) return { ...row, sheet, layout, missing };
          if (missing.length < (best?.missing.length ?? Infinity)) {
            best = { ...row, sheet, layout, missing };
          }
        }
        if (--rowsLeft === 0) break;
      }
    } catch (error) {
      // The wrong separator can make a sound file look broken.
      if (sheet === readings[0]) failure = error;
    }
  }
  if (failure) throw failure;
  return best;
}

function rowReader<Value>(header: Header<Value>): (row: SheetRow) => ImportRow<Value> | undefined {
  const { layout } = header;
  const { maxCellLength: max = Infinity } = layout;
  const names = header.cells.map(searchKey);
  const columns = [...layout.required, ...layout.optional]
    .map((field) => ({ field, at: names.indexOf(searchKey(field)) }))
    .filter(({ at }) => at >= 0);
  return ({ line, cells }) => {
    // Files that were joined end to end repeat their header.
    if (columns.every(({ at }) => cells[at] === header.cells[at])) return undefined;
    if (cells.slice(names.length).some((cell) => cell.trim() !== '')) {
      return refuseRow(line, 'uneven_row', { cells: cells.length, columns: names.length });
    }
    const values: Record<string, string> = {};
    for (const { field, at } of columns) {
      const value = tidyText(cells[at] ?? '');
      if (value.length > max) return refuseRow(line, 'too_long', { field, max });
      if (!isStorable(value)) return refuseRow(line, 'invalid_value', { field, value });
      values[field] = value;
    }
    return layout.read(values, line);
  };
}

async function* rowsUnder<Value>(header: Header<Value>): AsyncGenerator<ImportRow<Value>> {
  const read = rowReader(header);
  const columns = header.cells.length;
  let last: SheetRow | undefined;
  let othersAreFull = true;
  for await (const row of header.sheet()) {
    if (row.line <= header.line || row.cells.every((cell) => cell.trim() === '')) continue;
    const result = last && read(last);
    if (result) yield result;
    othersAreFull &&= !last || last.cells.length >= columns;
    last = row;
  }
  // Some programs drop empty cells at a row's end. Where only the last row is short, it was cut.
  const result =
    last && othersAreFull && last.cells.length < columns
      ? refuseRow(last.line, 'uneven_row', { cells: last.cells.length, columns })
      : last && read(last);
  if (result) yield result;
}

/**
 * Streams the rows of a CSV or XLSX file, for an importer's `read`. Every sheet that has the
 * columns of one of `layouts` is read by the first such layout.
 */
export async function* readTable<Value>(
  path: string,
  layouts: Layout<Value>[],
): AsyncGenerator<ImportRow<Value>> {
  const headers: Header<Value>[] = [];
  for (const readings of await openSheets(path)) {
    const header = await findHeader(readings, layouts);
    if (header) headers.push(header);
  }
  const usable = headers.filter(({ missing }) => missing.length === 0);
  if (usable.length === 0) {
    const choices = layouts.map(({ required }) => required.join(', '));
    const columns = headers[0]?.missing.join(', ') ?? choices.join(' / ');
    throw new FileRefused('missing_columns', { columns });
  }
  for (const header of usable) yield* rowsUnder(header);
}
