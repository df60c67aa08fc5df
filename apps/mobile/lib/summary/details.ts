// What follows the first page, for a doctor who has the time.
import { daysSpanning, layOutValueChart } from '@rare/core/rules/measurements/chart';
import { measurementName } from '@rare/core/rules/measurements/offered';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { secondsOf } from '@rare/core/rules/symptoms/episodes';
import { seriesOf } from '@rare/core/rules/symptoms/pattern';
import { html } from '@rare/core/rules/text/html';
import { patternText } from '../../locales/pattern';
import { summaryText } from '../../locales/summary';
import { dotted, FORMATS } from '../i18n/format';
import { wordChartKey, wordValue } from '../i18n/measurements';
import { markersOf } from '../records/pattern';
import { openQuestions } from '../records/visits';
import { CHART_SIZE, chartFigure, dayFigure } from './chart';
import type { SummaryEntry } from './load';
import { titledTable, type Column, type Part } from './markup';
import { firstPageListLength } from './overview';
import { changeColumns, entryColumns, seriesColumns, symptomColumns } from './tables';
import { wordMoment, wordTallies } from './tables';

/** About four pages. Past that a table goes unread. */
const MOST_ROWS = 200;
/** Under a chart: the period's values, and earlier ones of a test that is seldom taken. */
const FEWEST_VALUES = 6;
const MOST_VALUES = 40;

/** What the first page had no room for. */
const remainder: Part = (summary, language) => {
  const t = summaryText.in(language);
  const room = firstPageListLength(summary);
  const { visit, symptoms, series, events } = summary;
  const title = (key: 'questions' | 'symptoms' | 'measurements' | 'changes'): string =>
    t('continued', { title: t(key) });
  const questions = (visit ? openQuestions(visit) : []).slice(room);
  const items = questions.map((text) => html`<li class="typed">${text}</li>`);
  return html`${[
    items.length > 0 &&
      html`<h2>${title('questions')}</h2>
        <ol start="${room + 1}">
          ${items}
        </ol>`,
    titledTable(title('symptoms'), symptoms.slice(room), symptomColumns(language)),
    titledTable(title('measurements'), series.slice(room), seriesColumns(language)),
    titledTable(title('changes'), events.changes.slice(0, -room), changeColumns(language)),
  ]}`;
};

const symptomCharts: Part = ({ symptoms, events }, language) => {
  if (symptoms.length === 0) return false;
  const t = summaryText.in(language);
  const words = patternText.in(language);
  const formats = FORMATS[language];
  // A booking alone is no sign that a visit took place.
  const visits = events.visits.filter(({ done }) => done);
  const markers = markersOf({ ...events, visits }, language);
  const articles = symptoms.map(({ name, pattern, episodes }) => {
    const { days, daysWithEntries, entries, worst, average, commonestPart, triggers } = pattern;
    const facts = dotted(
      episodes.total === entries
        ? words('entryCount', { count: entries })
        : `${t('times')} ${episodes.total}`,
      t('severities', { worst: worst ?? '–', average: average ?? '–' }),
      commonestPart && `${words('mostOften')}: ${words(commonestPart)}`,
      triggers.length > 0 && `${words('triggers')}: ${wordTallies(triggers)}`,
    );
    const line = { kind: 'line', max: 10, values: seriesOf(days, 'max'), markers } as const;
    const bars = { kind: 'bar', values: episodes.perDay, markers } as const;
    return html`<article>
      <h3>${words('finding', { name, count: daysWithEntries, days: days.length })}</h3>
      <p>${facts}</p>
      <div class="charts">
        ${dayFigure(words('maxSeverity'), line, formats)}
        ${dayFigure(words(episodes.total === entries ? 'perDay' : 'episodesPerDay'), bars, formats)}
      </div>
    </article>`;
  });
  const key = dotted(
    t('scale'),
    events.changes.length > 0 && `▼ ${words('doseChanged')}`,
    visits.length > 0 && `■ ${words('visit')}`,
  );
  return html`<h2>${t('byDay')}</h2>
    <p class="key soft">${key}</p>
    ${articles}`;
};

