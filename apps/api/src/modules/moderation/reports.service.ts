import { errors } from '@rare/core/contract/errors';
import { moderationErrors, REPORTS_TO_HIDE } from '@rare/core/contract/moderation';
import type { DecisionInput, ReportInput, Target } from '@rare/core/contract/moderation';
import { and, eq, type SQL } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { found } from '../../db/results';
import { requireVersion } from '../../db/versions';
import { diseasesByIds } from '../diseases/diseases.service';
import { notify } from '../notifications/notify.service';
import { setPinned } from '../posts/boards.service';
import { holdTarget, setStatus, type Held } from '../posts/review.service';
import { actsAbout, record, type Act } from './log.service';
import { blocks, reportCases, reports } from './moderation.tables';
import { suspensionOf } from './suspensions.service';

const OUTCOMES = {
  hide: { status: 'hidden', event: 'contentHidden' },
  restore: { status: 'visible', event: 'contentRestored' },
  remove: { status: 'deleted', event: 'contentRemoved' },
} as const;

export const about = (
  table: typeof reports | typeof reportCases,
  { targetType, targetId }: Target,
): SQL | undefined => and(eq(table.targetId, targetId), eq(table.targetType, targetType));

export const subjectOf = ({ authorId, targetType, post }: Held): Omit<Act, 'action'> => ({
  memberId: authorId,
  targetType,
  postId: post.id,
});

/** The author is told where it was, and neither what it said nor who reported it. */
export async function carryOut(
  ctx: Context,
  held: Held,
  action: keyof typeof OUTCOMES,
): Promise<void> {
  const { status, event } = OUTCOMES[action];
  await setStatus(ctx, held, status);
  if (held.authorId === null) return;
  const { nameKo, nameEn } = found(await diseasesByIds(ctx, [held.post.diseaseId]));
  await notify(ctx, [held.authorId], {
    event,
    targetId: held.targetId,
    link: action === 'remove' ? '/community/guidelines' : `/posts/${held.post.id}`,
    title: nameKo || nameEn,
    titleEn: nameEn,
    details: { targetType: held.targetType },
  });
}

export function report(ctx: Context, viewer: Viewer, input: ReportInput): Promise<{ id: string }> {
  return ctx.transaction(async () => {
    const held = await holdTarget(ctx, input);
    if (held.status === 'deleted') throw errors.not_found();
    if (held.authorId === viewer.id) throw moderationErrors.own_content();
    const now = isoNow(ctx);
    const [added] = await ctx.db
      .insert(reports)
      .values({ ...input, reporterId: viewer.id, createdAt: now })
      .onConflictDoNothing()
      .returning({ id: reports.id });
    if (!added) {
      const earlier = and(about(reports, input), eq(reports.reporterId, viewer.id));
      return found(await ctx.db.select({ id: reports.id }).from(reports).where(earlier));
    }
    const { targetType, targetId } = input;
    await ctx.db
      .insert(reportCases)
      .values({ targetType, targetId, openedAt: now })
      .onConflictDoNothing();
    const unresolved = and(about(reports, input), eq(reports.resolved, false));
    if (
      held.status === 'visible' &&
      (await ctx.db.$count(reports, unresolved)) >= REPORTS_TO_HIDE
    ) {
      await carryOut(ctx, held, 'hide');
      await record(ctx, { ...subjectOf(held), action: 'hide' });
    }
    return added;
  });
}

/** Restoring what was never hidden, or deciding on what is already gone, dismisses its reports. */
export function decide(ctx: Context, editor: Viewer, input: DecisionInput): Promise<void> {
  return ctx.transaction(async () => {
    const held = await holdTarget(ctx, input);
    await ctx.db.update(reports).set({ resolved: true }).where(about(reports, input));
    const closed = await ctx.db.delete(reportCases).where(about(reportCases, input)).returning();
    const changes = held.status !== 'deleted' && held.status !== OUTCOMES[input.action].status;
    if (!changes && closed.length === 0) return;
    requireVersion(held, input.version);
    if (changes) await carryOut(ctx, held, input.action);
    const action = changes ? input.action : 'dismiss';
    await record(ctx, { ...subjectOf(held), action, editorId: editor.id, note: input.note });
  });
}

export function pin(ctx: Context, editor: Viewer, postId: string, pinned: boolean): Promise<void> {
  return ctx.transaction(async () => {
    const post = await setPinned(ctx, postId, pinned);
    if (!post) return;
    const who = { editorId: editor.id, memberId: post.authorId };
    await record(ctx, { ...who, action: pinned ? 'pin' : 'unpin', targetType: 'post', postId });
  });
}

export async function exportSafety(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  return {
    reports: await ctx.db.select().from(reports).where(eq(reports.reporterId, userId)),
    blocks: await ctx.db.select().from(blocks).where(eq(blocks.blockerId, userId)),
    suspension: await suspensionOf(ctx, userId),
    moderation: await actsAbout(ctx, userId),
  };
}
