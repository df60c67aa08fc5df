import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** Hashes of the ids of deleted accounts and revoked shares. It holds no content. */
export const erasures = pgTable(
  'erasures',
  { kind: text().notNull(), digest: text().notNull() },
  (table) => [primaryKey({ columns: [table.kind, table.digest] })],
);
