import type { DiseaseFacts, DiseaseInput } from '@rare/core/contract/diseases';
import { errors } from '@rare/core/contract/errors';
import { searchKey } from '@rare/core/rules/search/keys';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { found, onViolation } from '../../db/results';
import { requireRetry, versionsOver } from '../../db/versions';
import { changeCatalogue } from '../catalogues/editions.service';
import { diseasesByIds, requireDiseases } from './diseases.service';
import { diseases } from './diseases.tables';
import { diseaseMatcher } from './matcher.service';

/** Twice the most that a disease has in Orphanet and Mondo together. */
const MAX_SUBTYPES = 200;
/** A disease that an editor has saved is familiar, after those of the starter list. */
const EDITED_RANK = 100_000;

const versions = versionsOver(
  'nameKo',
  'nameEn',
  'aliases',
  'orphaCode',
  'efoId',
  'genes',
  'parentId',
);

export async function diseaseFacts(ctx: Context, id: string): Promise<DiseaseFacts> {
  const row = found(await diseasesByIds(ctx, [id]));
  const [parent = null] = row.parentId ? await diseasesByIds(ctx, [row.parentId]) : [];
  const subtypes = await ctx.db
    .select({ id: diseases.id, nameKo: diseases.nameKo, nameEn: diseases.nameEn })
    .from(diseases)
    .where(eq(diseases.parentId, id))
    .orderBy(diseases.rank, diseases.nameEn)
    .limit(MAX_SUBTYPES);
  return { ...versions.stamp(row), parent, subtypes };
}

async function refuseLoop(ctx: Context, id: string, parentId: string): Promise<void> {
  for (let above: string | null = parentId; above !== null;) {
    if (above === id) throw errors.invalid_input({ parentId: 'own_subtype' });
    above = found(await diseasesByIds(ctx, [above])).parentId;
  }
}

/** Two entries of one name would split a community in two. */
async function refuseNamesakes(ctx: Context, id: string, input: DiseaseInput): Promise<void> {
  const matcher = await diseaseMatcher(ctx);
  const [before] = await diseasesByIds(ctx, [id]);
  for (const field of ['nameKo', 'nameEn'] as const) {
    const key = searchKey(input[field]);
    if (key === searchKey(before?.[field] ?? '')) continue;
    const others = await diseasesByIds(ctx, matcher.match(input[field]));
    if (others.some((other) => other.id !== id && searchKey(other[field]) === key)) {
      throw errors.invalid_input({ [field]: 'disease_exists' });
    }
  }
}

export async function saveDisease(
  ctx: Context,
  id: string,
  { version, ...input }: DiseaseInput,
): Promise<DiseaseFacts> {
  await refuseNamesakes(ctx, id, input);
  return changeCatalogue(ctx, 'diseases', async () => {
    if (input.parentId) {
      await requireDiseases(ctx, [input.parentId], 'parentId');
      await refuseLoop(ctx, id, input.parentId);
    }
    const [before] = await diseasesByIds(ctx, [id]);
    const content = {
      ...input,
      aliases: [...new Set(input.aliases)],
      genes: [...new Set(input.genes)],
    };
    if (!before && version) throw errors.not_found();
    if (before && version === 0) requireRetry(before, content);
    // Saving an imported disease as it is still makes it familiar.
    if (before && !versions.isChange(before, content, version) && before.edited)
      return diseaseFacts(ctx, id);
    const set = { ...content, rank: before?.rank ?? EDITED_RANK, edited: true };
    await ctx.db
      .insert(diseases)
      .values({ id, ...set })
      .onConflictDoUpdate({ target: diseases.id, set })
      .catch(
        onViolation({
          diseases_orpha_code: () => errors.invalid_input({ orphaCode: 'disease_exists' }),
        }),
      );
    return diseaseFacts(ctx, id);
  });
}
