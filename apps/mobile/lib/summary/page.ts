import type { Language } from '@rare/core/contract/fields';
import { MAX_STEPS } from '@rare/core/contract/records/medications';
import { html, type Html } from '@rare/core/rules/text/html';
import { daysApart } from '@rare/core/rules/local-time';
import { seriesOf } from '@rare/core/rules/symptoms/pattern';
import { emergencyText } from '../../locales/emergency';
import { patternText } from '../../locales/pattern';
import { summaryText } from '../../locales/summary';
import { dotted, FORMATS } from '../i18n/format';
import { markersOf } from '../records/pattern';
import { openQuestions } from '../records/visits';
import { printedChart } from './chart';
import type { Summary } from './load';
import { PAGE_STYLES, runningFooter } from './styles';
import { wordChangeInFull, wordLastTaken, wordRegimen } from './words';

/** Of triggers, and of reasons for skipping. */
const MOST_LISTED = 5;

type Part = (summary: Summary, language: Language) => Html | false;

const heading: Part = ({ name, card, range }, language) => {
  const t = summaryText.in(language);
  const label = emergencyText.in(language);
  const formats = FORMATS[language];
  const days = patternText.in(language)('days', { count: daysApart(range.from, range.to) + 1 });
  const facts = (['diagnosis', 'allergies', 'cautions'] as const).map(
    (key) =>
      card?.[key] &&
      html`<tr>
        <th class="label">${label(key)}</th>
        <td class="typed">${card[key]}</td>
      </tr>`,
  );
  return html`<header>
      <h1>${dotted(t('pageTitle'), name)}</h1>
      <p>${formats.fullSpan(range.from, range.to)} (${days})</p>
      <small>${t('source')}</small>
    </header>
    <table>
      ${facts}
    </table>`;
};

const questions: Part = ({ visit }, language) => {
  if (!visit || openQuestions(visit).length === 0) return false;
  const { at, hospitalName, department } = visit;
  return html`<h2>${summaryText.in(language)('questions')}</h2>
    <p class="soft">${dotted(FORMATS[language].fullDate(at), hospitalName, department)}</p>
    <ol>
      ${openQuestions(visit).map((question) => html`<li class="typed">${question}</li>`)}
    </ol>`;
};

const medicines: Part = (summary, language) => {
  const t = summaryText.in(language);
  const { percent } = FORMATS[language];
  const title = html`<h2>${t('medicines')}</h2>`;
  if (summary.medicines.length === 0)
    return html`${title}
      <p>${t('noMedicines')}</p>`;
  const counts = ['taken', 'skipped', 'missed'] as const;
  const figures = (adherence: Summary['adherence']): Html[] =>
    [
      ...counts.map((state) => (adherence.share === null ? '–' : adherence[state])),
      html`<b>${percent(adherence.share)}</b>`,
    ].map((figure) => html`<td class="figure">${figure}</td>`);
  const rows = summary.medicines.map(({ regimen, adherence, extraDoses, skipReasons }) => {
    const { name, hospitalName } = regimen.medication;
    const extra = extraDoses > 0 && t('extraDoses', { count: extraDoses });
    const { today, range } = summary;
    const last = range.to === today && wordLastTaken(regimen, today, language);
    const reasons = skipReasons
      .slice(0, MOST_LISTED)
      .map(({ name: reason, count }) => `${reason} (${count})`);
    const skips = reasons.length > 0 && `${t('skipped')}: ${reasons.join(', ')}`;
    const notes = dotted(extra, last, skips, hospitalName);
    return html`<tr>
      <th class="label">${name}</th>
      <td>
        ${wordRegimen(regimen, today, language, MAX_STEPS)}
        ${notes && html`<div class="soft">${notes}</div>`}
      </td>
      ${figures(adherence)}
    </tr>`;
  });
  const total = html`<tr>
    <th colspan="2">${t('allMedicines')}</th>
    ${figures(summary.adherence)}
  </tr>`;
  return html`${title}
    <table>
      <thead>
        <tr>
          <th colspan="2">${t('asOf', { date: FORMATS[language].fullDate(summary.today) })}</th>
          ${[...counts, 'adherence' as const].map((key) => html`<th class="figure">${t(key)}</th>`)}
        </tr>
      </thead>
      ${rows}${rows.length > 1 && total}
    </table>
    <small>${t('adherenceNote')}</small>`;
};

const changes: Part = ({ events, medicines: listed }, language) => {
  if (listed.length === 0) return false;
  const t = summaryText.in(language);
  const rows = events.changes.map(
    (change) =>
      html`<tr>
        <td class="label">${FORMATS[language].fullDate(change.date)}</td>
        <td><b>${change.name}</b> · ${wordChangeInFull(change, language)}</td>
      </tr>`,
  );
  return html`<h2>${t('changes')}</h2>
    ${
      rows.length > 0
        ? html`<table>
            ${rows}
          </table>`
        : html`<p>${t('noChanges')}</p>`
    }`;
};

const symptoms: Part = (summary, language) => {
  const t = summaryText.in(language);
  const words = patternText.in(language);
  const formats = FORMATS[language];
  const markers = markersOf(summary.events, language);
  const articles = summary.symptoms.map(({ name, pattern }) => {
    const { days, daysWithEntries, entries, worst, average, commonestPart, triggers } = pattern;
    const noted = triggers
      .slice(0, MOST_LISTED)
      .map((trigger) => `${trigger.name} (${trigger.count})`);
    const facts = dotted(
      words('entryCount', { count: entries }),
      t('severities', { worst: worst ?? '–', average: average ?? '–' }),
      commonestPart && `${words('mostOften')}: ${words(commonestPart)}`,
      noted.length > 0 && `${words('triggers')}: ${noted.join(', ')}`,
    );
    const line = { kind: 'line', max: 10, values: seriesOf(days, 'max'), markers } as const;
    const bars = { kind: 'bar', values: seriesOf(days, 'count'), markers } as const;
    return html`<article>
      <h3>${words('finding', { name, count: daysWithEntries, days: days.length })}</h3>
      <p>${facts}</p>
      <div class="charts">
        ${printedChart(words('maxSeverity'), line, formats)}
        ${printedChart(words('perDay'), bars, formats)}
      </div>
    </article>`;
  });
  const key = dotted(
    t('scale'),
    summary.events.changes.length > 0 && `▼ ${words('doseChanged')}`,
    summary.events.visits.length > 0 && `■ ${words('visit')}`,
  );
  return html`<h2>${t('symptoms')}</h2>
    ${articles.length > 0 ? [html`<p class="key soft">${key}</p>`, articles] : html`<p>${t('noSymptoms')}</p>`}`;
};

/** The summary as a page that needs nothing else: no script, font or image. */
export function summaryPage(summary: Summary, language: Language): string {
  const t = summaryText.in(language);
  const parts = [heading, questions, medicines, changes, symptoms];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('pageTitle')} ${summary.today}</title>
        ${PAGE_STYLES}
        ${runningFooter(dotted(summary.name, FORMATS[language].fullDate(summary.today)))}
      </head>
      <body>
        ${parts.map((part) => part(summary, language))}
      </body>
    </html>`.markup;
}
