import type { Page, PageQuery } from '@rare/core/contract/page';
import { type Post, type PostDetail } from '@rare/core/contract/posts';
import { excerpt } from '@rare/core/rules/text/text';
import { and, eq, getTableColumns, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { versionsOver } from '../../db/versions';
import { nicknameOf } from '../accounts/accounts.service';
import { diseasesByIds } from '../diseases/diseases.service';
import { hasBlocks, notBlocked } from '../moderation/blocks.service';
import { shareViewsByIds } from '../shares/shares.service';
import { isIntroduced, openable, readable, type PostRow } from './access.service';
import { bookmarks, cheers, postFollows, posts } from './posts.tables';

const HEADLINE_LENGTH = 60;

export const postVersions = versionsOver(
  'title',
  'topic',
  'body',
  'badge',
  'shareId',
  'images',
  'sharedBoard',
);

type Marks = typeof bookmarks | typeof postFollows;
type ForViewer = 'commentCount' | 'answerCount' | 'acceptedCommentId';
type Added = 'nickname' | 'introduced' | 'cheered' | 'bookmarked';

export type CardRow = PostRow & Pick<Post, Added>;

type Computed = { [Name in ForViewer | Added]: SQL<CardRow[Name]> };
type CardColumns = Omit<typeof posts._.columns, ForViewer> & Computed;

// A scalar subquery is one probe a row. EXISTS may instead hash all of the member's marks.
const marked = (table: Marks | typeof cheers, viewerId: string | SQLWrapper): SQL<boolean> =>
  sql`coalesce((select true from ${table} mark
    where mark.user_id = ${viewerId} and mark.post_id = posts.id), false)`;

/** The select list of a post. Its counts and its accepted answer are those that this member sees. */
export function cardColumns(viewerId: string | SQLWrapper): CardColumns {
  const isSeen = notBlocked(viewerId, sql`reply.author_id`);
  const blockedReplies = (which: SQL): SQL => sql`case when ${hasBlocks(viewerId)}
    then (select count(*)::int from comments reply where reply.post_id = posts.id
      and reply.host = 'post' and reply.status = 'visible' and ${which} and not ${isSeen})
    else 0 end`;
  return {
    ...getTableColumns(posts),
    commentCount: sql`posts.comment_count - ${blockedReplies(sql`true`)}`,
    answerCount: sql`posts.answer_count - ${blockedReplies(sql`not reply.by_author`)}`,
    acceptedCommentId: sql`(select reply.id from comments reply
      where reply.id = posts.accepted_comment_id and reply.status = 'visible' and ${isSeen})`,
    nickname: nicknameOf(posts.authorId),
    introduced: isIntroduced(posts.authorId),
    cheered: marked(cheers, viewerId),
    bookmarked: marked(bookmarks, viewerId),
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

/** For a list that spans diseases. */
export async function withDiseases(ctx: Context, page: Page<Post>): Promise<Page<Post>> {
  const named = await diseasesByIds(ctx, [...new Set(page.items.map((post) => post.diseaseId))]);
  for (const post of page.items) post.disease = named.find(({ id }) => id === post.diseaseId);
  return page;
}

/** What names a post in one line. */
export function headlineOf({ title, body }: Pick<PostRow, 'title' | 'body'>): string {
  return excerpt(title ?? body, HEADLINE_LENGTH);
}

export async function readPost(ctx: Context, viewer: Viewer, id: string): Promise<PostDetail> {
  const row = found(
    await ctx.db
      .select({ ...cardColumns(viewer.id), following: marked(postFollows, viewer.id) })
      .from(posts)
      .where(and(eq(posts.id, id), openable(viewer))),
  );
  const disease = found(await diseasesByIds(ctx, [row.diseaseId]));
  const withheld = row.status === 'deleted' && {
    authorId: null,
    nickname: null,
    introduced: false,
  };
  const post = found(await toPosts(ctx, [row]));
  return postVersions.stamp({ ...post, ...withheld, disease, following: row.following });
}

export function ownPosts(ctx: Context, viewer: Viewer, query: PageQuery): Promise<Page<Post>> {
  return postsBy(ctx, viewer, viewer.id, ne(posts.status, 'deleted'), query);
}

export async function postsBy(
  ctx: Context,
  viewer: Viewer,
  authorId: string,
  which: SQL,
  query: PageQuery,
): Promise<Page<Post>> {
  const paging = keyset([posts.seq], query);
  const rows = await paging.rows(
    ctx.db.select(cardColumns(viewer.id)).from(posts),
    eq(posts.authorId, authorId),
    which,
  );
  return toPage(
    ctx,
    paging.page(rows, (row) => [row.seq]),
  );
}

/** The posts that a member has bookmarked, or follows. */
export async function markedPosts(
  ctx: Context,
  viewer: Viewer,
  marks: Marks,
  query: PageQuery,
): Promise<Page<Post>> {
  const paging = keyset([marks.createdAt, marks.postId], query);
  const rows = await paging.rows(
    ctx.db
      .select({ ...cardColumns(viewer.id), savedAt: marks.createdAt })
      .from(marks)
      .innerJoin(posts, eq(posts.id, marks.postId)),
    eq(marks.userId, viewer.id),
    readable(viewer, posts),
  );
  return toPage(
    ctx,
    paging.page(rows, (row) => [row.savedAt, row.id]),
  );
}
