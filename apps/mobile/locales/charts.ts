import { defineText } from '../lib/i18n/text';

export const chartText = defineText('charts', {
  span: { en: '{{label}}, {{from}} to {{to}}', ko: '{{label}}, {{from}}부터 {{to}}까지' },
  nothing: { en: 'No entry', ko: '기록 없음' },
  day: { en: 'Day', ko: '날짜' },
  month: { en: 'Month', ko: '월' },
  showTable: { en: 'Show as a table', ko: '표로 보기' },
  hideTable: { en: 'Hide the table', ko: '표 닫기' },
});
