import {
  choicesOf,
  hasChoices,
  hasOptions,
  MAX_OPTIONS,
} from '@rare/core/contract/survey-questions';
import {
  questionType,
  recordFigure,
  takesUnit,
  type Question,
} from '@rare/core/contract/survey-questions';
import type { QuestionType } from '@rare/core/contract/survey-questions';
import { offeredAs } from '@rare/core/rules/measurements/offered';
import { excerpt } from '@rare/core/rules/text/text';
import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { surveyCodes } from '../../../locales/codes/surveys';
import { surveyBuilderText } from '../../../locales/survey-builder';
import { Button, IconButton } from '../../common/basics/Button';
import { Chips, MultiChips } from '../../common/forms/Chips';
import { Field, FieldError } from '../../common/forms/Field';
import { Column, Inline } from '../../common/basics/layout';
import { Select } from '../../common/forms/Select';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { blankOption } from './editing';

interface Props {
  question: Question;
  earlier: Question[];
  set(change: Partial<Question>): void;
  /** The worded issue at a path within this question. */
  errorAt(path: string): string | undefined;
}

function OptionFields({ question: { options }, set, errorAt }: Props): ReactElement {
  const t = useText(surveyBuilderText);
  const [addedId, setAddedId] = useState<string>();
  const add = (): void => {
    const option = blankOption();
    setAddedId(option.id);
    set({ options: [...options, option] });
  };
  const rename = (id: string, label: string): void =>
    set({ options: options.map((option) => (option.id === id ? { id, label } : option)) });
  return (
    <Column gap="sm">
      {options.map(({ id, label }, at) => (
        <TextField
          key={id}
          autoFocus={id === addedId}
          hideLabel
          label={t('option', { count: at + 1 })}
          placeholder={t('option', { count: at + 1 })}
          value={label}
          onChange={(typed) => rename(id, typed)}
          error={errorAt(`options.${at}`)}
          trailing={
            options.length > 2 && (
              <IconButton
                bare
                icon="xmark"
                label={t('removeOption', { count: at + 1 })}
                onPress={() => set({ options: options.filter((option) => option.id !== id) })}
              />
            )
          }
        />
      ))}
      {options.length < MAX_OPTIONS && (
        <Button small kind="plain" icon="plus" label={t('addOption')} onPress={add} />
      )}
    </Column>
  );
}

function NumberFields({ question, set, errorAt }: Props): ReactElement {
  const t = useText(surveyBuilderText);
  const { unit, fromRecords } = question;
  const figures = recordFigure.options.map((value) => ({ value, label: t(value) }));
  const measures = fromRecords?.figure === 'measurement';
  const usualUnits = measures ? offeredAs(fromRecords.name ?? '')?.units : undefined;
  return (
    <>
      <Field label={t('fromRecords')} hint={t('fromRecordsHint')}>
        <Inline>
          <Select
            label={t('fromRecords')}
            options={[{ value: null, label: t('noFigure') }, ...figures]}
            value={fromRecords?.figure ?? null}
            onChange={(figure) =>
              set({ fromRecords: figure && { figure, name: fromRecords?.name ?? null } })
            }
          />
        </Inline>
      </Field>
      {fromRecords && fromRecords.figure !== 'adherence' && (
        <TextField
          label={t(measures ? 'measurementName' : 'symptomName')}
          value={fromRecords.name ?? ''}
          onChange={(name) => set({ fromRecords: { ...fromRecords, name } })}
          error={errorAt('fromRecords')}
        />
      )}
      {takesUnit(question) && (
        <TextField
          optional={!measures}
          autoCapitalize="none"
          label={t('unit')}
          hint={measures ? t('unitHint') : undefined}
          placeholder={usualUnits?.join(', ')}
          value={unit ?? ''}
          onChange={(typed) => set({ unit: typed })}
          error={errorAt('unit')}
        />
      )}
    </>
  );
}

function ShowIfFields({ question: { showIf }, earlier, set, errorAt }: Props): ReactElement | null {
  const t = useText(surveyBuilderText);
  const codes = useText(surveyCodes);
  const sources = earlier.flatMap(({ id, type, title }, at) =>
    !hasChoices(type)
      ? []
      : { value: id, label: `${at + 1}. ${excerpt(title || t('untitled'), 40)}` },
  );
  if (sources.length === 0 && !showIf) return null;
  const source = earlier.find(({ id, type }) => id === showIf?.questionId && hasChoices(type));
  const dependOn = (questionId: string): void =>
    set({ showIf: questionId ? { questionId, anyOf: [] } : null });
  return (
    <Field label={t('show')}>
      <Inline>
        <Select
          label={t('show')}
          options={[{ value: '', label: t('always') }, ...sources]}
          value={showIf?.questionId ?? ''}
          onChange={(questionId) => questionId !== showIf?.questionId && dependOn(questionId)}
        />
      </Inline>
      {source && showIf && (
        <MultiChips
          label={t('whenAnswerIs')}
          options={choicesOf(source).map(({ id, label }, at) => ({
            value: id,
            label: label || t('option', { count: at + 1 }),
          }))}
          value={showIf.anyOf}
          onChange={(anyOf) => set({ showIf: { ...showIf, anyOf } })}
        />
      )}
      <FieldError
        error={showIf && !source ? codes('issue.show_if_not_earlier') : errorAt('showIf')}
      />
    </Field>
  );
}

export function QuestionEditor(props: Props): ReactElement {
  const t = useText(surveyBuilderText);
  const { question, earlier, set, errorAt } = props;
  const textField = (name: 'title' | 'lowLabel' | 'highLabel') => ({
    value: question[name] ?? '',
    onChange: (typed: string) => set({ [name]: typed }),
    error: errorAt(name),
  });
  const setType = (type: QuestionType): void => {
    const needsOptions = hasOptions(type) && question.options.length === 0;
    set({ type, options: needsOptions ? [blankOption(), blankOption()] : question.options });
  };
  return (
    <>
      <TextField
        autoFocus={question.title === ''}
        label={t('questionNumber', { count: earlier.length + 1 })}
        {...textField('title')}
      />
      <Chips
        hideLabel
        label={t('type')}
        options={questionType.options.map((value) => ({ value, label: t(value) }))}
        value={question.type}
        onChange={setType}
      />
      {hasOptions(question.type) && <OptionFields {...props} />}
      {question.type === 'scale' && (
        <Inline wrap align="flex-start">
          <TextField grow optional label={t('lowLabel')} {...textField('lowLabel')} />
          <TextField grow optional label={t('highLabel')} {...textField('highLabel')} />
        </Inline>
      )}
      {question.type === 'number' && <NumberFields {...props} />}
      {!hasChoices(question.type) && (
        <Text variant="caption">{t(question.type === 'text' ? 'textHint' : 'spreadHint')}</Text>
      )}
      <Toggle
        label={t('required')}
        value={question.required}
        onChange={(required) => set({ required })}
      />
      <ShowIfFields {...props} />
    </>
  );
}
