import { setUpRoutes, type SetUp } from '@rare/core/contract/set-up';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './api-query';

export function useSetUp(): UseQueryResult<SetUp> {
  return useApiQuery(setUpRoutes.get, {});
}
