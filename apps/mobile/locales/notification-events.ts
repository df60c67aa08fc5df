import type { NotificationEvent } from '@rare/core/contract/notifications';
import { defineText } from '../lib/i18n/text';

/** What happened, with no name in it, so that it is safe on a lock screen. */
export const eventText = defineText<NotificationEvent>('notification-events', {
  postReplied: { en: 'New reply to your post', ko: '내 글에 댓글이 달렸어요' },
  commentReplied: { en: 'New reply to your comment', ko: '내 댓글에 답글이 달렸어요' },
  answerAccepted: { en: 'Your answer was accepted', ko: '내 답변이 채택되었어요' },
  contentHidden: {
    en: 'Something you wrote is hidden until an editor reviews it',
    ko: '내가 쓴 글이 편집자 확인 전까지 숨겨졌어요',
  },
  contentRestored: {
    en: 'Something you wrote is visible again',
    ko: '내가 쓴 글이 다시 공개되었어요',
  },
  contentRemoved: {
    en: 'An editor removed something you wrote',
    ko: '편집자가 내가 쓴 글을 삭제했어요',
  },
  postingSuspended: {
    en: 'Your posting is suspended. Records and reminders go on.',
    ko: '글쓰기가 제한되었어요. 기록과 알림은 그대로 쓸 수 있어요.',
  },
  suspensionLifted: { en: 'You can post again', ko: '글쓰기 제한이 풀렸어요' },
  followedAnswered: { en: 'New reply to a post you follow', ko: '구독한 글에 댓글이 달렸어요' },
  followedAccepted: {
    en: 'A question you follow has an accepted answer',
    ko: '구독한 질문의 답변이 채택되었어요',
  },
  noticeCommentReplied: { en: 'New reply to your comment', ko: '내 댓글에 답글이 달렸어요' },
  questionAsked: { en: 'New question about your disease', ko: '내 질환에 새 질문이 올라왔어요' },
  questionDigest: {
    en: '{{count}} new questions about your disease',
    enOne: '1 new question about your disease',
    ko: '내 질환에 새 질문 {{count}}개가 올라왔어요',
  },
  questionOffered: {
    en: 'A question about a related disease has no answer yet',
    ko: '관련 질환에 아직 답을 기다리는 질문이 있어요',
  },
  noticePublished: { en: 'New association notice', ko: '환우회에 새 공지가 올라왔어요' },
  surveyOpened: { en: 'A survey has opened', ko: '새 설문이 시작되었어요' },
  surveyReminder: {
    en: 'A survey is waiting for your answer',
    ko: '아직 답하지 않은 설문이 있어요',
  },
  surveyResults: { en: 'Survey results are out', ko: '설문 결과가 나왔어요' },
  programmeOpened: { en: 'A support programme has opened', ko: '새 지원 사업 신청을 받아요' },
  applicationAccepted: { en: 'Your application was accepted', ko: '지원 사업에 선정되었어요' },
  applicationDeclined: {
    en: 'Your application was declined',
    ko: '지원 사업에 선정되지 않았어요',
  },
  applicationIncomplete: {
    en: 'The managers ask for more on your application',
    ko: '신청서에 보완 요청이 왔어요',
  },
  applicationMessageChanged: {
    en: 'The message about your application was corrected',
    ko: '신청서에 대한 운영자 메시지가 수정되었어요',
  },
  applicationReceived: { en: 'New application', ko: '새 신청서가 들어왔어요' },
  applicationCompleted: {
    en: 'An applicant has sent what was asked for',
    ko: '보완한 신청서가 들어왔어요',
  },
  applicationWithdrawn: { en: 'An application was withdrawn', ko: '신청 한 건이 취소되었어요' },
  applicationsClosed: {
    en: 'A new manager needs your agreement to read your application',
    ko: '새 운영자가 내 신청서를 보려면 동의가 필요해요',
  },
  joinRequested: { en: 'Someone asks to join', ko: '새 가입 신청이 들어왔어요' },
  joinApproved: { en: 'Your request to join was approved', ko: '환우회 가입이 승인되었어요' },
  joinDeclined: { en: 'Your request to join was declined', ko: '환우회 가입이 승인되지 않았어요' },
  memberRemoved: { en: 'You were removed from an association', ko: '환우회에서 강제 탈퇴되었어요' },
  associationRequested: {
    en: 'An association asks to be registered',
    ko: '환우회 등록 신청이 들어왔어요',
  },
  associationApproved: { en: 'Your association was approved', ko: '환우회 등록이 승인되었어요' },
  associationDeclined: {
    en: 'Your association was not approved',
    ko: '환우회 등록이 승인되지 않았어요',
  },
  managerAppointed: { en: 'You are now an association manager', ko: '환우회 운영자가 되었어요' },
  newsPublished: { en: 'News about your disease', ko: '새 뉴스 요약이 올라왔어요' },
  newsReviewRequested: {
    en: 'A summary is waiting for your review',
    ko: '뉴스 요약 검토 요청이 왔어요',
  },
  newsReviewCommented: { en: 'New comment on a summary', ko: '뉴스 요약에 의견이 달렸어요' },
  newsApproved: { en: 'A summary was approved', ko: '뉴스 요약이 승인되었어요' },
  newsReturned: { en: 'A reviewer asked for changes', ko: '뉴스 요약에 수정 요청이 왔어요' },
  trialAdded: { en: 'New trial for your disease', ko: '내 질환의 새 임상시험이 등록되었어요' },
  trialsAdded: {
    en: '{{count}} new trials for your disease',
    enOne: '1 new trial for your disease',
    ko: '내 질환의 새 임상시험 {{count}}건이 등록되었어요',
  },
  trialStatusChanged: {
    en: 'A trial you follow is now: {{status}}',
    ko: '관심 임상시험의 상태가 바뀌었어요: {{status}}',
  },
  message: { en: 'New message', ko: '새 알림이 있어요' },
});
