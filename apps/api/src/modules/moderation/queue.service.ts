import { isDeepStrictEqual } from 'node:util';
import type { ReportCase, Reviewed } from '@rare/core/contract/moderation';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { keyset } from '../../db/keyset';
import { shareViewsByIds } from '../shares/shares.service';
import { burstSizes } from './bursts.service';
import {
  moderationLog,
  reportCases,
  reports,
  suspensions,
  type Wording,
} from './moderation.tables';
import { forReview } from './reportable.service';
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

function wordingNow({ targetType, title, body, images, shareId }: Reviewed): Wording {
  const imageIds = images.map(({ id }) => id);
  // A comment's title is that of what it is under.
  return { title: targetType === 'post' ? title : null, body, imageIds, shareId };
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
  const allWordings = [...cases.flatMap(({ wordings }) => wordings), ...targets];
  const shares = await shareViewsByIds(
    ctx,
    allWordings.map(({ shareId }) => shareId),
  );
  const items = cases.flatMap(({ targetId, targetType, openedAt, wordings }) => {
    const target = targets.find((one) => one.id === targetId && one.targetType === targetType);
    if (!target) return [];
    const given = reasons.filter((reason) => reason.targetId === targetId);
    const notes = given.flatMap((reason) => reason.notes);
    const burstSize = bursts.get(targetId) ?? 1;
    const current = wordingNow(target);
    const shown = ({ imageIds, shareId, ...text }: Wording, reported: boolean) => {
      const images = target.images.filter(({ id }) => imageIds.includes(id));
      const share = shares.get(shareId ?? '') ?? null;
      return { ...text, images, share, reported, imagesGone: imageIds.length - images.length };
    };
    const [first = current, ...more] = wordings;
    const editedSince =
      target.status !== 'deleted' && !isDeepStrictEqual(more.at(-1) ?? first, current);
    const later = more.map((wording) => shown(wording, true));
    return {
      ...{ ...target, ...shown(first, true), ...history(target.authorId) },
      ...{ openedAt, reasons: given, notes, burstSize },
      title: first.title ?? target.title,
      later: editedSince ? [...later, shown(current, false)] : later,
    };
  });
  return { items, nextCursor };
}
