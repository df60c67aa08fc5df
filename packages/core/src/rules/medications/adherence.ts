import { daysBetween } from '../local-time';
import type { Dose, DoseState } from './schedule';

export interface Adherence extends Record<DoseState, number> {
  /** Taken ÷ (taken + skipped + missed) to the nearest 0.01, or null with nothing to count. */
  share: number | null;
}

export function takenShare(tally: Record<Exclude<DoseState, 'open'>, number>): number | null {
  const counted = tally.taken + tally.skipped + tally.missed;
  if (counted === 0) return null;
  // Rounding never claims all or none.
  const least = tally.taken > 0 ? 1 : 0;
  const most = tally.taken < counted ? 99 : 100;
  const percent = Math.round((100 * tally.taken) / counted);
  return Math.min(most, Math.max(least, percent)) / 100;
}

/** Leaves out open and as-needed doses. Paused days have no doses to count. */
export function adherenceOf(doses: Dose[]): Adherence {
  const tally = { taken: 0, skipped: 0, missed: 0, open: 0 };
  for (const { state, asNeeded } of doses) if (!asNeeded) tally[state]++;
  return { ...tally, share: takenShare(tally) };
}

export type DayAdherence = Adherence & { date: string };

/** One entry for every day from `from` to `to`, days without doses included. */
export function adherenceByDay(doses: Dose[], from: string, to: string): DayAdherence[] {
  const days = new Map(daysBetween(from, to).map((day) => [day, [] as Dose[]]));
  for (const dose of doses) days.get(dose.date)?.push(dose);
  return [...days].map(([date, ofDay]) => ({ date, ...adherenceOf(ofDay) }));
}

export type MedicationAdherence = Adherence & { medicationId: string; name: string };

/** One entry for every medication with a scheduled dose among these. */
export function adherenceByMedication(doses: Dose[]): MedicationAdherence[] {
  const names = new Map(
    doses.filter(({ asNeeded }) => !asNeeded).map((dose) => [dose.medicationId, dose.name]),
  );
  return [...names].map(([medicationId, name]) => ({
    medicationId,
    name,
    ...adherenceOf(doses.filter((dose) => dose.medicationId === medicationId)),
  }));
}
