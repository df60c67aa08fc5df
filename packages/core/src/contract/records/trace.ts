// What travels beside a record's body so that two copies of it can be merged field by field.
import * as z from 'zod';
import { isStorable } from '../../rules/text/text';

const MAX_DEVICES = 200;
const MAX_WRITES = 1000;
const MAX_DEPTH = 8;
const MAX_TRACE_CHARACTERS = 1_000_000;

/** The stamp of one write: its time, a space, and its device. Marks compare as text. */
const mark = z.string().regex(/^(19|20|21)\d\d-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z [\da-f-]{8,36}$/);

/** A field, as `notes`, or one item of a list, as `questions/00`. */
const cell = z.string().regex(/^[a-zA-Z]\w{0,59}(\/[\w-]{1,40})?$/);

function isStorableData(value: unknown, depth = 0): boolean {
  if (typeof value === 'string') return isStorable(value);
  if (typeof value !== 'object' || value === null) return true;
  if (depth === MAX_DEPTH) return false;
  return Object.entries(value).every(
    ([name, inner]) => isStorable(name) && isStorableData(inner, depth + 1),
  );
}

const values = z.record(cell, z.unknown()).refine(isStorableData, {
  error: 'unstorable_text',
  abort: true,
});

const write = z.object({
  mark,
  /** The cells whose value in the body is this write's. */
  cells: z.array(cell).max(MAX_WRITES).optional(),
  /** So is every cell that no other write names. */
  rest: z.literal(true).optional(),
  /** Its values that lost to a write made without seeing them. Null removed a list item. */
  lost: values.optional(),
});

/** `with` is the person or medicine whose deletion this was a part of. */
const deletion = z.object({ mark, with: z.string().max(200).refine(isStorable).optional() });

export const trace = z
  .object({
    /** Each device's latest write that this copy has taken in. */
    seen: z.array(mark).max(MAX_DEVICES),
    /** The latest write of the whole record. Everything before it counts as seen. */
    floor: mark.optional(),
    writes: z.array(write).max(MAX_WRITES),
    deletions: z.array(deletion).max(MAX_DEVICES).optional(),
    /** The body of a deleted record that another device was still writing to. */
    kept: values.optional(),
  })
  .refine((all) => JSON.stringify(all).length <= MAX_TRACE_CHARACTERS, 'invalid');

export type Trace = z.infer<typeof trace>;
export type TracedWrite = z.infer<typeof write>;
export type Deletion = z.infer<typeof deletion>;

export function markOf(updatedAt: string, device: string): string {
  return `${updatedAt} ${device}`;
}

export const timeOfMark = (stamp: string): string => stamp.slice(0, stamp.indexOf(' '));
export const deviceOfMark = (stamp: string): string => stamp.slice(stamp.indexOf(' ') + 1);
