import { errors } from '@rare/core/contract/errors';
import type { Page, PageQuery } from '@rare/core/contract/page';
import type { Answers } from '@rare/core/contract/survey-questions';
import { surveyErrors } from '@rare/core/contract/surveys';
import type { OwnResponse, responseInput, SurveyConsent } from '@rare/core/contract/surveys';
import { checkAnswers } from '@rare/core/rules/surveys/survey-answers';
import { BLOCK } from '@rare/core/rules/surveys/tallies';
import { eq, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { associationNameOf, requireMember } from '../associations/access.service';
import { outdate } from '../changes/changes.service';
import { answerRows } from './answers.service';
import { requireOpen, responseBy, surveyRow, termsVersionOf, versionOf } from './surveys.service';
import type { SurveyRow } from './surveys.service';
import { surveyAnswers, surveyResponses, surveys } from './surveys.tables';

/** Adds checked answers to a survey that the caller has locked. */
export async function storeResponse(
  ctx: Context,
  { id: surveyId, questions, responseCount }: SurveyRow,
  response: { userId: string | null; answers: Answers; agreed: boolean },
): Promise<void> {
  const position = responseCount + 1;
  const stored = { ...response, surveyId, position, submittedAt: isoNow(ctx) };
  await ctx.db.insert(surveyResponses).values(stored);
  await ctx.db.insert(surveyAnswers).values(await answerRows(ctx, questions, [stored]));
  await ctx.db.update(surveys).set({ responseCount: position }).where(eq(surveys.id, surveyId));
  if (position % BLOCK === 0) await outdate(ctx, { subject: 'responses' });
}

export function respond(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { answers, questionsVersion, agreedTo }: z.output<typeof responseInput>,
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
    if (agreedTo && agreedTo !== termsVersionOf(survey)) throw surveyErrors.terms_changed();
    if (!agreedTo && survey.recipients.length > 0) {
      throw errors.invalid_input({ agreedTo: 'agree_to_terms' });
    }
    const checked = checkAnswers(survey.questions, answers);
    if (checked.fields) throw errors.invalid_input(checked.fields);
    await storeResponse(ctx, survey, {
      userId: viewer.id,
      answers: checked.value,
      agreed: Boolean(agreedTo),
    });
    return myResponse(ctx, viewer, id);
  });
}

const consentColumns = {
  surveyId: surveyResponses.surveyId,
  title: surveys.title,
  round: surveys.round,
  associationName: associationNameOf(surveys.associationId),
  purpose: surveys.purpose,
  recipients: surveys.recipients,
  submittedAt: surveyResponses.submittedAt,
};
const ofSurvey = eq(surveys.id, surveyResponses.surveyId);

function responsesWhere(ctx: Context, condition: SQL): Promise<OwnResponse[]> {
  const { answers, agreed } = surveyResponses;
  return ctx.db
    .select({ ...consentColumns, questions: surveys.questions, answers, agreed })
    .from(surveyResponses)
    .innerJoin(surveys, ofSurvey)
    .where(condition);
}

export async function myConsents(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<SurveyConsent>> {
  const paging = keyset([surveyResponses.submittedAt, surveyResponses.surveyId], query);
  const rows = await paging.rows(
    ctx.db.select(consentColumns).from(surveyResponses).innerJoin(surveys, ofSurvey),
    eq(surveyResponses.userId, viewer.id),
    eq(surveyResponses.agreed, true),
  );
  return paging.page(rows, (row) => [row.submittedAt, row.surveyId]);
}

/** A member's answers stay theirs to read after they have left the association. */
export async function myResponse(ctx: Context, viewer: Viewer, id: string): Promise<OwnResponse> {
  return found(await responsesWhere(ctx, responseBy(viewer.id, id)));
}

export function exportResponses(ctx: Context, userId: string): Promise<OwnResponse[]> {
  return responsesWhere(ctx, eq(surveyResponses.userId, userId));
}

/**
 * Takes the owner and the free text from an account's responses. Other answers go on counting: were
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
    .delete(surveyAnswers)
    .where(sql`(${surveyId}, ${questionId}, ${position}) in (${written})`);
  await ctx.db
    .update(surveyResponses)
    .set({ userId: null, answers: {} })
    .where(eq(surveyResponses.userId, userId));
}
