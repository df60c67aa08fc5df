// The first page, which alone must serve a visit of three minutes.
import type { Language } from '@rare/core/contract/fields';
import { daysApart } from '@rare/core/rules/local-time';
import { MAX_STEPS } from '@rare/core/contract/records/medications';
import { secondsOf } from '@rare/core/rules/symptoms/episodes';
import { html, type Html } from '@rare/core/rules/text/html';
import { emergencyText } from '../../locales/emergency';
import { patternText } from '../../locales/pattern';
import { summaryText } from '../../locales/summary';
import { dotted, FORMATS } from '../i18n/format';
import { openQuestions } from '../records/visits';
import type { Summary } from './load';
import { titledLine, titledTable, type Part } from './markup';
import { changeColumns, entryColumns, seriesColumns, symptomColumns, wordTallies } from './tables';
import { wordLastTaken, wordRegimen } from './words';

const LONGEST_LISTED = 3;
/** The rows that fit a page beside the headings, with some room for those that wrap. */
const ROWS_ON_A_PAGE = 26;
const FEWEST_ROWS = 2;

/** How long each list on the first page may be. Medicines are never cut, so the rest give way. */
export function firstPageListLength({
  visit,
  symptoms,
  series,
  events,
  medicines,
}: Summary): number {
  const questions = visit ? openQuestions(visit) : [];
  const lengths = [questions, symptoms, series, events.changes].map(({ length }) => length);
  const rowsAt = (room: number): number =>
    lengths.reduce(
      (sum, length) => sum + Math.min(length, room),
      LONGEST_LISTED + 1.5 * medicines.length,
    );
  let room = ROWS_ON_A_PAGE;
  while (room > FEWEST_ROWS && rowsAt(room) > ROWS_ON_A_PAGE) room -= 1;
  return room;
}

function wordRest(list: unknown[], summary: Summary, language: Language): string | false {
  const count = list.length - firstPageListLength(summary);
  return count > 0 && summaryText.in(language)('moreInDetails', { count });
}

const heading: Part = ({ name, card, range }, language) => {
  const t = summaryText.in(language);
  const label = emergencyText.in(language);
  const formats = FORMATS[language];
  const days = patternText.in(language)('days', { count: daysApart(range.from, range.to) + 1 });
  // To a doctor, a missing line for allergies could read as "none".
  const facts = (['diagnosis', 'allergies', 'cautions'] as const).map(
    (key) =>
      (card?.[key] || key === 'allergies') &&
      html`<tr>
        <th class="label">${label(key)}</th>
        <td class="typed">${card?.[key] ?? label('notGiven')}</td>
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

const questions: Part = (summary, language) => {
  const { visit } = summary;
  const open = visit ? openQuestions(visit) : [];
  if (!visit || open.length === 0) return false;
  const { at, hospitalName, department } = visit;
  const about = dotted(FORMATS[language].fullDate(at), hospitalName, department);
  const items = open
    .slice(0, firstPageListLength(summary))
    .map((text) => html`<li class="typed">${text}</li>`);
  return html`<h2>${summaryText.in(language)('questions')} <span class="soft">${about}</span></h2>
    <ol>
      ${items}
    </ol>
    <small>${wordRest(open, summary, language)}</small>`;
};

const symptoms: Part = (summary, language) => {
  const t = summaryText.in(language);
  const all = summary.symptoms;
  const rest = wordRest(all, summary, language);
  return (
    titledTable(
      t('symptoms'),
      all.slice(0, firstPageListLength(summary)),
      symptomColumns(language),
      rest,
    ) || titledLine(t('symptoms'), t('noSymptoms'))
  );
};

const longest: Part = ({ entries, symptoms: all }, language) => {
  // An afternoon of tiredness must not push the longest seizure off the page.
  const timed = all.filter(({ isTimed }) => isTimed).map(({ name }) => name);
  const measured = entries.filter((entry) => secondsOf(entry) !== null);
  const ofTimed = measured.filter(({ symptomName }) => timed.includes(symptomName));
  const rows = (ofTimed.length > 0 ? ofTimed : measured)
    .sort((a, b) => (secondsOf(b) ?? 0) - (secondsOf(a) ?? 0))
    .slice(0, LONGEST_LISTED);
  return titledTable(summaryText.in(language)('longestEpisodes'), rows, entryColumns(language));
};

const measurements: Part = (summary, language) => {
  const { series } = summary;
  const title = summaryText.in(language)('measurements');
  const rest = wordRest(series, summary, language);
  return titledTable(
    title,
    series.slice(0, firstPageListLength(summary)),
    seriesColumns(language),
    rest,
  );
};

const medicines: Part = (summary, language) => {
  const t = summaryText.in(language);
  const { percent } = FORMATS[language];
  if (summary.medicines.length === 0) return titledLine(t('medicines'), t('noMedicines'));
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
    const skips = skipReasons.length > 0 && `${t('skipped')}: ${wordTallies(skipReasons)}`;
    const notes = dotted(extra, last, skips, hospitalName);
    return html`<tr>
      <th class="label">${name}</th>
      <td>
        ${wordRegimen(regimen, today, language, MAX_STEPS)}
        ${notes && html`<span class="soft">· ${notes}</span>`}
      </td>
      ${figures(adherence)}
    </tr>`;
  });
  const total = html`<tr>
    <th colspan="2">${t('allMedicines')}</th>
    ${figures(summary.adherence)}
  </tr>`;
  return html`<h2>${t('medicines')}</h2>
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

const changes: Part = (summary, language) => {
  if (summary.medicines.length === 0) return false;
  const t = summaryText.in(language);
  const all = summary.events.changes;
  const rest = wordRest(all, summary, language);
  return (
    titledTable(
      t('changes'),
      all.slice(-firstPageListLength(summary)),
      changeColumns(language),
      rest,
    ) || titledLine(t('changes'), t('noChanges'))
  );
};

export const OVERVIEW = [heading, questions, symptoms, longest, measurements, medicines, changes];
