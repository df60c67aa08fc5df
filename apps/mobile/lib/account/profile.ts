import { accountRoutes, type Profile } from '@rare/core/contract/account';
import { callAs } from '../api/call';
import { onReconnect } from '../api/connection';
import { onForeground } from '../clock';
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
  const stops = [onForeground(reload), onReconnect(reload)];
  return () => stops.forEach((stop) => stop());
}
