import type { Announcement } from '@rare/core/contract/notifications';
import { and, asc, eq, gt, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { NIL } from 'uuid';
import type { Context } from '../../context';
import { found } from '../../db/results';
import { defineBroadcast, type Broadcast, type Titles } from '../notifications/notify.service';
import { announceChange, isCurrent, type AssociationWithRole } from './access.service';
import { memberships } from './associations.tables';

interface Audience {
  associationId: string;
  targetId: string;
  /** The sender's membership and not their account, which would leave a trace in the queue. */
  senderId: string | null;
}

export interface MemberBroadcast extends Broadcast<Audience> {
  /** Notifies an association's members, but for the sender. Returns at once. */
  tell(
    ctx: Context,
    from: Pick<AssociationWithRole, 'id' | 'membershipId'>,
    about: Announcement,
  ): Promise<void>;
}

/**
 * Declares a way to notify members about a row of a table. It stops if that row is deleted on the
 * way, and follows a change of its title. `only` narrows the recipients.
 */
export function defineMemberBroadcast(
  name: string,
  table: PgTable & { id: PgColumn; title: PgColumn },
  only?: (ctx: Context, targetId: string, userId: SQLWrapper) => SQL,
): MemberBroadcast {
  // The lock makes a deletion wait for this chunk, whose notifications it then withdraws.
  const target = (ctx: Context, { targetId }: Audience): Promise<Titles[]> =>
    ctx.db
      .select({ title: sql<string>`${table.title}` })
      .from(table)
      .where(eq(table.id, targetId))
      .for('key share');
  const recipients = async (ctx: Context, audience: Audience, afterId: string, limit: number) => {
    if ((await target(ctx, audience)).length === 0) return [];
    const rows = await ctx.db
      .select({ userId: memberships.userId })
      .from(memberships)
      .where(
        and(
          eq(memberships.associationId, audience.associationId),
          gt(memberships.userId, afterId),
          ne(memberships.id, audience.senderId ?? NIL),
          isCurrent,
          only?.(ctx, audience.targetId, memberships.userId),
        ),
      )
      .orderBy(asc(memberships.userId))
      .limit(limit);
    return rows.map(({ userId }) => userId);
  };
  const broadcast = defineBroadcast(name, recipients, async (ctx, audience) =>
    found(await target(ctx, audience)),
  );
  return {
    ...broadcast,
    async tell(ctx, { id, membershipId }, about) {
      const audience = { associationId: id, targetId: about.targetId, senderId: membershipId };
      await broadcast.send(ctx, audience, about);
      announceChange(ctx, id);
    },
  };
}
