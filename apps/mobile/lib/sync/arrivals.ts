// Takes pulled records into the device's database.
import { declarationOf } from '@rare/core/contract/records/kinds';
import type { StampedRecord } from '@rare/core/contract/records/sync';
import { isSame } from '@rare/core/rules/records/cells';
import { covers, mergeRecords } from '@rare/core/rules/records/merge';
import { withBodyKept } from '@rare/core/rules/records/rivals';
import type { Sql } from '../records/database';
import {
  idsAbove,
  deletedWith,
  selectUnsettled,
  rememberErased,
  takeSetAside,
} from '../records/family';
import { heldRecords, putRows } from '../records/rows';
import { writeWith, type Revision } from '../records/writes';

/** Merges each record with the one here, and returns those that changed. */
export async function mergeArrivals(
  sql: Sql,
  account: string,
  pulled: StampedRecord[],
): Promise<StampedRecord[]> {
  const ids = pulled.map(({ id }) => id);
  const held = new Map((await heldRecords(sql, account, ids)).map((one) => [one.id, one]));
  const changed = new Map<string, StampedRecord>();
  const erased: Parameters<typeof rememberErased>[2] = [];
  for (const incoming of pulled) {
    const record = changed.get(incoming.id) ?? held.get(incoming.id);
    if (record && covers(record, incoming) && isSame(record, incoming)) continue;
    const merged = record ? mergeRecords(record, incoming) : incoming;
    if (merged === record) continue;
    changed.set(merged.id, merged);
    const root = deletedWith(merged);
    if (root && record?.body && !merged.trace?.kept) erased.push({ root, record });
  }
  const all = [...changed.values()];
  // A true merge holds something that the server lacks.
  const asPulled = new Set(pulled);
  await putRows(
    sql,
    account,
    all.filter((one) => asPulled.has(one)),
    false,
  );
  await putRows(
    sql,
    account,
    all.filter((one) => !asPulled.has(one)),
    true,
  );
  await rememberErased(sql, account, erased);
  return all;
}

/**
 * Run once the device is level. Where something was written under a person or medicine that has just
 * been erased, it keeps what that needs to make sense: the person, or the medicine with its history.
 */
export async function keepWhatSurvivorsNeed(
  sql: Sql,
  account: string,
  nowMs: number,
): Promise<Revision[]> {
  const erased = await takeSetAside(sql, account);
  if (erased.length === 0) return [];
  const byId = new Map(erased.map((record) => [record.id, record]));
  const survivors = await selectUnsettled(sql, account);
  const needed = new Set(survivors.flatMap((record) => [record.id, ...idsAbove(record)]));
  // A set's iterator also visits what is added on the way.
  for (const id of needed) {
    const record = byId.get(id);
    for (const above of record ? idsAbove(record) : []) needed.add(above);
  }
  const isNeeded = (record: StampedRecord): boolean =>
    needed.has(record.id) ||
    (declarationOf(record.kind)?.person === 'parent' &&
      idsAbove(record).some((id) => needed.has(id)));
  const kept = erased.filter(isNeeded);
  return writeWith(sql, account, nowMs, async (writer) => {
    await writer.load(kept.map(({ id }) => id));
    for (const record of kept) {
      const held = writer.get(record.id);
      if (held && !held.body && !held.trace?.kept)
        writer.put(withBodyKept(held, record, writer.author));
    }
  });
}
