import type { NewsSummary } from '@rare/core/contract/news';
import type { NewsDraft } from '@rare/core/contract/news-content';
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { diseasesByIds, type DiseaseRow } from '../diseases/diseases.service';
import { trialsByIds } from '../trials/trials.service';

type Ids = Pick<NewsDraft, 'diseaseIds'> & Partial<Pick<NewsDraft, 'trialIds'>>;
type Names = { diseases: DiseaseRow[]; trials: NewsSummary['trials'] };

/** A list of ids as one parameter, however long it is. */
export const uuidArray = (ids: string[]): SQL => sql`${`{${ids.join(',')}}`}::uuid[]`;

export function pickFrom<Row extends { id: string }>(rows: Row[], ids: string[] = []): Row[] {
  return ids.flatMap((id) => rows.filter((row) => row.id === id));
}

/** Loads the diseases and trials of a whole page at once. The result picks out one item's. */
export async function namesFor(ctx: Context, items: Ids[]): Promise<(item: Ids) => Names> {
  const diseases = await diseasesByIds(ctx, [...new Set(items.flatMap((item) => item.diseaseIds))]);
  const trials = await trialsByIds(
    ctx,
    items.flatMap((item) => item.trialIds ?? []),
  );
  return (item) => ({
    diseases: pickFrom(diseases, item.diseaseIds),
    trials: pickFrom(trials, item.trialIds),
  });
}
