// Korean has no reliable word edges: particles are attached, and spacing varies by writer. So it is
// indexed by pairs of syllables, and other scripts by word stem.

import { normalized } from '../text/text';

const PAIRED = '가-힣\u3040-\u30ff\u4e00-\u9fff';
const RUN = new RegExp(`[${PAIRED}]+|(?:(?![${PAIRED}])[\\p{L}\\p{N}])+`, 'gu');
const STARTS_PAIRED = new RegExp(`^[${PAIRED}]`);
const MAX_WORD_LENGTH = 40;

/** Particles and the endings of 하다 and 이다, after a stem of two syllables or more. */
const ENDING =
  /^(.{2,}?)(?:(?:에서|에게|한테|으로|부터|까지|처럼|보다|[에로과와])?[은는도만]?|이랑|이나|[이가을를의랑]|인가요|인데|이에요|입니다|합니다|하나요|할까요|해요|하[고는면기]|[한할])$/;
/** The particles that are seldom the second syllable of a word, after one syllable: 약을, 폐에. */
const SHORT_ENDING = /^(.)(?:[을를은는에]|에서|으로)$/;

const COMMON_WORDS = new Set(
  (
    'a an the and or but if of to in on at for with from by as is am are was were be been do does ' +
    'did has have had i me my we our you your it its this that s t m how what when who why can ' +
    'any anyone about 어떻게 어떤 혹시 있나요 있을까요 계신가요 하나요 되나요 궁금해요 궁금합니다'
  ).split(' '),
);

function wordsOf(text: string): string[] {
  const bare = normalized(text, 'NFKD').replace(/[\u0300-\u036f\u00ad\u200b-\u200d]/g, '');
  return normalized(bare, 'NFC').toLowerCase().match(RUN) ?? [];
}

/** Gives tingle, tingles, tingled and tingling one form. */
function stem(word: string): string {
  const singular = word.slice(0, MAX_WORD_LENGTH).replace(/^(.{2,}[^su])s$/, '$1');
  return singular
    .replace(/^(.{3,}?)(?:ing|ed|e)$/, '$1')
    .replace(/^(.{2,})y$/, '$1i')
    .replace(/^(.{2,})([a-z])\2$/, '$1$2');
}

/** Every `step`th pair of a word, and always its last. */
function pairsOf(word: string, step: number): string[] {
  const pairs = [word.slice(-2)];
  for (let at = 0; at < word.length - 2; at += step) pairs.push(word.slice(at, at + 2));
  return pairs;
}

/** The terms under which a text is found. A word's first syllable finds one-syllable words. */
export function indexTerms(text: string): string[] {
  const terms = wordsOf(text).flatMap((word) => {
    if (STARTS_PAIRED.test(word)) return [word.charAt(0), ...pairsOf(word, 1)];
    return COMMON_WORDS.has(word) ? [] : [stem(word)];
  });
  return [...new Set(terms)];
}

/** The terms that a text must all have to match. Pairs that do not overlap let 효소치료 find 효소 치료. */
export function queryTerms(query: string): string[] {
  const terms = wordsOf(query).flatMap((word) => {
    if (COMMON_WORDS.has(word)) return [];
    if (!STARTS_PAIRED.test(word)) return [stem(word)];
    return pairsOf(word.replace(SHORT_ENDING, '$1').replace(ENDING, '$1'), 2);
  });
  return [...new Set(terms)];
}

const LONGEST_START = 12;
const hasStarts = (word: string): boolean => /^\p{L}./u.test(word) && !STARTS_PAIRED.test(word);
const startTerm = (letters: string): string => `${letters.slice(0, LONGEST_START)}*`;

/** The terms under which a half-typed word finds a text. Korean's pairs do that already. */
export function startTerms(text: string): string[] {
  const terms = wordsOf(text)
    .filter((word) => hasStarts(word) && !COMMON_WORDS.has(word))
    .flatMap((word) =>
      Array.from({ length: Math.min(word.length - 2, LONGEST_START - 1) }, (_, more) =>
        startTerm(word.slice(0, more + 2)),
      ),
    );
  return [...new Set(terms)];
}

export interface LastWord {
  /** Its term in `queryTerms`, which leaves out the commonest words. */
  whole?: string;
  /** Its term among `startTerms`. */
  start: string;
}

/** A query's last word, if it may be half typed. */
export function lastWordOf(query: string): LastWord | undefined {
  const word = wordsOf(query).at(-1);
  return word && hasStarts(word)
    ? { whole: queryTerms(word)[0], start: startTerm(word) }
    : undefined;
}
