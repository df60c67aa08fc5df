import { authErrors } from '@rare/core/contract/auth';
import { HOUR_MS } from '@rare/core/rules/local-time';
import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import { publicLink } from '../../config/env';
import { isoNow, type Context } from '../../context';
import { oneTimeLinks } from './accounts.tables';
import { digest, randomSecret } from './secrets';

type Purpose = typeof oneTimeLinks.$inferSelect.purpose;

const HOURS_VALID: Record<Purpose, number> = { reset: 2, 'confirm-email': 48, 'first-editor': 168 };

/** Makes a link that works once, and ends earlier ones with the same purpose. */
export async function issueLink(ctx: Context, purpose: Purpose, userId?: string): Promise<string> {
  const token = randomSecret();
  const owner = userId ? eq(oneTimeLinks.userId, userId) : isNull(oneTimeLinks.userId);
  const expiresAt = isoNow(ctx, HOURS_VALID[purpose] * HOUR_MS);
  await ctx.transaction(async () => {
    await ctx.db.delete(oneTimeLinks).where(and(eq(oneTimeLinks.purpose, purpose), owner));
    await ctx.db
      .insert(oneTimeLinks)
      .values({ tokenHash: digest(token), purpose, userId, expiresAt });
  });
  return publicLink(ctx.config, `/${purpose}/${token}`);
}

/** Uses a link up, and gives the account that it was made for. */
export async function redeemLink(
  ctx: Context,
  purpose: Purpose,
  token: string,
): Promise<string | null> {
  const valid = and(
    eq(oneTimeLinks.tokenHash, digest(token)),
    eq(oneTimeLinks.purpose, purpose),
    gt(oneTimeLinks.expiresAt, isoNow(ctx)),
  );
  const [link] = await ctx.db.delete(oneTimeLinks).where(valid).returning();
  if (!link) throw authErrors.link_expired();
  return link.userId;
}

export async function removeExpiredLinks(ctx: Context): Promise<void> {
  await ctx.db.delete(oneTimeLinks).where(lt(oneTimeLinks.expiresAt, isoNow(ctx)));
}

/** Links that were sent to an old address, or before a new password, must not outlive it. */
export async function cancelLinks(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(oneTimeLinks).where(eq(oneTimeLinks.userId, userId));
}
