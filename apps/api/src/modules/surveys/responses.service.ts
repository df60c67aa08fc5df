import { errors } from '@rare/core/contract/errors';
import type { Answers } from '@rare/core/contract/survey-questions';
import { surveyErrors, type OwnResponse, type responseInput } from '@rare/core/contract/surveys';
import { checkAnswers, chosenIn } from '@rare/core/rules/surveys/survey-answers';
import { eq, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import { found } from '../../db/results';
import { requireMember } from '../associations/access.service';
import { requireOpen, responseBy, surveyRow, versionOf, type SurveyRow } from './surveys.service';
import { surveyAnswers, surveyResponses, surveys } from './surveys.tables';
import { wordsOf } from './words';

/** Adds checked answers to a survey that the caller has locked. */
export async function storeResponse(
  ctx: Context,
  { id: surveyId, questions, responseCount }: SurveyRow,
  userId: string | null,
  answers: Answers,
): Promise<void> {
  const position = responseCount + 1;
  const rows = questions
    .filter(({ id }) => id in answers)
    .map(({ id, type }) => ({
      surveyId,
      position,
      questionId: id,
      keys: type === 'text' ? wordsOf(String(answers[id])) : chosenIn(answers[id]),
    }));
  await ctx.db
    .insert(surveyResponses)
    .values({ surveyId, position, userId, answers, submittedAt: isoNow(ctx) });
  await ctx.db.insert(surveyAnswers).values(rows);
  await ctx.db.update(surveys).set({ responseCount: position }).where(eq(surveys.id, surveyId));
}

export function respond(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { answers, questionsVersion }: z.output<typeof responseInput>,
): Promise<OwnResponse> {
  return ctx.transaction(async () => {
    const survey = await surveyRow(ctx, id, 'no key update');
    await requireMember(ctx, viewer, survey.associationId);
    if ((await ctx.db.$count(surveyResponses, responseBy(viewer.id, id))) > 0) {
      throw surveyErrors.already_answered();
    }
    requireOpen(ctx, survey);
    if (questionsVersion && questionsVersion !== versionOf(survey.questions)) {
      throw surveyErrors.questions_changed();
    }
    const checked = checkAnswers(survey.questions, answers);
    if (checked.fields) throw errors.invalid_input(checked.fields);
    await storeResponse(ctx, survey, viewer.id, checked.value);
    return myResponse(ctx, viewer, id);
  });
}

function responsesWhere(ctx: Context, condition: SQL): Promise<OwnResponse[]> {
  const { surveyId, answers, submittedAt } = surveyResponses;
  return ctx.db
    .select({ surveyId, title: surveys.title, questions: surveys.questions, answers, submittedAt })
    .from(surveyResponses)
    .innerJoin(surveys, eq(surveys.id, surveyId))
    .where(condition);
}

/** A member's answers stay theirs to read after they have left the association. */
export async function myResponse(ctx: Context, viewer: Viewer, id: string): Promise<OwnResponse> {
  return found(await responsesWhere(ctx, responseBy(viewer.id, id)));
}

export function exportResponses(ctx: Context, userId: string): Promise<OwnResponse[]> {
  return responsesWhere(ctx, eq(surveyResponses.userId, userId));
}

/**
 * Takes the owner and the free text from an account's responses. The choices go on counting: were
 * they to drop out, the results before and after would differ by this one person.
 */
export async function eraseResponses(ctx: Context, userId: string): Promise<void> {
  const { surveyId, questionId, position } = surveyAnswers;
  const written = sql`
    select response.survey_id, question->>'id', response.position
    from ${surveyResponses} response
    join ${surveys} survey on survey.id = response.survey_id,
    jsonb_array_elements(survey.questions) question
    where response.user_id = ${userId} and question->>'type' = 'text'`;
  await ctx.db
    .update(surveyAnswers)
    .set({ keys: [] })
    .where(sql`(${surveyId}, ${questionId}, ${position}) in (${written})`);
  await ctx.db
    .update(surveyResponses)
    .set({ userId: null, answers: {} })
    .where(eq(surveyResponses.userId, userId));
}
