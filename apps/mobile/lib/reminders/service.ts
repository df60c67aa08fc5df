import type { RecordKind } from '@rare/core/contract/records/kinds';
import { MINUTE_MS } from '@rare/core/rules/local-time';
import { registerBackgroundTasks } from '../background';
import { onForeground } from '../clock';
import { keepStorage } from '../home-screen';
import { followServerNotifications } from '../notifications/arrivals';
import { usePreferences } from '../preferences';
import { MEDICATION_KINDS } from '../records/regimens';
import { onRecordsChanged } from '../records/store';
import { useSyncStatus } from '../sync/service';
import { exactAlarms, mayRingLate, noteTestRing } from './exact-alarms';
import { followPhoneZone } from './follow-zone';
import { isHistoryBehind } from './history';
import { refreshPermission, usePermission } from './permission';
import { handlePress } from './presses';
import { isPlanOwed, refreshReminders } from './refresh';
import * as system from './system';
import { minutesMovedSincePlan } from './zone';

const PLANNED_FROM: RecordKind[] = [...MEDICATION_KINDS, 'visit', 'renewal', 'person'];

const replan = (): void => void refreshReminders();
const rewrite = (): void => void refreshReminders({ rewrite: true });

function lookForTest(): void {
  if (!mayRingLate()) return;
  system.shown().then(
    (rings) => rings.forEach((ring) => ring && noteTestRing(ring)),
    () => undefined,
  );
}

/** An app left open gets no event for a reminder's time, a new zone or the plan's end. */
function watchClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const tick = (): void => {
    const newHour = new Date().getMinutes() === 0;
    const moved = minutesMovedSincePlan() !== 0;
    if (isPlanOwed() || newHour || moved || isHistoryBehind(Date.now())) replan();
    void followPhoneZone();
    lookForTest();
    wait();
  };
  wait();
  return () => clearTimeout(timer);
}

function resume(): void {
  refreshPermission().catch(() => undefined);
  // An Android alarm stays inexact until it is set again after the member allows exact ones.
  void refreshReminders({ rewrite: mayRingLate() });
  void followPhoneZone();
  lookForTest();
}

/** Keeps the device's reminders in step with one account's records, with or without a session. */
export function startReminders(accountId: string): () => void {
  const stops = [
    onRecordsChanged(({ kinds }) => kinds.some((kind) => PLANNED_FROM.includes(kind)) && replan()),
    onRecordsChanged(keepStorage),
    onForeground(resume),
    usePreferences.subscribe((now, before) => now.language !== before.language && rewrite()),
    usePermission.subscribe((_now, before) => before.permission !== undefined && rewrite()),
    // A sync follows when the database opens after all, as on taking it over from another tab.
    useSyncStatus.subscribe(() => isPlanOwed() && replan()),
    exactAlarms.subscribe(rewrite),
    system.onPress(handlePress),
    watchClock(),
    followServerNotifications(accountId),
  ];
  resume();
  void registerBackgroundTasks();
  return () => {
    for (const stop of stops) stop();
    // This clears the plan after a sign-out, and keeps it when only the screens have closed.
    replan();
  };
}
