import {
  MAX_UNREAD_COUNT,
  NOTIFICATIONS_KEPT_DAYS,
  type NotificationsQuery,
  type NotificationToggles,
  type ServerNotification,
  type ServerType,
} from '@rare/core/contract/notifications';
import type { Page } from '@rare/core/contract/page';
import { DAY_MS } from '@rare/core/rules/local-time';
import { and, asc, count, eq, getTableColumns, inArray, isNull, lt, sql } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import type { Task } from '../../services/tasks';
import { notificationMutes, notifications } from './notifications.tables';

const PRUNE_CHUNK = 2000;

const { userId: _owner, hidden: _hidden, ...SHOWN } = getTableColumns(notifications);
export const roomsOf = (userIds: string[]): string[] => userIds.map((userId) => `user:${userId}`);
const listOf = (userId: string) =>
  and(eq(notifications.userId, userId), eq(notifications.hidden, false));
const unreadOf = (userId: string) => and(listOf(userId), isNull(notifications.readAt));

/** Has these members' open apps fetch their list again. */
export function emitListsChanged(ctx: Context, userIds: string[]): void {
  ctx.realtime.emit(roomsOf(userIds), 'notification:changed', {});
}

export async function listNotifications(
  ctx: Context,
  userId: string,
  query: NotificationsQuery,
): Promise<Page<ServerNotification>> {
  const paging = keyset([notifications.createdAt, notifications.id], query);
  const own = query.unread ? unreadOf(userId) : listOf(userId);
  const rows = await paging.rows(
    ctx.db.select(SHOWN).from(notifications),
    own,
    query.type && eq(notifications.type, query.type),
  );
  const items = rows.map((row) => ({ ...row, details: row.details ?? null }));
  return paging.page(items, (row) => [row.createdAt, row.id]);
}

export async function countUnread(ctx: Context, userId: string): Promise<{ count: number }> {
  const unread = ctx.db
    .select({ id: notifications.id })
    .from(notifications)
    .where(unreadOf(userId))
    .limit(MAX_UNREAD_COUNT)
    .as('unread');
  return found(await ctx.db.select({ count: count() }).from(unread));
}

export async function markRead(ctx: Context, userId: string, id: string): Promise<void> {
  found(
    await ctx.db
      .update(notifications)
      .set({ readAt: sql`coalesce(${notifications.readAt}, ${isoNow(ctx)})` })
      .where(and(eq(notifications.id, id), eq(notifications.userId, userId)))
      .returning({ id: notifications.id }),
  );
  emitListsChanged(ctx, [userId]);
}

export async function markAllRead(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .update(notifications)
    .set({ readAt: isoNow(ctx) })
    .where(unreadOf(userId));
  emitListsChanged(ctx, [userId]);
}

export function allNotificationsOf(ctx: Context, userId: string): Promise<object[]> {
  return ctx.db
    .select(SHOWN)
    .from(notifications)
    .where(listOf(userId))
    .orderBy(asc(notifications.createdAt));
}

export const pruneNotifications: Task<object> = {
  name: 'prune-notifications',
  async run(ctx) {
    const old = ctx.db
      .select({ id: notifications.id })
      .from(notifications)
      .where(lt(notifications.createdAt, isoNow(ctx, -NOTIFICATIONS_KEPT_DAYS * DAY_MS)))
      .limit(PRUNE_CHUNK);
    const removed = await ctx.db
      .delete(notifications)
      .where(inArray(notifications.id, old))
      .returning({ id: notifications.id });
    return removed.length < PRUNE_CHUNK ? undefined : {};
  },
};

export async function togglesOf(ctx: Context, userId: string): Promise<NotificationToggles> {
  const mutes = await ctx.db
    .select()
    .from(notificationMutes)
    .where(eq(notificationMutes.userId, userId));
  const toggles = { trial: true, reply: true, question: true, notice: true, news: true };
  for (const { type } of mutes) toggles[type] = false;
  return toggles;
}

export async function setToggle(
  ctx: Context,
  userId: string,
  type: ServerType,
  enabled: boolean,
): Promise<NotificationToggles> {
  const mute = and(eq(notificationMutes.userId, userId), eq(notificationMutes.type, type));
  if (enabled) await ctx.db.delete(notificationMutes).where(mute);
  else await ctx.db.insert(notificationMutes).values({ userId, type }).onConflictDoNothing();
  return togglesOf(ctx, userId);
}
