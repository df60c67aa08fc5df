import { and, asc, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { setCommentStatus } from './comments.service';
import { erasePosts } from './posts.service';
import { bookmarks, cheers, comments, introductions, postFollows, posts } from './posts.tables';

const ERASE_CHUNK = 100;

export async function exportWritings(
  ctx: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const written = async (table: typeof posts | typeof comments) => {
    const own = and(eq(table.authorId, userId), ne(table.status, 'deleted'));
    const rows = await ctx.db.select().from(table).where(own).orderBy(asc(table.seq));
    return rows.map(({ seq, ...row }) => row);
  };
  const marked = (table: typeof cheers | typeof bookmarks | typeof postFollows) =>
    ctx.db
      .select({ postId: table.postId, createdAt: table.createdAt })
      .from(table)
      .where(eq(table.userId, userId));
  return {
    posts: await written(posts),
    comments: await written(comments),
    cheers: await marked(cheers),
    bookmarks: await marked(bookmarks),
    followedPosts: await marked(postFollows),
    introductions: await ctx.db
      .select()
      .from(introductions)
      .where(eq(introductions.authorId, userId)),
  };
}

/** Takes back a member's cheers, and erases their writing or leaves it with nothing but its text. */
export async function withdrawWritings(
  ctx: Context,
  userId: string,
  choice: { erasePosts: boolean },
): Promise<void> {
  const ownPosts = eq(posts.authorId, userId);
  const ownComments = eq(comments.authorId, userId);
  const cheered = ctx.db
    .select({ id: cheers.postId })
    .from(cheers)
    .where(eq(cheers.userId, userId));
  // In one order, so that two deletions cannot wait for each other.
  await ctx.db.execute(sql`
    select from ${posts} where id in (
      select id from ${posts} where ${ownPosts}
      union select post_id from ${comments} where ${ownComments} union ${cheered})
    order by id for no key update`);
  await ctx.db
    .update(posts)
    .set({ cheerCount: sql`${posts.cheerCount} - 1` })
    .where(inArray(posts.id, cheered));
  await ctx.db.delete(cheers).where(eq(cheers.userId, userId));
  await ctx.db.update(posts).set({ images: [], shareId: null, badge: null }).where(ownPosts);
  await ctx.db.update(comments).set({ badge: null }).where(ownComments);
  if (!choice.erasePosts) return;

  await setCommentStatus(ctx, ownComments, 'deleted');
  const remaining = and(ownPosts, ne(posts.status, 'deleted'));
  for (;;) {
    const chunk = await ctx.db.select().from(posts).where(remaining).limit(ERASE_CHUNK);
    if (chunk.length === 0) return;
    await erasePosts(ctx, chunk);
  }
}
