import type { Announcement, NotificationType } from '@rare/core/contract/notifications';
import type { DevicePlatform, ServerType } from '@rare/core/contract/notifications';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { ofUser } from '../accounts/accounts.tables';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ofUser(),
    type: text().$type<NotificationType>().notNull(),
    event: text().$type<Announcement['event']>().notNull(),
    targetId: text().notNull(),
    link: text().notNull(),
    title: text().notNull(),
    titleEn: text(),
    details: jsonb().$type<Announcement['details']>(),
    createdAt: instant().notNull(),
    readAt: instant(),
    /** Out of the list for as long as its member cannot open what it is about. */
    hidden: boolean().notNull().default(false),
  },
  (table) => [
    index('notifications_by_user').on(table.userId, table.createdAt, table.id),
    index('notifications_by_type').on(table.userId, table.type, table.createdAt, table.id),
    index('notifications_unread')
      .on(table.userId, table.createdAt, table.id)
      .where(sql`read_at is null`),
    index('notifications_by_target').on(table.targetId),
    index('notifications_by_age').on(table.createdAt),
  ],
);

/** A row turns a type off. */
export const notificationMutes = pgTable(
  'notification_mutes',
  { userId: ofUser(), type: text().$type<ServerType>().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.type] })],
);

/** A token names one device, so it belongs to whoever registered it last. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    userId: ofUser(),
    platform: text().$type<DevicePlatform>().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index('device_tokens_by_user').on(table.userId, table.updatedAt)],
);
