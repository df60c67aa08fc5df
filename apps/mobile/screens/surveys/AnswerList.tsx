import { choicesOf, SCALE_POINTS } from '@rare/core/contract/survey-questions';
import type { Answer, Answers, Question } from '@rare/core/contract/survey-questions';
import { askedQuestions, chosenIn } from '@rare/core/rules/surveys/survey-answers';
import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { surveysText } from '../../locales/surveys';
import { FieldError } from '../common/forms/Field';
import { Row, Rows } from '../common/basics/Row';

function inWords(question: Question, answer: Answer | undefined): string {
  const chosen = chosenIn(answer);
  if (question.type === 'text') return chosen.join('');
  const labels = choicesOf(question).flatMap(({ id, label }) => (chosen.includes(id) ? label : []));
  const words = labels.join(', ');
  return question.type === 'scale' ? words.replace(/^\d/, `$& / ${SCALE_POINTS.length}`) : words;
}

interface Props {
  questions: Question[];
  answers: Answers;
  errorOf?(question: Question): string | undefined;
  onChange?(step: number): void;
}

/** Each question that was asked, with its answer. */
export function AnswerList({ questions, answers, errorOf, onChange }: Props): ReactElement {
  const t = useText(surveysText);
  return (
    <Rows>
      {askedQuestions(questions, answers).map((question, step) => (
        <Row
          key={question.id}
          title={question.title}
          caption={inWords(question, answers[question.id]) || t('skipped')}
          marks={<FieldError error={errorOf?.(question)} />}
          onPress={onChange && (() => onChange(step))}
        />
      ))}
    </Rows>
  );
}
