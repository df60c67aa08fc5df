// A measured value and a reference range stay text, so that "<0.5" and "0.50" are shown as reported.
import { readNumber, UnreadNumber } from '../text/numbers';
import { normalized } from '../text/text';

type Bound = '<' | '≤' | '>' | '≥';

export interface Value {
  /** As it is stored and shown. */
  text: string;
  /** The true value is somewhere beyond the number. */
  bound: Bound | null;
  /** One, two for a pair such as 120/80, or none for a result such as 2+. */
  numbers: number[];
}

export interface ReferenceRange {
  text: string;
  low: number | null;
  high: number | null;
}

/** Text that could not be read, with the issue to show beside its field. */
export interface Unread {
  issue: string;
}

const BOUNDS: Record<string, Bound> = {
  '<': '<',
  '<=': '≤',
  '≤': '≤',
  '≦': '≤',
  '>': '>',
  '>=': '≥',
  '≥': '≥',
  '≧': '≥',
  미만: '<',
  이하: '≤',
  초과: '>',
  이상: '≥',
};
const BOUNDED = /^(<=|>=|[<≤≦>≥])? ?(.*?) ?(미만|이하|초과|이상)?$/;

/** What a test strip or a titre gives in place of a number. */
const GRADED = /^(\+{1,4}|[1-4]\+|-|±|\+\/-|1:\d+|negative|positive|trace|음성|양성|미량)$/i;
const PLAIN = /^-?\d+(\.\d+)?$/;
const BETWEEN = /^([-−]?[^-−–—~〜]+)[-−–—~〜](.+)$/;

const tidy = (typed: string): string =>
  normalized(typed.replace(/[¼-¾⅐-⅞]/g, ' $&'), 'NFKC')
    .replace(/\s+/g, ' ')
    .trim();

/** Writes each part as a plain decimal, or gives the issue of the first that is no number. */
function plainNumbers(parts: string[], otherwise: string): string[] | Unread {
  const plain: string[] = [];
  for (const part of parts.map((one) => one.trim())) {
    const number = readNumber(part);
    if (number instanceof UnreadNumber && number.issue === 'ambiguous_separator') return number;
    if (typeof number !== 'number') return { issue: otherwise };
    const digits = { useGrouping: false, maximumFractionDigits: 12 };
    plain.push(PLAIN.test(part) ? part : number.toLocaleString('en-US', digits));
  }
  return plain;
}

/** Reads `62.5`, `62,5`, `<0.5`, `0.5 미만`, `120/80` or `2+`. */
export function readValue(typed: string): Value | Unread {
  const text = tidy(typed);
  if (GRADED.test(text)) return { text, bound: null, numbers: [] };
  const [, before, rest = '', after] = BOUNDED.exec(text) ?? [];
  const bound = BOUNDS[before ?? after ?? ''] ?? null;
  const parts = rest.split('/');
  if ((before && after) || parts.length > (bound ? 1 : 2)) return { issue: 'not_a_value' };
  const plain = plainNumbers(parts, 'not_a_value');
  if ('issue' in plain) return plain;
  return { text: (bound ?? '') + plain.join('/'), bound, numbers: plain.map(Number) };
}

/** The parts of a value that is already in its stored form. It is quick enough for years of them. */
export function storedValue(text: string): Value {
  if (PLAIN.test(text)) return { text, bound: null, numbers: [Number(text)] };
  const value = readValue(text);
  return 'issue' in value ? { text, bound: null, numbers: [] } : value;
}

/** Reads `3.5-5.0`, `3.5 ~ 5.0`, `<1.8` or `60 이상`. */
export function readRange(typed: string): ReferenceRange | Unread {
  const [, from, to] = BETWEEN.exec(tidy(typed)) ?? [];
  const limit = readValue(typed);
  if (!('issue' in limit) && limit.bound) {
    const [number = null] = limit.numbers;
    const isUpper = limit.bound === '<' || limit.bound === '≤';
    return { text: limit.text, low: isUpper ? null : number, high: isUpper ? number : null };
  }
  // A slash here is a blood pressure, which would otherwise be read as a fraction.
  if (!from || !to || typed.includes('/')) return { issue: 'not_a_range' };
  const plain = plainNumbers([from, to], 'not_a_range');
  if ('issue' in plain) return plain;
  const [low = 0, high = 0] = plain.map(Number);
  return low > high ? { issue: 'not_a_range' } : { text: plain.join('–'), low, high };
}

/** The limits of a range that is already in its stored form. */
export function storedRange(text: string | null | undefined): ReferenceRange | null {
  const range = text ? readRange(text) : null;
  return range && 'text' in range ? range : null;
}
