import { defineCodes } from '../../lib/i18n/text';

export const associationCodes = defineCodes({
  'error.association_name_taken': {
    en: 'An association has this name already',
    ko: '같은 이름의 환우회가 이미 있어요',
  },
  'error.request_decided': {
    en: 'This request has already been decided.',
    ko: '이미 처리된 신청이에요.',
  },
  'error.join_required': {
    en: 'This is for members of the association.',
    ko: '환우회 회원만 볼 수 있어요.',
  },
  'error.managers_only': {
    en: 'This is for the association’s managers.',
    ko: '환우회 운영자만 할 수 있어요.',
  },
  'error.last_manager': {
    en: 'Appoint another manager first.',
    ko: '먼저 다른 운영자를 지정해 주세요.',
  },
  'error.removed_from_association': {
    en: 'A manager removed you. Contact the association to join again.',
    ko: '운영자가 강제 탈퇴 처리했어요. 다시 가입하려면 환우회에 문의해 주세요.',
  },
  'error.invitation_ended': {
    en: 'This invitation has expired or was revoked. You can still ask to join.',
    ko: '기간이 지났거나 사용이 중지된 초대장이에요. 가입 신청은 할 수 있어요.',
  },
  'error.too_many_invitations': {
    en: 'There are 20 invitations already. Revoke one first.',
    ko: '초대장은 20개까지 만들 수 있어요. 안 쓰는 초대장을 먼저 중지해 주세요.',
  },
  'error.not_a_campaign': {
    en: 'This notice no longer collects support.',
    ko: '지지를 더 받지 않는 공지예요.',
  },
  'error.deadline_passed': { en: 'The deadline has passed.', ko: '신청 기간이 끝났어요.' },
  'error.already_applied': { en: 'You have already applied.', ko: '이미 신청했어요.' },
  'error.application_decided': {
    en: 'This application has been decided, so it cannot change.',
    ko: '이미 결과가 나온 신청서는 바꿀 수 없어요.',
  },
  'error.no_places_left': {
    en: 'Every place is taken. Add places, or decline someone first.',
    ko: '모집 인원이 다 찼어요. 인원을 늘리거나 선정을 먼저 취소해 주세요.',
  },
  'error.programme_has_applications': {
    en: 'A programme with applications cannot be deleted.',
    ko: '신청서가 있는 지원 사업은 삭제할 수 없어요.',
  },
  'issue.agree_to_apply': { en: 'Agree to this to apply', ko: '동의해야 신청할 수 있어요' },
  'issue.document_missing': { en: 'Attach this document', ko: '이 서류를 첨부해 주세요' },
  'issue.document_repeated': { en: 'This is already in the list', ko: '이미 목록에 있는 서류예요' },
  'issue.fewer_than_accepted': {
    en: 'More people than this have been accepted',
    ko: '이미 선정한 인원보다 적을 수 없어요',
  },
});
