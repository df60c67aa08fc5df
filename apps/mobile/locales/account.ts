import { defineText } from '../lib/i18n/text';

export const accountText = defineText('account', {
  signIn: { en: 'Sign in', ko: '로그인' },
  signUp: { en: 'Sign up', ko: '회원가입' },
  createAccount: { en: 'Create account', ko: '가입하기' },
  signInOrUp: { en: 'Sign in or sign up', ko: '로그인 또는 회원가입' },
  why: {
    en: 'With an account you can keep records, get reminders and meet others with your disease.',
    ko: '계정이 있으면 기록을 남기고 알림을 받고, 같은 질환의 환우들을 만날 수 있어요.',
  },
  emergencyCard: { en: 'Emergency card', ko: '응급 카드' },
  expired: {
    en: 'Your session has ended. Your records and reminders are still on this device; sign in again to sync them.',
    ko: '로그인이 만료됐어요. 기록과 알림은 이 기기에 그대로 있어요. 다시 로그인하면 동기화돼요.',
  },
  secondAccount: {
    en: 'Signed up before? Sign in instead. A different password here makes a second, empty account.',
    ko: '가입한 적이 있다면 로그인해 주세요. 다른 비밀번호로 다시 가입하면 빈 계정이 하나 더 생겨요.',
  },
  email: { en: 'E-mail', ko: '이메일' },
  password: { en: 'Password', ko: '비밀번호' },
  newPassword: { en: 'New password', ko: '새 비밀번호' },
  currentPassword: { en: 'Current password', ko: '현재 비밀번호' },
  passwordHint: {
    en: 'At least 10 characters. A few words work well.',
    ko: '10자 이상이면 돼요. 단어 몇 개를 이어 써도 좋아요.',
  },
  showPassword: { en: 'Show what is typed', ko: '입력한 내용 보기' },
  hidePassword: { en: 'Hide what is typed', ko: '입력한 내용 숨기기' },
  phone: { en: 'Phone number', ko: '전화번호' },
  contactHint: {
    en: 'Other members never see your contact details.',
    ko: '연락처는 다른 회원에게 보이지 않아요.',
  },
  forgot: { en: 'Forgot your password?', ko: '비밀번호를 잊으셨나요?' },
  resetTitle: { en: 'Set a new password', ko: '비밀번호 재설정' },
  setPassword: { en: 'Set password', ko: '비밀번호 바꾸기' },
  recoveryCode: { en: 'Recovery code', ko: '복구 코드' },
  recoverHint: {
    en: 'It was shown when you signed up. If it is lost too, ask whoever runs this service for a reset link.',
    ko: '가입할 때 받은 코드예요. 코드도 잃어버렸다면 서비스 관리자에게 재설정 링크를 요청해 주세요.',
  },
  mailLink: { en: 'Mail me a link instead', ko: '메일로 링크 받기' },
  mailSent: {
    en: 'If that address is confirmed here, a link is on its way.',
    ko: '확인된 주소라면 링크를 보내 드렸어요.',
  },
  codeTitle: { en: 'Keep your recovery code', ko: '복구 코드를 보관해 주세요' },
  codeBody: {
    en: 'This code lets you back in if you forget your password. It is shown only now, and replaces any earlier one. Write it down or keep it somewhere safe.',
    ko: '비밀번호를 잊었을 때 이 코드로 계정을 되찾을 수 있어요. 지금 한 번만 보여 드리고, 이전 코드는 더 쓸 수 없어요. 적어 두거나 안전한 곳에 보관해 주세요.',
  },
  copy: { en: 'Copy', ko: '복사' },
  codeKept: { en: 'I have kept it', ko: '보관했어요' },
  step: { en: 'Step {{step}} of 3', ko: '3단계 중 {{step}}단계' },
  consentTitle: { en: 'Your health data', ko: '건강정보 수집·이용 동의' },
  consent: {
    en: 'I agree to my health data being kept and used in this way',
    ko: '[필수] 민감정보(건강정보) 수집·이용에 동의해요',
  },
  ofAge: { en: 'I am 14 or over', ko: '[필수] 만 14세 이상이에요' },
  ofAgeHint: {
    en: 'A child’s records are kept by their guardian, in the guardian’s account.',
    ko: '아이의 기록은 보호자가 보호자 계정에서 관리해요.',
  },
  notNow: { en: 'Not now, sign out', ko: '동의하지 않고 로그아웃' },
  diseasesTitle: { en: 'Your diseases', ko: '질환 선택' },
  diseases: { en: 'Diseases', ko: '질환' },
  diseasesBody: {
    en: 'Choose yours, or those of the person you care for. Other members never see this list.',
    ko: '나 또는 돌보는 분의 질환을 골라 주세요. 이 목록은 다른 회원에게 보이지 않아요.',
  },
  nicknameTitle: { en: 'Your nickname', ko: '닉네임 정하기' },
  nickname: { en: 'Nickname', ko: '닉네임' },
  nicknameHint: {
    en: '2–20 characters. Other members see this, so leave out your real name.',
    ko: '2~20자. 다른 회원에게 보이는 이름이니 실명은 피해 주세요.',
  },
  finish: { en: 'Get started', ko: '시작하기' },
  firstEditorTitle: { en: 'First editor', ko: '첫 편집자' },
  firstEditorBody: {
    en: 'This link makes your account an editor, who publishes content and moderates the community. It works once. With no account yet, you make one first.',
    ko: '이 링크로 내 계정이 편집자가 돼요. 편집자는 콘텐츠를 발행하고 커뮤니티를 관리해요. 링크는 한 번만 쓸 수 있어요. 계정이 없으면 먼저 가입해요.',
  },
  becomeEditor: { en: 'Become an editor', ko: '편집자 되기' },
  confirmTitle: { en: 'Confirm your address', ko: '이메일 주소 확인' },
  confirmBody: {
    en: 'With a confirmed address you can reset a forgotten password by mail.',
    ko: '주소를 확인해 두면 비밀번호를 잊었을 때 메일로 재설정할 수 있어요.',
  },
  confirm: { en: 'Confirm', ko: '확인하기' },
  confirmed: { en: 'Your address is confirmed', ko: '이메일 주소를 확인했어요' },
});
