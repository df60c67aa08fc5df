import { authRoutes } from '@rare/core/contract/auth';
import { hasCode } from '@rare/core/contract/errors';
import { callAs } from '../api/call';
import { onReconnect } from '../api/connection';
import { callAuth, dropTokens } from '../api/tokens';
import { readStored, writeStored } from '../storage/stored';
import { forgetAccount } from './forget';
import { useSession } from './session';
import { callWith } from './sign-in';

/** The account of a sign-out that the server has not heard of yet. */
const UNFINISHED = 'unfinished-sign-out';

export async function removeFromDevice(accountId: string): Promise<void> {
  await forgetAccount(accountId);
  await dropTokens();
}

/** Ends the session and clears the account from this device. It works offline too. */
export async function signOut(accountId: string): Promise<void> {
  const heard = await callAs(accountId)(authRoutes.signOut).catch(() => undefined);
  await removeFromDevice(accountId);
  if (!heard) writeStored(UNFINISHED, accountId);
}

/** Only the server can end a browser's cookie, so an offline sign-out is finished when it can be. */
export function finishSignOuts(): () => void {
  const finish = async (): Promise<void> => {
    const accountId = readStored<string>(UNFINISHED);
    if (!accountId) return;
    try {
      // Signing in has replaced the cookie.
      if (useSession.getState().profile === null) {
        const tokens = await callAuth(authRoutes.refresh, { body: { accountId } });
        await callWith(tokens)(authRoutes.signOut);
      }
    } catch (error) {
      if (!hasCode(error, 'session_ended', 'account_deleted')) return;
    }
    writeStored(UNFINISHED, undefined);
  };
  void finish();
  return onReconnect(finish);
}
