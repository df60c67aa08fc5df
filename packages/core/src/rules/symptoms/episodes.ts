import type { SymptomEntry } from '../../contract/records/symptoms';

type Duration = Pick<SymptomEntry, 'durationMin' | 'durationSec'>;

/** The two fields that store a duration. */
export function durationOf(seconds: number | null): Duration {
  if (seconds === null) return { durationMin: null, durationSec: null };
  const durationMin = Math.max(1, Math.round(seconds / 60));
  return { durationMin, durationSec: seconds % 60 === 0 ? null : seconds };
}

/** Seconds that disagree with the minutes were left behind by a writer that knows only minutes. */
export function secondsOf({ durationMin, durationSec }: Partial<Duration>): number | null {
  if (!durationMin) return durationSec ?? null;
  const agrees = durationSec && durationOf(durationSec).durationMin === durationMin;
  return agrees ? durationSec : durationMin * 60;
}

/** How many times it happened. A cluster counts as its number. */
export function episodesIn(entries: Pick<SymptomEntry, 'count'>[]): number {
  return entries.reduce((sum, { count }) => sum + (count ?? 1), 0);
}
