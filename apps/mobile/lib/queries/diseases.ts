import { diseaseRoutes, type Disease } from '@rare/core/contract/diseases';
import { useApiList, type ListResult } from './api-query';

export function useDiseaseSearch(q: string): ListResult<Disease> {
  return useApiList(diseaseRoutes.search, { query: { q, limit: 8 } }, { keepPrevious: true });
}
