import { defineCodes } from '../lib/i18n/text';

/** The codes that any route or field can give. A feature's own are in `codes/`. */
export const problemText = defineCodes({
  'error.unknown': {
    en: 'That did not work. Try again.',
    ko: '처리하지 못했어요. 다시 시도해 주세요.',
  },
  'error.unreachable': {
    en: 'The server cannot be reached. Check your connection and try again.',
    ko: '서버에 연결할 수 없어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
  },
  'error.unreadable_reply': {
    en: 'This version of the app cannot read the reply. Update the app.',
    ko: '앱이 최신 버전이 아니에요. 업데이트해 주세요.',
  },
  'error.invalid_input': {
    en: 'Something entered is not valid.',
    ko: '입력한 내용이 올바르지 않아요.',
  },
  'error.sign_in_required': { en: 'Sign in to do this.', ko: '로그인이 필요해요.' },
  'error.token_expired': { en: 'Sign in again to do this.', ko: '다시 로그인해 주세요.' },
  'error.session_ended': { en: 'Sign in again to do this.', ko: '다시 로그인해 주세요.' },
  'error.account_deleted': { en: 'This account was deleted.', ko: '탈퇴한 계정이에요.' },
  'error.onboarding_required': { en: 'Finish signing up first.', ko: '먼저 가입을 마쳐 주세요.' },
  'error.forbidden': { en: 'Your account cannot do this.', ko: '권한이 없어요.' },
  'error.not_found': {
    en: 'This is no longer available.',
    ko: '삭제되었거나 볼 수 없는 내용이에요.',
  },
  'error.id_taken': {
    en: 'Your earlier try did arrive, as it was written then. Send again to add this as a second one.',
    ko: '앞서 보낸 내용은 그때 쓴 그대로 등록됐어요. 한 번 더 보내면 지금 내용이 새로 등록돼요.',
  },
  'error.edit_conflict': {
    en: 'This has changed since you opened it. Check it and try again.',
    ko: '그사이 내용이 바뀌었어요. 확인한 뒤 다시 시도해 주세요.',
  },
  'error.too_large': { en: 'This is too large to send.', ko: '용량이 너무 커서 보낼 수 없어요.' },
  'error.rate_limited': {
    en: 'That was a lot in a short time. Try again in a few minutes.',
    ko: '요청이 너무 잦아요. 몇 분 뒤에 다시 시도해 주세요.',
  },
  'error.internal': {
    en: 'Something went wrong on the server. Try again later.',
    ko: '서버에 문제가 생겼어요. 나중에 다시 시도해 주세요.',
  },
  'error.unavailable': {
    en: 'The server is busy. Try again shortly.',
    ko: '서버가 잠시 응답하지 않아요. 잠시 후 다시 시도해 주세요.',
  },
  'error.records_elsewhere': {
    en: 'Your records are open in another tab.',
    ko: '다른 탭에서 기록을 사용하고 있어요.',
  },
  'error.records_insecure': {
    en: 'A browser keeps records only for an https:// address or localhost. Open the app at one.',
    ko: '브라우저에서는 https:// 주소나 localhost로 열어야 기록을 쓸 수 있어요.',
  },
  'error.records_unavailable': {
    en: 'Your records could not be opened. Nothing was erased. Free some storage, leave any private window, and try again.',
    ko: '기록을 열지 못했어요. 지워진 기록은 없어요. 저장 공간이 남아 있는지, 시크릿 창이 아닌지 확인하고 다시 시도해 주세요.',
  },
  'error.records_not_saved': {
    en: 'This was not saved. Your earlier records are safe. Free some storage and try again.',
    ko: '저장하지 못했어요. 이전 기록은 그대로 있어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
  },
  'error.records_too_new': {
    en: 'Your records were saved by a newer version of the app. Update it to open them.',
    ko: '더 새로운 버전의 앱에서 저장한 기록이에요. 앱을 업데이트하면 열 수 있어요.',
  },
  'issue.required': { en: 'This is required', ko: '꼭 입력해 주세요' },
  'issue.invalid': { en: 'This is not valid', ko: '올바르게 입력해 주세요' },
  'issue.too_long': { en: 'Use at most {{limit}} characters', ko: '{{limit}}자까지 쓸 수 있어요' },
  'issue.too_short': {
    en: 'Use at least {{limit}} characters',
    ko: '{{limit}}자 이상 입력해 주세요',
  },
  'issue.too_many': { en: 'At most {{limit}} are allowed', ko: '{{limit}}개까지 가능해요' },
  'issue.too_few': { en: 'Add at least {{limit}}', ko: '{{limit}}개 이상 필요해요' },
  'issue.too_large': { en: 'Use {{limit}} or less', ko: '{{limit}} 이하로 입력해 주세요' },
  'issue.too_small': { en: 'Use {{limit}} or more', ko: '{{limit}} 이상으로 입력해 주세요' },
  'issue.unstorable_text': {
    en: 'This has a hidden character that cannot be saved. Type it again',
    ko: '저장할 수 없는 숨은 문자가 있어요. 다시 입력해 주세요',
  },
  'issue.not_json': { en: 'The request could not be read', ko: '요청을 읽을 수 없어요' },
  'issue.link': {
    en: 'Begin with https:// or http://',
    ko: 'https:// 또는 http://로 시작해야 해요',
  },
  'issue.email': { en: 'Enter an e-mail address', ko: '이메일 주소를 확인해 주세요' },
  'issue.phone': { en: 'Enter a phone number', ko: '전화번호를 확인해 주세요' },
  'issue.unknown_disease': {
    en: 'Choose a disease from the list',
    ko: '목록에서 질환을 골라 주세요',
  },
  'issue.gene_symbol': {
    en: 'Enter symbols such as GLA, with commas between them',
    ko: 'GLA처럼 영문 기호를 쉼표로 구분해 입력해 주세요',
  },
  'issue.end_before_start': {
    en: 'The end must come after the start',
    ko: '종료는 시작보다 뒤여야 해요',
  },
  'issue.in_future': { en: 'This cannot be in the future', ko: '미래 시각은 입력할 수 없어요' },
  'issue.in_past': { en: 'This time has already passed', ko: '이미 지난 시각이에요' },
});
