import { MINUTE_MS } from '@rare/core/rules/local-time';
import type { Query } from '@tanstack/react-query';
import { onReconnect } from '../api/connection';
import { onForeground } from '../clock';
import { queryClient } from './client';

export const isReply = ({ queryKey }: Pick<Query, 'queryKey'>): boolean =>
  queryKey[0] !== 'records';

/** Calls back with each reply that the server gives. Returns the way to stop. */
export function onReply(listener: (reply: unknown) => void): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && isReply(event.query))
      listener(event.query.state.data);
  });
}

/**
 * Runs a job now, on coming to the front or online, and up to once a minute while replies arrive.
 * Returns the way to stop.
 */
export function runWhenOnline(job: () => Promise<void>): () => void {
  let ranAt = 0;
  const run = (): void => {
    ranAt = Date.now();
    job().catch(() => (ranAt = 0));
  };
  const stops = [
    onReply(() => Date.now() - ranAt > MINUTE_MS && run()),
    onForeground(run),
    onReconnect(run),
  ];
  run();
  return () => stops.forEach((stop) => stop());
}
