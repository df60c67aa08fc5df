import { articleErrors } from '@rare/core/contract/articles';
import type { Article, ArticleInput, ArticleQuery } from '@rare/core/contract/articles';
import type { ArticleStatus, ArticleSummary } from '@rare/core/contract/articles';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { and, arrayOverlaps, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';
import { replaceId, type Replacement } from '../../db/replace-id';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { requireRetry, versionsOver } from '../../db/versions';
import { requireDiseases, withRelatives, withDiseases } from '../diseases/diseases.service';
import { articles } from './articles.tables';

const { body: _, ...SUMMARY } = getTableColumns(articles);
const versions = versionsOver(
  'title',
  'category',
  'diseaseIds',
  'body',
  'reviewerCredential',
  'geneSymbols',
  'status',
);
const isPublished = eq(articles.status, 'published');

async function pageBy(
  ctx: Context,
  date: 'publishedAt' | 'updatedAt',
  filter: SQL | undefined,
  query: PageQuery,
): Promise<Page<ArticleSummary>> {
  const paging = keyset([articles[date], articles.id], query);
  const rows = await paging.rows(ctx.db.select(SUMMARY).from(articles), filter);
  return paging.page(await withDiseases(ctx, rows), (row) => [row[date] ?? '', row.id]);
}

/** Filed under one of these diseases or a relative, or under none, which means every disease. */
async function concerning(ctx: Context, diseaseIds: string[]): Promise<SQL | undefined> {
  const ids = [...diseaseIds, ...(await withRelatives(ctx, diseaseIds))];
  return or(arrayOverlaps(articles.diseaseIds, ids), sql`${articles.diseaseIds} = '{}'`);
}

export async function listArticles(
  ctx: Context,
  { diseaseId, category, ...query }: ArticleQuery,
): Promise<Page<ArticleSummary>> {
  const filter = and(
    isPublished,
    category && eq(articles.category, category),
    diseaseId?.length ? await concerning(ctx, diseaseId) : undefined,
  );
  return pageBy(ctx, 'publishedAt', filter, query);
}

export function listForEditors(
  ctx: Context,
  query: PageQuery & { status: ArticleStatus },
): Promise<Page<ArticleSummary>> {
  return pageBy(ctx, 'updatedAt', eq(articles.status, query.status), query);
}

async function articleWhere(ctx: Context, filter: SQL | undefined): Promise<Article> {
  const rows = await ctx.db.select().from(articles).where(filter);
  return versions.stamp(found(await withDiseases(ctx, rows)));
}

export function publishedArticle(ctx: Context, id: string): Promise<Article> {
  return articleWhere(ctx, and(eq(articles.id, id), isPublished));
}

export function anyArticle(ctx: Context, id: string): Promise<Article> {
  return articleWhere(ctx, eq(articles.id, id));
}

/** A correction keeps the date on which the article was first published. */
export async function saveArticle(
  ctx: Context,
  id: string,
  { basedOn, version, ...input }: ArticleInput,
): Promise<Article> {
  const bySpelling = new Map(input.geneSymbols.map((symbol) => [symbol.toUpperCase(), symbol]));
  const content = {
    ...input,
    diseaseIds: await requireDiseases(ctx, input.diseaseIds),
    geneSymbols: [...bySpelling.values()],
  };
  const values = {
    ...content,
    publishedAt: input.status === 'published' ? isoNow(ctx) : null,
    updatedAt: isoNow(ctx),
  };
  const change = {
    ...values,
    publishedAt: sql`coalesce(${articles.publishedAt}, ${values.publishedAt})`,
    // It tells versions apart, so it moves on even where two processes' clocks disagree.
    updatedAt: sql`greatest(${values.updatedAt}, ${articles.updatedAt} + interval '1 ms')`,
  };
  await ctx.transaction(async () => {
    // A change to a copy never inserts, which would bring back what another editor has deleted.
    if (!version && !basedOn) {
      const added = await ctx.db
        .insert(articles)
        .values({ id, ...values })
        .onConflictDoNothing()
        .returning({ id: articles.id });
      if (added.length > 0) return;
    }
    const it = eq(articles.id, id);
    const stored = found(await ctx.db.select().from(articles).where(it).for('no key update'));
    if (version === 0) return requireRetry(stored, content);
    if (!versions.isChange(stored, content, version)) return;
    if (basedOn && Date.parse(basedOn) !== Date.parse(stored.updatedAt))
      throw articleErrors.article_conflict();
    await ctx.db.update(articles).set(change).where(it);
  });
  return anyArticle(ctx, id);
}

export async function removeArticle(ctx: Context, id: string): Promise<void> {
  await ctx.db.delete(articles).where(eq(articles.id, id));
}

export async function moveArticles(ctx: Context, ids: Replacement): Promise<void> {
  await replaceId(ctx, articles.diseaseIds, ids);
}
