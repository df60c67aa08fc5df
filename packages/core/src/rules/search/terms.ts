// Korean has no reliable word edges: particles are attached, and spacing varies by writer. So it is
// indexed by pairs of syllables, and other scripts by word stem.
import { isCommon, isSyllabic, rootOf, wordsOf } from './words';

/** Stored indexes are rebuilt when this changes. Raise it with any change to a text's terms. */
export const TERMS_VERSION = 2;

/** One thing that a search asks for. A text needs one of its `terms`, or a word with its `start`. */
export interface Wanted {
  terms: string[];
  start?: string;
}

/** A word of one syllable, as against a longer word's first syllable: 약을 and not 약국. */
const alone = (syllable: string): string => `${syllable}=`;
const hasStarts = (word: string): boolean => [...word].length > 1 && !isSyllabic(word);

/** Every `step`th pair of a word, and always its last. */
function pairsOf(word: string, step: number): string[] {
  const pairs = [word.slice(-2)];
  for (let at = 0; at < word.length - 2; at += step) pairs.push(word.slice(at, at + 2));
  return pairs;
}

function termsOfWord(word: string): string[] {
  const root = rootOf(word);
  if (!isSyllabic(word)) return isCommon(word) ? [] : [root];
  return [word.charAt(0), ...pairsOf(word, 1), ...(root.length === 1 ? [alone(root)] : [])];
}

/** The terms under which a text is found, and the words that are also found by their starts. */
export function indexTerms(text: string): { terms: string[]; words: string[] } {
  const words = [...new Set(wordsOf(text))];
  return {
    terms: [...new Set(words.flatMap(termsOfWord))],
    words: words.filter((word) => hasStarts(word) && !isCommon(word)),
  };
}

function wantedFor(word: string): Wanted[] {
  const root = rootOf(word);
  if (!isSyllabic(word)) return [{ terms: [root], start: hasStarts(word) ? word : undefined }];
  // What looks like a particle may be part of a noun, so the word is also tried as it was typed.
  if (root.length === 1 && word !== root) return [{ terms: [alone(root), word.slice(0, 2)] }];
  // Pairs that do not overlap let 효소치료 find 효소 치료.
  return pairsOf(root, 2).map((pair) => ({ terms: [pair] }));
}

/** What a text must have, all of it, to match a query. */
export function queryTerms(query: string): Wanted[] {
  const words = [...new Set(wordsOf(query))];
  const telling = words.filter((word) => !isCommon(word));
  // With nothing else typed, "the" may be on its way to "therapy".
  const last = words.slice(-1).filter(hasStarts);
  return telling.length > 0 ? telling.flatMap(wantedFor) : last.flatMap(wantedFor);
}
