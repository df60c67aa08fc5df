import type { DeskFilter, DeskSummary, NewsRevision } from '@rare/core/contract/news-desk';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { keyset, type Keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { nicknameOf } from '../accounts/accounts.service';
import { namesFor } from './names';
import { news, newsBookmarks, newsReads, newsRevisions } from './news.tables';
import { awaitsReview, reviewsFor } from './review.service';
import { newsSearch, type NewsRow } from './versions';

async function withNames<Row extends Pick<NewsRow, 'content'>>(ctx: Context, rows: Row[]) {
  const contents = rows.map(({ content }) => content);
  const namesOf = await namesFor(ctx, contents);
  return rows.map((row) => ({ ...row, ...namesOf(row.content) }));
}

const countIn = (marks: typeof newsReads | typeof newsBookmarks): SQL<number> =>
  sql`(select count(*)::int from ${marks} where news_id = news.id)`;

async function summariesWhere(
  ctx: Context,
  where: SQL | undefined,
  { orderBy, limit }: Pick<Keyset, 'orderBy' | 'limit'> = { orderBy: [], limit: 1 },
): Promise<DeskSummary[]> {
  const rows = await ctx.db
    .select({
      ...getTableColumns(news),
      editor: nicknameOf(news.editorId),
      reads: countIn(newsReads),
      bookmarks: countIn(newsBookmarks),
    })
    .from(news)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  const reviewOf = await reviewsFor(ctx, rows);
  return withNames(
    ctx,
    rows.map((row) => ({ ...row, review: reviewOf(row) })),
  );
}

export async function getDeskSummary(ctx: Context, id: string): Promise<DeskSummary> {
  return found(await summariesWhere(ctx, eq(news.id, id)));
}

/** Runs a change and replies with its result, before any other editor's change can follow. */
export function afterChange(
  ctx: Context,
  change: () => Promise<{ id: string }>,
): Promise<DeskSummary> {
  return ctx.transaction(async () => getDeskSummary(ctx, (await change()).id));
}

export async function listDeskSummaries(
  ctx: Context,
  query: PageQuery & { status: DeskFilter; q?: string },
): Promise<Page<DeskSummary>> {
  const paging = keyset([news.savedAt, news.id], query);
  const search = query.q ? await newsSearch.matches(ctx, query.q) : undefined;
  const state = query.status === 'in_review' ? awaitsReview : eq(news.status, query.status);
  const where = and(state, search, paging.where);
  return paging.page(await summariesWhere(ctx, where, paging), (row) => [row.savedAt, row.id]);
}

export async function listRevisions(
  ctx: Context,
  newsId: string,
  query: PageQuery,
): Promise<Page<NewsRevision>> {
  const paging = keyset([newsRevisions.version], query);
  const rows = await paging.rows(
    ctx.db
      .select({ ...getTableColumns(newsRevisions), editor: nicknameOf(newsRevisions.editorId) })
      .from(newsRevisions),
    eq(newsRevisions.newsId, newsId),
  );
  const revisions = rows.map((row) => ({ ...row, id: `${newsId}:${row.version}` }));
  return paging.page(await withNames(ctx, revisions), ({ version }) => [version]);
}
