// Stores the figures that may be shown. They are counted only when a new block of responses is due.
import { nextRelease, responsesShown } from '@rare/core/rules/surveys/survey-release';
import { countsOfWords } from '@rare/core/rules/surveys/tallies';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../db/results';
import { memberCountOf } from '../associations/access.service';
import { answersTo, splitTextAgain } from './answers.service';
import { statusOf, surveyRow, type SurveyRow } from './surveys.service';
import { surveyReleases, surveyResponses, surveys } from './surveys.tables';

type StoredRelease = typeof surveyReleases.$inferSelect;
export type Figures = Omit<StoredRelease, 'views'>;

/**
 * What carries over from figures of version 0.1.0, which are otherwise counted again: final words,
 * if an account has been deleted since. Counting those again would show which words it had used.
 */
async function wordsToKeep(
  ctx: Context,
  { id, questions }: SurveyRow,
  { final, tallies }: StoredRelease,
): Promise<StoredRelease['tallies']> {
  const ownerless = and(eq(surveyResponses.surveyId, id), isNull(surveyResponses.userId));
  if (!final || (await ctx.db.$count(surveyResponses, ownerless)) === 0) return {};
  const kept: StoredRelease['tallies'] = {};
  for (const question of questions) {
    const tally = tallies[question.id];
    if (!tally || question.type !== 'text' || question.showIf) continue;
    const { answerCount } = tally;
    const people = new Map(tally.counts.map(({ key, count }) => [key, count]));
    kept[question.id] = {
      answerCount,
      counts: countsOfWords({ answerCount, people }),
      spread: null,
    };
  }
  return kept;
}

/** Never fewer than those who responded, some of whom may have left. */
export async function membersAsked(ctx: Context, id: string, responses: number): Promise<number> {
  const { members } = found(
    await ctx.db
      .select({ members: memberCountOf(sql`surveys.association_id`) })
      .from(surveys)
      .where(eq(surveys.id, id)),
  );
  return Math.max(members, responses);
}

/**
 * Brings a survey's released figures up to date. A closed survey takes no response, so its figures
 * never change. One that a wrong clock had closed goes on from them, still a block at a time.
 */
export async function releaseOf(ctx: Context, surveyId: string): Promise<Figures> {
  // The clock is read first. The lock then waits for any response that was accepted before it.
  const final = statusOf(ctx, await surveyRow(ctx, surveyId)) === 'closed';
  const survey = await surveyRow(ctx, surveyId, 'share');
  const closed = final && statusOf(ctx, survey) === 'closed';
  const responseCount = responsesShown(survey.responseCount, closed);
  return ctx.transaction(async () => {
    const thisOne = eq(surveyReleases.surveyId, surveyId);
    await ctx.db.insert(surveyReleases).values({ surveyId }).onConflictDoNothing();
    const stored = found(await ctx.db.select().from(surveyReleases).where(thisOne).for('update'));
    const { views } = stored;
    if (views && stored.final === closed && responseCount <= stored.responseCount) return stored;
    if (!views) await splitTextAgain(ctx, survey);
    const earlier = {
      views: views ?? [],
      tallies: views ? stored.tallies : await wordsToKeep(ctx, survey, stored),
    };
    const state = { responseCount, closed };
    const next = await nextRelease(survey.questions, state, answersTo(ctx, surveyId), earlier);
    // After a restore, figures may cover responses that have been lost.
    const covered = Object.values(next.tallies).map(({ answerCount }) => answerCount);
    const shown = closed ? Math.max(responseCount, ...covered) : responseCount;
    const closesNow = closed && !stored.final;
    const memberCount = closesNow ? await membersAsked(ctx, surveyId, shown) : stored.memberCount;
    const release = { ...next, surveyId, responseCount: shown, final: closed, memberCount };
    await ctx.db.update(surveyReleases).set(release).where(thisOne);
    return release;
  });
}
