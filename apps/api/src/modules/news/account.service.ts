import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { requestsOf } from './coverage.service';
import { newsBookmarks, newsReads } from './news.tables';
import { credentialOf } from './team.service';

export async function exportNews(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  return {
    newsBookmarks: await ctx.db
      .select({ newsId: newsBookmarks.newsId, createdAt: newsBookmarks.createdAt })
      .from(newsBookmarks)
      .where(eq(newsBookmarks.userId, userId)),
    newsRead: await ctx.db
      .select({ newsId: newsReads.newsId })
      .from(newsReads)
      .where(eq(newsReads.userId, userId)),
    newsRequests: await requestsOf(ctx, userId),
    newsCredential: (await credentialOf(ctx, userId)) || undefined,
  };
}
