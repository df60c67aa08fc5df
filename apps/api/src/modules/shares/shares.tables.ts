import type { SharedLog, Snapshot } from '@rare/core/contract/shares';
import { sql } from 'drizzle-orm';
import { check, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { ofUser } from '../accounts/accounts.tables';

export const shares = pgTable(
  'shares',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: ofUser(),
    fromDate: date().notNull(),
    toDate: date().notNull(),
    includes: text().array().$type<SharedLog[]>().notNull(),
    snapshot: jsonb().$type<Snapshot>(),
    createdAt: instant().notNull(),
    revokedAt: instant(),
  },
  (table) => [
    index('shares_by_owner').on(table.ownerId, table.createdAt, table.id),
    check('shares_revoked_are_empty', sql`(revoked_at is null) = (snapshot is not null)`),
  ],
);
