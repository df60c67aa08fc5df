import type { Readable } from 'node:stream';
import type { deletionInput } from '@rare/core/contract/settings';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import { raceLost } from '../../db/results';
import { recordErasure } from '../../services/erasures';
import { profileOf } from './accounts.service';
import { users } from './accounts.tables';
import { jsonStream } from './json-stream';
import { listConsents, listDevices, requirePassword } from './settings.service';

const DELETION_TRIES = 5;

/** Everything that the account holds as JSON text, with a section from each module that holds any. */
export async function exportAccount(ctx: Context, viewer: Viewer): Promise<Readable> {
  const all = { limit: 10_000 };
  const sections = {
    format: 'rare-community-account',
    version: 1,
    exportedAt: isoNow(ctx),
    profile: await profileOf(ctx, viewer.id),
    consents: (await listConsents(ctx, viewer, all)).items,
    sessions: (await listDevices(ctx, viewer, all)).items,
  };
  for (const module of ctx.modules)
    Object.assign(sections, await module.exportAccount?.(ctx, viewer.id));
  return jsonStream(sections);
}

/** Removes an account and all that it holds, in one transaction. */
export async function eraseAccount(
  ctx: Context,
  userId: string,
  choice: { erasePosts: boolean },
): Promise<void> {
  await ctx.transaction(async () => {
    // The lock makes the account's other writes wait, and then fail on their foreign key.
    const [user] = await ctx.db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('update');
    if (!user) return;
    for (const module of ctx.modules.toReversed()) await module.eraseAccount?.(ctx, userId, choice);
    await ctx.db.delete(users).where(eq(users.id, userId));
    await recordErasure(ctx, 'account', userId);
    if (choice.erasePosts) await recordErasure(ctx, 'account-and-posts', userId);
    ctx.realtime.disconnect([`user:${userId}`]);
  });
}

export async function deleteAccount(
  ctx: Context,
  viewer: Viewer,
  { currentPassword, erasePosts }: z.output<typeof deletionInput>,
): Promise<void> {
  await requirePassword(ctx, viewer, currentPassword);
  for (let tries = 1; ; tries++) {
    try {
      return await eraseAccount(ctx, viewer.id, { erasePosts });
    } catch (error) {
      // A write that holds a post or an association may be waiting for the account's row.
      if (raceLost(error) !== 'deadlock' || tries === DELETION_TRIES) throw error;
    }
  }
}
