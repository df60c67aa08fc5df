import type { Context } from '../../context';
import { diseasesByIds, type DiseaseRow } from '../diseases/diseases.service';

/** Each known disease, followed by its parent, that one's parent and so on. */
export async function lineagesOf(ctx: Context, ids: string[]): Promise<DiseaseRow[][]> {
  const rows = new Map<string, DiseaseRow>();
  for (let wanted = ids; wanted.length > 0;) {
    const level = await diseasesByIds(ctx, wanted);
    for (const row of level) rows.set(row.id, row);
    wanted = level.flatMap(({ parentId }) => (parentId && !rows.has(parentId) ? [parentId] : []));
  }
  return ids.map((id) => {
    const lineage: DiseaseRow[] = [];
    for (let row = rows.get(id); row && !lineage.includes(row); row = rows.get(row.parentId ?? ''))
      lineage.push(row);
    return lineage;
  });
}
