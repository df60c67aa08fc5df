import { authRoutes } from '@rare/core/contract/auth';
import { hasCode } from '@rare/core/contract/errors';
import { onReconnect } from '../api/connection';
import { callAuth } from '../api/tokens';
import { onForeground } from '../clock';
import { keyValue } from '../storage/key-value';
import { storedAccounts } from '../storage/stored';
import { sharedRuns } from '../turns';
import { forgetAccount, setUnerased, UNERASED, unerasedAccounts } from './forget';
import { useSession } from './session';

function hasSession(accountId: string): boolean {
  const { profile, expired } = useSession.getState();
  return profile?.id === accountId && !expired;
}

/** A refresh with no token is always refused, and the refusal says whether the account is gone. */
function wasDeleted(accountId: string): Promise<boolean> {
  return callAuth(authRoutes.refresh, { body: { accountId, refreshToken: '' } }).then(
    () => false,
    (error: unknown) => hasCode(error, 'account_deleted'),
  );
}

async function eraseOnce(): Promise<void> {
  for (const accountId of new Set([...unerasedAccounts(), ...storedAccounts()])) {
    if (hasSession(accountId)) continue;
    const isOwed = (): boolean => unerasedAccounts().includes(accountId);
    if (!isOwed() && (await wasDeleted(accountId))) setUnerased(accountId, true);
    if (isOwed()) await forgetAccount(accountId).catch(() => undefined);
  }
}

/**
 * Erases what should no longer be on this device: an account whose erasure was cut short, and one
 * that was deleted after its session here had ended, which no other request would find out.
 */
export const eraseLeftovers = sharedRuns(eraseOnce);

// An account deleted in another tab is erased by the one that has the database.
keyValue.watch(UNERASED, eraseLeftovers);

export function watchLeftovers(): () => void {
  const stops = [
    onForeground(eraseLeftovers),
    onReconnect(eraseLeftovers),
    useSession.subscribe((now, before) => before.profile && !now.profile && eraseLeftovers()),
  ];
  void eraseLeftovers();
  return () => stops.forEach((stop) => stop());
}
