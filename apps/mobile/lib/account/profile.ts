import { accountRoutes, type Profile } from '@rare/core/contract/account';
import { CHANGES_EVENT, type Change } from '@rare/core/contract/subjects';
import { callAs } from '../api/call';
import { onReconnect } from '../api/connection';
import { onForeground } from '../clock';
import { onServerEvent } from '../realtime/rooms';
import { setSession, useSession } from './session';

/** Keeps a newer copy of the signed-in account's profile. */
export function setProfile(profile: Profile): void {
  const session = useSession.getState();
  const changed = JSON.stringify(session.profile) !== JSON.stringify(profile);
  if (changed && session.profile?.id === profile.id) setSession({ ...session, profile });
}

/** Picks up changes made elsewhere, such as a new role. Offline, the stored copy stands. */
export function keepProfileFresh(accountId: string): () => void {
  const reload = (): void => {
    callAs(accountId)(accountRoutes.me).then(setProfile, () => undefined);
  };
  reload();
  const hear = (changes?: Change[]): void => {
    if (!changes || changes.some(({ subject }) => subject === 'account')) reload();
  };
  const stops = [onForeground(reload), onReconnect(reload), onServerEvent(CHANGES_EVENT, hear)];
  return () => stops.forEach((stop) => stop());
}
