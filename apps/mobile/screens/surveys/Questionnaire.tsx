import { hasChoices } from '@rare/core/contract/survey-questions';
import type { Answer, Answers, Question } from '@rare/core/contract/survey-questions';
import { askedQuestions, checkAnswer, isAnswered } from '@rare/core/rules/surveys/survey-answers';
import { useState, type ReactElement, type ReactNode } from 'react';
import { dotted } from '../../lib/i18n/format';
import { useWordIssue } from '../../lib/i18n/problems';
import { useText } from '../../lib/i18n/text';
import { SPACE } from '../../lib/theme/tokens';
import { commonText } from '../../locales/common';
import { surveysText } from '../../locales/surveys';
import { Button } from '../common/basics/Button';
import { Meter } from '../common/basics/Card';
import { LinkedText } from '../common/basics/LinkedText';
import { Column, Inline } from '../common/basics/layout';
import { columnStyle, ScreenFrame } from '../frames/Screen';
import { Scroll } from '../common/forms/Scroll';
import { Text } from '../common/basics/Text';
import { useStepBack } from '../frames/use-step-back';
import { AnswerInput } from './AnswerInput';
import { AnswerList } from './AnswerList';

export interface Progress {
  answers: Answers;
  /** Among the questions that are asked. One past the last is the review. */
  step: number;
}

interface Props {
  title: string;
  questions: Question[];
  progress: Progress;
  onProgress(change: Partial<Progress>): void;
  errorOf?(question: Question): string | undefined;
  /** What is agreed to by sending, after the answers in the review. */
  terms?: ReactNode;
  /** What ends it, under the review. */
  finish: ReactNode;
  onBack?(): void;
  /** A note above the question. */
  children?: ReactNode;
}

/** One question at a time, then a review: for members, and for the builder's preview. */
export function Questionnaire(props: Props): ReactElement {
  const wordIssue = useWordIssue();
  const { title, questions, progress, onProgress, errorOf, terms, finish, onBack, children } =
    props;
  const t = useText(surveysText);
  const common = useText(commonText);
  const [issue, setIssue] = useState<string>();
  const { answers } = progress;
  const asked = askedQuestions(questions, answers);
  const step = Math.min(progress.step, asked.length);
  const question = asked[step];
  const answer = (question && answers[question.id]) ?? null;
  const where = question ? t('progress', { at: step + 1, count: asked.length }) : t('review');

  const goTo = (next: number): void => {
    setIssue(undefined);
    onProgress({ step: next });
  };
  useStepBack(step > 0 ? () => goTo(step - 1) : undefined);
  const forward = (current: Question): void => {
    const checked = checkAnswer(current, answer);
    if (checked.issue) setIssue(checked.issue);
    else goTo(step + 1);
  };
  const setAnswer = (current: Question, value: Answer): void => {
    setIssue(undefined);
    const movesOn = current.type === 'single' && value !== null;
    onProgress({ answers: { ...answers, [current.id]: value }, step: movesOn ? step + 1 : step });
  };

  const skips = !question?.required && !isAnswered(answer);
  const footer = question ? (
    <Inline wrap>
      {step > 0 && (
        <Button grow kind="outline" label={t('previous')} onPress={() => goTo(step - 1)} />
      )}
      <Button grow label={skips ? t('skip') : common('next')} onPress={() => forward(question)} />
    </Inline>
  ) : (
    finish
  );

  return (
    <ScreenFrame title={t('survey')} footer={footer} onBack={onBack}>
      {/* It outlasts each step, so that a screen reader announces the next one. */}
      <Column gap="xs" style={[columnStyle(), { paddingBottom: SPACE.md }]}>
        <Text variant="caption" aria-live="polite">
          {dotted(where, question?.required === false && t('optional'))}
        </Text>
        <Meter share={step / asked.length} label={where} />
      </Column>
      {/* The key starts each step at the top, while Next keeps the keyboard's focus. */}
      <Scroll key={step} contentStyle={[columnStyle(), { gap: SPACE.md, paddingBottom: SPACE.xl }]}>
        {children}
        <Text variant="caption" bold numberOfLines={2}>
          {title}
        </Text>
        {question ? (
          <>
            <LinkedText variant="section">{question.title}</LinkedText>
            {question.type === 'multiple' && <Text variant="caption">{t('chooseAll')}</Text>}
            {question.type === 'single' && <Text variant="caption">{t('movesOn')}</Text>}
            <AnswerInput
              question={question}
              value={answer}
              onChange={(value) => setAnswer(question, value)}
              error={issue && wordIssue(issue)}
            />
            {!question.required &&
              (hasChoices(question.type) || question.type === 'date') &&
              isAnswered(answer) && (
                <Button
                  kind="plain"
                  label={t('clearAnswer')}
                  onPress={() => setAnswer(question, null)}
                />
              )}
          </>
        ) : (
          <>
            <Text>{t('reviewHint')}</Text>
            <AnswerList {...{ questions, answers, errorOf }} onChange={goTo} />
            {terms}
          </>
        )}
      </Scroll>
    </ScreenFrame>
  );
}
