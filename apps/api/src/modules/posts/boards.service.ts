import { postErrors, POST_LIMITS, type postRoutes } from '@rare/core/contract/posts';
import type { RouteReply } from '@rare/core/contract/route';
import { and, asc, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { found } from '../../db/results';
import { diseasesByIds } from '../diseases/diseases.service';
import { diseasesOfGenes, familyOf } from '../diseases/family.service';
import { logModeration } from '../moderation/log.service';
import { lockPost, requireVisible, shownTo } from './access.service';
import { cardColumns, toPosts } from './cards.service';
import { posts } from './posts.tables';

const MAX_RELATED = 8;

export async function mayPostUnder(ctx: Context, viewer: Viewer, id: string): Promise<boolean> {
  return viewer.diseaseIds.includes(id) || (await familyOf(ctx, viewer.diseaseIds)).includes(id);
}

/** Diseases of the same family, or with a gene in common. */
export async function relatedTo(ctx: Context, diseaseId: string): Promise<string[]> {
  const { parentId, genes } = found(await diseasesByIds(ctx, [diseaseId]));
  const kin = await familyOf(ctx, [parentId ?? diseaseId]);
  return [...kin, ...(await diseasesOfGenes(ctx, genes))].filter((id) => id !== diseaseId);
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
        shownTo(viewer.id, posts),
      ),
    )
    .orderBy(asc(posts.pinnedAt), asc(posts.seq))
    .limit(2 * POST_LIMITS.pinned);
  const related = (await relatedTo(ctx, diseaseId)).slice(0, MAX_RELATED);
  return {
    disease,
    mayPost: await mayPostUnder(ctx, viewer, diseaseId),
    pinned: await toPosts(ctx, pinned),
    related: await diseasesByIds(ctx, related),
  };
}

export function setPinned(
  ctx: Context,
  editor: Viewer,
  id: string,
  pinned: boolean,
): Promise<void> {
  return ctx.transaction(async () => {
    const post = await lockPost(ctx, id);
    if (pinned === (post.pinnedAt !== null)) return;
    if (pinned) {
      requireVisible(post);
      await ctx.db.execute(
        sql`select pg_advisory_xact_lock(hashtext(${`pins:${post.diseaseId}`}))`,
      );
      const others = and(eq(posts.diseaseId, post.diseaseId), isNotNull(posts.pinnedAt));
      if ((await ctx.db.$count(posts, others)) >= POST_LIMITS.pinned)
        throw postErrors.too_many_pinned();
    }
    await ctx.db
      .update(posts)
      .set({ pinnedAt: pinned ? isoNow(ctx) : null })
      .where(eq(posts.id, id));
    const who = { editorId: editor.id, memberId: post.authorId };
    await logModeration(ctx, {
      ...who,
      action: pinned ? 'pin' : 'unpin',
      targetType: 'post',
      postId: id,
    });
  });
}
