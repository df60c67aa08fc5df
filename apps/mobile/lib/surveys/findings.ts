// A question's results in words and as a line, for the screen and the printed report alike.
import type { Language } from '@rare/core/contract/fields';
import { hasChoices, SCALE_POINTS, type Question } from '@rare/core/contract/survey-questions';
import type { QuestionResult, SurveyResults, Tally } from '@rare/core/contract/surveys';
import { monthAt, positionOf } from '@rare/core/rules/surveys/spread';
import { shownWhileOpen } from '@rare/core/rules/surveys/survey-release';
import { labelledCounts, wordRange, wordAnswerValue } from '@rare/core/rules/surveys/survey-report';
import { averageOf, type Count } from '@rare/core/rules/surveys/tallies';
import { surveyResultsText } from '../../locales/survey-results';
import { dotted, FORMATS } from '../i18n/format';

export function wordPeople({ count, atMost }: Count, language: Language): string {
  const { number } = FORMATS[language];
  const figure = wordRange(number(count), number(atMost));
  return surveyResultsText.in(language)('people', { figure, count: count === atMost ? count : 0 });
}

export function wordShare({ count, atMost }: Count, { answerCount }: Tally): string {
  const percent = (people: number): string => String(Math.round((100 * people) / answerCount));
  return `${wordRange(percent(count), percent(atMost))}%`;
}

function wordAverage(tally: Tally, language: Language): string {
  const [least, most] = averageOf(tally);
  const figure = wordRange(least.toFixed(1), most.toFixed(1));
  return surveyResultsText.in(language)('points', { figure });
}

function wordMiddleHalf(question: Question, { spread }: Tally, language: Language): string | null {
  if (!spread) return null;
  const word = (value: number | string): string => wordAnswerValue(question, value, language);
  const range = [...new Set([word(spread.lowerQuartile), word(spread.upperQuartile)])].join(' – ');
  return surveyResultsText.in(language)('middleHalf', { range });
}

export function mostChosen({ counts }: Tally): Count | undefined {
  return [...counts].sort((a, b) => b.count - a.count)[0];
}

/** What the figures say, in one line. */
function headlineOf(result: QuestionResult, language: Language): string {
  const t = surveyResultsText.in(language);
  const { question, spread } = result;
  if (spread) return t('median', { figure: wordAnswerValue(question, spread.median, language) });
  if (question.type === 'scale') return t('average', { figure: wordAverage(result, language) });
  if (question.type === 'text') return t(result.counts.length > 0 ? 'words' : 'noWords');
  const most = mostChosen(result)?.count;
  const leaders = labelledCounts(question, result, language).filter(({ count }) => count === most);
  if (!most || leaders.length === result.counts.length) return t('evenlySplit');
  return t('mostChosen', { label: leaders.map(({ label }) => label).join(', ') });
}

function whyHidden(question: Question, { closed, responseCount, questions }: SurveyResults) {
  const isCompared = responseCount > 0 && (question.showIf || hasChoices(question.type));
  if (closed) return isCompared ? 'withheld' : 'tooFew';
  const live = shownWhileOpen(questions.map((result) => result.question));
  return live.some(({ id }) => id === question.id) ? 'notYet' : 'atClosing';
}

/** A question with no figures has only a note, which says why. */
export function findingOf(
  result: QuestionResult,
  results: SurveyResults,
  language: Language,
): { headline?: string; detail?: string | null; note: string } {
  const t = surveyResultsText.in(language);
  const { question, answerCount } = result;
  if (answerCount === 0) return { note: t(whyHidden(question, results)) };
  const parent = results.questions.findIndex(
    (other) => other.question.id === question.showIf?.questionId,
  );
  const leading = results.questions[parent];
  const answers = leading
    ? labelledCounts(leading.question, leading, language)
        .filter(({ key }) => question.showIf?.anyOf.includes(key))
        .map(({ label }) => label)
    : [];
  return {
    headline: headlineOf(result, language),
    detail: wordMiddleHalf(question, result, language),
    note: dotted(
      t('answers', { figure: FORMATS[language].number(answerCount) }),
      question.type === 'multiple' && t('several'),
      leading && t('followUp', { count: parent + 1, answers: answers.join(', ') }),
    ),
  };
}

