import { authErrors } from '@rare/core/contract/auth';
import { hasCode, type FieldIssues } from '@rare/core/contract/errors';
import {
  RECORD_FORMAT as format,
  RECORD_KINDS,
  type RecordKind,
} from '@rare/core/contract/records/kinds';
import { MAX_PULL_RECORDS, syncRoutes } from '@rare/core/contract/records/sync';
import type { StampedRecord } from '@rare/core/contract/records/sync';
import type { Call } from '@rare/core/contract/route';
import type { RecordsDatabase, Sql } from '../records/database';
import { kindsOf } from '../records/rows';
import { keepWhatSurvivorsNeed, mergeArrivals } from './arrivals';
import { markAllUnsent, markAnswered, nextBatch, readPosition, savePosition } from './ledger';
import type { Position } from './ledger';

/** A slower reply says little about the time: the app may have been suspended meanwhile. */
const MAX_TIMED_TRIP_MS = 10_000;
const CLOCK_TOLERANCE_MS = 250;
/** While years of records arrive, screens and reminders are redone only this often. */
const PAGES_PER_NOTICE = 10;

/** One account on one device. Run one sync at a time on it. */
export interface Device {
  account: string;
  database: RecordsDatabase;
  call: Call;
  now(): number;
  /** False once the account has left the device. Nothing may be written for it then. */
  isPresent(): boolean;
  onChange(kinds: RecordKind[]): void;
  pageSize?: number;
}

/** Makes a request, and works out from its reply how far the server's clock is from this one. */
async function timed<Reply extends { serverTime: string }>(
  device: Device,
  { clockOffset: known }: Position,
  request: () => Promise<Reply>,
): Promise<Reply & { clockOffset: number }> {
  const sentAt = device.now();
  const reply = await request();
  const trip = device.now() - sentAt;
  const measured = Math.round(Date.parse(reply.serverTime) - (sentAt + trip / 2));
  const usable = trip >= 0 && trip <= MAX_TIMED_TRIP_MS;
  const differs = Math.abs(measured - known) > trip / 2 + CLOCK_TOLERANCE_MS;
  return { ...reply, clockOffset: usable && differs ? measured : known };
}

/** Applies a reply in one transaction, unless the account was erased since its request left. */
function commit<T>(device: Device, asked: Position, work: (sql: Sql) => Promise<T>): Promise<T> {
  return device.database.write(async (sql) => {
    const { epoch, version } = await readPosition(sql, device.account);
    if (!device.isPresent() || epoch !== asked.epoch || version !== asked.version)
      throw authErrors.session_ended();
    return work(sql);
  });
}

/** The server has been restored from a backup, and may have lost what this device sent. */
function wasRestored(known: Position, epoch: string | null, version: number): boolean {
  return known.epoch !== null && (epoch !== known.epoch || version < known.version);
}

/** The refusals in the 400 that answers a push with no valid record. */
function refusalsIn(error: unknown, count: number): FieldIssues[] {
  const refusals = Array.from({ length: count }, (): FieldIssues => ({}));
  const fields = hasCode(error, 'invalid_input') ? error.fields : undefined;
  for (const [path, issue] of Object.entries(fields ?? {})) {
    const [, place, field = ''] = /^records\.(\d+)\.(.+)$/.exec(path) ?? [];
    Object.assign(refusals[Number(place)] ?? {}, { [field]: issue });
  }
  if (refusals.some((issues) => Object.keys(issues).length === 0)) throw error;
  return refusals;
}

