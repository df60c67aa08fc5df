import { defineCodes } from '../../lib/i18n/text';

defineCodes({
  'error.email_taken': {
    en: 'This address already has an account',
    ko: '이미 가입된 이메일이에요',
  },
  'error.wrong_credentials': {
    en: 'The e-mail address or password is wrong.',
    ko: '이메일 또는 비밀번호가 맞지 않아요.',
  },
  'error.wrong_password': { en: 'This password is wrong', ko: '비밀번호가 맞지 않아요' },
  'error.wrong_recovery_code': {
    en: 'This code does not match that address',
    ko: '이메일과 복구 코드가 맞지 않아요',
  },
  'error.link_expired': {
    en: 'This link was already used or has expired.',
    ko: '이미 사용했거나 만료된 링크예요.',
  },
  'error.nickname_taken': {
    en: 'Another member has this nickname',
    ko: '이미 사용 중인 닉네임이에요',
  },
  'error.mail_unavailable': {
    en: 'The mail was not sent, because the mail server is not taking it. Try again later.',
    ko: '메일 서버에 문제가 있어 메일을 보내지 못했어요. 나중에 다시 시도해 주세요.',
  },
  'error.mail_not_set_up': {
    en: 'This server is not set up to send mail.',
    ko: '이 서버는 메일을 보내도록 설정되어 있지 않아요.',
  },
  'issue.common_password': {
    en: 'This password is too easy to guess',
    ko: '너무 흔한 비밀번호예요',
  },
  'issue.consent_required': { en: 'An account needs this', ko: '동의해야 가입할 수 있어요' },
});
