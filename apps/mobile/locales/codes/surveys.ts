import { defineCodes } from '../../lib/i18n/text';

export const surveyCodes = defineCodes({
  'error.questions_frozen': {
    en: 'Someone has answered, so the questions can no longer change.',
    ko: '이미 응답이 있어서 질문은 고칠 수 없어요.',
  },
  'error.results_not_published': {
    en: 'The managers have not published these results.',
    ko: '운영자가 아직 결과를 공개하지 않았어요.',
  },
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
  'issue.no_questions': { en: 'Add at least one question', ko: '질문을 하나 이상 추가해 주세요' },
  'issue.closes_before_opening': {
    en: 'The survey must close after it opens',
    ko: '마감은 시작보다 뒤여야 해요',
  },
  'issue.already_open': {
    en: 'The survey has opened, so this cannot change',
    ko: '이미 시작한 설문이라 바꿀 수 없어요',
  },
  'issue.same_option': { en: 'This option is there twice', ko: '같은 보기가 이미 있어요' },
  'issue.choose_answers': {
    en: 'Choose the answers that show this question',
    ko: '어떤 답일 때 보여 줄지 골라 주세요',
  },
  'issue.show_if_not_earlier': {
    en: 'It can depend only on an earlier choice or scale question',
    ko: '앞에 있는 선택형·척도 질문에만 연결할 수 있어요',
  },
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
  'issue.closing_passed': {
    en: 'The closing time has passed. Set a later one',
    ko: '마감 시각이 이미 지났어요. 마감을 더 뒤로 바꿔 주세요',
  },
  'error.terms_frozen': {
    en: 'Someone has answered, so who receives the results and why can no longer change.',
    ko: '이미 응답이 있어서 결과를 받는 곳과 목적은 바꿀 수 없어요.',
  },
  'error.terms_changed': {
    en: 'The managers have changed who receives the results, or why. Read it and agree again.',
    ko: '운영자가 결과를 받는 곳이나 목적을 바꿨어요. 읽어 보고 다시 동의해 주세요.',
  },
  'issue.terms_frozen': {
    en: 'Members have agreed to this, so it cannot change',
    ko: '회원이 동의한 내용이라 바꿀 수 없어요',
  },
  'issue.agree_to_terms': { en: 'Agree to this to submit', ko: '동의해야 제출할 수 있어요' },
});
