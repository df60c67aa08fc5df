import { MAX_QUESTIONS, question, type Question } from '@rare/core/contract/records/visits';
import type { ReactElement } from 'react';
import { useForm, type Form } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { changeVisit, type LocalVisit } from '../../../lib/records/visits';
import { toastWithUndo } from '../../../lib/undo';
import { commonText } from '../../../locales/common';
import { visitText } from '../../../locales/visits';
import { IconButton } from '../../common/basics/Button';
import { Column, Inline, Section } from '../../common/basics/layout';
import { Rows } from '../../common/basics/Row';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';

/** A visit's questions, ticked off as they are answered. A question is known by its text. */
export function Questions({ visit }: { visit: LocalVisit }): ReactElement {
  const t = useText(visitText);
  const common = useText(commonText);
  const change = (edit: (questions: Question[]) => Question[]): Promise<void> =>
    changeVisit(visit.id, ({ questions }) => ({ questions: edit(questions) }));

  const form: Form<{ text: string }> = useForm({
    schema: question
      .pick({ text: true })
      .refine(({ text }) => !visit.questions.some((one) => one.text === text), {
        path: ['text'],
        error: 'question_exists',
      })
      .refine(() => visit.questions.length < MAX_QUESTIONS, {
        path: ['text'],
        error: `too_many:${MAX_QUESTIONS}`,
      }),
    draft: `question:${visit.id}`,
    initialValues: { text: '' },
    async onSubmit({ text }) {
      await change((all) => [...all, { text, asked: false }]);
      form.reset();
    },
  });

  const tick = (text: string, asked: boolean): Promise<void> =>
    change((all) => all.map((one) => (one.text === text ? { text, asked } : one)));
  const remove = async (removed: Question, index: number): Promise<void> => {
    await change((all) => all.filter(({ text }) => text !== removed.text));
    toastWithUndo(common('deleted'), () =>
      change((all) => [...all.slice(0, index), removed, ...all.slice(index)]),
    );
  };

  return (
    <Section title={t('questions')}>
      {visit.questions.length > 0 && (
        <Rows>
          {visit.questions.map((one, index) => (
            <Inline key={one.text}>
              <Column grow>
                <Toggle
                  kind="checkbox"
                  label={one.text}
                  value={one.asked}
                  onChange={(asked) => tick(one.text, asked)}
                />
              </Column>
              <IconButton
                bare
                icon="xmark"
                label={t('removeQuestion', { text: one.text })}
                onPress={() => remove(one, index)}
              />
            </Inline>
          ))}
        </Rows>
      )}
      <TextField
        {...form.field('text')}
        hideLabel
        label={t('question')}
        placeholder={t('questionHint')}
        hint={visit.questions.length > 0 ? t('tickAsked') : undefined}
        error={form.errorAt('text') ?? form.problem}
        submitBehavior="submit"
        onSubmitEditing={form.submit}
        trailing={<IconButton bare icon="plus" label={t('addQuestion')} onPress={form.submit} />}
      />
    </Section>
  );
}
