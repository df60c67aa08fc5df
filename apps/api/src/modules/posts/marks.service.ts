import type { Page, PageQuery } from '@rare/core/contract/page';
import { postErrors, type CheerState, type Post } from '@rare/core/contract/posts';
import { errors } from '@rare/core/contract/errors';
import { and, eq } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { outdate } from '../changes/changes.service';
import { lockPost, mayReadPost, readable, requireVisible } from './access.service';
import { markedPosts } from './cards.service';
import { bookmarks, cheers, postFollows, posts } from './posts.tables';

/** Sets a cheer to `wanted`, or toggles it. The post's lock keeps the count exact. */
export function cheerPost(
  ctx: Context,
  viewer: Viewer,
  postId: string,
  wanted?: boolean,
): Promise<CheerState> {
  return ctx.transaction(async () => {
    const post = await lockPost(ctx, postId, readable(viewer, posts));
    if (post.authorId === viewer.id) throw postErrors.own_post();
    requireVisible(post);
    const own = and(eq(cheers.userId, viewer.id), eq(cheers.postId, postId));
    const had = (await ctx.db.$count(cheers, own)) > 0;
    const cheered = wanted ?? !had;
    const cheerCount = post.cheerCount + Number(cheered) - Number(had);
    if (cheered !== had) {
      const row = { userId: viewer.id, postId, createdAt: isoNow(ctx) };
      await (cheered ? ctx.db.insert(cheers).values(row) : ctx.db.delete(cheers).where(own));
      await ctx.db.update(posts).set({ cheerCount }).where(eq(posts.id, postId));
      // The figures travel with the event, so that no feed is fetched again for a cheer.
      const about = { subject: 'posts', id: postId } as const;
      await outdate(
        ctx,
        { ...about, values: { cheerCount } },
        { ...about, userId: viewer.id, values: { cheered } },
      );
    }
    return { cheered, cheerCount };
  });
}

const KEPT = { bookmark: bookmarks, follow: postFollows };

export async function setMark(
  ctx: Context,
  viewer: Viewer,
  mark: keyof typeof KEPT,
  postId: string,
  wanted: boolean,
): Promise<void> {
  const table = KEPT[mark];
  if (!wanted) {
    await ctx.db.delete(table).where(and(eq(table.userId, viewer.id), eq(table.postId, postId)));
    return;
  }
  if (!(await mayReadPost(ctx, viewer, postId))) throw errors.not_found();
  const row = { userId: viewer.id, postId, createdAt: isoNow(ctx) };
  await ctx.db.insert(table).values(row).onConflictDoNothing();
}

export function listMarked(
  ctx: Context,
  viewer: Viewer,
  mark: keyof typeof KEPT,
  query: PageQuery,
): Promise<Page<Post>> {
  return markedPosts(ctx, viewer, KEPT[mark], query);
}
