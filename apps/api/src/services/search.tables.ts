import { integer, pgTable, text } from 'drizzle-orm/pg-core';

/** The version of the term rules by which each search index was made. */
export const searchIndexes = pgTable('search_indexes', {
  name: text().primaryKey(),
  version: integer().notNull(),
});
