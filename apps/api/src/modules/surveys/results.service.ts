import { choicesOf, type Question } from '@rare/core/contract/survey-questions';
import { surveyErrors } from '@rare/core/contract/surveys';
import type { QuestionResult, SurveyResults } from '@rare/core/contract/surveys';
import { pathTo } from '@rare/core/rules/surveys/survey-release';
import { NO_TALLY } from '@rare/core/rules/surveys/tallies';
import { and, desc, eq, isNotNull, lte, sql } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { journalChanges } from '../../services/journal';
import { requireMember } from '../associations/access.service';
import { membersAsked, releaseOf, type Figures } from './release.service';
import { surveyRow, type SurveyRow } from './surveys.service';
import { surveyReleases, surveys } from './surveys.tables';

const TREND_ROUNDS = 12;

type Round = Pick<SurveyRow, 'round' | 'closesAt' | 'questions'> & Pick<Figures, 'tallies'>;

/** The closed rounds up to this one, oldest first. Members get the published ones only. */
async function closedRounds(ctx: Context, survey: SurveyRow, manager: boolean): Promise<Round[]> {
  const { id, round, closesAt, questions } = surveys;
  const { final, views, tallies } = surveyReleases;
  const current = sql<boolean | null>`${final} and ${isNotNull(views)}`;
  const rows = await ctx.db
    .select({ id, round, closesAt, questions, tallies, current })
    .from(surveys)
    .leftJoin(surveyReleases, eq(surveyReleases.surveyId, id))
    .where(
      and(
        eq(surveys.seriesId, survey.seriesId),
        lte(round, survey.round),
        isNotNull(surveys.publishedAt),
        lte(closesAt, isoNow(ctx)),
        manager ? undefined : eq(surveys.resultsPublished, true),
      ),
    )
    .orderBy(desc(round))
    .limit(TREND_ROUNDS);
  const rounds: Round[] = [];
  for (const row of rows.reverse()) {
    const stored = row.current && row.tallies;
    rounds.push({ ...row, tallies: stored || (await releaseOf(ctx, row.id)).tallies });
  }
  return rounds;
}

/** Rounds compare only where the same thing was asked, and every question that leads to it too. */
function wordingOf(id: string, questions: Question[]): string {
  const question = questions.find((one) => one.id === id);
  const path = question ? pathTo(question, questions) : [];
  return JSON.stringify(
    path.map((step) => [
      step.type,
      step.title,
      choicesOf(step).map((choice) => [choice.id, choice.label]),
      step.showIf && [...step.showIf.anyOf].sort(),
      step.unit,
      step.fromRecords?.figure,
    ]),
  );
}

function trendOf(question: Question, survey: SurveyRow, rounds: Round[]): QuestionResult['trend'] {
  if (question.type === 'text') return [];
  const wording = wordingOf(question.id, survey.questions);
  const trend = rounds
    .filter(({ questions }) => wordingOf(question.id, questions) === wording)
    .map(({ round, closesAt, tallies }) => ({
      round,
      closesAt,
      ...(tallies[question.id] ?? NO_TALLY),
    }))
    .filter(({ answerCount }) => answerCount > 0);
  return trend.length > 1 ? trend : [];
}

export async function resultsOf(ctx: Context, viewer: Viewer, id: string): Promise<SurveyResults> {
  const survey = await surveyRow(ctx, id);
  const association = await requireMember(ctx, viewer, survey.associationId);
  const manager = association.myRole === 'manager';
  if (!manager && !survey.resultsPublished) throw surveyErrors.results_not_published();
  const { responseCount, memberCount, final, tallies } = await releaseOf(ctx, id);
  const rounds = await closedRounds(ctx, survey, manager);
  // Reading may have released new figures, which a restore must know to have been shown.
  await journalChanges(ctx);
  const { title, round, purpose, recipients, opensAt, closesAt } = survey;
  return {
    ...{ title, round, purpose, recipients, opensAt, closesAt, responseCount },
    associationName: association.name,
    closed: final,
    memberCount: final ? memberCount : await membersAsked(ctx, id, responseCount),
    questions: survey.questions.map((question) => ({
      question,
      ...(tallies[question.id] ?? NO_TALLY),
      trend: trendOf(question, survey, rounds),
    })),
  };
}
