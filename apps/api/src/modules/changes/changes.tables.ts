import type { Subject } from '@rare/core/contract/subjects';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { users } from '../accounts/accounts.tables';

/** What devices must erase, kept for those that were offline or closed. */
export const withdrawals = pgTable(
  'withdrawals',
  {
    id: uuid().primaryKey().defaultRandom(),
    subject: text().$type<Subject>().notNull(),
    /** The end of the thing's id. Null: everything of that subject. */
    idEnd: text(),
    /** Null: whoever may hear of that subject. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** The route and the resulting version of the last save, by which a repeat of it is known. */
    save: text(),
    at: instant().notNull(),
  },
  (table) => [
    index('withdrawals_by_time').on(table.at),
    index('withdrawals_by_user').on(table.userId),
  ],
);
