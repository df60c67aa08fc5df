import { bigint, bigserial, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamp, varchar } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../db/columns';

export const tasks = pgTable(
  'tasks',
  {
    key: text().primaryKey(),
    name: text().notNull(),
    payload: jsonb().notNull(),
    runAt: instant().notNull(),
    /** The clock's time when `runAt` was counted from it. Null: `runAt` is a calendar moment. */
    setAt: instant(),
    failures: integer().notNull().default(0),
  },
  (table) => [index('tasks_due').on(table.runAt)],
);

/** In the layout that rate-limiter-flexible writes. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** Socket.IO's PostgreSQL adapter passes large events through this table. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});
