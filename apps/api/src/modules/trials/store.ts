import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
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

/**
 * Whether a trial is worth telling of when it is added: an editor entered it, or it has not ended.
 * The registry says "unknown" of a study whose end date has passed with no word for two years.
 */
export const IS_NEWS = sql`(imported_at is null or not (
  status in ('completed', 'terminated', 'withdrawn', 'expanded_access_ended', 'approved')
  or status = 'unknown' and field_dates ->> 'status' is not null))`;

export function emptyTrial(registryId: string, addedAt: string): TrialRow {
  const state = { diseasesFixed: false, edited: false, importedAt: null, announcedStatus: null };
  return {
    ...noFacts(registryId),
    ...state,
    id: randomUUID(),
    registryId,
    addedAt,
    updatedAt: '',
    diseaseIds: [],
    searchText: '',
  };
}

/** Fills in the columns that follow from a trial's facts. */
export function withDerived(row: TrialRow): TrialRow {
  const updatedAt = latestDate(row, row.importedAt ? 'file' : 'editor');
  return { ...row, updatedAt, searchText: trialSearch.textOf(row) };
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
