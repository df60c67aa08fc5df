import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { defineSearch } from '../../services/search';
import { putRows } from '../catalogues/rows.service';
import { latestDate, noFacts } from './merge';
import { newTrials, trialCountries, trials } from './trials.tables';

export type TrialRow = typeof trials.$inferSelect;

export const trialSearch = defineSearch('trials', trials, (row: TrialRow) => [
  row.registryId,
  row.title,
  row.intervention,
  row.sponsor,
  ...row.conditions,
]);

export function emptyTrial(registryId: string): TrialRow {
  const state = { diseasesFixed: false, edited: false, importedAt: null, announcedStatus: null };
  return {
    ...noFacts(registryId),
    ...state,
    id: randomUUID(),
    registryId,
    updatedAt: '',
    diseaseIds: [],
    searchText: '',
  };
}

/** Fills in the columns that follow from a trial's facts. */
export function withDerived(row: TrialRow): TrialRow {
  return { ...row, updatedAt: latestDate(row), searchText: trialSearch.textOf(row) };
}

/** Adds or replaces trials. One with no `announcedStatus` is new, and members are owed word of it. */
export async function putTrials(ctx: Context, rows: TrialRow[]): Promise<void> {
  const stored = rows.map((row) => ({
    ...row,
    announcedStatus: row.announcedStatus ?? row.status,
  }));
  await putRows(ctx, trials, stored);
  const added = rows.filter((row) => !row.announcedStatus).map(({ id }) => ({ trialId: id }));
  if (added.length > 0) await ctx.db.insert(newTrials).values(added).onConflictDoNothing();
  const codes = [...new Set(rows.flatMap(({ countries }) => countries))]
    .sort()
    .map((code) => ({ code }));
  if (codes.length > 0) await ctx.db.insert(trialCountries).values(codes).onConflictDoNothing();
}
