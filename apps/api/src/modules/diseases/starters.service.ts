import type { Context } from '../../context';
import { eachRow } from '../catalogues/editions.service';
import { listIn, putRows } from '../catalogues/rows.service';
import { loadStarter, starterIds } from '../catalogues/starters.service';
import { DiseaseIdentities } from './disease-identity';
import { codesIn } from './disease-lists';
import { withNewNames, blankDisease } from './diseases.importer';
import { listedDiseaseId, type DiseaseRow } from './diseases.service';
import { diseases } from './diseases.tables';

type Column =
  | 'id'
  | 'name_ko'
  | 'name_en'
  | 'aliases'
  | 'search_only'
  | 'mondo_id'
  | 'genes'
  | 'parent_id'
  | 'kcd'
  | 'icd10';
type Starter = Record<Column, string>;

const orphaCodeIn = (listId: string): string | null => /^ORPHA:(\d+)$/.exec(listId)?.[1] ?? null;

export function isStarter({ id, orphaCode, listIds }: DiseaseRow): boolean {
  return starterIds('diseases').some(
    (listId) =>
      listId === `ORPHA:${orphaCode}` || listedDiseaseId(listId) === id || listIds.includes(listId),
  );
}

/** Each starter's row: its own, or else one that an editor or an import made before it was listed. */
function rowsOf(starters: Starter[], stored: Map<string, DiseaseRow>): Map<string, DiseaseRow> {
  const byOrpha = new Map([...stored.values()].map((row) => [`ORPHA:${row.orphaCode}`, row]));
  const rows = new Map<string, DiseaseRow>();
  for (const { id } of starters) {
    const own = byOrpha.get(id) ?? stored.get(listedDiseaseId(id));
    if (own) rows.set(id, own);
  }
  const taken = new Set(rows.values());
  const others = new DiseaseIdentities();
  for (const row of stored.values()) if (!taken.has(row)) others.learn(row);
  for (const starter of starters.filter(({ id }) => !rows.has(id))) {
    const earlierId = others.find({
      listId: starter.id,
      nameKo: starter.name_ko,
      nameEn: starter.name_en,
      orphaCode: orphaCodeIn(starter.id),
      mondoId: starter.mondo_id || null,
    });
    const earlier = stored.get(earlierId ?? '');
    if (earlier && !taken.has(earlier)) {
      taken.add(earlier);
      rows.set(starter.id, { ...earlier, listIds: [...new Set([...earlier.listIds, starter.id])] });
    } else rows.set(starter.id, blankDisease(listedDiseaseId(starter.id)));
  }
  return rows;
}

/** Loads data/diseases.csv. It renames nothing, and a row that an editor saved gains only codes. */
export function addStarterDiseases(ctx: Context): Promise<void> {
  return loadStarter<Column>(ctx, 'diseases', async (starters) => {
    const stored = new Map<string, DiseaseRow>();
    await eachRow(ctx, diseases, (row) => stored.set(row.id, row));
    const rows = rowsOf(starters, stored);
    const loaded = starters.flatMap((starter, rank) => {
      const row = rows.get(starter.id);
      if (!row) return [];
      const given = [...codesIn('KCD', starter.kcd), ...codesIn('ICD-10', starter.icd10)];
      const coded = { ...row, codes: withNewNames(row.codes, given) };
      if (row.edited) return coded;
      const names = {
        nameKo: row.nameKo || starter.name_ko,
        nameEn: row.nameEn || starter.name_en,
      };
      const aliases = [...new Set([...listIn(starter.aliases), ...row.aliases])];
      return {
        ...coded,
        ...names,
        rank,
        aliases: withNewNames(aliases, [starter.name_ko, starter.name_en], Object.values(names)),
        searchTerms: listIn(starter.search_only),
        orphaCode: row.orphaCode ?? orphaCodeIn(starter.id),
        efoId: starter.mondo_id || row.efoId,
        genes: starter.genes ? listIn(starter.genes) : row.genes,
        parentId: rows.get(starter.parent_id)?.id ?? null,
      };
    });
    await putRows(ctx, diseases, loaded, ['newsEnabled']);
  });
}
