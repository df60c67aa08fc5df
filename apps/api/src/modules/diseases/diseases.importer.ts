import { searchKey } from '@rare/core/rules/search/keys';
import type { Context } from '../../context';
import { changeCatalogue, eachRow } from '../catalogues/editions.service';
import { Changes } from '../catalogues/merge.service';
import { putRows, rowsById } from '../catalogues/rows.service';
import { creditSources } from '../catalogues/sources.service';
import { problem, type Importer, type ImportRun, type Outcome } from '../imports/importer';
import { DiseaseIdentities } from './disease-identity';
import { readDiseaseList, type ListedDisease } from './disease-lists';
import { listedDiseaseId, type DiseaseRow } from './diseases.service';
import { diseases } from './diseases.tables';

export function blankDisease(id: string): DiseaseRow {
  const lists = { aliases: [], synonyms: [], searchTerms: [], listIds: [], codes: [], genes: [] };
  const unknown = { orphaCode: null, efoId: null, parentId: null, rank: null };
  const flags = { newsEnabled: false, edited: false, keptApart: false };
  return { id, nameKo: '', nameEn: '', ...lists, ...unknown, ...flags };
}

/** `stored` and then those of `more` that are neither there nor `taken`, however spelt. */
export function withNewNames(stored: string[], more: string[], taken: string[] = []): string[] {
  const seen = new Set(['', ...stored, ...taken].map(searchKey));
  return [...stored, ...more.filter((text) => seen.size < seen.add(searchKey(text)).size)];
}

/** A list fills gaps and adds synonyms. It renames nothing, and leaves an editor's gaps empty. */
function merged(row: DiseaseRow, listed: ListedDisease, parentId: string | null): DiseaseRow {
  const names = { nameKo: row.nameKo || listed.nameKo, nameEn: row.nameEn || listed.nameEn };
  const otherCode =
    (listed.orphaCode && row.orphaCode && listed.orphaCode !== row.orphaCode) ||
    (!listed.orphaCode && listed.mondoId && row.efoId && listed.mondoId !== row.efoId);
  const more = [listed.nameKo, listed.nameEn, ...listed.synonyms];
  const named = {
    ...row,
    ...names,
    synonyms: withNewNames(row.synonyms, more, [names.nameKo, names.nameEn, ...row.aliases]),
    listIds: [...new Set([...row.listIds, listed.listId])],
  };
  if (otherCode) return named;
  const coded = { ...named, codes: withNewNames(row.codes, listed.codes) };
  if (row.edited) return coded;
  const isFamiliar = row.rank !== null;
  return {
    ...coded,
    orphaCode: row.orphaCode ?? listed.orphaCode,
    efoId: row.efoId ?? listed.mondoId,
    genes: row.genes.length > 0 ? row.genes : listed.genes,
    parentId: row.parentId ?? (isFamiliar || row.keptApart ? null : parentId),
  };
}

async function startRun(ctx: Context): Promise<ImportRun<ListedDisease>> {
  const identities = new DiseaseIdentities();
  // The catalogue as this run leaves it. A dry run's earlier chunks are here and not in the table.
  const known = new Map<string, DiseaseRow>();
  const remember = (row: DiseaseRow): void => {
    known.set(row.id, row);
    identities.learn(row);
  };
  await eachRow(ctx, diseases, remember);

  const write = async (rows: Map<string, DiseaseRow>): Promise<void> => {
    const parentIds = [...rows.values()].flatMap(({ parentId }) => parentId ?? []);
    const parents = await rowsById(ctx, diseases, parentIds);
    const exists = (id: string | null): boolean => parents.has(id ?? '') || rows.has(id ?? '');
    const storable = [...rows.values()].map((row) =>
      exists(row.parentId) ? row : { ...row, parentId: null },
    );
    // News is switched on without the catalogue's lock, so its column is not written back.
    await putRows(ctx, diseases, storable, ['newsEnabled']);
  };

  const apply = async (values: ListedDisease[]): Promise<Outcome> => {
    const meant = values.flatMap((listed) => identities.find(listed) ?? []);
    // An editor may have changed these since the run began.
    for (const row of (await rowsById(ctx, diseases, meant)).values()) remember(row);
    const changes = new Changes<DiseaseRow>();
    for (const listed of values) {
      const id = identities.find(listed) ?? listedDiseaseId(listed.listId);
      const before = known.get(id);
      if (!before && !listed.nameEn && !listed.nameKo) {
        const details = { field: `main name (${listed.listId})` };
        changes.outcome.refusals.push(problem('missing_value', details, listed.line));
        continue;
      }
      const after = merged(before ?? blankDisease(id), listed, identities.parentFor(id, listed));
      changes.record(before, after);
      if (changes.rows.has(id)) remember(after);
    }
    await write(changes.rows);
    const publishers = values.flatMap((listed) => listed.publishers);
    await creditSources(ctx, 'diseases', publishers);
    return changes.outcome;
  };
  return { apply: (values) => changeCatalogue(ctx, 'diseases', () => apply(values)) };
}

export const diseaseImporter: Importer<ListedDisease> = {
  kind: 'diseases',
  read: readDiseaseList,
  keysOf: ({ listId }) => [listId],
  start: startRun,
};
