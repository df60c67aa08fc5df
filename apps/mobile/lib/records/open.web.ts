import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { storageErrors } from './storage-errors';

// Only one page can have the file open, and expo-sqlite lets go of it only when its page goes.
/** Held by the tab that is to have the file. Another may steal it, and the loser then reloads. */
const CLAIM_LOCK = 'records-claim';
/** Held for as long as the page that opened the file lives. */
const FILE_LOCK = 'records-file';
/** How long the page before a reload may take to let go. */
const HANDOVER_MS = 1500;
const RELOADED_KEY = 'records-reloaded';

/** Each read or write of a browser's file is costly, so there are few, and none to check for rivals. */
const TUNING = `pragma page_size = 16384; pragma cache_size = -32000; pragma temp_store = memory;
  pragma locking_mode = exclusive; pragma journal_mode = truncate`;

let claimed = false;
let triedBefore = false;
let opening: Promise<SQLiteDatabase> | undefined;

/** Takes a lock for the rest of the page's life. False if it was not to be had. */
function hold(name: string, options: LockOptions = {}): Promise<boolean> {
  return new Promise((resolve) => {
    let held = false;
    navigator.locks
      .request(name, options, (lock) => {
        resolve((held = lock !== null));
        return held ? new Promise<never>(() => undefined) : undefined;
      })
      .catch(() => (held ? location.reload() : resolve(false)));
  });
}

async function claim(): Promise<boolean> {
  if (triedBefore) return !document.hidden && hold(CLAIM_LOCK, { ifAvailable: true });
  triedBefore = true;
  return (
    (await hold(CLAIM_LOCK, { ifAvailable: true })) ||
    hold(CLAIM_LOCK, { signal: AbortSignal.timeout(HANDOVER_MS) })
  );
}

async function openClaimed(): Promise<SQLiteDatabase> {
  await hold(FILE_LOCK);
  try {
    const database = await openDatabaseAsync('records.db');
    await database.execAsync(TUNING);
    sessionStorage.removeItem(RELOADED_KEY);
    return database;
  } catch (error) {
    // The last page's worker can outlive its lock by a moment, and ours cannot start twice.
    if (/access handle/i.test(String(error)) && !sessionStorage.getItem(RELOADED_KEY)) {
      sessionStorage.setItem(RELOADED_KEY, 'true');
      location.reload();
    }
    throw error;
  }
}

export async function openRecordsFile(): Promise<SQLiteDatabase> {
  if (!isSecureContext) throw storageErrors.records_insecure();
  claimed = claimed || (await claim()) || claimed;
  if (!claimed) throw storageErrors.records_elsewhere();
  return (opening ??= openClaimed());
}

/** Takes the file from the tab that has it, or starts this page afresh after a failed open. */
export async function reclaimRecordsFile(): Promise<void> {
  if (claimed) location.reload();
  else claimed = await hold(CLAIM_LOCK, { steal: true });
}
