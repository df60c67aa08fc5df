import { randomUUID } from 'node:crypto';
import type { Comment, CommentEdit, CommentInput } from '@rare/core/contract/comments';
import { errors } from '@rare/core/contract/errors';
import type { NotificationEvent } from '@rare/core/contract/notifications';
import type { ContentStatus } from '@rare/core/contract/posts';
import { and, eq, inArray, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { found } from '../../db/results';
import { requireRetry } from '../../db/versions';
import { notBlocked } from '../moderation/blocks.service';
import { requireNotSuspended } from '../moderation/suspensions.service';
import { notify } from '../notifications/notify.service';
import { announceChange, lockComment, lockPost, readable, requireVisible } from './access.service';
import type { PostRow } from './access.service';
import { headlineOf } from './cards.service';
import { comments, posts } from './posts.tables';
import { commentVersions, commentById } from './threads.service';

/** Adds the visible ones among these comments to their posts' counts, or takes them off. */
async function count(ctx: Context, which: SQL, sign: 1 | -1): Promise<void> {
  await ctx.db.execute(sql`
    update ${posts} set
      comment_count = comment_count + ${sign} * counted.comments,
      answer_count = answer_count + ${sign} * counted.answers
    from (
      select post_id, count(*) as comments, count(*) filter (where not by_author) as answers
      from ${comments} where ${which} and status = 'visible' group by post_id
    ) counted
    where posts.id = counted.post_id`);
}

async function withdrawAcceptance(ctx: Context, ofPosts: SQL): Promise<void> {
  const changed = await ctx.db
    .update(posts)
    .set({ acceptedCommentId: null })
    .where(ofPosts)
    .returning({ id: posts.id });
  const postIds = changed.map(({ id }) => id);
  await ctx.db
    .update(comments)
    .set({ thread: sql`-${comments.thread}` })
    .where(and(inArray(comments.postId, postIds), lt(comments.thread, 0)));
}

/** Hides, restores or erases comments whose posts are locked, and keeps those posts true. */
export async function setCommentStatus(
  ctx: Context,
  which: SQL,
  status: ContentStatus,
): Promise<void> {
  await count(ctx, which, -1);
  const changed = await ctx.db
    .update(comments)
    .set(status === 'deleted' ? { status, body: '', badge: null } : { status })
    .where(and(which, ne(comments.status, 'deleted')))
    .returning({ postId: comments.postId });
  await count(ctx, which, 1);
  if (status === 'deleted') {
    const answers = sql`select post_id, id from ${comments} where ${which}`;
    await withdrawAcceptance(ctx, sql`(${posts.id}, ${posts.acceptedCommentId}) in (${answers})`);
  }
  announceChange(ctx, [...new Set(changed.map(({ postId }) => postId))]);
}

/** The notification quotes the post and never the comment, which may be hidden later. */
async function notifyAuthor(
  ctx: Context,
  viewer: Viewer,
  userId: string | null,
  event: NotificationEvent,
  post: PostRow,
): Promise<void> {
  if (userId === null || userId === viewer.id) return;
  const link = `/posts/${post.id}`;
  await notify(ctx, [userId], { event, targetId: post.id, link, title: headlineOf(post) });
}

async function visibleComment(ctx: Context, viewer: Viewer, where: SQL | undefined, field: string) {
  const shown = and(eq(comments.status, 'visible'), notBlocked(viewer.id, comments.authorId));
  const [comment] = await ctx.db.select().from(comments).where(and(where, shown));
  if (!comment) throw errors.invalid_input({ [field]: 'comment_gone' });
  return comment;
}

export async function createComment(
  ctx: Context,
  viewer: Viewer,
  postId: string,
  { id = randomUUID(), parentId, body, badge }: CommentInput,
): Promise<Comment> {
  await requireNotSuspended(ctx, viewer.id);
  await ctx.transaction(async () => {
    const reachable = and(readable(viewer, posts), notBlocked(viewer.id, posts.authorId));
    const post = await lockPost(ctx, postId, reachable);
    requireVisible(post);
    const inPost = eq(comments.postId, postId);
    const parent = parentId
      ? await visibleComment(ctx, viewer, and(inPost, eq(comments.id, parentId)), 'parentId')
      : undefined;
    const content = { body, badge, parentId: parent ? (parent.parentId ?? parent.id) : null };
    const [added] = await ctx.db
      .insert(comments)
      .values({
        ...{ ...content, id, postId, authorId: viewer.id, createdAt: isoNow(ctx) },
        thread: parent?.thread ?? 0,
        byAuthor: post.authorId === viewer.id,
      })
      .onConflictDoNothing()
      .returning({ seq: comments.seq });
    const it = eq(comments.id, id);
    if (!added) {
      const own = and(it, inPost, eq(comments.authorId, viewer.id));
      return requireRetry(found(await ctx.db.select().from(comments).where(own)), content);
    }
    if (!parent) await ctx.db.update(comments).set({ thread: added.seq }).where(it);
    await count(ctx, it, 1);
    if (parent) await notifyAuthor(ctx, viewer, parent.authorId, 'commentReplied', post);
    if (parent?.authorId !== post.authorId)
      await notifyAuthor(ctx, viewer, post.authorId, 'postReplied', post);
    ctx.realtime.emit([`post:${postId}`], 'comment:new', { postId, commentId: id });
  });
  return commentById(ctx, id);
}

export async function editComment(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { body, version }: CommentEdit,
): Promise<Comment> {
  await requireNotSuspended(ctx, viewer.id);
  await ctx.transaction(async () => {
    const comment = await lockComment(ctx, id, eq(comments.authorId, viewer.id));
    requireVisible(comment);
    if (!commentVersions.isChange(comment, { body }, version)) return;
    await ctx.db
      .update(comments)
      .set({ body, editedAt: isoNow(ctx) })
      .where(eq(comments.id, id));
    announceChange(ctx, [comment.postId]);
  });
  return commentById(ctx, id);
}

export async function deleteComment(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  await ctx.transaction(async () => {
    await lockComment(ctx, id, eq(comments.authorId, viewer.id));
    await setCommentStatus(ctx, eq(comments.id, id), 'deleted');
  });
}

export async function acceptAnswer(
  ctx: Context,
  viewer: Viewer,
  postId: string,
  commentId: string | null,
): Promise<void> {
  await ctx.transaction(async () => {
    const post = await lockPost(ctx, postId, readable(viewer, posts));
    if (post.authorId !== viewer.id || post.kind !== 'question') throw errors.forbidden();
    requireVisible(post);
    if (post.acceptedCommentId === commentId) return;
    await withdrawAcceptance(ctx, eq(posts.id, postId));
    announceChange(ctx, [postId]);
    if (commentId === null) return;
    const inPost = eq(comments.postId, postId);
    const isAnswer = and(inPost, eq(comments.id, commentId), isNull(comments.parentId));
    const { thread, authorId } = await visibleComment(ctx, viewer, isAnswer, 'commentId');
    await ctx.db.update(posts).set({ acceptedCommentId: commentId }).where(eq(posts.id, postId));
    await ctx.db
      .update(comments)
      .set({ thread: -thread })
      .where(and(inPost, eq(comments.thread, thread)));
    await notifyAuthor(ctx, viewer, authorId, 'answerAccepted', post);
  });
}
