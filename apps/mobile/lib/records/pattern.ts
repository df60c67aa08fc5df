import type { Language } from '@rare/core/contract/fields';
import type { DayMarker } from '@rare/core/rules/symptoms/day-chart';
import { doseChanges, type DoseChange } from '@rare/core/rules/medications/dose-changes';
import { dayOf } from '@rare/core/rules/local-time';
import { momentsOf, patternOf, rangeBefore } from '@rare/core/rules/symptoms/pattern';
import type { DayRange, Pattern } from '@rare/core/rules/symptoms/pattern';
import { regimensOf } from '@rare/core/rules/medications/regimen';
import { episodesOf, type Episodes } from '@rare/core/rules/symptoms/episodes';
import { patternText } from '../../locales/pattern';
import { wordChange } from '../i18n/rhythms';
import { listRecords } from './store';
import { loadEntriesOf } from './symptoms';
import type { LocalVisit } from './visits';

/** What else happened to one person in a range, for the markers on their charts. */
export interface CareEvents {
  changes: DoseChange[];
  visits: LocalVisit[];
}

export async function loadCareEvents(
  personId: string | null,
  range: DayRange,
): Promise<CareEvents> {
  const [medications, schedules, revisions, visits] = await Promise.all([
    listRecords('medication', { personId }),
    listRecords('schedule'),
    listRecords('scheduleChange'),
    listRecords('visit', { personId, ...momentsOf(range) }),
  ]);
  const changes = doseChanges(regimensOf(medications, schedules, revisions, []));
  return { changes: changes.filter(({ date }) => date >= range.from && date <= range.to), visits };
}

export function markersOf(
  { changes, visits }: CareEvents,
  language: Language,
): (DayMarker & { label: string })[] {
  const t = patternText.in(language);
  return [
    ...changes.map((change) => ({
      day: change.date,
      shape: 'triangle' as const,
      label: `${change.name}: ${wordChange(change, language)}`,
    })),
    ...visits.map(({ at, hospitalName }) => ({
      day: dayOf(new Date(at)),
      shape: 'square' as const,
      label: `${t('visit')}: ${hospitalName}`,
    })),
  ];
}

/** A symptom's pattern in a range, and in the range of the same length before it. */
export async function loadPatterns(
  symptomIds: string[],
  range: DayRange,
): Promise<{ current: Pattern; before: Pattern; episodes: Episodes }> {
  const earlier = rangeBefore(range);
  const entries = await loadEntriesOf(symptomIds, momentsOf({ from: earlier.from, to: range.to }));
  return {
    current: patternOf(entries, range),
    before: patternOf(entries, earlier),
    episodes: episodesOf(entries, range),
  };
}
