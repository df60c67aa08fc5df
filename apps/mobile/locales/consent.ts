import { defineText } from '../lib/i18n/text';

/** A change of substance here needs a new CONSENT_VERSION. */
export const consentText = defineText('consent', {
  what: { en: 'What is kept', ko: '수집하는 정보' },
  whatBody: {
    en: 'Your diseases, the medication, visit, symptom and measurement records that you enter with their photos, your survey answers, and your applications with their documents.',
    ko: '선택한 질환, 직접 입력한 복약·진료·증상·측정 기록과 사진, 설문 응답, 지원 신청서와 첨부 서류예요.',
  },
  why: { en: 'What it is used for', ko: '이용 목적' },
  whyBody: {
    en: 'To remind you, to sync your devices, and to show what concerns your diseases. It is never sold or used for advertising.',
    ko: '알림, 기기 간 동기화, 내 질환에 맞는 정보 제공에만 써요. 판매하거나 광고에 쓰지 않아요.',
  },
  who: { en: 'Who sees it', ko: '볼 수 있는 사람' },
  whoBody: {
    en: 'In the app only you see your records, unless you share a summary. Associations see the applications that you send them, and survey totals, never your answers. The data is stored on the operator’s server.',
    ko: '직접 요약을 공유하지 않는 한 앱에서 기록은 나만 볼 수 있어요. 환우회는 내가 낸 신청서와 설문 합계만 보고, 개별 응답은 볼 수 없어요. 정보는 서비스 관리자의 서버에 저장돼요.',
  },
  until: { en: 'For how long', ko: '보유 기간과 거부할 권리' },
  untilBody: {
    en: 'Until you withdraw consent by deleting your account, which you can do at any time. Without consent you can still read articles, news and trials.',
    ko: '동의를 철회(탈퇴)할 때까지 보관하고, 언제든 철회할 수 있어요. 동의하지 않아도 질환 정보, 뉴스, 임상시험은 볼 수 있어요.',
  },
});
