import type { ReportCase } from '@rare/core/contract/moderation';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { keyset } from '../../db/keyset';
import { forReview } from '../posts/review.service';
import { burstSizes } from './bursts.service';
import { moderationLog, reportCases, reports, suspensions } from './moderation.tables';
import { inForce } from './suspensions.service';

function reasonsFor(ctx: Context, targetIds: string[]) {
  const notes = sql<string[]>`(array_remove(array_agg(${reports.note}), null))[1:5]`;
  return ctx.db
    .select({ targetId: reports.targetId, reason: reports.reason, count: count(), notes })
    .from(reports)
    .where(and(inArray(reports.targetId, targetIds), eq(reports.resolved, false)))
    .groupBy(reports.targetId, reports.reason)
    .orderBy(desc(count()), reports.reason);
}

async function historyOf(ctx: Context, memberIds: string[]) {
  const removals = await ctx.db
    .select({ memberId: moderationLog.memberId, count: count() })
    .from(moderationLog)
    .where(and(inArray(moderationLog.memberId, memberIds), eq(moderationLog.action, 'remove')))
    .groupBy(moderationLog.memberId);
  const suspended = await ctx.db
    .select()
    .from(suspensions)
    .where(and(inArray(suspensions.userId, memberIds), inForce(ctx)));
  return (id: string | null) => ({
    earlierRemovals: removals.find(({ memberId }) => memberId === id)?.count ?? 0,
    suspendedUntil: suspended.find(({ userId }) => userId === id)?.until ?? null,
  });
}

export async function readQueue(ctx: Context, query: PageQuery): Promise<Page<ReportCase>> {
  const paging = keyset([reportCases.openedAt, reportCases.targetId], query, 'asc');
  const rows = await paging.rows(ctx.db.select().from(reportCases));
  const { items: cases, nextCursor } = paging.page(rows, (row) => [row.openedAt, row.targetId]);
  const ids = cases.map(({ targetId }) => targetId);
  const [targets, reasons] = await Promise.all([forReview(ctx, ids), reasonsFor(ctx, ids)]);
  const history = await historyOf(
    ctx,
    targets.flatMap(({ authorId }) => authorId ?? []),
  );
  const bursts = await burstSizes(ctx, ids);
  const items = cases.flatMap(({ targetId, targetType, openedAt }) => {
    const target = targets.find((one) => one.id === targetId && one.targetType === targetType);
    if (!target) return [];
    const given = reasons.filter((reason) => reason.targetId === targetId);
    const notes = given.flatMap((reason) => reason.notes);
    const burstSize = bursts.get(targetId) ?? 1;
    return [{ ...target, ...history(target.authorId), openedAt, reasons: given, notes, burstSize }];
  });
  return { items, nextCursor };
}
