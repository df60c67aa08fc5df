import { errors } from '@rare/core/contract/errors';
import { postErrors } from '@rare/core/contract/posts';
import { and, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';
import { found } from '../../db/results';
import type { RoomRule } from '../../services/rooms';
import { notBlocked } from '../moderation/blocks.service';
import { isUnderReport } from '../moderation/reportable.service';
import { rowOf, type Holder } from '../uploads/holders.service';
import { comments, introductions, posts } from './posts.tables';

export type PostRow = typeof posts.$inferSelect;
export type CommentRow = typeof comments.$inferSelect;

type Reader = Pick<Viewer, 'role'> & { id: string | SQL };

type Writings = typeof posts | typeof comments;

/** What feeds, searches and counts hold for this member. */
export function shownTo(viewerId: string | SQLWrapper, table: Writings): SQL {
  return sql`(${table.status} = 'visible' and ${notBlocked(viewerId, table.authorId)})`;
}

/**
 * Posts and comments whose text a viewer may read. Hidden ones are their author's and editors'.
 * A block holds for an editor too, except on what waits for their decision.
 */
export function readable(viewer: Reader, table: Writings): SQL {
  const targetType = table === posts ? 'post' : 'comment';
  const besides =
    viewer.role === 'editor'
      ? sql`${table.status} = 'hidden' or ${table.status} = 'visible' and ${isUnderReport(targetType, table.id)}`
      : sql`${table.status} = 'hidden' and ${table.authorId} is not distinct from ${viewer.id}`;
  return sql`(${shownTo(viewer.id, table)} or ${besides})`;
}

/** For a select list: whether this author's nickname leads to a page. */
export function isIntroduced(authorId: SQLWrapper): SQL<boolean> {
  // Nested, because Drizzle drops the table name from a select list's own columns.
  return sql`coalesce((select page.shown and page.status = 'visible' from ${introductions} page
    where page.author_id = ${sql`${authorId}`}), false)`;
}

/** Posts that a viewer may open: those too that were deleted, for the sake of their replies. */
export function openable(viewer: Reader): SQL | undefined {
  const hasReplies = sql`(${posts.status} = 'deleted' and ${posts.commentCount} > 0)`;
  return or(readable(viewer, posts), hasReplies);
}

export const postRoom: RoomRule = (listener, id) =>
  sql`exists (select from ${posts} where ${posts.id} = ${id} and ${openable(listener)})`;

async function anyPost(ctx: Context, where: SQL | undefined): Promise<boolean> {
  return (await ctx.db.select({ id: posts.id }).from(posts).where(where).limit(1)).length > 0;
}

export function mayReadPost(ctx: Context, viewer: Viewer, id: string): Promise<boolean> {
  return anyPost(ctx, and(eq(posts.id, id), readable(viewer, posts)));
}

export const postPhotos: Holder = { name: 'post', mayOpen: mayReadPost, exists: rowOf(posts) };

export async function unreadablePostsAmong(
  ctx: Context,
  viewer: Viewer,
  ids: string[],
): Promise<string[]> {
  const rows = await ctx.db
    .select({ id: posts.id })
    .from(posts)
    .where(and(inArray(posts.id, ids), readable(viewer, posts)));
  const kept = new Set(rows.map(({ id }) => id));
  return ids.filter((id) => !kept.has(id));
}

/** Every change to a post, its comments or its cheers takes this lock first. */
export async function lockPost(ctx: Context, id: string, where?: SQL): Promise<PostRow> {
  const matching = and(eq(posts.id, id), where);
  return found(await ctx.db.select().from(posts).where(matching).for('no key update'));
}

/** Only what is visible can be edited, answered or cheered. */
export function requireVisible({ status }: PostRow | CommentRow): void {
  if (status === 'hidden') throw postErrors.under_review();
  if (status === 'deleted') throw errors.not_found();
}

/** Tells a post's readers to load it again. Sockets carry ids, never text. */
export function emitPostChanged(ctx: Context, postIds: string[]): void {
  for (const postId of postIds) ctx.realtime.emit([`post:${postId}`], 'post:changed', { postId });
}
