import { isDeepStrictEqual } from 'node:util';
import type { Outcome } from '../imports/importer';

/** Longer than any cell that a publisher's list has, by several times. */
export const MAX_CELL_LENGTH = 4000;

/** Counts what an import does to each row, and collects the rows that need writing. */
export class Changes<Row extends { id: string }> {
  readonly outcome: Required<Outcome> = { added: 0, changed: 0, unchanged: 0, refusals: [] };
  readonly rows = new Map<string, Row>();

  record(before: Row | undefined, after: Row): void {
    const same = isDeepStrictEqual(before, after);
    this.outcome[same ? 'unchanged' : before ? 'changed' : 'added'] += 1;
    if (!same) this.rows.set(after.id, after);
  }
}
