import { errors } from '@rare/core/contract/errors';
import { moderationErrors, type NamedMember } from '@rare/core/contract/moderation';
import type { Suspension, SuspensionInput } from '@rare/core/contract/moderation';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { MINUTE_MS, DAY_MS } from '@rare/core/rules/local-time';
import { sql, and, eq, gt, type SQL } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { onViolation } from '../../db/results';
import { isAlreadyStored, versionsOver } from '../../db/versions';
import { nicknameOf } from '../accounts/accounts.service';
import { outdate } from '../changes/changes.service';
import { notify } from '../notifications/notify.service';
import { withdrawNotifications } from '../notifications/revising.service';
import { lastSuspending, logModeration } from './log.service';
import { suspensions } from './moderation.tables';

const NOTIFICATION_TARGET = 'suspension';

/** The same order within this time is a retry. Later it is meant, and starts the term anew. */
const RETRY_MS = 60 * MINUTE_MS;

const versions = versionsOver('until', 'reason');

const columns = { until: suspensions.until, reason: suspensions.reason };

export const inForce = (ctx: Context): SQL => gt(suspensions.until, isoNow(ctx));

export async function suspensionOf(ctx: Context, userId: string): Promise<Suspension | null> {
  const current = and(eq(suspensions.userId, userId), inForce(ctx));
  const [suspension] = await ctx.db.select(columns).from(suspensions).where(current);
  return suspension ? versions.stamp(suspension) : null;
}

/** A suspension stops writing in the community, and nothing else. */
export async function requireNotSuspended(ctx: Context, userId: string): Promise<void> {
  if (await suspensionOf(ctx, userId)) throw moderationErrors.posting_suspended();
}

export async function suspend(
  ctx: Context,
  editor: Viewer,
  userId: string,
  { days, reason, version }: SuspensionInput,
): Promise<void> {
  const term = { until: isoNow(ctx, days * DAY_MS), reason };
  const act = { editorId: editor.id, memberId: userId, days, note: reason };
  await ctx.transaction(async () => {
    // There may be no row to lock yet.
    await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`);
    const current = await suspensionOf(ctx, userId);
    if (current) {
      const last = await lastSuspending(ctx, userId);
      if (last && isAlreadyStored(last, act) && last.createdAt > isoNow(ctx, -RETRY_MS)) return;
      versions.requireCurrent(current, version);
    } else if (version) throw errors.edit_conflict();
    await ctx.db
      .insert(suspensions)
      .values({ userId, ...term })
      .onConflictDoUpdate({ target: suspensions.userId, set: term })
      .catch(onViolation({ suspensions_a_member: errors.not_found }));
    await logModeration(ctx, { ...act, action: 'suspend' });
    await outdate(ctx, { subject: 'suspension', userId });
    await withdrawNotifications(ctx, [NOTIFICATION_TARGET], [userId]);
    await notify(ctx, [userId], {
      event: 'postingSuspended',
      targetId: NOTIFICATION_TARGET,
      link: '/community/mine',
      title: reason,
      details: { days, until: term.until },
    });
  });
}

export async function liftSuspension(ctx: Context, editor: Viewer, userId: string): Promise<void> {
  await ctx.transaction(async () => {
    const current = and(eq(suspensions.userId, userId), inForce(ctx));
    const lifted = await ctx.db.delete(suspensions).where(current).returning();
    if (lifted.length === 0) return;
    await logModeration(ctx, { action: 'lift', editorId: editor.id, memberId: userId });
    await withdrawNotifications(ctx, [NOTIFICATION_TARGET], [userId]);
    await notify(ctx, [userId], {
      event: 'suspensionLifted',
      targetId: NOTIFICATION_TARGET,
      link: '/community',
      title: '',
    });
  });
}

export async function suspendedMembers(
  ctx: Context,
  query: PageQuery,
): Promise<Page<NamedMember & Suspension>> {
  const paging = keyset([suspensions.until, suspensions.userId], query, 'asc');
  const rows = await paging.rows(
    ctx.db
      .select({ ...columns, id: suspensions.userId, nickname: nicknameOf(suspensions.userId) })
      .from(suspensions),
    inForce(ctx),
  );
  return paging.page(rows.map(versions.stamp), ({ until, id }) => [until, id]);
}
