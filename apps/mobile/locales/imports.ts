import { defineText } from '../lib/i18n/text';

export const importsText = defineText('imports', {
  'title.diseases': { en: 'Import diseases', ko: '질환 가져오기' },
  'title.medicines': { en: 'Import medicines', ko: '의약품 가져오기' },
  'title.hospitals': { en: 'Import hospitals', ko: '병원 가져오기' },
  'title.trials': { en: 'Import trials', ko: '임상시험 가져오기' },
  'title.news': { en: 'Import news sources', ko: '뉴스 자료 가져오기' },
  'formats.diseases': {
    en: 'A CSV or Excel list, or Orphanet’s or KDCA’s own download.',
    ko: 'CSV·엑셀 목록, 또는 Orphanet이나 질병관리청에서 내려받은 파일을 올려 주세요.',
  },
  'formats.medicines': {
    en: 'A CSV or Excel list, or HIRA’s benefit list.',
    ko: 'CSV·엑셀 목록, 또는 건강보험심사평가원의 약제급여목록을 올려 주세요.',
  },
  'formats.hospitals': {
    en: 'A CSV or Excel list, or the hospital licence register. Closed hospitals are left out.',
    ko: 'CSV·엑셀 목록, 또는 병원 인허가 자료를 올려 주세요. 폐업한 병원은 제외해요.',
  },
  'formats.trials': {
    en: 'A ClinicalTrials.gov download: JSON, CSV or zip.',
    ko: 'ClinicalTrials.gov에서 내려받은 JSON, CSV, zip 파일을 올려 주세요.',
  },
  'formats.news': {
    en: 'A PubMed (.nbib), RIS, RSS or Atom file. Each record becomes a lead in the inbox.',
    ko: 'PubMed(.nbib), RIS, RSS, Atom 파일을 올려 주세요. 항목마다 자료함에 담겨요.',
  },
  howItWorks: {
    en: 'The whole file is checked before anything changes. A dry run only reports what would change.',
    ko: '파일 전체를 검사한 뒤에 반영해요. 미리 확인은 아무것도 바꾸지 않고 결과만 보여 줘요.',
  },
  choose: { en: 'Choose a file', ko: '파일 선택' },
  chooseAnother: { en: 'Choose another file', ko: '다른 파일 선택' },
  dryRun: { en: 'Dry run', ko: '미리 확인' },
  import: { en: 'Import', ko: '가져오기' },
  uploading: {
    en: 'Uploading: {{percent}}. Keep this screen open.',
    ko: '{{percent}} 올렸어요. 화면을 닫지 마세요.',
  },
  reports: { en: 'Reports', ko: '가져오기 결과' },
  checking: { en: 'Checking the file', ko: '파일 검사 중' },
  applying: { en: 'Working', ko: '처리 중' },
  done: { en: 'Imported', ko: '가져오기 완료' },
  dryRunDone: { en: 'Dry run: nothing was changed', ko: '미리 확인: 바뀐 것은 없어요' },
  failed: { en: 'Failed', ko: '실패' },
  interrupted: { en: 'Interrupted', ko: '중단됨' },
  interruptedBody: {
    en: 'The server stopped during this import. Import the file again to finish it.',
    ko: '가져오는 도중 서버가 멈췄어요. 같은 파일을 다시 가져오면 나머지가 반영돼요.',
  },
  nothingChanged: { en: 'Nothing was changed.', ko: '바뀐 것은 없어요.' },
  rowsChecked: { en: '{{total}} rows so far', ko: '지금까지 {{total}}행' },
  progress: { en: '{{done}} of {{total}} rows', ko: '{{total}}행 중 {{done}}행' },
  added: { en: 'Added', ko: '추가' },
  changed: { en: 'Changed', ko: '변경' },
  unchanged: { en: 'Unchanged', ko: '그대로' },
  refused: { en: 'Refused', ko: '제외' },
  showRefused: { en: 'Why rows were refused', ko: '제외한 이유 보기' },
  moreRefused: { en: 'And {{count}} more.', ko: '그 밖에 {{count}}행이 더 있어요.' },
  none: { en: 'No imports yet', ko: '아직 가져온 파일이 없어요' },
});
