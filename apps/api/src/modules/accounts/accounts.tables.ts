import type { NotNull } from 'drizzle-orm';
import {
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The spec's `authSubject`. Accounts may share one: see passwords.service.ts. */
    email: text().notNull(),
    emailConfirmedAt: instant(),
    phone: text(),
    passwordHash: text().notNull(),
    recoveryHash: text().notNull(),
    nickname: text(),
    /** Equal for nicknames that look the same. */
    nicknameKey: text().unique('users_one_nickname'),
    role: text({ enum: ['member', 'editor'] })
      .notNull()
      .default('member'),
    diseaseIds: uuid().array().notNull().default([]),
    consentAt: instant(),
    locale: text({ enum: ['ko', 'en'] }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('users_one_sign_in').on(table.email, table.passwordHash),
    index('users_by_disease').using('gin', table.diseaseIds),
  ],
);

/** A column for the user whose row this is. The row goes with their account. */
export const ofUser = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A column that names a user. The row outlives their account, and then names nobody. */
export const namesUser = (): PgUUIDBuilderInitial<''> =>
  uuid().references(() => users.id, { onDelete: 'set null' });

export const consents = pgTable(
  'consents',
  {
    userId: ofUser(),
    version: text().notNull(),
    givenAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.version] })],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: ofUser(),
    tokenHash: text().notNull(),
    /** The token before it, which a phone still holds if the last reply was lost. */
    previousHash: text(),
    device: text().notNull(),
    /** What the member calls the device. */
    name: text(),
    createdAt: instant().notNull(),
    refreshedAt: instant().notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const oneTimeLinks = pgTable(
  'one_time_links',
  {
    tokenHash: text().primaryKey(),
    purpose: text({ enum: ['reset', 'confirm-email', 'first-editor'] }).notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index('one_time_links_by_user').on(table.userId)],
);
