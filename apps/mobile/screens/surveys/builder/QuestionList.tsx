import { MAX_QUESTIONS, type Question } from '@rare/core/contract/survey-questions';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { dotted } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { newId } from '../../../lib/ids';
import { toastWithUndo } from '../../../lib/undo';
import { commonText } from '../../../locales/common';
import { surveyBuilderText } from '../../../locales/survey-builder';
import { Button, IconButton } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { FieldError } from '../../common/forms/Field';
import { Inline } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { blankQuestion, withChanged, withInserted, withMoved } from './editing';
import { withoutQuestion, withRestored } from './editing';
import { QuestionEditor } from './QuestionEditor';

interface Props {
  questions: Question[];
  onChange(questions: Question[]): void;
  errorAt(path: string): string | undefined;
}

/** The questions as rows, of which one at a time is open for editing. */
export function QuestionList({ questions, onChange, errorAt }: Props): ReactElement {
  const t = useText(surveyBuilderText);
  const common = useText(commonText);
  const [openId, setOpenId] = useState<string>();
  const latest = useRef(questions);
  useEffect(() => void (latest.current = questions));
  const room = questions.length < MAX_QUESTIONS;

  const add = (at: number, question: Question): void => {
    onChange(withInserted(questions, at, question));
    setOpenId(question.id);
  };
  const remove = (id: string): void => {
    onChange(withoutQuestion(questions, id));
    const undo = (): void => onChange(withRestored(latest.current, questions, id));
    toastWithUndo(t('removed'), undo);
  };
  const moveButton = (at: number, by: -1 | 1): ReactElement => {
    const moved = withMoved(questions, at, by);
    return (
      <IconButton
        bare
        icon={by < 0 ? 'arrow-up' : 'arrow-down'}
        label={t(by < 0 ? 'moveUp' : 'moveDown')}
        disabled={!moved}
        onPress={() => moved && onChange(moved)}
      />
    );
  };

  const editor = (question: Question, at: number): ReactElement => (
    <Card key={question.id}>
      <QuestionEditor
        question={question}
        earlier={questions.slice(0, at)}
        set={(change) => onChange(withChanged(questions, { ...question, ...change }))}
        errorAt={(path) => errorAt(`questions.${at}.${path}`)}
      />
      <Inline spread wrap>
        <Inline gap="none">
          {moveButton(at, -1)}
          {moveButton(at, 1)}
          <IconButton
            bare
            icon="clone"
            label={t('duplicate')}
            disabled={!room}
            onPress={() => add(at + 1, { ...question, id: newId() })}
          />
          <IconButton bare icon="trash" label={t('remove')} onPress={() => remove(question.id)} />
        </Inline>
        <Button small kind="outline" label={common('done')} onPress={() => setOpenId(undefined)} />
      </Inline>
    </Card>
  );
  const row = ({ id, title, type, required, showIf }: Question, at: number): ReactElement => {
    const source = questions.findIndex((other) => other.id === showIf?.questionId);
    return (
      <Rows key={id}>
        <Row
          title={`${at + 1}. ${title || t('untitled')}`}
          caption={dotted(
            t(type),
            !required && t('optional'),
            showIf && t('dependsOn', { count: source + 1 }),
          )}
          marks={<FieldError error={errorAt(`questions.${at}`)} />}
          onPress={() => setOpenId(id)}
        />
      </Rows>
    );
  };

  const ofOneQuestion = questions.some((_, at) => errorAt(`questions.${at}`));
  return (
    <>
      {questions.map((question, at) => (question.id === openId ? editor : row)(question, at))}
      {!ofOneQuestion && <FieldError error={errorAt('questions')} />}
      {room && (
        <Button
          kind="outline"
          icon="plus"
          label={t('addQuestion')}
          onPress={() => add(questions.length, blankQuestion())}
        />
      )}
    </>
  );
}
