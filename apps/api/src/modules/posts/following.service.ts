import { and, asc, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import { blockedWith } from '../moderation/blocks.service';
import { defineBroadcast } from '../notifications/broadcast.service';
import type { CommentRow } from './access.service';
import { headlineOf } from './cards.service';
import { comments, postFollows, posts } from './posts.tables';

type FollowedEvent = 'followedAnswered' | 'followedAccepted';

export const followerBroadcast = defineBroadcast<{ commentId: string; event: FollowedEvent }>(
  'notify-post-followers',
  async (ctx, { targetId, audience: { commentId, event }, afterId, limit }) => {
    const [post] = await ctx.db.select().from(posts).where(eq(posts.id, targetId)).for('share');
    const [answer] = await ctx.db.select().from(comments).where(eq(comments.id, commentId));
    if (post?.status !== 'visible' || answer?.status !== 'visible') return undefined;
    if (event === 'followedAccepted' && post.acceptedCommentId !== commentId) return undefined;
    const followers = await ctx.db
      .select({ userId: postFollows.userId })
      .from(postFollows)
      .where(and(eq(postFollows.postId, targetId), gt(postFollows.userId, afterId)))
      .orderBy(asc(postFollows.userId))
      .limit(limit);
    // The two authors know already, or are told in words of their own.
    const authors = [post.authorId, answer.authorId].filter((id) => id !== null);
    const blocked = await Promise.all(authors.map((id) => blockedWith(ctx, id)));
    return {
      title: headlineOf(post),
      userIds: followers.map(({ userId }) => userId),
      except: [...authors, ...blocked.flat()],
    };
  },
);

export async function notifyFollowers(
  ctx: Context,
  event: FollowedEvent,
  { id: commentId, postId }: CommentRow,
): Promise<void> {
  const some = await ctx.db
    .select()
    .from(postFollows)
    .where(eq(postFollows.postId, postId))
    .limit(1);
  if (some.length === 0) return;
  const occasion = { event, targetId: postId, link: `/posts/${postId}`, details: { commentId } };
  await followerBroadcast.notify(ctx, occasion, { commentId, event });
}
