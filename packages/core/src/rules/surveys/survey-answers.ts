import * as z from 'zod';
import type { FieldIssues } from '../../contract/errors';
import { day, text } from '../../contract/fields';
import { choicesOf, hasChoices } from '../../contract/survey-questions';
import { FIGURE_DAYS, MAX_ANSWER_LENGTH, MAX_NUMBER } from '../../contract/survey-questions';
import type { Answer, Answers, Question } from '../../contract/survey-questions';
import { check, type Checked } from '../../contract/validate';
import { readNumber } from '../text/numbers';
import { isBlank } from '../text/text';

const LONGEST_NUMBER = 40;

const writtenAnswer = text(MAX_ANSWER_LENGTH);
const anyNumber = z.number().min(-MAX_NUMBER).max(MAX_NUMBER);
const FIGURE_RANGES = {
  symptomCount: z.number().min(0).max(MAX_NUMBER),
  symptomDays: z.number().min(0).max(FIGURE_DAYS),
  adherence: z.number().min(0).max(100),
  measurement: anyNumber,
};

export function isAnswered(answer: Answer | undefined): answer is NonNullable<Answer> {
  if (typeof answer === 'string') return !isBlank(answer);
  return Array.isArray(answer) ? answer.length > 0 : answer != null;
}

/** The ids of the choices in an answer to a choice or scale question. */
export function chosenIn(answer: Answer | undefined): string[] {
  return isAnswered(answer) ? [answer].flat().map(String) : [];
}

/** The questions that these answers lead to. One that depends on a hidden question is hidden. */
export function askedQuestions(questions: Question[], answers: Answers): Question[] {
  const asked: Question[] = [];
  for (const question of questions) {
    const { showIf } = question;
    const shown =
      !showIf ||
      (asked.some(({ id }) => id === showIf.questionId) &&
        chosenIn(answers[showIf.questionId]).some((choice) => showIf.anyOf.includes(choice)));
    if (shown) asked.push(question);
  }
  return asked;
}

function hasShape({ type }: Question, answer: Answer): boolean {
  if (type === 'multiple') return Array.isArray(answer);
  if (type === 'number') return !Array.isArray(answer);
  return typeof answer === (type === 'scale' ? 'number' : 'string');
}

/** A number may still be the text that was typed. */
function checkEntered({ type, fromRecords }: Question, answer: Answer): Checked<Answer> {
  if (type !== 'number') return check(type === 'date' ? day : writtenAnswer, answer);
  const isTyped = typeof answer === 'string' && answer.length <= LONGEST_NUMBER;
  const range = fromRecords ? FIGURE_RANGES[fromRecords.figure] : anyNumber;
  return check(range, isTyped ? readNumber(answer) : answer);
}

/** One answer in the form in which it is kept (null when skipped), or what is wrong with it. */
export function checkAnswer(
  question: Question,
  answer: Answer | undefined,
): { value?: Answer; issue?: string } {
  if (!isAnswered(answer))
    return question.required ? { issue: 'answer_required' } : { value: null };
  if (!hasShape(question, answer)) return { issue: 'invalid' };
  if (!hasChoices(question.type)) {
    const { value, fields } = checkEntered(question, answer);
    return { value, issue: fields?.body };
  }
  const known = choicesOf(question).map(({ id }) => id);
  const chosen = chosenIn(answer);
  if (chosen.some((id) => !known.includes(id))) return { issue: 'unknown_option' };
  return { value: Array.isArray(answer) ? known.filter((id) => chosen.includes(id)) : answer };
}

/** A whole response, checked against its questions. Issues are at `answers.<question id>`. */
export function checkAnswers(questions: Question[], answers: Answers): Checked<Answers> {
  const asked = askedQuestions(questions, answers);
  const kept: Answers = {};
  const fields: FieldIssues = {};
  for (const question of asked) {
    const { value, issue } = checkAnswer(question, answers[question.id]);
    if (issue) fields[`answers.${question.id}`] = issue;
    else if (value != null) kept[question.id] = value;
  }
  const stray = Object.keys(answers).find(
    (id) => isAnswered(answers[id]) && !asked.some((question) => question.id === id),
  );
  if (stray !== undefined) fields[`answers.${stray}`] = 'not_asked';
  if (Object.keys(fields).length > 0) return { fields };
  return Object.keys(kept).length > 0 ? { value: kept } : { fields: { answers: 'no_answers' } };
}

/** A draft without what was answered on a branch that the member has since left. */
export function answersToSend(questions: Question[], draft: Answers): Answers {
  return Object.fromEntries(
    askedQuestions(questions, draft).map(({ id }) => [id, draft[id] ?? null]),
  );
}
