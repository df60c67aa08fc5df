import { diseaseErrors, type DiseaseDoubt, type DoubtDecision } from '@rare/core/contract/diseases';
import { errors } from '@rare/core/contract/errors';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { eachRow, perEdition } from '../catalogues/editions.service';
import { placeOf } from '../catalogues/search.service';
import { DiseaseIdentities } from './disease-identity';
import type { DiseaseRow } from './diseases.service';
import { diseases } from './diseases.tables';
import { doubtsAmong } from './doubts';
import { betweenImports, descendsFrom, lockCurrentDisease, mergeInto } from './merging.service';
import { isStarter } from './starters.service';

/** Worked out from the catalogue as it is, so it covers earlier imports too. */
const currentDoubts = perEdition('diseases', async (ctx) => {
  const rows: DiseaseRow[] = [];
  const identities = new DiseaseIdentities();
  await eachRow(ctx, diseases, (row) => {
    rows.push(row);
    identities.learn(row);
  });
  return doubtsAmong(rows, identities);
});

export async function listDoubts(
  ctx: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<DiseaseDoubt>> {
  const from = placeOf(cursor);
  const to = from + limit;
  const doubts = await currentDoubts(ctx);
  return { items: doubts.slice(from, to), nextCursor: doubts.length > to ? String(to) : null };
}

/** The same decision again changes nothing, and another one that comes later is refused. */
export function decideDoubt(
  ctx: Context,
  id: string,
  { decision, otherId }: DoubtDecision,
): Promise<void> {
  return betweenImports(ctx, async () => {
    const row = await lockCurrentDisease(ctx, id);
    const other = await lockCurrentDisease(ctx, otherId);
    if (!row) throw errors.not_found();
    if (!other) throw errors.invalid_input({ otherId: 'unknown_disease' });
    const wasMerged = row.id !== id;
    const isDone = {
      merge: wasMerged && row.id === other.id,
      subtype: !wasMerged && row.parentId === other.id,
      apart: !wasMerged && row.keptApart,
      undo: !wasMerged && !row.keptApart && !row.parentId,
    };
    if (isDone[decision]) return;
    const thisOne = eq(diseases.id, id);
    if (decision === 'undo') {
      const isAsDecided =
        !wasMerged && row.rank === null && (row.parentId ?? other.id) === other.id;
      if (!isAsDecided) throw diseaseErrors.disease_decided();
      await ctx.db.update(diseases).set({ keptApart: false, parentId: null }).where(thisOne);
      return;
    }
    if (wasMerged || row.keptApart || row.parentId) throw diseaseErrors.disease_decided();
    if (decision === 'apart') {
      await ctx.db.update(diseases).set({ keptApart: true }).where(thisOne);
      return;
    }
    if (isStarter(row)) throw diseaseErrors.starter_disease();
    const loops = decision === 'subtype' ? await descendsFrom(ctx, other, id) : other.id === id;
    if (loops) throw errors.invalid_input({ otherId: 'own_subtype' });
    if (decision === 'merge') await mergeInto(ctx, row, other);
    else await ctx.db.update(diseases).set({ parentId: other.id }).where(thisOne);
  });
}
