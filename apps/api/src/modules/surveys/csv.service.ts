import type { Language } from '@rare/core/contract/fields';
import type { QuestionResult } from '@rare/core/contract/surveys';
import { headingFacts, labelledCounts, unitOf } from '@rare/core/rules/surveys/survey-report';
import { toCsv } from '@rare/core/rules/text/csv';
import type { Context, Viewer } from '../../context';
import { requireManager } from '../associations/access.service';
import { resultsOf } from './results.service';
import { surveyRow } from './surveys.service';

const CSV_TEXT = {
  en: {
    header: [
      ...['No.', 'Question', 'Answer or word', 'People', 'Answers counted', 'Percent'],
      ...['People, at most', 'Lower quartile', 'Median', 'Upper quartile', 'Unit'],
    ],
    withheld: 'Too few answers to show',
    notYet: 'Not shown yet',
    survey: 'Survey',
  },
  ko: {
    header: [
      ...['번호', '질문', '보기 또는 단어', '인원', '집계된 응답', '비율(%)'],
      ...['최대 인원', '제1사분위수', '중앙값', '제3사분위수', '단위'],
    ],
    withheld: '응답이 적어 공개하지 않아요',
    notYet: '아직 공개하지 않아요',
    survey: '설문',
  },
};

type Row = (string | number)[];

/** A question's rows, from the column of answers on. */
function figuresOf(result: QuestionResult, language: Language): Row[] {
  const { question, answerCount, spread } = result;
  const middle = spread
    ? [spread.lowerQuartile, spread.median, spread.upperQuartile, unitOf(question, language)]
    : [];
  const rows = labelledCounts(question, result, language).map(({ label, count, atMost }) => {
    const percent = Math.round((count / answerCount) * 1000) / 10;
    return [label, count, answerCount, percent, atMost, ...middle];
  });
  return rows.length > 0 ? rows : [['', '', answerCount, '', '', ...middle]];
}

/** The heading facts come last and unnumbered, so that the file still opens as one table. */
export async function resultsCsv(
  ctx: Context,
  viewer: Viewer,
  id: string,
  language: Language,
): Promise<string> {
  await requireManager(ctx, viewer, (await surveyRow(ctx, id)).associationId);
  const { header, withheld, notYet, survey } = CSV_TEXT[language];
  const results = await resultsOf(ctx, viewer, id);
  const figures = results.questions.flatMap((result, at) => {
    const hidden = [[results.closed ? withheld : notYet]];
    const rows = result.answerCount > 0 ? figuresOf(result, language) : hidden;
    return rows.map((row) => [at + 1, result.question.title, ...row]);
  });
  const inUtc = (moment: string): string => `${moment.slice(0, 16).replace('T', ' ')} UTC`;
  const facts = [[survey, results.title], ...headingFacts(results, language, inUtc)];
  const rows = [...figures, ...facts.map((fact) => ['', ...fact])];
  return toCsv([header, ...rows.map((row) => header.map((_, at) => row[at]))]);
}
