import { RECENT_DAYS } from '@rare/core/rules/medications/guidance';
import { shiftDay } from '@rare/core/rules/local-time';
import type { Stock } from '@rare/core/rules/medications/stock';
import type { UseQueryResult } from '@tanstack/react-query';
import { loadRegimens, loadStocks, MEDICATION_KINDS } from './regimens';
import type { LocalRegimen, RegimenFilter } from './regimens';
import { useRecords } from './use-records';

export function useRegimens(filter: RegimenFilter): UseQueryResult<LocalRegimen[]> {
  return useRecords(MEDICATION_KINDS, ['regimens', filter], () => loadRegimens(filter));
}

export interface MedicationsWithStock {
  /** With the logs of the last seven days. */
  regimens: LocalRegimen[];
  stocks: Stock[];
}

/** Medications as they stand today, with their stock. */
export function useMedicationsWithStock(
  today: string,
  filter: Pick<RegimenFilter, 'personId' | 'medicationId'> = {},
): UseQueryResult<MedicationsWithStock> {
  return useRecords(MEDICATION_KINDS, ['with-stock', today, filter], async () => {
    const regimens = await loadRegimens({ ...filter, from: recentFrom(today) });
    return { regimens, stocks: await loadStocks(regimens, new Date()) };
  });
}

export function recentFrom(today: string): string {
  return shiftDay(today, 1 - RECENT_DAYS);
}
