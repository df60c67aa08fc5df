import { Platform } from 'react-native';
import { create } from 'zustand';
import { readStored, tryToStore } from '../storage/stored';
import type { Ring } from './message';

const ANDROID_12 = 31;
const KEY = 'exact-alarms-known';
const ON_TIME_MS = 3000;

/**
 * Android never delays an alarm that is under 10 seconds away, so a quick test proves nothing. It
 * can delay this one by 45 seconds.
 */
export const TELLING_TEST_SECONDS = 60;

/** No installed module can read "Alarms & reminders", so the app goes by what it has seen. */
export const exactAlarms = create(() => ({ known: readStored<boolean>(KEY) ?? false }));

export const needsExactAlarms = (): boolean =>
  Platform.OS === 'android' && Platform.Version >= ANDROID_12;

export const mayRingLate = (): boolean => needsExactAlarms() && !exactAlarms.getState().known;

export function noteExactAlarms(known: boolean): void {
  if (known === exactAlarms.getState().known) return;
  tryToStore(KEY, known);
  exactAlarms.setState({ known });
}

export function noteTestRing({ id, at, rangAt }: Ring): void {
  const isTelling = id.startsWith(`test:${TELLING_TEST_SECONDS * 1000}:`);
  if (isTelling && rangAt - at <= ON_TIME_MS) noteExactAlarms(true);
}
