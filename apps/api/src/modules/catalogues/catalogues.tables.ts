import type { CatalogueKind, Publisher } from '@rare/core/contract/catalogues';
import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';

export const catalogues = pgTable('catalogues', {
  kind: text().$type<CatalogueKind>().primaryKey(),
  /** New after each change, which tells every process to rebuild what it holds in memory. */
  edition: uuid().notNull().defaultRandom(),
  /** Of the starter file that was last loaded. */
  starterHash: text(),
});

export const catalogueSources = pgTable(
  'catalogue_sources',
  {
    catalogue: text().$type<CatalogueKind>().notNull(),
    publisher: text().$type<Publisher>().notNull(),
    loadedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.catalogue, table.publisher] })],
);
