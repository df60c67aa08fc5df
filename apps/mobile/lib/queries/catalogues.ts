import { catalogueRoutes } from '@rare/core/contract/catalogues';
import type { CatalogueSource, Hospital, Medicine } from '@rare/core/contract/catalogues';
import { diseaseRoutes, type DiseaseInput } from '@rare/core/contract/diseases';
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
