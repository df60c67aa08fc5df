import { defineText } from '../lib/i18n/text';

export const renewalText = defineText('renewals', {
  title: { en: 'Renewals', ko: '갱신·재등록' },
  add: { en: 'Add a renewal', ko: '갱신 일정 추가' },
  edit: { en: 'Edit renewal', ko: '갱신 일정 수정' },
  delete: { en: 'Delete renewal', ko: '갱신 일정 삭제' },
  name: { en: 'Name', ko: '이름' },
  endDate: { en: 'End date', ko: '종료일' },
  endDateHint: {
    en: 'Once it is renewed, enter the new end date here.',
    ko: '갱신했다면 새 종료일로 바꿔 주세요.',
  },
  note: { en: 'Note', ko: '메모' },
  copayment: { en: '산정특례 (special copayment)', ko: '산정특례' },
  copaymentHint: {
    en: 'For most rare diseases, 산정특례 lasts five years and can be renewed from three months before its end. Enter the date on your own registration.',
    ko: '희귀질환 산정특례는 대부분 5년 동안 적용되고, 종료 3개월 전부터 재등록할 수 있어요. 본인의 등록 내역에 있는 종료일을 적어 주세요.',
  },
  disability: { en: 'Disability reassessment', ko: '장애 재판정' },
  support: { en: 'Medical cost support', ko: '의료비 지원' },
  none: { en: 'Nothing to renew yet', ko: '등록한 갱신 일정이 없어요' },
  noneBody: {
    en: 'Add 산정특례 or anything else that runs out. You are reminded 3 months, 30 days and 7 days before.',
    ko: '산정특례처럼 기한이 있는 것을 적어 두면 3개월, 30일, 7일 전에 알려 드려요.',
  },
  ends: { en: 'Ends {{date}}', ko: '{{date}} 종료' },
  ended: { en: 'Ended {{date}}', ko: '{{date}} 만료' },
  daysLeft: { en: '{{count}} days left', enOne: '1 day left', ko: '{{count}}일 남음' },
  lastDay: { en: 'Today is the last day', ko: '오늘이 마지막 날' },
  '3m': { en: '3 months before: {{date}}', ko: '3개월 전: {{date}}' },
  '30d': { en: '30 days before: {{date}}', ko: '30일 전: {{date}}' },
  '7d': { en: '7 days before: {{date}}', ko: '7일 전: {{date}}' },
  passed: { en: 'already passed', ko: '이미 지남' },
  remindersOff: {
    en: 'Renewal reminders are turned off on this device.',
    ko: '이 기기에서는 갱신 알림이 꺼져 있어요.',
  },
});
