import { defineText } from '../lib/i18n/text';

export const clashText = defineText('schedule-clash', {
  title: { en: 'Check the schedule: {{name}}', ko: '복약 일정 확인: {{name}}' },
  body: {
    en: 'These changes were made on different devices, without seeing each other.',
    ko: '동기화되기 전에 서로 다른 기기에서 각각 바꾼 내용이에요.',
  },
  result: { en: 'The result, which reminders now follow', ko: '합친 결과 (알림도 이대로 와요)' },
  confirm: { en: 'This is right', ko: '맞아요' },
  correct: { en: 'Correct it', ko: '고치기' },
  confirmed: { en: 'Schedule confirmed', ko: '복약 일정을 확인했어요' },
  mark: { en: 'Check the schedule', ko: '일정 확인 필요' },
  until: { en: 'until {{date}}', ko: '{{date}}까지' },

  listedTwice: { en: 'Listed twice: {{name}}', ko: '두 번 등록된 약: {{name}}' },
  listedTwiceBody: {
    en: 'Each entry has its own doses and reminders. If they are one prescription, stop one of them.',
    ko: '항목마다 복약 일정과 알림이 따로 생겨요. 같은 처방을 두 번 등록한 것이라면 하나를 중단할 수 있어요.',
  },
  addedOn: { en: 'Added {{date}}', ko: '{{date}} 등록' },
  stopTwin: { en: 'Stop this entry', ko: '이 항목 중단' },
  twinStopped: {
    en: 'That entry is stopped. Its history is kept.',
    ko: '이 항목을 중단했어요. 기록은 남아요',
  },
  keepTwins: { en: 'Keep both entries', ko: '두 항목 모두 두기' },

  'state.active': { en: 'Resumed', ko: '다시 시작' },
  'state.paused': { en: 'Paused', ko: '일시 중지' },
  'state.stopped': { en: 'Stopped', ko: '복용 중단', koGiven: '투여 중단' },
  dose: { en: 'Dose: {{dose}}', ko: '용량: {{dose}}' },
  units: { en: 'Used per dose: {{units}}', ko: '1회 사용 수량: {{units}}' },
  rhythm: {
    en: 'How often: {{rhythm}}',
    ko: '복용 주기: {{rhythm}}',
    koGiven: '투여 주기: {{rhythm}}',
  },
  countedFrom: { en: 'counted from {{date}}', ko: '{{date}} 기준' },
  startDate: { en: 'Start date: {{date}}', ko: '시작일: {{date}}' },
  endDate: { en: 'End date: {{date}}', ko: '종료일: {{date}}' },
  noEndDate: { en: 'No end date', ko: '종료일 없음' },
  timeAdded: { en: 'Time added: {{time}}', ko: '시간 추가: {{time}}' },
  timeMoved: { en: 'Time moved to {{time}}', ko: '시간 변경: {{time}}' },
  timeRemoved: { en: 'Time removed: {{time}}', ko: '시간 삭제: {{time}}' },
  doseAt: { en: 'Dose at {{time}}: {{dose}}', ko: '{{time}} 용량: {{dose}}' },
  step: { en: 'From {{date}}: {{dose}}', ko: '{{date}}부터: {{dose}}' },
  stepRemoved: { en: 'Planned change on {{date}} removed', ko: '{{date}} 변경 예약 취소' },
});
