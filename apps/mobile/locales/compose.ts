import { defineText } from '../lib/i18n/text';

export const composeText = defineText('compose', {
  'new.question': { en: 'Ask a question', ko: '질문하기' },
  'new.peer': { en: 'Share your experience', ko: '이야기 나누기' },
  editPost: { en: 'Edit post', ko: '글 수정' },
  title: { en: 'Title', ko: '제목' },
  titleExample: { en: 'Your question in one line', ko: '궁금한 점을 한 줄로 적어 주세요' },
  'body.question': { en: 'Details', ko: '내용' },
  'body.peer': { en: 'Your post', ko: '내용' },
  'example.question': {
    en: 'What is happening, and what have you tried?',
    ko: '어떤 상황인지, 무엇을 해 봤는지 알려 주세요',
  },
  'example.peer': {
    en: 'What has helped, or what has been hard?',
    ko: '도움이 된 일이나 힘들었던 일을 들려주세요',
  },
  similar: { en: 'Others have asked', ko: '비슷한 질문이 있어요' },
  badge: { en: 'Badge beside your nickname', ko: '닉네임 옆 배지' },
  noBadge: { en: 'No badge', ko: '배지 없음' },
  toSharedBoard: {
    en: 'Also show on the welfare and career board',
    ko: '복지·직장 게시판에도 올리기',
  },
  sharedBoardShows: {
    en: 'Members of every disease read it there, with the name of your disease.',
    ko: '다른 질환의 회원들에게도 내 질환 이름과 함께 보여요.',
  },
  aboutMe: { en: 'About you', ko: '소개 글' },
  aboutMeExample: {
    en: 'A few words, with no real name or contact details',
    ko: '실명과 연락처는 빼고 짧게 적어 주세요',
  },
  showIntroduction: { en: 'Show my introduction and posts', ko: '내 소개와 글 목록 공개' },
  showingReveals: {
    en: 'Members who tap your nickname see this and a list of all your posts, which tells them your diseases. Nobody can message you.',
    ko: '닉네임을 누른 회원에게 소개와 내가 쓴 글 전체가 보여서, 내 질환을 알 수 있어요. 쪽지는 오지 않아요.',
  },
  introductionHidden: {
    en: 'Members reported your introduction. It is hidden until an editor has looked at it.',
    ko: '신고가 접수된 소개예요. 편집자가 확인할 때까지 다른 회원에게 보이지 않아요.',
  },
  publish: { en: 'Post', ko: '올리기' },
  published: { en: 'Posted', ko: '글을 올렸어요' },
  audience: {
    en: 'Every signed-in member can read this. It is shown as personal experience.',
    ko: '로그인한 모든 회원이 볼 수 있고, 개인의 경험으로 표시돼요.',
  },

  'found.phone': { en: 'This looks like a phone number', ko: '전화번호가 있는 것 같아요' },
  'found.resident': {
    en: 'This looks like a resident registration number',
    ko: '주민등록번호가 있는 것 같아요',
  },
  foundBody: {
    en: 'Every member will be able to read it. Cancel to take it out.',
    ko: '모든 회원이 볼 수 있어요. 지우려면 취소를 눌러 주세요.',
  },
  postAnyway: { en: 'Post anyway', ko: '그대로 올리기' },
});
