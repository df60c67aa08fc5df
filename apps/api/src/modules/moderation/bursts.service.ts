// Three accounts can hide a post, and so every post. One decision undoes all that they did.
import { REPORTS_TO_HIDE, type Target } from '@rare/core/contract/moderation';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';
import { logModeration } from './log.service';
import { reportCases, reports } from './moderation.tables';
import { holdTarget } from './reportable.service';
import { aboutTarget, applyDecision, logFieldsOf } from './reports.service';

/**
 * The waiting reports in each of these cases' bursts. A burst is all that a case's reporters have
 * reported. If some of them were under a day old, it is theirs alone, together with that of other
 * such accounts made within an hour of them.
 */
const burstsOf = (targetIds: string[]): SQL => sql`
  with waiting as materialized (
    select reports.id, reports.target_id, reports.target_type, reporter_id, users.created_at as joined,
      reports.created_at < users.created_at + interval '1 day' as fresh
    from report_cases join reports using (target_id, target_type) join users on users.id = reporter_id
    where not resolved
  ), suspects as (
    select *, bool_or(fresh) over (partition by target_id) as any_fresh from waiting
    where target_id = any(${sql.param(targetIds)}::uuid[])
  )
  select distinct suspects.target_id as "caseId", waiting.id,
    waiting.target_id as "targetId", waiting.target_type as "targetType"
  from suspects join waiting on waiting.reporter_id = suspects.reporter_id
    or suspects.fresh and waiting.fresh
      and waiting.joined between suspects.joined - interval '1 hour' and suspects.joined + interval '1 hour'
  where suspects.fresh = any_fresh`;

export async function burstSizes(ctx: Context, targetIds: string[]): Promise<Map<string, number>> {
  const { rows } = await ctx.db.execute<{ caseId: string; size: number }>(sql`
    select "caseId", count(distinct "targetId")::int as size
    from (${burstsOf(targetIds)}) bursts group by "caseId"`);
  return new Map(rows.map(({ caseId, size }) => [caseId, size]));
}

/** Other members' reports stay: their case goes on waiting, and three of them keep it hidden. */
async function dismiss(
  ctx: Context,
  editor: Viewer,
  target: Target,
  ids: string[],
): Promise<boolean> {
  const held = await holdTarget(ctx, target);
  const waiting = and(aboutTarget(reports, target), eq(reports.resolved, false));
  const dismissed = await ctx.db
    .update(reports)
    .set({ resolved: true, judgedEdit: held.editedAt })
    .where(and(waiting, inArray(reports.id, ids)))
    .returning({ id: reports.id });
  // Another editor has decided meanwhile.
  if (dismissed.length === 0) return false;
  const left = await ctx.db.$count(reports, waiting);
  if (left === 0) await ctx.db.delete(reportCases).where(aboutTarget(reportCases, target));
  const restores = held.status === 'hidden' && left < REPORTS_TO_HIDE;
  if (restores) await applyDecision(ctx, held, 'restore');
  const action = restores ? 'restore' : 'dismiss';
  await logModeration(ctx, { ...logFieldsOf(held), action, editorId: editor.id });
  return restores;
}

/** Each case has a transaction of its own, so a long burst holds up nobody. */
export async function undoBurst(
  ctx: Context,
  editor: Viewer,
  { targetId }: Target,
): Promise<{ cases: number; restored: number }> {
  const { rows } = await ctx.db.execute<Target & { ids: string[] }>(sql`
    select "targetId", "targetType", json_agg(id) as ids from (${burstsOf([targetId])}) bursts
    group by 1, 2 order by "targetId" = ${targetId}`);
  let restored = 0;
  // The case that was named comes last, so that a call which is cut short can be made again.
  for (const { ids, ...target } of rows)
    restored += Number(await ctx.transaction(() => dismiss(ctx, editor, target, ids)));
  return { cases: rows.length, restored };
}
