import { MINUTE_MS } from '@rare/core/rules/local-time';
import {
  and,
  arrayOverlaps,
  asc,
  isNotNull,
  isNull,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { perContext, type Context } from '../../context';
import { withRelatives } from './diseases.service';
import { diseases } from './diseases.tables';

const MAX_REMEMBERED = 2000;

const remembered = perContext(() => new Map<string, { family: string[]; until: number }>());

/** The diseases whose posts and news these diseases' lists show. Kept a minute, to spare a query. */
export async function familyOf(ctx: Context, diseaseIds: string[]): Promise<string[]> {
  const families = remembered(ctx);
  const key = diseaseIds.join();
  const now = ctx.now().getTime();
  const known = families.get(key);
  if (known && known.until > now) return known.family;
  const family = await withRelatives(ctx, diseaseIds);
  if (families.size >= MAX_REMEMBERED) families.clear();
  families.set(key, { family, until: now + MINUTE_MS });
  return family;
}

/** Rows whose list of diseases holds one of these, or a relative of one. */
export async function filedUnder(ctx: Context, column: Column, diseaseIds: string[]): Promise<SQL> {
  const family = diseaseIds.length > 0 ? await withRelatives(ctx, diseaseIds) : [];
  return family.length > 0 ? arrayOverlaps(column, family) : sql`false`;
}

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
