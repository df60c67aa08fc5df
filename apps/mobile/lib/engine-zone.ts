import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

// Hermes reads the time zone once, and React Native never tells it of a change. Until the
// JavaScript starts again, every `Date` stays in the zone that the phone has left.

const phoneZone = (): string | null | undefined => getCalendars()[0]?.timeZone;
const engineZone = phoneZone();

export function isEngineZoneStale(): boolean {
  return phoneZone() !== engineZone;
}

/** Android refuses while the app has no window. It is asked again when the app is opened. */
export async function restartEngine(): Promise<void> {
  await reloadAppAsync('The time zone has changed').catch(() => undefined);
}
