import { randomUUID } from 'node:crypto';
import { splitWords } from '@rare/core/rules/text/text';
import type { Context } from '../../context';
import { putRows } from '../catalogues/rows.service';
import { latestDate, noFacts } from './merge';
import { trialCountries, trials } from './trials.tables';

export type TrialRow = typeof trials.$inferSelect;

const LONGEST_WORD = 60;

export function wordsOf(text: string): string[] {
  return [...new Set(splitWords(text).map((word) => [...word].slice(0, LONGEST_WORD).join('')))];
}

export function emptyTrial(registryId: string): TrialRow {
  const state = { diseasesFixed: false, edited: false, importedAt: null, announcedStatus: null };
  return {
    ...noFacts(registryId),
    ...state,
    id: randomUUID(),
    registryId,
    updatedAt: '',
    diseaseIds: [],
    words: [],
    searchText: '',
  };
}

/** Fills in the columns that follow from a trial's facts. */
export function withDerived(row: TrialRow): TrialRow {
  const searched = [row.registryId, row.title, row.intervention, row.sponsor, ...row.conditions];
  return { ...row, updatedAt: latestDate(row), words: wordsOf(searched.join(' ')) };
}

/** Adds or replaces trials. */
export async function putTrials(ctx: Context, rows: TrialRow[]): Promise<void> {
  await putRows(ctx, trials, rows);
  const codes = [...new Set(rows.flatMap(({ countries }) => countries))]
    .sort()
    .map((code) => ({ code }));
  if (codes.length > 0) await ctx.db.insert(trialCountries).values(codes).onConflictDoNothing();
}
