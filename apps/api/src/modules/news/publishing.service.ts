import { textFor } from '@rare/core/contract/news';
import { sourceDateOf, textsOf, type FinishedNews } from '@rare/core/contract/news-content';
import { and, eq } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';
import type { Task } from '../../services/tasks';
import { membersWithDiseases } from '../accounts/accounts.service';
import { outdate } from '../changes/changes.service';
import { diseasesByIds } from '../diseases/diseases.service';
import { defineBroadcast } from '../notifications/broadcast.service';
import {
  retitleNotifications,
  withdrawFromAll,
  type Titles,
} from '../notifications/revising.service';
import { news, newsFeed } from './news.tables';
import { enabledDiseaseIds } from './reading.service';
import { lockSummary, writeVersion, type NewsRow } from './versions';

/** Makes readers' lists agree with a summary as it now stands. */
export async function updateNewsFeeds(ctx: Context, row: NewsRow): Promise<void> {
  const { id: newsId, publishedAt } = row;
  await ctx.db.delete(newsFeed).where(eq(newsFeed.newsId, newsId));
  if (row.status !== 'published' || !publishedAt || row.content.allDiseases) return;
  const { diseaseIds, sourceRegion } = row.content as FinishedNews;
  await ctx.db
    .insert(newsFeed)
    .values(diseaseIds.map((diseaseId) => ({ newsId, diseaseId, sourceRegion, publishedAt })));
}

/** Those of a summary's diseases that have news enabled. */
export async function enabledDiseasesOf(
  ctx: Context,
  { content }: Pick<NewsRow, 'content'>,
): Promise<string[]> {
  if (content.allDiseases) return enabledDiseaseIds(ctx);
  const diseases = await diseasesByIds(ctx, content.diseaseIds);
  return diseases.filter(({ newsEnabled }) => newsEnabled).map(({ id }) => id);
}

export function titlesOf({ content }: Pick<NewsRow, 'content'>): Titles {
  const texts = textsOf(content);
  return { title: textFor(texts, 'ko').title, titleEn: textFor(texts, 'en').title };
}

export function retitle(ctx: Context, row: NewsRow): Promise<void> {
  return retitleNotifications(ctx, 'news', [{ id: row.id, ...titlesOf(row) }]);
}

/** Each chunk looks again, under a lock, so a retraction or a disabled disease stops the rest. */
export const newsBroadcast = defineBroadcast(
  'news.notify',
  async (ctx, { targetId, afterId, limit }) => {
    const [row] = await ctx.db
      .select({ content: news.content })
      .from(news)
      .where(and(eq(news.id, targetId), eq(news.status, 'published')))
      .for('share');
    if (!row) return undefined;
    const diseaseIds = await enabledDiseasesOf(ctx, row);
    return {
      ...titlesOf(row),
      userIds: await membersWithDiseases(ctx, diseaseIds, afterId, limit),
    };
  },
);

/** Publishes a locked summary, and queues its readers' notifications in the same transaction. */
export async function goLive(
  ctx: Context,
  locked: NewsRow,
  editorId: string | null,
  written = locked.content,
): Promise<NewsRow> {
  const content = { ...written, sourceDate: sourceDateOf(written.sourceDate) };
  const changes = { status: 'published', content, publishedAt: isoNow(ctx) } as const;
  const row = await writeVersion(ctx, locked, 'published', editorId, changes);
  await updateNewsFeeds(ctx, row);
  await withdrawFromAll(ctx, 'newsReviewRequest', [row.id]);
  await newsBroadcast.notify(ctx, {
    event: 'newsPublished',
    targetId: row.id,
    link: `/news/${row.id}`,
  });
  return row;
}

/** It publishes the text as last saved, and lapses if the time was put off or cancelled. */
export const scheduledPublication: Task<{ id: string }> = {
  name: 'news.publish',
  async run(ctx, { id }) {
    const row = await lockSummary(ctx, id);
    if (row?.status === 'scheduled' && row.publishedAt && row.publishedAt <= isoNow(ctx)) {
      await goLive(ctx, row, row.editorId);
      await outdate(ctx, { subject: 'news' }, { subject: 'newsDesk' });
    }
  },
};
