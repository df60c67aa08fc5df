// Comments can be written under posts, and under whatever else a module offers as a host.
import type { HostName } from '@rare/core/contract/comments';
import type { NotificationEvent } from '@rare/core/contract/notifications';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';
import { found } from '../../db/results';
import type { Titles } from '../notifications/revising.service';
import type { CommentRow } from './access.service';
import { comments } from './posts.tables';

/** A thing with comments, locked until the transaction ends. */
export interface LockedHost {
  /** Is told of each comment, and has their own marked. */
  authorId: string | null;
  /** What a notification of a reply quotes. */
  headline: string;
  /** Where it is, in words that a former reader may still see: a disease, an association. */
  place: Titles;
}

/** A kind of thing with comments. Its module lists it under `commentHosts`. */
export interface CommentHost {
  name: HostName;
  /** Tells a member of a reply to their comment. */
  replyEvent: NotificationEvent;
  /** The app's path to one. */
  pathOf(id: string): string;
  /** As a condition: this member may read the comments under the thing with this id. */
  opensTo(viewer: Viewer, id: SQLWrapper): SQL;
  /** Every change to a thing's comments takes this lock first. It refuses a `writer` who may not write. */
  lock(ctx: Context, id: string, writer?: Viewer): Promise<LockedHost>;
  /** By id. With a `viewer`, only of those that this member may read. */
  headlines(ctx: Context, ids: string[], viewer?: Viewer): Promise<Map<string, string>>;
  /** Keeps counts and indexes true. `before` lacks a new comment, and is in the order of `after`. */
  changed?(ctx: Context, before: CommentRow[], after: CommentRow[]): Promise<void>;
}

export const allHosts = (ctx: Context): CommentHost[] =>
  ctx.modules.flatMap(({ commentHosts = [] }) => commentHosts);

export const hostOf = (ctx: Context, { host }: Pick<CommentRow, 'host'>): CommentHost =>
  found(allHosts(ctx).filter(({ name }) => name === host));

export async function isOpenTo(
  ctx: Context,
  viewer: Viewer,
  host: CommentHost,
  id: string,
): Promise<boolean> {
  const opens = host.opensTo(viewer, sql`${id}::uuid`);
  return (await ctx.db.execute(sql`select 1 where ${opens}`)).rows.length > 0;
}

/** Senders choose their ids, so a post can have a notice's, and only the host tells them apart. */
export const commentsUnder = (host: HostName, id: string | SQLWrapper): SQL | undefined =>
  and(eq(comments.postId, id), eq(comments.host, host));

/** Gives a function that names what each of these comments is under. */
export async function headlinesOver(
  ctx: Context,
  rows: Pick<CommentRow, 'host' | 'postId'>[],
  viewer?: Viewer,
): Promise<(row: (typeof rows)[number]) => string | null> {
  const byHost = new Map<HostName, Map<string, string>>();
  for (const host of allHosts(ctx)) {
    const ids = rows.filter((row) => row.host === host.name).map(({ postId }) => postId);
    if (ids.length > 0) byHost.set(host.name, await host.headlines(ctx, ids, viewer));
  }
  return ({ host, postId }) => byHost.get(host)?.get(postId) || null;
}

export async function lockComment(ctx: Context, id: string, where?: SQL): Promise<CommentRow> {
  const matching = and(eq(comments.id, id), where);
  const read = async () => found(await ctx.db.select().from(comments).where(matching));
  const comment = await read();
  await hostOf(ctx, comment).lock(ctx, comment.postId);
  return read();
}
