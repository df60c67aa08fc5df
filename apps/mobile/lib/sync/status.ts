import { isKnownKind, RECORD_KINDS } from '@rare/core/contract/records/kinds';
import { FIRST_PULLED_DAYS } from '@rare/core/contract/records/sync';
import { lastDays } from '@rare/core/rules/symptoms/pattern';
import type { UseQueryResult } from '@tanstack/react-query';
import { recordsDatabase, type Sql } from '../records/database';
import { selectUnsettled } from '../records/family';
import { reclaimRecordsFile } from '../records/open';
import { announceChange, requireRecordsAccount } from '../records/store';
import { useRecords } from '../records/use-records';
import { clearRefusals, readPosition, selectRefused, type RefusedRecord } from './ledger';
import { syncNow, unsentCount, useSyncStatus } from './service';

/** As these are mended, the next ones take their place. */
const REFUSALS_SHOWN = 100;

function read<T>(work: (sql: Sql, account: string) => Promise<T>): Promise<T> {
  const account = requireRecordsAccount();
  return recordsDatabase.read((sql) => work(sql, account));
}

/** True while older records are still on their way to this device. */
export function useIsCatchingUp(): boolean {
  return useRecords(RECORD_KINDS, ['behind'], () => read(readPosition)).data?.behind ?? false;
}

/** Before this day the logs have yet to arrive, so no dose can be called missed. Empty if none is. */
export function useLogsFrom(today: string): string {
  return useIsCatchingUp() ? lastDays(FIRST_PULLED_DAYS, today).from : '';
}

/** How a new device's first sync stands. Undefined once the account's records have arrived. */
export function useFirstSync(): 'running' | 'failing' | undefined {
  return useSyncStatus(({ isNewDevice, failures }) => {
    if (!isNewDevice) return undefined;
    return failures > 0 ? 'failing' : 'running';
  });
}

export function useUnsentCount(): number | undefined {
  return useRecords(RECORD_KINDS, ['unsent'], unsentCount).data;
}

export function useRefused(): UseQueryResult<RefusedRecord[]> {
  return useRecords(RECORD_KINDS, ['refused'], () =>
    read((sql, account) => selectRefused(sql, account, REFUSALS_SHOWN)),
  );
}

export async function resendRefused(): Promise<void> {
  const account = requireRecordsAccount();
  await recordsDatabase.write((sql) => clearRefusals(sql, account));
  announceChange({ source: 'sync', kinds: RECORD_KINDS });
  await syncNow();
}

/** Tries the database again. In a browser it is taken from the tab that has it. */
export async function reopenRecords(): Promise<void> {
  await reclaimRecordsFile();
  await recordsDatabase.read(async () => undefined);
  void syncNow();
}

/** The records that the member has yet to look at, because devices wrote them unseen by each other. */
export function useUnsettledIds(): string[] {
  const { data } = useRecords(RECORD_KINDS, ['unsettled'], async () =>
    (await read(selectUnsettled)).filter(({ kind }) => isKnownKind(kind)).map(({ id }) => id),
  );
  return data ?? [];
}
