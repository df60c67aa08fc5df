// The one merge that the server, devices and imports all use. It needs no knowledge of the kind.
import type { StampedRecord } from '../../contract/records/sync';
import { closeRecord, hasSeen, knowledgeOf, latestFirst, listsIn } from './cells';
import { openRecord, traceOf, type Content, type Knowledge, type Written } from './cells';
import { isNewer } from './stamp';

/** Whether one copy has taken in every write of another. */
export function covers(record: StampedRecord, other: StampedRecord): boolean {
  // An older app passes a copy on under its stamp, without the trace.
  const isSameStamp = record.updatedAt === other.updatedAt && record.writeId === other.writeId;
  if (isSameStamp && !(record.trace && other.trace)) return !other.trace;
  const known = traceOf(record);
  const { seen, floor = '' } = traceOf(other);
  return floor <= (known.floor ?? '') && seen.every((mark) => hasSeen(known, mark));
}

/** What one side has seen and no longer holds, it has replaced. The rest stands. */
function standing<Write extends { mark: string }>(
  [ours, ourKnowledge]: [Write[], Knowledge],
  [theirs, theirKnowledge]: [Write[], Knowledge],
): Write[] {
  const isShared = ({ mark }: Write): boolean => theirs.some((write) => write.mark === mark);
  return [
    ...ours.filter((write) => isShared(write) || !hasSeen(theirKnowledge, write.mark)),
    ...theirs.filter(({ mark }) => !hasSeen(ourKnowledge, mark)),
  ].sort(latestFirst);
}

function mergeContent(a: Content, aKnows: Knowledge, b: Content, bKnows: Knowledge): Content {
  const cells = new Map<string, Written[]>();
  for (const cell of new Set([...a.cells.keys(), ...b.cells.keys()])) {
    const ours = a.cells.get(cell) ?? [];
    const theirs = b.cells.get(cell) ?? [];
    const written = standing([ours, aKnows], [theirs, bKnows]);
    // A copy that outlived a deletion has seen values that it never held. The latest always stands.
    const [latest] = [...ours, ...theirs].sort(latestFirst);
    const isOnBoth = ours.length > 0 && theirs.length > 0;
    if (latest && isOnBoth && written[0]?.mark !== latest.mark) written.unshift(latest);
    if (written.length > 0) cells.set(cell, written);
  }
  return { shell: { ...a.shell, ...b.shell }, cells };
}

/**
 * The last write to each field wins, and a value that it had not seen is kept beside it. Where one
 * copy has everything, that very object is returned, `incoming` if both have.
 */
export function mergeRecords(held: StampedRecord, incoming: StampedRecord): StampedRecord {
  if (covers(incoming, held)) return incoming;
  if (covers(held, incoming)) return held;
  const lists = [...listsIn(traceOf(held)), ...listsIn(traceOf(incoming))];
  const a = openRecord(held, lists);
  const b = openRecord(incoming, lists);
  return closeRecord(isNewer(incoming, held) ? incoming : held, {
    ...knowledgeOf(a, b),
    deletions: standing([a.deletions, a], [b.deletions, b]),
    content:
      a.content && b.content ? mergeContent(a.content, a, b.content, b) : (a.content ?? b.content),
  });
}
