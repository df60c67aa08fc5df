import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const hospitals = pgTable('hospitals', {
  /** Its number in the licence register (관리번호). */
  id: text().primaryKey(),
  nameKo: text().notNull(),
  nameEn: text().notNull().default(''),
  /** The name on its licence, where an import has given it. */
  licensedName: text().notNull().default(''),
  aliases: text().array().notNull().default([]),
  address: text().notNull().default(''),
  /** A later register says that it has closed, so search leaves it out. */
  closed: boolean().notNull().default(false),
  /** Its place in the starter list. */
  rank: integer(),
});
