import type { Badge } from '@rare/core/contract/posts';
import { accountKey, readStored, tryToStore } from '../storage/stored';
import { useSession } from './session';

const key = (): string => accountKey(useSession.getState().profile?.id, 'badge');

/** The badge that this member last wrote under on this device. */
export function lastBadge(): Badge | null {
  return readStored<Badge>(key()) ?? null;
}

export function rememberBadge(badge: Badge | null): void {
  tryToStore(key(), badge ?? undefined);
}
