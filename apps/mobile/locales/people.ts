import { defineText } from '../lib/i18n/text';

export const peopleText = defineText('people', {
  title: { en: 'People in my care', ko: '돌보는 가족' },
  intro: {
    en: 'Each person has their own medicines, visits and symptoms. Only you can see them.',
    ko: '가족마다 약, 진료, 증상을 따로 기록해요. 이름과 기록은 나만 볼 수 있어요.',
  },
  empty: { en: 'You keep only your own records', ko: '지금은 내 기록만 있어요' },
  emptyBody: {
    en: 'Add a child or anyone you care for. Home and reminders will say whose dose it is.',
    ko: '자녀나 돌보는 가족을 추가해 보세요. 홈과 알림에서 누구의 약인지 알려 드려요.',
  },
  unnamed: { en: 'Removed person', ko: '삭제한 가족' },
  add: { en: 'Add a person', ko: '가족 추가' },
  rename: { en: 'Rename', ko: '이름 바꾸기' },
  name: { en: 'Name or nickname', ko: '이름 또는 애칭' },
  remove: { en: 'Remove {{name}}', ko: '{{name}} 삭제' },
  removeTitle: { en: 'Remove {{name}} and their records?', ko: '{{name}} 님과 기록을 삭제할까요?' },
  removeBody: {
    en: 'Their medicines, doses, visits, symptoms, measurements, photos and reminders go from all your devices. To keep a copy, export it from My data first. Health shares stay until you revoke them.',
    ko: '약, 복약, 진료, 증상, 수치 기록과 사진, 알림이 모든 기기에서 지워져요. 사본이 필요하면 먼저 ‘내 데이터’에서 내보내 주세요. 건강 기록 공유는 철회할 때까지 남아 있어요.',
  },
  removeConfirm: { en: 'Remove', ko: '삭제' },
  removed: { en: '{{name}} was removed', ko: '{{name}} 님을 삭제했어요' },
});
