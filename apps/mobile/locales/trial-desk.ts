import { defineText } from '../lib/i18n/text';

export const trialDeskText = defineText('trialDesk', {
  add: { en: 'Add a trial', ko: '임상시험 등록' },
  edit: { en: 'Edit trial', ko: '임상시험 수정' },
  import: { en: 'Import a file', ko: '파일 가져오기' },
  unlinked: { en: 'Unlinked conditions', ko: '연결 안 된 질환명' },
  unlinkedBody: {
    en: 'Trials list these conditions, which name no disease of the catalogue. Linking one also holds for later imports.',
    ko: '임상시험에 적혀 있지만 질환 목록에서 찾지 못한 이름이에요. 한 번 연결하면 다음 가져오기에도 적용돼요.',
  },
  searchConditions: { en: 'Search conditions', ko: '질환명 검색' },
  noneUnlinked: { en: 'No unlinked conditions', ko: '연결 안 된 질환명이 없어요' },
  trialCount: { en: '{{count}} trials', enOne: '1 trial', ko: '임상시험 {{count}}건' },
  linkQuestion: {
    en: 'Link “{{name}}” to {{disease}}?',
    ko: '‘{{name}}’ → {{disease}}, 연결할까요?',
  },
  link: { en: 'Link', ko: '연결' },
  linked: { en: 'Linked', ko: '연결했어요' },
  links: { en: 'Linked conditions', ko: '연결한 질환명' },
  linksBody: {
    en: 'Editors linked these by hand. Choose one to remove its link.',
    ko: '편집자가 직접 연결한 이름이에요. 누르면 연결을 해제할 수 있어요.',
  },
  noLinks: { en: 'No linked conditions', ko: '연결한 질환명이 없어요' },
  unlinkQuestion: {
    en: 'Unlink “{{name}}” from {{disease}}?',
    ko: '‘{{name}}’ → {{disease}}, 연결을 해제할까요?',
  },
  unlinkBody: {
    en: 'Its trials leave that disease, unless another condition or an editor put them there.',
    ko: '이 이름 때문에 연결된 임상시험이 해당 질환에서 빠져요. 편집자가 질환을 직접 고른 임상시험은 그대로예요.',
  },
  unlink: { en: 'Unlink', ko: '연결 해제' },
  wasUnlinked: { en: 'Link removed', ko: '연결을 해제했어요' },
  deleteTitle: { en: 'Delete this trial?', ko: '이 임상시험을 삭제할까요?' },
  deleteBody: {
    en: 'Members’ follows and alerts go with it. Importing a file that holds it adds it again.',
    ko: '회원의 관심 등록과 알림도 함께 삭제돼요. 이 임상시험이 든 파일을 가져오면 다시 등록돼요.',
  },
  registryId: { en: 'Registry id', ko: '등록 번호' },
  title: { en: 'Title', ko: '제목' },
  countries: { en: 'Countries', ko: '국가' },
  addCountry: { en: 'Add a country', ko: '국가 추가' },
  sitesIn: { en: 'Sites in {{country}}', ko: '{{country}} 실시 기관' },
  oneALine: { en: 'One on each line.', ko: '한 줄에 하나씩 적어 주세요.' },
  sourceLink: { en: 'Link to the source', ko: '원문 링크' },
});
