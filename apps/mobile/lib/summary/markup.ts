import type { Language } from '@rare/core/contract/fields';
import { html, type Html } from '@rare/core/rules/text/html';
import type { Summary } from './load';

export type Part = (summary: Summary, language: Language) => Html | false;

type Cell = Html | string | number | false | null | undefined;

/** A heading, how to read its cell, and the style of its cells. */
export type Column<Row> = [
  heading: string,
  read: (row: Row) => Cell,
  style?: 'name' | 'short' | 'figure' | 'typed',
];

/** A table under its title. It leaves out a column that is empty, and itself if it has no rows. */
export function titledTable<Row>(
  title: string,
  rows: Row[],
  columns: Column<Row>[],
  after?: Cell,
): Html | false {
  if (rows.length === 0) return false;
  const filled = columns.filter(([, read]) => rows.some((row) => Boolean(read(row))));
  const headings = filled.map(([heading, , style]) => html`<th class="${style}">${heading}</th>`);
  const cellsOf = (row: Row): Html[] =>
    filled.map(([, read, style]) => html`<td class="${style}">${read(row) || '–'}</td>`);
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headings}
        </tr>
      </thead>
      ${rows.map(
        (row) =>
          html`<tr>
            ${cellsOf(row)}
          </tr>`,
      )}
    </table>
    ${after ? html`<small>${after}</small>` : ''}`;
}

export function titledLine(title: string, line: string): Html {
  return html`<h2>${title}</h2>
    <p>${line}</p>`;
}
