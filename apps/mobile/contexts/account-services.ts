import { useEffect } from 'react';
import { keepProfileFresh } from '../lib/account/profile';
import { useRecordsAccount } from '../lib/account/session';
import { finishSignOuts } from '../lib/account/sign-out';

/** Work that runs for as long as an account is on this device. It returns the way to stop. */
type Service = (accountId: string) => () => void;

/** Each is loaded after the first paint, and never for a guest. */
const SERVICES: (() => Promise<Service>)[] = [
  async () => keepProfileFresh,
  async () => (await import('../lib/sync/service')).startSync,
  async () => (await import('../lib/reminders/service')).startReminders,
  async () => (await import('../lib/queries/withdrawn-shares')).watchWithdrawnShares,
  async () => (await import('../lib/realtime/service')).startRealtime,
  async () => (await import('../lib/queries/memberships')).watchMemberships,
];

export function useAccountServices(): void {
  const accountId = useRecordsAccount();
  useEffect(finishSignOuts, []);
  useEffect(() => {
    if (!accountId) return undefined;
    let active = true;
    const running = SERVICES.map(async (load) => {
      const start = await load();
      return active ? start(accountId) : undefined;
    });
    return () => {
      active = false;
      for (const service of running) void service.then((stop) => stop?.());
    };
  }, [accountId]);
}
