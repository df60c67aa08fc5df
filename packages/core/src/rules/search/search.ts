import { distance } from 'fastest-levenshtein';
import { hasSyllable, initialsOf, searchKey, soundOf } from './keys';
import { indexNames } from './name-index';

/** Marks both ends of each name, so that "equals" and "begins with" are searches for a part too. */
const EDGE = '\n';
/** Below these lengths nearly everything is one typo away. */
const TYPO_FROM = { syllables: 3, letters: 5 };
const UNFINISHED_SYLLABLE = /([가-힣])[\u1100-\u1112]+$/;

export interface Searchable {
  id: string;
  /** A familiar entry's place in its list. Null for those that only an import brought. */
  rank: number | null;
  names: string[];
  /** Aliases, ingredients and the like, which count for less than a name. */
  aliases: string[];
  /** Codes and gene symbols, which count for least. */
  codes: string[];
}

interface Name {
  id: string;
  key: string;
  order: number;
}

/** Gives the ids of the entries with a name that passes `test`, among those that hold `part`. */
interface Shelf {
  find(part: string, test?: (key: string) => boolean): Generator<string>;
  cost(part: string): number;
}

type Shelves = [familiar: Shelf, imported: Shelf];

function shelve(names: Name[]): Shelf {
  names.sort((a, b) => a.order - b.order);
  const ids = names.map(({ id }) => id);
  const keys = names.map(({ key }) => key);
  const index = indexNames(keys);
  return {
    cost: (part) => index.candidates(part).length,
    *find(part, test) {
      const positions = index.candidates(part);
      for (let at = 0; at < positions.length; at++) {
        const position = positions[at] ?? 0;
        const key = keys[position] ?? '';
        if (key.includes(part) && (test?.(key) ?? true)) yield ids[position] ?? '';
      }
    },
  };
}

/** Whether `name` holds `key` with one edit, given that the part of it from `offset` is intact. */
function holdsNearly(name: string, key: string, part: string, offset: number): boolean {
  for (let at = name.indexOf(part); at >= 0; at = name.indexOf(part, at + 1)) {
    for (const length of [key.length, key.length - 1, key.length + 1]) {
      const from = offset === 0 ? at : at + part.length - length;
      if (from >= 0 && distance(name.slice(from, from + length), key) <= 1) return true;
    }
  }
  return false;
}

function* withOneTypo(shelf: Shelf, key: string): Generator<string> {
  const cuts = Array.from({ length: key.length - 1 }, (_, at) => at + 1);
  for (const cut of cuts) {
    const swapped = key.charAt(cut) + key.charAt(cut - 1);
    yield* shelf.find(key.slice(0, cut - 1) + swapped + key.slice(cut + 1));
  }
  // One edit leaves one side of any cut intact, so cut where both sides are rare.
  const costs = cuts.map((cut) => shelf.cost(key.slice(0, cut)) + shelf.cost(key.slice(cut)));
  const cut = costs.indexOf(Math.min(...costs)) + 1;
  const head = key.slice(0, cut);
  const tail = key.slice(cut);
  yield* shelf.find(head, (name) => holdsNearly(name, key, head, 0));
  yield* shelf.find(tail, (name) => holdsNearly(name, key, tail, cut));
}

function* asTyped(shelves: Shelf[], key: string, words: string[]): Generator<string> {
  for (const shelf of shelves) yield* shelf.find(EDGE + key + EDGE);
  for (const shelf of shelves) {
    yield* shelf.find(EDGE + key);
    yield* shelf.find(key);
    if (words.length < 2) continue;
    const rarest = words.reduce((a, b) => (shelf.cost(b) < shelf.cost(a) ? b : a));
    yield* shelf.find(rarest, (name) => words.every((word) => name.includes(word)));
  }
}

function bySound(names: Name[]): Name[] {
  return names
    .filter(({ key }) => hasSyllable(key))
    .map((name) => ({ ...name, key: soundOf(name.key) }));
}

