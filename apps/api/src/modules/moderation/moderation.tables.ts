import type { LogEntry, ReportReason, TargetType } from '@rare/core/contract/moderation';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
} from 'drizzle-orm/pg-core';
import { primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { namesUser, ofUser, users } from '../accounts/accounts.tables';

/** What a writing said and showed at one time. */
export interface Wording {
  title: string | null;
  body: string;
  imageIds: string[];
  shareId: string | null;
}

/** A resolved report stays, so that its reporter counts again only once the text has been edited. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    targetType: text().$type<TargetType>().notNull(),
    targetId: uuid().notNull(),
    reporterId: ofUser(),
    reason: text().$type<ReportReason>().notNull(),
    note: text(),
    resolved: boolean().notNull().default(false),
    /** The writing's `editedAt` when this was resolved. */
    judgedEdit: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('reports_one_each').on(table.targetId, table.targetType, table.reporterId),
    index('reports_by_reporter').on(table.reporterId),
  ],
);

/** What waits for an editor. It outlives its reporters' accounts, so nothing stays hidden unseen. */
export const reportCases = pgTable(
  'report_cases',
  {
    targetId: uuid().notNull(),
    targetType: text().$type<TargetType>().notNull(),
    openedAt: instant().notNull(),
    postId: uuid(),
    authorId: namesUser(),
    /** Each wording that was reported, oldest first. */
    wordings: jsonb().$type<Wording[]>().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.targetId, table.targetType] }),
    index('report_cases_by_post').on(table.postId),
    index('report_cases_by_age').on(table.openedAt, table.targetId),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: ofUser(), blockedId: uuid().notNull(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    foreignKey({
      name: 'blocks_a_member',
      columns: [table.blockedId],
      foreignColumns: [users.id],
    }).onDelete('cascade'),
    index('blocks_by_blocked').on(table.blockedId),
    check('blocks_another', sql`blocker_id <> blocked_id`),
  ],
);

export const suspensions = pgTable(
  'suspensions',
  { userId: uuid().primaryKey(), until: instant().notNull(), reason: text().notNull() },
  (table) => [
    foreignKey({
      name: 'suspensions_a_member',
      columns: [table.userId],
      foreignColumns: [users.id],
    }).onDelete('cascade'),
    index('suspensions_by_end').on(table.until, table.userId),
  ],
);

export const moderationLog = pgTable(
  'moderation_log',
  {
    seq: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    action: text().$type<LogEntry['action']>().notNull(),
    editorId: namesUser(),
    memberId: namesUser(),
    targetType: text().$type<TargetType>(),
    postId: uuid(),
    days: integer(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('moderation_log_by_editor').on(table.editorId),
    index('moderation_log_by_member').on(table.memberId),
  ],
);
