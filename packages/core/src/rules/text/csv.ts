import Papa from 'papaparse';

type Cell = string | number | boolean | null | undefined;

/** CSV that a spreadsheet opens as written: a BOM for Korean, and no cell read as a formula. */
export function toCsv(rows: Cell[][]): string {
  return `\ufeff${Papa.unparse(rows, { escapeFormulae: /^\s*[=+\-@＝＋－＠]|^[\t\r]/ })}\r\n`;
}
