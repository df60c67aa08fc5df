import type { Tally } from '@rare/core/contract/surveys';

export function countOf({ counts }: Tally, key: string): number {
  return counts.find((entry) => entry.key === key)?.count ?? 0;
}

/** The mean of a scale question. */
export function averageOf({ counts, answerCount }: Tally): number {
  return counts.reduce((sum, { key, count }) => sum + Number(key) * count, 0) / answerCount;
}
