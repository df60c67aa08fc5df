import { diseaseErrors } from '@rare/core/contract/diseases';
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

/** Whether a disease is `ancestorId`, or a subtype of it at any depth. */
export async function descendsFrom(
  ctx: Context,
  row: DiseaseRow,
  ancestorId: string,
): Promise<boolean> {
  if (row.id === ancestorId) return true;
  const [parent] = row.parentId ? await diseasesByIds(ctx, [row.parentId]) : [];
  return parent !== undefined && descendsFrom(ctx, parent, ancestorId);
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

/** Runs a change that no import may overlap: one remembers the catalogue, and would undo it. */
export async function betweenImports<T>(ctx: Context, change: () => Promise<T>): Promise<T> {
  const unlock = await takeImportLock(ctx);
  return changeCatalogue(ctx, 'diseases', change).finally(unlock);
}

/** Moves all that is filed under a duplicate to the disease that it repeats, and removes it. */
export async function mergeInto(ctx: Context, from: DiseaseRow, into: DiseaseRow): Promise<void> {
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
  // A subtype that takes its disease's place must not end up under itself.
  const { parentId } = (await descendsFrom(ctx, into, from.id)) ? from : into;
  await ctx.db.update(diseases).set({ parentId: into.id }).where(eq(diseases.parentId, from.id));
  await ctx.db.delete(diseases).where(eq(diseases.id, from.id));
  await ctx.db
    .update(diseases)
    .set({ ...combined(from, into), parentId })
    .where(eq(diseases.id, into.id));
  await outdate(ctx, ...EVERYTHING);
}

/** The operator's merge, of two diseases that are each given by name or id. */
export function mergeDiseases(
  ctx: Context,
  duplicate: string,
  kept: string,
  { dryRun = false } = {},
): Promise<{ from: DiseaseRow; into: DiseaseRow }> {
  return betweenImports(ctx, async () => {
    const from = await diseaseCalled(ctx, duplicate);
    const into = await diseaseCalled(ctx, kept);
    if (from.id === into.id)
      throw new OperatorError(`${labelOf(from)} cannot be merged into itself.`);
    if (isStarter(from))
      throw new OperatorError(`${labelOf(from)}: ${diseaseErrors.starter_disease().message}`);
    if (!dryRun) await mergeInto(ctx, from, into);
    return { from, into };
  });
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
