import { defineText } from '../lib/i18n/text';

export const diseaseGuideText = defineText('diseaseGuide', {
  about: { en: 'About {{name}} in general', ko: '{{name}} 전체에 관한 소개예요' },
  noIntroduction: {
    en: 'An introduction appears here once a medical professional has checked it.',
    ko: '질환 소개는 의료 전문가의 확인을 마치면 여기에 올라와요.',
  },
  fromModel: { en: 'First drafted by an AI model', ko: 'AI 모델이 초안 작성' },
  edit: { en: 'Edit the introduction', ko: '질환 소개 수정' },
  namesAndCodes: { en: 'Names and codes', ko: '이름과 코드' },

  help: { en: 'Public help in Korea', ko: '받을 수 있는 공공 지원' },
  copay: { en: 'Reduced co-payment (산정특례)', ko: '산정특례' },
  copayBody: {
    en: 'For designated diseases, it lowers your share of insured costs. After a hospital confirms the diagnosis, you apply to the National Health Insurance Service.',
    ko: '대상 질환이면 건강보험 진료비의 본인부담이 줄어요. 병원에서 확진을 받은 뒤 국민건강보험공단에 등록을 신청해요.',
  },
  costs: { en: 'Help with medical costs', ko: '희귀질환자 의료비 지원사업' },
  costsBody: {
    en: 'For people registered for 산정특례 who meet income and asset limits. Apply at your public health centre (보건소) or on the helpline’s site.',
    ko: '산정특례에 등록했고 소득·재산 기준에 맞으면 받을 수 있어요. 주소지 보건소나 헬프라인 누리집에서 신청해요.',
  },
  helpline: { en: 'KDCA rare disease helpline', ko: '질병관리청 희귀질환 헬프라인' },
  helplineBody: {
    en: 'Look up whether this disease is covered. Opens a Korean site in the browser.',
    ko: '이 질환이 지원 대상인지 찾아볼 수 있어요. 브라우저에서 열려요.',
  },

  desk: { en: 'Disease introductions', ko: '질환 소개' },
  draft: { en: 'To check', ko: '확인 전' },
  published: { en: 'Published', ko: '발행됨' },
  wanted: { en: 'Chosen by members', ko: '회원이 선택한 질환' },
  'none.draft': { en: 'Every draft is checked', ko: '모든 초안을 확인했어요' },
  'none.published': { en: 'None is published yet', ko: '아직 발행한 소개가 없어요' },
  'see.draft': { en: 'See the drafts', ko: '초안 보기' },
  'see.published': { en: 'See the published ones', ko: '발행된 소개 보기' },
  check: { en: 'Check an introduction', ko: '질환 소개 확인' },
  modelWritten: {
    en: 'Model-written draft. Have a medical professional check both languages before you publish it. Members do not see it until then.',
    ko: 'AI 모델이 쓴 초안이에요. 의료 전문가가 두 언어를 모두 확인한 뒤 발행해 주세요. 그 전에는 회원에게 보이지 않아요.',
  },
  textKo: { en: 'In Korean', ko: '한국어' },
  textEn: { en: 'In English', ko: '영어' },
  textHint: {
    en: 'Two or three plain sentences, with no treatment advice.',
    ko: '치료 조언 없이 쉬운 문장 두세 개로 써 주세요.',
  },
  sameCredential: { en: 'Use “{{credential}}”', ko: '‘{{credential}}’ 사용' },
});
