import { normalized } from './text';

export type PersonalNumber = 'resident' | 'phone';

const GAP = '[ .\\-\u2010-\u2015]{0,3}';

const PATTERNS: [PersonalNumber, string][] = [
  // A date of birth, then a digit for sex and century. The rest may have been masked by hand.
  ['resident', `\\d\\d(?:0[1-9]|1[0-2])(?:0[1-9]|[12]\\d|3[01])${GAP}[1-8][\\d*]{6}`],
  ['phone', `0(?:1[016-9]|2|[3-6][1-5]|70)\\)?${GAP}\\d{3,4}${GAP}\\d{4}`],
  ['phone', `\\+\\d(?:[ .()-]{0,2}\\d){8,13}`],
  ['phone', '\\d{3}(?:\\) ?|-)\\d{3}-\\d{4}|07\\d{3} ?\\d{6}'],
];

/** The kind of number in a text that its writer may not mean to publish. */
export function findPersonalNumber(text: string): PersonalNumber | undefined {
  const plain = normalized(text, 'NFKC');
  return PATTERNS.find(([, pattern]) =>
    new RegExp(`(?:^|\\D)(?:${pattern})(?!\\d)`).test(plain),
  )?.[0];
}
