import { defineText } from '../lib/i18n/text';

export const conflictText = defineText('conflict', {
  seeTheirs: { en: 'See theirs', ko: '바뀐 내용 보기' },
  takeTheirs: { en: 'Use theirs', ko: '바뀐 내용 쓰기' },
  keepMine: { en: 'Keep mine', ko: '내 내용 유지' },
});
