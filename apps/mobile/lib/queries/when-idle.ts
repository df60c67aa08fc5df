import { useConnection } from '../api/connection';
import { queryClient } from './client';
import { runWhenOnline } from './contact';

/** Long enough for the first screens to have had the network to themselves. */
const IDLE_MS = 8000;

/** Tends the offline copies some time after each contact. Their code is not loaded before then. */
export function tendCopiesWhenIdle(accountId: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const wait = (): void => {
    clearTimeout(timer);
    timer = setTimeout(refreshOfflineCopies, IDLE_MS);
  };
  const refreshOfflineCopies = (): void => {
    if (queryClient.isFetching() > 0) wait();
    else if (useConnection.getState().online)
      // The next contact tries again.
      import('./offline-copies')
        .then((copies) => copies.refreshOfflineCopies(accountId))
        .catch(() => undefined);
  };
  const stop = runWhenOnline(async () => wait());
  return () => {
    stop();
    clearTimeout(timer);
  };
}
