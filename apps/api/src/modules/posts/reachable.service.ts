// A notification must lead somewhere. While its post or comment is hidden or blocked it is kept
// out of sight, and it comes back, still unread, when they do.
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { notBlocked } from '../moderation/blocks.service';
import { hideNotifications, NOTIFIED } from '../notifications/revising.service';

const postIsClosed = sql`exists (
  select from posts where posts.id = ${NOTIFIED.targetId}::uuid
    and not (posts.status = 'visible' and ${notBlocked(NOTIFIED.userId, sql`posts.author_id`)}))`;

/** Notifications from before they named their comment are content with anyone else's. */
const replyIsClosed = sql`not exists (
  select from comments where comments.post_id = ${NOTIFIED.targetId}::uuid
    and coalesce(comments.id::text = ${NOTIFIED.details} ->> 'commentId',
      comments.author_id is distinct from ${NOTIFIED.userId} or comments.thread < 0)
    and comments.status = 'visible' and ${notBlocked(NOTIFIED.userId, sql`comments.author_id`)})`;

type Among = { targetId: string; onlyReplies?: boolean } | { userIds: string[] };

export async function hideUnreachable(ctx: Context, among: Among): Promise<void> {
  await hideNotifications(ctx, 'postReply', among, sql`(${postIsClosed} or ${replyIsClosed})`);
  await hideNotifications(ctx, 'noticeReply', among, replyIsClosed);
  if (!('onlyReplies' in among)) await hideNotifications(ctx, 'question', among, postIsClosed);
}
