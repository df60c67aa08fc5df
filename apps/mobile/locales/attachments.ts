import { defineText } from '../lib/i18n/text';

export const attachmentsText = defineText('attachments', {
  photos: { en: 'Photos', ko: '사진' },
  files: { en: 'Photos and PDFs', ko: '사진과 PDF' },
  addPhotos: { en: 'Add photos', ko: '사진 추가' },
  addPdf: { en: 'Add a PDF', ko: 'PDF 추가' },
  photoRules: {
    en: 'Up to {{most}}, of 10 MB each. Location data is removed. Cover any names and hospital numbers.',
    ko: '10MB 이하로 {{most}}장까지 올릴 수 있어요. 위치 정보는 지워져요. 이름과 환자 번호는 가려 주세요.',
  },
  fileRules: {
    en: 'Up to {{most}}, of 10 MB each. Location data is removed from photos.',
    ko: '10MB 이하로 {{most}}개까지 올릴 수 있어요. 사진의 위치 정보는 지워져요.',
  },
  describe: { en: 'Description of photo {{number}}', ko: '사진 {{number}} 설명' },
  describeExample: { en: 'Describe it (optional)', ko: '사진 설명 (선택)' },
  removePhoto: { en: 'Remove photo {{number}}', ko: '사진 {{number}} 빼기' },
  removePdf: { en: 'Remove {{name}}', ko: '{{name}} 빼기' },
  uploading: { en: 'Uploading, {{percent}}', ko: '올리는 중 {{percent}}' },
  'tooLarge.photo': { en: 'This photo is over 10 MB.', ko: '10MB가 넘는 사진이에요.' },
  'tooLarge.pdf': { en: 'This PDF is over 10 MB.', ko: '10MB가 넘는 PDF예요.' },
  tooMany: { en: 'There is room for {{most}} at most', ko: '{{most}}개까지 올릴 수 있어요' },
  pickFailed: {
    en: 'That could not be opened as a photo. Choose a JPEG or PNG.',
    ko: '사진으로 열 수 없는 파일이에요. JPEG나 PNG를 골라 주세요.',
  },
  'waiting.photo': { en: 'Photos are still uploading.', ko: '사진을 올리고 있어요.' },
  'waiting.pdf': { en: 'A PDF is still uploading.', ko: 'PDF를 올리고 있어요.' },
  'failed.photo': {
    en: 'A photo was not uploaded. Retry or remove it to go on.',
    ko: '올리지 못한 사진이 있어요. 다시 시도하거나 빼 주세요.',
  },
  'failed.pdf': {
    en: 'A PDF was not uploaded. Retry or remove it to go on.',
    ko: '올리지 못한 PDF가 있어요. 다시 시도하거나 빼 주세요.',
  },

  photo: { en: 'Photo {{number}} of {{count}}', ko: '사진 {{number}}/{{count}}' },
  photoFailed: { en: 'Photo not loaded', ko: '사진을 불러오지 못했어요' },
  previousPhoto: { en: 'Previous photo', ko: '이전 사진' },
  nextPhoto: { en: 'Next photo', ko: '다음 사진' },
  zoom: { en: 'Zoom in', ko: '확대' },
  pdfSize: { en: 'PDF, {{megabytes}} MB', ko: 'PDF, {{megabytes}}MB' },
});
