import { clearCachedFiles } from '../files/cached';
import { readStored, removeAccountValues, tryToStore } from '../storage/stored';
import { setSession, SIGNED_OUT, useSession } from './session';

export const UNERASED = 'unerased-accounts';

/** Accounts that have left this device, and whose records may still be in its database. */
export const unerasedAccounts = (): string[] => readStored<string[]>(UNERASED) ?? [];

export function setUnerased(accountId: string, unerased: boolean): void {
  const ids = [
    ...unerasedAccounts().filter((id) => id !== accountId),
    ...(unerased ? [accountId] : []),
  ];
  tryToStore(UNERASED, ids.length > 0 ? ids : undefined);
}

/**
 * Removes an account from this device. Its services stop, and reminders go, with the session. If
 * the database is out of reach or the app is killed, `eraseLeftovers` finishes the work.
 */
export async function forgetAccount(accountId: string): Promise<void> {
  const { eraseRecords } = await import('../records/store');
  const { erasePictures } = await import('../photos/files');
  const isLeaving = useSession.getState().profile?.id === accountId;
  if (isLeaving) setUnerased(accountId, true);
  const erased = eraseRecords(accountId);
  // Queued first and signed out at once, so that no write can come after the erasure.
  if (isLeaving) setSession(SIGNED_OUT);
  removeAccountValues(accountId);
  clearCachedFiles();
  await Promise.all([erased, erasePictures(accountId)]).then(
    () => setUnerased(accountId, false),
    () => undefined,
  );
}
