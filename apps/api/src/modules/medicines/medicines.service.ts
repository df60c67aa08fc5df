import { DOSAGE_FORM, widerMedicineNames } from '@rare/core/rules/search/wider';
import { rootOf, wordsOf } from '@rare/core/rules/search/words';
import type { Context } from '../../context';
import { eachRow, perEdition } from '../catalogues/editions.service';
import { listIn, putRows } from '../catalogues/rows.service';
import { catalogueSearch } from '../catalogues/search.service';
import { loadStarter } from '../catalogues/starters.service';
import { medicines } from './medicines.tables';

export const searchMedicines = catalogueSearch(
  'medicines',
  medicines,
  (row) => ({
    id: row.id,
    rank: row.rank,
    names: [row.nameKo, row.nameEn],
    aliases: [row.ingredientKo, row.ingredientEn, ...row.aliases],
    codes: row.id.startsWith('EDI:') ? [row.id] : [],
  }),
  widerMedicineNames,
);

/** The names of medicines whose last syllable would be taken for a particle, such as 세레델가. */
export const namesEndingLikeParticles = perEdition('medicines', async (ctx) => {
  const names = new Set<string>();
  await eachRow(ctx, medicines, ({ nameKo, ingredientKo, aliases }) => {
    for (const text of [nameKo, ingredientKo, ...aliases]) {
      const name = wordsOf(text)[0]?.replace(DOSAGE_FORM, '') ?? '';
      if (name.length > 2 && rootOf(name) !== name) names.add(name);
    }
  });
  return names;
});

type Column = 'id' | 'name_ko' | 'name_en' | 'ingredient_ko' | 'ingredient_en' | 'aliases';

export function addStarterMedicines(ctx: Context): Promise<void> {
  return loadStarter<Column>(ctx, 'medicines', (starters) => {
    const rows = starters.map((starter, rank) => ({
      id: starter.id,
      nameKo: starter.name_ko,
      nameEn: starter.name_en,
      ingredientKo: starter.ingredient_ko,
      ingredientEn: starter.ingredient_en,
      aliases: listIn(starter.aliases),
      rank,
    }));
    return putRows(ctx, medicines, rows);
  });
}
