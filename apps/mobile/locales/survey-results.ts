import { defineText } from '../lib/i18n/text';

export const surveyResultsText = defineText('survey-results', {
  results: { en: 'Results', ko: '설문 결과' },
  responses: { en: '{{figure}} responses', ko: '응답 {{figure}}건' },
  atLeast: { en: '{{figure}} or more responses so far', ko: '지금까지 응답 {{figure}}건 이상' },
  fewerThanFive: { en: 'Fewer than 5 responses', ko: '응답 5건 미만' },
  openRule: {
    en: 'So that nobody’s answer can be worked out, figures cover the earliest responses in blocks of 5, and at least 5 are held back until the survey closes. Single-choice and scale questions that everyone answers appear from 10 responses, and the rest at closing.',
    ko: '누구의 답인지 짐작할 수 없도록 먼저 온 응답부터 5건씩 묶어 집계하고, 마감 전에는 최소 5건을 남겨 둬요. 모두가 답하는 하나 선택·척도 질문은 응답 10건부터, 나머지는 마감 뒤에 보여요.',
  },
  closedRule: {
    en: 'These figures are final. A question with fewer than 5 answers stays hidden. A follow-up question may leave out its latest answers, so that the people behind any two figures are the same or differ by at least 5.',
    ko: '최종 결과예요. 응답이 5건 미만인 질문은 공개하지 않아요. 두 집계의 응답자가 똑같거나 5명 이상 다르도록, 일부에게만 묻는 질문은 나중에 온 응답을 빼기도 해요.',
  },
  answers: { en: '{{figure}} answers', ko: '응답 {{figure}}건' },
  notYet: { en: 'Not enough answers to show yet', ko: '아직 보여 줄 만큼 응답이 모이지 않았어요' },
  tooFew: {
    en: 'Fewer than 5 answers, so it stays hidden',
    ko: '응답이 5건 미만이라 공개하지 않아요',
  },
  followUp: {
    en: 'of those who chose “{{answers}}” in question {{count}}',
    ko: '질문 {{count}}에서 ‘{{answers}}’ 선택한 사람만',
  },
  several: { en: 'several allowed', ko: '복수 응답' },
  average: { en: 'Average {{figure}}', ko: '평균 {{figure}}' },
  words: { en: 'Words that 5 or more people used', ko: '5명 이상이 쓴 단어' },
  noWords: {
    en: 'No word is common enough to show.',
    ko: '보여 줄 만큼 여럿이 함께 쓴 단어가 없어요.',
  },
  trend: { en: 'Share across rounds', ko: '회차별 비율' },
  trendOf: { en: 'Trend of', ko: '추이를 볼 보기' },
  trendAverage: { en: 'Average across rounds', ko: '회차별 평균' },
  exportCsv: { en: 'Export CSV', ko: 'CSV 내보내기' },
  final: { en: 'final', ko: '최종 결과' },
  provisional: { en: 'still open', ko: '진행 중' },
  rate: { en: '{{percent}}% of {{members}} members', ko: '회원 {{members}}명 중 {{percent}}%' },
  rateSoFar: {
    en: 'At least {{percent}}% of {{members}} members',
    ko: '회원 {{members}}명 중 {{percent}}% 이상',
  },
  people: { en: '{{figure}} people', enOne: '1 person', ko: '{{figure}}명' },
  points: { en: '{{figure}} of 5', ko: '{{figure}}점' },
  median: { en: 'Median {{figure}}', ko: '중앙값 {{figure}}' },
  middleHalf: { en: 'Middle half: {{range}}', ko: '가운데 50%: {{range}}' },
  mostChosen: { en: 'Most chosen: {{label}}', ko: '가장 많은 답: {{label}}' },
  evenlySplit: { en: 'No answer stands out', ko: '두드러진 답이 없어요' },
  atClosing: { en: 'Shown once the survey closes', ko: '마감한 뒤에 볼 수 있어요' },
  withheld: {
    en: 'It stays hidden: fewer than 5 answers count, or they could be worked out by comparing questions',
    ko: '집계할 응답이 5건 미만이거나 다른 질문과 비교해 답을 짐작할 수 있어서 공개하지 않아요',
  },
  trendMedian: { en: 'Median across rounds', ko: '회차별 중앙값' },
  protection: { en: 'How people are protected', ko: '응답자를 보호하는 방법' },
  rangeRule: {
    en: 'Where all, or all but one, answered alike, counts are ranges such as “5–6 people”, so that nobody’s answer is certain.',
    ko: '모두가, 또는 한 명만 빼고 같은 답을 했다면 누구의 답도 단정할 수 없도록 ‘5–6명’처럼 범위로 보여 줘요.',
  },
  report: { en: 'Survey report', ko: '설문 결과 보고서' },
  printReport: { en: 'Print report', ko: '보고서 인쇄' },
  shareReport: { en: 'Report as PDF', ko: '보고서 PDF' },
});
