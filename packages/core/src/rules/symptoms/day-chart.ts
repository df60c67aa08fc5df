// The geometry of a chart of daily values, as SVG paths. The screen and the printed summary both
// draw it. Each series is one path, so 90 days cost no more elements than 7.

/** A null value is a day with nothing to show: a gap in a line, and no bar. */
export interface DayValue {
  day: string;
  value: number | null;
}

export type MarkerShape = 'triangle' | 'square';

export interface DayMarker {
  day: string;
  shape: MarkerShape;
}

export interface DayChartInput {
  kind: 'line' | 'bar';
  values: DayValue[];
  /** The top of the scale. Without it, the scale fits the values. */
  max?: number;
  markers?: DayMarker[];
  width: number;
  height: number;
}

export interface DayChartShape {
  plot: { left: number; top: number; width: number; height: number };
  /** The width of one day. */
  step: number;
  grid: string;
  /** To stroke. */
  line: string;
  /** To fill: the bars, or the dots of a line. */
  marks: string;
  markerLines: string;
  markerHeads: string;
  valueTicks: { value: number; x: number; y: number }[];
  dayTicks: { day: string; x: number; y: number; anchor: 'start' | 'middle' | 'end' }[];
}

const MARGIN = { left: 30, right: 6, top: 8, bottom: 24 };
const HEAD = 8;
const WIDEST_BAR = 18;

const round = (value: number): number => Math.round(value * 100) / 100;
export const point = (x: number, y: number): string => `${round(x)} ${round(y)}`;

export function box(x: number, y: number, width: number, height: number): string {
  return `M${point(x, y)}h${round(width)}v${round(height)}h${round(-width)}z`;
}

function bar(x: number, y: number, width: number, height: number): string {
  const r = round(Math.min(width / 2, height, 3));
  const top = `q0 ${-r} ${r} ${-r}h${round(width - 2 * r)}q${r} 0 ${r} ${r}`;
  return `M${point(x - width / 2, y + height)}V${round(y + r)}${top}V${round(y + height)}z`;
}

export function dot(x: number, y: number, r: number): string {
  return `M${point(x - r, y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
}

export function head(shape: MarkerShape, x: number, row: number): string {
  const y = row * (HEAD + 2);
  return shape === 'square'
    ? box(x - HEAD / 2, y, HEAD, HEAD)
    : `M${point(x - HEAD / 2 - 1, y)}h${HEAD + 2}L${point(x, y + HEAD)}z`;
}

export function layOutDayChart(input: DayChartInput): DayChartShape {
  const { kind, values, width, height } = input;
  const indexOf = new Map(values.map(({ day }, index) => [day, index]));
  const markers = (input.markers ?? []).filter(({ day }) => indexOf.has(day));
  // Each shape has a row of its own, so two on one day do not cover each other.
  const rows = [...new Set(markers.map(({ shape }) => shape))].sort();
  const top = MARGIN.top + rows.length * (HEAD + 2);
  const plot = {
    left: MARGIN.left,
    top,
    width: Math.max(1, width - MARGIN.left - MARGIN.right),
    height: Math.max(1, height - top - MARGIN.bottom),
  };
  const right = plot.left + plot.width;
  const bottom = top + plot.height;
  // An even top keeps the middle tick a whole number.
  const max = input.max ?? Math.ceil(Math.max(2, ...values.map(({ value }) => value ?? 0)) / 2) * 2;
  const step = plot.width / Math.max(1, values.length);
  const xAt = (index: number): number => plot.left + (index + 0.5) * step;
  const xOf = (day: string): number => xAt(indexOf.get(day) ?? 0);
  const yOf = (value: number): number => bottom - (Math.min(value, max) / max) * plot.height;

  let line = '';
  let marks = '';
  for (const [index, { value }] of values.entries()) {
    if (value === null) continue;
    const x = xAt(index);
    const y = yOf(value);
    if (kind === 'line') {
      line += `${values[index - 1]?.value == null ? 'M' : 'L'}${point(x, y)}`;
      marks += dot(x, y, step < 6 ? 2 : 3);
    } else if (value > 0) {
      marks += bar(x, y, Math.min(step * 0.7, WIDEST_BAR), bottom - y);
    }
  }

  const last = values.length - 1;
  const ticks = [
    { index: 0, x: plot.left, anchor: 'start' as const },
    { index: last > 3 ? last >> 1 : -1, x: xAt(last >> 1), anchor: 'middle' as const },
    { index: last > 0 ? last : -1, x: right, anchor: 'end' as const },
  ];
  const levels = [0, max / 2, max];
  return {
    plot,
    step,
    line,
    marks,
    grid: levels.map((value) => `M${point(plot.left, yOf(value))}H${round(right)}`).join(''),
    markerLines: [...new Set(markers.map(({ day }) => day))]
      .map((day) => `M${point(xOf(day), top - MARGIN.top)}V${round(bottom)}`)
      .join(''),
    markerHeads: markers
      .map(({ day, shape }) => head(shape, xOf(day), rows.indexOf(shape)))
      .join(''),
    valueTicks: levels.map((value) => ({ value, x: plot.left - 6, y: round(yOf(value) + 4) })),
    dayTicks: ticks.flatMap(({ index, x, anchor }) => {
      const day = values[index]?.day;
      return day ? [{ day, x: round(x), y: bottom + 18, anchor }] : [];
    }),
  };
}

/** The index of the day under a horizontal position, or of the nearest one. */
export function dayIndexAt({ plot, step }: DayChartShape, x: number): number {
  return Math.floor(Math.min(plot.width - step / 2, Math.max(0, x - plot.left)) / step);
}
