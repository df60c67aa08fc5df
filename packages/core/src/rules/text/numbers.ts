import { normalized } from './text';

/** Typed text that is no number. Validation reports its issue beside the field. */
export class UnreadNumber {
  readonly issue: string;
  constructor(issue: 'not_a_number' | 'not_whole' | 'ambiguous_separator' | 'ambiguous_fraction') {
    this.issue = issue;
  }
}

export type NumberKind = 'decimal' | 'whole';

const FRACTION = /^(?:(\d+)(?: ?[+과와] ?|[ -]))?(\d+) ?\/ ?(\d+)$/;
const GROUPED = /^[1-9]\d{0,2}(?:([, '])\d{3})(?:\1\d{3})*(?:\.\d+)?$/;
const DECIMAL = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;

function unsigned(text: string, kind: NumberKind): number | UnreadNumber {
  const [, whole, above, below] = FRACTION.exec(text) ?? [];
  if (above && Number(below) > 0) {
    // 11/2 is as likely to be one and a half as five and a half.
    if (above.length > 1 && Number(above) > Number(below))
      return new UnreadNumber('ambiguous_fraction');
    return Number(whole ?? 0) + Number(above) / Number(below);
  }
  // 1,500 may be one and a half. Nobody writes 1,000 for one, but 1.000 may be a thousand.
  const unclear =
    kind === 'whole' ? /^[1-9]\d{0,2}\.\d{3}$/ : /^[1-9]\d{0,2}(,(?!000)\d{3}|\.000)$/;
  if (unclear.test(text)) return new UnreadNumber('ambiguous_separator');
  if (GROUPED.test(text)) return Number(text.replace(/[, ']/g, ''));
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : new UnreadNumber('not_a_number');
}

/** Reads a number as people type it: `2`, `0.5`, `0,5`, `1/2`, `1½`, `1,000`. Null if empty. */
export function readNumber(
  typed: string,
  kind: NumberKind = 'decimal',
): number | UnreadNumber | null {
  // Normalising 1½ as it stands would give 11/2.
  const text = normalized(typed.replace(/[¼-¾⅐-⅞]/g, ' $&'), 'NFKC')
    .replace(/[⁄∕]/g, '/')
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') return null;
  const size = unsigned(text.replace(/^[-−] ?/, ''), kind);
  if (size instanceof UnreadNumber)
    return kind === 'whole' && size.issue !== 'ambiguous_separator'
      ? new UnreadNumber('not_whole')
      : size;
  if (kind === 'whole' && !Number.isInteger(size)) return new UnreadNumber('not_whole');
  return /^[-−]/.test(text) ? -size : size;
}
