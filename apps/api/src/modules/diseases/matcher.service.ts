import { conditionKey, matcherBuilder } from '@rare/core/rules/search/disease-names';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../db/results';
import { changeCatalogue, eachRow, perEdition } from '../catalogues/editions.service';
import { UNDIAGNOSED } from './diseases.service';
import { diseases } from './diseases.tables';

/**
 * Links names to the catalogue as it is now: `(await diseaseMatcher(ctx)).match(condition)`, or
 * `.mentions(text)`. Getting it costs a query; using it costs none.
 */
export const diseaseMatcher = perEdition('diseases', async (ctx) => {
  const builder = matcherBuilder();
  await eachRow(ctx, diseases, ({ id, nameKo, nameEn, aliases, synonyms, rank }) => {
    if (id === UNDIAGNOSED) return;
    builder.add({ id, familiar: rank !== null, names: [nameKo, nameEn], aliases, synonyms });
  });
  return builder.finish();
});

/** From now on `alias` finds the disease and links to it. Adding it again changes nothing. */
export function addDiseaseAlias(ctx: Context, diseaseId: string, alias: string): Promise<void> {
  return changeCatalogue(ctx, 'diseases', async () => {
    const thisOne = eq(diseases.id, diseaseId);
    const { aliases } = found(await ctx.db.select().from(diseases).where(thisOne));
    if (aliases.map(conditionKey).includes(conditionKey(alias))) return;
    await ctx.db
      .update(diseases)
      .set({ aliases: [...aliases, alias] })
      .where(thisOne);
  });
}
