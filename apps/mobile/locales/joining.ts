import { defineText } from '../lib/i18n/text';

/** Joining and leaving an association. */
export const joiningText = defineText('joining', {
  join: { en: 'Join', ko: '가입하기' },
  joinTitle: { en: 'Join {{name}}', ko: '{{name}} 가입' },
  joinNow: { en: 'Join the association', ko: '환우회 가입하기' },
  toAssociations: { en: 'See associations', ko: '환우회 보기' },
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
    en: 'Other members cannot see that you joined. You can leave at any time.',
    ko: '다른 회원은 내 가입 사실을 알 수 없어요. 언제든 탈퇴할 수 있어요.',
  },
});
