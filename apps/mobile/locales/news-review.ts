import { defineText } from '../lib/i18n/text';

export const newsReviewText = defineText('news-review', {
  review: { en: 'Review', ko: '검토' },
  'state.waiting': { en: 'Waiting for {{reviewer}}', ko: '{{reviewer}} 님 검토 대기' },
  'state.returned': { en: '{{editor}} asked for changes', ko: '{{editor}} 님이 수정 요청' },
  'state.approved': { en: 'Approved by {{editor}}', ko: '{{editor}} 님이 승인' },
  'state.changed': {
    en: 'Changed since {{editor}} approved it',
    ko: '{{editor}} 님 승인 후 수정됨',
  },
  'state.unanswered': { en: 'Published before its review', ko: '검토 전에 발행됨' },
  none: { en: 'Not reviewed by a colleague', ko: '동료 검토를 받지 않았어요' },
  optional: { en: 'You can publish without a review.', ko: '검토 없이도 발행할 수 있어요.' },
  alone: {
    en: 'You are the only editor, so you publish without a review.',
    ko: '다른 편집자가 없어서 검토 없이 바로 발행해요.',
  },
  reviewer: { en: 'Reviewer', ko: '검토할 편집자' },
  note: { en: 'Comment', ko: '의견' },
  noteHint: { en: 'Only editors see it.', ko: '편집자에게만 보여요.' },
  unsaved: {
    en: 'Your changes to the summary are not saved yet.',
    ko: '요약에서 고친 내용이 아직 저장되지 않았어요.',
  },
  'do.requested': { en: 'Send for review', ko: '검토 요청하기' },
  'do.commented': { en: 'Add comment', ko: '의견 남기기' },
  'do.approved': { en: 'Approve', ko: '승인하기' },
  'do.returned': { en: 'Ask for changes', ko: '수정 요청하기' },
  'do.cancelled': { en: 'Cancel the request', ko: '요청 취소' },
  'did.requested': { en: 'Sent to {{reviewer}} for review', ko: '{{reviewer}} 님에게 검토 요청' },
  'did.commented': { en: 'Commented', ko: '의견 남김' },
  'did.approved': { en: 'Approved', ko: '승인함' },
  'did.returned': { en: 'Asked for changes', ko: '수정 요청함' },
  'did.cancelled': { en: 'Cancelled the request', ko: '검토 요청 취소함' },
});
