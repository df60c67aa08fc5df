import type { SymptomEntry } from '../../contract/records/symptoms';
import type { DayValue } from './day-chart';
import { tally } from '../groups';
import { dayOf, daysApart, daysBetween, momentOf, shiftDay } from '../local-time';

type Occurrence = Pick<SymptomEntry, 'occurredAt' | 'severity'>;

/** Calendar days where the device is, both ends included. */
export interface DayRange {
  from: string;
  to: string;
}

/** `max` is null on a day with no entry: nothing was logged, which is not a severity of 0. */
export interface SymptomDay {
  day: string;
  count: number;
  max: number | null;
}

/** Six hours each, from midnight. */
export const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export interface Pattern {
  days: SymptomDay[];
  daysWithEntries: number;
  entries: number;
  worst: number | null;
  /** The mean severity of the entries, to one decimal place. */
  average: number | null;
  byDayPart: Record<DayPart, number>;
  /** Null when no one part of the day has the most entries. */
  commonestPart: DayPart | null;
  /** What the member noted beside the entries, commonest first. */
  triggers: { name: string; count: number }[];
}

export function lastDays(count: number, today: string): DayRange {
  return { from: shiftDay(today, 1 - count), to: today };
}

/** The range of the same length that ends the day before this one begins. */
export function rangeBefore({ from, to }: DayRange): DayRange {
  return lastDays(daysApart(from, to) + 1, shiftDay(from, -1));
}

/** A range as ISO moments: from the first on, and before the second. */
export function momentsOf({ from, to }: DayRange): { from: string; before: string } {
  return { from: momentOf(from).toISOString(), before: momentOf(shiftDay(to, 1)).toISOString() };
}

/** The count and the highest severity of each day of the range. */
export function dailyFigures(entries: Occurrence[], range: DayRange): SymptomDay[] {
  const days = new Map<string, SymptomDay>(
    daysBetween(range.from, range.to).map((day) => [day, { day, count: 0, max: null }]),
  );
  for (const { occurredAt, severity } of entries) {
    const figures = days.get(dayOf(new Date(occurredAt)));
    if (!figures) continue;
    figures.count += 1;
    figures.max = Math.max(figures.max ?? 0, severity);
  }
  return [...days.values()];
}

/** One of the two daily figures, as a chart takes it. */
export function seriesOf(days: SymptomDay[], figure: 'count' | 'max'): DayValue[] {
  return days.map((figures) => ({ day: figures.day, value: figures[figure] }));
}

export function countTriggers(entries: Pick<SymptomEntry, 'triggers'>[]): Pattern['triggers'] {
  return tally(entries.flatMap(({ triggers }) => triggers));
}

/** Describes one symptom's entries over a range. Entries outside the range are left out. */
export function patternOf(
  all: (Occurrence & Pick<SymptomEntry, 'triggers'>)[],
  range: DayRange,
): Pattern {
  const { from, before } = momentsOf(range);
  const entries = all.filter(({ occurredAt }) => occurredAt >= from && occurredAt < before);
  const days = dailyFigures(entries, range);
  const byDayPart = { night: 0, morning: 0, afternoon: 0, evening: 0 };
  let total = 0;
  let worst = 0;
  for (const { occurredAt, severity } of entries) {
    byDayPart[DAY_PARTS[Math.floor(new Date(occurredAt).getHours() / 6)] ?? 'night'] += 1;
    total += severity;
    worst = Math.max(worst, severity);
  }
  const most = Math.max(...Object.values(byDayPart));
  const [leader = null, rival] = DAY_PARTS.filter((part) => byDayPart[part] === most);
  return {
    days,
    daysWithEntries: days.filter(({ count }) => count > 0).length,
    entries: entries.length,
    worst: entries.length > 0 ? worst : null,
    average: entries.length > 0 ? Math.round((total / entries.length) * 10) / 10 : null,
    byDayPart,
    commonestPart: rival ? null : leader,
    triggers: countTriggers(entries),
  };
}
