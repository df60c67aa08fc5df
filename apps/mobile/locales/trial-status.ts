import { defineText } from '../lib/i18n/text';

export const trialStatusText = defineText('trialStatus', {
  recruiting: { en: 'Recruiting', ko: '모집 중' },
  not_yet_recruiting: { en: 'Not yet recruiting', ko: '모집 예정' },
  enrolling_by_invitation: { en: 'By invitation', ko: '초청 모집' },
  active_not_recruiting: { en: 'Active, not recruiting', ko: '진행 중(모집 마감)' },
  completed: { en: 'Completed', ko: '완료' },
  suspended: { en: 'Suspended', ko: '일시 중단' },
  terminated: { en: 'Terminated', ko: '조기 종료' },
  withdrawn: { en: 'Withdrawn', ko: '철회' },
  expanded_access: { en: 'Expanded access', ko: '치료목적 사용 가능' },
  expanded_access_paused: { en: 'Expanded access paused', ko: '치료목적 사용 일시 중단' },
  expanded_access_ended: { en: 'Expanded access ended', ko: '치료목적 사용 종료' },
  approved: { en: 'Approved for marketing', ko: '시판 허가' },
  unknown: { en: 'Status unknown', ko: '상태 미확인' },
});
