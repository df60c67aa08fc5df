import { id as idField } from '@rare/core/contract/fields';
import { searchKey } from '@rare/core/rules/search/keys';
import { eq } from 'drizzle-orm';
import { OperatorError } from '../../config/env';
import type { Context } from '../../context';
import { changeCatalogue, eachRow } from '../catalogues/editions.service';
import { EVERYTHING, outdate } from '../changes/changes.service';
import { takeImportLock } from '../imports/lock.service';
import { withNewNames } from './diseases.importer';
import { diseasesByIds, type DiseaseRow } from './diseases.service';
import { diseases, mergedDiseases } from './diseases.tables';
import { isStarter } from './starters.service';

export const labelOf = ({ id, nameKo, nameEn }: DiseaseRow): string =>
  `${[nameKo, nameEn].filter(Boolean).join(' / ')} (${id})`;

/** The one disease that has this id, or this whole name in either language. */
async function diseaseCalled(ctx: Context, typed: string): Promise<DiseaseRow> {
  const key = searchKey(typed);
  const rows = idField.safeParse(typed).success ? await diseasesByIds(ctx, [typed]) : [];
  if (key && rows.length === 0)
    await eachRow(ctx, diseases, (row) => {
      if ([row.nameKo, row.nameEn].map(searchKey).includes(key)) rows.push(row);
    });
  const [only, another] = rows;
  if (!only) throw new OperatorError(`No disease has the name or id "${typed}".`);
  if (!another) return only;
  throw new OperatorError(
    [`Several diseases are called "${typed}". Give an id:`, ...rows.map(labelOf)].join('\n  '),
  );
}

async function refuseUnfit(ctx: Context, from: DiseaseRow, into: DiseaseRow): Promise<void> {
  const refuse = (why: string): never => {
    throw new OperatorError(`${labelOf(from)} ${why}`);
  };
  if (from.id === into.id) refuse('cannot be merged into itself.');
  if (isStarter(from)) refuse('is in the starter list, which would bring it back. Merge into it.');
  if ((await ctx.db.$count(diseases, eq(diseases.parentId, from.id))) > 0)
    refuse('has subtypes. Give them another parent first.');
}

/** `into` with all that finds `from`, so that a search, a trial or an import now comes to it. */
function combined(from: DiseaseRow, into: DiseaseRow): DiseaseRow {
  const names = { nameKo: into.nameKo || from.nameKo, nameEn: into.nameEn || from.nameEn };
  const taken = Object.values(names);
  const aliases = withNewNames(into.aliases, from.aliases, taken);
  const more = [from.nameKo, from.nameEn, ...from.synonyms];
  const orpha = from.orphaCode ? [`ORPHA:${from.orphaCode}`] : [];
  return {
    ...into,
    ...names,
    aliases,
    synonyms: withNewNames(into.synonyms, more, [...taken, ...aliases]),
    searchTerms: withNewNames(into.searchTerms, from.searchTerms),
    listIds: [...new Set([...into.listIds, ...from.listIds, ...orpha])],
    codes: withNewNames(into.codes, from.codes),
    orphaCode: into.orphaCode ?? from.orphaCode,
    efoId: into.efoId ?? from.efoId,
    genes: into.genes.length > 0 ? into.genes : from.genes,
    rank: into.rank ?? from.rank,
    newsEnabled: into.newsEnabled || from.newsEnabled,
  };
}

/** Moves all that is filed under a duplicate to the disease that it repeats, and removes it. */
export async function mergeDiseases(
  ctx: Context,
  duplicate: string,
  kept: string,
  { dryRun = false } = {},
): Promise<{ from: DiseaseRow; into: DiseaseRow }> {
  // A running import remembers the catalogue, and would write the duplicate back.
  const unlock = await takeImportLock(ctx);
  return changeCatalogue(ctx, 'diseases', async () => {
    const from = await diseaseCalled(ctx, duplicate);
    const into = await diseaseCalled(ctx, kept);
    await refuseUnfit(ctx, from, into);
    if (dryRun) return { from, into };
    // Holds back new posts under it.
    await ctx.db.select().from(diseases).where(eq(diseases.id, from.id)).for('update');
    for (const module of ctx.modules)
      await module.moveDisease?.(ctx, { from: from.id, into: into.id });
    await ctx.db
      .update(mergedDiseases)
      .set({ intoId: into.id })
      .where(eq(mergedDiseases.intoId, from.id));
    await ctx.db
      .insert(mergedDiseases)
      .values({ id: from.id, intoId: into.id })
      .onConflictDoUpdate({ target: mergedDiseases.id, set: { intoId: into.id } });
    await ctx.db.delete(diseases).where(eq(diseases.id, from.id));
    await ctx.db.update(diseases).set(combined(from, into)).where(eq(diseases.id, into.id));
    await outdate(ctx, ...EVERYTHING);
    return { from, into };
  }).finally(unlock);
}

/** The disease with this id, or the one that it was merged into. A merge waits for the lock. */
export async function lockCurrentDisease(
  ctx: Context,
  id: string,
): Promise<DiseaseRow | undefined> {
  const [disease] = await ctx.db
    .select()
    .from(diseases)
    .where(eq(diseases.id, id))
    .for('key share');
  if (disease) return disease;
  const [merged] = await ctx.db.select().from(mergedDiseases).where(eq(mergedDiseases.id, id));
  return merged && lockCurrentDisease(ctx, merged.intoId);
}
