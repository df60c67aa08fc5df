import type { Language } from '@rare/core/contract/fields';
import { choicesOf, hasChoices, SCALE_POINTS } from '@rare/core/contract/survey-questions';
import type { Answer, Answers, Question } from '@rare/core/contract/survey-questions';
import { askedQuestions, checkAnswer, chosenIn } from '@rare/core/rules/surveys/survey-answers';
import { wordAnswerValue } from '@rare/core/rules/surveys/survey-report';
import type { ReactElement } from 'react';
import { FORMATS } from '../../lib/i18n/format';
import { useLanguage, useText } from '../../lib/i18n/text';
import { surveysText } from '../../locales/surveys';
import { FieldError } from '../common/forms/Field';
import { Row, Rows } from '../common/basics/Row';

function inWords(question: Question, answer: Answer | undefined, language: Language): string {
  const chosen = chosenIn(answer);
  const { value } = checkAnswer(question, answer);
  if (question.type === 'number' && value != null)
    return wordAnswerValue(question, +value, language);
  if (question.type === 'date' && value) return FORMATS[language].fullDate(String(value));
  if (!hasChoices(question.type)) return chosen.join('');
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
  const language = useLanguage();
  return (
    <Rows>
      {askedQuestions(questions, answers).map((question, step) => (
        <Row
          key={question.id}
          title={question.title}
          caption={inWords(question, answers[question.id], language) || t('skipped')}
          marks={<FieldError error={errorOf?.(question)} />}
          onPress={onChange && (() => onChange(step))}
        />
      ))}
    </Rows>
  );
}
