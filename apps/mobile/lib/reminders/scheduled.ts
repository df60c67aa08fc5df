import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { comingRings, type Ring } from './message';
import { refreshReminders } from './refresh';
import { useReminderStatus } from './status';
import * as system from './system';

async function readScheduled(): Promise<Ring[]> {
  return [...(await system.pending()).values()]
    .flatMap((message) => (message?.source === 'plan' ? comingRings(message, new Date()) : []))
    .sort((a, b) => a.at - b.at);
}

/** What the system really holds, ring by ring and soonest first. It is read again after each planning. */
export function useScheduled(): UseQueryResult<Ring[]> {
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
