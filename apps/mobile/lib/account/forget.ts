import { clearCachedFiles } from '../files/cached';
import { removeAccountValues } from '../storage/stored';
import { setSession, SIGNED_OUT } from './session';

/** Removes an account from this device. Its services stop, and reminders go, with the session. */
export async function forgetAccount(accountId: string): Promise<void> {
  const { eraseRecords } = await import('../records/store');
  const erased = eraseRecords(accountId);
  // Queued first and signed out at once, so that no write can come after the erasure.
  setSession(SIGNED_OUT);
  removeAccountValues(accountId);
  clearCachedFiles();
  await erased;
}
