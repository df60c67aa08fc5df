import { layOutDayChart, type DayChartInput } from '@rare/core/rules/symptoms/day-chart';
import { html, type Html } from '@rare/core/rules/text/html';
import type { Formats } from '../i18n/format';

const SIZE = { width: 340, height: 104 };

/** The screen's chart as SVG markup, under its title. The page's styles colour it. */
export function printedChart(
  title: string,
  input: Omit<DayChartInput, keyof typeof SIZE>,
  formats: Formats,
): Html {
  const shape = layOutDayChart({ ...input, ...SIZE });
  const valueTicks = shape.valueTicks.map(
    ({ value, x, y }) => html`<text x="${x}" y="${y}" text-anchor="end">${value}</text>`,
  );
  const dayTicks = shape.dayTicks.map(
    ({ day, x, y, anchor }) =>
      html`<text x="${x}" y="${y}" text-anchor="${anchor}">${formats.monthDay(day)}</text>`,
  );
  return html`<figure>
    <figcaption>${title}</figcaption>
    <svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" role="img" aria-label="${title}">
      <path class="grid" d="${shape.grid}" />
      <path class="marker-lines" d="${shape.markerLines}" />
      <path class="marker-heads" d="${shape.markerHeads}" />
      <path class="line" d="${shape.line}" />
      <path class="marks" d="${shape.marks}" />
      ${valueTicks}${dayTicks}
    </svg>
  </figure>`;
}
