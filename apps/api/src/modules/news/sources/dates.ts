import { isSourceDate } from '@rare/core/contract/news-content';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME = new RegExp(`\\b(${MONTHS.join('|')})[a-z]*`, 'i');
const YEAR = /\b(?:19|20)\d\d\b/;
const TIME = /\d?\d:\d\d.*/;
const YEAR_FIRST = /^(\d{4})(?:[-/.년] ?(\d\d?)(?:[-/.월] ?(\d\d?))?|(\d\d)(\d\d))(?!\d)/;

function partsOf(text: string): (string | undefined)[] {
  const [, year, ...rest] = YEAR_FIRST.exec(text) ?? [];
  if (year) return [year, ...rest.filter(Boolean)];
  const name = MONTH_NAME.exec(text)?.[1]?.toLowerCase();
  const month = name && String(MONTHS.indexOf(name) + 1);
  return [YEAR.exec(text)?.[0], month, month && /\b\d\d?\b/.exec(text)?.[0]];
}

/**
 * As much of a date as the source is sure of: `2025`, `2025-11` or `2025-11-07`. It is the
 * publisher's own calendar day, whatever the zone. A range gives its start, and an ambiguous
 * `01/02/2024` only its year.
 */
export function readSourceDate(written = ''): string | undefined {
  const parts = partsOf(written.trim().replace(TIME, ''));
  const prefixes = [3, 2, 1].map((length) =>
    parts
      .slice(0, length)
      .map((part) => part?.padStart(2, '0') ?? '?')
      .join('-'),
  );
  return prefixes.find(isSourceDate);
}
