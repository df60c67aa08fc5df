import { defineText } from '../lib/i18n/text';

export const summaryText = defineText('summary', {
  title: { en: 'Summary for my doctor', ko: '진료용 요약' },
  period: { en: 'Period', ko: '기간' },
  sinceVisit: { en: 'Since the last visit', ko: '지난 진료 이후' },
  lastVisit: { en: 'Last visit: {{visit}}', ko: '지난 진료: {{visit}}' },
  chooseDates: { en: 'Choose dates', ko: '직접 선택' },
  from: { en: 'From', ko: '시작일' },
  to: { en: 'To', ko: '종료일' },
  language: { en: 'Language of the PDF', ko: 'PDF 언어' },
  create: { en: 'Create PDF', ko: 'PDF 만들기' },
  printHint: {
    en: 'The print dialog opens. Choose “Save as PDF” there to keep a file.',
    ko: '인쇄 창이 열려요. 파일로 남기려면 ‘PDF로 저장’을 선택해 주세요.',
  },
  stillArriving: {
    en: 'Your older records are still arriving. Wait a moment, or choose the last 30 days.',
    ko: '예전 기록을 받아 오는 중이에요. 잠시 기다리거나 최근 30일을 선택해 주세요.',
  },
  madeHere: {
    en: 'It is made on this device and goes only where you send it.',
    ko: '이 기기에서 만들어지고, 직접 보내기 전에는 어디에도 전달되지 않아요.',
  },
  symptomEntries: { en: 'Symptom entries', ko: '증상 기록' },
  changeCount: { en: 'Dose changes', ko: '복약 변경' },
  questionCount: { en: 'Questions', ko: '질문' },
  addQuestions: { en: 'Questions to ask', ko: '물어볼 것' },
  noVisit: { en: 'Add your next visit to note them', ko: '다음 진료를 추가하면 적을 수 있어요' },
  identity: { en: 'Name, diagnosis and allergies', ko: '이름, 진단명, 알레르기' },
  fromCard: { en: 'Taken from the emergency card', ko: '응급 카드에 적은 내용이 들어가요' },

  // The printed page speaks to a doctor, so its Korean is formal.
  pageTitle: { en: 'Health summary', ko: '건강 기록 요약' },
  questions: { en: 'Questions for this visit', ko: '여쭤볼 내용' },
  medicines: { en: 'Medicines', ko: '복용 약' },
  asOf: { en: 'As of {{date}}', ko: '{{date}} 기준' },
  planned: { en: 'from {{date}}: {{dose}}', ko: '{{date}}부터 {{dose}}' },
  lastTaken: { en: 'last taken {{when}}', ko: '마지막 투약 {{when}}' },
  noMedicines: { en: 'No medicines are recorded.', ko: '기록된 약이 없습니다.' },
  allMedicines: { en: 'All medicines', ko: '전체' },
  taken: { en: 'Taken', ko: '복용' },
  skipped: { en: 'Skipped', ko: '건너뜀' },
  missed: { en: 'Missed', ko: '놓침' },
  adherence: { en: 'Adherence', ko: '복약률' },
  extraDoses: {
    en: '{{count}} doses as needed or extra',
    enOne: '1 dose as needed or extra',
    ko: '필요시·추가 복용 {{count}}회',
  },
  adherenceNote: {
    en: 'Adherence is taken ÷ (taken + skipped + missed). Missed means that nothing was recorded within 2 hours.',
    ko: '복약률 = 복용 ÷ (복용 + 건너뜀 + 놓침). 놓침은 예정 시각부터 2시간 안에 기록하지 않은 경우입니다.',
  },
  changes: { en: 'Changes to medicines', ko: '복약 변경 내역' },
  noChanges: { en: 'None in this period.', ko: '이 기간에는 변경이 없습니다.' },
  symptoms: { en: 'Symptoms', ko: '증상' },
  noSymptoms: { en: 'None were logged in this period.', ko: '이 기간에 기록된 증상이 없습니다.' },
  severities: {
    en: 'Worst {{worst}}, average {{average}}',
    ko: '최고 {{worst}}, 평균 {{average}}',
  },
  scale: {
    en: 'Severity from 1 (slight) to 10 (worst). A gap is a day with no entry',
    ko: '심한 정도는 1(아주 약함)부터 10(가장 심함)까지이며, 빈 곳은 기록이 없는 날',
  },
  source: {
    en: 'Recorded by the patient or their caregiver. This is not a medical record.',
    ko: '환자 또는 보호자가 직접 기록한 내용이며, 의무기록이 아닙니다.',
  },
});
