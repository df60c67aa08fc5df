import type { Page, PageQuery } from '@rare/core/contract/page';
import type { ConditionLink, UnlinkedCondition } from '@rare/core/contract/trials';
import { DAY_MS } from '@rare/core/rules/local-time';
import { conditionKey } from '@rare/core/rules/search/disease-names';
import { and, arrayContains, asc, count, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { keyset } from '../../db/keyset';
import { replaceId, type Replacement } from '../../db/replace-id';
import { enqueue, type Chore, type Task } from '../../services/tasks';
import { outdate } from '../changes/changes.service';
import { diseasesByIds, requireDiseases } from '../diseases/diseases.service';
import { diseaseMatcher } from '../diseases/matcher.service';
import { diseasesOfCondition } from './conditions';
import { conditionLinks, trials, unlinkedConditions } from './trials.tables';

const RECHECK_CHUNK = 2000;

/** A condition's diseases: an editor's link if there is one, else the catalogue's match. */
export type Linker = (condition: string) => string[];

export async function conditionLinker(ctx: Context): Promise<Linker> {
  const matcher = await diseaseMatcher(ctx);
  const links = await ctx.db.select().from(conditionLinks);
  const linked = new Map(links.map(({ key, diseaseId }) => [key, [diseaseId]]));
  const known = new Map<string, string[]>();
  return (condition) => {
    const ids =
      known.get(condition) ??
      linked.get(conditionKey(condition)) ??
      diseasesOfCondition(matcher.match, condition);
    known.set(condition, ids);
    return ids;
  };
}

export const diseasesOf = (conditions: string[], link: Linker): string[] =>
  [...new Set(conditions.flatMap(link))].sort();

/** Notes which conditions of these trials name no disease, for editors to look through. */
export async function noteUnlinked(
  ctx: Context,
  changed: { id: string; conditions: string[] }[],
  link: Linker,
): Promise<void> {
  await ctx.db.delete(unlinkedConditions).where(
    inArray(
      unlinkedConditions.trialId,
      changed.map(({ id }) => id),
    ),
  );
  const rows = changed.flatMap(({ id, conditions }) =>
    conditions
      .filter((name) => link(name).length === 0)
      .map((name) => ({ key: conditionKey(name), name, id })),
  );
  await ctx.db.execute(sql`
    insert into ${unlinkedConditions} (key, name, trial_id)
    select * from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as r(key text, name text, id uuid)
    on conflict do nothing`);
}

/** Gives every trial that lists an unlinked condition the diseases that it turned out to mean. */
async function resolve(ctx: Context, key: string, diseaseIds: string[]): Promise<void> {
  const thisOne = eq(unlinkedConditions.key, key);
  const listing = ctx.db
    .select({ id: unlinkedConditions.trialId })
    .from(unlinkedConditions)
    .where(thisOne);
  const added = sql.param(diseaseIds, trials.diseaseIds);
  await ctx.db
    .update(trials)
    .set({
      diseaseIds: sql`array(select distinct unnest(${trials.diseaseIds} || ${added}::uuid[]) order by 1)`,
    })
    .where(and(inArray(trials.id, listing), eq(trials.diseasesFixed, false)));
  await ctx.db.delete(unlinkedConditions).where(thisOne);
}

/** Removes a condition's link, and works out anew the diseases of the trials that it reached. */
async function dropLink(ctx: Context, key: string, diseaseId?: string): Promise<void> {
  const [dropped] = await ctx.db
    .delete(conditionLinks)
    .where(
      and(
        eq(conditionLinks.key, key),
        diseaseId ? eq(conditionLinks.diseaseId, diseaseId) : undefined,
      ),
    )
    .returning();
  if (!dropped) return;
  const filed = await ctx.db
    .select({ id: trials.id, conditions: trials.conditions })
    .from(trials)
    .where(arrayContains(trials.diseaseIds, [dropped.diseaseId]))
    .for('no key update');
  const reached = filed.filter(({ conditions }) =>
    conditions.some((name) => conditionKey(name) === key),
  );
  const link = await conditionLinker(ctx);
  const rows = reached.map(({ id, conditions }) => ({ id, ids: diseasesOf(conditions, link) }));
  await ctx.db.execute(sql`
    update ${trials} set disease_ids = relinked.ids
    from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as relinked(id uuid, ids uuid[])
    where trials.id = relinked.id and not diseases_fixed`);
  await noteUnlinked(ctx, reached, link);
}

export async function linkCondition(ctx: Context, name: string, diseaseId: string): Promise<void> {
  await requireDiseases(ctx, [diseaseId], 'diseaseId');
  const key = conditionKey(name);
  await ctx.transaction(async () => {
    await dropLink(ctx, key);
    await ctx.db
      .insert(conditionLinks)
      .values({ key, name, diseaseId })
      .onConflictDoUpdate({ target: conditionLinks.key, set: { diseaseId } });
    await resolve(ctx, key, [diseaseId]);
  });
}

/** It names the disease too, so a link that a colleague has put right meanwhile stays. */
export function unlinkCondition(ctx: Context, key: string, diseaseId: string): Promise<void> {
  return ctx.transaction(() => dropLink(ctx, key, diseaseId));
}

export async function listLinks(
  ctx: Context,
  query: PageQuery & { q?: string },
): Promise<Page<ConditionLink>> {
  const name = sql<string>`coalesce(${conditionLinks.name}, ${conditionLinks.key})`;
  const paging = keyset([conditionLinks.key], query);
  const rows = await paging.rows(
    ctx.db
      .select({ id: conditionLinks.key, name, diseaseId: conditionLinks.diseaseId })
      .from(conditionLinks),
    query.q ? sql`strpos(lower(${name}), lower(${query.q})) > 0` : undefined,
  );
  const { items, nextCursor } = paging.page(rows, ({ id }) => [id]);
  const diseases = await diseasesByIds(ctx, [...new Set(items.map((row) => row.diseaseId))]);
  const named = items.flatMap((row) =>
    diseases.filter(({ id }) => id === row.diseaseId).map((disease) => ({ ...row, disease })),
  );
  return { items: named, nextCursor };
}

const byCondition = {
  id: unlinkedConditions.key,
  name: sql<string>`min(${unlinkedConditions.name})`,
  trials: count(),
};

export async function listUnlinked(
  ctx: Context,
  { q, limit }: { q?: string; limit: number },
): Promise<Page<UnlinkedCondition>> {
  const items = await ctx.db
    .select(byCondition)
    .from(unlinkedConditions)
    .where(q ? sql`strpos(lower(${unlinkedConditions.name}), lower(${q})) > 0` : undefined)
    .groupBy(unlinkedConditions.key)
    .orderBy(desc(count()), asc(unlinkedConditions.key))
    .limit(limit);
  return { items, nextCursor: null };
}

export const recheckTask: Task<{ afterKey: string }> = {
  name: 'recheck-conditions',
  async run(ctx, { afterKey }) {
    const conditions = await ctx.db
      .select(byCondition)
      .from(unlinkedConditions)
      .where(gt(unlinkedConditions.key, afterKey))
      .groupBy(unlinkedConditions.key)
      .orderBy(asc(unlinkedConditions.key))
      .limit(RECHECK_CHUNK);
    if (conditions.length === 0) return undefined;
    const link = await conditionLinker(ctx);
    for (const { id, name } of conditions) {
      if (link(name).length === 0) continue;
      await resolve(ctx, id, link(name));
      await outdate(ctx, { subject: 'trials' });
    }
    return { afterKey: conditions.at(-1)?.id };
  },
};

/** Diseases and aliases that were added after an import link its trials too. */
export const recheckChore: Chore = {
  name: 'recheck-conditions-daily',
  everyMs: DAY_MS,
  run: (ctx) => enqueue(ctx, recheckTask, { afterKey: '' }, { key: 'all' }),
};

export async function moveTrials(ctx: Context, ids: Replacement): Promise<void> {
  await replaceId(ctx, trials.diseaseIds, ids);
  await replaceId(ctx, conditionLinks.diseaseId, ids);
}
