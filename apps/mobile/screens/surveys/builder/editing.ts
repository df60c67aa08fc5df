// Changes to the builder's list of questions, which keep each show-if in step.
import { choicesOf, hasOptions, takesUnit } from '@rare/core/contract/survey-questions';
import type { Choice, Question } from '@rare/core/contract/survey-questions';
import { newId } from '../../../lib/ids';

export const blankOption = (): Choice => ({ id: newId(), label: '' });

export function blankQuestion(): Question {
  const options = [blankOption(), blankOption()];
  const unset = { lowLabel: null, highLabel: null, showIf: null };
  return { id: newId(), type: 'single', title: '', required: true, options, ...unset };
}

/** The form keeps options, scale ends and units across a change of type, so that nothing typed is lost. */
export function questionToSend({ unit, fromRecords, ...question }: Question): Question {
  const scale = question.type === 'scale';
  const ownUnit = takesUnit({ ...question, fromRecords }) ? unit : null;
  return {
    ...question,
    ...(question.type === 'number' && { unit: ownUnit, fromRecords }),
    options: hasOptions(question.type) ? question.options : [],
    lowLabel: scale ? question.lowLabel : null,
    highLabel: scale ? question.highLabel : null,
  };
}

export function withChanged(questions: Question[], changed: Question): Question[] {
  const known = choicesOf(changed).map(({ id }) => id);
  return questions.map((question) => {
    const { id, showIf } = question;
    if (id === changed.id) return changed;
    if (showIf?.questionId !== changed.id) return question;
    const anyOf = showIf.anyOf.filter((choice) => known.includes(choice));
    return { ...question, showIf: { ...showIf, anyOf } };
  });
}

export function withoutQuestion(questions: Question[], id: string): Question[] {
  return questions
    .filter((question) => question.id !== id)
    .map((question) =>
      question.showIf?.questionId === id ? { ...question, showIf: null } : question,
    );
}

export function withInserted(questions: Question[], at: number, added: Question): Question[] {
  return [...questions.slice(0, at), added, ...questions.slice(at)];
}

/** Undoes a removal, keeping whatever else has been edited since `before`. */
export function withRestored(questions: Question[], before: Question[], id: string): Question[] {
  const at = before.findIndex((question) => question.id === id);
  const removed = before[at];
  if (!removed) return questions;
  const relinked = questions.map((question) => {
    const showIf = before.find((old) => old.id === question.id)?.showIf;
    return showIf?.questionId === id ? { ...question, showIf } : question;
  });
  return withInserted(relinked, at, removed);
}

/** Undefined at either end, and where a question would come before the one that it depends on. */
export function withMoved(questions: Question[], at: number, by: -1 | 1): Question[] | undefined {
  const top = Math.min(at, at + by);
  const upper = questions[top];
  const lower = questions[top + 1];
  if (!upper || !lower || lower.showIf?.questionId === upper.id) return undefined;
  return [...questions.slice(0, top), lower, upper, ...questions.slice(top + 2)];
}
