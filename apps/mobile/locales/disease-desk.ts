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
  doubts: { en: 'Possible duplicates', ko: '중복 의심 질환' },
  doubtsCaption: {
    en: 'Imported diseases that resemble another',
    ko: '가져온 질환 중 다른 질환과 비슷한 것',
  },
  doubtsIntro: {
    en: 'Until you link them, members with these diseases do not see the other one’s community or news. Many only look alike, so check each first.',
    ko: '연결하기 전에는 이 질환의 회원이 비슷한 질환의 커뮤니티와 뉴스를 볼 수 없어요. 비슷해 보여도 다른 질환이 많으니 먼저 확인해 주세요.',
  },
  noDoubts: { en: 'Nothing to check', ko: '확인할 질환이 없어요' },
  noDoubtsBody: {
    en: 'After you import KDCA’s list, diseases that resemble another appear here.',
    ko: '질병관리청 목록을 가져오면 다른 질환과 비슷한 질환이 여기에 모여요.',
  },
  'reason.name': { en: 'Shares a name with', ko: '이름이 같은 질환' },
  'reason.part': { en: 'Its name contains', ko: '이름에 들어 있는 질환' },
  'reason.code': { en: 'Shares a KCD code with', ko: 'KCD 코드가 같은 질환' },
  subtype: { en: 'Make it a subtype', ko: '세부 유형으로 연결' },
  merge: { en: 'Merge', ko: '합치기' },
  apart: { en: 'Keep apart', ko: '따로 두기' },
  'done.subtype': { en: 'Linked as a subtype', ko: '세부 유형으로 연결했어요' },
  'done.merge': { en: 'Merged', ko: '합쳤어요' },
  'done.apart': { en: 'Kept apart', ko: '따로 두었어요' },
  mergeQuestion: { en: 'Merge into “{{kept}}”?', ko: '‘{{kept}}’에 합칠까요?' },
  mergeBody: {
    en: '“{{name}}” leaves the catalogue. Its members, posts, news, trials and associations move, and its name finds the other disease. This cannot be undone.',
    ko: '‘{{name}}’ 항목은 없어지고 회원, 글, 뉴스, 임상시험, 환우회가 옮겨져요. 이 이름으로도 계속 검색할 수 있어요. 되돌릴 수 없어요.',
  },
  genes: { en: 'Main genes', ko: '주요 유전자' },
});
