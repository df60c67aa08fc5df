// A survey's life, as its managers lead it: draft, publish, remind, close, share the results.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { errors } from '@rare/core/contract/errors';
import { surveyErrors } from '@rare/core/contract/surveys';
import type { newSurvey, Survey, surveyInput } from '@rare/core/contract/surveys';
import { DAY_MS } from '@rare/core/rules/local-time';
import { and, eq, max } from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import { isAlreadyStored, requireRetry } from '../../db/versions';
import { requireNeverDeleted } from '../../services/journal';
import {
  emitAssociationChanged,
  requireManager,
  type AssociationWithRole,
} from '../associations/access.service';
import { retitleNotifications, withdrawFromAll } from '../notifications/revising.service';
import { aboutSurvey, scheduleRuns, toAllMembers, toThoseYetToAnswer } from './schedule.service';
import {
  surveyVersions,
  getSurvey,
  requireOpen,
  statusOf,
  surveyRow,
  type SurveyRow,
} from './surveys.service';
import { surveyReleases, surveyResponses, surveys } from './surveys.tables';

type Change = Partial<SurveyRow> | undefined;

/** Runs a manager's step on a locked survey, and stores the change that it returns. */
function manage(
  ctx: Context,
  viewer: Viewer,
  id: string,
  step: (survey: SurveyRow, place: AssociationWithRole) => Promise<Change>,
): Promise<Survey> {
  return ctx.transaction(async () => {
    const survey = await surveyRow(ctx, id, 'no key update');
    const change = await step(survey, await requireManager(ctx, viewer, survey.associationId));
    if (change) {
      await ctx.db.update(surveys).set(change).where(eq(surveys.id, id));
      emitAssociationChanged(ctx, survey.associationId);
    }
    return getSurvey(ctx, viewer, id);
  });
}

function requireFuture(ctx: Context, closesAt: string): void {
  if (closesAt <= isoNow(ctx)) throw errors.invalid_input({ closesAt: 'closing_passed' });
}

async function nextRoundOf(
  ctx: Context,
  associationId: string,
  repeats: string,
): Promise<Pick<SurveyRow, 'seriesId' | 'round'>> {
  const [earlier] = await ctx.db
    .select({ seriesId: surveys.seriesId })
    .from(surveys)
    .where(and(eq(surveys.id, repeats), eq(surveys.associationId, associationId)));
  if (!earlier) throw errors.invalid_input({ repeats: 'invalid' });
  const inSeries = eq(surveys.seriesId, earlier.seriesId);
  const rounds = ctx.db.select({ id: surveys.id }).from(surveys).where(inSeries);
  await rounds.orderBy(surveys.round).limit(1).for('no key update');
  const [last] = await ctx.db
    .select({ round: max(surveys.round) })
    .from(surveys)
    .where(inSeries);
  return { ...earlier, round: (last?.round ?? 0) + 1 };
}

export function createSurvey(
  ctx: Context,
  viewer: Viewer,
  associationId: string,
  { id = randomUUID(), repeats, ...input }: z.output<typeof newSurvey>,
): Promise<Survey> {
  return ctx.transaction(async () => {
    await requireManager(ctx, viewer, associationId);
    requireFuture(ctx, input.closesAt);
    const series = repeats
      ? await nextRoundOf(ctx, associationId, repeats)
      : { seriesId: randomUUID(), round: 1 };
    const [created] = await ctx.db
      .insert(surveys)
      .values({ ...input, ...series, id, associationId })
      .onConflictDoNothing({ target: surveys.id })
      .returning({ id: surveys.id });
    const place = { associationId, seriesId: repeats && series.seriesId };
    if (created) {
      await requireNeverDeleted(ctx, surveys, id);
      await ctx.db.insert(surveyReleases).values({ surveyId: id, views: [] });
    } else requireRetry(await surveyRow(ctx, id), { ...input, ...place });
    return getSurvey(ctx, viewer, id);
  });
}

