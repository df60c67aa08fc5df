import { dayOf, MINUTE_MS, shiftDay } from '../local-time';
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

export interface ShortGap {
  next: Dose;
  gapMinutes: number;
  usualMinutes: number;
}

/** The medicines whose next dose the shift has brought to half the usual gap, or less. */
export function shortGaps(regimens: Regimen[], shiftMinutes: number, now: Date): ShortGap[] {
  if (shiftMinutes <= 0) return [];
  const today = dayOf(now);
  // An unlogged dose is taken to have happened when the old zone had it.
  const happenedAt = ({ log, dueAt }: Dose): number =>
    log ? Date.parse(log.at) : dueAt.getTime() + shiftMinutes * MINUTE_MS;

  return regimens.flatMap((regimen) => {
    const doses = dosesBetween([regimen], shiftDay(today, -1), shiftDay(today, 2), now).filter(
      ({ asNeeded }) => !asNeeded,
    );
    const index = doses.findIndex(
      (dose) => dose.state === 'open' && happenedAt(dose) > now.getTime(),
    );
    const before = doses[index - 1];
    const next = doses[index];
    if (!before || !next) return [];
    const earlier = doses.slice(0, index).filter(({ state }) => state !== 'skipped');
    const last = Math.max(...earlier.map(happenedAt).filter((at) => at <= now.getTime()));
    const minutesSince = (at: number): number => (next.dueAt.getTime() - at) / MINUTE_MS;
    const gapMinutes = Math.max(0, Math.round(minutesSince(last)));
    const usualMinutes = minutesSince(before.dueAt.getTime());
    return gapMinutes <= usualMinutes / 2 ? [{ next, gapMinutes, usualMinutes }] : [];
  });
}
