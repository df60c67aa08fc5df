// A device's own writes. Each takes the stored record and gives the next, or the same for no change.
import { errors } from '../../contract/errors';
import { declarationOf } from '../../contract/records/kinds';
import type { StampedRecord } from '../../contract/records/sync';
import { markOf } from '../../contract/records/trace';
import { validated } from '../../contract/validate';
import { bodyOf, cellsOf, closeRecord, isSame, knowledgeOf, openRecord } from './cells';
import type { Body, Content, Opened, Written } from './cells';
import { nextUpdatedAt } from './stamp';

export interface Author {
  device: string;
  /** By the server's clock, as far as the device knows it. */
  nowMs: number;
  writeId: string;
}

export type RecordName = Pick<StampedRecord, 'id' | 'kind'>;

/** Values by cell. One that is missing is null, or a removed item. */
export type Values = Map<string, unknown>;

const listsOf = (kind: string): readonly string[] => declarationOf(kind)?.merge.lists ?? [];

export const valuesOf = (kind: string, body: Body): Values => cellsOf(body, listsOf(kind));

export const openWithLists = (record: StampedRecord): Opened =>
  openRecord(record, listsOf(record.kind));

/** The given cells in the groups that win or lose as one, filled up from `all`. */
export function groupsOf(kind: string, cells: string[], all: Iterable<string>): string[][] {
  const { together = [] } = declarationOf(kind)?.merge ?? {};
  const declared = together === 'all' ? [[...new Set([...all, ...cells])].sort()] : together;
  const groups = cells.map((cell) => declared.find((group) => group.includes(cell)) ?? [cell]);
  return [...new Set(groups)].map((group) => [...group]);
}

/** Makes one write, whose mark is later than all that the record has seen. */
export function revise(
  record: RecordName | StampedRecord,
  author: Author,
  change: (before: Opened, mark: string) => Partial<Opened>,
): StampedRecord {
  const held = 'updatedAt' in record ? record : undefined;
  const updatedAt = nextUpdatedAt(author.nowMs, held?.updatedAt);
  const mark = markOf(updatedAt, author.device);
  const before = held ? openWithLists(held) : { seen: [], deletions: [], content: null };
  return closeRecord(
    { ...record, updatedAt, writeId: author.writeId },
    { ...before, ...change(before, mark), ...knowledgeOf(before, { seen: [mark] }) },
  );
}

/** Begins a record, or a deleted one anew. The body is taken as it is. */
export function createdRecord(
  record: RecordName | StampedRecord,
  body: Body,
  author: Author,
): StampedRecord {
  const startsBlank = declarationOf(record.kind)?.merge.startsBlank;
  // No other device has the id, so there is nothing to merge with. Most records stay like this.
  if (!startsBlank && !('updatedAt' in record))
    return { ...record, updatedAt: nextUpdatedAt(author.nowMs), writeId: author.writeId, body };
  const values = valuesOf(record.kind, body);
  const filled = [...values].filter(([, value]) => !startsBlank || value !== null);
  const fields = Object.keys(body).filter((field) => body[field] !== undefined);
  const shell = fields.map((field) => [field, values.has(field) ? null : []]);
  return revise(record, author, (_, mark) => ({
    deletions: [],
    content: {
      shell: Object.fromEntries(shell),
      cells: new Map(filled.map(([cell, value]) => [cell, [{ mark, value }]])),
    },
  }));
}

/** `root` is the person or medicine that it goes with, itself included. */
export function deleted(held: StampedRecord, author: Author, root?: string): StampedRecord {
  return revise(held, author, (_, mark) => ({
    deletions: [{ mark, ...(root && { with: root }) }],
    content: null,
  }));
}

export function valuesBy(content: Content, group: string[], mark?: string): Values {
  const pick = (written: Written[] = []): Written | undefined =>
    written.find((one) => one.mark === mark) ?? written[0];
  return new Map(group.map((cell) => [cell, pick(content.cells.get(cell))?.value]));
}

export function agree(group: string[], a: Values, b: Values): boolean {
  return group.every((cell) => isSame(a.get(cell), b.get(cell)));
}

