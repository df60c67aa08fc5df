import { settingsRoutes } from '@rare/core/contract/settings';
import { callAs } from '../api/call';
import { onReconnect } from '../api/connection';
import { sharedRuns } from '../turns';
import { currentMember, useSession } from './session';
import { storedDevice } from './this-device';

/** Only the list of signed-in devices needs the server's copy, so a failure waits for next time. */
const sendName = sharedRuns(async () => {
  const { name } = storedDevice.get();
  const member = currentMember();
  if (name === undefined || !member) return;
  await callAs(member.id)(settingsRoutes.nameDevice, { body: { name } }).catch(() => undefined);
});

/** Logs carry the name at once, offline too. */
export function nameThisDevice(name: string | null): void {
  storedDevice.set({ name });
  void sendName();
}

/** Tells the server of a name given offline, and names the new session after signing in again. */
export function keepDeviceNamed(): () => void {
  const send = (): void => void sendName();
  send();
  const stops = [
    onReconnect(send),
    useSession.subscribe((now, before) => before.expired && !now.expired && send()),
  ];
  return () => stops.forEach((stop) => stop());
}
