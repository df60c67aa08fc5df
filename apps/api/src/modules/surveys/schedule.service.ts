import type { Announcement } from '@rare/core/contract/notifications';
import { eq, not } from 'drizzle-orm';
import type { Context } from '../../context';
import { enqueue, type Task } from '../../services/tasks';
import { emitAssociationChanged } from '../associations/access.service';
import { defineMemberBroadcast } from '../associations/broadcast.service';
import { outdate } from '../changes/changes.service';
import { releaseOf } from './release.service';
import { hasAnswered, statusOf, type SurveyRow } from './surveys.service';
import { surveys } from './surveys.tables';

export const toAllMembers = defineMemberBroadcast('notify-of-survey', surveys);

export const toThoseYetToAnswer = defineMemberBroadcast(
  'remind-of-survey',
  surveys,
  (ctx, surveyId, userId) => not(hasAnswered(ctx, surveyId, userId)),
);

export function aboutSurvey(
  { id, title, round }: SurveyRow,
  event: Announcement['event'],
): Announcement {
  const link = event === 'surveyResults' ? `/surveys/${id}/results` : `/surveys/${id}`;
  return { event, targetId: id, link, title, details: { round } };
}

/**
 * Announces an opening, or makes a closed survey's results final. It acts on the status that it
 * finds, so a run left over from an earlier schedule does no harm.
 */
export const followSchedule: Task<{ surveyId: string }> = {
  name: 'follow-survey-schedule',
  async run(ctx, { surveyId }) {
    const thisOne = eq(surveys.id, surveyId);
    const [survey] = await ctx.db.select().from(surveys).where(thisOne).for('no key update');
    if (!survey) return;
    await outdate(ctx, { subject: 'surveys' });
    const status = statusOf(ctx, survey);
    if (status === 'closed') {
      await releaseOf(ctx, surveyId);
      emitAssociationChanged(ctx, survey.associationId);
    } else if (status === 'open' && !survey.announced) {
      await ctx.db.update(surveys).set({ announced: true }).where(thisOne);
      const from = { id: survey.associationId, membershipId: null };
      await toThoseYetToAnswer.notify(ctx, from, aboutSurvey(survey, 'surveyOpened'));
    }
  },
};

/** Queues a run for each of these moments. None replaces another, which could deadlock with it. */
export async function scheduleRuns(
  ctx: Context,
  surveyId: string,
  moments: string[],
): Promise<void> {
  for (const runAt of moments) await enqueue(ctx, followSchedule, { surveyId }, { runAt });
}
