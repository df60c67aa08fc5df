// Turns answers into the figures that may be shown. Counting happens in SQL, so memory does not
// grow with the responses, and only when a new block of them may be counted.
import { choicesOf, type Question } from '@rare/core/contract/survey-questions';
import type { Tally } from '@rare/core/contract/surveys';
import {
  answersReleased,
  BLOCK,
  responsesCounted,
  responsesShown,
} from '@rare/core/rules/surveys/survey-release';
import { and, asc, count, desc, eq, gte, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../db/results';
import { statusOf, surveyRow, type SurveyRow } from './surveys.service';
import { surveyAnswers, surveyReleases } from './surveys.tables';

const MAX_WORDS = 40;

export type Release = typeof surveyReleases.$inferSelect;
export const NO_TALLY: Tally = { answerCount: 0, counts: [] };

function countKeys(
  ctx: Context,
  surveyId: string,
  { id, type }: Question,
  answerCount: number,
): Promise<Tally['counts']> {
  const earliest = ctx.db
    .select({ keys: surveyAnswers.keys })
    .from(surveyAnswers)
    .where(and(eq(surveyAnswers.surveyId, surveyId), eq(surveyAnswers.questionId, id)))
    .orderBy(asc(surveyAnswers.position))
    .limit(answerCount);
  const key = sql<string>`chosen.key`;
  return ctx.db
    .select({ key, count: count() })
    .from(sql`(select unnest(keys) as key from ${earliest} earliest) chosen`)
    .groupBy(key)
    .having(gte(count(), type === 'text' ? BLOCK : 1))
    .orderBy(desc(count()), key)
    .limit(MAX_WORDS);
}

/** A word's count never falls, which would show that a deleted account had used it. */
function keepingEarlier(words: Tally['counts'], earlier: Tally['counts']): Tally['counts'] {
  const highest = new Map<string, number>();
  for (const { key, count } of [...words, ...earlier]) {
    highest.set(key, Math.max(count, highest.get(key) ?? 0));
  }
  const merged = [...highest].map(([key, count]) => ({ key, count }));
  return merged.sort((a, b) => b.count - a.count).slice(0, MAX_WORDS);
}

async function tallyOf(
  ctx: Context,
  surveyId: string,
  question: Question,
  answerCount: number,
  earlier: Tally,
): Promise<Tally> {
  if (answerCount < earlier.answerCount + BLOCK) return earlier;
  const counted = await countKeys(ctx, surveyId, question, answerCount);
  if (question.type === 'text') {
    return { answerCount, counts: keepingEarlier(counted, earlier.counts) };
  }
  const counts = choicesOf(question).map(({ id }) => ({
    key: id,
    count: counted.find(({ key }) => key === id)?.count ?? 0,
  }));
  return { answerCount, counts };
}

async function talliesOf(
  ctx: Context,
  survey: SurveyRow,
  { responseCount, final, tallies: earlier }: Release,
): Promise<Release['tallies']> {
  const lastCounted = responsesCounted(responseCount, final);
  const inView = await ctx.db
    .select({ questionId: surveyAnswers.questionId, answers: count() })
    .from(surveyAnswers)
    .where(and(eq(surveyAnswers.surveyId, survey.id), lte(surveyAnswers.position, lastCounted)))
    .groupBy(surveyAnswers.questionId);
  const tallies: Release['tallies'] = {};
  for (const question of survey.questions) {
    const { id } = question;
    const answers = inView.find(({ questionId }) => questionId === id)?.answers ?? 0;
    const released = answersReleased(question, answers, final);
    tallies[id] = await tallyOf(ctx, survey.id, question, released, earlier[id] ?? NO_TALLY);
  }
  return tallies;
}

/**
 * Brings a survey's released figures up to date. A closed survey takes no response, so its figures
 * never change. One that a wrong clock had closed goes on from them, still a block at a time.
 */
export async function releaseOf(ctx: Context, surveyId: string): Promise<Release> {
  // The clock is read first. The lock then waits for any response that was accepted before it.
  const final = statusOf(ctx, await surveyRow(ctx, surveyId)) === 'closed';
  const survey = await surveyRow(ctx, surveyId, 'share');
  const closed = final && statusOf(ctx, survey) === 'closed';
  const responseCount = responsesShown(survey.responseCount, closed);
  return ctx.transaction(async () => {
    const thisOne = eq(surveyReleases.surveyId, surveyId);
    await ctx.db.insert(surveyReleases).values({ surveyId }).onConflictDoNothing();
    const earlier = found(await ctx.db.select().from(surveyReleases).where(thisOne).for('update'));
    if (earlier.final === closed && responseCount <= earlier.responseCount) return earlier;
    const release = { ...earlier, responseCount, final: closed };
    release.tallies = await talliesOf(ctx, survey, release);
    await ctx.db.update(surveyReleases).set(release).where(thisOne);
    return release;
  });
}
