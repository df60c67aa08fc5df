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
  registryId: { en: 'Registry id', ko: '등록 번호' },
  title: { en: 'Title', ko: '제목' },
  countries: { en: 'Countries', ko: '국가' },
  addCountry: { en: 'Add a country', ko: '국가 추가' },
  sitesIn: { en: 'Sites in {{country}}', ko: '{{country}} 실시 기관' },
  oneALine: { en: 'One on each line.', ko: '한 줄에 하나씩 적어 주세요.' },
  sourceLink: { en: 'Link to the source', ko: '원문 링크' },
});
