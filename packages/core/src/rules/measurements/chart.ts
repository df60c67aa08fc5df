// The geometry of one series over time, as SVG paths, for the screen and the printed summary.
import type { Measurement } from '../../contract/records/measurements';
import { dayOf, DAY_MS, momentOf, shiftDay } from '../local-time';
import { box, dot, head, point, type DayChartShape } from '../symptoms/day-chart';
import type { DayRange } from '../symptoms/pattern';
import { storedValue, type ReferenceRange } from './values';

export type Reading = Pick<Measurement, 'at' | 'value'>;

export interface ValueChartInput {
  /** Of one name and one unit, oldest first. */
  readings: Reading[];
  days: DayRange;
  /** The days on which a medicine changed. */
  changes: string[];
  range: ReferenceRange | null;
  width: number;
  height: number;
}

interface Placed {
  reading: Reading;
  x: number;
  numbers: number[];
  isBound: boolean;
}

export interface ValueChartShape extends Omit<DayChartShape, 'step'> {
  /** To stroke: values such as <0.5, which are limits and so are on no line. */
  bounds: string;
  /** To shade: the reference range. */
  band: string;
  placed: Placed[];
}

const MARGIN = { right: 8, top: 20, bottom: 24 };
const DIGIT_WIDTH = 7.5;
/** More dots than this would hide the line. */
const MOST_DOTS = 60;

/** Round levels that enclose the numbers. They need not start at zero: a fever would look flat. */
function levelsAround(lowest: number, highest: number): number[] {
  const pad = lowest === highest ? Math.abs(lowest) / 20 || 1 : 0;
  const rough = (highest - lowest + 2 * pad) / 3;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const first = Math.floor((lowest - pad) / step);
  const count = Math.max(1, Math.ceil((highest + pad) / step) - first);
  return Array.from({ length: count + 1 }, (_, at) =>
    Number(((first + at) * step).toPrecision(12)),
  );
}

/** One line. Values that share a pixel's width become one stroke from their least to their most. */
function lineThrough(placed: Placed[], index: number, yOf: (value: number) => number): string {
  const columns: { x: number; low: number; high: number; starts: boolean }[] = [];
  let starts = true;
  for (const { x, numbers, isBound } of placed) {
    const value = isBound ? undefined : numbers[index];
    const last = columns.at(-1);
    if (value !== undefined && last && !starts && x - last.x < 1) {
      last.low = Math.min(last.low, value);
      last.high = Math.max(last.high, value);
    } else if (value !== undefined) columns.push({ x, low: value, high: value, starts });
    starts = value === undefined;
  }
  const strokes = columns.map(({ x, low, high, starts }) => {
    const upTo = high > low ? `L${point(x, yOf(high))}` : '';
    return `${starts ? 'M' : 'L'}${point(x, yOf(low))}${upTo}`;
  });
  return strokes.join('');
}

/** Null when none of the readings in these days is a number. */
export function layOutValueChart(input: ValueChartInput): ValueChartShape | null {
  const { days, range, width, height } = input;
  const start = momentOf(days.from).getTime();
  const end = momentOf(shiftDay(days.to, 1)).getTime();
  const shareAt = (ms: number): number => (ms - start) / (end - start);
  const charted: Placed[] = [];
  let lowest = Infinity;
  let highest = -Infinity;
  for (const reading of input.readings) {
    const { numbers, bound } = storedValue(reading.value);
    const x = shareAt(Date.parse(reading.at));
    if (numbers.length === 0 || x < 0 || x > 1) continue;
    charted.push({ reading, x, numbers, isBound: bound !== null });
    lowest = Math.min(lowest, ...numbers);
    highest = Math.max(highest, ...numbers);
  }
  if (charted.length === 0) return null;

  const limits = [range?.low, range?.high].filter((limit) => typeof limit === 'number');
  const levels = levelsAround(Math.min(lowest, ...limits), Math.max(highest, ...limits));
  const [floor = 0] = levels;
  const ceiling = levels.at(-1) ?? 1;
  const left = 10 + DIGIT_WIDTH * Math.max(...levels.map((level) => String(level).length));
  const { top } = MARGIN;
  const right = Math.max(left + 1, width - MARGIN.right);
  const bottom = height - MARGIN.bottom;
  const plot = { left, top, width: right - left, height: bottom - top };
  const yOf = (value: number): number =>
    bottom - ((value - floor) / (ceiling - floor || 1)) * plot.height;
  for (const one of charted) one.x = left + one.x * plot.width;

  const exact = charted.filter(({ isBound }) => !isBound);
  const bounded = charted.filter(({ isBound }) => isBound);
  const dots = (some: Placed[], radius: number): string =>
    some.flatMap(({ x, numbers }) => numbers.map((value) => dot(x, yOf(value), radius))).join('');
  const changedAt = [...new Set(input.changes)]
    .filter((day) => day >= days.from && day <= days.to)
    .map((day) => left + shareAt(momentOf(day, '12:00').getTime()) * plot.width);
  const bandTop = yOf(range?.high ?? ceiling);
  const y = bottom + 18;
  const middle = { day: dayOf(new Date((start + end) / 2)), x: (left + right) / 2, y };
  return {
    plot,
    placed: charted,
    line: lineThrough(charted, 0, yOf) + lineThrough(charted, 1, yOf),
    marks: dots(exact.length > MOST_DOTS ? exact.slice(-1) : exact, 3),
    bounds: dots(bounded, 4),
    band: range ? box(left, bandTop, plot.width, yOf(range.low ?? floor) - bandTop) : '',
    grid: levels.map((level) => `M${point(left, yOf(level))}H${right}`).join(''),
    markerLines: changedAt.map((x) => `M${point(x, 8)}V${bottom}`).join(''),
    markerHeads: changedAt.map((x) => head('triangle', x, 0)).join(''),
    valueTicks: levels.map((value) => ({ value, x: left - 6, y: yOf(value) + 4 })),
    dayTicks: [
      { day: days.from, x: left, y, anchor: 'start' as const },
      // Three dates with their years need this much room.
      ...(plot.width > 330 ? [{ ...middle, anchor: 'middle' as const }] : []),
      { day: days.to, x: right, y, anchor: 'end' as const },
    ],
  };
}

export function nearestTo({ placed }: ValueChartShape, x: number): Placed {
  return placed.reduce((a, b) => (Math.abs(b.x - x) <= Math.abs(a.x - x) ? b : a));
}

/** The lowest and highest readings. A pair counts by its first number, and <0.5 is below 0.5. */
export function extremesOf(readings: Reading[]): { lowest: Reading; highest: Reading } | null {
  const beyond = { '<': -1, '≤': -1, '>': 1, '≥': 1 };
  let lowest: { reading: Reading; size: number } | undefined;
  let highest = lowest;
  for (const reading of readings) {
    const { numbers, bound } = storedValue(reading.value);
    if (numbers[0] === undefined) continue;
    const size = numbers[0] + (bound ? beyond[bound] * 1e-9 : 0);
    if (!lowest || size < lowest.size) lowest = { reading, size };
    if (!highest || size > highest.size) highest = { reading, size };
  }
  return lowest && highest ? { lowest: lowest.reading, highest: highest.reading } : null;
}

/** From the first reading until `to`, and at least a week. */
export function daysSpanning(readings: Reading[], to: string): DayRange {
  const first = Date.parse(readings[0]?.at ?? '') || Infinity;
  return { from: dayOf(new Date(Math.min(first, momentOf(to).getTime() - 6 * DAY_MS))), to };
}
