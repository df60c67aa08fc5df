import type { Page, PageQuery } from '@rare/core/contract/page';
import { POST_LIMITS, type Post, type PostDetail } from '@rare/core/contract/posts';
import { excerpt } from '@rare/core/rules/text/text';
import { and, eq, getTableColumns, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { versionsOver } from '../../db/versions';
import { nicknameOf } from '../accounts/accounts.service';
import { diseasesByIds } from '../diseases/diseases.service';
import { shareViewsByIds } from '../shares/shares.service';
import { openable, readable, type PostRow } from './access.service';
import { bookmarks, cheers, posts } from './posts.tables';

const HEADLINE_LENGTH = 60;

export const postVersions = versionsOver('title', 'topic', 'body', 'badge', 'shareId', 'images');

export type CardRow = PostRow & Pick<Post, 'nickname' | 'cheered' | 'bookmarked'>;

type Computed = { [Name in 'body' | Exclude<keyof CardRow, keyof PostRow>]: SQL<CardRow[Name]> };
type CardColumns = Omit<typeof posts._.columns, 'body'> & Computed;

/** The select list of a post in a list. */
export function cardColumns(viewerId: string | SQLWrapper): CardColumns {
  // A scalar subquery is one probe a row. EXISTS may instead hash all of the member's marks.
  const marked = (table: typeof cheers | typeof bookmarks) =>
    sql<boolean>`coalesce((select true from ${table} mark
      where mark.user_id = ${viewerId} and mark.post_id = posts.id), false)`;
  return {
    ...getTableColumns(posts),
    body: sql`left(${posts.body}, ${sql.raw(String(POST_LIMITS.preview))})`,
    nickname: nicknameOf(posts.authorId),
    cheered: marked(cheers),
    bookmarked: marked(bookmarks),
  };
}

/** Takes rows that the viewer may read. Only a page with a health share costs a query. */
export async function toPosts(ctx: Context, rows: CardRow[]): Promise<Post[]> {
  const shareIds = rows.map(({ shareId }) => shareId);
  const shares = await shareViewsByIds(ctx, shareIds);
  return rows.map((row) =>
    // Copying a row of this width costs more than reading it did.
    Object.assign(row, {
      imageIds: row.images.map(({ id }) => id),
      share: shares.get(row.shareId ?? '') ?? null,
      pinned: row.pinnedAt !== null,
    }),
  );
}

export async function toPage(ctx: Context, page: Page<CardRow>): Promise<Page<Post>> {
  return { ...page, items: await toPosts(ctx, page.items) };
}

/** What names a post in one line. */
export function headlineOf({ title, body }: Pick<PostRow, 'title' | 'body'>): string {
  return excerpt(title ?? body, HEADLINE_LENGTH);
}

export async function readPost(ctx: Context, viewer: Viewer, id: string): Promise<PostDetail> {
  const row = found(
    await ctx.db
      .select({ ...cardColumns(viewer.id), body: posts.body })
      .from(posts)
      .where(and(eq(posts.id, id), openable(viewer))),
  );
  const disease = found(await diseasesByIds(ctx, [row.diseaseId]));
  const withheld = row.status === 'deleted' && { authorId: null, nickname: null };
  return postVersions.stamp({ ...found(await toPosts(ctx, [row])), ...withheld, disease });
}

export async function ownPosts(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<Post>> {
  const paging = keyset([posts.seq], query);
  const rows = await paging.rows(
    ctx.db.select(cardColumns(viewer.id)).from(posts),
    eq(posts.authorId, viewer.id),
    ne(posts.status, 'deleted'),
  );
  return toPage(
    ctx,
    paging.page(rows, (row) => [row.seq]),
  );
}

export async function bookmarkedPosts(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<Post>> {
  const paging = keyset([bookmarks.createdAt, bookmarks.postId], query);
  const rows = await paging.rows(
    ctx.db
      .select({ ...cardColumns(viewer.id), savedAt: bookmarks.createdAt })
      .from(bookmarks)
      .innerJoin(posts, eq(posts.id, bookmarks.postId)),
    eq(bookmarks.userId, viewer.id),
    readable(viewer, posts),
  );
  return toPage(
    ctx,
    paging.page(rows, (row) => [row.savedAt, row.id]),
  );
}
