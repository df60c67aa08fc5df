import type { NewsSummary } from '@rare/core/contract/news';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { and, eq, sql } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { uuidArray } from './names';
import { news, newsBookmarks, newsReads } from './news.tables';
import { enabledDiseaseIds, getNews, readable } from './reading.service';

export async function markRead(
  ctx: Context,
  viewer: Viewer,
  newsId: string,
  readVersion: number,
): Promise<void> {
  const version = Math.min(readVersion, (await getNews(ctx, viewer, newsId)).version);
  await ctx.db
    .insert(newsReads)
    .values({ userId: viewer.id, newsId, version })
    .onConflictDoUpdate({
      target: [newsReads.userId, newsReads.newsId],
      set: { version: sql`greatest(${newsReads.version}, ${version})` },
    });
}

export async function setBookmark(
  ctx: Context,
  viewer: Viewer,
  newsId: string,
  bookmarked: boolean,
): Promise<void> {
  if (bookmarked) {
    await getNews(ctx, viewer, newsId);
    const bookmark = { userId: viewer.id, newsId, createdAt: isoNow(ctx) };
    await ctx.db.insert(newsBookmarks).values(bookmark).onConflictDoNothing();
  } else {
    await ctx.db
      .delete(newsBookmarks)
      .where(and(eq(newsBookmarks.userId, viewer.id), eq(newsBookmarks.newsId, newsId)));
  }
}

export async function listBookmarks(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<NewsSummary>> {
  const { createdAt, newsId } = newsBookmarks;
  const paging = keyset([createdAt, newsId], query);
  const enabled = uuidArray(await enabledDiseaseIds(ctx));
  const isEnabled = sql`case when ${news.content} ->> 'allDiseases' = 'true' then cardinality(${enabled}) > 0
    else jsonb_exists_any(${news.content} -> 'diseaseIds', ${enabled}::text[]) end`;
  const rows = await paging.rows(
    ctx.db.select({ createdAt, newsId }).from(newsBookmarks).innerJoin(news, eq(news.id, newsId)),
    eq(newsBookmarks.userId, viewer.id),
    isEnabled,
  );
  const { items, nextCursor } = paging.page(rows, (row) => [row.createdAt, row.newsId]);
  const ids = items.map((row) => row.newsId);
  return { items: await readable(ctx, viewer, ids), nextCursor };
}
