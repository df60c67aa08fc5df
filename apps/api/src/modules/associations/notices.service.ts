import { randomUUID } from 'node:crypto';
import { associationErrors, type Host } from '@rare/core/contract/associations';
import { noticeErrors } from '@rare/core/contract/notices';
import type { newNotice, Notice, noticeInput, NoticeSummary } from '@rare/core/contract/notices';
import type { Page, PageQuery } from '@rare/core/contract/page';
import type { Attachment } from '@rare/core/contract/uploads';
import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { isAlreadyStored, requireRetry, versionsOver } from '../../db/versions';
import { requireNeverDeleted } from '../../services/journal';
import { retitleNotifications, withdrawFromAll } from '../notifications/revising.service';
import { deleteCommentsUnder } from '../posts/comments.service';
import { asSent, attach, attachmentsOf, releaseAttachments } from '../uploads/holders.service';
import { rowOf, type Holder } from '../uploads/holders.service';
import {
  emitAssociationChanged,
  isCurrent,
  findAssociationWithRole,
  requireManager,
  requireMember,
} from './access.service';
import { memberships, notices, noticeSupports } from './associations.tables';
import { defineMemberBroadcast } from './broadcast.service';
import { noticeHost } from './notice-comments.service';

export const noticeBroadcast = defineMemberBroadcast('notify-of-notice', notices);

const versions = versionsOver('title', 'body', 'membersOnly', 'pinned', 'campaign', 'attachments');

export const noticeFiles: Holder = {
  name: 'notice',
  takesPdfs: true,
  outlivesUploader: true,
  exists: rowOf(notices),
  async mayOpen(ctx, viewer, id) {
    const { associationId, membersOnly } = await noticeRow(ctx, id);
    const { myRole } = await findAssociationWithRole(ctx, viewer, associationId);
    return !membersOnly || myRole !== null;
  },
};

async function noticeRow(
  ctx: Context,
  id: string,
  lock = false,
): Promise<typeof notices.$inferSelect> {
  const query = ctx.db.select().from(notices).where(eq(notices.id, id));
  return found(await (lock ? query.for('no key update') : query));
}

async function filesOf(ctx: Context, id: string): Promise<Attachment[]> {
  const files = attachmentsOf(noticeFiles, notices.id);
  return found(await ctx.db.select({ files }).from(notices).where(eq(notices.id, id))).files;
}

/** A notice in the form in which it is sent, to compare a save with. */
async function asSaved(ctx: Context, id: string) {
  const row = await noticeRow(ctx, id, true);
  return { ...row, attachments: asSent(await filesOf(ctx, id)) };
}

const supportBy = (viewer: Viewer, noticeId: string): SQL | undefined =>
  and(eq(noticeSupports.noticeId, noticeId), eq(noticeSupports.userId, viewer.id));

export async function listNotices(
  ctx: Context,
  viewer: Viewer | null,
  associationId: string,
  query: PageQuery,
): Promise<Page<NoticeSummary>> {
  const { myRole } = await findAssociationWithRole(ctx, viewer, associationId);
  const { body, ...summary } = getTableColumns(notices);
  const paging = keyset([notices.pinned, notices.publishedAt, notices.id], query);
  const readable = myRole ? undefined : eq(notices.membersOnly, false);
  const rows = await paging.rows(
    ctx.db.select(summary).from(notices),
    eq(notices.associationId, associationId),
    readable,
  );
  return paging.page(rows, (row) => [row.pinned, row.publishedAt, row.id]);
}

export async function getNotice(ctx: Context, viewer: Viewer | null, id: string): Promise<Notice> {
  const row = await noticeRow(ctx, id);
  const association = await findAssociationWithRole(ctx, viewer, row.associationId);
  if (row.membersOnly && !association.myRole) throw associationErrors.join_required();
  const supports = viewer ? await ctx.db.$count(noticeSupports, supportBy(viewer, id)) : 0;
  const attachments = await filesOf(ctx, id);
  const stamped = versions.stamp({ ...row, attachments: asSent(attachments) });
  return { ...stamped, attachments, association, supported: supports > 0 };
}

/** Open to all, so that the link to a members-only notice can say where to join. */
export async function associationOfNotice(
  ctx: Context,
  viewer: Viewer | null,
  id: string,
): Promise<Host> {
  return findAssociationWithRole(ctx, viewer, (await noticeRow(ctx, id)).associationId);
}

export function publishNotice(
  ctx: Context,
  viewer: Viewer,
  associationId: string,
  { id = randomUUID(), attachments = [], ...input }: z.output<typeof newNotice>,
): Promise<Notice> {
  return ctx.transaction(async () => {
    const sender = await requireManager(ctx, viewer, associationId);
    const [created] = await ctx.db
      .insert(notices)
      .values({ ...input, id, associationId, publishedAt: isoNow(ctx) })
      .onConflictDoNothing()
      .returning({ id: notices.id });
    if (!created) {
      requireRetry(await asSaved(ctx, id), { ...input, attachments, associationId });
      return getNotice(ctx, viewer, id);
    }
    await requireNeverDeleted(ctx, notices, id);
    await attach(ctx, noticeFiles, { to: id, by: viewer.id, files: attachments });
    const about = { targetId: id, link: `/notices/${id}`, title: input.title };
    await noticeBroadcast.notify(ctx, sender, { ...about, event: 'noticePublished' });
    return getNotice(ctx, viewer, id);
  });
}

