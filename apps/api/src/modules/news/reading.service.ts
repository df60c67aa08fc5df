import type { NewsSummary, SourceRegion } from '@rare/core/contract/news';
import { textsOf, type FinishedNews } from '@rare/core/contract/news-content';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { NIL } from 'uuid';
import type { Context, Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { jsonRows, preparedVariants, unplanned } from '../../db/prepared';
import { found } from '../../db/results';
import { newsEnabledDiseases, newsEnabledNames } from '../diseases/diseases.service';
import { familyOf } from '../diseases/family.service';
import { trialsByIds } from '../trials/trials.service';
import { pickFrom, uuidArray } from './names';
import { LIVE_FOR_ALL, news, newsBookmarks, newsFeed, newsReads } from './news.tables';
import { newsSearch } from './versions';

export async function enabledDiseaseIds(ctx: Context): Promise<string[]> {
  return (await newsEnabledDiseases(ctx)).map(({ id }) => id);
}

function titlesOnly({ ko, en }: NewsSummary['texts']): NewsSummary['texts'] {
  const withheld = { summary: '', meaning: '' };
  return { ko: ko && { ...ko, ...withheld }, en: en && { ...en, ...withheld } };
}

type ReadRow = Pick<NewsSummary, 'id' | 'version' | 'corrections' | 'retraction' | 'diseases'> & {
  content: FinishedNews;
  publishedAt: string;
  readVersion: number | null;
  bookmarked: boolean | null;
  /** It is for all diseases, and some disease has news. */
  allDiseases: boolean | null;
};

/**
 * The only way from a summary to a reader. It leaves out whatever is unpublished, and names only
 * the diseases that have news enabled. `ids` is an array, whose order it keeps.
 */
function readableRows(ids: SQL): SQL<ReadRow[]> {
  const { id, version, content, publishedAt, corrections, retraction } = news;
  const mine = sql`where user_id = ${sql.placeholder('userId')} and news_id = news.id`;
  const diseaseIds = sql`jsonb_array_elements_text(news.content -> 'diseaseIds')`;
  return jsonRows(
    {
      ...{ id, version, content, publishedAt, corrections, retraction },
      diseases: newsEnabledNames(diseaseIds),
      allDiseases: sql`(select true from diseases
        where news_enabled and news.content ->> 'allDiseases' = 'true' limit 1)`,
      readVersion: sql`(select version from ${newsReads} ${mine})`,
      bookmarked: sql`(select true from ${newsBookmarks} ${mine})`,
    },
    sql`from unnest(${ids}) with ordinality listed(id, place),
          lateral (select * from news where news.id = listed.id limit 1) news
        where status in ('published', 'retracted') order by place`,
  );
}

async function toSummaries(
  ctx: Context,
  viewer: Viewer | null,
  rows: ReadRow[],
): Promise<NewsSummary[]> {
  const shown = rows.filter(({ content, diseases, allDiseases }) =>
    content.allDiseases ? allDiseases : diseases.length > 0,
  );
  const trials = await trialsByIds(
    ctx,
    shown.flatMap(({ content }) => content.trialIds),
  );
  return shown.map(({ content, ...row }) => ({
    id: row.id,
    version: row.version,
    texts: row.retraction ? titlesOnly(textsOf(content)) : textsOf(content),
    diseases: row.allDiseases ? [] : row.diseases,
    allDiseases: row.allDiseases !== null,
    sourceRegion: content.sourceRegion,
    evidence: content.evidence,
    sourceName: content.sourceName,
    sourceDate: content.sourceDate,
    sourceLink: content.sourceLink,
    reviewerCredential: content.reviewerCredential,
    trials: row.retraction ? [] : pickFrom(trials, content.trialIds),
    publishedAt: row.publishedAt,
    corrections: row.corrections,
    retraction: row.retraction,
    unread: viewer !== null && (row.readVersion ?? 0) < row.version,
    bookmarked: row.bookmarked !== null,
  }));
}

const rowsByIds = preparedVariants('news_by_ids', () => readableRows(unplanned('ids', 'uuid[]')));

export async function readable(
  ctx: Context,
  viewer: Viewer | null,
  ids: string[],
): Promise<NewsSummary[]> {
  if (ids.length === 0) return [];
  return toSummaries(ctx, viewer, await rowsByIds(ctx, [], { userId: viewer?.id ?? NIL, ids }));
}

/** Each disease gives its own newest few from the index, so history's length does not matter. */
const listRows = preparedVariants('news_list', (byDisease: boolean, byRegion: boolean) => {
  const matching = and(
    sql`(published_at, news_id) < (${unplanned('at', 'timestamptz')}, ${unplanned('id', 'uuid')})`,
    byRegion ? sql`source_region = ${unplanned('region', 'text')}` : undefined,
  );
  const wanted = byDisease ? sql`diseases.id = any(${unplanned('family', 'uuid[]')})` : sql`true`;
  const newest = sql`order by published_at desc, news_id desc limit ${unplanned('limit', 'int')}`;
  const forAll = sql`select id news_id, published_at, content ->> 'sourceRegion' source_region
    from news where ${LIVE_FOR_ALL}`;
  return readableRows(sql`array(
      select news_id from (
        select head.* from diseases, lateral (
          select news_id, published_at from news_feed
          where disease_id = diseases.id and ${matching} ${newest}) head
        where news_enabled and ${wanted}
        union (
          select news_id, published_at from (${forAll}) for_all
          where ${matching} and exists (select from diseases where news_enabled and ${wanted})
          ${newest})
      ) heads ${newest})`);
});

type NewsQuery = PageQuery & { diseaseId?: string[]; sourceRegion?: SourceRegion; q?: string };

/** Left unprepared, since its best plan depends on how many summaries match. */
async function searchNews(
  ctx: Context,
  viewer: Viewer | null,
  query: NewsQuery,
  family: string[] | undefined,
): Promise<Page<NewsSummary>> {
  const wanted = (await enabledDiseaseIds(ctx)).filter((id) => family?.includes(id) ?? true);
  if (wanted.length === 0) return { items: [], nextCursor: null };
  const { where, orderBy, limit, page } = keyset([news.publishedAt, news.id], query);
  const filed = and(
    eq(newsFeed.newsId, news.id),
    sql`${newsFeed.diseaseId} = any(${uuidArray(wanted)})`,
    query.sourceRegion && eq(newsFeed.sourceRegion, query.sourceRegion),
  );
  const forAll = and(
    LIVE_FOR_ALL,
    query.sourceRegion && sql`content ->> 'sourceRegion' = ${query.sourceRegion}`,
  );
  const keys = await ctx.db
    .select({ id: news.id, publishedAt: news.publishedAt })
    .from(news)
    .where(
      and(
        eq(news.status, 'published'),
        query.q ? await newsSearch.matches(ctx, query.q) : undefined,
        or(sql`exists (select from ${newsFeed} where ${filed})`, forAll),
        where,
      ),
    )
    .orderBy(...orderBy)
    .limit(limit);
  const { items, nextCursor } = page(keys, ({ publishedAt, id }) => [publishedAt ?? '', id]);
  const ids = items.map(({ id }) => id);
  return { items: await readable(ctx, viewer, ids), nextCursor };
}

export async function listNews(
  ctx: Context,
  viewer: Viewer | null,
  query: NewsQuery,
): Promise<Page<NewsSummary>> {
  const family = query.diseaseId && (await familyOf(ctx, query.diseaseId));
  if (query.q) return searchNews(ctx, viewer, query, family);
  const { after, limit, page } = keyset([newsFeed.publishedAt, newsFeed.newsId], query);
  const [at, id] = after ?? ['infinity', NIL];
  const values = { userId: viewer?.id ?? NIL, family, region: query.sourceRegion, at, id, limit };
  const rows = await listRows(ctx, [Boolean(family), Boolean(query.sourceRegion)], values);
  const { items, nextCursor } = page(rows, (row) => [row.publishedAt, row.id]);
  return { items: await toSummaries(ctx, viewer, items), nextCursor };
}

export async function getNews(
  ctx: Context,
  viewer: Viewer | null,
  id: string,
): Promise<NewsSummary> {
  return found(await readable(ctx, viewer, [id]));
}
