import { defineCodes } from '../../lib/i18n/text';

export const communityCodes = defineCodes({
  'error.not_your_disease': {
    en: 'You can post under your own diseases only.',
    ko: '내 질환에만 글을 쓸 수 있어요.',
  },
  'error.own_post': { en: 'You cannot cheer your own post.', ko: '내 글은 응원할 수 없어요.' },
  'error.thread_closed': {
    en: 'You can no longer open this conversation, so your comment cannot be edited. You can still delete it.',
    ko: '이제 열 수 없는 글에 단 댓글이라 고칠 수 없어요. 삭제는 할 수 있어요.',
  },
  'error.under_review': {
    en: 'This is hidden until an editor has looked at it.',
    ko: '편집자가 확인할 때까지 숨겨진 글이에요.',
  },
  'error.posting_suspended': {
    en: 'An editor has suspended your posting for now.',
    ko: '지금은 글쓰기가 제한되어 있어요.',
  },
  'error.not_an_image': {
    en: 'This is not a whole JPEG, PNG, WebP, GIF or AVIF image.',
    ko: '손상되었거나 지원하지 않는 파일이에요. JPEG, PNG, WebP, GIF, AVIF를 올릴 수 있어요.',
  },
  'error.not_a_pdf': {
    en: 'This is not a whole PDF. If it is protected, save a plain copy and add that.',
    ko: '온전한 PDF 파일이 아니에요. 보안 문서라면 일반 PDF로 저장해서 올려 주세요.',
  },
  'issue.photos_only': {
    en: 'Only photos can be added here',
    ko: '여기에는 사진만 올릴 수 있어요',
  },
  'error.heic_image': {
    en: 'This photo is HEIC. Save it as JPEG and add it again.',
    ko: 'HEIC 사진이에요. JPEG로 저장한 뒤 다시 올려 주세요.',
  },
  'error.too_many_pixels': {
    en: 'This photo has too many pixels. Make it smaller and add it again.',
    ko: '해상도가 너무 높아요. 크기를 줄인 뒤 다시 올려 주세요.',
  },
  'error.own_content': {
    en: 'You cannot report or block yourself.',
    ko: '나를 신고하거나 차단할 수는 없어요.',
  },
  'error.too_many_pinned': {
    en: 'This disease has five pinned posts. Unpin one first.',
    ko: '고정 글은 질환마다 5개까지예요. 먼저 하나를 해제해 주세요.',
  },
  'issue.not_a_shared_topic': {
    en: 'Only welfare and career posts go on the shared board',
    ko: '복지나 직장·진로 글만 함께 올릴 수 있어요',
  },
  'issue.comment_gone': {
    en: 'That comment is no longer there',
    ko: '삭제되었거나 볼 수 없는 댓글이에요',
  },
  'issue.image_gone': {
    en: 'This file has expired. Remove it and add it again',
    ko: '보관 기간이 지난 파일이에요. 뺀 뒤 다시 추가해 주세요',
  },
  'issue.share_range': { en: 'Choose 7 to 90 days', ko: '7일에서 90일 사이로 골라 주세요' },
  'issue.nothing_to_share': {
    en: 'Choose a log that has entries in these days',
    ko: '이 기간에 기록이 있는 항목을 골라 주세요',
  },
  'issue.share_unavailable': {
    en: 'This share was revoked. Remove it or attach another',
    ko: '철회된 공유예요. 빼거나 다른 공유를 첨부해 주세요',
  },
  'issue.records_arriving': {
    en: 'Your older records are still arriving. Try again in a moment',
    ko: '예전 기록을 받아 오는 중이에요. 잠시 후 다시 시도해 주세요',
  },
});
