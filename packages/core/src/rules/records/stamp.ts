/** Orders the writes to one record. The greater stamp wins on every device. */
export interface Stamp {
  updatedAt: string;
  writeId: string;
}

export function isNewer(stamp: Stamp, than: Stamp): boolean {
  return stamp.updatedAt === than.updatedAt
    ? stamp.writeId > than.writeId
    : stamp.updatedAt > than.updatedAt;
}

/** The time of a new write: now, but always after the write that it replaces. */
export function nextUpdatedAt(nowMs: number, previous?: string): string {
  return new Date(Math.max(nowMs, previous ? Date.parse(previous) + 1 : 0)).toISOString();
}
