import { Html } from '@rare/core/rules/text/html';
import { LIGHT } from '../theme/tokens';

/** Dark on white with no colour that carries meaning, so that a black-and-white printer loses nothing. */
export const PAGE_STYLES = new Html(`<style>
  @page { size: A4; margin: 12mm 14mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif } }
  * { margin: 0; padding: 0; box-sizing: border-box }
  body {
    font: 9.5pt/1.35 'Apple SD Gothic Neo', 'Noto Sans KR', 'Noto Sans CJK KR', 'Malgun Gothic', sans-serif;
    color: ${LIGHT.text}; word-break: keep-all; overflow-wrap: anywhere;
  }
  header { padding-bottom: 6pt; border-bottom: 1.5pt solid ${LIGHT.accent} }
  h1 { font-size: 17pt }
  h2 { margin: 9pt 0 1pt; font-size: 11.5pt; color: ${LIGHT.accent}; break-after: avoid }
  h3 { font-size: 10.5pt }
  small, figcaption, thead, .soft { color: ${LIGHT.soft}; font-size: 8.5pt; font-weight: normal }
  thead th { font-weight: normal; white-space: nowrap }
  .key { margin-bottom: 4pt; break-after: avoid }
  ol { padding-left: 18pt }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 1.5pt 8pt 1.5pt 0; text-align: left; vertical-align: top }
  tr { border-bottom: 0.5pt solid #c9cfd1 }
  tr, li, article { break-inside: avoid }
  .label { width: 20% }
  td.name { font-weight: bold }
  .short { width: 1%; white-space: nowrap; padding-right: 12pt }
  .typed { white-space: pre-wrap }
  .figure { width: 9%; white-space: nowrap; padding-left: 7pt; padding-right: 0; text-align: right; font-variant-numeric: tabular-nums }
  article { margin-bottom: 6pt }
  .charts { display: flex; flex-wrap: wrap; margin-top: 2pt }
  figure { break-inside: avoid; margin-bottom: 4pt; width: 50%; padding-right: 8pt }
  svg { display: block; width: 100% }
  svg text { font-size: 11px; fill: ${LIGHT.soft} }
  .grid { stroke: #c9cfd1; stroke-width: 0.7 }
  .line { fill: none; stroke: ${LIGHT.accent}; stroke-width: 1.2 }
  .bounds { fill: #fff; stroke: ${LIGHT.accent}; stroke-width: 1.2 }
  .band { fill: #ececec }
  .marks { fill: ${LIGHT.accent} }
  .marker-lines { stroke: ${LIGHT.warning}; stroke-width: 0.7; stroke-dasharray: 3 3 }
  .marker-heads { fill: ${LIGHT.warning} }
</style>`);

/** Names every page, since sheets get parted in a clinic. Each character is a CSS escape, so it stays text. */
export function runningFooter(text: string): Html {
  const escaped = Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `);
  return new Html(
    `<style>@page { @bottom-left { content: '${escaped.join('')}'; font: 8pt sans-serif } }</style>`,
  );
}
