import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { DeviceMessage } from './message';
import { refreshReminders } from './refresh';
import { useReminderStatus } from './status';
import * as system from './system';

async function readScheduled(): Promise<DeviceMessage[]> {
  return [...(await system.pending()).values()]
    .flatMap((message) => (message?.source === 'plan' ? message : []))
    .sort((a, b) => a.at - b.at);
}

/** What the system really holds, soonest first. It is read again after each planning. */
export function useScheduled(): UseQueryResult<DeviceMessage[]> {
  const query = useQuery({
    queryKey: ['scheduled-reminders'],
    queryFn: readScheduled,
    enabled: false,
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(() => {
    const stop = useReminderStatus.subscribe(() => void refetch());
    void refreshReminders();
    return stop;
  }, [refetch]);
  return query;
}
