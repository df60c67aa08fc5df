// A survey's results as a document for a ministry or a researcher.
import type { Language } from '@rare/core/contract/fields';
import { hasOptions } from '@rare/core/contract/survey-questions';
import type { QuestionResult, SurveyResults } from '@rare/core/contract/surveys';
import { headingFacts, labelledCounts } from '@rare/core/rules/surveys/survey-report';
import { excerpt } from '@rare/core/rules/text/text';
import { html, Html } from '@rare/core/rules/text/html';
import { activitiesText } from '../../locales/activities';
import { surveyResultsText } from '../../locales/survey-results';
import { dotted, FORMATS } from '../i18n/format';
import { PAGE_STYLES, runningFooter } from '../summary/styles';
import { LIGHT } from '../theme/tokens';
import { CHART_HEIGHT, findingOf, trendChart, trendPoints, trendTitle } from './findings';
import { wordPeople, wordShare } from './findings';

const CHART_WIDTH = 320;

// Bars are borders, since browsers leave backgrounds out of a print.
const REPORT_STYLES = new Html(`<style>
  h1 { margin-top: 2pt }
  h2 { margin-top: 16pt }
  section { margin-top: 12pt; break-inside: avoid }
  .finding { color: ${LIGHT.accent} }
  .option { width: 34%; font-weight: normal }
  .bar-cell { vertical-align: middle }
  .bar { border-top: 7pt solid ${LIGHT.accent} }
  .amount { width: 13%; white-space: nowrap; text-align: right; font-variant-numeric: tabular-nums }
  .trend { margin-top: 6pt; padding: 6pt 8pt; border: 0.7pt solid ${LIGHT.outline}; border-radius: 6pt; break-inside: avoid }
  .trend tr:last-child { border: none }
  .trend .charts { flex-wrap: nowrap; align-items: center }
  .trend table { table-layout: fixed }
  .trend figure { flex: none; width: 42% }
  .range { stroke: ${LIGHT.accent}; stroke-width: 7; stroke-opacity: 0.3 }
</style>`);

const wordRound = (count: number, language: Language): string =>
  activitiesText.in(language)('round', { count });

function bars(result: QuestionResult, language: Language): Html {
  const counts = labelledCounts(result.question, result, language);
  if (result.question.type === 'text') {
    return html`<p>
      ${counts.map((word) => `${word.label} (${wordPeople(word, language)})`).join(', ')}
    </p>`;
  }
  const rows = counts.map(
    (count) =>
      html`<tr>
        <th class="option">${count.label}</th>
        <td class="bar-cell">
          <div class="bar" style="width: ${(100 * count.count) / result.answerCount}%"></div>
        </td>
        <td class="amount">${wordPeople(count, language)}</td>
        <td class="amount"><b>${wordShare(count, result)}</b></td>
      </tr>`,
  );
  return html`<table>
    ${rows}
  </table>`;
}

/** Paper has no chooser, so every option gets a row. */
function sharesByRound(result: QuestionResult, language: Language): Html {
  const heads = trendPoints(result, undefined, language).map(
    ({ round, note }) => html`<th>${wordRound(round, language)}<br />${note}</th>`,
  );
  const rows = result.question.options.map(
    ({ id, label }) =>
      html`<tr>
        <th class="option">${label}</th>
        ${trendPoints(result, id, language).map(({ figure }) => html`<td>${figure}</td>`)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <td></td>
        ${heads}
      </tr>
    </thead>
    ${rows}
  </table>`;
}

function lineByRound(result: QuestionResult, language: Language): Html {
  const points = trendPoints(result, undefined, language);
  const { line, marks, grid } = trendChart(result.question, points, CHART_WIDTH, language);
  const drawn = [
    grid.map(
      ({ y, label }) =>
        html`<path class="grid" d="M0 ${y}H${CHART_WIDTH}" /><text y="${y - 4}">${label}</text>`,
    ),
    marks.map(
      ({ round, x, y, range }) =>
        html`<path class="range" d="${range}" /><circle class="marks" cx="${x}" cy="${y}" r="4" />
          <text x="${x}" y="${CHART_HEIGHT - 6}" text-anchor="middle">${round}</text>`,
    ),
  ];
  const rows = points.map(
    ({ round, note, figure, detail }) =>
      html`<tr>
        <th>${wordRound(round, language)}<br /><small>${note}</small></th>
        <td><b>${figure}</b><br /><small>${detail}</small></td>
      </tr>`,
  );
  return html`<div class="charts">
    <figure>
      <svg viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}" aria-hidden="true">
        ${drawn}
        <path class="line" d="${line}" />
      </svg>
    </figure>
    <table>
      ${rows}
    </table>
  </div>`;
}

/** The report as a page that needs nothing else: no script, font or image. */
export function reportPage(results: SurveyResults, language: Language): string {
  const t = surveyResultsText.in(language);
  const { fullDate } = FORMATS[language];
  const round = wordRound(results.round, language);
  const facts = headingFacts(results, language, fullDate).map(
    ([label, value]) =>
      html`<tr>
        <th class="label">${label}</th>
        <td class="typed">${value}</td>
      </tr>`,
  );
  const sections = results.questions.map((result, at) => {
    const { question, answerCount, trend } = result;
    const { headline, detail, note } = findingOf(result, results, language);
    const byRound = hasOptions(question.type) ? sharesByRound : lineByRound;
    return html`<section>
      <h3>${at + 1}. ${question.title}</h3>
      <p class="soft">${note}</p>
      <p><b class="finding">${headline}</b>${detail && ` · ${detail}`}</p>
      ${answerCount > 0 && bars(result, language)}
      ${trend.length > 0 && html`<div class="trend"><b>${t(trendTitle(question))}</b>${byRound(result, language)}</div>`}
    </section>`;
  });
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${dotted(results.title, round)}</title>
        ${PAGE_STYLES} ${REPORT_STYLES} ${runningFooter(dotted(excerpt(results.title, 40), round))}
      </head>
      <body>
        <header>
          <p class="soft">${dotted(t('report'), fullDate(new Date()))}</p>
          <h1>${dotted(results.title, round)}</h1>
        </header>
        <table>
          ${facts}
        </table>
        <h2>${t('results')}</h2>
        ${sections}
      </body>
    </html>`.markup;
}
