import { integer, pgTable, text } from 'drizzle-orm/pg-core';

export const medicines = pgTable('medicines', {
  /** `EDI:` and HIRA's product code, `STARTER:` and a name, or the id that a plain CSV gives. */
  id: text().primaryKey(),
  nameKo: text().notNull(),
  nameEn: text().notNull(),
  ingredientKo: text().notNull(),
  ingredientEn: text().notNull(),
  pack: text().notNull().default(''),
  maker: text().notNull().default(''),
  aliases: text().array().notNull().default([]),
  /** Its place in the starter list. */
  rank: integer(),
});
