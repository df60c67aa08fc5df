import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { namesUser } from '../accounts/accounts.tables';

/** A row with neither an owner nor a holder is released, and stays until its files are gone. */
export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: namesUser(),
    /** The name of the `Holder` that it is attached to, and which of that kind of thing. */
    holder: text(),
    holderId: uuid(),
    position: integer().notNull().default(0),
    description: text(),
    /** Null for a photo. */
    pdfName: text(),
    width: integer().notNull(),
    height: integer().notNull(),
    /** Of all its files together. */
    bytes: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('uploads_by_owner').on(table.ownerId),
    index('uploads_by_holder').on(table.holderId, table.createdAt),
    check('uploads_holder_is_whole', sql`(holder is null) = (holder_id is null)`),
  ],
);
