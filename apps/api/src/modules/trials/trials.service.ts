import type { Page, PageQuery } from '@rare/core/contract/page';
import type {
  Country,
  Trial,
  trialFilter,
  TrialPhase,
  TrialSummary,
} from '@rare/core/contract/trials';
import { and, arrayContains, eq, getTableColumns, gte, inArray, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context, Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { versionsOver } from '../../db/versions';
import { diseasesByIds } from '../diseases/diseases.service';
import { filedUnder } from '../diseases/family.service';
import { diseaseMatcher } from '../diseases/matcher.service';
import { COUNTRIES } from './countries';
import { latestDate } from './merge';
import { IS_NEWS, trialSearch } from './store';
import { trialCountries, trialFollows, trials } from './trials.tables';

const PHASES_WITHIN: Partial<Record<TrialPhase, TrialPhase[]>> = {
  1: ['early_1', '1', '1/2'],
  2: ['1/2', '2', '2/3'],
  3: ['2/3', '3'],
};

const { id, registryId, title, sponsor, phase, status, countries, diseaseIds, updatedAt } = trials;
const newSince: SQL<string | null> = sql`case when ${IS_NEWS} then added_at end`.mapWith(
  trials.addedAt,
);
const summary = {
  id,
  registryId,
  title,
  sponsor,
  phase,
  status,
  countries,
  diseaseIds,
  updatedAt: sql<string | null>`nullif(${updatedAt}, '')`,
  newSince,
};

/** The trial has every word, or the search is a name of one of its diseases. */
async function matching(ctx: Context, q: string): Promise<SQL> {
  const named = await filedUnder(ctx, trials.diseaseIds, (await diseaseMatcher(ctx)).match(q));
  return trialSearch.matches(ctx, q, named);
}

function followedBy(ctx: Context, viewer: Viewer | null): SQL {
  if (!viewer) return sql`false`;
  return inArray(
    id,
    ctx.db
      .select({ id: trialFollows.trialId })
      .from(trialFollows)
      .where(eq(trialFollows.userId, viewer.id)),
  );
}

export async function listTrials(
  ctx: Context,
  viewer: Viewer | null,
  query: PageQuery & z.output<typeof trialFilter>,
): Promise<Page<TrialSummary>> {
  const paging = keyset([updatedAt, id], query);
  const filter = and(
    query.diseaseId && (await filedUnder(ctx, trials.diseaseIds, query.diseaseId)),
    query.status && eq(status, query.status),
    query.phase && inArray(phase, PHASES_WITHIN[query.phase] ?? [query.phase]),
    query.country ? arrayContains(countries, [query.country]) : undefined,
    query.following ? followedBy(ctx, viewer) : undefined,
    query.newSince ? and(gte(trials.addedAt, query.newSince), IS_NEWS) : undefined,
    query.q ? await matching(ctx, query.q) : undefined,
  );
  const rows = await paging.rows(ctx.db.select(summary).from(trials), filter);
  return paging.page(rows, (row) => [row.updatedAt ?? '', row.id]);
}

/** The trials with these ids, in their order. Unknown ids are left out. */
export async function trialsByIds(ctx: Context, ids: string[]): Promise<TrialSummary[]> {
  const rows =
    ids.length > 0 ? await ctx.db.select(summary).from(trials).where(inArray(id, ids)) : [];
  return [...new Set(ids)].flatMap((wanted) => rows.filter((row) => row.id === wanted));
}

export const EDITED_FIELDS = [
  'registryId',
  'title',
  'diseaseIds',
  'summary',
  'intervention',
  'sponsor',
  'phase',
  'status',
  'countries',
  'locations',
  'enrolment',
  'link',
] as const;
export const trialVersions = versionsOver(...EDITED_FIELDS);

export async function getTrial(
  ctx: Context,
  viewer: Viewer | null,
  trialId: string,
): Promise<Trial> {
  const row = found(
    await ctx.db
      .select({ ...getTableColumns(trials), newSince })
      .from(trials)
      .where(eq(id, trialId)),
  );
  const follows = await ctx.db.$count(trials, and(eq(id, trialId), followedBy(ctx, viewer)));
  return {
    ...trialVersions.stamp(row),
    updatedAt: row.updatedAt || null,
    editedAt: latestDate(row, 'editor') || null,
    diseases: await diseasesByIds(ctx, row.diseaseIds),
    following: follows > 0,
  };
}

export async function listCountries(ctx: Context): Promise<Page<Country>> {
  const used = new Set((await ctx.db.select().from(trialCountries)).map(({ code }) => code));
  return {
    items: COUNTRIES.map((country) => ({ ...country, hasTrials: used.has(country.code) })),
    nextCursor: null,
  };
}

export async function setFollowing(
  ctx: Context,
  viewer: Viewer,
  trialId: string,
  following: boolean,
): Promise<void> {
  found(await trialsByIds(ctx, [trialId]));
  if (following)
    await ctx.db.insert(trialFollows).values({ trialId, userId: viewer.id }).onConflictDoNothing();
  else
    await ctx.db
      .delete(trialFollows)
      .where(and(eq(trialFollows.trialId, trialId), eq(trialFollows.userId, viewer.id)));
}

export async function exportFollows(
  ctx: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const followedTrials = await ctx.db
    .select({ registryId, title })
    .from(trialFollows)
    .innerJoin(trials, eq(id, trialFollows.trialId))
    .where(eq(trialFollows.userId, userId));
  return { followedTrials };
}
