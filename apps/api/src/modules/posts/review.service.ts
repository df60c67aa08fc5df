// Posts and comments as moderation handles them.
import type { Reviewed } from '@rare/core/contract/moderation';
import type { ContentStatus } from '@rare/core/contract/posts';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { recheckListeners } from '../../services/rooms';
import { nicknameOf } from '../accounts/accounts.service';
import { outdate } from '../changes/changes.service';
import type { Reportable } from '../moderation/reportable.service';
import { emitPostChanged, lockPost } from './access.service';
import { placeOf, postHost } from './answers.service';
import { postVersions } from './cards.service';
import { setCommentStatus } from './comments.service';
import { headlinesOver, hostOf, lockComment } from './hosts.service';
import { erasePosts } from './posts.service';
import { comments, posts } from './posts.tables';
import { hideUnreachable } from './reachable.service';
import { commentById, commentColumns, withinReach, withVersion } from './threads.service';

/** Hiding by reports has no route that could declare it. No list holds the id of what comes back. */
function outdateFor(
  ctx: Context,
  id: string,
  postId: string,
  status: ContentStatus,
): Promise<void> {
  const lists = { subject: 'posts', id: status === 'visible' ? undefined : postId } as const;
  return outdate(ctx, { subject: 'posts', id, withdrawn: true }, lists);
}

export const reportablePost: Reportable = {
  async hold(ctx, id) {
    const post = await lockPost(ctx, id);
    const { title, body, shareId } = post;
    return {
      ...postVersions.stamp(post),
      wording: { title, body, shareId, imageIds: post.images.map((image) => image.id) },
      postId: id,
      place: { ...(await placeOf(ctx, post)), link: postHost.pathOf(id) },
      async setStatus(status) {
        await outdateFor(ctx, id, id, status);
        if (status === 'deleted') return erasePosts(ctx, [post]);
        await ctx.db.update(posts).set({ status }).where(eq(posts.id, id));
        await hideUnreachable(ctx, { targetId: id });
        emitPostChanged(ctx, [id]);
        recheckListeners(ctx, [`post:${id}`]);
      },
    };
  },
  async forReview(ctx, ids) {
    const rows = await ctx.db
      .select({ ...getTableColumns(posts), nickname: nicknameOf(posts.authorId) })
      .from(posts)
      .where(inArray(posts.id, ids));
    return rows.map((post): Reviewed => ({
      ...postVersions.stamp(post),
      targetType: 'post',
      introduced: false,
      postId: post.id,
      parentBody: null,
    }));
  },
};

export const reportableComment: Reportable = {
  async hold(ctx, id, reporter) {
    const host = hostOf(ctx, await lockComment(ctx, id, reporter && withinReach(ctx, reporter)));
    const comment = await commentById(ctx, id);
    const { place } = await host.lock(ctx, comment.postId);
    const imageIds = comment.attachments.map((photo) => photo.id);
    return {
      ...comment,
      wording: { title: null, body: comment.body, shareId: null, imageIds },
      postId: host === postHost ? comment.postId : null,
      place: { ...place, link: host.pathOf(comment.postId) },
      async setStatus(status) {
        await outdateFor(ctx, id, comment.postId, status);
        await setCommentStatus(ctx, eq(comments.id, id), status);
      },
    };
  },
  async forReview(ctx, ids) {
    // Only under a post can an editor read the parent anyway. Elsewhere they get what was reported.
    const parentBody = sql<string | null>`(
      select parent.body from comments parent
      where parent.id = comments.parent_id and parent.host = 'post')`;
    const rows = await ctx.db
      .select({ ...commentColumns, parentBody })
      .from(comments)
      .where(inArray(comments.id, ids));
    const headlineOver = await headlinesOver(ctx, rows);
    return rows.map((row): Reviewed => ({
      ...withVersion(row),
      targetType: 'comment',
      postId: row.host === 'post' ? row.postId : null,
      title: headlineOver(row),
      images: row.attachments,
      shareId: null,
    }));
  },
};
