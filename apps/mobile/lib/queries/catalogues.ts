import { catalogueRoutes } from '@rare/core/contract/catalogues';
import type { CatalogueSource, Hospital, Medicine } from '@rare/core/contract/catalogues';
import {
  diseaseRoutes,
  type DiseaseDoubt,
  type DiseaseInput,
  type DoubtDecision,
} from '@rare/core/contract/diseases';
import { call } from '../api/call';
import { useApiList, type ListResult } from './api-query';

const SUGGESTIONS = 5;

const suggesting = (q: string) =>
  [{ query: { q, limit: SUGGESTIONS } }, { enabled: q !== '', keepPrevious: q !== '' }] as const;

export function useMedicineSuggestions(q: string): ListResult<Medicine> {
  return useApiList(catalogueRoutes.medicines, ...suggesting(q));
}

export function useHospitalSuggestions(q: string): ListResult<Hospital> {
  return useApiList(catalogueRoutes.hospitals, ...suggesting(q));
}

export function useCatalogueSources(): ListResult<CatalogueSource> {
  return useApiList(catalogueRoutes.sources, {});
}

export async function saveDisease(id: string, body: DiseaseInput): Promise<void> {
  await call(diseaseRoutes.save, { params: { id }, body });
}

export function useDiseaseDoubts(): ListResult<DiseaseDoubt> {
  return useApiList(diseaseRoutes.doubts, { query: {} });
}

export async function decideDoubt(
  { id, other }: DiseaseDoubt,
  decision: DoubtDecision['decision'],
): Promise<void> {
  await call(diseaseRoutes.decide, { params: { id }, body: { decision, otherId: other.id } });
}
