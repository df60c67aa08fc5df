// The figures that a number question can offer. They are worked out here, and no record is sent.
import { FIGURE_DAYS, type Question } from '@rare/core/contract/survey-questions';
import { dayOf } from '@rare/core/rules/local-time';
import { unitKey } from '@rare/core/rules/measurements/offered';
import { storedValue } from '@rare/core/rules/measurements/values';
import { adherenceOf } from '@rare/core/rules/medications/adherence';
import { episodesIn } from '@rare/core/rules/symptoms/episodes';
import { lastDays, momentsOf, type DayRange } from '@rare/core/rules/symptoms/pattern';
import { symptomNamed, symptomWithId } from '@rare/core/rules/symptoms/symptom-list';
import type { ListedSymptom } from '@rare/core/rules/symptoms/symptom-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { loadDoses } from './doses';
import { latestMeasurement, type LocalMeasurement } from './measurements';
import { MEDICATION_KINDS } from './regimens';
import { loadEntriesOf, loadSymptoms } from './symptoms';
import { useRecords } from './use-records';

export interface OwnFigure {
  /** Null where the records give none. */
  value: number | null;
  range?: DayRange;
  /** The latest one, also where it is in another unit or is no plain number. */
  measurement?: LocalMeasurement | null;
  /** The member may call a symptom something else than the survey does, and so can choose it. */
  symptoms?: ListedSymptom[];
  symptomId?: string;
}

async function measured(personId: string | null, name: string, unit: Question['unit']) {
  const measurement = await latestMeasurement(personId, name);
  if (!measurement) return { value: null };
  const { bound, numbers } = storedValue(measurement.value);
  const sameUnit = unitKey(measurement.unit) === unitKey(unit ?? null);
  const usable = sameUnit && !bound && numbers.length === 1;
  return { measurement, value: usable ? (numbers[0] ?? null) : null };
}

async function loadFigure(
  { fromRecords, unit }: Question,
  personId: string | null,
  symptomId: string | undefined,
): Promise<OwnFigure> {
  const now = new Date();
  const range = lastDays(FIGURE_DAYS, dayOf(now));
  const name = fromRecords?.name ?? '';
  if (fromRecords?.figure === 'measurement') return measured(personId, name, unit);
  if (fromRecords?.figure === 'adherence') {
    const { share } = adherenceOf(await loadDoses({ personId, ...range }, now));
    return { range, value: share === null ? null : Math.round(share * 100) };
  }
  const symptoms = await loadSymptoms(personId);
  const symptom = symptomWithId(symptoms, symptomId) ?? symptomNamed(symptoms, name);
  if (!symptom) return { symptoms, value: null };
  const entries = await loadEntriesOf(symptom.ids, momentsOf(range));
  const days = new Set(entries.map(({ occurredAt }) => dayOf(new Date(occurredAt))));
  const value = fromRecords?.figure === 'symptomDays' ? days.size : episodesIn(entries);
  return { symptoms, symptomId: symptom.id, range, value };
}

export function useOwnFigure(
  question: Question,
  personId: string | null,
  symptomId: string | undefined,
): UseQueryResult<OwnFigure> {
  return useRecords(
    [...MEDICATION_KINDS, 'symptom', 'symptomEntry', 'measurement'],
    ['surveyFigure', question.fromRecords, question.unit, personId, symptomId],
    () => loadFigure(question, personId, symptomId),
  );
}
