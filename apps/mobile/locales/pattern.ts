import { defineText } from '../lib/i18n/text';

export const patternText = defineText('pattern', {
  period: { en: 'Period', ko: '기간' },
  days: { en: '{{count}} days', ko: '{{count}}일' },
  share: { en: 'Share as an image', ko: '이미지로 공유' },
  finding: {
    en: '{{name}} on {{count}} of {{days}} days',
    ko: '{{name}}, {{days}}일 중 {{count}}일 기록',
  },
  noFinding: {
    en: '{{name}} was not logged in these {{days}} days',
    ko: '{{name}}, 최근 {{days}}일 동안 기록 없음',
  },
  worst: { en: 'Worst', ko: '최고치' },
  average: { en: 'Average', ko: '평균' },
  entries: { en: 'Entries', ko: '횟수' },
  entryCount: { en: '{{count}} entries', enOne: '1 entry', ko: '{{count}}회' },
  mostOften: { en: 'Most often', ko: '잦은 시간대' },
  maxSeverity: { en: 'Daily maximum severity', ko: '하루 중 가장 심한 정도' },
  perDay: { en: 'Entries per day', ko: '하루 기록 횟수' },
  table: { en: '{{name}} by day', ko: '{{name}} 날짜별 기록' },
  doseChanged: { en: 'Dose changed', ko: '복약 변경' },
  visit: { en: 'Visit', ko: '진료' },

  compared: { en: 'Against the {{days}} days before', ko: '이전 {{days}}일과 비교' },
  nothingBefore: {
    en: 'Nothing was logged then, so there is nothing to compare.',
    ko: '그 기간에는 기록이 없어서 비교할 수 없어요.',
  },
  moreDays: {
    en: 'Logged on {{count}} more days.',
    enOne: 'Logged on 1 more day.',
    ko: '기록한 날이 {{count}}일 많아요.',
  },
  fewerDays: {
    en: 'Logged on {{count}} fewer days.',
    enOne: 'Logged on 1 day fewer.',
    ko: '기록한 날이 {{count}}일 적어요.',
  },
  sameDays: { en: 'Logged on as many days.', ko: '기록한 날 수가 같아요.' },
  daysLogged: { en: 'Days', ko: '기록한 날' },
  was: { en: '{{label}} (was {{value}})', ko: '{{label}} (이전 {{value}})' },

  timeOfDay: { en: 'Time of day', ko: '시간대' },
  night: { en: 'Night', ko: '새벽' },
  morning: { en: 'Morning', ko: '오전' },
  afternoon: { en: 'Afternoon', ko: '오후' },
  evening: { en: 'Evening', ko: '저녁' },
  triggers: { en: 'Triggers noted', ko: '함께 적은 계기' },
  caution: {
    en: 'This describes what was logged. It does not show a cause, and a day with no entry may not have been free of symptoms.',
    ko: '기록한 내용을 정리한 것으로, 원인을 알려 주지는 않아요. 기록이 없는 날에도 증상이 있었을 수 있어요.',
  },
});
