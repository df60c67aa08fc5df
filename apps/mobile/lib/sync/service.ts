import { RECORDS_CHANGED } from '@rare/core/contract/records/sync';
import type { Call, Route } from '@rare/core/contract/route';
import { MINUTE_MS } from '@rare/core/rules/local-time';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { currentMember, currentRecordsAccount, useSession } from '../account/session';
import { callAs } from '../api/call';
import { onReconnect } from '../api/connection';
import { onForeground } from '../clock';
import { unsentPictures } from '../photos/ledger';
import { onServerEvent } from '../realtime/rooms';
import { recordsDatabase } from '../records/database';
import { announceChange, onRecordsChanged } from '../records/store';
import { untilShown } from '../records/use-records';
import { accountKey, readStored, writeStored } from '../storage/stored';
import { sharedRuns } from '../turns';
import { syncDevice } from './engine';
import { countUnsent, readPosition } from './ledger';

/** Lets a run of taps share one request. */
const AFTER_EDIT_MS = 300;
const POLL_MS = 30_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;

interface SyncStatus {
  /** When this device last matched the server. */
  syncedAt?: string;
  /** This device has yet to fetch the account's records, so having none proves nothing. */
  isNewDevice?: boolean;
  /** Why the last try failed, and how many in a row have. */
  problem?: unknown;
  failures: number;
}

export const useSyncStatus = create<SyncStatus>(() => ({ failures: 0 }));

const syncedAtKey = (account: string): string => accountKey(account, 'synced-at');

const EDITED = new Error('A record was written during this sync');

/** Tells the sync that is under way of a new edit. */
let noteEdit = (): void => undefined;

/** A client that stops waiting for pulls at the next edit, so that a stalled one holds back no dose. */
function givingWayToEdits(account: string): Call {
  const call = callAs(account) as (route: Route, input: unknown) => Promise<unknown>;
  const edited = new Promise((_, reject) => (noteEdit = () => reject(EDITED)));
  edited.catch(() => undefined);
  return ((route: Route, input: unknown) =>
    route.method === 'GET'
      ? Promise.race([call(route, input), edited])
      : call(route, input)) as Call;
}

async function runOnce(): Promise<void> {
  const account = currentMember()?.id;
  if (!account) return;
  const isPresent = (): boolean => currentRecordsAccount() === account;
  try {
    await syncDevice({
      account,
      database: recordsDatabase,
      call: givingWayToEdits(account),
      now: () => Date.now(),
      isPresent,
      onChange: (kinds) => announceChange({ source: 'sync', kinds }),
    });
    // A screen that has yet to read what arrived would say, for a moment, that there is nothing.
    if (useSyncStatus.getState().isNewDevice) await untilShown();
    if (!isPresent()) return;
    const syncedAt = new Date().toISOString();
    useSyncStatus.setState({ syncedAt, failures: 0 }, true);
    writeStored(syncedAtKey(account), syncedAt);
  } catch (problem) {
    if (problem === EDITED) return runOnce();
    if (isPresent())
      useSyncStatus.setState(({ failures }) => ({ problem, failures: failures + 1 }));
  }
}

/** Resolves after a whole sync that began after the call. A failure goes to `useSyncStatus`. */
export const syncNow = sharedRuns(runOnce);

/** How many writes of the account on this device the server lacks, refused ones and pictures included. */
export async function unsentCount(): Promise<number> {
  const account = currentRecordsAccount();
  if (!account) return 0;
  const records = await recordsDatabase.read((sql) => countUnsent(sql, account));
  return records + (await unsentPictures(account)).length;
}

function nextWaitMs(): number {
  const { failures } = useSyncStatus.getState();
  const usual = AppState.currentState === 'background' ? LONGEST_WAIT_MS : POLL_MS;
  const wait = failures > 0 ? FIRST_RETRY_MS * 2 ** (failures - 1) : usual;
  // Spread out, so that phones do not all come back at once after an outage.
  return Math.min(wait, LONGEST_WAIT_MS) * (0.75 + Math.random() / 4);
}

export function startSync(accountId: string): () => void {
  let active = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve();
  const syncIn = (ms: number): void => {
    clearTimeout(timer);
    if (active) timer = setTimeout(sync, ms);
  };
  const sync = async (): Promise<void> => {
    clearTimeout(timer);
    timer = undefined;
    await (running = syncNow());
    // An edit made meanwhile has set an earlier time already.
    if (timer === undefined) syncIn(nextWaitMs());
  };
  /** With no event, the socket has just connected and may have missed some. */
  const catchUp = async (event?: { version: number }): Promise<void> => {
    // This device's own push is announced too, often before its reply is here.
    await running;
    const known = await recordsDatabase
      .read((sql) => readPosition(sql, accountId))
      .catch(() => undefined);
    if (active && (!event || event.version !== known?.version)) await sync();
  };
  const syncedAt = readStored<string>(syncedAtKey(accountId));
  useSyncStatus.setState({ syncedAt, isNewDevice: !syncedAt, failures: 0 }, true);
  const stops = [
    onForeground(sync),
    onReconnect(sync),
    onServerEvent(RECORDS_CHANGED, catchUp),
    onRecordsChanged(({ source }) => {
      if (source !== 'local') return;
      noteEdit();
      syncIn(AFTER_EDIT_MS);
    }),
    useSession.subscribe((now, before) => before.expired && !now.expired && sync()),
  ];
  void sync();
  return () => {
    active = false;
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}
