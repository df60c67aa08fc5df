import type { NewsSummary, SourceRegion } from '@rare/core/contract/news';
import { textsOf, type FinishedNews } from '@rare/core/contract/news-content';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { nameKey } from '@rare/core/rules/text';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { NIL } from 'uuid';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { newsEnabledDiseases, withRelatives } from '../diseases/diseases.service';
import { namesFor } from './names';
import { news, newsBookmarks, newsFeed, newsReads } from './news.tables';

export async function enabledDiseaseIds(ctx: Context): Promise<string[]> {
  return (await newsEnabledDiseases(ctx)).map(({ id }) => id);
}

/** A list of ids as one parameter, however long it is. */
export const uuidArray = (ids: string[]): SQL => sql`${`{${ids.join(',')}}`}::uuid[]`;

/** Every word occurs in the summary's text, whatever its case, width and spacing. */
export function matchesSearch(q = ''): SQL | undefined {
  const words = q.split(/\s+/).map(nameKey).filter(Boolean);
  return and(...words.map((word) => sql`strpos(${news.searchText}, ${word}) > 0`));
}

function titlesOnly({ ko, en }: NewsSummary['texts']): NewsSummary['texts'] {
  const withheld = { summary: '', meaning: '' };
  return { ko: ko && { ...ko, ...withheld }, en: en && { ...en, ...withheld } };
}

/**
 * The only way from a summary to a reader. It leaves out whatever is unpublished, or has no
 * disease with news enabled, and keeps the order of `ids`.
 */
async function readable(
  ctx: Context,
  viewer: Viewer | null,
  ids: string[],
): Promise<NewsSummary[]> {
  if (ids.length === 0) return [];
  const userId = viewer?.id ?? NIL;
  const rows = await ctx.db
    .select({
      id: news.id,
      version: news.version,
      content: news.content,
      publishedAt: news.publishedAt,
      corrections: news.corrections,
      retraction: news.retraction,
      readVersion: newsReads.version,
      bookmarkedAt: newsBookmarks.createdAt,
    })
    .from(news)
    .leftJoin(newsReads, and(eq(newsReads.userId, userId), eq(newsReads.newsId, news.id)))
    .leftJoin(
      newsBookmarks,
      and(eq(newsBookmarks.userId, userId), eq(newsBookmarks.newsId, news.id)),
    )
    .where(and(inArray(news.id, ids), inArray(news.status, ['published', 'retracted'])));
  const contents = rows.map(({ content }) => content);
  const namesOf = await namesFor(ctx, contents);
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .flatMap(({ content, publishedAt, readVersion, bookmarkedAt, ...row }) => {
      const names = namesOf(content);
      const diseases = names.diseases.filter(({ newsEnabled }) => newsEnabled);
      if (diseases.length === 0 || !publishedAt) return [];
      return {
        ...(content as FinishedNews),
        ...row,
        publishedAt,
        diseases,
        texts: row.retraction ? titlesOnly(textsOf(content)) : textsOf(content),
        trials: row.retraction ? [] : names.trials,
        unread: viewer !== null && (readVersion ?? 0) < row.version,
        bookmarked: bookmarkedAt !== null,
      };
    });
}

export async function listNews(
  ctx: Context,
  viewer: Viewer | null,
  query: PageQuery & { diseaseId?: string[]; sourceRegion?: SourceRegion; q?: string },
): Promise<Page<NewsSummary>> {
  const family = query.diseaseId && (await withRelatives(ctx, query.diseaseId));
  const wanted = (await enabledDiseaseIds(ctx)).filter((id) => family?.includes(id) ?? true);
  const { where, orderBy, limit, page } = keyset([newsFeed.publishedAt, newsFeed.newsId], query);
  const search = matchesSearch(query.q);
  // Each disease gives its own newest few from the index, so history's length does not matter.
  const newest = ctx.db
    .select({ id: newsFeed.newsId, publishedAt: newsFeed.publishedAt })
    .from(newsFeed)
    .where(
      and(
        eq(newsFeed.diseaseId, sql`wanted.id`),
        query.sourceRegion && eq(newsFeed.sourceRegion, query.sourceRegion),
        search &&
          sql`exists (select from ${news} where ${news.id} = ${newsFeed.newsId} and ${search})`,
        where,
      ),
    )
    .orderBy(...orderBy)
    .limit(limit)
    .as('newest');
  const keys = await ctx.db
    .selectDistinct({ id: newest.id, publishedAt: newest.publishedAt })
    .from(sql`unnest(${uuidArray(wanted)}) wanted (id)`)
    .crossJoinLateral(newest)
    .orderBy(sql`${newest.publishedAt} desc, ${newest.id} desc`)
    .limit(limit);
  const { items, nextCursor } = page(keys, ({ publishedAt, id }) => [publishedAt, id]);
  const ids = items.map(({ id }) => id);
  return { items: await readable(ctx, viewer, ids), nextCursor };
}

export async function getNews(
  ctx: Context,
  viewer: Viewer | null,
  id: string,
): Promise<NewsSummary> {
  return found(await readable(ctx, viewer, [id]));
}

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
  const { where, orderBy, limit, page } = keyset([createdAt, newsId], query);
  const enabled = uuidArray(await enabledDiseaseIds(ctx));
  const isEnabled = sql`jsonb_exists_any(${news.content} -> 'diseaseIds', ${enabled}::text[])`;
  const rows = await ctx.db
    .select({ createdAt, newsId })
    .from(newsBookmarks)
    .innerJoin(news, eq(news.id, newsId))
    .where(and(eq(newsBookmarks.userId, viewer.id), isEnabled, where))
    .orderBy(...orderBy)
    .limit(limit);
  const { items, nextCursor } = page(rows, (row) => [row.createdAt, row.newsId]);
  const ids = items.map((row) => row.newsId);
  return { items: await readable(ctx, viewer, ids), nextCursor };
}
