// The results of a number or date question: its middle, and never its ends.
import type { Tally } from '../../contract/surveys';
import { countsOfOne, type Counted } from './tallies';

const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600, 1200];

/** A date counts by its month, since a day of birth or diagnosis points to a person. */
export const monthOf = (date: string): string => date.slice(0, 'YYYY-MM'.length);

/** Months are numbered in order, so that they can be handled as numbers are. */
export function positionOf(value: number | string): number {
  if (typeof value === 'number') return value;
  return Number(value.slice(0, 4)) * 12 + Number(value.slice(5, 7)) - 1;
}

export function monthAt(position: number): string {
  return `${Math.floor(position / 12)}-${String((position % 12) + 1).padStart(2, '0')}`;
}

const withoutFloatError = (value: number): number => Number(value.toPrecision(14));

/** Interpolated between neighbours. With 5 answers or more, no quartile touches either end. */
function quantile(sorted: Float64Array, share: number): number {
  const rank = (sorted.length - 1) * share;
  const below = sorted[Math.floor(rank)] ?? 0;
  const above = sorted[Math.ceil(rank)] ?? 0;
  return below + (above - below) * (rank % 1);
}

/** A round width that gives up to four bands between the quartiles. */
function bandWidth(range: number, isDate: boolean): number {
  const power = 10 ** Math.floor(Math.log10(range / 4));
  const widths = isDate ? MONTH_STEPS : [1, 2, 5, 10].map((times) => times * power);
  return widths.find((width) => width >= range / 4) ?? range;
}

/** Edges lie between the quartiles, so the open band at each end holds a quarter of the people. */
function edgesBetween(lower: number, upper: number, width: number): number[] {
  const first = Math.floor(withoutFloatError(lower / width)) + 1;
  const last = Math.floor(withoutFloatError(upper / width));
  return Array.from({ length: last - first + 1 }, (_, at) =>
    withoutFloatError((first + at) * width),
  );
}

export function tallyOfValues({ answerCount, people }: Counted, isDate: boolean): Tally {
  const sorted = new Float64Array(answerCount);
  let filled = 0;
  for (const [key, count] of people) {
    sorted.fill(isDate ? positionOf(key) : Number(key), filled, (filled += count));
  }
  sorted.sort();

  const lower = quantile(sorted, 0.25);
  const upper = quantile(sorted, 0.75);
  const range = withoutFloatError(upper) - withoutFloatError(lower);
  const isWhole = Number.isInteger(lower * 4) && Number.isInteger(upper * 4);
  const width = Math.max(bandWidth(range, isDate) || 0, isWhole ? 1 : 0);
  const edges = range > 0 ? edgesBetween(lower, upper, width) : [];

  // A quartile can be one person's own figure, so it gets no more digits than the spread calls for.
  const precision = 10 ** (Math.floor(Math.log10(range)) - 1);
  const shown = (value: number): number | string => {
    if (isDate) return monthAt(Math.round(value));
    return withoutFloatError(precision ? Math.round(value / precision) * precision : value);
  };

  const keys = edges.length > 0 ? [0, ...edges].map((_, at) => `band-${at}`) : [];
  const inBands = new Map<string, number>();
  for (const value of sorted) {
    const key = `band-${edges.filter((edge) => edge <= value).length}`;
    inBands.set(key, (inBands.get(key) ?? 0) + 1);
  }
  return {
    answerCount,
    counts: countsOfOne(keys, { answerCount, people: inBands }),
    spread: {
      lowerQuartile: shown(lower),
      median: shown(quantile(sorted, 0.5)),
      upperQuartile: shown(upper),
      edges: isDate ? edges.map(monthAt) : edges,
    },
  };
}
