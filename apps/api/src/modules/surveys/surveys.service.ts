import { hash } from 'node:crypto';
import { errors } from '@rare/core/contract/errors';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { surveyErrors } from '@rare/core/contract/surveys';
import type { Survey, SurveyStatus, SurveySummary, Terms } from '@rare/core/contract/surveys';
import { eq, exists, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { NIL } from 'uuid';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { versionsOver } from '../../db/versions';
import { findAssociationWithRole } from '../associations/access.service';
import { surveyResponses, surveys } from './surveys.tables';

export type SurveyRow = typeof surveys.$inferSelect;
type Timing = Pick<SurveyRow, 'publishedAt' | 'opensAt' | 'closesAt'>;

export const surveyVersions = versionsOver(
  'title',
  'purpose',
  'recipients',
  'questions',
  'opensAt',
  'closesAt',
);

/** Read from the clock, so that a late task never holds a survey open or shut. */
export function statusOf(ctx: Context, { publishedAt, opensAt, closesAt }: Timing): SurveyStatus {
  const now = isoNow(ctx);
  if (!publishedAt) return 'draft';
  if (now >= closesAt) return 'closed';
  return now < opensAt ? 'scheduled' : 'open';
}

export function requireOpen(ctx: Context, survey: Timing): void {
  const status = statusOf(ctx, survey);
  if (status === 'closed') throw surveyErrors.survey_closed();
  if (status !== 'open') throw surveyErrors.survey_not_open();
}

export function versionOf(questions: SurveyRow['questions']): string {
  return hash('sha256', JSON.stringify(questions), 'base64url');
}

export function termsVersionOf({ purpose, recipients }: Terms): string {
  const named = recipients.map((recipient) => [recipient.name, recipient.purpose]);
  return hash('sha256', JSON.stringify([purpose, named]), 'base64url');
}

/** Whatever changes a survey or adds a response locks it first, and so they take turns. */
export async function surveyRow(
  ctx: Context,
  id: string,
  lock?: 'no key update' | 'share',
): Promise<SurveyRow> {
  const query = ctx.db.select().from(surveys).where(eq(surveys.id, id));
  return found(await (lock ? query.for(lock) : query));
}

export function responseBy(userId: string | SQLWrapper, surveyId: string | SQLWrapper): SQL {
  return sql`${eq(surveyResponses.userId, userId)} and ${eq(surveyResponses.surveyId, surveyId)}`;
}

export function hasAnswered(
  ctx: Context,
  surveyId: string | SQLWrapper,
  userId: string | SQLWrapper,
): SQL<boolean> {
  const response = ctx.db.select({ one: sql`1` }).from(surveyResponses);
  return exists(response.where(responseBy(userId, surveyId))).mapWith(Boolean);
}

export async function listSurveys(
  ctx: Context,
  viewer: Viewer | null,
  associationId: string,
  query: PageQuery,
): Promise<Page<SurveySummary>> {
  const { myRole } = await findAssociationWithRole(ctx, viewer, associationId);
  const { questions, purpose, recipients, ...summary } = getTableColumns(surveys);
  const paging = keyset([surveys.closesAt, surveys.id], query);
  const visible = myRole === 'manager' ? undefined : isNotNull(surveys.publishedAt);
  const rows = await paging.rows(
    ctx.db
      .select({
        ...summary,
        questionCount: sql<number>`jsonb_array_length(${questions})`,
        answered: hasAnswered(ctx, surveys.id, viewer?.id ?? NIL),
      })
      .from(surveys),
    eq(surveys.associationId, associationId),
    visible,
  );
  const items = rows.map((row) => ({ ...row, status: statusOf(ctx, row) }));
  return paging.page(items, (row) => [row.closesAt, row.id]);
}

export async function getSurvey(ctx: Context, viewer: Viewer | null, id: string): Promise<Survey> {
  const row = await surveyRow(ctx, id);
  const association = await findAssociationWithRole(ctx, viewer, row.associationId);
  const status = statusOf(ctx, row);
  const manager = association.myRole === 'manager';
  if (status === 'draft' && !manager) throw errors.not_found();
  const readsQuestions = manager || (association.myRole && status !== 'scheduled');
  const questions = readsQuestions ? row.questions : [];
  return {
    ...surveyVersions.stamp({ ...row, questions }),
    association,
    status,
    questionsVersion: versionOf(questions),
    termsVersion: termsVersionOf(row),
    questionCount: row.questions.length,
    answered: (await ctx.db.$count(surveyResponses, responseBy(viewer?.id ?? NIL, id))) > 0,
    managing: manager ? { frozen: row.responseCount > 0, remindedAt: row.remindedAt } : null,
  };
}
