import {
  and,
  arrayOverlaps,
  asc,
  eq,
  exists,
  gt,
  isNotNull,
  isNull,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Context } from '../../context';
import {
  chosenDiseaseIds,
  membersWhoChose,
  membersWithDiseases,
} from '../accounts/accounts.service';
import { diseasesByIds, withRelatives } from '../diseases/diseases.service';
import { defineBroadcast } from '../notifications/notify.service';
import { trialFollows, trials } from './trials.tables';

const toPatients = defineBroadcast('trial-added', membersWithDiseases);
const toChoosers = defineBroadcast('trials-added', membersWhoChose);
const toFollowers = defineBroadcast<string>(
  'trial-status',
  async (ctx, trialId, afterId, limit) => {
    const rows = await ctx.db
      .select({ userId: trialFollows.userId })
      .from(trialFollows)
      .where(and(eq(trialFollows.trialId, trialId), gt(trialFollows.userId, afterId)))
      .orderBy(asc(trialFollows.userId))
      .limit(limit);
    return rows.map(({ userId }) => userId);
  },
);

export const trialBroadcasts = [toPatients, toChoosers, toFollowers];

const heading = {
  id: trials.id,
  title: trials.title,
  status: trials.status,
  diseaseIds: trials.diseaseIds,
};
const about = ({ id, title }: { id: string; title: string }) => ({
  targetId: id,
  link: `/trials/${id}`,
  title,
});

async function announceNew(ctx: Context, isNew: SQL | undefined): Promise<void> {
  const [only, another] = await ctx.db.select(heading).from(trials).where(isNew).limit(2);
  if (!only) return;
  if (!another)
    return toPatients.send(ctx, only.diseaseIds, { event: 'trialAdded', ...about(only) });

  for (const { id, nameKo, nameEn } of await diseasesByIds(ctx, await chosenDiseaseIds(ctx))) {
    const count = await ctx.db.$count(
      trials,
      and(isNew, arrayOverlaps(trials.diseaseIds, await withRelatives(ctx, [id]))),
    );
    if (count === 0) continue;
    const titles = { title: nameKo || nameEn, titleEn: nameEn };
    await toChoosers.send(ctx, [id], {
      event: 'trialsAdded',
      targetId: id,
      link: `/trials?diseaseId=${id}`,
      ...titles,
      details: { count },
    });
  }
}

/**
 * Tells members what they have not heard yet, of one trial or of all. What is owed is kept on the
 * rows, so an import that was interrupted loses no alert and repeats none.
 */
export async function announceTrials(ctx: Context, trialId?: string): Promise<void> {
  const unheard = and(
    sql`${trials.announcedStatus} is distinct from ${trials.status}`,
    trialId ? eq(trials.id, trialId) : undefined,
  );
  await announceNew(ctx, and(unheard, isNull(trials.announcedStatus)));

  const followed = exists(
    ctx.db.select().from(trialFollows).where(eq(trialFollows.trialId, trials.id)),
  );
  const changed = await ctx.db
    .select(heading)
    .from(trials)
    .where(and(unheard, isNotNull(trials.announcedStatus), followed));
  for (const trial of changed) {
    await toFollowers.send(ctx, trial.id, {
      event: 'trialStatusChanged',
      ...about(trial),
      details: { status: trial.status },
    });
  }
  await ctx.db.update(trials).set({ announcedStatus: trials.status }).where(unheard);
}
