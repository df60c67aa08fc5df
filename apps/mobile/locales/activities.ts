import { defineText } from '../lib/i18n/text';

/** The short labels of notices, surveys and programmes, in lists and on their own screens. */
export const activitiesText = defineText('activities', {
  pinned: { en: 'Pinned', ko: '고정' },
  membersOnly: { en: 'Members only', ko: '회원 전용' },
  supporters: { en: '{{figure}} supporters', enOne: '1 supporter', ko: '{{figure}}명 지지' },
  draft: { en: 'Draft', ko: '초안' },
  scheduled: { en: 'Scheduled', ko: '예정' },
  open: { en: 'Open', ko: '진행 중' },
  closed: { en: 'Closed', ko: '마감' },
  answered: { en: 'Answered', ko: '응답 완료' },
  resultsOut: { en: 'Results', ko: '결과 공개' },
  round: { en: 'Round {{count}}', ko: '{{count}}차' },
  questions: { en: '{{count}} questions', enOne: '1 question', ko: '질문 {{count}}개' },
  opens: { en: 'opens {{when}}', ko: '{{when}} 시작' },
  closes: { en: 'closes {{when}}', ko: '{{when}}까지' },
  closedOn: { en: 'until {{when}}', ko: '{{when}}까지' },
  placesLeft: {
    en: '{{count}} of {{places}} places left',
    ko: '{{places}}명 중 {{accepted}}명 선정',
  },
  submitted: { en: 'Submitted', ko: '검토 중' },
  incomplete: { en: 'More asked for', ko: '보완 요청' },
  awaitsAgreement: { en: 'Needs your agreement', ko: '동의 필요' },
  accepted: { en: 'Accepted', ko: '선정' },
  declined: { en: 'Declined', ko: '미선정' },
  inZone: { en: '{{when}}\n(your time, {{zone}})', ko: '{{when}}\n(내 시간대, {{zone}})' },
  zoneHint: {
    en: 'In your time zone, {{zone}}. Each member sees it in their own.',
    ko: '내 시간대({{zone}}) 기준이에요. 회원에게는 각자의 시간대로 보여요.',
  },
});
