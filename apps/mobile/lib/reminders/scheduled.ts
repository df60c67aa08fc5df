import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Notice } from './notice';
import { refreshReminders } from './refresh';
import { useReminderStatus } from './status';
import * as system from './system';

async function readScheduled(): Promise<Notice[]> {
  return [...(await system.pending()).values()]
    .flatMap((notice) => (notice?.source === 'plan' ? notice : []))
    .sort((a, b) => a.at - b.at);
}

/** What the system really holds, soonest first. It is read again after each planning. */
export function useScheduled(): UseQueryResult<Notice[]> {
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
