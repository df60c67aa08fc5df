import { defineText } from '../lib/i18n/text';

export const notificationsText = defineText('notifications', {
  title: { en: 'Notifications', ko: '알림' },
  unread: { en: 'New', ko: '새 알림' },
  markAllRead: { en: 'Mark all read', ko: '모두 읽음' },
  empty: { en: 'No notifications yet', ko: '아직 알림이 없어요' },
  emptyBody: {
    en: 'Reminders, replies, trial alerts and association notices gather here.',
    ko: '복약·진료 알림과 댓글, 임상시험, 환우회 소식이 여기에 모여요.',
  },
  gone: { en: 'That record has been deleted.', ko: '삭제된 기록이에요.' },
  pastDose: { en: 'Dose due at {{when}}', ko: '{{when}} 복약' },
  pastVisit: { en: 'Visit: {{when}}', ko: '{{when}} 진료' },
  pastRenewal: { en: 'Ends on {{when}}', ko: '{{when}}에 끝나요' },
  pastRefill: { en: 'Runs out on {{when}}', ko: '{{when}}에 약이 떨어져요' },

  settings: { en: 'Notification settings', ko: '알림 설정' },
  onDevice: { en: 'Reminders on this device', ko: '이 기기의 복약·진료 알림' },
  doses: { en: 'Dose reminders', ko: '복약 알림' },
  dosesCaption: {
    en: 'At each dose, and before stock runs out',
    ko: '복약 시간에, 그리고 약이 떨어지기 전에 알려요',
  },
  followUps: { en: 'Follow-ups', ko: '한 번 더 알림' },
  followUpsCaption: {
    en: 'Once, {{count}} minutes after a dose that is not recorded',
    ko: '{{count}}분이 지나도 기록이 없으면 한 번 더 알려요',
  },
  visits: { en: 'Visit reminders', ko: '진료 알림' },
  renewals: { en: 'Renewal reminders', ko: '갱신 알림' },
  showNames: { en: 'Show names on the lock screen', ko: '잠금 화면에 이름 표시' },
  showNamesCaption: {
    en: 'Medicines, hospitals and titles. Anyone nearby can read them.',
    ko: '약, 병원, 글 제목이 보여요. 주변 사람도 볼 수 있어요.',
  },
  checkCaption: {
    en: 'See what is scheduled and send a test',
    ko: '예약된 알림을 보고 테스트해요',
  },
  onAccount: { en: 'Updates on all your devices', ko: '모든 기기의 소식 알림' },
  trial: { en: 'Trial alerts', ko: '임상시험 알림' },
  reply: { en: 'Replies', ko: '댓글과 답변' },
  question: { en: 'New questions', ko: '새 질문' },
  notice: { en: 'Association notices', ko: '환우회 소식' },
  news: { en: 'News summaries', ko: '뉴스 요약' },
  lateness: {
    en: 'While the app is closed, these arrive only when the phone lets it check, which can take hours.',
    ko: '앱이 닫혀 있으면 휴대폰 상태에 따라 몇 시간 늦게 올 수 있어요.',
  },
  latenessWeb: {
    en: 'In a browser, these arrive while a tab is open, and otherwise wait in your list.',
    ko: '브라우저에서는 탭이 열려 있을 때 도착하고, 닫혀 있으면 알림 목록에 쌓여요.',
  },
  sendTest: { en: 'Send a test update', ko: '소식 알림 테스트' },
  testSent: { en: 'Sent. Look in your notifications.', ko: '보냈어요. 알림 목록을 확인해 보세요.' },
});