/** Whoever has answered did so for the recipients, and perhaps the purpose, as they stood. */
async function requireSameTerms(
  ctx: Context,
  survey: SurveyRow,
  { purpose, recipients }: Pick<z.output<typeof surveyInput>, 'purpose' | 'recipients'>,
): Promise<void> {
  if (survey.responseCount === 0) return;
  if (!isAlreadyStored(survey, { recipients })) {
    throw surveyErrors.terms_frozen({ recipients: 'terms_frozen' });
  }
  const agreed = and(eq(surveyResponses.surveyId, survey.id), eq(surveyResponses.agreed, true));
  if (purpose !== survey.purpose && (await ctx.db.$count(surveyResponses, agreed)) > 0) {
    throw surveyErrors.terms_frozen({ purpose: 'terms_frozen' });
  }
}

export function editSurvey(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { version, ...input }: z.output<typeof surveyInput>,
): Promise<Survey> {
  return manage(ctx, viewer, id, async (survey) => {
    const status = statusOf(ctx, survey);
    if (status === 'closed') throw surveyErrors.survey_closed();
    if (!surveyVersions.isChange(survey, input, version)) return undefined;
    if (survey.responseCount > 0 && !isDeepStrictEqual(input.questions, survey.questions)) {
      throw surveyErrors.questions_frozen({ questions: 'questions_frozen' });
    }
    await requireSameTerms(ctx, survey, input);
    if (status === 'open' && input.opensAt !== survey.opensAt) {
      throw errors.invalid_input({ opensAt: 'already_open' });
    }
    requireFuture(ctx, input.closesAt);
    const moved = (['opensAt', 'closesAt'] as const).filter((at) => input[at] !== survey[at]);
    if (status !== 'draft')
      await scheduleRuns(
        ctx,
        id,
        moved.map((at) => input[at]),
      );
    await retitleNotifications(ctx, 'survey', [{ id, title: input.title }]);
    return input;
  });
}

export function removeSurvey(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  return ctx.transaction(async () => {
    const survey = await surveyRow(ctx, id, 'no key update');
    await requireManager(ctx, viewer, survey.associationId);
    if (survey.responseCount > 0) throw surveyErrors.survey_has_responses();
    await ctx.db.delete(surveys).where(eq(surveys.id, id));
    await withdrawFromAll(ctx, 'survey', [id]);
    emitAssociationChanged(ctx, survey.associationId);
  });
}

export function publishSurvey(
  ctx: Context,
  viewer: Viewer,
  id: string,
  version?: number,
): Promise<Survey> {
  return manage(ctx, viewer, id, async (survey) => {
    const { publishedAt, opensAt, closesAt } = survey;
    if (publishedAt) return undefined;
    surveyVersions.requireCurrent(survey, version);
    requireFuture(ctx, closesAt);
    await scheduleRuns(ctx, id, [opensAt, closesAt]);
    return { publishedAt: isoNow(ctx) };
  });
}

export function closeSurvey(ctx: Context, viewer: Viewer, id: string): Promise<Survey> {
  return manage(ctx, viewer, id, async (survey) => {
    if (statusOf(ctx, survey) === 'closed') return undefined;
    requireOpen(ctx, survey);
    const closesAt = isoNow(ctx);
    await scheduleRuns(ctx, id, [closesAt]);
    return { closesAt };
  });
}

export async function remindMembers(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  await manage(ctx, viewer, id, async (survey, place) => {
    requireOpen(ctx, survey);
    // One that is dated in the future was sent by a wrong clock.
    const { remindedAt } = survey;
    if (remindedAt && remindedAt > isoNow(ctx, -DAY_MS) && remindedAt < isoNow(ctx, DAY_MS)) {
      throw surveyErrors.reminded_recently();
    }
    await toThoseYetToAnswer.notify(ctx, place, aboutSurvey(survey, 'surveyReminder'));
    return { remindedAt: isoNow(ctx) };
  });
}

export function publishResults(ctx: Context, viewer: Viewer, id: string): Promise<Survey> {
  return manage(ctx, viewer, id, async (survey, place) => {
    if (statusOf(ctx, survey) !== 'closed') throw surveyErrors.survey_not_closed();
    if (survey.resultsPublished) return undefined;
    await toAllMembers.notify(ctx, place, aboutSurvey(survey, 'surveyResults'));
    return { resultsPublished: true };
  });
}
