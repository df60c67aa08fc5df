import { diseaseRoutes, type Disease, type DiseaseFacts } from '@rare/core/contract/diseases';
import type { UseQueryResult } from '@tanstack/react-query';
import { refetchReply, useApiList, useApiQuery, type ListResult } from './api-query';

export function useDiseaseSearch(q: string, limit = 8): ListResult<Disease> {
  return useApiList(diseaseRoutes.search, { query: { q, limit } }, { keepPrevious: true });
}

export function useDiseaseFacts(id: string | undefined): UseQueryResult<DiseaseFacts> {
  return useApiQuery(
    diseaseRoutes.facts,
    { params: { id: id ?? '' } },
    { enabled: id !== undefined },
  );
}

export function refetchDiseaseFacts({ id }: { id: string }): Promise<DiseaseFacts> {
  return refetchReply(diseaseRoutes.facts, { params: { id } });
}
