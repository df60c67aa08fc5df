import { dayOf, MINUTE_MS, shiftDay } from '../local-time';
import { isLongGap } from './long-gaps';
import type { Regimen } from './regimen';
import { dosesBetween, type Dose } from './schedule';

/** How the device's clock stood against UTC at one moment. */
export interface ZoneMark {
  at: number;
  offset: number;
}

export function zoneMark(now: Date): ZoneMark {
  return { at: now.getTime(), offset: now.getTimezoneOffset() };
}

/**
 * How many minutes the clock has gone forward by moving zone. It asks about the marked moment
 * again, so summer time, which changes no past offset, gives 0.
 */
export function zoneShiftSince({ at, offset }: ZoneMark): number {
  return offset - new Date(at).getTimezoneOffset();
}

export interface UnusualGap {
  next: Dose;
  gapMinutes: number;
  usualMinutes: number;
}

/** The medicines whose gap to the next dose the shift has halved, doubled or made half a day longer. */
export function unusualGaps(regimens: Regimen[], shiftMinutes: number, now: Date): UnusualGap[] {
  if (shiftMinutes === 0) return [];
  const today = dayOf(now);
  // An unlogged dose is taken to have happened when the old zone had it.
  const happenedAt = ({ log, dueAt }: Dose): number =>
    log ? Date.parse(log.at) : dueAt.getTime() + shiftMinutes * MINUTE_MS;
  const isPast = (dose: Dose): boolean => happenedAt(dose) <= now.getTime();

  return regimens.flatMap((regimen) => {
    const doses = dosesBetween([regimen], shiftDay(today, -1), shiftDay(today, 3), now).filter(
      ({ asNeeded }) => !asNeeded,
    );
    // Going west, a dose whose hour passed in the air is still to come, unless a later one is logged.
    const lastLogged = doses.map(({ log }) => log !== null).lastIndexOf(true);
    const index = doses.findIndex(
      (dose, at) => dose.state === 'open' && (shiftMinutes > 0 ? !isPast(dose) : at > lastLogged),
    );
    const before = doses[index - 1];
    const next = doses[index];
    const earlier = doses
      .slice(0, index)
      .filter((dose) => dose.state !== 'skipped' && isPast(dose));
    if (!before || !next || earlier.length === 0) return [];
    const minutesSince = (at: number): number => (next.dueAt.getTime() - at) / MINUTE_MS;
    const gapMinutes = Math.max(0, Math.round(minutesSince(Math.max(...earlier.map(happenedAt)))));
    const usualMinutes = minutesSince(before.dueAt.getTime());
    const isUnusual =
      shiftMinutes > 0
        ? gapMinutes <= usualMinutes / 2
        : isLongGap(gapMinutes * MINUTE_MS, usualMinutes * MINUTE_MS);
    return isUnusual ? [{ next, gapMinutes, usualMinutes }] : [];
  });
}
