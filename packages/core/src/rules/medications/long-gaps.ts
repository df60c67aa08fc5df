import type { DoseLog } from '../../contract/records/medications';
import { dayOf, HOUR_MS, shiftDay } from '../local-time';
import type { Regimen } from './regimen';
import { dosesBetween, lastTaken, type Dose } from './schedule';

/** A daily medicine is half a day late long before its gap has doubled. */
const LONG_DELAY_MS = 12 * HOUR_MS;
/** Less than this is a dose taken a little early, even where it doubles a short gap. */
const LEAST_DELAY_MS = 3 * HOUR_MS;

export function isLongGap(gapMs: number, usualMs: number): boolean {
  return gapMs - usualMs >= Math.max(LEAST_DELAY_MS, Math.min(usualMs, LONG_DELAY_MS));
}

export interface LongGap {
  regimen: Regimen;
  last: DoseLog;
  next: Dose;
  gapMs: number;
  usualMs: number;
}

/**
 * The medicines whose next dose is far longer after the last than usual, with none missed or
 * skipped between. It reads only the logs, so it holds on every device until a dose ends the gap.
 */
export function longGaps(regimens: Regimen[], now: Date): LongGap[] {
  const today = dayOf(now);
  return regimens.flatMap((regimen) => {
    const last = lastTaken(regimen);
    if (!last) return [];
    const doses = dosesBetween([regimen], shiftDay(today, -1), shiftDay(today, 3), now).filter(
      ({ asNeeded }) => !asNeeded,
    );
    const index = doses.findIndex(({ state }) => state === 'open');
    const before = doses[index - 1];
    const next = doses[index];
    if (before?.state !== 'taken' || !next || next.dueAt <= now) return [];
    const gapMs = next.dueAt.getTime() - Date.parse(last.at);
    const usualMs = next.dueAt.getTime() - before.dueAt.getTime();
    return isLongGap(gapMs, usualMs) ? [{ regimen, last, next, gapMs, usualMs }] : [];
  });
}
