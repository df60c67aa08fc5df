import type { DiseaseDoubt } from '@rare/core/contract/diseases';
import type { DiseaseIdentities } from './disease-identity';
import { isFromKdca } from './disease-lists';
import type { DiseaseRow } from './diseases.service';
import { partsOf } from './name-forms';

/** A code that more rows share is a heading over several diseases, as D68.2 is. */
const MOST_ROWS_OF_ONE_DISEASE = 4;

/** Only KDCA's list has it, under nothing, and no editor has decided about it. */
function isUnplaced(row: DiseaseRow): boolean {
  const placed = row.rank !== null || row.parentId || row.orphaCode || row.efoId || row.keptApart;
  return !placed && row.listIds.some(isFromKdca);
}

/** A code that ends in .8 is for all other diseases of its kind, and says nothing of any one. */
const kcdCodes = ({ codes }: DiseaseRow): string[] =>
  codes.filter((code) => code.startsWith('KCD ') && !code.endsWith('.8'));

/** The likenesses that are too weak for an import to act on, the strongest first. */
export function doubtsAmong(rows: DiseaseRow[], identities: DiseaseIdentities): DiseaseDoubt[] {
  const byId = new Map(rows.map((row) => [row.id, row]));
  const familiar = rows.filter(({ rank }) => rank !== null);
  const unplaced = rows.filter(isUnplaced).sort((a, b) => a.nameKo.localeCompare(b.nameKo, 'ko'));
  const holders = new Map<string, DiseaseRow[]>();
  for (const row of [...familiar.filter(({ parentId }) => !parentId), ...unplaced]) {
    for (const code of kcdCodes(row)) holders.set(code, [...(holders.get(code) ?? []), row]);
  }

  const finders: [DiseaseDoubt['reason'], (row: DiseaseRow) => string | undefined][] = [
    ['name', (row) => identities.namesake({ ...row, listId: '', mondoId: null }, row.id)],
    [
      'part',
      (row) =>
        partsOf(row.nameEn)
          .map((part) =>
            identities.called(
              [part],
              ({ id, rank }) => rank !== null && !identities.isUnder(id, row.id),
            ),
          )
          .find(Boolean),
    ],
    [
      'code',
      (row) => {
        const sharing = kcdCodes(row).flatMap((code) => holders.get(code) ?? []);
        const [only, another] = sharing.filter(({ rank }) => rank !== null);
        return another || sharing.length > MOST_ROWS_OF_ONE_DISEASE ? undefined : only?.id;
      },
    ],
  ];
  const doubts = new Map<string, DiseaseDoubt>();
  for (const [reason, find] of finders) {
    for (const row of unplaced.filter(({ id }) => !doubts.has(id))) {
      const other = byId.get(find(row) ?? '');
      // Two that resemble each other are one question.
      if (other && doubts.get(other.id)?.other.id !== row.id)
        doubts.set(row.id, { ...row, other, reason });
    }
  }
  return [...doubts.values()];
}
