// Answers in the form in which they are counted. Counting happens in SQL.
import type { Answer, Answers, Question } from '@rare/core/contract/survey-questions';
import { monthOf } from '@rare/core/rules/surveys/spread';
import { chosenIn } from '@rare/core/rules/surveys/survey-answers';
import type { Answered } from '@rare/core/rules/surveys/survey-release';
import { countedWords } from '@rare/core/rules/surveys/survey-words';
import { BLOCK, MAX_WORDS } from '@rare/core/rules/surveys/tallies';
import { and, asc, count, desc, eq, gt, gte, inArray, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { namesEndingLikeParticles } from '../medicines/medicines.service';
import type { SurveyRow } from './surveys.service';
import { surveyAnswers, surveyResponses } from './surveys.tables';

const ROWS_AT_A_TIME = 2000;

const isText = ({ type }: Question): boolean => type === 'text';

/** A row for each of these questions that each response answered. */
export async function answerRows(
  ctx: Context,
  questions: Question[],
  responses: { surveyId: string; position: number; answers: Answers }[],
): Promise<(typeof surveyAnswers.$inferInsert)[]> {
  const names = questions.some(isText) ? await namesEndingLikeParticles(ctx) : new Set();
  const keysOf = ({ type }: Question, answer: Answer | undefined): string[] => {
    if (type === 'text') return countedWords(String(answer), (word) => names.has(word));
    return type === 'date' ? [monthOf(String(answer))] : chosenIn(answer);
  };
  return responses.flatMap(({ surveyId, position, answers }) =>
    questions
      .filter(({ id }) => id in answers)
      .map((one) => ({
        surveyId,
        position,
        questionId: one.id,
        keys: keysOf(one, answers[one.id]),
      })),
  );
}

/** Splits a survey's written answers into words anew. */
export async function splitTextAgain(ctx: Context, { id, questions }: SurveyRow): Promise<void> {
  const written = questions.filter(isText);
  if (written.length === 0) return;
  const ids = written.map((question) => question.id);
  await ctx.db
    .delete(surveyAnswers)
    .where(and(eq(surveyAnswers.surveyId, id), inArray(surveyAnswers.questionId, ids)));
  let after: number | undefined = 0;
  while (after !== undefined) {
    const responses: (typeof surveyResponses.$inferSelect)[] = await ctx.db
      .select()
      .from(surveyResponses)
      .where(and(eq(surveyResponses.surveyId, id), gt(surveyResponses.position, after)))
      .orderBy(asc(surveyResponses.position))
      .limit(Math.floor(ROWS_AT_A_TIME / written.length));
    const rows = await answerRows(ctx, written, responses);
    if (rows.length > 0) await ctx.db.insert(surveyAnswers).values(rows);
    after = responses.at(-1)?.position;
  }
}

export function answersTo(ctx: Context, surveyId: string): Answered {
  const { questionId, position, keys } = surveyAnswers;
  const upTo = ({ id }: Question, last: number) =>
    and(eq(surveyAnswers.surveyId, surveyId), eq(questionId, id), lte(position, last));
  return {
    async count(question, last) {
      const key = sql<string>`chosen.key`;
      const rows = ctx.db.select({ keys }).from(surveyAnswers).where(upTo(question, last));
      const byKey = ctx.db
        .select({ key, people: count() })
        .from(sql`(select unnest(keys) as key from ${rows} answered) chosen`)
        .groupBy(key);
      const asMap = (counted: Awaited<typeof byKey>) =>
        new Map(counted.map((row) => [row.key, row.people]));
      if (!isText(question) && question.type !== 'multiple') {
        const counted = await byKey;
        const answerCount = counted.reduce((sum, row) => sum + row.people, 0);
        return { answerCount, people: asMap(counted) };
      }
      const answerCount = await ctx.db.$count(surveyAnswers, upTo(question, last));
      if (!isText(question)) return { answerCount, people: asMap(await byKey) };
      // "All" and "all but one" must tie here too, or the cut would tell them apart.
      const rank = desc(sql`least(count(*), ${answerCount - 1})`);
      const words = await byKey.having(gte(count(), BLOCK)).orderBy(rank, key).limit(MAX_WORDS);
      return { answerCount, people: asMap(words) };
    },
    async chosen(question, last) {
      const rows = await ctx.db
        .select({ position, keys })
        .from(surveyAnswers)
        .where(upTo(question, last))
        .orderBy(asc(position));
      return new Map(rows.map((row) => [row.position, row.keys]));
    },
  };
}
