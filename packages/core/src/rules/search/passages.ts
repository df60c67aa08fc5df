// Shows a reader why a text was found.
import { indexTerms, type Wanted } from './terms';

const WORD = /([\p{L}\p{N}\p{M}]+)/u;
/** Characters kept before the first match, and in all. */
const LEAD = 30;
const LENGTH = 120;

export interface Piece {
  text: string;
  matches: boolean;
}

/** Gives a function that cuts a text to the passage around its first match, or else its start. */
export function passageFinder(wanted: Wanted[]): (text: string) => Piece[] {
  const sought = new Set(wanted.flatMap(({ terms }) => terms));
  const starts = wanted.flatMap(({ start }) => start ?? []);
  const judged = new Map<string, boolean>();
  const isMatch = (word: string): boolean => {
    const known = judged.get(word);
    if (known !== undefined) return known;
    const { terms, words } = indexTerms(word);
    const matches =
      terms.some((term) => sought.has(term)) ||
      words.some((whole) => starts.some((start) => whole.startsWith(start)));
    judged.set(word, matches);
    return matches;
  };

  return (text) => {
    // Words are at the odd places, and what separates them at the even ones.
    const parts = text.replace(/\s+/g, ' ').split(WORD);
    const matchesAt = (at: number): boolean => at % 2 === 1 && isMatch(parts[at] ?? '');
    let from = Math.max(
      0,
      parts.findIndex((_, at) => matchesAt(at)),
    );
    for (let room = LEAD; from > 0 && (room -= parts[from - 1]?.length ?? 0) >= 0;) from--;

    const pieces: Piece[] = [];
    const append = (more: string, matches = false): void => {
      const last = pieces.at(-1);
      if (last?.matches === matches) last.text += more;
      else if (more) pieces.push({ text: more, matches });
    };
    if (from > 0) append('…');
    let at = from;
    for (let room = LENGTH; at < parts.length && room > 0; at++) {
      append(parts[at] ?? '', matchesAt(at));
      room -= parts[at]?.length ?? 0;
    }
    if (parts.slice(at).some(Boolean)) append('…');
    return pieces;
  };
}
