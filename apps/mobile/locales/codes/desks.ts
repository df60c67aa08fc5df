import { defineCodes } from '../../lib/i18n/text';

defineCodes({
  'error.article_conflict': {
    en: 'Choose which version to go on with, then save again.',
    ko: '어느 내용으로 계속할지 고른 뒤 다시 저장해 주세요.',
  },
  'error.import_running': {
    en: 'Another import is running. Try again when it has finished.',
    ko: '다른 가져오기가 진행 중이에요. 끝난 뒤에 다시 시도해 주세요.',
  },
  'error.news_conflict': {
    en: 'This summary has changed since you opened it. Choose which version to keep.',
    ko: '그사이 이 요약이 바뀌었어요. 어느 쪽을 쓸지 골라 주세요.',
  },
  'error.news_wrong_status': {
    en: 'This has moved on since you opened it. Open it again.',
    ko: '그사이 상태가 바뀌었어요. 다시 열어 주세요.',
  },
  'error.own_review': {
    en: 'You sent this for review, so a colleague decides on it.',
    ko: '내가 검토를 요청한 요약은 다른 편집자가 결정해요.',
  },
  'issue.not_a_colleague': { en: 'Choose another editor', ko: '다른 편집자를 골라 주세요' },
  'error.registry_id_taken': { en: 'Another trial has this id', ko: '이미 등록된 번호예요' },
  'issue.credential_required': {
    en: 'Name the reviewer before publishing',
    ko: '발행하려면 감수자를 입력해 주세요',
  },
  'issue.genes_need_disease': {
    en: 'Gene scores need a disease',
    ko: '유전자 점수를 보여 주려면 질환을 골라 주세요',
  },
  'error.disease_decided': {
    en: 'Another editor has already decided about this disease.',
    ko: '다른 편집자가 이미 정리한 질환이에요.',
  },
  'error.starter_disease': {
    en: 'This disease comes with the app, so it has to stay. Merge the other one into it.',
    ko: '기본 목록에 있는 질환이라 없앨 수 없어요. 다른 쪽을 이 질환에 합쳐 주세요.',
  },
  'issue.disease_exists': {
    en: 'Another disease in the catalogue has this',
    ko: '목록의 다른 질환이 이미 쓰고 있어요',
  },
  'issue.own_subtype': {
    en: 'A disease cannot be a subtype of itself or of its subtypes',
    ko: '자기 자신이나 세부 유형은 상위 질환이 될 수 없어요',
  },
  'issue.orpha_code': { en: 'Enter a number such as 324', ko: '324처럼 숫자로 입력해 주세요' },
  'issue.mondo_id': {
    en: 'Enter an id such as MONDO:0010526',
    ko: 'MONDO:0010526처럼 입력해 주세요',
  },
  'issue.unknown_country': {
    en: 'Choose countries from the list',
    ko: '목록에서 국가를 골라 주세요',
  },
  'issue.trial_gone': {
    en: 'A linked trial no longer exists. Remove it',
    ko: '연결한 임상시험 중 없어진 것이 있어요. 빼 주세요',
  },
  'issue.one_language': {
    en: 'Write this in at least one language',
    ko: '한 언어 이상으로 써 주세요',
  },
  'issue.source_date': {
    en: 'Write a real date with the year first, such as 2027.01.06',
    ko: '2027.01.06처럼 연도부터, 실제 있는 날짜로 써 주세요',
  },
});
