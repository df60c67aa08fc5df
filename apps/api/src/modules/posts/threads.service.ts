// Reading comments, under any host.
import type { Comment, OwnComment, ThreadQuery } from '@rare/core/contract/comments';
import { errors } from '@rare/core/contract/errors';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { and, eq, getTableColumns, gt, gte, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { versionsOver } from '../../db/versions';
import { nicknameOf } from '../accounts/accounts.service';
import { notBlocked } from '../moderation/blocks.service';
import { isUnderReport } from '../moderation/reportable.service';
import { asSent, attachmentsOf, rowOf, type Holder } from '../uploads/holders.service';
import { isIntroduced, readable, shownTo, type CommentRow } from './access.service';
import {
  allHosts,
  headlinesOver,
  isOpenTo,
  commentsUnder,
  type CommentHost,
} from './hosts.service';
import { comments } from './posts.tables';

/** An editor also reads a reported comment in a place that is closed to them. */
export function withinReach(ctx: Context, viewer: Viewer): SQL | undefined {
  const opened = allHosts(ctx).map((host) =>
    and(eq(comments.host, host.name), host.opensTo(viewer, comments.postId)),
  );
  return or(
    ...opened,
    viewer.role === 'editor' ? isUnderReport('comment', comments.id) : undefined,
  );
}

export const commentPhotos: Holder = {
  name: 'comment',
  exists: rowOf(comments),
  async mayOpen(ctx, viewer, id) {
    const seen = and(eq(comments.id, id), readable(viewer, comments), withinReach(ctx, viewer));
    return (await ctx.db.$count(comments, seen)) > 0;
  },
};

export const commentColumns = {
  ...getTableColumns(comments),
  nickname: nicknameOf(comments.authorId),
  introduced: isIntroduced(comments.authorId),
  attachments: attachmentsOf(commentPhotos, comments.id),
};

type Unversioned = Omit<Comment, 'version'>;

export const commentVersions = versionsOver('body', 'attachments');

export function withVersion<Row extends Unversioned>(row: Row): Row & { version: number } {
  const { version } = commentVersions.stamp({ ...row, attachments: asSent(row.attachments) });
  return { ...row, version };
}

export async function commentById(ctx: Context, id: string, where?: SQL): Promise<Comment> {
  const matching = and(eq(comments.id, id), where);
  return withVersion(found(await ctx.db.select(commentColumns).from(comments).where(matching)));
}

/** The comment that a body's `field` names, to reply to or to accept. */
export async function visibleComment(
  ctx: Context,
  viewer: Viewer,
  where: SQL | undefined,
  field: string,
): Promise<CommentRow> {
  const shown = and(where, shownTo(viewer.id, comments));
  const [comment] = await ctx.db.select().from(comments).where(shown);
  if (!comment) throw errors.invalid_input({ [field]: 'comment_gone' });
  return comment;
}

/** What stands in for a comment that the reader may not see, above its replies. */
function placeholderOf(comment: Unversioned): Unversioned {
  const status = comment.status === 'deleted' ? 'deleted' : 'hidden';
  const nobody = {
    authorId: null,
    nickname: null,
    badge: null,
    byAuthor: false,
    introduced: false,
  };
  return { ...comment, ...nobody, body: '', attachments: [], editedAt: null, status };
}

/** One comment and all that follow it, under the first of its thread. */
async function onwardsFrom(ctx: Context, here: SQL | undefined, id: string) {
  const [first] = await ctx.db
    .select()
    .from(comments)
    .where(and(here, eq(comments.id, id)));
  if (!first) return undefined;
  const { thread, seq, parentId } = comments;
  return and(
    gte(thread, first.thread),
    or(gt(thread, first.thread), isNull(parentId), gte(seq, first.seq)),
  );
}

export async function commentsOf(
  ctx: Context,
  viewer: Viewer,
  host: CommentHost,
  postId: string,
  query: ThreadQuery,
): Promise<Page<Comment>> {
  if (!(await isOpenTo(ctx, viewer, host, postId))) throw errors.not_found();
  const here = commentsUnder(host.name, postId);
  const paging = keyset([comments.thread, comments.seq], query, 'asc');
  const hasReplies = sql`${comments.parentId} is null and exists (
    select from ${comments} reply
    where reply.post_id = ${postId} and reply.thread = ${comments.thread}
      and reply.status = 'visible' and ${notBlocked(viewer.id, sql`reply.author_id`)})`;
  const rows = await paging.rows(
    ctx.db
      .select({ ...commentColumns, shown: sql<boolean>`${readable(viewer, comments)}` })
      .from(comments),
    here,
    query.from ? await onwardsFrom(ctx, here, query.from) : undefined,
    or(readable(viewer, comments), hasReplies),
  );
  const { items, nextCursor } = paging.page(rows, ({ thread, seq }) => [thread, seq]);
  const shown = items.map((row) => (row.shown ? row : placeholderOf(row)));
  return { items: shown.map(withVersion), nextCursor };
}

export async function ownComments(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<OwnComment>> {
  const paging = keyset([comments.seq], query);
  const rows = await paging.rows(
    ctx.db.select(commentColumns).from(comments),
    eq(comments.authorId, viewer.id),
    ne(comments.status, 'deleted'),
  );
  const { items, nextCursor } = paging.page(rows, ({ seq }) => [seq]);
  const headlineOver = await headlinesOver(ctx, items, viewer);
  return {
    items: items.map((comment) => ({
      ...withVersion(comment),
      postTitle: headlineOver(comment),
      accepted: comment.thread < 0 && comment.parentId === null,
    })),
    nextCursor,
  };
}
