import {
  layOutDayChart,
  type DayChartInput,
  type DayChartShape,
} from '@rare/core/rules/symptoms/day-chart';
import type { ValueChartShape } from '@rare/core/rules/measurements/chart';
import { html, type Html } from '@rare/core/rules/text/html';
import type { Formats } from '../i18n/format';

export const CHART_SIZE = { width: 340, height: 104 };

type Shape = Omit<DayChartShape, 'step'> & Partial<Pick<ValueChartShape, 'band' | 'bounds'>>;

/** The screen's chart as SVG markup, under its title. The page's styles colour it. */
export function chartFigure(
  title: string,
  shape: Shape,
  wordDay: (day: string) => string,
  after?: Html,
): Html {
  const valueTicks = shape.valueTicks.map(
    ({ value, x, y }) => html`<text x="${x}" y="${y}" text-anchor="end">${value}</text>`,
  );
  const dayTicks = shape.dayTicks.map(
    ({ day, x, y, anchor }) =>
      html`<text x="${x}" y="${y}" text-anchor="${anchor}">${wordDay(day)}</text>`,
  );
  return html`<figure>
    <figcaption>${title}</figcaption>
    <svg viewBox="0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}" role="img" aria-label="${title}">
      <path class="band" d="${shape.band}" />
      <path class="grid" d="${shape.grid}" />
      <path class="marker-lines" d="${shape.markerLines}" />
      <path class="marker-heads" d="${shape.markerHeads}" />
      <path class="line" d="${shape.line}" />
      <path class="bounds" d="${shape.bounds}" />
      <path class="marks" d="${shape.marks}" />
      ${valueTicks}${dayTicks}
    </svg>
    ${after}
  </figure>`;
}

export function dayFigure(
  title: string,
  input: Omit<DayChartInput, keyof typeof CHART_SIZE>,
  formats: Formats,
): Html {
  return chartFigure(title, layOutDayChart({ ...input, ...CHART_SIZE }), formats.date);
}
