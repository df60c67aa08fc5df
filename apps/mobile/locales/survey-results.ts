import { defineText } from '../lib/i18n/text';

export const surveyResultsText = defineText('survey-results', {
  results: { en: 'Results', ko: '설문 결과' },
  responses: { en: '{{figure}} responses', ko: '응답 {{figure}}건' },
  atLeast: { en: '{{figure}} or more responses so far', ko: '지금까지 응답 {{figure}}건 이상' },
  fewerThanFive: { en: 'Fewer than 5 responses', ko: '응답 5건 미만' },
  openRule: {
    en: 'So that nobody’s answer can be worked out, figures cover the earliest responses in blocks of 5, and at least 5 are held back until the survey closes. The first appear at 10 responses, and later for questions that some skip.',
    ko: '누구의 답인지 짐작할 수 없도록 먼저 온 응답부터 5건씩 묶어 집계하고, 마감 전에는 최소 5건을 남겨 둬요. 응답이 10건이 되면 첫 결과가 보이고, 일부만 답하는 질문은 더 늦게 보여요.',
  },
  closedRule: {
    en: 'These figures are final. A question with fewer than 5 answers stays hidden, so that nobody’s answer can be worked out.',
    ko: '최종 결과예요. 누구의 답인지 짐작할 수 없도록 응답이 5건 미만인 질문은 공개하지 않아요.',
  },
  answers: { en: '{{figure}} answers', ko: '응답 {{figure}}건' },
  notYet: { en: 'Not enough answers to show yet', ko: '아직 보여 줄 만큼 응답이 모이지 않았어요' },
  tooFew: {
    en: 'Fewer than 5 answers, so it stays hidden',
    ko: '응답이 5건 미만이라 공개하지 않아요',
  },
  followUp: { en: 'asked of some only', ko: '일부에게만 물음' },
  several: { en: 'several allowed', ko: '복수 응답' },
  average: { en: 'average {{figure}}', ko: '평균 {{figure}}점' },
  words: { en: 'Words that 5 or more people used', ko: '5명 이상이 쓴 단어' },
  noWords: { en: 'No word was used by 5 or more people.', ko: '5명 이상이 함께 쓴 단어가 없어요.' },
  trend: { en: 'Across rounds', ko: '회차별 추이' },
  trendOf: { en: 'Trend of', ko: '추이를 볼 보기' },
  trendAverage: { en: 'Average across rounds', ko: '회차별 평균' },
  exportCsv: { en: 'Export CSV', ko: 'CSV 내보내기' },
});
