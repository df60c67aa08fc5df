import { defineText } from '../lib/i18n/text';

export const syncText = defineText('sync', {
  useHere: { en: 'Use here', ko: '여기서 사용' },
  expired: {
    en: 'You were signed out. Your records and reminders go on here, and sync once you sign in.',
    ko: '로그인이 만료됐어요. 기록과 알림은 계속 쓸 수 있고, 다시 로그인하면 동기화돼요.',
  },
  refusedCount: {
    en: 'Some records could not be synced. They are on this device only.',
    enOne: '1 record could not be synced. It is on this device only.',
    ko: '동기화하지 못한 기록이 있어요. 지금은 이 기기에만 있어요.',
  },
  review: { en: 'Review', ko: '확인하기' },
  notArrived: {
    en: 'Records from your other devices have not arrived yet, so some medicines may be missing here.',
    ko: '다른 기기의 기록을 아직 받지 못했어요. 등록한 약이 여기에 보이지 않을 수 있어요.',
  },
  behind: {
    en: 'Your older records are still arriving. Today’s doses are up to date.',
    ko: '예전 기록을 받아 오는 중이에요. 오늘 복약은 모두 받았어요.',
  },
  onTheirWay: { en: 'Your records are on their way', ko: '기록을 받아 오는 중이에요' },
  notReached: {
    en: 'This device has not been able to fetch them yet. It keeps trying.',
    ko: '아직 이 기기로 받아 오지 못했어요. 계속 다시 시도하고 있어요.',
  },
  unsettled: {
    en: 'Some records were changed in two places. Choose what to keep.',
    ko: '두 곳에서 다르게 바뀐 기록이 있어요. 어느 쪽을 남길지 골라 주세요.',
  },
  unsettledHere: {
    en: 'This was changed in two places, so there is another version of it.',
    ko: '두 곳에서 다르게 바뀌어서, 이 기록에는 다른 내용도 있어요.',
  },
  compare: { en: 'Compare', ko: '비교하기' },
  refusedTitle: { en: 'Records not synced', ko: '동기화 안 된 기록' },
  refusedHelp: {
    en: 'The server would not take these as they are. Open one, correct it and save.',
    ko: '서버가 받지 않은 기록이에요. 열어서 고친 뒤 저장해 주세요.',
  },
  noneRefused: { en: 'Nothing needs correcting', ko: '고칠 기록이 없어요' },
  sendAgain: { en: 'Send again', ko: '다시 보내기' },
  person: { en: 'Person', ko: '돌보는 가족' },
  medication: { en: 'Medication', ko: '약' },
  schedule: { en: 'Schedule', ko: '복약 일정' },
  scheduleChange: { en: 'Schedule change', ko: '복약 일정 변경' },
  dose: { en: 'Dose', ko: '복약' },
  refill: { en: 'Stock', ko: '남은 약' },
  visit: { en: 'Visit', ko: '진료' },
  symptom: { en: 'Symptom', ko: '증상' },
  symptomEntry: { en: 'Symptom entry', ko: '증상 기록' },
  photo: { en: 'Photo', ko: '사진' },
  measurement: { en: 'Measurement', ko: '측정값' },
  renewal: { en: 'Renewal', ko: '갱신 일정' },
  emergencyCard: { en: 'Emergency card', ko: '응급 카드' },
});
