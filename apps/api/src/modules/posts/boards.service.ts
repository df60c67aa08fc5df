import { postErrors, POST_LIMITS, type postRoutes } from '@rare/core/contract/posts';
import type { RouteReply } from '@rare/core/contract/route';
import { and, asc, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { found } from '../../db/results';
import { diseasesByIds } from '../diseases/diseases.service';
import { familyOf } from '../diseases/family.service';
import { diseasesOfGenes } from '../diseases/related.service';
import { notBlocked } from '../moderation/blocks.service';
import { lockPost, requireVisible, type PostRow } from './access.service';
import { cardColumns, toPosts } from './cards.service';
import { posts } from './posts.tables';

const MAX_RELATED = 8;

export async function mayPostUnder(ctx: Context, viewer: Viewer, id: string): Promise<boolean> {
  return viewer.diseaseIds.includes(id) || (await familyOf(ctx, viewer.diseaseIds)).includes(id);
}

export async function readBoard(
  ctx: Context,
  viewer: Viewer,
  diseaseId: string,
): Promise<RouteReply<typeof postRoutes.board>> {
  const disease = found(await diseasesByIds(ctx, [diseaseId]));
  const pinned = await ctx.db
    .select(cardColumns(viewer.id))
    .from(posts)
    .where(
      and(
        inArray(posts.diseaseId, await familyOf(ctx, [diseaseId])),
        isNotNull(posts.pinnedAt),
        eq(posts.status, 'visible'),
        notBlocked(viewer.id, posts.authorId),
      ),
    )
    .orderBy(asc(posts.pinnedAt), asc(posts.seq))
    .limit(2 * POST_LIMITS.pinned);
  const kin = await familyOf(ctx, [disease.parentId ?? diseaseId]);
  const related = [...kin, ...(await diseasesOfGenes(ctx, disease.genes))]
    .filter((id) => id !== diseaseId)
    .slice(0, MAX_RELATED);
  return {
    disease,
    mayPost: await mayPostUnder(ctx, viewer, diseaseId),
    pinned: await toPosts(ctx, pinned),
    related: await diseasesByIds(ctx, related),
  };
}

/** Call it in a transaction. Gives the post, or nothing if it already was so. */
export async function setPinned(
  ctx: Context,
  id: string,
  pinned: boolean,
): Promise<PostRow | undefined> {
  const post = await lockPost(ctx, id);
  if (pinned === (post.pinnedAt !== null)) return undefined;
  if (pinned) {
    requireVisible(post);
    await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtext(${`pins:${post.diseaseId}`}))`);
    const others = and(eq(posts.diseaseId, post.diseaseId), isNotNull(posts.pinnedAt));
    if ((await ctx.db.$count(posts, others)) >= POST_LIMITS.pinned)
      throw postErrors.too_many_pinned();
  }
  await ctx.db
    .update(posts)
    .set({ pinnedAt: pinned ? isoNow(ctx) : null })
    .where(eq(posts.id, id));
  return post;
}