const valueCharts: Part = ({ series, allChanges, range: period }, language) => {
  const t = summaryText.in(language);
  const formats = FORMATS[language];
  const changes = allChanges.map(({ date }) => date);
  const figures = series.flatMap(({ name, unit, readings, inRange, range }) => {
    // The first page has said all that there is of one or two values.
    if (readings.length < 3) return [];
    const title = dotted(measurementName(name, language), unit);
    const days = daysSpanning(readings, period.to);
    const shape = layOutValueChart({ readings, days, changes, range, ...CHART_SIZE });
    const count = Math.min(MOST_VALUES, Math.max(FEWEST_VALUES, inRange.length));
    const values = readings
      .slice(-count)
      .map(({ at, value }) => `${value} (${formats.date(at)})`.replace(/ /g, '\u00a0'));
    const cut = inRange.length > MOST_VALUES && t('latestValues', { count: MOST_VALUES });
    const listed = html`<p class="soft">${cut} ${dotted(...values)}</p>`;
    if (!shape)
      return html`<figure>
        <figcaption>${title}</figcaption>
        ${listed}
      </figure>`;
    const key = html`<p class="soft">${wordChartKey(shape, range, language)}</p>`;
    return chartFigure(title, shape, formats.fullDate, html`${key}${listed}`);
  });
  return (
    figures.length > 0 &&
    html`<h2>${t('overTime')}</h2>
      <div class="charts">${figures}</div>`
  );
};

/** Where not all fit, a treated entry is kept first, then one with more to it than a severity. */
function weightOf(entry: SummaryEntry): number {
  if (entry.treatedWith.length > 0) return 2;
  return Number(secondsOf(entry) !== null || Boolean(entry.count || entry.sites?.length));
}

const episodes: Part = ({ entries }, language) => {
  const t = summaryText.in(language);
  const kept = new Set([...entries].sort((a, b) => weightOf(a) - weightOf(b)).slice(-MOST_ROWS));
  const count = entries.length - kept.size;
  const rows = entries.filter((entry) => kept.has(entry));
  return titledTable(
    t('episodes'),
    rows,
    entryColumns(language),
    count > 0 && t('leftOut', { count }),
  );
};

const givenDoses: Part = ({ doses, entries }, language) => {
  const t = summaryText.in(language);
  const names = new Map(
    entries.map(({ id, symptomName, sites }) => [id, dotted(symptomName, sites?.join(', '))]),
  );
  const columns: Column<Dose>[] = [
    [t('when'), ({ log }) => log && wordMoment(log.at, language), 'short'],
    [t('medicine'), ({ name }) => name],
    [t('amount'), ({ doseText }) => doseText],
    [t('amountDue'), ({ log }) => log?.planned?.doseText],
    [t('givenFor'), ({ log }) => names.get(log?.entryId ?? '')],
    [t('lot'), ({ log }) => log?.lot],
    [t('sites'), ({ log }) => log?.site],
  ];
  const table = (title: string, rows: Dose[]) => {
    const count = rows.length - MOST_ROWS;
    return titledTable(
      title,
      rows.slice(-MOST_ROWS),
      columns,
      count > 0 && t('leftOut', { count }),
    );
  };
  const taken = doses.filter(({ state }) => state === 'taken');
  const isRescue = ({ asNeeded, log }: Dose): boolean => asNeeded || Boolean(log?.entryId);
  const told = taken.filter(({ log }) => log?.lot || log?.site || log?.planned);
  return html`${table(t('asNeededDoses'), taken.filter(isRescue))}
  ${table(
    t('otherDoses'),
    told.filter((dose) => !isRescue(dose)),
  )}`;
};

const notes: Part = ({ withNotes, entries, doses, measurements, events }, language) => {
  if (!withNotes) return false;
  const t = summaryText.in(language);
  const rows = [
    ...entries.map(({ occurredAt, symptomName, note }) => ({
      at: occurredAt,
      about: symptomName,
      note,
    })),
    ...doses.flatMap(({ name, log }) => (log ? { at: log.at, about: name, note: log.note } : [])),
    ...measurements.map((one) => ({
      ...one,
      about: `${measurementName(one.name, language)} ${wordValue(one)}`,
    })),
    ...events.visits.map(({ at, hospitalName, notes: note }) => ({
      at,
      about: hospitalName,
      note,
    })),
  ].filter(({ note }) => note);
  return titledTable(
    t('notes'),
    rows.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)),
    [
      [t('when'), ({ at }) => wordMoment(at, language), 'short'],
      [t('about'), ({ about }) => about],
      [t('note'), ({ note }) => note, 'typed'],
    ],
  );
};

export const DETAILS = [remainder, symptomCharts, valueCharts, episodes, givenDoses, notes];