/** True if the reply shows that there is nothing to pull. */
async function pushBatch(
  device: Device,
  known: Position,
  batch: StampedRecord[],
): Promise<boolean> {
  const { account, call } = device;
  let reply;
  try {
    const body = { format, records: batch };
    reply = await timed(device, known, () => call(syncRoutes.push, { body }));
  } catch (error) {
    const refusals = refusalsIn(error, batch.length);
    await commit(device, known, (sql) => markAnswered(sql, account, batch, refusals));
    device.onChange(kindsOf(batch));
    return false;
  }
  const { epoch, clockOffset, previousVersion, results } = reply;
  const restored = wasRestored(known, epoch, previousVersion);
  const reached = restored ? 0 : known.version;
  // If nobody else wrote in between, the new versions are this batch and need not come back.
  const level = reached === previousVersion;
  const version = level ? reply.version : reached;
  const refusals = results.map(({ fields }) => fields);
  await commit(device, known, async (sql) => {
    if (restored) await markAllUnsent(sql, account);
    await markAnswered(sql, account, batch, refusals);
    await savePosition(sql, account, {
      epoch,
      version,
      clockOffset,
      behind: known.behind && !level,
    });
  });
  device.onChange(restored ? RECORD_KINDS : kindsOf(batch));
  return level;
}

async function push(device: Device): Promise<boolean> {
  const { account, database } = device;
  for (let level = false; ;) {
    const [known, batch] = await database.read(
      async (sql) => [await readPosition(sql, account), await nextBatch(sql, account)] as const,
    );
    if (batch.length === 0) return level;
    level = await pushBatch(device, known, batch);
  }
}

async function fetchCurrent({ call, pageSize }: Device): Promise<StampedRecord[]> {
  const records: StampedRecord[] = [];
  let cursor: string | undefined;
  do {
    const query = { format, cursor, limit: pageSize ?? MAX_PULL_RECORDS };
    const page = await call(syncRoutes.current, { query });
    records.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return records;
}

/** False if it left something to push: everything after a restore, or what a deletion left kept. */
async function pull(device: Device): Promise<boolean> {
  const { account, database, call, pageSize: limit = MAX_PULL_RECORDS } = device;
  const changed = new Set<RecordKind>();
  const announce = (): void => {
    if (changed.size > 0) device.onChange([...changed]);
    changed.clear();
  };
  try {
    for (let pages = 0; ; pages++) {
      const known = await database.read((sql) => readPosition(sql, account));
      const query = { format, limit, cursor: String(known.version) };
      const page = await timed(device, known, () => call(syncRoutes.pull, { query }));
      const { epoch, clockOffset, nextCursor } = page;
      if (wasRestored(known, epoch, page.version)) {
        await commit(device, known, async (sql) => {
          await markAllUnsent(sql, account);
          await savePosition(sql, account, { ...known, epoch, version: 0, clockOffset });
        });
        device.onChange(RECORD_KINDS);
        return false;
      }
      const behind = nextCursor !== null;
      const version = Number(nextCursor ?? page.version);
      const position = { epoch, version, behind, clockOffset };
      if (JSON.stringify(position) === JSON.stringify({ ...position, ...known })) return true;
      // Schedules and their recent doses commit together, so a taken dose never shows as open.
      const current = pages === 0 && behind ? await fetchCurrent(device) : [];
      const [stored, kept] = await commit(device, known, async (sql) => {
        await savePosition(sql, account, position);
        const arrived = await mergeArrivals(sql, account, [...page.items, ...current]);
        return [arrived, behind ? [] : await keepWhatSurvivorsNeed(sql, account, device.now())];
      });
      for (const kind of behind === known.behind ? kindsOf(stored) : RECORD_KINDS)
        changed.add(kind);
      if (!behind) return kept.length === 0;
      if (pages % PAGES_PER_NOTICE === 0) announce();
    }
  } finally {
    announce();
  }
}

/** Sends what is pending, then fetches what is new. It can be cut off anywhere and run again. */
export async function syncDevice(device: Device): Promise<void> {
  for (let done = false; !done;) {
    const level = await push(device).catch(async (error: unknown) => {
      if (hasCode(error, 'records_full', 'server_full')) await pull(device);
      throw error;
    });
    done = level || (await pull(device));
  }
}
