import { defineText } from '../lib/i18n/text';

export const recordPhotoText = defineText('recordPhotos', {
  title: { en: 'Photos', ko: '사진' },
  onlyYou: { en: 'Only you', ko: '나만 보기' },
  'hint.visit': {
    en: 'Keep a prescription or a result sheet with this visit.',
    ko: '처방전이나 검사 결과지를 이 진료와 함께 보관해요.',
  },
  'hint.symptomEntry': {
    en: 'Keep a photo of a rash or swelling, to show at a visit.',
    ko: '발진이나 부기를 찍어 두면 진료 때 보여 줄 수 있어요.',
  },
  'hint.medication': {
    en: 'Keep the prescription or the label with this medicine.',
    ko: '처방전이나 약 봉투를 이 약과 함께 보관해요.',
  },
  'hint.measurement': {
    en: 'Keep the result sheet with this value.',
    ko: '검사 결과지를 이 수치와 함께 보관해요.',
  },
  noLocation: { en: 'Location data is removed.', ko: '위치 정보는 지워져요.' },
  add: { en: 'Add a photo', ko: '사진 추가' },
  take: { en: 'Take a photo', ko: '사진 찍기' },
  choose: { en: 'Choose photos', ko: '사진 고르기' },
  addedOn: { en: 'Added {{date}}', ko: '{{date}}에 추가' },
  full: {
    en: 'A record holds {{most}} photos at most.',
    ko: '기록 하나에 사진은 {{most}}장까지 넣을 수 있어요.',
  },
  noCamera: {
    en: 'The camera could not be opened. Allow it in the device’s settings, or choose a photo.',
    ko: '카메라를 열 수 없어요. 기기 설정에서 허용하거나 사진을 골라 주세요.',
  },
  notAdded: {
    en: '{{count}} photos were not added. {{reason}}',
    enOne: '1 photo was not added. {{reason}}',
    ko: '사진 {{count}}장을 넣지 못했어요. {{reason}}',
  },
  unsent: {
    en: '{{count}} photos are on this device only, until they have been sent.',
    enOne: '1 photo is on this device only, until it has been sent.',
    ko: '사진 {{count}}장은 아직 이 기기에만 있어요. 연결되면 자동으로 보내요.',
  },
  refused: {
    en: 'Kept on this device only. {{reason}}',
    ko: '이 기기에만 보관 중이에요. {{reason}}',
  },
  elsewhere: { en: 'Still on another device', ko: '아직 다른 기기에 있어요' },
  reduced: {
    en: 'A smaller copy, until the full photo can be loaded',
    ko: '원본을 불러올 때까지 작은 사진을 보여 드려요',
  },
  exportedWithout: {
    en: 'Exported without {{count}} photos, which are not on this device and could not be fetched.',
    enOne: 'Exported without 1 photo, which is not on this device and could not be fetched.',
    ko: '이 기기에 없는 사진 {{count}}장은 받아 오지 못해 빼고 내보냈어요.',
  },
  notImported: {
    en: 'Some photos were left out: they are damaged in the file, or this device has no room for them.',
    ko: '파일이 손상됐거나 기기 저장 공간이 부족해 일부 사진은 가져오지 못했어요.',
  },
  remove: { en: 'Delete this photo', ko: '이 사진 삭제' },
});
