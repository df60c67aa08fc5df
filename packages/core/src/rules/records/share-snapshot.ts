import type { SymptomEntry } from '../../contract/records/symptoms';
import type { Snapshot } from '../../contract/shares';
import { adherenceByDay } from '../medications/adherence';
import { dailyFigures, type DayRange } from '../symptoms/pattern';
import type { Dose } from '../medications/schedule';

export type SharedSymptom = NonNullable<Snapshot['symptoms']>[number];
export type SharedDoseDay = NonNullable<Snapshot['adherence']>[number];

/** Reduces a symptom's entries to daily figures. No note, time or trigger is left. */
export function sharedSymptom(
  name: string,
  entries: Pick<SymptomEntry, 'occurredAt' | 'severity'>[],
  range: DayRange,
): SharedSymptom {
  const days = dailyFigures(entries, range).flatMap(({ day, count, max }) =>
    max === null ? [] : [{ date: day, count, maxSeverity: max }],
  );
  return { name, days };
}

/** Reduces doses to daily counts. No medicine is named. */
export function sharedAdherence(doses: Dose[], { from, to }: DayRange): SharedDoseDay[] {
  return adherenceByDay(doses, from, to)
    .filter(({ share }) => share !== null)
    .map(({ date, taken, skipped, missed }) => ({ date, taken, skipped, missed }));
}

export function totalOf(days: SharedDoseDay[]): Omit<SharedDoseDay, 'date'> {
  const sum = (state: 'taken' | 'skipped' | 'missed'): number =>
    days.reduce((total, day) => total + day[state], 0);
  return { taken: sum('taken'), skipped: sum('skipped'), missed: sum('missed') };
}
