import { defineText } from '../lib/i18n/text';

export const surveysText = defineText('surveys', {
  survey: { en: 'Survey', ko: '설문' },
  opens: { en: 'Opens', ko: '시작' },
  closes: { en: 'Closes', ko: '마감' },
  whoSees: { en: 'Who sees what', ko: '누가 무엇을 보나요' },
  whoSeesBody: {
    en: 'Managers see totals only, for 5 or more people at a time. They cannot see your answers or whether you answered. Of written answers they see just the words that 5 or more people used.',
    ko: '운영자는 5명 이상을 묶은 집계만 봐요. 내 응답 내용이나 응답 여부는 알 수 없어요. 직접 쓴 답은 5명 이상이 함께 쓴 단어만 보여요.',
  },
  whoSeesAfter: {
    en: 'You answer once. If you leave or delete your account, your choices stay in the totals.',
    ko: '한 번만 응답할 수 있어요. 탈퇴해도 고른 답은 집계에 남아요.',
  },
  answer: { en: 'Answer', ko: '응답하기' },
  thanks: { en: 'Thank you. Your answers are in.', ko: '응답을 제출했어요. 고마워요.' },
  myAnswers: { en: 'My answers', ko: '내 응답' },
  sentOn: {
    en: 'Sent {{date}}. Only you can read these.',
    ko: '{{date}}에 제출했어요. 나만 볼 수 있어요.',
  },
  results: { en: 'See results', ko: '결과 보기' },
  progress: { en: 'Question {{at}} of {{count}}', ko: '질문 {{at}} / {{count}}' },
  optional: { en: 'Optional', ko: '선택 질문' },
  chooseAll: { en: 'Choose all that apply', ko: '해당하는 것을 모두 골라 주세요' },
  textHint: {
    en: 'Leave out names and anything else that points to a person.',
    ko: '이름처럼 누군지 알 수 있는 내용은 쓰지 마세요.',
  },
  clearAnswer: { en: 'Clear my answer', ko: '선택 지우기' },
  previous: { en: 'Previous', ko: '이전' },
  skip: { en: 'Skip', ko: '건너뛰기' },
  review: { en: 'Review', ko: '응답 확인' },
  reviewHint: {
    en: 'Check your answers. They cannot be changed once sent.',
    ko: '제출하면 고칠 수 없으니 한 번 더 확인해 주세요.',
  },
  skipped: { en: 'Not answered', ko: '응답하지 않음' },
  submit: { en: 'Submit', ko: '제출하기' },
  manage: { en: 'Manage', ko: '설문 관리' },
  edit: { en: 'Edit survey', ko: '설문 수정' },
  duplicate: { en: 'Duplicate', ko: '복제하기' },
  nextRound: { en: 'Repeat as a new round', ko: '다음 회차 만들기' },
  nextRoundHint: {
    en: 'Unchanged questions show a trend across rounds.',
    ko: '그대로 둔 질문은 회차별 추이를 볼 수 있어요.',
  },
  draftHint: { en: 'Only managers can see this draft.', ko: '초안은 운영자만 볼 수 있어요.' },
  publish: { en: 'Publish', ko: '설문 게시' },
  'publish.body': {
    en: 'It opens at its opening time, and members are notified then. Questions cannot change after the first response.',
    ko: '시작 시각이 되면 설문이 열리고 회원에게 알림이 가요. 첫 응답 뒤에는 질문을 고칠 수 없어요.',
  },
  'publish.done': { en: 'Published', ko: '게시했어요' },
  remind: { en: 'Send a reminder', ko: '응답 요청 보내기' },
  'remind.body': {
    en: 'It goes to members who have not answered. You are not told who or how many. You can send one a day.',
    ko: '아직 응답하지 않은 회원에게만 가요. 누구인지, 몇 명인지는 알 수 없어요. 하루에 한 번 보낼 수 있어요.',
  },
  'remind.done': { en: 'Reminder sent', ko: '응답 요청을 보냈어요' },
  lastReminded: { en: 'Last sent: {{when}}', ko: '최근 발송: {{when}}' },
  close: { en: 'Close now', ko: '지금 마감' },
  'close.body': {
    en: 'Closing is final: the survey cannot be opened again.',
    ko: '마감하면 다시 열 수 없어요.',
  },
  'close.done': { en: 'Survey closed', ko: '마감했어요' },
  publishResults: { en: 'Publish results to members', ko: '회원에게 결과 공개' },
  'publishResults.body': {
    en: 'Members are notified, and see the same totals as you. This cannot be undone.',
    ko: '회원에게 알림이 가고, 운영자와 같은 집계를 보게 돼요. 되돌릴 수 없어요.',
  },
  'publishResults.done': { en: 'Results published', ko: '결과를 공개했어요' },
  deleteTitle: { en: 'Delete this survey?', ko: '설문을 삭제할까요?' },
  'issue.answer_required': { en: 'Answer this question to go on', ko: '이 질문에 답해 주세요' },
  'issue.unknown_option': {
    en: 'That option is not in the question. Choose again',
    ko: '질문에 없는 보기예요. 다시 골라 주세요',
  },
  'issue.not_asked': {
    en: 'The questions have changed. Check your answers',
    ko: '질문이 바뀌었어요. 응답을 다시 확인해 주세요',
  },
  'issue.no_answers': { en: 'Answer at least one question', ko: '하나 이상의 질문에 답해 주세요' },
  'error.already_answered': {
    en: 'You have already answered this survey.',
    ko: '이미 응답한 설문이에요.',
  },
  'error.questions_changed': {
    en: 'The managers have changed the questions. Check your answers, then submit again.',
    ko: '운영자가 질문을 바꿨어요. 답변을 확인한 뒤 다시 제출해 주세요.',
  },
  'error.survey_not_open': {
    en: 'This survey has not opened yet.',
    ko: '아직 시작하지 않은 설문이에요.',
  },
  'error.survey_closed': { en: 'This survey has closed.', ko: '마감된 설문이에요.' },
  'error.survey_not_closed': { en: 'Close the survey first.', ko: '먼저 설문을 마감해 주세요.' },
  'error.survey_has_responses': {
    en: 'A survey with responses cannot be deleted.',
    ko: '응답이 있는 설문은 삭제할 수 없어요.',
  },
  'error.reminded_recently': {
    en: 'A reminder went out within the last day.',
    ko: '응답 요청은 하루에 한 번만 보낼 수 있어요.',
  },
});