export function editNotice(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { version, ...sent }: z.output<typeof noticeInput>,
): Promise<Notice> {
  return ctx.transaction(async () => {
    const before = await asSaved(ctx, id);
    await requireManager(ctx, viewer, before.associationId);
    if (!versions.isChange(before, sent, version)) return getNotice(ctx, viewer, id);
    const { attachments, ...input } = sent;
    if (attachments) await attach(ctx, noticeFiles, { to: id, by: viewer.id, files: attachments });
    const reworded = !isAlreadyStored(before, {
      title: input.title,
      body: input.body,
      attachments,
    });
    await ctx.db
      .update(notices)
      .set({ ...input, editedAt: reworded ? isoNow(ctx) : before.editedAt })
      .where(eq(notices.id, id));
    if (input.membersOnly && !before.membersOnly) {
      // Those who have left since it was published would go on reading its title.
      const members = ctx.db
        .select({ userId: memberships.userId })
        .from(memberships)
        .where(and(eq(memberships.associationId, before.associationId), isCurrent));
      await withdrawFromAll(ctx, 'notice', [id], members);
    }
    await retitleNotifications(ctx, 'notice', [{ id, title: input.title }]);
    emitAssociationChanged(ctx, before.associationId);
    return getNotice(ctx, viewer, id);
  });
}

export function removeNotice(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  return ctx.transaction(async () => {
    const { associationId } = await noticeRow(ctx, id);
    await requireManager(ctx, viewer, associationId);
    await ctx.db.delete(notices).where(eq(notices.id, id));
    await deleteCommentsUnder(ctx, noticeHost, [id]);
    await releaseAttachments(ctx, noticeFiles, [id]);
    await withdrawFromAll(ctx, 'notice', [id]);
    emitAssociationChanged(ctx, associationId);
  });
}

async function countSupport(ctx: Context, rows: { noticeId: string }[], by: 1 | -1): Promise<void> {
  const ids = rows.map(({ noticeId }) => noticeId);
  await ctx.db
    .update(notices)
    .set({ supportCount: sql`${notices.supportCount} + ${by}` })
    .where(inArray(notices.id, ids));
}

export function setSupport(
  ctx: Context,
  viewer: Viewer,
  id: string,
  supported: boolean,
): Promise<Notice> {
  return ctx.transaction(async () => {
    const { associationId, campaign } = await noticeRow(ctx, id);
    if (supported) {
      await requireMember(ctx, viewer, associationId);
      if (!campaign) throw noticeErrors.not_a_campaign();
    }
    const row = { noticeId: id, userId: viewer.id, createdAt: isoNow(ctx) };
    const changed = supported
      ? await ctx.db.insert(noticeSupports).values(row).onConflictDoNothing().returning()
      : await ctx.db.delete(noticeSupports).where(supportBy(viewer, id)).returning();
    await countSupport(ctx, changed, supported ? 1 : -1);
    return getNotice(ctx, viewer, id);
  });
}

function supportsIn(ctx: Context, viewer: Viewer, associationId: string): SQL | undefined {
  const its = ctx.db
    .select({ id: notices.id })
    .from(notices)
    .where(eq(notices.associationId, associationId));
  return and(eq(noticeSupports.userId, viewer.id), inArray(noticeSupports.noticeId, its));
}

export function countSupported(ctx: Context, viewer: Viewer, id: string): Promise<number> {
  return ctx.db.$count(noticeSupports, supportsIn(ctx, viewer, id));
}

/**
 * For a former member, who cannot open a members-only campaign. The end of a membership does not
 * do this itself: a manager could then remove someone and learn from the count whom it included.
 */
export function withdrawSupport(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  return ctx.transaction(async () => {
    const mine = supportsIn(ctx, viewer, id);
    await countSupport(ctx, await ctx.db.delete(noticeSupports).where(mine).returning(), -1);
  });
}

export function exportSupports(ctx: Context, userId: string): Promise<object[]> {
  return ctx.db
    .select({ noticeId: notices.id, title: notices.title, createdAt: noticeSupports.createdAt })
    .from(noticeSupports)
    .innerJoin(notices, eq(notices.id, noticeSupports.noticeId))
    .where(eq(noticeSupports.userId, userId));
}

export async function eraseSupports(ctx: Context, userId: string): Promise<void> {
  const mine = eq(noticeSupports.userId, userId);
  await countSupport(ctx, await ctx.db.delete(noticeSupports).where(mine).returning(), -1);
}
