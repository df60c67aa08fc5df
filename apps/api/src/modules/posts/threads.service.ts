import type { Comment, OwnComment } from '@rare/core/contract/comments';
import { errors } from '@rare/core/contract/errors';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { eq, getTableColumns, ne, or, sql } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { versionsOver } from '../../db/versions';
import { nicknameOf } from '../accounts/accounts.service';
import { notBlocked } from '../moderation/blocks.service';
import { mayOpenPost, readable } from './access.service';
import { headlineOf } from './cards.service';
import { comments, posts } from './posts.tables';

const commentColumns = { ...getTableColumns(comments), nickname: nicknameOf(comments.authorId) };

export const commentVersions = versionsOver('body');

export async function commentById(ctx: Context, id: string): Promise<Comment> {
  const rows = await ctx.db.select(commentColumns).from(comments).where(eq(comments.id, id));
  return commentVersions.stamp(found(rows));
}

/** What stands in for a comment that the reader may not see, above its replies. */
function placeholderOf(comment: Omit<Comment, 'version'>): Omit<Comment, 'version'> {
  const status = comment.status === 'deleted' ? 'deleted' : 'hidden';
  const nobody = { authorId: null, nickname: null, badge: null, byAuthor: false };
  return { ...comment, ...nobody, body: '', editedAt: null, status };
}

export async function commentsOf(
  ctx: Context,
  viewer: Viewer,
  postId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  if (!(await mayOpenPost(ctx, viewer, postId))) throw errors.not_found();
  const paging = keyset([comments.thread, comments.seq], query, 'asc');
  const hasReplies = sql`${comments.parentId} is null and exists (
    select from ${comments} reply
    where reply.post_id = ${postId} and reply.thread = ${comments.thread}
      and reply.status = 'visible' and ${notBlocked(viewer.id, sql`reply.author_id`)})`;
  const rows = await paging.rows(
    ctx.db
      .select({ ...commentColumns, shown: sql<boolean>`${readable(viewer, comments)}` })
      .from(comments),
    eq(comments.postId, postId),
    or(readable(viewer, comments), hasReplies),
  );
  const { items, nextCursor } = paging.page(rows, ({ thread, seq }) => [thread, seq]);
  const shown = items.map((row) => (row.shown ? row : placeholderOf(row)));
  return { items: shown.map(commentVersions.stamp), nextCursor };
}

export async function ownComments(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<OwnComment>> {
  const paging = keyset([comments.seq], query);
  const { title, body, acceptedCommentId } = posts;
  const rows = await paging.rows(
    ctx.db
      .select({
        ...commentColumns,
        post: { body, title, acceptedCommentId },
        postShown: sql<boolean>`${readable(viewer, posts)}`,
      })
      .from(comments)
      .innerJoin(posts, eq(posts.id, comments.postId)),
    eq(comments.authorId, viewer.id),
    ne(comments.status, 'deleted'),
  );
  const { items, nextCursor } = paging.page(rows, ({ seq }) => [seq]);
  return {
    items: items.map(({ post, postShown, ...comment }) => ({
      ...commentVersions.stamp(comment),
      postTitle: postShown ? headlineOf(post) : null,
      accepted: post.acceptedCommentId === comment.id,
    })),
    nextCursor,
  };
}
