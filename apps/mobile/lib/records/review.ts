// What devices did without seeing each other, gathered for the member to settle.
import { errors } from '@rare/core/contract/errors';
import { isKnownKind, type RecordKind } from '@rare/core/contract/records/kinds';
import type { StampedRecord } from '@rare/core/contract/records/sync';
import type { Body } from '@rare/core/rules/records/cells';
import { createdRecord, deleted } from '@rare/core/rules/records/edit';
import { rivalsOf, undeleted, withRivalDropped } from '@rare/core/rules/records/rivals';
import { withValuesTaken, type Rival } from '@rare/core/rules/records/rivals';
import { recordsDatabase, type Sql } from './database';
import { idsAbove, PARENT_KINDS, deletedWith, selectUnsettled } from './family';
import { heldRecords } from './rows';
import { requireRecordsAccount, saveWith, type Undo } from './store';
import { deleteWithAllUnder } from './writes';

/** A record with the body that it has, or had when it was deleted. Null if that is erased. */
export interface Subject {
  id: string;
  kind: RecordKind;
  body: Body | null;
}

/** One value that lost to a write made without seeing it. */
export interface Disagreement {
  id: string;
  subject: Subject;
  /** Its parent and person, the nearest first. */
  above: Subject[];
  rival: Rival;
}

/** Something that was deleted on one device, with what another wrote to it or under it. */
export interface Leftover {
  id: string;
  subject: Subject;
  above: Subject[];
  /** What was written under it and is not deleted. */
  written: Subject[];
  /** The deleted records that keeping it brings back. */
  goneIds: string[];
  /** False while a medicine is missing that only the writing device can still supply. */
  canKeep: boolean;
}

export type Review = Disagreement | Leftover;

const subjectOf = ({ id, kind, body, trace }: StampedRecord): Subject => ({
  id,
  kind: kind as RecordKind,
  body: body ?? trace?.kept ?? null,
});

async function withAncestors(
  sql: Sql,
  account: string,
  records: StampedRecord[],
): Promise<Map<string, StampedRecord>> {
  const all = new Map<string, StampedRecord>();
  for (let level = records; level.length > 0;) {
    for (const record of level) all.set(record.id, record);
    const ids = level.flatMap((record) => [...idsAbove(record), deletedWith(record) ?? record.id]);
    const missing = [...new Set(ids)].filter((id) => !all.has(id));
    level = missing.length > 0 ? await heldRecords(sql, account, missing) : [];
  }
  return all;
}

async function selectReviews(sql: Sql, account: string): Promise<Review[]> {
  const unsettled = await selectUnsettled(sql, account);
  const all = await withAncestors(sql, account, unsettled);
  const chainOf = (record: StampedRecord): StampedRecord[] => {
    const chain = new Set([record]);
    for (const one of chain) for (const id of idsAbove(one)) chain.add(all.get(id) ?? record);
    return [...chain];
  };
  const aboveOf = (record: StampedRecord): Subject[] => chainOf(record).slice(1).map(subjectOf);

  const disagreements: Disagreement[] = [];
  const leftovers = new Map<string, Leftover>();
  for (const record of unsettled.filter(({ kind }) => isKnownKind(kind))) {
    const gone = chainOf(record).filter(({ body }) => !body);
    const highest = gone.at(-1);
    if (!highest) {
      for (const rival of rivalsOf(record)) {
        const id = [record.id, rival.mark, ...Object.keys(rival.values?.other ?? {})].join(' ');
        disagreements.push({ id, subject: subjectOf(record), above: aboveOf(record), rival });
      }
      continue;
    }
    const root = all.get(deletedWith(highest) ?? '');
    const top = root && !root.body ? root : highest;
    const leftover = leftovers.get(top.id) ?? {
      id: top.id,
      subject: subjectOf(top),
      above: aboveOf(top),
      written: [],
      goneIds: [],
      canKeep: true,
    };
    leftovers.set(top.id, leftover);
    if (record.body) leftover.written.push(subjectOf(record));
    for (const { id, kind, trace } of [top, ...gone]) {
      leftover.goneIds.push(id);
      if (!trace?.kept && kind === 'medication') leftover.canKeep = false;
    }
  }
  for (const leftover of leftovers.values()) leftover.goneIds = [...new Set(leftover.goneIds)];
  return [...leftovers.values(), ...disagreements];
}

export function loadReviews(): Promise<Review[]> {
  const account = requireRecordsAccount();
  return recordsDatabase.read((sql) => selectReviews(sql, account));
}

/** Takes the losing value back, or lets it go. */
export function settleDisagreement(
  { subject, rival }: Disagreement,
  choice: 'take' | 'drop',
): Promise<Undo> {
  return saveWith(async (writer) => {
    await writer.load([subject.id]);
    const held = writer.get(subject.id);
    if (!held?.body) throw errors.not_found();
    if (choice === 'drop') writer.put(withRivalDropped(held, rival, writer.author));
    else if (rival.values) writer.put(withValuesTaken(held, rival.values, writer.author));
    else await deleteWithAllUnder(writer, held.id);
  });
}

/** A body for a person or symptom that no device could supply, from what was written under it. */
function standIn(gone: StampedRecord, written: Subject[], unnamed: string): Body | undefined {
  if (gone.kind === 'person') return { name: unnamed };
  const entry = written.find(({ body }) => body?.symptomId === gone.id)?.body;
  if (!entry) return undefined;
  return { personId: entry.personId, name: entry.symptomName, hidden: false, mergedInto: null };
}

/** Brings back what was deleted, parents first. `unnamed` names a person whose name is erased. */
export async function keepLeftover({ goneIds, written }: Leftover, unnamed: string): Promise<void> {
  const depth = ({ kind }: StampedRecord): number => [...PARENT_KINDS, kind].indexOf(kind);
  await saveWith(async (writer) => {
    await writer.load(goneIds);
    const gone = goneIds.flatMap((id) => writer.get(id) ?? []).filter(({ body }) => !body);
    for (const record of gone.sort((a, b) => depth(a) - depth(b))) {
      const body = standIn(record, written, unnamed);
      if (record.trace?.kept) writer.put(undeleted(record, writer.author));
      else if (body) writer.put(createdRecord(record, body, writer.author));
    }
  });
}

/** Finishes the deletion: what was written under it goes too, and the kept bodies are erased. */
export async function dropLeftover({ id, goneIds, written }: Leftover): Promise<void> {
  await saveWith(async (writer) => {
    await writer.load([...goneIds, ...written.map((one) => one.id)]);
    // Another device has chosen to keep it since this was shown.
    if (writer.get(id)?.body) return;
    for (const one of written) await deleteWithAllUnder(writer, one.id);
    for (const record of goneIds.map(writer.get))
      if (record?.trace?.kept) writer.put(deleted(record, writer.author, deletedWith(record)));
  });
}
