import { defineCodes } from '../../lib/i18n/text';

defineCodes({
  'error.email_taken': {
    en: 'Another account has this address and this same password. Choose another password first.',
    ko: '같은 이메일과 비밀번호를 쓰는 다른 계정이 있어요. 먼저 다른 비밀번호로 바꿔 주세요.',
  },
  'error.server_full': {
    en: 'The server is out of space, so nothing new can be saved there for now. Records stay on this device until it can.',
    ko: '서버 저장 공간이 부족해 지금은 새로 저장할 수 없어요. 기록은 그때까지 이 기기에 보관돼요.',
  },
  'error.account_full': {
    en: 'Your account has no room for more photos or posts. Delete some that you no longer need.',
    ko: '계정에 사진과 글을 더 저장할 공간이 없어요. 필요 없는 글이나 사진을 지워 주세요.',
  },
  'error.association_full': {
    en: 'Your association has no room for more notices, surveys or programmes. Delete some that it no longer needs.',
    ko: '환우회에 공지, 설문, 지원 사업을 더 저장할 공간이 없어요. 필요 없는 것을 지워 주세요.',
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
