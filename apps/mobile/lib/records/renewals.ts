import type { UseQueryResult } from '@tanstack/react-query';
import type { Local } from './rows';
import { listRecords } from './store';
import { useRecords } from './use-records';

export type LocalRenewal = Local<'renewal'>;

/** One person's renewals, the soonest to end first. */
export function useRenewals(personId: string | null): UseQueryResult<LocalRenewal[]> {
  return useRecords(['renewal'], ['renewals', personId], () =>
    listRecords('renewal', { personId }),
  );
}
