import type { Context } from '../../context';

export type Row = Record<string, unknown>;

/** Columns that change together, and whose latest values a restore puts back. */
export interface Aspect {
  /** How the restore's report names these changes. */
  says: string;
  /** Each is a column, or a test of one such as `body is null`, which needs a `redo`. */
  columns: string[];
  /** SQL over `old` and `new`, where not every change of the columns counts. */
  when?: string;
  /** For content that must not outlive its row: the change is only counted, as not repeated. */
  withheld?: true;
  /** Whether to repeat it, given the restored row. */
  applies?(row: Row, values: Row): boolean;
  /** In place of setting the columns, where more depends on them. */
  redo?(ctx: Context, row: Row, values: Row): Promise<unknown>;
}

/** What a restore repeats in one table. */
export interface Rule {
  /** How the report names deleted rows. Null: they are not journalled, since none is withdrawn. */
  deleted: string | null;
  /** Deletions are only counted, as not repeated, because the operator must do them again. */
  comesBack?: true;
  /**
   * For rows that protect someone: new ones are put back too. `owner` is the column of a member
   * whom the backup knows. `when` is SQL over `new`, where only some rows protect.
   */
  added?: { says: string; owner: string; when?: string };
  /** By a name that the journal stores, and so must not change. */
  aspects?: Record<string, Aspect>;
  /** Brings other modules in line with a repeated change of the row with this key. */
  follow?(ctx: Context, key: Row): Promise<void>;
  /** Statements that make counters and copies agree again, once something has been repeated. */
  afterwards?: string[];
}

/** Catalogues, caches, logs and rows that go only with their parent. */
export const AS_BACKED_UP: Rule = { deleted: null };
