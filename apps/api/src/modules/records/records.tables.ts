import { MAX_RECORDS, MAX_RECORDS_BYTES } from '@rare/core/contract/records/sync';
import type { Trace } from '@rare/core/contract/records/trace';
import { sql } from 'drizzle-orm';
import { bigint, check, date, index, integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { ofUser, users } from '../accounts/accounts.tables';

/** One row for each account that has pushed. A push holds its lock, so versions commit in order. */
export const recordCounters = pgTable(
  'record_counters',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    version: bigint({ mode: 'number' }).notNull(),
    /** Changes when versions that phones have seen may no longer hold. */
    epoch: uuid().notNull().defaultRandom(),
    recordCount: integer().notNull(),
    /** Each push adds its size. At the limit it is set back to what the account really holds. */
    bytesPushed: integer().notNull().default(0),
  },
  () => [
    check('record_counters_within_limit', sql.raw(`record_count <= ${MAX_RECORDS}`)),
    check('record_counters_within_bytes', sql.raw(`bytes_pushed <= ${MAX_RECORDS_BYTES}`)),
  ],
);

export const records = pgTable(
  'records',
  {
    userId: ofUser(),
    id: text().notNull(),
    kind: text().notNull(),
    /** Null once deleted. */
    body: jsonb().$type<Record<string, unknown>>(),
    updatedAt: instant().notNull(),
    writeId: uuid().notNull(),
    /** Null for a record written whole, under its one stamp. */
    trace: jsonb().$type<Trace>(),
    version: bigint({ mode: 'number' }).notNull(),
    /** The day of a kind that arrives by age. Everything else, being always current, has the last day. */
    day: date(),
    bytes: integer()
      .notNull()
      .generatedAlwaysAs(
        sql`coalesce(octet_length(body::text), 0) + coalesce(octet_length(trace::text), 0)`,
      ),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex('records_by_version').on(table.userId, table.version),
    index('records_by_day').on(table.userId, table.day, table.version),
  ],
);
