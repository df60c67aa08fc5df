import { defineText } from '../lib/i18n/text';

export const noticesText = defineText('notices', {
  notice: { en: 'Notice', ko: '공지' },
  newNotice: { en: 'New notice', ko: '공지 쓰기' },
  editNotice: { en: 'Edit notice', ko: '공지 수정' },
  actions: { en: 'Notice actions', ko: '공지 메뉴' },
  title: { en: 'Title', ko: '제목' },
  body: { en: 'Text', ko: '내용' },
  files: { en: 'Photos and PDFs', ko: '사진과 PDF' },
  signInForFiles: { en: 'Sign in to see its photos and PDFs', ko: '로그인하고 첨부 파일 보기' },
  membersOnly: { en: 'Members only', ko: '회원 전용' },
  membersOnlyHint: {
    en: 'Otherwise anyone can read it, signed in or not.',
    ko: '끄면 로그인하지 않은 사람도 볼 수 있어요.',
  },
  pinned: { en: 'Pin to the top', ko: '맨 위에 고정' },
  campaign: { en: 'Make it a campaign', ko: '캠페인으로 올리기' },
  campaignHint: {
    en: 'Members add their support, and the count is shown.',
    ko: '회원이 지지를 보탤 수 있고, 지지한 인원이 표시돼요.',
  },
  publish: { en: 'Publish and notify members', ko: '올리고 회원에게 알리기' },
  published: { en: 'Published', ko: '공지를 올렸어요' },
  commentsSeenBy: {
    en: 'Members of the association see the comments, with each writer’s nickname. Editors see any that is reported.',
    ko: '댓글은 닉네임과 함께 환우회 회원에게 보여요. 신고된 댓글은 편집자도 확인해요.',
  },
  commentsClosed: {
    en: 'Comments are for the association’s members.',
    ko: '댓글은 환우회 회원만 보고 쓸 수 있어요.',
  },
  edited: { en: 'edited {{date}}', ko: '{{date}} 수정' },
  deleteTitle: { en: 'Delete this notice?', ko: '공지를 삭제할까요?' },
  deleteBody: {
    en: 'Its files, comments, notifications and any support go with it.',
    ko: '첨부 파일과 댓글, 알림, 모인 지지도 함께 사라져요.',
  },
  supporting: {
    en: '{{figure}} members support this',
    enOne: '1 member supports this',
    ko: '회원 {{figure}}명이 지지해요',
  },
  supportHint: {
    en: 'Only the number is shown, to managers too.',
    ko: '운영자에게도 인원수만 보여요.',
  },
  support: { en: 'Add my support', ko: '지지하기' },
  unsupport: { en: 'Take back my support', ko: '지지 취소' },
  withdrawAll: { en: 'Take back my campaign support', ko: '캠페인 지지 취소' },
  withdrawAllBody: {
    en: 'You will no longer be counted in any of this association’s campaigns.',
    ko: '이 환우회의 모든 캠페인에서 지지를 취소해요.',
  },
  takeBack: { en: 'Take it back', ko: '지지 취소' },
  takenBack: { en: 'Your support was taken back', ko: '지지를 취소했어요' },
  youSupport: { en: 'You support this', ko: '지지하고 있어요' },
});
