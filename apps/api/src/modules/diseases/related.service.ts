import { and, arrayOverlaps, asc, isNotNull, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { diseases } from './diseases.tables';

/** The ids of familiar diseases, not subtypes, that are caused by one of these genes. */
export async function diseasesOfGenes(ctx: Context, genes: string[]): Promise<string[]> {
  if (genes.length === 0) return [];
  const familiar = and(isNotNull(diseases.rank), isNull(diseases.parentId));
  const rows = await ctx.db
    .select({ id: diseases.id })
    .from(diseases)
    .where(and(familiar, arrayOverlaps(diseases.genes, genes)))
    .orderBy(asc(diseases.rank));
  return rows.map(({ id }) => id);
}
