import { defineText } from '../lib/i18n/text';

export const timelineText = defineText('timeline', {
  title: { en: 'Timeline', ko: '타임라인' },
  search: { en: 'Search notes', ko: '메모 검색' },
  show: { en: 'Show', ko: '표시할 기록' },
  doses: { en: 'Doses', ko: '복약' },
  symptoms: { en: 'Symptoms', ko: '증상' },
  measurements: { en: 'Measurements', ko: '수치' },
  visits: { en: 'Visits', ko: '진료' },
  changes: { en: 'Changes', ko: '약 변경' },
  takenOf: { en: '{{taken}} of {{count}} doses taken', ko: '복약 {{count}}회 중 {{taken}}회 완료' },
  lot: { en: 'Lot {{lot}}', ko: '제조번호 {{lot}}' },
  times: { en: '{{count}} times', ko: '{{count}}회' },
  notDone: { en: 'Not marked done', ko: '완료 표시 안 됨' },
  none: { en: 'Nothing recorded yet', ko: '아직 기록이 없어요' },
  noneBody: {
    en: 'Doses, symptoms, measurements and visits appear here by day.',
    ko: '복약, 증상, 수치, 진료 기록이 날짜별로 모여요.',
  },
  noMatch: { en: 'Nothing found', ko: '찾는 기록이 없어요' },
  showAll: { en: 'Show everything', ko: '전체 보기' },
});
