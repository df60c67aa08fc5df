import { defineText } from '../lib/i18n/text';

export const homeText = defineText('home', {
  welcome: { en: 'Welcome', ko: '반가워요' },
  promise: {
    en: 'Your disease may be rare. You are not on your own.',
    ko: '희귀질환, 혼자 감당하지 않아도 돼요',
  },
  promiseBody: {
    en: 'Keep medicines, visits and symptoms in one place, and meet people who live with the same disease.',
    ko: '복약과 진료, 증상을 한곳에 기록하고 같은 질환을 겪는 환우와 보호자를 만나 보세요.',
  },
  join: { en: 'Sign up or sign in', ko: '가입 또는 로그인' },
  browse: { en: 'Look around first', ko: '먼저 둘러보기' },
  content: { en: 'Read about a disease', ko: '질환 정보 읽기' },
  contentCaption: { en: 'Treatments, genes and news', ko: '치료, 유전자, 최신 소식' },
  news: { en: 'Read the news', ko: '뉴스 읽기' },
  newsCaption: { en: 'New research, in plain words', ko: '쉬운 말로 풀어 쓴 최신 연구 소식' },
  trials: { en: 'Find a clinical trial', ko: '임상시험 찾기' },
  trialsCaption: { en: 'By disease, phase and country', ko: '질환, 단계, 국가별로 검색' },
  withAccount: { en: 'With an account', ko: '가입하면 할 수 있어요' },
  reminders: { en: 'Reminders for doses and visits', ko: '복약·진료 알림' },
  remindersCaption: {
    en: 'For you, or someone in your care',
    ko: '나와 돌보는 가족 모두',
  },
  patterns: { en: 'Symptom patterns for your doctor', ko: '진료 때 보여 줄 증상 패턴' },
  patternsCaption: {
    en: 'Private, unless you choose to share',
    ko: '직접 공유하기 전에는 나만 볼 수 있어요',
  },
  peers: { en: 'Answers from people who know', ko: '먼저 겪어 본 환우들의 답변' },
  peersCaption: {
    en: 'Questions, stories and patient associations',
    ko: '질문과 경험담, 환우회 활동',
  },
  forSomeoneElse: { en: 'I care for someone else', ko: '가족 기록 추가하기' },
  'overdue.title': { en: '{{name}} is not recorded', ko: '{{name}} 투약 기록이 없어요' },
  'overdue.caption': {
    en: 'Due: {{day}} · Record what happened',
    ko: '{{day}} 예정 · 기록해 주세요',
  },
  'stock.title': { en: '{{name}} is running out', ko: '{{name}}, 곧 떨어져요' },
  'stock.caption': {
    en: 'Runs out: {{day}} · Record a refill',
    ko: '{{day}} 소진 예정',
  },
  'fewLeft.title': { en: '{{name}} is running out', ko: '{{name}}, 얼마 남지 않았어요' },
  'fewLeft.caption': { en: '{{left}} left · Record a refill', ko: '남은 수량 {{left}}' },
  'step.title': { en: '{{name}} changes to {{dose}}', ko: '{{name}} 용량 변경: {{dose}}' },
  'step.caption': { en: '{{day}}, as you planned', ko: '{{day}}부터 바뀌어요' },
  'visit.title': { en: 'Prepare for your visit', ko: '진료를 준비해 볼까요' },
  'visit.caption': {
    en: '{{day}} · {{name}} · Note what to ask',
    ko: '{{day}} {{name}} · 물어볼 것을 적어 두세요',
  },
});
