import { create } from 'zustand';
import { accountKey, readStored, tryToStore } from '../storage/stored';

const keyOf = (accountId: string): string => accountKey(accountId, 'code-unkept');
const useChanges = create(() => 0);

/**
 * Notes that a recovery code was issued, until the member says that they have kept it. Only that
 * fact is stored: the code would let anyone who reads the device take over the account.
 */
export function setCodeUnkept(accountId: string, unkept: boolean): void {
  tryToStore(keyOf(accountId), unkept || undefined);
  useChanges.setState((changes) => changes + 1);
}

export function useCodeUnkept(accountId: string | undefined): boolean {
  return useChanges(() => accountId !== undefined && readStored(keyOf(accountId)) === true);
}
