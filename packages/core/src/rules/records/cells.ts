// A record taken apart into cells, which are its fields and list items, and put together again.
import type { StampedRecord } from '../../contract/records/sync';
import { deviceOfMark, markOf } from '../../contract/records/trace';
import type { Deletion, Trace, TracedWrite } from '../../contract/records/trace';
import { idOfPlace, listItems } from './list-items';

export type Body = Record<string, unknown>;

export interface Written {
  mark: string;
  value: unknown;
}

export interface Content {
  /** What no write owns: fields never filled in, and an empty list for each list. */
  shell: Body;
  /** Each cell's values, the latest first. The others were written without seeing it. */
  cells: Map<string, Written[]>;
}

/** Which writes a copy has taken in. */
export type Knowledge = Pick<Trace, 'seen' | 'floor'>;

export interface Opened extends Knowledge {
  deletions: Deletion[];
  /** Null once erased. */
  content: Content | null;
}

const isObject = (value: unknown): value is Body => typeof value === 'object' && value !== null;

/** Equality of JSON values, whatever the order of their keys. Absent is the same as null. */
export function isSame(a: unknown, b: unknown): boolean {
  if (!isObject(a) || !isObject(b)) return (a ?? null) === (b ?? null);
  if (Array.isArray(a) !== Array.isArray(b) || a.length !== b.length) return false;
  return Object.keys({ ...a, ...b }).every((key) => isSame(a[key], b[key]));
}

export const latestFirst = (a: { mark: string }, b: { mark: string }): number =>
  Number(a.mark < b.mark) - Number(a.mark > b.mark);

export const fieldOfCell = (cell: string): string => cell.replace(/\/.*/, '');

/** A record with no trace is one write of every field, which has seen all that came before it. */
export function traceOf({ trace, body, updatedAt, writeId }: StampedRecord): Trace {
  if (trace) return trace;
  const mark = markOf(updatedAt, writeId);
  return body
    ? { seen: [], floor: mark, writes: [{ mark, rest: true }] }
    : { seen: [], floor: mark, writes: [], deletions: [{ mark }] };
}

export function hasSeen({ seen, floor = '' }: Knowledge, mark: string): boolean {
  const device = deviceOfMark(mark);
  return mark <= floor || seen.some((last) => last >= mark && deviceOfMark(last) === device);
}

export function knowledgeOf(...all: Knowledge[]): Knowledge {
  const floors = all.flatMap(({ floor }) => floor ?? []);
  const floor = floors.sort().at(-1);
  const marks = all.flatMap(({ seen }) => seen).filter((mark) => mark > (floor ?? ''));
  const latest = new Map(marks.sort().map((mark) => [deviceOfMark(mark), mark]));
  return { seen: [...latest.values()].sort(), ...(floor && { floor }) };
}

/** The lists that a trace has items of. With these, a kind that is not known here merges too. */
export function listsIn({ writes }: Trace): string[] {
  const named = writes.flatMap(({ cells = [], lost = {} }) => [...cells, ...Object.keys(lost)]);
  return named.filter((cell) => cell.includes('/')).map(fieldOfCell);
}

export function cellsOf(body: Body, lists: readonly string[]): Map<string, unknown> {
  const cells = new Map<string, unknown>();
  for (const [field, value] of Object.entries(body)) {
    if (lists.includes(field) && Array.isArray(value) && value.every(isObject))
      for (const { id, ...item } of listItems(value)) cells.set(`${field}/${id}`, item);
    else if (value !== undefined) cells.set(field, value);
  }
  return cells;
}

function contentOf(body: Body, writes: TracedWrite[], lists: readonly string[]): Content {
  const values = cellsOf(body, lists);
  const cells = new Map<string, Written[]>();
  for (const { mark, cells: names = [] } of writes) {
    for (const name of names) {
      const isList = name in body && !values.has(name);
      const owned = isList ? [...values.keys()].filter((one) => fieldOfCell(one) === name) : [name];
      for (const cell of owned) cells.set(cell, [{ mark, value: values.get(cell) }]);
    }
  }
  const rest = writes.find((write) => write.rest);
  for (const [cell, value] of values)
    if (rest && !cells.has(cell)) cells.set(cell, [{ mark: rest.mark, value }]);
  for (const { mark, lost = {} } of writes)
    for (const [cell, value] of cellsOf(lost, lists)) cells.get(cell)?.push({ mark, value });
  for (const written of cells.values()) written.sort(latestFirst);
  const unowned = Object.keys(body).filter((field) => !cells.has(field));
  const shell = unowned.map((field) => [field, values.has(field) ? body[field] : []]);
  return { shell: Object.fromEntries(shell), cells };
}

export function openRecord(record: StampedRecord, lists: readonly string[] = []): Opened {
  const trace = traceOf(record);
  const { seen, floor, writes, deletions = [], kept } = trace;
  const body = record.body ?? kept;
  const content = body ? contentOf(body, writes, [...lists, ...listsIn(trace)]) : null;
  return { seen, floor, deletions, content };
}

/** The body that the winning values make. An item's id is left out where its place gives it. */
export function bodyOf({ shell, cells }: Content): Body {
  const body = { ...shell };
  const lists = new Map<string, Body[]>();
  for (const cell of [...cells.keys()].sort()) {
    const value = cells.get(cell)?.[0]?.value;
    const [field = cell, id] = cell.split('/');
    if (value === undefined) continue;
    if (id === undefined) body[field] = value;
    else if (isObject(value)) {
      const list = lists.get(field) ?? [];
      lists.set(field, [...list, id === idOfPlace(list.length) ? value : { ...value, id }]);
    }
  }
  return { ...body, ...Object.fromEntries(lists) };
}

function writesOf({ shell, cells }: Content): TracedWrite[] {
  const writes = new Map<string, TracedWrite>();
  const winners = [...cells.values()].flatMap(([winner]) => winner ?? []);
  const isAllOwned = Object.keys(shell).every((key) => cells.has(key) || Array.isArray(shell[key]));
  const oldest = isAllOwned ? winners.sort(latestFirst).at(-1)?.mark : undefined;
  for (const cell of [...cells.keys()].sort()) {
    for (const [place, { mark, value }] of (cells.get(cell) ?? []).entries()) {
      const write = writes.get(mark) ?? { mark };
      writes.set(mark, write);
      const isRemoved = value === undefined || (value === null && cell.includes('/'));
      if (place > 0) write.lost = { ...write.lost, [cell]: value ?? null };
      else if (mark === oldest && !isRemoved) write.rest = true;
      else write.cells = [...(write.cells ?? []), cell];
    }
  }
  return [...writes.values()].sort(latestFirst);
}

/**
 * Puts a record together. Between a deletion and an edit the later wins, except that what went with
 * a person or medicine stays deleted: it would come back without its history.
 */
export function closeRecord(
  { id, kind, updatedAt, writeId }: Omit<StampedRecord, 'body'>,
  { seen, floor, deletions, content }: Opened,
): StampedRecord {
  const writes = content ? writesOf(content) : [];
  const body = content && bodyOf(content);
  const lastWrite = writes[0]?.mark ?? '';
  const isDeleted = deletions.some((deletion) => deletion.with || deletion.mark > lastWrite);
  const trace: Trace = {
    seen,
    ...(floor && { floor }),
    writes,
    ...(deletions.length > 0 && { deletions: [...deletions].sort(latestFirst) }),
    ...(isDeleted && body && { kept: body }),
  };
  return { id, kind, updatedAt, writeId, body: isDeleted ? null : body, trace };
}
