import type { Reviewed, Target } from '@rare/core/contract/moderation';
import type { ContentStatus } from '@rare/core/contract/posts';
import { eq, getTableColumns, inArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { recheckListeners } from '../../services/rooms';
import { nicknameOf } from '../accounts/accounts.service';
import { withdrawFromAll } from '../notifications/revising.service';
import { announceChange, lockComment, lockPost, type PostRow } from './access.service';
import { postVersions, headlineOf } from './cards.service';
import { setCommentStatus } from './comments.service';
import { erasePosts } from './posts.service';
import { comments, posts } from './posts.tables';
import { commentVersions } from './threads.service';

/** A locked post or comment, as moderation handles either. */
export interface Held extends Target {
  authorId: string | null;
  status: ContentStatus;
  version: number;
  /** Itself, or the post that it is under. */
  post: PostRow;
}

export async function holdTarget(ctx: Context, { targetType, targetId }: Target): Promise<Held> {
  const comment = targetType === 'comment' ? await lockComment(ctx, targetId) : undefined;
  const post = await lockPost(ctx, comment?.postId ?? targetId);
  const { authorId, status, version } = comment
    ? commentVersions.stamp(comment)
    : postVersions.stamp(post);
  return { targetType, targetId, authorId, status, version, post };
}

export async function setStatus(ctx: Context, held: Held, status: ContentStatus): Promise<void> {
  const { targetType, targetId, post } = held;
  await withdrawFromAll(ctx, 'writing', [targetId]);
  if (targetType === 'comment') return setCommentStatus(ctx, eq(comments.id, targetId), status);
  if (status === 'deleted') return erasePosts(ctx, [post]);
  await ctx.db.update(posts).set({ status }).where(eq(posts.id, targetId));
  announceChange(ctx, [targetId]);
  recheckListeners(ctx, [`post:${targetId}`]);
}

/** The posts and comments with these ids, hidden ones too, with what they were said about. */
export async function forReview(ctx: Context, ids: string[]): Promise<Reviewed[]> {
  const parents = alias(comments, 'parents');
  const postRows = await ctx.db
    .select({ ...getTableColumns(posts), nickname: nicknameOf(posts.authorId) })
    .from(posts)
    .where(inArray(posts.id, ids));
  const commentRows = await ctx.db
    .select({
      ...getTableColumns(comments),
      nickname: nicknameOf(comments.authorId),
      post: { body: posts.body, title: posts.title },
      parentBody: parents.body,
    })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .leftJoin(parents, eq(parents.id, comments.parentId))
    .where(inArray(comments.id, ids));
  return [
    ...postRows.map((post): Reviewed => ({
      ...postVersions.stamp(post),
      targetType: 'post',
      postId: post.id,
      parentBody: null,
    })),
    ...commentRows.map((row): Reviewed => ({
      ...commentVersions.stamp(row),
      targetType: 'comment',
      title: headlineOf(row.post) || null,
      images: [],
    })),
  ];
}
