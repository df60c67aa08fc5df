import { NOTIFICATION_EVENTS, type NotificationEvent } from '@rare/core/contract/notifications';
import type { Announcement, DevicePlatform } from '@rare/core/contract/notifications';
import { sql } from 'drizzle-orm';
import { isoNow, perContext, type Context } from '../../context';
import { saveDeviceToken } from './devices.service';
import { roomsOf } from './notifications.service';
import { notificationMutes, notifications } from './notifications.tables';

/** No toggle hides what was done to a member or their writing, or a test that they asked for. */
const NEVER_MUTED: NotificationEvent[] = [
  'contentHidden',
  'contentRestored',
  'contentRemoved',
  'postingSuspended',
  'memberRemoved',
  'suspensionLifted',
  'message',
];

/** The one way that a notification leaves the server. Calls join the current transaction. */
export interface PushGateway {
  registerToken(userId: string, token: string, platform: DevicePlatform): Promise<void>;
  send(userId: string, title: string, body: string, targetId: string): Promise<void>;
  /** `send` for many members at once, with an event that each app words in its own language. */
  notify(userIds: string[], announcement: Announcement): Promise<void>;
}

/**
 * The local gateway, which uses no vendor. It writes straight to the notification list: open apps
 * hear of that on their socket, and closed ones fetch it in their background task.
 */
export const pushGateway = perContext((ctx): PushGateway => ({
  registerToken: (userId, token, platform) => saveDeviceToken(ctx, userId, token, platform),
  send: (userId, title, body, targetId) =>
    notify(ctx, [userId], {
      event: 'message',
      targetId,
      link: '/notifications',
      title,
      details: { body },
    }),
  // One statement for all recipients. It passes over those who turned the type off, or have left.
  async notify(userIds, { event, targetId, link, title, titleEn, details }) {
    const type = NOTIFICATION_EVENTS[event];
    const { rows } = await ctx.db.execute<{ user_id: string }>(sql`
      insert into ${notifications}
        (user_id, type, event, target_id, link, title, title_en, details, created_at)
      select id, ${type}::text, ${event}::text, ${targetId}::text, ${link}::text, ${title}::text,
        ${titleEn ?? null}::text, ${details ? JSON.stringify(details) : null}::text::jsonb,
        ${isoNow(ctx)}::timestamptz
      from users
      where id = any(${sql.param(userIds)}::uuid[])
        and (${NEVER_MUTED.includes(event)}::boolean or not exists (
          select from ${notificationMutes} where user_id = users.id and type = ${type}))
      for key share of users
      returning user_id`);
    const notified = rows.map((row) => row.user_id);
    ctx.realtime.emit(roomsOf(notified), 'notification:new', { type, targetId });
  },
}));

/** Notifies a few members as part of the current transaction. For many, use a broadcast. */
export async function notify(
  ctx: Context,
  userIds: string[],
  announcement: Announcement,
): Promise<void> {
  if (userIds.length > 0) await pushGateway(ctx).notify(userIds, announcement);
}
