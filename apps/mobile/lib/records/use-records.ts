import type { RecordKind } from '@rare/core/contract/records/kinds';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRecordsAccount } from '../account/session';
import { queryClient } from '../queries/client';
import { onRecordsChanged } from './store';

async function reload(kinds: RecordKind[]): Promise<void> {
  const touched = {
    queryKey: ['records'],
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
      (queryKey[2] as RecordKind[]).some((kind) => kinds.includes(kind)),
  };
  // A first load that is still running would not be repeated by invalidation alone.
  await queryClient.cancelQueries(touched);
  await queryClient.invalidateQueries(touched);
}

let reloading = Promise.resolve();
onRecordsChanged(({ kinds }) => (reloading = reload(kinds)));

/** Resolves once the screens hold the latest change. */
export const untilShown = (): Promise<void> => reloading;

/** The options that tie a query to the account's records of `kinds`. */
export function useRecordsQuery(
  kinds: RecordKind[],
  key: unknown[],
): { queryKey: unknown[]; staleTime: number; gcTime: number } {
  return {
    queryKey: ['records', useRecordsAccount(), kinds, ...key],
    staleTime: Infinity,
    // Nothing outlives its screen, so a form never opens on an outdated copy.
    gcTime: 0,
  };
}

/**
 * Reads from the phone's database, and again whenever a record of one of `kinds` changes. `key`
 * names the query and holds everything that `load` depends on.
 */
export function useRecords<Data>(
  kinds: RecordKind[],
  key: unknown[],
  load: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({ ...useRecordsQuery(kinds, key), queryFn: load });
}
