import { boolean, index, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

export const diseases = pgTable(
  'diseases',
  {
    id: uuid().primaryKey(),
    nameKo: text().notNull(),
    nameEn: text().notNull(),
    aliases: text().array().notNull().default([]),
    orphaCode: text().unique(),
    /** The MONDO id, which is Open Targets' key. */
    efoId: text(),
    genes: text().array().notNull().default([]),
    parentId: uuid().references((): AnyPgColumn => diseases.id),
    newsEnabled: boolean().notNull().default(false),
  },
  (table) => [index('diseases_subtypes').on(table.parentId)],
);
