import { DAY_MS, MINUTE_MS } from '@rare/core/rules/local-time';

/** How far two clocks may disagree before one of them counts as wrong. */
export const SKEW_MS = MINUTE_MS;
/** How long a clock that has leapt ahead must stay there to be believed. */
export const SETTLE_MS = 15 * MINUTE_MS;

/**
 * Gives a function that says whether the clock can be believed, by comparing it with the time that
 * has really passed. `lastKnown` is when the server last worked: a start long after it is a leap.
 */
export function watchClock(now: () => Date, lastKnown?: string): () => boolean {
  const offset = (): number => now().getTime() - performance.now();
  const absence = lastKnown ? now().getTime() - Date.parse(lastKnown) : 0;
  let believed = offset() - (absence > DAY_MS ? absence : 0);
  let leap: { to: number; at: number } | undefined;
  return () => {
    const current = offset();
    if (current > believed + SKEW_MS) {
      if (!leap || Math.abs(current - leap.to) > SKEW_MS)
        leap = { to: current, at: performance.now() };
      if (performance.now() - leap.at < SETTLE_MS) return false;
    }
    believed = current;
    leap = undefined;
    return true;
  };
}
