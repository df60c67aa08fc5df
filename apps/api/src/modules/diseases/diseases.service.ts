import type { Disease } from '@rare/core/contract/diseases';
import { errors } from '@rare/core/contract/errors';
import type { Page } from '@rare/core/contract/page';
import { eq, ilike, inArray, or } from 'drizzle-orm';
import { v5 as uuidFromName } from 'uuid';
import type { Context } from '../../context';
import { diseases } from './diseases.tables';

export type DiseaseRow = typeof diseases.$inferSelect;

/** A catalogue disease has the same id on every install. */
export function diseaseIdOf(orphaCode: string): string {
  return uuidFromName(`http://www.orpha.net/ORDO/Orphanet_${orphaCode}`, uuidFromName.URL);
}

/** The diseases with these ids, in their order. Unknown ids are left out. */
export async function diseasesByIds(ctx: Context, ids: string[]): Promise<DiseaseRow[]> {
  const rows = await ctx.db.select().from(diseases).where(inArray(diseases.id, ids));
  return [...new Set(ids)].flatMap((id) => rows.filter((row) => row.id === id));
}

/** The ids without repeats, or a refusal on `field` if one is unknown. */
export async function requireDiseases(
  ctx: Context,
  ids: string[],
  field = 'diseaseIds',
): Promise<string[]> {
  const known = (await diseasesByIds(ctx, ids)).map(({ id }) => id);
  if (known.length < new Set(ids).size) throw errors.invalid_input({ [field]: 'unknown_disease' });
  return known;
}

/**
 * The diseases themselves, those that they are subtypes of, and their subtypes. It runs both
 * ways: what a member of these sees, and whose members see a thing filed under these.
 */
export async function withRelatives(ctx: Context, ids: string[]): Promise<string[]> {
  const rows = await ctx.db
    .select({ id: diseases.id, parentId: diseases.parentId })
    .from(diseases)
    .where(or(inArray(diseases.id, ids), inArray(diseases.parentId, ids)));
  return [...new Set(rows.flatMap(({ id, parentId }) => (parentId ? [id, parentId] : [id])))];
}

export async function setNewsEnabled(ctx: Context, id: string, enabled: boolean): Promise<void> {
  await ctx.db.update(diseases).set({ newsEnabled: enabled }).where(eq(diseases.id, id));
}

export async function newsEnabledDiseases(ctx: Context): Promise<DiseaseRow[]> {
  return ctx.db.select().from(diseases).where(eq(diseases.newsEnabled, true));
}

export async function searchDiseases(
  ctx: Context,
  q: string,
  limit: number,
): Promise<Page<Disease>> {
  const part = `%${q.replace(/[\\%_]/g, '\\$&')}%`;
  const matches = or(ilike(diseases.nameKo, part), ilike(diseases.nameEn, part));
  const items = await ctx.db.select().from(diseases).where(matches).limit(limit);
  return { items, nextCursor: null };
}

const STARTERS = [
  ['324', '파브리병', 'Fabry disease', 'MONDO_0010526'],
  ['365', '폼페병', 'Pompe disease', 'MONDO_0009290'],
  ['803', '루게릭병', 'Amyotrophic lateral sclerosis', 'MONDO_0004976'],
  ['98896', '뒤센 근이영양증', 'Duchenne muscular dystrophy', 'MONDO_0010679'],
  ['70', '척수성 근위축증', 'Spinal muscular atrophy', 'MONDO_0019079'],
  ['83330', '척수성 근위축증 1형', 'Spinal muscular atrophy type 1', 'MONDO_0009669', '70'],
] as const;

export async function addStarterDiseases(ctx: Context): Promise<void> {
  const rows = STARTERS.map(([orphaCode, nameKo, nameEn, efoId, parent]) => {
    const parentId = parent && diseaseIdOf(parent);
    return { id: diseaseIdOf(orphaCode), orphaCode, nameKo, nameEn, efoId, parentId };
  });
  await ctx.db.insert(diseases).values(rows).onConflictDoNothing();
}
