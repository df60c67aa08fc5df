import type { GeneAssociations } from '@rare/core/contract/articles';
import type { Page } from '@rare/core/contract/page';
import { HOUR_MS, MINUTE_MS } from '@rare/core/rules/local-time';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { isoNow, perContext, type Context } from '../../context';
import { geneProvider } from '../../services/genes';
import { publishedArticle } from '../articles/articles.service';
import { diseasesByIds } from '../diseases/diseases.service';
import { geneScores } from './genes.tables';

/** Open Targets publishes a release each quarter. */
const FRESH_MS = 7 * 24 * HOUR_MS;
/** However many people are reading, a process asks the same thing at most this often. */
const ASK_EVERY_MS = MINUTE_MS;

const attempts = perContext(() => new Map<string, { at: string; done: Promise<void> }>());

async function fetchAndKeep(ctx: Context, efoId: string, symbols: string[]): Promise<void> {
  try {
    const scores = await geneProvider(ctx).scores(efoId, symbols);
    const fetchedAt = isoNow(ctx);
    await ctx.db
      .insert(geneScores)
      .values(scores.map((score) => ({ ...score, efoId, fetchedAt })))
      .onConflictDoUpdate({
        target: [geneScores.efoId, geneScores.symbol],
        set: {
          name: sql`excluded.name`,
          score: sql`excluded.score`,
          known: sql`excluded.known`,
          fetchedAt,
        },
      });
  } catch (err) {
    ctx.log.warn({ err }, 'gene scores unavailable');
  }
}

/** Gives the seconds until the same thing may be asked again. */
async function refresh(ctx: Context, efoId: string, symbols: string[]): Promise<number> {
  const recent = attempts(ctx);
  for (const [key, { at }] of recent) if (at <= isoNow(ctx, -ASK_EVERY_MS)) recent.delete(key);
  const key = [efoId, ...symbols].join();
  const attempt = recent.get(key) ?? { at: isoNow(ctx), done: fetchAndKeep(ctx, efoId, symbols) };
  recent.set(key, attempt);
  await attempt.done;
  return Math.max(
    0,
    Math.ceil((Date.parse(attempt.at) + ASK_EVERY_MS - ctx.now().getTime()) / 1000),
  );
}

/** The kept scores, if every symbol has one, dated by the oldest. */
async function kept(
  ctx: Context,
  efoId: string,
  symbols: string[],
): Promise<GeneAssociations['data']> {
  const scores = await ctx.db
    .select()
    .from(geneScores)
    .where(and(eq(geneScores.efoId, efoId), inArray(geneScores.symbol, symbols)))
    .orderBy(sql`${geneScores.score} desc nulls last`, geneScores.symbol);
  const [fetchedAt] = scores.map((row) => row.fetchedAt).sort();
  if (!fetchedAt || scores.length < symbols.length) return null;
  return { scores, fetchedAt, stale: fetchedAt < isoNow(ctx, -FRESH_MS) };
}

async function scoresOf(
  ctx: Context,
  efoId: string | null,
  symbols: string[],
): Promise<Omit<GeneAssociations, 'disease'>> {
  if (!efoId) return { data: null, retryInSeconds: null };
  const data = await kept(ctx, efoId, symbols);
  if (data && !data.stale) return { data, retryInSeconds: 0 };
  const retryInSeconds = await refresh(ctx, efoId, symbols);
  return { data: await kept(ctx, efoId, symbols), retryInSeconds };
}

export async function articleGenes(ctx: Context, id: string): Promise<Page<GeneAssociations>> {
  const { diseaseIds, geneSymbols } = await publishedArticle(ctx, id);
  const diseases = geneSymbols.length > 0 ? await diseasesByIds(ctx, diseaseIds) : [];
  const items = diseases.map(async (disease) => ({
    disease,
    ...(await scoresOf(ctx, disease.efoId, geneSymbols)),
  }));
  return { items: await Promise.all(items), nextCursor: null };
}
