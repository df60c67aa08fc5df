import { randomUUID } from 'node:crypto';
import { newsErrors } from '@rare/core/contract/news';
import { EMPTY_DRAFT } from '@rare/core/contract/news-content';
import type { Lead, LeadStatus } from '@rare/core/contract/news-desk';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { withDiseases } from '../diseases/diseases.service';
import { saveDraft } from './editing.service';
import { leads } from './news.tables';
import { credentialOf } from './team.service';

export type LeadRow = typeof leads.$inferSelect;

export async function listLeads(
  ctx: Context,
  query: PageQuery & { status: LeadStatus },
): Promise<Page<Lead>> {
  const paging = keyset([leads.createdAt, leads.id], query);
  const rows = await paging.rows(ctx.db.select().from(leads), eq(leads.status, query.status));
  return paging.page(await withDiseases(ctx, rows), ({ createdAt, id }) => [createdAt, id]);
}

export async function leadOfSummary(ctx: Context, newsId: string): Promise<Lead | null> {
  const rows = await ctx.db.select().from(leads).where(eq(leads.newsId, newsId));
  return (await withDiseases(ctx, rows))[0] ?? null;
}

async function lockLead(ctx: Context, id: string): Promise<LeadRow> {
  return found(await ctx.db.select().from(leads).where(eq(leads.id, id)).for('no key update'));
}

export function dismissLead(ctx: Context, id: string, dismissed: boolean): Promise<void> {
  return ctx.transaction(async () => {
    if ((await lockLead(ctx, id)).newsId) throw newsErrors.news_wrong_status();
    const status = dismissed ? 'dismissed' : 'new';
    await ctx.db.update(leads).set({ status }).where(eq(leads.id, id));
  });
}

/** Carries over the source's facts. Its title and abstract stay behind: editors write their own. */
export function startFromLead(ctx: Context, editorId: string, id: string): Promise<{ id: string }> {
  return ctx.transaction(async () => {
    const lead = await lockLead(ctx, id);
    if (lead.newsId) return { id: lead.newsId };
    const draft = await saveDraft(ctx, {
      ...EMPTY_DRAFT,
      id: randomUUID(),
      editorId,
      version: 0,
      diseaseIds: lead.diseaseIds,
      sourceName: lead.sourceName ?? '',
      sourceDate: lead.sourceDate ?? '',
      sourceLink: lead.link ?? '',
      reviewerCredential: await credentialOf(ctx, editorId),
    });
    await ctx.db.update(leads).set({ status: 'started', newsId: draft.id }).where(eq(leads.id, id));
    return draft;
  });
}
