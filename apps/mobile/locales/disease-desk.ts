import { defineText } from '../lib/i18n/text';

export const diseaseDeskText = defineText('diseaseDesk', {
  desk: { en: 'Disease catalogue', ko: '질환 목록' },
  newDisease: { en: 'Add a disease', ko: '질환 추가' },
  editDisease: { en: 'Edit disease', ko: '질환 수정' },
  importList: { en: 'Import a list', ko: '목록 가져오기' },
  noMatch: { en: 'No disease matches', ko: '찾는 질환이 없어요' },
  noMatchBody: {
    en: 'Try its English name or its code before adding it.',
    ko: '추가하기 전에 영문명이나 코드로도 찾아보세요.',
  },
  nameKo: { en: 'Korean name', ko: '한글 이름' },
  nameEn: { en: 'English name', ko: '영문 이름' },
  nameHint: { en: 'The name that patients use.', ko: '환우들이 흔히 쓰는 이름을 적어 주세요.' },
  aliases: { en: 'Aliases', ko: '다른 이름' },
  aliasesHint: {
    en: 'One to a line. They find the disease and link trials to it, so leave out abbreviations that can mean something else.',
    ko: '한 줄에 하나씩 적어요. 검색과 임상시험 연결에 쓰이니, 다른 뜻이 있는 약어는 빼 주세요.',
  },
  synonyms: { en: 'From imported lists: {{names}}', ko: '가져온 목록의 이름: {{names}}' },
  parent: { en: 'A subtype of', ko: '상위 질환' },
  parentHint: {
    en: 'A disease and its subtypes share community, news, associations and trials.',
    ko: '상위 질환과 세부 유형은 커뮤니티, 뉴스, 환우회, 임상시험을 함께 봐요.',
  },
  orphaCode: { en: 'ORPHA code', ko: 'ORPHA 코드' },
  mondoId: { en: 'MONDO id', ko: 'MONDO ID' },
  genes: { en: 'Main genes', ko: '주요 유전자' },
});
