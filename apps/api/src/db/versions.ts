// The rules of creating and editing, which every thing on the server follows.
import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { errors } from '@rare/core/contract/errors';

/** Whether what was sent is already stored. What was left out counts as unchanged. */
export function isAlreadyStored(stored: object, sent: object): boolean {
  return Object.entries(sent).every(
    ([name, value]) => value === undefined || isDeepStrictEqual(Reflect.get(stored, name), value),
  );
}

/** For a new thing whose id exists: the same content is a retry, and anything else is refused. */
export function requireRetry(stored: object, sent: object): void {
  if (!isAlreadyStored(stored, sent)) throw errors.id_taken();
}

/** Refuses a decision on something locked that has changed since the caller read it. */
export function requireVersion(locked: { version: number }, named: number | undefined): void {
  if (named !== undefined && named !== locked.version) throw errors.edit_conflict();
}

export interface Versions<Field extends string> {
  /** The row with its `version`, for a reply. */
  stamp<Row extends Record<Field, unknown>>(row: Row): Row & { version: number };
  /** `requireVersion` for a row as it is stored. */
  requireCurrent(locked: Record<Field, unknown>, version: number | undefined): void;
  /**
   * Whether a save must be written to a locked row. A repeat of what is stored need not be, and a
   * save from another version is refused.
   */
  isChange(locked: Record<Field, unknown>, sent: object, version: number | undefined): boolean;
}

/**
 * A version is a digest of the fields that can be edited or decided. So it follows every writer,
 * imports and merges included, and a cheer or a new member causes no conflict.
 */
export function versionsOver<Field extends string>(...fields: Field[]): Versions<Field> {
  const versionOf = (row: Record<Field, unknown>): number =>
    1 +
    hash('sha256', JSON.stringify(fields.map((field) => row[field])), 'buffer').readUIntBE(0, 6);
  const requireCurrent: Versions<Field>['requireCurrent'] = (locked, version) =>
    requireVersion({ version: versionOf(locked) }, version);
  return {
    stamp: (row) => ({ ...row, version: versionOf(row) }),
    requireCurrent,
    isChange(locked, sent, version) {
      if (isAlreadyStored(locked, sent)) return false;
      requireCurrent(locked, version);
      return true;
    },
  };
}
