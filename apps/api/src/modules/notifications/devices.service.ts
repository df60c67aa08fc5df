import type { DevicePlatform } from '@rare/core/contract/notifications';
import { and, desc, eq, notInArray } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';
import { deviceTokens } from './notifications.tables';

const MAX_DEVICES = 10;

/** Keeps the token, and forgets the member's longest unseen devices past the limit. */
export async function saveDeviceToken(
  ctx: Context,
  userId: string,
  token: string,
  platform: DevicePlatform,
): Promise<void> {
  const set = { userId, platform, updatedAt: isoNow(ctx) };
  await ctx.db
    .insert(deviceTokens)
    .values({ token, ...set })
    .onConflictDoUpdate({ target: deviceTokens.token, set });
  const own = eq(deviceTokens.userId, userId);
  const newest = ctx.db
    .select({ token: deviceTokens.token })
    .from(deviceTokens)
    .where(own)
    .orderBy(desc(deviceTokens.updatedAt))
    .limit(MAX_DEVICES);
  await ctx.db.delete(deviceTokens).where(and(own, notInArray(deviceTokens.token, newest)));
}

export function devicesOf(
  ctx: Context,
  userId: string,
): Promise<{ platform: DevicePlatform; updatedAt: string }[]> {
  return ctx.db
    .select({ platform: deviceTokens.platform, updatedAt: deviceTokens.updatedAt })
    .from(deviceTokens)
    .where(eq(deviceTokens.userId, userId));
}
