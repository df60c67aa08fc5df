import { randomUUID } from 'node:crypto';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Context } from '../../context';
import { latestDate, noFacts } from './merge';
import { trialCountries, trials } from './trials.tables';

export type TrialRow = typeof trials.$inferSelect;

const LONGEST_WORD = 60;

export function wordsOf(text: string): string[] {
  const words =
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return [...new Set(words.map((word) => [...word].slice(0, LONGEST_WORD).join('')))];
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
  };
}

/** Fills in the columns that follow from a trial's facts. */
export function withDerived(row: TrialRow): TrialRow {
  const searched = [row.registryId, row.title, row.intervention, row.sponsor, ...row.conditions];
  return { ...row, updatedAt: latestDate(row), words: wordsOf(searched.join(' ')) };
}

const COLUMNS = Object.keys(getTableColumns(trials));
const UPDATES = sql.raw(
  COLUMNS.map(toSnakeCase)
    .map((name) => `"${name}" = excluded."${name}"`)
    .join(', '),
);

/** Adds or replaces trials. */
export async function putTrials(ctx: Context, rows: TrialRow[]): Promise<void> {
  const records = rows.map((row) =>
    Object.fromEntries(COLUMNS.map((name) => [toSnakeCase(name), Reflect.get(row, name)])),
  );
  await ctx.db.execute(sql`
    insert into ${trials}
    select * from jsonb_populate_recordset(null::${trials}, ${JSON.stringify(records)}::text::jsonb)
    on conflict (id) do update set ${UPDATES}`);
  const codes = [...new Set(rows.flatMap(({ countries }) => countries))]
    .sort()
    .map((code) => ({ code }));
  if (codes.length > 0) await ctx.db.insert(trialCountries).values(codes).onConflictDoNothing();
}
