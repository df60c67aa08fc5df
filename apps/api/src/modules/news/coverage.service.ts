import type { NewsCoverage } from '@rare/core/contract/news';
import type { DeskCoverage } from '@rare/core/contract/news-desk';
import { and, asc, count, desc, eq, gt, sql } from 'drizzle-orm';
import { NIL } from 'uuid';
import { isoNow, type Context, type Viewer } from '../../context';
import { found } from '../../db/results';
import { diseasesByIds, newsEnabledDiseases } from '../diseases/diseases.service';
import { setNewsEnabled, withRelatives } from '../diseases/diseases.service';
import { withdrawFromAll } from '../notifications/revising.service';
import { uuidArray } from './names';
import { LIVE_FOR_ALL, news, newsFeed, newsRequests } from './news.tables';
import { enabledDiseaseIds } from './reading.service';

const MAX_RANKED_REQUESTS = 100;
const WITHDRAWAL_CHUNK = 1000;

/** The diseases whose members get news: the enabled ones and their relatives. */
async function coveredDiseaseIds(ctx: Context): Promise<string[]> {
  return withRelatives(ctx, await enabledDiseaseIds(ctx));
}

export function requestsOf(
  ctx: Context,
  userId: string,
): Promise<{ diseaseId: string; createdAt: string }[]> {
  const { diseaseId, createdAt } = newsRequests;
  return ctx.db
    .select({ diseaseId, createdAt })
    .from(newsRequests)
    .where(eq(newsRequests.userId, userId));
}

export async function coverageOf(
  ctx: Context,
  viewer: Viewer | null,
  diseaseIds?: string[],
): Promise<NewsCoverage[]> {
  const covered = await coveredDiseaseIds(ctx);
  const requests = viewer ? await requestsOf(ctx, viewer.id) : [];
  const diseases = await (diseaseIds ? diseasesByIds(ctx, diseaseIds) : newsEnabledDiseases(ctx));
  return diseases.map((disease) => ({
    disease,
    covered: covered.includes(disease.id),
    requested: requests.some(({ diseaseId }) => diseaseId === disease.id),
  }));
}

export async function setRequested(
  ctx: Context,
  { id: userId }: Viewer,
  diseaseId: string,
  requested: boolean,
): Promise<void> {
  found(await diseasesByIds(ctx, [diseaseId]));
  if (requested) {
    const request = { userId, diseaseId, createdAt: isoNow(ctx) };
    await ctx.db.insert(newsRequests).values(request).onConflictDoNothing();
  } else {
    await ctx.db
      .delete(newsRequests)
      .where(and(eq(newsRequests.userId, userId), eq(newsRequests.diseaseId, diseaseId)));
  }
}

async function longestWithoutNews(ctx: Context): Promise<DeskCoverage['enabled']> {
  const diseases = await newsEnabledDiseases(ctx);
  const lastPublishedAt = sql`(select max(published_at) from ${newsFeed} where disease_id = enabled.id)`;
  const rows = await ctx.db
    .select({
      id: sql<string>`enabled.id`,
      lastPublishedAt: lastPublishedAt.mapWith(newsFeed.publishedAt),
    })
    .from(sql`unnest(${uuidArray(diseases.map(({ id }) => id))}) enabled (id)`);
  const last = new Map(rows.map((row) => [row.id, row.lastPublishedAt]));
  const orderOf = ({ id, nameEn }: (typeof diseases)[number]): string =>
    `${last.get(id) ?? '0'} ${nameEn}`;
  return diseases
    .sort((a, b) => orderOf(a).localeCompare(orderOf(b)))
    .map((disease) => ({ disease, lastPublishedAt: last.get(disease.id) ?? null }));
}

async function mostRequested(ctx: Context): Promise<DeskCoverage['requested']> {
  const ranked = await ctx.db
    .select({ id: newsRequests.diseaseId, requests: count() })
    .from(newsRequests)
    .where(sql`${newsRequests.diseaseId} <> all(${uuidArray(await coveredDiseaseIds(ctx))})`)
    .groupBy(newsRequests.diseaseId)
    .orderBy(desc(count()), asc(newsRequests.diseaseId))
    .limit(MAX_RANKED_REQUESTS);
  const requests = new Map(ranked.map((row) => [row.id, row.requests]));
  const diseases = await diseasesByIds(ctx, [...requests.keys()]);
  return diseases.map((disease) => ({ disease, requests: requests.get(disease.id) ?? 0 }));
}

export async function deskCoverage(ctx: Context): Promise<DeskCoverage> {
  return { enabled: await longestWithoutNews(ctx), requested: await mostRequested(ctx) };
}

/** A notification holds a summary's title, so it goes when its summary loses its last disease. */
async function withdrawHidden(ctx: Context, diseaseId: string): Promise<void> {
  const enabled = new Set(await enabledDiseaseIds(ctx));
  if (enabled.size === 0) {
    const forAll = await ctx.db
      .select({ id: news.id })
      .from(news)
      .where(LIVE_FOR_ALL)
      .for('no key update');
    await withdrawFromAll(
      ctx,
      'news',
      forAll.map(({ id }) => id),
    );
  }
  for (let afterId: string | undefined = NIL; afterId;) {
    const rows: { id: string; diseaseIds: string[] }[] = await ctx.db
      .select({ id: news.id, diseaseIds: sql<string[]>`${news.content} -> 'diseaseIds'` })
      .from(newsFeed)
      .innerJoin(news, eq(news.id, newsFeed.newsId))
      .where(and(eq(newsFeed.diseaseId, diseaseId), gt(newsFeed.newsId, afterId)))
      .orderBy(asc(newsFeed.newsId))
      .limit(WITHDRAWAL_CHUNK)
      .for('no key update', { of: news });
    const hidden = rows.filter((row) => !row.diseaseIds.some((id) => enabled.has(id)));
    const ids = hidden.map(({ id }) => id);
    await withdrawFromAll(ctx, 'news', ids);
    afterId = rows[WITHDRAWAL_CHUNK - 1]?.id;
  }
}

export function switchNews(ctx: Context, diseaseId: string, enabled: boolean): Promise<void> {
  return ctx.transaction(async () => {
    found(await diseasesByIds(ctx, [diseaseId]));
    await setNewsEnabled(ctx, diseaseId, enabled);
    if (!enabled) await withdrawHidden(ctx, diseaseId);
  });
}
