import type { Context } from '../../context';
import { listIn, putRows } from '../catalogues/rows.service';
import { catalogueSearch } from '../catalogues/search.service';
import { loadStarter } from '../catalogues/starters.service';
import { hospitals } from './hospitals.tables';

/** Universities that people shorten further than by saying 대 for 대학교. */
const SHORT_UNIVERSITIES = { 이화여자대: '이대', 고려대: '고대', 중앙대: '중대', 건국대: '건대' };

/** A licensed name as people say it: 한양대학교구리병원 is 한양대구리병원. */
function spokenNames(name: string): string[] {
  const spoken = name.replace(/(국립)?대학교\s*(의과대학|의대)?\s*(부속)?/, '대');
  const shorter = Object.entries(SHORT_UNIVERSITIES)
    .filter(([long]) => spoken.includes(long))
    .map(([long, short]) => spoken.replace(long, short));
  return [spoken, ...shorter];
}

/** An address's province, and its city or district. */
export const districtOf = (address: string): string => address.split(/\s+/, 2).join(' ');

export const searchHospitals = catalogueSearch('hospitals', hospitals, (row) =>
  row.closed
    ? undefined
    : {
        id: row.id,
        rank: row.rank,
        names: [row.nameKo, row.nameEn],
        aliases: [row.licensedName, ...row.aliases, ...spokenNames(row.nameKo)],
        // Many hospitals share a name, and people add the town to tell them apart.
        codes: [`${row.nameKo} ${districtOf(row.address)}`],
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
