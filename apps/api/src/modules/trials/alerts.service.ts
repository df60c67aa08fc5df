import { and, arrayOverlaps, asc, eq, exists, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import {
  chosenDiseaseIds,
  membersWhoChose,
  membersWithDiseases,
} from '../accounts/accounts.service';
import { withRelatives } from '../diseases/diseases.service';
import { lockCurrentDisease } from '../diseases/merging.service';
import { defineBroadcast } from '../notifications/broadcast.service';
import { IS_NEWS } from './store';
import { newTrials, trialFollows, trials } from './trials.tables';

const lockTrial = (ctx: Context, id: string) =>
  ctx.db
    .select({ title: trials.title, diseaseIds: trials.diseaseIds })
    .from(trials)
    .where(eq(trials.id, id))
    .for('key share');
const aboutTrial = (id: string) => ({ targetId: id, link: `/trials/${id}` });
const aboutDisease = (id: string, newSince?: string | null) => ({
  targetId: id,
  link: `/trials?diseaseId=${id}${newSince ? `&newSince=${newSince}` : ''}`,
});

const toPatients = defineBroadcast('trial-added', async (ctx, { targetId, afterId, limit }) => {
  const [trial] = await lockTrial(ctx, targetId);
  if (!trial) return undefined;
  const userIds = await membersWithDiseases(ctx, trial.diseaseIds, afterId, limit);
  return { title: trial.title, userIds };
});

/** Its audience is when the first of the trials was added, so that the alert opens just those. */
const toChoosers = defineBroadcast<string | null>(
  'trials-added',
  async (ctx, { targetId, audience, afterId, limit }) => {
    const disease = await lockCurrentDisease(ctx, targetId);
    if (!disease) return undefined;
    const { id, nameKo, nameEn } = disease;
    const userIds = await membersWhoChose(ctx, [id], afterId, limit);
    return { ...aboutDisease(id, audience), title: nameKo || nameEn, titleEn: nameEn, userIds };
  },
);

const toFollowers = defineBroadcast('trial-status', async (ctx, { targetId, afterId, limit }) => {
  const [trial] = await lockTrial(ctx, targetId);
  if (!trial) return undefined;
  const rows = await ctx.db
    .select({ userId: trialFollows.userId })
    .from(trialFollows)
    .where(and(eq(trialFollows.trialId, targetId), gt(trialFollows.userId, afterId)))
    .orderBy(asc(trialFollows.userId))
    .limit(limit);
  return { title: trial.title, userIds: rows.map(({ userId }) => userId) };
});

export const trialBroadcasts = [toPatients, toChoosers, toFollowers];

async function notifyOfNew(ctx: Context, isNew: SQL | undefined): Promise<void> {
  const [only, another] = await ctx.db
    .select({ id: trials.id, addedAt: trials.addedAt })
    .from(trials)
    .where(isNew)
    .orderBy(trials.addedAt)
    .limit(2);
  if (!only) return;
  if (!another) return toPatients.notify(ctx, { event: 'trialAdded', ...aboutTrial(only.id) });

  for (const id of await chosenDiseaseIds(ctx)) {
    const count = await ctx.db.$count(
      trials,
      and(isNew, arrayOverlaps(trials.diseaseIds, await withRelatives(ctx, [id]))),
    );
    if (count === 0) continue;
    await toChoosers.notify(
      ctx,
      { event: 'trialsAdded', ...aboutDisease(id), details: { count } },
      only.addedAt,
    );
  }
}

/**
 * Tells members what they have not heard yet, of one trial or of all. What is owed is kept in the
 * database, so an import that was interrupted loses no alert and repeats none.
 */
export async function notifyOfTrials(ctx: Context, trialId?: string): Promise<void> {
  const unheard = and(
    sql`${trials.announcedStatus} is distinct from ${trials.status}`,
    trialId ? eq(trials.id, trialId) : undefined,
  );
  const wanted = trialId ? eq(newTrials.trialId, trialId) : undefined;
  const added = inArray(trials.id, ctx.db.select().from(newTrials).where(wanted));
  await notifyOfNew(ctx, and(added, IS_NEWS));
  await ctx.db.delete(newTrials).where(wanted);

  const followed = exists(
    ctx.db.select().from(trialFollows).where(eq(trialFollows.trialId, trials.id)),
  );
  const changed = await ctx.db
    .select({ id: trials.id, status: trials.status })
    .from(trials)
    .where(and(unheard, followed));
  for (const trial of changed) {
    await toFollowers.notify(ctx, {
      event: 'trialStatusChanged',
      ...aboutTrial(trial.id),
      details: { status: trial.status },
    });
  }
  await ctx.db.update(trials).set({ announcedStatus: trials.status }).where(unheard);
}