export interface TrendPoint {
  round: number;
  /** Its closing date and number of answers. */
  note: string;
  figure: string;
  detail: string | null;
  /** The quartiles and median, or the ends and middle of a range. */
  values: [low: number, middle: number, high: number];
}

/** A median, a scale's average or the share of one option, in each round. */
export function trendPoints(
  { question, trend }: QuestionResult,
  optionId: string | undefined,
  language: Language,
): TrendPoint[] {
  const t = surveyResultsText.in(language);
  const formats = FORMATS[language];
  const between = (low: number, high: number): TrendPoint['values'] => [
    low,
    (low + high) / 2,
    high,
  ];
  const figuresOf = (tally: Tally): Pick<TrendPoint, 'figure' | 'values'> => {
    const { spread, counts, answerCount } = tally;
    if (spread) {
      const { lowerQuartile, median, upperQuartile } = spread;
      return {
        figure: wordAnswerValue(question, median, language),
        values: [positionOf(lowerQuartile), positionOf(median), positionOf(upperQuartile)],
      };
    }
    if (question.type === 'scale') {
      return { figure: wordAverage(tally, language), values: between(...averageOf(tally)) };
    }
    const chosen = counts.find(({ key }) => key === optionId) ?? { key: '', count: 0, atMost: 0 };
    return {
      figure: wordShare(chosen, tally),
      values: between(chosen.count / answerCount, chosen.atMost / answerCount),
    };
  };
  return trend.map((round) => ({
    ...figuresOf(round),
    round: round.round,
    note: dotted(
      formats.fullDate(round.closesAt),
      t('answers', { figure: formats.number(round.answerCount) }),
    ),
    detail: wordMiddleHalf(question, round, language),
  }));
}

export function trendTitle({ type }: Question): 'trend' | 'trendAverage' | 'trendMedian' {
  if (type === 'scale') return 'trendAverage';
  return type === 'number' || type === 'date' ? 'trendMedian' : 'trend';
}

export const CHART_HEIGHT = 132;
const PLOT = { top: 22, bottom: CHART_HEIGHT - 24 };

export interface TrendChart {
  line: string;
  /** A mark for each round, with the stroke from its low to its high. */
  marks: { round: number; x: number; y: number; range: string }[];
  /** The lines at the bottom and top of the scale. */
  grid: { y: number; label: string }[];
}

function scaleOf(question: Question, points: TrendPoint[], language: Language) {
  const values = points.flatMap((point) => point.values);
  const ends = (low: number, high: number, word: (value: number) => string) => ({
    low,
    high,
    word,
  });
  if (question.type === 'scale') return ends(1, SCALE_POINTS.length, String);
  if (question.type === 'date') {
    const word = (value: number): string => wordAnswerValue(question, monthAt(value), language);
    return ends(Math.min(...values), Math.max(...values) + 1, word);
  }
  if (question.type !== 'number') return ends(0, 1, FORMATS[language].percent);
  const low = Math.min(0, ...values);
  const high = Math.max(...values);
  return ends(low, high > low ? high : low + 1, (value) =>
    wordAnswerValue(question, value, language),
  );
}

export function trendChart(
  question: Question,
  points: TrendPoint[],
  width: number,
  language: Language,
): TrendChart {
  const { low, high, word } = scaleOf(question, points, language);
  const yOf = (value: number): number =>
    PLOT.bottom - ((value - low) / (high - low)) * (PLOT.bottom - PLOT.top);
  const marks = points.map(({ round, values }, at) => {
    const x = width * (0.28 + (0.6 * at) / (points.length - 1));
    return { round, x, y: yOf(values[1]), range: `M${x} ${yOf(values[0])}V${yOf(values[2])}` };
  });
  return {
    line: `M${marks.map(({ x, y }) => `${x} ${y}`).join('L')}`,
    marks,
    grid: [low, high].map((value) => ({ y: yOf(value), label: word(value) })),
  };
}
