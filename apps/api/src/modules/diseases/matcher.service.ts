import { matcherBuilder } from '@rare/core/rules/search/disease-names';
import { eachRow, perEdition } from '../catalogues/editions.service';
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
