import type { RecordKind } from '@rare/core/contract/records/kinds';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRecordsAccount } from '../account/session';
import { queryClient } from '../queries/client';
import { onRecordsChanged } from './store';

onRecordsChanged(async ({ kinds }) => {
  const touched = {
    queryKey: ['records'],
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
      (queryKey[2] as RecordKind[]).some((kind) => kinds.includes(kind)),
  };
  // A first load that is still running would not be repeated by invalidation alone.
  await queryClient.cancelQueries(touched);
  await queryClient.invalidateQueries(touched);
});

/**
 * Reads from the phone's database, and again whenever a record of one of `kinds` changes. `key`
 * names the query and holds everything that `load` depends on.
 */
export function useRecords<Data>(
  kinds: RecordKind[],
  key: unknown[],
  load: () => Promise<Data>,
): UseQueryResult<Data> {
  const account = useRecordsAccount();
  return useQuery({
    queryKey: ['records', account, kinds, ...key],
    queryFn: load,
    staleTime: Infinity,
    // Nothing outlives its screen, so a form never opens on an outdated copy.
    gcTime: 0,
  });
}
