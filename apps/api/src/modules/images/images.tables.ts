import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { users } from '../accounts/accounts.tables';
import { posts } from '../posts/posts.tables';

export const images = pgTable(
  'images',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A row that loses its owner stays until its files are gone. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    postId: uuid().references(() => posts.id),
    width: integer().notNull(),
    height: integer().notNull(),
    /** Of all its files together. */
    bytes: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('images_by_owner').on(table.ownerId),
    index('images_by_post').on(table.postId, table.createdAt),
  ],
);
