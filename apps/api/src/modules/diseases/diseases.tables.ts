import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

export const diseases = pgTable(
  'diseases',
  {
    id: uuid().primaryKey(),
    /** Empty where no list has a Korean name. */
    nameKo: text().notNull(),
    nameEn: text().notNull(),
    /** Names that the starter list or an editor vouches for. */
    aliases: text().array().notNull().default([]),
    /** Names that imports brought. */
    synonyms: text().array().notNull().default([]),
    /** Words that find it but may mean something else, so they link nothing: MS, 근육병. */
    searchTerms: text().array().notNull().default([]),
    /** What imported lists call it (`KDCA:d9ee4519`), so that importing again finds it. */
    listIds: text().array().notNull().default([]),
    orphaCode: text().unique('diseases_orpha_code'),
    /** The MONDO id, which is Open Targets' key. */
    efoId: text(),
    /** Other codes, each with its system: `ICD-10 E75.2`. */
    codes: text().array().notNull().default([]),
    genes: text().array().notNull().default([]),
    parentId: uuid().references((): AnyPgColumn => diseases.id),
    newsEnabled: boolean().notNull().default(false),
    /** Its place among the familiar diseases. Null for one that only an import brought. */
    rank: integer(),
    /** An editor has saved it, so the starter list leaves it alone. */
    edited: boolean().notNull().default(false),
    /** An editor has said that it is neither a duplicate nor a subtype of the one it resembles. */
    keptApart: boolean().notNull().default(false),
  },
  (table) => [
    index('diseases_subtypes').on(table.parentId),
    index('diseases_with_news')
      .on(table.id)
      .where(sql`news_enabled`),
  ],
);

/** What each merged duplicate became, for work that was queued under its id. */
export const mergedDiseases = pgTable('merged_diseases', {
  id: uuid().primaryKey(),
  intoId: uuid()
    .notNull()
    .references(() => diseases.id, { onDelete: 'cascade' }),
});
