import { notifyManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useRecordsAccount } from '../lib/account/session';
import { queryClient } from '../lib/queries/client';

/** Work that runs for as long as an account is on this device. It returns the way to stop. */
type Service = (accountId: string) => () => void;

/** None is loaded for a guest. */
const SERVICES: (() => Promise<Service>)[] = [
  async () => (await import('../lib/account/profile')).keepProfileFresh,
  async () => (await import('../lib/account/device-name')).keepDeviceNamed,
  async () => (await import('../lib/sync/service')).startSync,
  async () => (await import('../lib/photos/queue')).startSendingPictures,
  async () => (await import('../lib/reminders/service')).startReminders,
];

/** These run for a guest too, and start again for each account. */
const VIEWER_SERVICES: (() => Promise<() => () => void>)[] = [
  async () => (await import('../lib/queries/service')).followChanges,
  async () => (await import('../lib/realtime/service')).startRealtime,
];

/** These run once, whoever is signed in. */
const DEVICE_SERVICES: (() => Promise<() => () => void>)[] = [
  async () => (await import('../lib/account/sign-out')).finishSignOuts,
  async () => (await import('../lib/account/leftovers')).watchLeftovers,
];

const RETRY_MS = 5000;

/** Starts work once its code has come, asking again if the download fails. Returns the way to stop. */
function startWhenLoaded(load: () => Promise<() => () => void>): () => void {
  let active = true;
  let stop: (() => void) | undefined;
  const attempt = (): void => {
    if (!active) return;
    load().then(
      (start) => (stop = active ? start() : undefined),
      () => setTimeout(attempt, RETRY_MS),
    );
  };
  attempt();
  return () => {
    active = false;
    stop?.();
  };
}

const cache = queryClient.getQueryCache();
const onCacheChange = (listener: () => void): (() => void) =>
  cache.subscribe(notifyManager.batchCalls(listener));
const holdsCopies = (): boolean => cache.getAll().some(({ meta }) => meta?.persist);

/** Nothing starts until the first screen is up, and has asked for its own code. */
export function useAccountServices(onScreen: boolean): void {
  const accountId = useRecordsAccount();
  // A first visit shows nothing of the server's, and is spared the socket's code.
  const follows = useSyncExternalStore(onCacheChange, holdsCopies) || accountId !== undefined;
  useEffect(() => {
    if (!onScreen) return undefined;
    const stops = DEVICE_SERVICES.map(startWhenLoaded);
    return () => stops.forEach((stop) => stop());
  }, [onScreen]);
  useEffect(() => {
    if (!onScreen || !follows) return undefined;
    const stops = VIEWER_SERVICES.map(startWhenLoaded);
    return () => stops.forEach((stop) => stop());
  }, [onScreen, follows, accountId]);
  useEffect(() => {
    if (!onScreen || !accountId) return undefined;
    const stops = SERVICES.map((load) =>
      startWhenLoaded(async () => (await load()).bind(null, accountId)),
    );
    return () => stops.forEach((stop) => stop());
  }, [onScreen, accountId]);
}
