import type { Context } from '../../context';
import { eachRow } from '../catalogues/editions.service';
import { listIn, putRows } from '../catalogues/rows.service';
import { loadStarter, starterIds } from '../catalogues/starters.service';
import { listedDiseaseId, type DiseaseRow } from './diseases.service';
import { diseases } from './diseases.tables';

type Column =
  'id' | 'name_ko' | 'name_en' | 'aliases' | 'search_only' | 'mondo_id' | 'genes' | 'parent_id';

const orphaCodeIn = (listId: string): string | null => /^ORPHA:(\d+)$/.exec(listId)?.[1] ?? null;

export function isStarter({ id, orphaCode }: DiseaseRow): boolean {
  return starterIds('diseases').some(
    (listId) => listId === `ORPHA:${orphaCode}` || listedDiseaseId(listId) === id,
  );
}

/** Loads data/diseases.csv. What imports and editors added stays, and an edited row is skipped. */
export function addStarterDiseases(ctx: Context): Promise<void> {
  return loadStarter<Column>(ctx, 'diseases', async (starters) => {
    const stored = new Map<string, DiseaseRow>();
    await eachRow(ctx, diseases, (row) => {
      stored.set(row.id, row);
      if (row.orphaCode) stored.set(`ORPHA:${row.orphaCode}`, row);
    });
    const idOf = (listId: string): string => stored.get(listId)?.id ?? listedDiseaseId(listId);
    const rows = starters.flatMap((starter, rank) => {
      const id = idOf(starter.id);
      const before = stored.get(id);
      if (before?.edited) return [];
      return {
        id,
        rank,
        nameKo: starter.name_ko,
        nameEn: starter.name_en,
        aliases: [...new Set([...listIn(starter.aliases), ...(before?.aliases ?? [])])],
        searchTerms: listIn(starter.search_only),
        orphaCode: orphaCodeIn(starter.id) ?? before?.orphaCode ?? null,
        efoId: starter.mondo_id || (before?.efoId ?? null),
        genes: starter.genes ? listIn(starter.genes) : (before?.genes ?? []),
        parentId: starter.parent_id ? idOf(starter.parent_id) : null,
      };
    });
    await putRows(ctx, diseases, rows);
  });
}
