// The lists that the first page gives the start of, and the later pages give whole.
import type { Language } from '@rare/core/contract/fields';
import type { Tally } from '@rare/core/rules/groups';
import { measurementName } from '@rare/core/rules/measurements/offered';
import type { DoseChange } from '@rare/core/rules/medications/dose-changes';
import { secondsOf } from '@rare/core/rules/symptoms/episodes';
import { html } from '@rare/core/rules/text/html';
import { measurementText } from '../../locales/measurements';
import { patternText } from '../../locales/pattern';
import { summaryText } from '../../locales/summary';
import { wordDuration } from '../i18n/durations';
import { FORMATS } from '../i18n/format';
import { wordValue } from '../i18n/measurements';
import type { SummaryEntry, SummarySeries, SummarySymptom } from './load';
import type { Column } from './markup';
import { wordChangeInFull } from './words';

/** Of triggers, sites, and reasons for skipping. */
const MOST_TALLIED = 5;

export const wordTallies = (tallies: Tally[]): string =>
  tallies
    .slice(0, MOST_TALLIED)
    .map(({ name, count }) => `${name} (${count})`)
    .join(', ');

export function wordMoment(moment: string, language: Language): string {
  return `${FORMATS[language].date(moment)} ${FORMATS[language].time(moment)}`;
}

export function symptomColumns(language: Language): Column<SummarySymptom>[] {
  const t = summaryText.in(language);
  const words = patternText.in(language);
  return [
    [t('symptom'), ({ name }) => name, 'name'],
    [t('sites'), ({ episodes }) => wordTallies(episodes.sites)],
    [words('daysLogged'), ({ pattern }) => pattern.daysWithEntries, 'figure'],
    [t('times'), ({ episodes }) => episodes.total, 'figure'],
    [t('timesBefore'), ({ totalBefore }) => totalBefore, 'figure'],
    [words('worst'), ({ pattern }) => `${pattern.worst}/10`, 'figure'],
    [
      words('longest'),
      ({ episodes: { durations } }) => durations && wordDuration(durations.longest, language),
      'figure',
    ],
    [t('rescueDoses'), ({ rescueDoses }) => rescueDoses, 'figure'],
  ];
}

export function entryColumns(language: Language): Column<SummaryEntry>[] {
  const t = summaryText.in(language);
  const lasting = (entry: SummaryEntry): string | null => {
    const seconds = secondsOf(entry);
    return seconds === null ? null : wordDuration(seconds, language);
  };
  const nameOf = ({ symptomName, count }: SummaryEntry): string =>
    count && count > 1 ? `${symptomName} ×${count}` : symptomName;
  return [
    [t('when'), ({ occurredAt }) => wordMoment(occurredAt, language), 'short'],
    [t('symptom'), nameOf],
    [t('duration'), lasting, 'short'],
    [t('severity'), ({ severity }) => `${severity}/10`, 'short'],
    [t('sites'), ({ sites }) => sites?.join(', ')],
    [patternText.in(language)('triggers'), ({ triggers }) => triggers.join(', ')],
    [
      t('treatedWith'),
      ({ treatedWith }) =>
        treatedWith.map(({ name, doseText }) => `${name} ${doseText}`).join(', '),
    ],
  ];
}

export function seriesColumns(language: Language): Column<SummarySeries>[] {
  const t = summaryText.in(language);
  const words = measurementText.in(language);
  const dated = (at: string) => html`<span class="soft">(${FORMATS[language].date(at)})</span>`;
  return [
    [words('name'), ({ name }) => measurementName(name, language), 'name'],
    [
      t('latest'),
      ({ last, unit }) => html`<b>${wordValue({ ...last, unit })}</b> ${dated(last.at)}`,
    ],
    [t('previous'), ({ previous }) => previous && html`${previous.value} ${dated(previous.at)}`],
    [
      t('inPeriod'),
      ({ extremes }) => extremes && `${extremes.lowest.value} – ${extremes.highest.value}`,
    ],
    [words('range'), ({ range }) => range?.text],
  ];
}

export function changeColumns(language: Language): Column<DoseChange>[] {
  const t = summaryText.in(language);
  return [
    [t('date'), ({ date }) => FORMATS[language].fullDate(date), 'short'],
    [t('change'), (change) => html`<b>${change.name}</b> · ${wordChangeInFull(change, language)}`],
  ];
}
