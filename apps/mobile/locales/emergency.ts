import { defineText } from '../lib/i18n/text';

export const emergencyText = defineText('emergency', {
  title: { en: 'Emergency card', ko: '응급 카드' },
  edit: { en: 'Edit emergency card', ko: '응급 카드 수정' },
  fill: { en: 'Fill in the card', ko: '카드 작성하기' },
  none: { en: 'Ready before it is needed', ko: '미리 준비해 두세요' },
  noneBody: {
    en: 'Write what a paramedic or doctor must know. The card opens without a connection.',
    ko: '구급대원이나 의료진이 꼭 알아야 할 내용을 적어 두세요. 인터넷이 없어도 열려요.',
  },
  fullName: { en: 'Name', ko: '이름' },
  diagnosis: { en: 'Diagnosis', ko: '진단명' },
  useDisease: { en: 'Add {{name}} to the diagnosis', ko: '진단명에 {{name}} 넣기' },
  allergies: { en: 'Allergies', ko: '알레르기' },
  cautions: { en: 'Cautions', ko: '주의 사항' },
  cautionsHint: {
    en: 'In your own words: what to avoid, and what helps.',
    ko: '피해야 할 약이나 처치, 도움이 되는 것을 편하게 적어 주세요.',
  },
  notGiven: { en: 'Not filled in', ko: '적지 않음' },
  medicines: { en: 'Current medicines', ko: '사용 중인 약' },
  weight: { en: 'Weight, measured {{date}}', ko: '체중 ({{date}} 측정)' },
  noMedicines: { en: 'None recorded', ko: '기록된 약 없음' },
  medicinesHint: {
    en: 'Medicines come from the medication list, so they stay up to date.',
    ko: '사용 중인 약은 약 목록에서 자동으로 가져와요.',
  },
  hospital: { en: 'Hospital', ko: '다니는 병원' },
  hospitalPhone: { en: 'Hospital phone', ko: '병원 전화번호' },
  contactName: { en: 'Emergency contact', ko: '비상 연락처' },
  contactNameHint: { en: 'Name and relationship', ko: '이름과 관계' },
  contactPhone: { en: 'Contact phone', ko: '비상 연락 전화번호' },
  call: { en: 'Call {{number}}', ko: '{{number}} 전화 걸기' },
  updated: {
    en: 'Written by the patient or their caregiver, last changed {{date}}.',
    ko: '환자 또는 보호자가 작성했어요. 마지막 수정: {{date}}',
  },
});
