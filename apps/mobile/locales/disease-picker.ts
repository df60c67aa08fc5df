import { defineText } from '../lib/i18n/text';

export const diseasePickerText = defineText('diseasePicker', {
  search: { en: 'Search diseases', ko: '질환 검색' },
  disease: { en: 'Disease', ko: '질환' },
  mine: { en: 'My diseases', ko: '내 질환' },
  all: { en: 'All diseases', ko: '모든 질환' },
  add: { en: 'Add a disease', ko: '질환 추가' },
  remove: { en: 'Remove {{name}}', ko: '{{name}} 빼기' },
  noMatch: {
    en: 'No disease matches. Try another name, or clear the search and choose “Undiagnosed or not listed”.',
    ko: '찾는 질환이 없어요. 다른 이름으로 찾아보거나, 검색어를 지우고 ‘미진단 또는 목록에 없음’을 골라 주세요.',
  },
});