const holds = (shelf: Shelf, part: string): boolean => !shelf.find(part).next().done;

/** Keys have no spaces, so a typo can match by chance: "duchene" lies within "Hajdu-Cheney". */
function mayMatchByChance([familiar, imported]: Shelves, key: string): boolean {
  if (!/^[a-z]+$/.test(key) || holds(familiar, key)) return false;
  return !holds(imported, EDGE + key) && holds(imported, key);
}

/** The ids of the best `count` matches, best first. An empty query lists the catalogue. */
export type Search = (query: string, count: number) => string[];

/** What else a query may mean when it finds nothing, nearest first. */
export type Widen = (query: string) => string[];

function termsOf(query: string): { key: string; words: string[] } {
  const key = searchKey(query).replace(UNFINISHED_SYLLABLE, '$1');
  return {
    key,
    words: query
      .split(/[\s,]+/)
      .map(searchKey)
      .filter(Boolean),
  };
}

function mayBeTypo(key: string): boolean {
  const typoFrom = hasSyllable(key) ? TYPO_FROM.syllables : TYPO_FROM.letters;
  // A code with one digit wrong is another code.
  return key.length >= typoFrom && !/\d\d/.test(key);
}

function searchOver(shelves: Shelves, sounds: Shelves, listed: string[], widen: Widen): Search {
  return (query, count) => {
    if (query.trim() === '') return listed.slice(0, count);
    const readings = [query, ...widen(query)].map(termsOf).filter(({ key }) => key !== '');
    const found = new Set<string>();
    const take = (ids: Iterable<string>): void => {
      for (const id of ids) if (found.size >= count || found.add(id).size >= count) return;
    };
    for (const { key, words } of readings) {
      if (mayBeTypo(key) && mayMatchByChance(shelves, key))
        take(withOneTypo(shelves[0], EDGE + key));
      take(asTyped(shelves, key, words));
      // An imported name in the typed spelling must not hide the familiar one in another.
      if (key.length > 1 && hasSyllable(key) && !holds(shelves[0], key)) {
        take(asTyped(found.size > 0 ? [sounds[0]] : sounds, soundOf(key), words.map(soundOf)));
      }
      if (found.size > 0) break;
    }
    for (const { key } of readings.filter((reading) => mayBeTypo(reading.key))) {
      for (const shelf of shelves) if (found.size === 0) take(withOneTypo(shelf, key));
    }
    return [...found];
  };
}

/** Keeps an entry's names ahead of every alias, and those ahead of every code. */
const WEIGHT_STEP = 1e6;

/** Takes entries a few at a time, so that a server can answer requests in between. */
export function searchBuilder(widen: Widen = () => []): {
  add(entry: Searchable): void;
  finish(): Search;
} {
  const familiar: Name[] = [];
  const imported: Name[] = [];
  const listed: { id: string; order: number }[] = [];
  return {
    add({ id, rank, names, aliases, codes }) {
      listed.push({ id, order: rank ?? Number.MAX_SAFE_INTEGER });
      const seen = new Set(['']);
      [names, aliases, codes].forEach((texts, weight) => {
        const keys = texts.map(searchKey);
        for (const key of [...keys, ...keys.filter(hasSyllable).map(initialsOf)]) {
          if (seen.has(key)) continue;
          seen.add(key);
          const order = weight * WEIGHT_STEP + (rank ?? key.length);
          // Joining gives one flat string, where + would keep the three parts alive.
          (rank === null ? imported : familiar).push({ id, key: ['', key, ''].join(EDGE), order });
        }
      });
    },
    finish() {
      const ids = listed.sort((a, b) => a.order - b.order).map(({ id }) => id);
      const sounds: Shelves = [shelve(bySound(familiar)), shelve(bySound(imported))];
      return searchOver([shelve(familiar), shelve(imported)], sounds, ids, widen);
    },
  };
}
