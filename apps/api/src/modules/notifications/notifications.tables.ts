import type { Announcement, NotificationType } from '@rare/core/contract/notifications';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { users } from '../accounts/accounts.tables';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text().$type<NotificationType>().notNull(),
    event: text().$type<Announcement['event']>().notNull(),
    targetId: text().notNull(),
    link: text().notNull(),
    title: text().notNull(),
    titleEn: text(),
    details: jsonb().$type<Announcement['details']>(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index('notifications_by_user').on(table.userId, table.createdAt, table.id),
    index('notifications_by_target').on(table.targetId),
  ],
);
