import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { replaceId, withReplaced, type Replacement } from '../../db/replace-id';
import { leads, news, newsFeed, newsRequests, newsRevisions, reviewSteps } from './news.tables';

/** Files summaries, their revisions, approvals, leads and requests under another disease. */
export async function moveNews(ctx: Context, ids: Replacement): Promise<void> {
  const listed = sql`array(select jsonb_array_elements_text(content -> 'diseaseIds')::uuid)`;
  const content = sql`jsonb_set(content, '{diseaseIds}', to_jsonb(${withReplaced(listed, ids)}))`;
  for (const table of [news, newsRevisions, reviewSteps]) {
    await ctx.db
      .update(table)
      .set({ content })
      .where(sql`content -> 'diseaseIds' ? ${ids.from}::text`);
  }
  for (const [table, other] of [
    [newsFeed, newsFeed.newsId],
    [newsRequests, newsRequests.userId],
  ] as const) {
    const already = ctx.db.select({ other }).from(table).where(eq(table.diseaseId, ids.into));
    await ctx.db.delete(table).where(and(eq(table.diseaseId, ids.from), inArray(other, already)));
    await replaceId(ctx, table.diseaseId, ids);
  }
  await replaceId(ctx, leads.diseaseIds, ids);
}
