import { defineText } from '../lib/i18n/text';

export const suggestionText = defineText('suggestions', {
  list: { en: 'Suggestions', ko: '추천 목록' },
  medicineHint: { en: 'Brand, ingredient or any name', ko: '제품명·성분명 또는 직접 입력' },
  hospitalHint: { en: 'Search, or type any name', ko: '검색 또는 직접 입력' },
  keepTyped: { en: 'Use “{{name}}” as typed', ko: '입력한 대로 ‘{{name}}’ 쓰기' },
  noMatch: {
    en: 'Not in the list. It is saved as you typed it.',
    ko: '목록에 없어요. 입력한 그대로 저장돼요.',
  },
  unavailable: {
    en: 'No suggestions right now. It is saved as you typed it.',
    ko: '지금은 검색할 수 없어요. 입력한 그대로 저장돼요.',
  },
});
