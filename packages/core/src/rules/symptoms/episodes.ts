import type { SymptomEntry } from '../../contract/records/symptoms';
import { groupBy, tally } from '../groups';
import { dayOf, daysBetween, shiftDay } from '../local-time';
import type { DayValue } from './day-chart';
import { momentsOf, type DayRange } from './pattern';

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

/** What the entries say of clusters, durations and sites. None of it goes into a health share. */
export interface Episodes {
  total: number;
  perDay: DayValue[];
  /** In seconds. A day with no duration is a gap. */
  longestPerDay: DayValue[];
  /** Null where no entry has a duration. */
  durations: { entries: number; longest: number; median: number } | null;
  sites: { name: string; count: number }[];
}

type Episode = Pick<SymptomEntry, 'occurredAt' | 'count' | 'sites'> & Partial<Duration>;

function durationsOf(entries: Episode[]): Episodes['durations'] {
  const all = entries.flatMap((entry) => secondsOf(entry) ?? []).sort((a, b) => a - b);
  const longest = all.at(-1);
  if (longest === undefined) return null;
  const middle = (all[(all.length - 1) >> 1] ?? 0) + (all[all.length >> 1] ?? 0);
  return { entries: all.length, longest, median: Math.round(middle / 2) };
}

export function episodesOf(all: Episode[], range: DayRange): Episodes {
  const { from, before } = momentsOf(range);
  const entries = all.filter(({ occurredAt }) => occurredAt >= from && occurredAt < before);
  const byDay = groupBy(entries, ({ occurredAt }) => dayOf(new Date(occurredAt)));
  const days = daysBetween(range.from, range.to);
  const daily = (figure: (ofDay: Episode[]) => number | null): DayValue[] =>
    days.map((day) => ({ day, value: figure(byDay.get(day) ?? []) }));
  return {
    total: episodesIn(entries),
    perDay: daily(episodesIn),
    longestPerDay: daily((ofDay) => durationsOf(ofDay)?.longest ?? null),
    durations: durationsOf(entries),
    sites: tally(entries.flatMap(({ sites }) => sites ?? [])),
  };
}

/** A month goes by its first day. */
export const firstOfMonth = (day: string): string => `${day.slice(0, 8)}01`;

/** This calendar month so far, and the whole ones before it. */
export function lastMonths(count: number, today: string): DayRange {
  let from = firstOfMonth(today);
  for (let months = 1; months < count; months++) from = firstOfMonth(shiftDay(from, -1));
  return { from, to: today };
}

export function byMonth(values: DayValue[], figure: 'sum' | 'max'): DayValue[] {
  return [...groupBy(values, ({ day }) => firstOfMonth(day))].map(([day, ofMonth]) => {
    const known = ofMonth.flatMap(({ value }) => value ?? []);
    if (known.length === 0) return { day, value: null };
    return { day, value: figure === 'max' ? Math.max(...known) : known.reduce((a, b) => a + b) };
  });
}
