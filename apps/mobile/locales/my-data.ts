import { defineText } from '../lib/i18n/text';

export const myDataText = defineText('myData', {
  title: { en: 'My data', ko: '내 데이터' },
  synced: { en: 'Everything is synced', ko: '모두 동기화됐어요' },
  unsent: {
    en: '{{count}} records are waiting to sync',
    enOne: '1 record is waiting to sync',
    ko: '기록 {{count}}개가 동기화를 기다리고 있어요',
  },
  nothingUnsent: { en: 'Nothing is waiting to be sent', ko: '보낼 기록이 없어요' },
  lastSynced: { en: 'Last synced: {{when}}', ko: '마지막 동기화: {{when}}' },
  neverSynced: {
    en: 'Not synced on this device yet',
    ko: '이 기기에서는 아직 동기화하지 않았어요',
  },
  syncNow: { en: 'Sync now', ko: '지금 동기화' },
  exportTitle: { en: 'Export', ko: '내보내기' },
  exportNote: {
    en: 'These files hold health records and have no password. Keep them somewhere private.',
    ko: '파일에는 건강 기록이 암호 없이 담겨요. 안전한 곳에 보관해 주세요.',
  },
  exportJson: { en: 'Export my records (JSON)', ko: '내 기록 내보내기 (JSON)' },
  exportJsonCaption: {
    en: 'Everything, in a file that can be imported again',
    ko: '다시 가져올 수 있는 전체 기록',
  },
  medications: { en: 'Medications (CSV)', ko: '약 목록 (CSV)' },
  doses: { en: 'Doses (CSV)', ko: '복약 기록 (CSV)' },
  visits: { en: 'Visits (CSV)', ko: '진료 기록 (CSV)' },
  symptoms: { en: 'Symptoms (CSV)', ko: '증상 기록 (CSV)' },
  preparing: { en: 'Preparing the file…', ko: '파일을 만들고 있어요…' },
  exported: { en: 'The file is ready', ko: '파일을 만들었어요' },
  partialTitle: { en: 'Export what is here so far?', ko: '지금까지 받은 기록만 내보낼까요?' },
  partialBody: {
    en: 'Some older records have not reached this device. They would be left out, and their doses listed as missed.',
    ko: '아직 이 기기에 오지 않은 예전 기록이 있어요. 그 기록은 빠지고, 해당 복약은 놓친 것으로 표시돼요.',
  },
  importTitle: { en: 'Import', ko: '가져오기' },
  importNote: {
    en: 'Restores a JSON export of this app. Nothing is added twice, and later edits are kept.',
    ko: '이 앱에서 내보낸 JSON 파일로 기록을 되살려요. 같은 기록은 중복되지 않고, 그 뒤에 고친 내용은 그대로 남아요.',
  },
  importFile: { en: 'Choose a file', ko: '파일 선택' },
  imported: {
    en: 'Restored: {{restored}}. Already here: {{kept}}.',
    ko: '{{restored}}개를 되살렸어요. {{kept}}개는 이미 있었어요.',
  },
  deletedSince: {
    en: '{{count}} records in the file were deleted later, and stay deleted.',
    enOne: '1 record in the file was deleted later, and stays deleted.',
    ko: '파일을 만든 뒤에 삭제한 기록 {{count}}개는 가져오지 않았어요.',
  },
  bringBack: { en: 'Restore these too', ko: '이것도 되살리기' },
  unchanged: { en: '{{reason}} Nothing was changed.', ko: '{{reason}} 기록은 바뀌지 않았어요.' },
  badRecord: {
    en: 'Record {{number}} in the file is damaged, at “{{field}}”: {{issue}}.',
    ko: '파일의 {{number}}번째 기록에서 ‘{{field}}’ 값이 손상됐어요: {{issue}}.',
  },
  'error.export_too_large': {
    en: 'This file is over 200 MB or a million records.',
    ko: '200MB 또는 기록 100만 개를 넘는 파일이에요.',
  },
  'error.export_not_utf8': {
    en: 'This file is not UTF-8 text. Choose the JSON file just as it was exported.',
    ko: 'UTF-8 텍스트 파일이 아니에요. 내보낸 JSON 파일을 그대로 골라 주세요.',
  },
  'error.export_incomplete': {
    en: 'This file is cut short or damaged. Copy or export it again.',
    ko: '파일이 잘렸거나 손상됐어요. 다시 복사하거나 내보내 주세요.',
  },
  'error.export_foreign': {
    en: 'This is not a JSON export of this app. CSV files cannot be imported.',
    ko: '이 앱에서 내보낸 JSON 파일이 아니에요. CSV 파일은 가져올 수 없어요.',
  },
  'error.export_too_new': {
    en: 'A newer version of the app made this file. Update the app first.',
    ko: '더 새로운 버전의 앱에서 만든 파일이에요. 먼저 앱을 업데이트해 주세요.',
  },
});

/** The headings and words of the CSV files. */
export const csvText = defineText('recordsCsv', {
  person: { en: 'Person', ko: '대상' },
  medicine: { en: 'Medicine', ko: '약' },
  dose: { en: 'Dose', ko: '용량' },
  repeats: { en: 'Repeats', ko: '주기' },
  times: { en: 'Times', ko: '복용 시간' },
  start: { en: 'Start', ko: '시작일' },
  end: { en: 'End', ko: '종료일' },
  active: { en: 'In use', ko: '복용 중' },
  hospital: { en: 'Hospital', ko: '병원' },
  due: { en: 'Due', ko: '예정 시각' },
  state: { en: 'State', ko: '상태' },
  actedAt: { en: 'Taken or skipped at', ko: '실제 시각' },
  reason: { en: 'Reason', ko: '이유' },
  asNeeded: { en: 'As needed', ko: '필요할 때' },
  when: { en: 'When', ko: '일시' },
  department: { en: 'Department', ko: '진료과' },
  done: { en: 'Done', ko: '완료' },
  questions: { en: 'Questions', ko: '질문' },
  note: { en: 'Note', ko: '메모' },
  symptom: { en: 'Symptom', ko: '증상' },
  severity: { en: 'Severity', ko: '심한 정도' },
  minutes: { en: 'Minutes', ko: '지속 시간(분)' },
  triggers: { en: 'Triggers', ko: '짐작되는 계기' },
  taken: { en: 'taken', ko: '복용' },
  skipped: { en: 'skipped', ko: '건너뜀' },
  missed: { en: 'missed', ko: '놓침' },
  yes: { en: 'yes', ko: '예' },
  no: { en: 'no', ko: '아니요' },
});
