import { isDeepStrictEqual } from 'node:util';
import { errors } from '@rare/core/contract/errors';
import { moderationErrors, REPORTS_TO_HIDE } from '@rare/core/contract/moderation';
import type { DecisionInput, ReportInput, ReportReceipt } from '@rare/core/contract/moderation';
import type { Target } from '@rare/core/contract/moderation';
import { and, eq, type SQL } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { found } from '../../db/results';
import { requireVersion } from '../../db/versions';
import { notify } from '../notifications/notify.service';
import { withdrawFromAll } from '../notifications/revising.service';
import { moderationLogAbout, eraseNotesAbout, logModeration, type Act } from './log.service';
import { blocks, reportCases, reports } from './moderation.tables';
import { holdTarget, type HeldTarget } from './reportable.service';
import { suspend, suspensionOf } from './suspensions.service';

const OUTCOMES = {
  hide: { status: 'hidden', event: 'contentHidden' },
  restore: { status: 'visible', event: 'contentRestored' },
  remove: { status: 'deleted', event: 'contentRemoved' },
} as const;

/** Besides the first. With no limit, an author and one reporter could fill the disk with a case. */
const LATER_WORDINGS = 9;

export const aboutTarget = (
  table: typeof reports | typeof reportCases,
  { targetType, targetId }: Target,
): SQL | undefined => and(eq(table.targetId, targetId), eq(table.targetType, targetType));

export const logFieldsOf = ({ authorId, targetType, postId }: HeldTarget): Omit<Act, 'action'> => ({
  memberId: authorId,
  targetType,
  postId,
});

/** The author is told where it was, and neither what it said nor who reported it. */
export async function applyDecision(
  ctx: Context,
  held: HeldTarget,
  action: keyof typeof OUTCOMES,
): Promise<void> {
  const { status, event } = OUTCOMES[action];
  await withdrawFromAll(ctx, 'decision', [held.targetId]);
  await held.setStatus(status);
  if (held.authorId === null) return;
  await notify(ctx, [held.authorId], {
    ...held.place,
    ...(action === 'remove' && { link: '/community/guidelines' }),
    event,
    targetId: held.targetId,
    details: { targetType: held.targetType },
  });
}

/** Puts today's wording before the editors. False if they have it already. */
async function addToCase(ctx: Context, held: HeldTarget): Promise<boolean> {
  const { targetType, targetId, postId, authorId, wording } = held;
  const [open] = await ctx.db.select().from(reportCases).where(aboutTarget(reportCases, held));
  if (open?.wordings.some((kept) => isDeepStrictEqual(kept, wording))) return false;
  const all = [...(open?.wordings ?? []), wording];
  const wordings = [...all.slice(0, 1), ...all.slice(1).slice(-LATER_WORDINGS)];
  const set = { postId, authorId, wordings };
  await ctx.db
    .insert(reportCases)
    .values({ ...set, targetType, targetId, openedAt: isoNow(ctx) })
    .onConflictDoUpdate({ target: [reportCases.targetId, reportCases.targetType], set });
  return true;
}

export function report(ctx: Context, viewer: Viewer, input: ReportInput): Promise<ReportReceipt> {
  return ctx.transaction(async () => {
    const held = await holdTarget(ctx, input, viewer);
    if (held.status === 'deleted') throw errors.not_found();
    if (held.authorId === viewer.id) throw moderationErrors.own_content();
    const own = and(aboutTarget(reports, input), eq(reports.reporterId, viewer.id));
    const [earlier] = await ctx.db.select().from(reports).where(own);
    if (earlier?.resolved && earlier.judgedEdit === held.editedAt)
      return { id: earlier.id, repeated: true };
    const isNewWording = await addToCase(ctx, held);
    if (earlier && !earlier.resolved) return { id: earlier.id, repeated: !isNewWording };

    const set = { ...input, resolved: false, createdAt: isoNow(ctx) };
    const { id } = found(
      await ctx.db
        .insert(reports)
        .values({ ...set, reporterId: viewer.id })
        .onConflictDoUpdate({
          target: [reports.targetId, reports.targetType, reports.reporterId],
          set,
        })
        .returning({ id: reports.id }),
    );
    const unresolved = and(aboutTarget(reports, input), eq(reports.resolved, false));
    if (
      held.status === 'visible' &&
      (await ctx.db.$count(reports, unresolved)) >= REPORTS_TO_HIDE
    ) {
      await applyDecision(ctx, held, 'hide');
      await logModeration(ctx, { ...logFieldsOf(held), action: 'hide' });
    }
    return { id, repeated: false };
  });
}

/** Restoring what was never hidden, or deciding on what is already gone, dismisses its reports. */
export function decide(ctx: Context, editor: Viewer, input: DecisionInput): Promise<void> {
  return ctx.transaction(async () => {
    const held = await holdTarget(ctx, input);
    const closed = await ctx.db
      .delete(reportCases)
      .where(aboutTarget(reportCases, input))
      .returning();
    const changes = held.status !== 'deleted' && held.status !== OUTCOMES[input.action].status;
    if (changes || closed.length > 0) {
      requireVersion(held, input.version);
      await ctx.db
        .update(reports)
        .set({ resolved: true, judgedEdit: held.editedAt })
        .where(aboutTarget(reports, input));
      if (changes) await applyDecision(ctx, held, input.action);
      const action = changes ? input.action : 'dismiss';
      await logModeration(ctx, {
        ...logFieldsOf(held),
        action,
        editorId: editor.id,
        note: input.note,
      });
    }
    if (input.suspension && held.authorId !== null)
      await suspend(ctx, editor, held.authorId, input.suspension);
  });
}

/** The cases stay, with no copy of what the member wrote. An introduction goes with its account. */
export async function eraseSafety(ctx: Context, userId: string): Promise<void> {
  const theirs = eq(reportCases.authorId, userId);
  await ctx.db.delete(reportCases).where(and(theirs, eq(reportCases.targetType, 'introduction')));
  await ctx.db.update(reportCases).set({ wordings: [] }).where(theirs);
  await eraseNotesAbout(ctx, userId);
}

export async function exportSafety(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  return {
    reports: await ctx.db.select().from(reports).where(eq(reports.reporterId, userId)),
    blocks: await ctx.db.select().from(blocks).where(eq(blocks.blockerId, userId)),
    suspension: await suspensionOf(ctx, userId),
    moderation: await moderationLogAbout(ctx, userId),
  };
}