/** The values as the kind's schema tidies them. It refuses a body that they would make invalid. */
function tidied(kind: string, content: Content, values: Values): Values {
  const schema = declarationOf(kind)?.body;
  if (!schema) return values;
  const cells = new Map(content.cells);
  for (const [cell, value] of values) cells.set(cell, [{ mark: '', value }]);
  const valid = valuesOf(kind, validated(schema, bodyOf({ ...content, cells })) as Body);
  const tidy = (cell: string): unknown => {
    const value = valid.get(cell);
    if (!cell.includes('/')) return value;
    // An item keeps the fields that only a newer app knows.
    return value ? { ...(content.cells.get(cell)?.[0]?.value as Body), ...value } : null;
  };
  const isKnown = (cell: string): boolean =>
    valid.has(cell) || cell.includes('/') || values.get(cell) === undefined;
  const known = [...values.keys()].filter(isKnown);
  return new Map(known.map((cell) => [cell, tidy(cell)]));
}

/**
 * Writes the cells of `to` that differ from `from`. A stored value that is neither was not seen by
 * whoever made this change, so it is kept as a losing value.
 */
export function withValues(
  held: StampedRecord,
  from: Values,
  to: Values,
  author: Author,
): StampedRecord {
  const { content } = openWithLists(held);
  if (!held.body || !content) throw errors.not_found();
  const stored = valuesBy(content, [...content.cells.keys()]);
  const differing = (values: Values): string[] =>
    [...values.keys()].filter((cell) => !isSame(values.get(cell), from.get(cell)));
  const touched = groupsOf(held.kind, differing(to), stored.keys()).flat();
  const given = new Map([...to].filter(([cell]) => touched.includes(cell)));
  const tidy = tidied(held.kind, content, given);
  const seen = new Map([...stored, ...from]);
  const wanted = new Map([...stored, ...tidy]);
  const groups = groupsOf(held.kind, differing(tidy), stored.keys()).filter(
    (group) => !agree(group, wanted, stored),
  );
  if (groups.length === 0) return held;
  return revise(held, author, (_, mark) => {
    const cells = new Map(content.cells);
    for (const group of groups) {
      const isUnseen = (written: Written): boolean => {
        const values = valuesBy(content, group, written.mark);
        return !agree(group, values, seen) && !agree(group, values, wanted);
      };
      for (const cell of group.filter((one) => wanted.has(one))) {
        const unseen = content.cells.get(cell)?.filter(isUnseen) ?? [];
        cells.set(cell, [{ mark, value: wanted.get(cell) }, ...unseen]);
      }
    }
    return { content: { ...content, cells } };
  });
}

/** Writes what differs between `from` and the fields that `to` names, and nothing else. */
export function editedRecord(
  held: StampedRecord,
  from: Body,
  to: Body,
  author: Author,
): StampedRecord {
  const before = valuesOf(held.kind, from);
  const after = valuesOf(held.kind, to);
  for (const cell of before.keys()) {
    const [field = cell, item] = cell.split('/');
    if (item && to[field] !== undefined && !after.has(cell)) after.set(cell, null);
  }
  return withValues(held, before, after, author);
}

/** Reverts one save, except where someone has written since. */
export function undoneRecord(
  held: StampedRecord,
  save: { before: Body | null; after: Body | null },
  author: Author,
): StampedRecord {
  const { before, after } = save;
  if (!after) return before && !held.body ? createdRecord(held, before, author) : held;
  if (!held.body) return held;
  if (!before) return isSame(held.body, after) ? deleted(held, author) : held;
  const now = valuesOf(held.kind, held.body);
  const saved = valuesOf(held.kind, after);
  const earlier = valuesOf(held.kind, before);
  const all = [...new Set([...saved.keys(), ...earlier.keys()])];
  const untouched = groupsOf(held.kind, all, all).filter((group) => agree(group, now, saved));
  // A field that the record did not have goes back to its default.
  const back = new Map(untouched.flat().map((cell) => [cell, earlier.get(cell)]));
  return withValues(held, saved, back, author);
}
