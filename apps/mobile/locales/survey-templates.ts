import { defineText } from '../lib/i18n/text';

/** A question’s options, or its scale’s two ends, are separated by semicolons. */
export const surveyTemplatesText = defineText('survey-templates', {
  diagnosis: { en: 'The road to diagnosis', ko: '진단까지의 여정' },
  'diagnosis.purpose': {
    en: 'To show how long diagnosis takes, and ask for faster routes to it.',
    ko: '진단까지 얼마나 걸리는지 알리고, 더 빠른 진단 체계를 요청하는 데 써요.',
  },
  years: {
    en: 'How long was it from the first symptoms to diagnosis?',
    ko: '첫 증상부터 진단까지 얼마나 걸렸나요?',
  },
  'years.options': {
    en: 'Under 1 year;1 to 5 years;Over 5 years;Not diagnosed yet',
    ko: '1년 미만;1–5년;5년 넘게;아직 진단받지 못함',
  },
  hospitals: {
    en: 'How many hospitals did you go to on the way?',
    ko: '그동안 병원을 몇 곳 다녔나요?',
  },
  'hospitals.options': { en: '1;2 or 3;4 or more', ko: '1곳;2–3곳;4곳 이상' },
  mistaken: {
    en: 'Were you told at first that it was something else?',
    ko: '처음에 다른 병으로 진단받은 적이 있나요?',
  },
  yesNo: { en: 'Yes;No', ko: '예;아니요' },
  treated: {
    en: 'Were you treated for that other condition?',
    ko: '그 병에 대한 치료도 받았나요?',
  },
  helped: {
    en: 'What would have helped most at that time?',
    ko: '그때 가장 필요했던 도움은 무엇인가요?',
  },
  daily: { en: 'Daily life', ko: '일상생활' },
  'daily.purpose': {
    en: 'To follow how members are doing. Repeat it every six months to see the trend.',
    ko: '회원들이 어떻게 지내는지 살펴봐요. 6개월마다 반복하면 변화를 볼 수 있어요.',
  },
  who: { en: 'Who are you answering for?', ko: '누구에 대해 답하시나요?' },
  'who.options': { en: 'Myself;Someone I care for', ko: '나;내가 돌보는 사람' },
  health: {
    en: 'How was health overall in the last month?',
    ko: '지난 한 달 건강 상태는 어땠나요?',
  },
  'health.options': { en: 'Very poor;Very good', ko: '매우 나쁨;매우 좋음' },
  tired: { en: 'How much did tiredness get in the way?', ko: '피로 때문에 얼마나 힘들었나요?' },
  notAtAll: { en: 'Not at all;Very much', ko: '전혀 아님;매우 많이' },
  affected: {
    en: 'What did the disease make harder?',
    ko: '질환 때문에 어려웠던 일은 무엇인가요?',
  },
  'affected.options': {
    en: 'Work or school;Sleep;Getting around;Seeing people;Nothing',
    ko: '일·학업;수면;이동;사람 만나기;없음',
  },
  strain: { en: 'How much of a strain was caring?', ko: '돌봄 부담은 얼마나 컸나요?' },
  access: { en: 'Access to treatment', ko: '치료 접근성' },
  'access.purpose': {
    en: 'To put figures behind our requests on cost and distance.',
    ko: '치료비와 통원 부담을 수치로 모아 제도 개선을 요청하는 데 써요.',
  },
  travel: {
    en: 'How long does it take to reach your hospital?',
    ko: '병원까지 가는 데 얼마나 걸리나요?',
  },
  'travel.options': {
    en: 'Under 1 hour;1 to 3 hours;Over 3 hours',
    ko: '1시간 미만;1–3시간;3시간 넘게',
  },
  cost: { en: 'How much of a burden is the cost of care?', ko: '치료비는 얼마나 부담되나요?' },
  missed: {
    en: 'Have you put off or missed treatment in the last year?',
    ko: '지난 1년 동안 치료를 미루거나 거른 적이 있나요?',
  },
  why: { en: 'Why was it put off or missed?', ko: '미루거나 거른 이유는 무엇인가요?' },
  'why.options': {
    en: 'Cost;Distance;Work or caring duties;Side effects;Medicine unavailable',
    ko: '비용;거리;일·돌봄;부작용;약을 구할 수 없어서',
  },
  change: {
    en: 'What one change would help most?',
    ko: '가장 바뀌었으면 하는 한 가지는 무엇인가요?',
  },
  course: { en: 'The course of the disease', ko: '질환 경과' },
  'course.purpose': {
    en: 'To follow the disease over the years, with figures from members’ own records.',
    ko: '회원들의 기록에서 나온 숫자로 질환이 해마다 어떻게 달라지는지 살펴봐요.',
  },
  diagnosed: { en: 'When was the diagnosis made?', ko: '언제 진단받았나요?' },
  hurts: {
    en: 'On how many of the last 30 days was there pain?',
    ko: '최근 30일 중 통증이 있던 날은 며칠인가요?',
  },
  pain: { en: 'Pain', ko: '통증' },
  taken: {
    en: 'What share of doses was taken in the last 30 days?',
    ko: '최근 30일 복약률은 얼마인가요?',
  },
  weighs: { en: 'What is the latest weight?', ko: '최근 체중은 얼마인가요?' },
  weight: { en: 'Weight', ko: '체중' },
});
