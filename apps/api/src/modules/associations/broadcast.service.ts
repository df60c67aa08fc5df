import { and, asc, eq, gt, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { NIL } from 'uuid';
import type { Context } from '../../context';
import { defineBroadcast, type Broadcast, type Occasion } from '../notifications/broadcast.service';
import { emitAssociationChanged, isCurrent, type AssociationWithRole } from './access.service';
import { memberships } from './associations.tables';

interface Audience {
  associationId: string;
  /** The sender's membership and not their account, which would leave a trace in the queue. */
  senderId: string | null;
}

export interface MemberBroadcast extends Omit<Broadcast<Audience>, 'notify'> {
  /** Notifies an association's members, but for the sender. Returns at once. */
  notify(
    ctx: Context,
    from: Pick<AssociationWithRole, 'id' | 'membershipId'>,
    occasion: Occasion,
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
  const broadcast = defineBroadcast<Audience>(
    name,
    async (ctx, { targetId, audience, afterId, limit }) => {
      const [target] = await ctx.db
        .select({ title: sql<string>`${table.title}` })
        .from(table)
        .where(eq(table.id, targetId))
        .for('key share');
      if (!target) return undefined;
      const rows = await ctx.db
        .select({ userId: memberships.userId })
        .from(memberships)
        .where(
          and(
            eq(memberships.associationId, audience.associationId),
            gt(memberships.userId, afterId),
            ne(memberships.id, audience.senderId ?? NIL),
            isCurrent,
            only?.(ctx, targetId, memberships.userId),
          ),
        )
        .orderBy(asc(memberships.userId))
        .limit(limit);
      return { ...target, userIds: rows.map(({ userId }) => userId) };
    },
  );
  return {
    ...broadcast,
    async notify(ctx, { id, membershipId }, occasion) {
      await broadcast.notify(ctx, occasion, { associationId: id, senderId: membershipId });
      emitAssociationChanged(ctx, id);
    },
  };
}
