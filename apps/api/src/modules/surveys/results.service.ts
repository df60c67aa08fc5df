import type { Language } from '@rare/core/contract/fields';
import { choicesOf, type Question } from '@rare/core/contract/survey-questions';
import { surveyErrors } from '@rare/core/contract/surveys';
import type { QuestionResult, SurveyResults } from '@rare/core/contract/surveys';
import { toCsv } from '@rare/core/rules/text/csv';
import { and, desc, eq, lte } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';
import { requireManager, requireMember } from '../associations/access.service';
import { NO_TALLY, releaseOf, type Release } from './release.service';
import { surveyRow, type SurveyRow } from './surveys.service';
import { surveyReleases, surveys } from './surveys.tables';

const TREND_ROUNDS = 12;

type Round = Pick<SurveyRow, 'round' | 'closesAt' | 'questions'> & Pick<Release, 'tallies'>;

/** The closed rounds up to this one, oldest first. Members get the published ones only. */
async function closedRounds(ctx: Context, survey: SurveyRow, manager: boolean): Promise<Round[]> {
  const { round, closesAt, questions } = surveys;
  const rows = await ctx.db
    .select({ round, closesAt, questions, tallies: surveyReleases.tallies })
    .from(surveys)
    .innerJoin(surveyReleases, eq(surveyReleases.surveyId, surveys.id))
    .where(
      and(
        eq(surveys.seriesId, survey.seriesId),
        lte(round, survey.round),
        eq(surveyReleases.final, true),
        eq(surveyReleases.responseCount, surveys.responseCount),
        manager ? undefined : eq(surveys.resultsPublished, true),
      ),
    )
    .orderBy(desc(round))
    .limit(TREND_ROUNDS);
  return rows.reverse();
}

/** Rounds compare only where the same thing was asked of the same people. */
function wordingOf(question: Question): string {
  const { id, type, title, showIf } = question;
  const choices = choicesOf(question).map((choice) => [choice.id, choice.label]);
  return JSON.stringify([id, type, title, choices, showIf]);
}

function trendOf(question: Question, rounds: Round[]): QuestionResult['trend'] {
  if (question.type === 'text') return [];
  const wording = wordingOf(question);
  const trend = rounds
    .filter(
      ({ questions }) =>
        wordingOf(questions.find(({ id }) => id === question.id) ?? question) === wording,
    )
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
  const manager = (await requireMember(ctx, viewer, survey.associationId)).myRole === 'manager';
  if (!manager && !survey.resultsPublished) throw surveyErrors.results_not_published();
  const { responseCount, final, tallies } = await releaseOf(ctx, id);
  const rounds = await closedRounds(ctx, survey, manager);
  const questions = survey.questions.map((question) => ({
    question,
    ...(tallies[question.id] ?? NO_TALLY),
    trend: trendOf(question, rounds),
  }));
  return { title: survey.title, closed: final, responseCount, questions };
}

const CSV_TEXT = {
  en: {
    header: ['No.', 'Question', 'Answer or word', 'People', 'Answers counted', 'Percent'],
    withheld: 'Too few answers to show',
  },
  ko: {
    header: ['번호', '질문', '보기 또는 단어', '인원', '집계된 응답', '비율(%)'],
    withheld: '응답이 적어 공개하지 않아요',
  },
};

export async function resultsCsv(
  ctx: Context,
  viewer: Viewer,
  id: string,
  language: Language,
): Promise<string> {
  await requireManager(ctx, viewer, (await surveyRow(ctx, id)).associationId);
  const { header, withheld } = CSV_TEXT[language];
  const { questions } = await resultsOf(ctx, viewer, id);
  const rows = questions.flatMap(({ question, answerCount, counts }, at) => {
    const lead = [at + 1, question.title];
    if (answerCount === 0) return [[...lead, withheld, '', '', '']];
    if (counts.length === 0) return [[...lead, '', '', answerCount, '']];
    const labels = new Map(choicesOf(question).map((choice) => [choice.id, choice.label]));
    return counts.map(({ key, count }) => {
      const percent = Math.round((count / answerCount) * 1000) / 10;
      return [...lead, labels.get(key) ?? key, count, answerCount, percent];
    });
  });
  return toCsv([header, ...rows]);
}
