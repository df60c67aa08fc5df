import type { DayValue } from '@rare/core/rules/symptoms/day-chart';
import { byMonth, type Episodes } from '@rare/core/rules/symptoms/episodes';
import { seriesOf, type Pattern } from '@rare/core/rules/symptoms/pattern';

export interface Series extends Record<'worst' | 'counts' | 'longest', DayValue[]> {
  monthly: boolean;
  /** Some entry stands for several episodes, so the counts are of episodes and not of entries. */
  clustered: boolean;
}

/** What the charts and their table show, by day or by month. */
export function seriesFor(pattern: Pattern, episodes: Episodes, monthly: boolean): Series {
  const grouped = (values: DayValue[], figure: 'sum' | 'max'): DayValue[] =>
    monthly ? byMonth(values, figure) : values;
  return {
    monthly,
    clustered: episodes.total > pattern.entries,
    worst: grouped(seriesOf(pattern.days, 'max'), 'max'),
    counts: grouped(episodes.perDay, 'sum'),
    longest: grouped(episodes.longestPerDay, 'max'),
  };
}
