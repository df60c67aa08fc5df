import type { NotNull } from 'drizzle-orm';
import type { AssociationRequest } from '@rare/core/contract/associations';
import type { OwnJoinRequest } from '@rare/core/contract/joining';
import type { Standing } from '@rare/core/contract/memberships';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { searchIndex, searchText } from '../../db/search-column';
import { ofUser } from '../accounts/accounts.tables';

const page = () => ({
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  diseaseIds: uuid().array().notNull(),
  description: text().notNull(),
  contact: text(),
  website: text(),
  createdAt: instant().notNull(),
});

export const associations = pgTable(
  'associations',
  {
    ...page(),
    /** Equal for names that look the same. Lists are in its order. */
    nameKey: text().notNull().unique('associations_one_name'),
    searchText: searchText(),
    memberCount: integer().notNull().default(0),
    approvesJoins: boolean().notNull().default(false),
    joinQuestion: text(),
    /**
     * How often the editors have appointed its manager. What members wrote for its managers holds
     * this number too, and is closed to them while the two differ.
     */
    handovers: integer().notNull().default(0),
  },
  (table) => [
    index('associations_by_disease').using('gin', table.diseaseIds),
    searchIndex('associations_by_term'),
  ],
);

export const ofAssociation = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => associations.id, { onDelete: 'cascade' });

export const associationRequests = pgTable(
  'association_requests',
  {
    ...page(),
    userId: ofUser(),
    note: text().notNull(),
    status: text().$type<AssociationRequest['status']>().notNull().default('pending'),
    reason: text(),
  },
  (table) => [
    index('association_requests_by_status').on(table.status, table.createdAt, table.id),
    index('association_requests_by_user').on(table.userId, table.createdAt, table.id),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    associationId: ofAssociation(),
    userId: ofUser(),
    role: text().$type<Standing>().notNull(),
    joinedAt: instant().notNull(),
  },
  (table) => [
    unique('memberships_one_each').on(table.associationId, table.userId),
    index('memberships_by_role').on(table.associationId, table.role, table.joinedAt, table.id),
    index('memberships_by_user').on(table.userId),
  ],
);

export const joinRequests = pgTable(
  'join_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    associationId: ofAssociation(),
    userId: ofUser(),
    question: text(),
    answer: text(),
    handovers: integer().notNull(),
    status: text().$type<OwnJoinRequest['status']>().notNull().default('waiting'),
    reason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('join_requests_one_each').on(table.userId, table.associationId),
    index('join_requests_in_order').on(
      table.associationId,
      table.status,
      table.createdAt,
      table.id,
    ),
  ],
);

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey(),
    associationId: ofAssociation(),
    name: text(),
    /** Not hashed, since managers show its QR code again. */
    code: text().notNull(),
    days: integer(),
    expiresAt: instant(),
    joinedCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index('invitations_in_order').on(table.associationId, table.createdAt, table.id)],
);

/** Joins less departures in each month (`YYYY-MM`, UTC). */
export const membershipMonths = pgTable(
  'membership_months',
  { associationId: ofAssociation(), month: text().notNull(), change: integer().notNull() },
  (table) => [primaryKey({ columns: [table.associationId, table.month] })],
);

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    associationId: ofAssociation(),
    title: text().notNull(),
    body: text().notNull(),
    membersOnly: boolean().notNull(),
    pinned: boolean().notNull(),
    campaign: boolean().notNull(),
    supportCount: integer().notNull().default(0),
    publishedAt: instant().notNull(),
    editedAt: instant(),
  },
  (table) => [
    index('notices_in_order').on(table.associationId, table.pinned, table.publishedAt, table.id),
  ],
);

export const noticeSupports = pgTable(
  'notice_supports',
  {
    noticeId: uuid()
      .notNull()
      .references(() => notices.id, { onDelete: 'cascade' }),
    userId: ofUser(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.noticeId, table.userId] }),
    index('notice_supports_by_user').on(table.userId),
  ],
);
