import { defineText } from '../lib/i18n/text';

export const conflictText = defineText('conflict', {
  differs: {
    en: 'What is saved now differs from what you typed. Choose which to keep.',
    ko: '지금 저장된 내용이 내가 쓴 내용과 달라요. 어느 쪽을 남길지 골라 주세요.',
  },
  seeTheirs: { en: 'See theirs', ko: '바뀐 내용 보기' },
  takeTheirs: { en: 'Use theirs', ko: '바뀐 내용 쓰기' },
  keepMine: { en: 'Keep mine', ko: '내 내용 유지' },
  compare: { en: 'Compare', ko: '내용 비교' },
  theirs: { en: 'Saved now', ko: '지금 저장된 내용' },
  mine: { en: 'Yours', ko: '내가 쓴 내용' },
  on: { en: 'On', ko: '켬' },
  off: { en: 'Off', ko: '끔' },
  empty: { en: '(empty)', ko: '(비어 있음)' },
});
