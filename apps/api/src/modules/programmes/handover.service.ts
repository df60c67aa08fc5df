// An applicant agrees to pass an application to the managers of the day and to those whom they
// appoint. When the editors appoint one, that line is broken, and the applicant is asked again.
import { and, asc, eq, gt, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { associationNameOf, handoversOf } from '../associations/access.service';
import { outdate } from '../changes/changes.service';
import { defineBroadcast } from '../notifications/broadcast.service';
import { applications, programmes } from './programmes.tables';

export const itsProgramme = eq(programmes.id, applications.programmeId);

/** Whether today's managers may read an application. The query joins its programme. */
export const isAgreed: SQL<boolean> = sql`(${eq(applications.handovers, handoversOf(programmes.associationId))})`;

/** Tells applicants that theirs are closed. Someone who was declined has nothing to wait for. */
export const handoverBroadcast = defineBroadcast(
  'notify-of-handover',
  async (ctx, { targetId, afterId, limit }) => {
    const rows = await ctx.db
      .selectDistinct({
        userId: applications.userId,
        title: associationNameOf(programmes.associationId),
      })
      .from(applications)
      .innerJoin(programmes, itsProgramme)
      .where(
        and(
          eq(programmes.associationId, targetId),
          gt(applications.userId, afterId),
          ne(applications.status, 'declined'),
          sql`not ${isAgreed}`,
        ),
      )
      .orderBy(asc(applications.userId))
      .limit(limit);
    return rows[0] && { title: rows[0].title, userIds: rows.map(({ userId }) => userId) };
  },
);

export async function tellOfHandover(ctx: Context, targetId: string): Promise<void> {
  const link = '/my-applications';
  await handoverBroadcast.notify(ctx, { event: 'applicationsClosed', targetId, link });
  await outdate(ctx, { subject: 'applications' });
}
