// Comments are among members, also under a public notice: writing one shows that you belong.
import { and, eq, inArray, sql } from 'drizzle-orm';
import { found } from '../../db/results';
import type { CommentHost } from '../posts/hosts.service';
import { associationNameOf, belongsTo, requireMember } from './access.service';
import { notices } from './associations.tables';

const named = {
  id: notices.id,
  title: notices.title,
  membersOnly: notices.membersOnly,
  associationId: notices.associationId,
  associationName: associationNameOf(notices.associationId),
};

export const noticeHost: CommentHost = {
  name: 'notice',
  replyEvent: 'noticeCommentReplied',
  pathOf: (id) => `/notices/${id}`,
  opensTo: (viewer, id) => sql`exists (select from ${notices}
    where ${notices.id} = ${id} and ${belongsTo(viewer, notices.associationId)})`,
  async lock(ctx, id, writer) {
    const notice = found(
      await ctx.db.select(named).from(notices).where(eq(notices.id, id)).for('no key update'),
    );
    if (writer) await requireMember(ctx, writer, notice.associationId);
    return { authorId: null, headline: notice.title, place: { title: notice.associationName } };
  },
  async headlines(ctx, ids, viewer) {
    const readable = viewer && belongsTo(viewer, notices.associationId);
    const rows = await ctx.db
      .select(named)
      .from(notices)
      .where(and(inArray(notices.id, ids), readable));
    // An editor who reviews a reported comment learns its association, and no closed title.
    return new Map(
      rows.map((row) => [row.id, row.membersOnly && !viewer ? row.associationName : row.title]),
    );
  },
};
