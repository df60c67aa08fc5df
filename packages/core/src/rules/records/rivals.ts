// Values that lost to a write made without seeing them, and what the member can do about each.
import type { StampedRecord } from '../../contract/records/sync';
import { timeOfMark } from '../../contract/records/trace';
import { agree, groupsOf, openWithLists, revise, valuesBy, withValues } from './edit';
import type { Author } from './edit';

export interface Rival {
  mark: string;
  writtenAt: string;
  /** By cell: what the record says now, and what the other write said. Null if that deleted it. */
  values: { current: Record<string, unknown>; other: Record<string, unknown> } | null;
}

export function rivalsOf(record: StampedRecord): Rival[] {
  const { body, trace, kind } = record;
  if (!body || !(trace?.deletions || trace?.writes.some(({ lost }) => lost))) return [];
  const { content, deletions, floor = '' } = openWithLists(record);
  if (!content) return [];
  const contested = [...content.cells].filter(([, written]) => written.length > 1);
  const names = contested.map(([cell]) => cell).sort();
  const edits = groupsOf(kind, names, content.cells.keys()).flatMap((group) => {
    const current = valuesBy(content, group);
    const losers = group.flatMap((cell) => content.cells.get(cell)?.slice(1) ?? []);
    return [...new Set(losers.map(({ mark }) => mark))].flatMap((mark) => {
      const other = valuesBy(content, group, mark);
      // A whole record says null for each field that nobody filled in.
      const isUnfilled = mark <= floor && agree(group, other, new Map());
      if (isUnfilled || agree(group, other, current)) return [];
      const values = { current: Object.fromEntries(current), other: Object.fromEntries(other) };
      return { mark, values };
    });
  });
  const removals = deletions.slice(0, 1).map(({ mark }) => ({ mark, values: null }));
  return [...edits, ...removals].map((rival) => ({ ...rival, writtenAt: timeOfMark(rival.mark) }));
}

export function withValuesTaken(
  held: StampedRecord,
  { current, other }: NonNullable<Rival['values']>,
  author: Author,
): StampedRecord {
  return withValues(held, new Map(Object.entries(current)), new Map(Object.entries(other)), author);
}

/** Writes no value, so it cannot outrank an edit that is still on its way. */
export function withRivalDropped(held: StampedRecord, rival: Rival, author: Author): StampedRecord {
  if (!held.body) return held;
  return revise(held, author, ({ content }) => {
    if (!rival.values || !content) return { deletions: [] };
    const cells = new Map(content.cells);
    for (const cell of Object.keys(rival.values.other)) {
      const [winner, ...losers] = cells.get(cell) ?? [];
      if (winner) cells.set(cell, [winner, ...losers.filter(({ mark }) => mark !== rival.mark)]);
    }
    return { content: { ...content, cells } };
  });
}

/** A deleted record with the body that it had here, kept for the member to decide on. */
export function withBodyKept(
  held: StampedRecord,
  erased: StampedRecord,
  author: Author,
): StampedRecord {
  return revise(held, author, () => ({ content: openWithLists(erased).content }));
}

/** Brings a deleted record back with its kept body. */
export function undeleted(held: StampedRecord, author: Author): StampedRecord {
  return revise(held, author, () => ({ deletions: [] }));
}
