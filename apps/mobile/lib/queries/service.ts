import { changeRoutes, type ToldChange } from '@rare/core/contract/changes';
import { CHANGES_EVENT } from '@rare/core/contract/subjects';
import { DAY_MS } from '@rare/core/rules/local-time';
import { currentMember, currentRecordsAccount } from '../account/session';
import { call } from '../api/call';
import { onReconnect, useConnection } from '../api/connection';
import { onForeground } from '../clock';
import { sweepPhotos } from '../images/use-photo';
import { onServerEvent } from '../realtime/rooms';
import { accountKey, readStored, tryToStore } from '../storage/stored';
import { sharedRuns } from '../turns';
import { queryClient, saveCopiesNow } from './client';
import { cachedReplies, outdate, textOf } from './outdate';

/** Long enough for the screens to have had the network to themselves. */
const IDLE_MS = 8000;
/** A server that is killed just after a write has not listed it. This bounds what that leaves. */
const OLDEST_COPY_MS = 30 * DAY_MS;
const MOST_REMEMBERED = 600;

interface Position {
  since: string;
  /** The withdrawals that have been acted on, and may be told again. */
  done: string[];
}

const keyOf = ({ subject, id, at }: ToldChange): string => [subject, id, at].join();

function firstPosition(): Position {
  const fetchedAt = cachedReplies().map(({ state }) => state.dataUpdatedAt || Date.now());
  return { since: new Date(Math.min(Date.now(), ...fetchedAt)).toISOString(), done: [] };
}

/** Keeps the device's copies true, a guest's too, and each tab readable offline. */
export function followChanges(): () => void {
  const accountId = currentRecordsAccount();
  const storeKey = accountKey(accountId, 'withdrawals');
  let position = readStored<Position>(storeKey) ?? firstPosition();
  let active = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const refillWhenIdle = (): void => {
    clearTimeout(timer);
    if (active && accountId) timer = setTimeout(refill, IDLE_MS);
  };
  const refill = (): void => {
    if (queryClient.isFetching() > 0) refillWhenIdle();
    else if (accountId && useConnection.getState().online)
      // The next contact tries again.
      import('./offline-copies')
        .then(({ keepTabsOffline }) => keepTabsOffline(accountId))
        .catch(() => undefined);
  };

  const apply = async (told: ToldChange[]): Promise<void> => {
    const changes = told.filter((change) => !position.done.includes(keyOf(change)));
    const withdrawn = changes.filter(({ at }) => at).map(keyOf);
    position.done = [...position.done, ...withdrawn].slice(-MOST_REMEMBERED);
    await outdate(...changes);
    if (withdrawn.length > 0) await tidy();
  };
  const tidy = async (): Promise<void> => {
    refillWhenIdle();
    if (active && accountId) await sweepPhotos(cachedReplies().map(textOf).join());
  };

  const catchUp = sharedRuns(async () => {
    // With an expired session it would be answered as a guest, and skip what members are told.
    if (accountId && !currentMember()) return;
    const query = { since: position.since };
    const reply = await call(changeRoutes.withdrawals, { query }).catch(() => undefined);
    if (!reply || !active) return;
    for (const copy of cachedReplies()) {
      const isOld = copy.state.data && copy.state.dataUpdatedAt < Date.now() - OLDEST_COPY_MS;
      if (isOld && !copy.isActive()) copy.reset();
    }
    await apply(reply.changes);
    await tidy();
    // Not before the erased copies have left storage, or a kill now would keep them for good.
    saveCopiesNow();
    if (!active || (accountId && !currentMember())) return;
    position = { ...position, since: reply.nextSince };
    tryToStore(storeKey, position);
  });

  const hear = (changes?: ToldChange[]): unknown =>
    changes ? apply(changes) : Promise.all([outdate({}), catchUp()]);
  const stops = [onServerEvent(CHANGES_EVENT, hear), onForeground(catchUp), onReconnect(catchUp)];
  void catchUp();
  return () => {
    active = false;
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}
