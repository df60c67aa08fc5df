import type { Snapshot } from '@rare/core/contract/shares';
import type { DayRange } from '@rare/core/rules/symptoms/pattern';
import { sharedAdherence, sharedSymptom } from '@rare/core/rules/records/share-snapshot';
import type { UseQueryResult } from '@tanstack/react-query';
import { loadDoses } from './doses';
import { MEDICATION_KINDS } from './regimens';
import { loadEntriesBySymptom } from './symptoms';
import { useRecords } from './use-records';

export type ShareFigures = Required<Snapshot>;

async function loadFigures(personId: string | null, range: DayRange): Promise<ShareFigures> {
  const [symptoms, doses] = await Promise.all([
    loadEntriesBySymptom(personId, range),
    loadDoses({ personId, ...range }, new Date()),
  ]);
  return {
    symptoms: symptoms.map(({ name, entries }) => sharedSymptom(name, entries, range)),
    adherence: sharedAdherence(doses, range),
  };
}

/** All that one person could share of these days. Null while there is no usable range. */
export function useShareFigures(
  personId: string | null,
  range: DayRange | null,
): UseQueryResult<ShareFigures | null> {
  return useRecords(
    [...MEDICATION_KINDS, 'symptom', 'symptomEntry'],
    ['shareFigures', personId, range],
    async () => range && loadFigures(personId, range),
  );
}
