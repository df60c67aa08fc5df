import { defineText } from '../lib/i18n/text';

/** Joining and leaving an association. */
export const joiningText = defineText('joining', {
  join: { en: 'Join', ko: '가입하기' },
  joinTitle: { en: 'Join {{name}}', ko: '{{name}} 가입' },
  joinNow: { en: 'Join the association', ko: '환우회 가입하기' },
  signInOrJoin: {
    en: 'Join to read it, or sign in if you are already a member.',
    ko: '가입하면 볼 수 있어요. 이미 회원이라면 로그인해 주세요.',
  },
  ask: { en: 'Ask to join', ko: '가입 신청하기' },
  needsApproval: {
    en: 'A manager approves each new member. You are notified of the decision.',
    ko: '운영자가 승인하면 가입돼요. 결과는 알림으로 알려 드려요.',
  },
  alreadyAsked: {
    en: 'Your request to join is waiting for a manager.',
    ko: '가입 신청이 운영자 승인을 기다리고 있어요.',
  },
  answerHint: {
    en: 'Only managers read your answer. It is erased when they approve, or when you withdraw.',
    ko: '답변은 운영자만 읽어요. 승인되거나 신청을 취소하면 지워져요.',
  },
  sendRequest: { en: 'Send request', ko: '신청 보내기' },
  asked: { en: 'Request sent', ko: '가입을 신청했어요' },
  waiting: { en: 'Waiting for approval', ko: '승인 대기 중' },
  waitingHint: { en: 'You are notified of the decision.', ko: '결과는 알림으로 알려 드려요.' },
  declined: { en: 'Your request was declined', ko: '가입이 승인되지 않았어요' },
  reason: { en: 'Message from the managers', ko: '운영자의 메시지' },
  askAgain: { en: 'Ask again', ko: '다시 신청' },
  changeAnswer: { en: 'Change my answer', ko: '답변 수정' },
  withdraw: { en: 'Withdraw request', ko: '신청 취소' },
  withdrawTitle: { en: 'Withdraw your request to join?', ko: '가입 신청을 취소할까요?' },
  welcome: { en: 'You have joined', ko: '가입했어요' },
  membersOnly: {
    en: 'This is for members. Join, and you can carry on from here.',
    ko: '회원만 할 수 있어요. 가입하면 바로 이어서 진행돼요.',
  },
  willSee: { en: 'Managers will see', ko: '운영자가 볼 수 있는 것' },
  willSeeBody: {
    en: 'Your nickname, the day you joined, and any application that you send them.',
    ko: '닉네임, 가입한 날짜, 그리고 직접 낸 지원 사업 신청서',
  },
  wontSee: { en: 'Managers will not see', ko: '운영자가 볼 수 없는 것' },
  wontSeeBody: {
    en: 'Your e-mail, phone number, diseases or health records, your survey answers, or whether you answered.',
    ko: '이메일, 전화번호, 내 질환, 건강 기록, 설문 응답 내용과 응답 여부',
  },
  othersSee: {
    en: 'Other members cannot see that you joined, unless you comment on a notice. You can leave at any time.',
    ko: '공지에 댓글을 쓰지 않는 한 다른 회원은 내 가입 사실을 알 수 없어요. 언제든 탈퇴할 수 있어요.',
  },
});
