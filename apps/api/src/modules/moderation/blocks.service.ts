import { errors } from '@rare/core/contract/errors';
import { moderationErrors, type NamedMember } from '@rare/core/contract/moderation';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { onViolation } from '../../db/results';
import { recheckListeners } from '../../services/rooms';
import { nicknameOf } from '../accounts/accounts.service';
import { blocks } from './moderation.tables';

const otherSides = (userId: string | SQLWrapper): SQL => sql`
  select blocked_id as id from ${blocks} where blocker_id = ${userId}
  union all select blocker_id from ${blocks} where blocked_id = ${userId}`;

/** True unless either of the two has blocked the other. The list is read once a statement. */
export function notBlocked(viewerId: string | SQLWrapper, authorId: SQLWrapper): SQL {
  // Behind `coalesce` the planner makes no estimate from the authors, which can be far too low.
  return sql`coalesce(${authorId} <> all(array(${otherSides(viewerId)})), true)`;
}

export const hasBlocks = (userId: string | SQLWrapper): SQL => sql`exists (${otherSides(userId)})`;

/** Those whom this member has blocked, or is blocked by. */
export async function blockedWith(ctx: Context, userId: string): Promise<string[]> {
  const { rows } = await ctx.db.execute<{ id: string }>(otherSides(userId));
  return rows.map(({ id }) => id);
}

/** Has each module follow a block that began or ended between these two. */
export async function followBlock(ctx: Context, userIds: string[]): Promise<void> {
  for (const module of ctx.modules) await module.followBlock?.(ctx, userIds);
}

export async function setBlocked(
  ctx: Context,
  viewer: Viewer,
  blockedId: string,
  blocked: boolean,
): Promise<void> {
  if (blockedId === viewer.id) throw moderationErrors.own_content();
  await ctx.transaction(async () => {
    if (blocked) {
      await ctx.db
        .insert(blocks)
        .values({ blockerId: viewer.id, blockedId, createdAt: isoNow(ctx) })
        .onConflictDoNothing()
        .catch(onViolation({ blocks_a_member: errors.not_found }));
      recheckListeners(ctx, [`user:${viewer.id}`, `user:${blockedId}`]);
    } else {
      await ctx.db
        .delete(blocks)
        .where(and(eq(blocks.blockerId, viewer.id), eq(blocks.blockedId, blockedId)));
    }
    await followBlock(ctx, [viewer.id, blockedId]);
  });
}

export async function blockedMembers(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<NamedMember>> {
  const paging = keyset([blocks.blockedId], query);
  const rows = await paging.rows(
    ctx.db.select({ id: blocks.blockedId, nickname: nicknameOf(blocks.blockedId) }).from(blocks),
    eq(blocks.blockerId, viewer.id),
  );
  return paging.page(rows, ({ id }) => [id]);
}
