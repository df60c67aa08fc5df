// How one question's counts are shown, so that they never say what a particular person answered.
import type { Tally } from '../../contract/surveys';

/** The fewest people behind any figure, and between the groups behind any two. */
export const BLOCK = 5;

export const NO_TALLY: Tally = { answerCount: 0, counts: [], spread: null };

export type Count = Tally['counts'][number];

/** People by option id, scale point, word or value, exactly. It is never shown as it is. */
export interface Counted {
  answerCount: number;
  people: Map<string, number>;
}

/**
 * The counts of a choice of one. If all, or all but one, chose alike, one answer is left open, and
 * every count reads "n or n + 1". Two views can be subtracted, so the test is made on those who are
 * new since `earlier`, with the answer that it left open. No count is ever more than one out.
 */
export function countsOfOne(keys: string[], { people }: Counted, earlier: Count[] = []): Count[] {
  // A restore can lose answers that `earlier` counted.
  const known = keys.map((key) =>
    Math.min(earlier.find((one) => one.key === key)?.count ?? 0, people.get(key) ?? 0),
  );
  const added = keys.map((key, at) => (people.get(key) ?? 0) - (known[at] ?? 0));
  const allButOne = added.reduce((sum, count) => sum + count, 0) - 1;
  const alike = added.findIndex((count) => count >= allButOne);
  return keys.map((key, at) => {
    if (alike < 0) return { key, count: people.get(key) ?? 0, atMost: people.get(key) ?? 0 };
    const count = (known[at] ?? 0) + (at === alike ? allButOne : 0);
    return { key, count, atMost: count + 1 };
  });
}

/** Where an answer can hold several keys, each is a choice between having it and not. */
export function countsOfEach(keys: string[], { answerCount, people }: Counted): Count[] {
  return keys.map((key) => {
    const count = people.get(key) ?? 0;
    if (count <= 1) return { key, count: 0, atMost: 1 };
    if (count >= answerCount - 1) return { key, count: answerCount - 1, atMost: answerCount };
    return { key, count, atMost: count };
  });
}

export const MAX_WORDS = 40;

/** The threshold and the order follow the shown count, or they would give the true one away. */
export function countsOfWords(counted: Counted): Count[] {
  return countsOfEach([...counted.people.keys()], counted)
    .filter(({ count }) => count >= BLOCK)
    .sort((a, b) => b.count - a.count || (a.key < b.key ? -1 : 1))
    .slice(0, MAX_WORDS);
}

/** The least and the most that a scale's mean can be. */
export function averageOf({ counts, answerCount }: Tally): [least: number, most: number] {
  const known = counts.reduce((sum, { key, count }) => sum + Number(key) * count, 0);
  const open = answerCount - counts.reduce((sum, { count }) => sum + count, 0);
  const points = counts.map(({ key }) => Number(key));
  const meanWith = (point: number): number => (known + open * point) / answerCount;
  return [meanWith(Math.min(...points)), meanWith(Math.max(...points))];
}
