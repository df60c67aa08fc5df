import type { NotificationToggles, ServerType } from '@rare/core/contract/notifications';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { notificationMutes } from './notifications.tables';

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
