import { ApiError } from '@rare/core/contract/errors';
import { DAY_MS } from '@rare/core/rules/local-time';
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { currentRecordsAccount, recordsAccountOf, useSession } from '../account/session';
import { useConnection } from '../api/connection';
import { onForeground } from '../clock';
import { accountKey, readStored, tryToStore, writeStored } from '../storage/stored';

/** Raise it when a reply's shape changes, so that no screen meets an old copy. */
const CACHE_VERSION = '3';
const MAX_CACHE_CHARACTERS = 1_500_000;
const SAVE_DELAY_MS = 300;
const NO_LONGER_YOURS = [403, 404, 410];

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      const gone = error instanceof ApiError && NO_LONGER_YOURS.includes(error.status);
      if (gone) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

onlineManager.setEventListener((set) => useConnection.subscribe(({ online }) => set(online)));
focusManager.setEventListener((focused) => onForeground(() => focused()));

function saveWithinLimit(key: string, client: PersistedClient): void {
  let kept: PersistedClient | undefined = client;
  while (kept && JSON.stringify(kept).length > MAX_CACHE_CHARACTERS) {
    kept = removeOldestQuery({ persistedClient: kept, error: new RangeError(), errorCount: 1 });
  }
  // An older copy might hold something since withdrawn, so on a full device it goes.
  if (!tryToStore(key, kept)) writeStored(key, undefined);
}

let pendingSave: (() => void) | undefined;

/** Writes what is waiting to be written. */
export function saveCopiesNow(): void {
  pendingSave?.();
  pendingSave = undefined;
}

/** Keeps one account's replies on the device for offline reading. Returns the way to stop. */
function persistFor(accountId: string | undefined): () => void {
  const key = accountKey(accountId, 'replies');
  let timer: ReturnType<typeof setTimeout> | undefined;
  const persister: Persister = {
    persistClient(client) {
      clearTimeout(timer);
      pendingSave = () => saveWithinLimit(key, client);
      timer = setTimeout(saveCopiesNow, SAVE_DELAY_MS);
    },
    restoreClient: () => readStored<PersistedClient>(key),
    removeClient: () => writeStored(key, undefined),
  };
  const [unsubscribe] = persistQueryClient({
    queryClient,
    persister,
    maxAge: 30 * DAY_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
    pendingSave = undefined;
  };
}

let stopPersisting = persistFor(currentRecordsAccount());

useSession.subscribe((session, before) => {
  if (recordsAccountOf(session) !== recordsAccountOf(before)) {
    stopPersisting();
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    void queryClient.resetQueries();
    stopPersisting = persistFor(recordsAccountOf(session));
  } else if (before.expired && !session.expired) {
    void queryClient.invalidateQueries();
  }
});
