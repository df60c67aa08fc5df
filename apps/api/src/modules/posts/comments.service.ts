// Writing comments, under any host.
import { randomUUID } from 'node:crypto';
import type { Comment, CommentEdit, CommentInput } from '@rare/core/contract/comments';
import type { NotificationEvent } from '@rare/core/contract/notifications';
import { postErrors, type ContentStatus } from '@rare/core/contract/posts';
import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { found } from '../../db/results';
import { requireRetry } from '../../db/versions';
import { blockedWith } from '../moderation/blocks.service';
import { forgetReports } from '../moderation/reportable.service';
import { requireNotSuspended } from '../moderation/suspensions.service';
import { notify } from '../notifications/notify.service';
import { asSent, attach, releaseAttachments } from '../uploads/holders.service';
import { requireVisible, type CommentRow } from './access.service';
import { hostOf, isOpenTo, lockComment, commentsUnder, type CommentHost } from './hosts.service';
import { comments } from './posts.tables';
import { hideUnreachable } from './reachable.service';
import { commentById, commentPhotos, commentVersions, visibleComment } from './threads.service';

/** Changes comments of one locked thing, and lets its host follow. */
async function change(
  ctx: Context,
  before: CommentRow[],
  values: Partial<CommentRow>,
): Promise<void> {
  const ids = before.map(({ id }) => id);
  await ctx.db.update(comments).set(values).where(inArray(comments.id, ids));
  const after = before.map((comment) => ({ ...comment, ...values }));
  await hostOf(ctx, found(before)).changed?.(ctx, before, after);
}

/** Hides, restores or erases comments whose hosts are locked. */
export async function setCommentStatus(
  ctx: Context,
  which: SQL,
  status: ContentStatus,
): Promise<void> {
  const byHost = new Map<string, CommentRow[]>();
  const standing = and(which, ne(comments.status, 'deleted'));
  for (const comment of await ctx.db.select().from(comments).where(standing)) {
    const key = comment.host + comment.postId;
    byHost.set(key, [...(byHost.get(key) ?? []), comment]);
  }
  for (const before of byHost.values()) {
    if (status === 'deleted') {
      await change(ctx, before, { status, body: '', badge: null });
      const ids = before.map(({ id }) => id);
      await releaseAttachments(ctx, commentPhotos, ids);
    } else await change(ctx, before, { status });
    await hideUnreachable(ctx, { targetId: found(before).postId, onlyReplies: true });
  }
}

/** For a host whose things are deleted outright. Call it in that deletion's transaction. */
export async function deleteCommentsUnder(
  ctx: Context,
  host: CommentHost,
  ids: string[],
): Promise<void> {
  const deleted = await ctx.db
    .delete(comments)
    .where(and(inArray(comments.postId, ids), eq(comments.host, host.name)))
    .returning({ id: comments.id });
  const commentIds = deleted.map(({ id }) => id);
  await releaseAttachments(ctx, commentPhotos, commentIds);
  await forgetReports(ctx, 'comment', commentIds);
}

export async function createComment(
  ctx: Context,
  viewer: Viewer,
  host: CommentHost,
  postId: string,
  { id = randomUUID(), parentId, body, badge, attachments }: CommentInput,
): Promise<Comment> {
  await requireNotSuspended(ctx, viewer.id);
  await ctx.transaction(async () => {
    const thing = await host.lock(ctx, postId, viewer);
    const here = commentsUnder(host.name, postId);
    const parent = parentId
      ? await visibleComment(ctx, viewer, and(here, eq(comments.id, parentId)), 'parentId')
      : undefined;
    const content = { body, badge, parentId: parent ? (parent.parentId ?? parent.id) : null };
    const [added] = await ctx.db
      .insert(comments)
      .values({
        ...{ ...content, id, host: host.name, postId, authorId: viewer.id, createdAt: isoNow(ctx) },
        thread: parent?.thread ?? 0,
        byAuthor: thing.authorId === viewer.id,
      })
      .onConflictDoNothing()
      .returning();
    if (!added) {
      const stored = await commentById(ctx, id, and(here, eq(comments.authorId, viewer.id)));
      const sent = { ...content, attachments };
      return requireRetry({ ...stored, attachments: asSent(stored.attachments) }, sent);
    }
    if (!parent)
      await ctx.db.update(comments).set({ thread: added.seq }).where(eq(comments.id, id));
    if (attachments.length > 0)
      await attach(ctx, commentPhotos, { to: id, by: viewer.id, files: attachments });
    await host.changed?.(ctx, [], [added]);

    // A notification quotes the host and never the comment, which may be hidden later.
    const about = { targetId: postId, link: host.pathOf(postId), title: thing.headline };
    const spared = [viewer.id, ...(await blockedWith(ctx, viewer.id))];
    const tell = async (userId: string | null, event: NotificationEvent): Promise<void> => {
      if (userId === null || spared.includes(userId)) return;
      spared.push(userId);
      const reader = { ...viewer, id: userId, role: 'member' as const };
      if (await isOpenTo(ctx, reader, host, postId))
        await notify(ctx, [userId], { ...about, event, details: { commentId: id } });
    };
    await tell(parent?.authorId ?? null, host.replyEvent);
    await tell(thing.authorId, 'postReplied');
    ctx.realtime.emit([`${host.name}:${postId}`], 'comment:new', { postId, commentId: id });
  });
  return commentById(ctx, id);
}

export async function editComment(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { version, ...sent }: CommentEdit,
): Promise<Comment> {
  await requireNotSuspended(ctx, viewer.id);
  await ctx.transaction(async () => {
    const comment = await lockComment(ctx, id, eq(comments.authorId, viewer.id));
    requireVisible(comment);
    if (!(await isOpenTo(ctx, viewer, hostOf(ctx, comment), comment.postId)))
      throw postErrors.thread_closed();
    const stored = await commentById(ctx, id);
    const comparable = { body: stored.body, attachments: asSent(stored.attachments) };
    if (!commentVersions.isChange(comparable, sent, version)) return;
    if (sent.attachments)
      await attach(ctx, commentPhotos, { to: id, by: viewer.id, files: sent.attachments });
    await change(ctx, [comment], { body: sent.body, editedAt: isoNow(ctx) });
  });
  return commentById(ctx, id);
}

export async function deleteComment(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  await ctx.transaction(async () => {
    await lockComment(ctx, id, eq(comments.authorId, viewer.id));
    await setCommentStatus(ctx, eq(comments.id, id), 'deleted');
  });
}
