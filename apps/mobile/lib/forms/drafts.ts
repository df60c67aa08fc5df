import { useSession } from '../account/session';
import { accountKey } from '../storage/stored';

/** Where the signed-in account's unsent values of this name are kept. */
export function draftKeyOf(name: string): string {
  return accountKey(useSession.getState().profile?.id, `draft:${name}`);
}
