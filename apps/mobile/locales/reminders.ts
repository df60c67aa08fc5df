import { defineText } from '../lib/i18n/text';

/** What notifications say. */
export const remindersText = defineText('reminders', {
  dose: {
    en: 'Time for the {{time}} dose',
    ko: '{{time}} 복약 시간이에요',
    koGiven: '{{time}} 투여 시간이에요',
  },
  snooze: {
    en: 'Snoozed: the {{time}} dose',
    ko: '다시 알림: {{time}} 복약',
    koGiven: '다시 알림: {{time}} 투여',
  },
  followUp: {
    en: 'The {{time}} dose is not recorded on this device',
    ko: '{{time}} 복약이 이 기기에 기록되지 않았어요',
    koGiven: '{{time}} 투여가 이 기기에 기록되지 않았어요',
  },
  medicines: {
    en: '{{count}} medicines. Open the app to see them.',
    enOne: '1 medicine. Open the app to see it.',
    ko: '약 {{count}}개 · 앱에서 확인해 주세요.',
  },
  visitToday: { en: 'Visit today at {{time}}', ko: '오늘 {{time}} 진료가 있어요' },
  visitOn: { en: 'Visit on {{day}} at {{time}}', ko: '{{day}} {{time}} 진료가 있어요' },
  refill: { en: 'Time to get a refill', ko: '약을 더 받을 때예요' },
  runsOut: { en: '{{name}} runs out on {{day}}.', ko: '{{name}}: {{day}}에 떨어져요.' },
  littleLeft: { en: '{{name}}: {{left}} left.', ko: '{{name}}: {{left}} 남았어요.' },
  aMedicine: { en: 'A medicine', ko: '등록한 약' },
  renewal: { en: 'A renewal is coming up', ko: '갱신할 때가 다가와요' },
  renewalEnds: { en: '{{name}} ends on {{day}}.', ko: '{{name}}: {{day}}에 끝나요.' },
  aRenewal: { en: 'The current term', ko: '적어 둔 기한' },
  details: { en: 'Open the app for details.', ko: '자세한 내용은 앱에서 확인해 주세요.' },
  lastCall: {
    en: 'Open the app to keep your reminders',
    ko: '알림을 계속 받으려면 앱을 열어 주세요',
  },
  lastCallBody: {
    en: 'Some of the scheduled ones are running out. Opening the app schedules more.',
    ko: '예약된 알림 중 일부가 곧 끝나요. 앱을 열면 다음 알림이 예약돼요.',
  },
  zone: { en: 'Your time zone changed', ko: '시간대가 바뀌었어요' },
  zoneBody: { en: 'Reminders now follow local time.', ko: '이제 현지 시각에 맞춰 알려 드려요.' },
  zoneGapBody: {
    en: 'The gap between two doses is now far from the usual one. Open the app for details.',
    ko: '복약 간격이 평소와 많이 달라졌어요. 앱에서 확인해 주세요.',
  },
  test: { en: 'Test reminder', ko: '테스트 알림' },
  testBody: { en: 'Reminders can reach you here.', ko: '이 기기에서 알림을 받을 수 있어요.' },
  notSaved: { en: 'That was not saved', ko: '기록하지 못했어요' },
  notSavedBody: { en: 'Open the app to record the dose.', ko: '앱을 열어 복약을 기록해 주세요.' },

  calendarRefused: {
    en: 'Allow Calendars for this app in Settings, then try again.',
    ko: '설정에서 이 앱의 캘린더 접근을 허용한 뒤 다시 시도해 주세요.',
  },

  takenButton: { en: 'Taken', ko: '복용함' },
  allTakenButton: { en: 'All taken', ko: '모두 복용함' },
  givenButton: { en: 'Taken', ko: '투여함' },
  allGivenButton: { en: 'All taken', ko: '모두 투여함' },
  skipButton: { en: 'Skip', ko: '건너뛰기' },
  skipAllButton: { en: 'Skip all', ko: '모두 건너뛰기' },
  snoozeButton: { en: 'Snooze {{count}} min', ko: '{{count}}분 뒤 알림' },
  open: { en: 'Open', ko: '열기' },
  snoozed: {
    en: 'Reminding you again in {{count}} minutes',
    ko: '{{count}}분 뒤에 다시 알려 드릴게요',
  },

  dosesChannel: { en: 'Dose reminders', ko: '복약 알림' },
  visitsChannel: { en: 'Visit and renewal reminders', ko: '진료·갱신 알림' },
  updatesChannel: { en: 'Replies, trials and notices', ko: '댓글·임상시험·환우회 소식' },
});
