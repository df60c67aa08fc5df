import {
  bigint,
  bigserial,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

/** Hashes of the ids of deleted accounts and revoked shares. It holds no content. */
export const erasures = pgTable(
  'erasures',
  { kind: text().notNull(), digest: text().notNull() },
  (table) => [primaryKey({ columns: [table.kind, table.digest] })],
);

/** One thing that happened to a row. */
export interface Change {
  /** The row's primary key, by column. */
  key: Record<string, unknown>;
  /** One of its rule's aspects, or `row` for the row's own coming and going. */
  aspect: string;
  /** Null when the row was deleted. */
  values: Record<string, unknown> | null;
}

/** Triggers write here, in the change's own transaction. A row stays only until it is sealed. */
export const changeQueue = pgTable('change_queue', {
  id: uuid().primaryKey().defaultRandom(),
  seq: bigserial({ mode: 'number' }),
  tableName: text().notNull(),
  /** The key of the row that opens this change: its own, or its owner's. */
  anchor: text().notNull(),
  change: jsonb().$type<Change>().notNull(),
});

/**
 * The journal. Each entry is encrypted under its anchor, and found by that anchor's hash. Its id
 * stands for one aspect of one row, so a later change replaces it.
 */
export const sealedChanges = pgTable(
  'sealed_changes',
  {
    id: uuid().primaryKey(),
    seq: bigint({ mode: 'number' }).notNull(),
    tableName: text().notNull(),
    digest: text().notNull(),
    sealed: text().notNull(),
  },
  (table) => [index('sealed_changes_by_digest').on(table.digest)],
);
