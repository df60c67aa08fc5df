import { isEngineZoneStale, restartEngine } from '../engine-zone';
import { recordsDatabase } from '../records/database';
import { pressesHandled } from './presses';
import { refreshReminders } from './refresh';

/**
 * Restarts the app if the phone has changed zone, so that it can plan in the new one. A press of
 * Taken may be what opened the app, so whatever is being saved finishes first.
 */
export async function followPhoneZone(): Promise<void> {
  if (!isEngineZoneStale()) return;
  await refreshReminders();
  await pressesHandled();
  await recordsDatabase.read(async () => undefined).catch(() => undefined);
  await restartEngine();
}
