// What comments mean for a post: its counts, its search entries, its followers, its accepted answer.
import { errors } from '@rare/core/contract/errors';
import { and, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';
import { found } from '../../db/results';
import { diseasesByIds } from '../diseases/diseases.service';
import { notBlocked } from '../moderation/blocks.service';
import { notify } from '../notifications/notify.service';
import { withdrawFromAll, type Titles } from '../notifications/revising.service';
import { emitPostChanged, lockPost, openable, readable, requireVisible } from './access.service';
import type { CommentRow, PostRow } from './access.service';
import { headlineOf } from './cards.service';
import { notifyFollowers } from './following.service';
import { commentsUnder, type CommentHost } from './hosts.service';
import { comments, posts } from './posts.tables';
import { addTerms, removeTerms } from './terms.service';
import { visibleComment } from './threads.service';

export async function placeOf(ctx: Context, { diseaseId }: PostRow): Promise<Titles> {
  const { nameKo, nameEn } = found(await diseasesByIds(ctx, [diseaseId]));
  return { title: nameKo || nameEn, titleEn: nameEn };
}

async function withdrawAcceptance(ctx: Context, postId: string): Promise<void> {
  await ctx.db.update(posts).set({ acceptedCommentId: null }).where(eq(posts.id, postId));
  await ctx.db
    .update(comments)
    .set({ thread: sql`-${comments.thread}` })
    .where(and(commentsUnder('post', postId), lt(comments.thread, 0)));
  await withdrawFromAll(ctx, 'acceptance', [postId]);
}

async function recount(
  ctx: Context,
  postId: string,
  before: CommentRow[],
  after: CommentRow[],
): Promise<PostRow> {
  const gained = (counts: (comment: CommentRow) => boolean): number => {
    const among = (rows: CommentRow[]): number =>
      rows.filter((row) => row.status === 'visible' && counts(row)).length;
    return among(after) - among(before);
  };
  const counted = await ctx.db
    .update(posts)
    .set({
      commentCount: sql`${posts.commentCount} + ${gained(() => true)}`,
      answerCount: sql`${posts.answerCount} + ${gained(({ byAuthor }) => !byAuthor)}`,
    })
    .where(eq(posts.id, postId))
    .returning();
  return found(counted);
}

async function followChange(
  ctx: Context,
  before: CommentRow[],
  after: CommentRow[],
): Promise<void> {
  const post = await recount(ctx, found(after).postId, before, after);
  await removeTerms(ctx, post, before);
  await addTerms(ctx, post, after);
  if (after.some(({ id, status }) => id === post.acceptedCommentId && status === 'deleted'))
    await withdrawAcceptance(ctx, post.id);
  const comment = found(after);
  const isAnswer = comment.parentId === null && !(comment.byAuthor && post.kind === 'question');
  if (before.length > 0) emitPostChanged(ctx, [post.id]);
  else if (isAnswer) await notifyFollowers(ctx, 'followedAnswered', comment);
}

export const postHost: CommentHost = {
  name: 'post',
  replyEvent: 'commentReplied',
  pathOf: (id) => `/posts/${id}`,
  opensTo: (viewer, id) =>
    sql`exists (select from ${posts} where ${posts.id} = ${id} and ${openable(viewer)})`,
  async lock(ctx, id, writer) {
    const reachable = writer && and(readable(writer, posts), notBlocked(writer.id, posts.authorId));
    const post = await lockPost(ctx, id, reachable);
    if (writer) requireVisible(post);
    return { authorId: post.authorId, headline: headlineOf(post), place: await placeOf(ctx, post) };
  },
  async headlines(ctx, ids, viewer) {
    const rows = await ctx.db
      .select({ id: posts.id, title: posts.title, body: posts.body })
      .from(posts)
      .where(and(inArray(posts.id, ids), viewer && readable(viewer, posts)));
    return new Map(rows.map((post) => [post.id, headlineOf(post)]));
  },
  changed: followChange,
};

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
    await withdrawAcceptance(ctx, postId);
    emitPostChanged(ctx, [postId]);
    if (commentId === null) return;
    const inPost = commentsUnder('post', postId);
    const isAnswer = and(inPost, eq(comments.id, commentId), isNull(comments.parentId));
    const answer = await visibleComment(ctx, viewer, isAnswer, 'commentId');
    await ctx.db.update(posts).set({ acceptedCommentId: commentId }).where(eq(posts.id, postId));
    await ctx.db
      .update(comments)
      .set({ thread: -answer.thread })
      .where(and(inPost, eq(comments.thread, answer.thread)));
    await notifyFollowers(ctx, 'followedAccepted', answer);
    if (answer.authorId === null || answer.authorId === viewer.id) return;
    await notify(ctx, [answer.authorId], {
      event: 'answerAccepted',
      targetId: postId,
      link: postHost.pathOf(postId),
      title: headlineOf(post),
      details: { commentId },
    });
  });
}
