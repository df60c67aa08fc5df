import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';

/** The last backup that was whole, in the table's only row. */
export const lastBackup = pgTable('last_backup', {
  slot: integer().primaryKey().default(1),
  createdAt: instant().notNull(),
  file: text().notNull(),
  accounts: integer().notNull(),
  files: integer().notNull(),
});
