import type { Context } from '../../context';
import { listIn, putRows } from '../catalogues/rows.service';
import { catalogueSearch } from '../catalogues/search.service';
import { loadStarter } from '../catalogues/starters.service';
import { hospitals } from './hospitals.tables';

export const searchHospitals = catalogueSearch('hospitals', hospitals, (row) =>
  row.closed
    ? undefined
    : {
        id: row.id,
        rank: row.rank,
        names: [row.nameKo, row.nameEn],
        aliases: [row.licensedName, ...row.aliases],
        codes: [],
      },
);

type Column = 'id' | 'name_ko' | 'name_en' | 'aliases' | 'district';

export function addStarterHospitals(ctx: Context): Promise<void> {
  return loadStarter<Column>(ctx, 'hospitals', (starters) => {
    const rows = starters.map((starter, rank) => ({
      id: starter.id,
      nameKo: starter.name_ko,
      nameEn: starter.name_en,
      aliases: listIn(starter.aliases),
      address: starter.district,
      rank,
    }));
    return putRows(ctx, hospitals, rows);
  });
}
