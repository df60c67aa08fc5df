import { defineText } from '../lib/i18n/text';

/** How managers let people in: the rules, requests and invitations. */
export const admissionText = defineText('admission', {
  rules: { en: 'Joining', ko: '가입 방식' },
  atOnce: { en: 'Join at once', ko: '바로 가입' },
  atOnceHint: {
    en: 'Anyone who is signed in can join and read members-only notices.',
    ko: '로그인한 누구나 가입해서 회원 전용 공지를 볼 수 있어요.',
  },
  byApproval: { en: 'A manager approves each join', ko: '운영자 승인 후 가입' },
  byApprovalHint: {
    en: 'People ask, and wait for a manager. An invitation skips the wait.',
    ko: '가입을 신청하고 승인을 기다려요. 초대장을 받은 사람은 바로 가입돼요.',
  },
  question: { en: 'Joining question', ko: '가입 질문' },
  questionExample: {
    en: 'Are you a patient or a family member?',
    ko: '환자 본인인가요, 가족인가요?',
  },
  questionHint: {
    en: 'Only managers read the answer, and it is erased when they approve. Ask no more than you need.',
    ko: '답변은 운영자만 읽고, 승인하면 지워져요. 꼭 필요한 것만 물어봐 주세요.',
  },
  admitsWaiting: {
    en: 'Saving lets in everyone who is waiting.',
    ko: '저장하면 승인을 기다리던 사람이 모두 가입돼요.',
  },

  requests: { en: 'Requests to join', ko: '가입 신청' },
  waitingCount: {
    en: '{{count}} people are waiting to join',
    enOne: '1 person is waiting to join',
    ko: '{{count}}명이 가입 승인을 기다려요',
  },
  noRequests: { en: 'Nobody is waiting', ko: '기다리는 사람이 없어요' },
  noRequestsBody: {
    en: 'You are notified when someone asks to join.',
    ko: '가입 신청이 오면 알림으로 알려 드려요.',
  },
  askedOn: { en: 'Asked {{date}}', ko: '{{date}} 신청' },
  answerClosed: {
    en: 'The answer was written for earlier managers, so it is not shown.',
    ko: '이전 운영자에게 보낸 답변이라 볼 수 없어요.',
  },
  approve: { en: 'Approve', ko: '승인' },
  approveOne: { en: 'Approve {{nickname}}', ko: '{{nickname}} 님 승인' },
  approved: { en: '{{nickname}} has joined', ko: '{{nickname}} 님이 가입했어요' },
  decline: { en: 'Decline', ko: '거절' },
  declineOne: { en: 'Decline {{nickname}}', ko: '{{nickname}} 님 거절' },
  reason: { en: 'Reason', ko: '거절 사유' },
  reasonHint: {
    en: 'They read this, and can ask again.',
    ko: '신청자가 읽고 다시 신청할 수 있어요.',
  },
  declineSend: { en: 'Decline request', ko: '거절하기' },
  declined: { en: 'Declined', ko: '거절했어요' },

  openLinkHint: {
    en: 'Anyone who scans this code or opens the link can sign up and ask to join.',
    ko: '이 QR 코드를 찍거나 링크를 열면 회원가입을 하고 환우회 가입을 신청할 수 있어요.',
  },
  invitations: { en: 'Invitations that skip approval', ko: '승인 없이 가입하는 초대장' },
  invitationsHint: {
    en: 'For people you already know, such as the members of your cafe or chat room.',
    ko: '카페나 단체 대화방 회원처럼 이미 아는 분들에게 보내세요.',
  },
  invitation: { en: 'Invitation', ko: '초대장' },
  newInvitation: { en: 'New invitation', ko: '초대장 만들기' },
  name: { en: 'Where you will hand it out', ko: '나눠 줄 곳' },
  nameHint: { en: 'Only managers see this.', ko: '운영자에게만 보여요.' },
  lasts: { en: 'Works for', ko: '유효 기간' },
  days: { en: '{{count}} days', enOne: '1 day', ko: '{{count}}일' },
  noEnd: { en: 'Until revoked', ko: '기한 없음' },
  create: { en: 'Make the invitation', ko: '만들기' },
  until: { en: 'Until {{when}}', ko: '{{when}}까지' },
  joinedCount: { en: '{{count}} joined', ko: '{{count}}명 가입' },
  invitationHint: {
    en: 'Anyone who has this code or link joins without approval.',
    ko: '이 QR 코드나 링크가 있으면 누구나 승인 없이 가입돼요.',
  },
  revoke: { en: 'Revoke', ko: '사용 중지' },
  revokeTitle: { en: 'Revoke this invitation?', ko: '초대장 사용을 중지할까요?' },
  revokeBody: {
    en: 'Whoever opens it from now on must ask to join. Those who have joined stay.',
    ko: '앞으로 이 초대장을 여는 사람은 승인을 받아야 해요. 이미 가입한 회원은 그대로예요.',
  },
  revoked: { en: 'Revoked', ko: '사용을 중지했어요' },
});
