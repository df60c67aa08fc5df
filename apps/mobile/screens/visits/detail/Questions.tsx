import { MAX_VISIT_QUESTIONS, visitQuestion } from '@rare/core/contract/records/visits';
import { listItems } from '@rare/core/rules/records/list-items';
import type { ReactElement } from 'react';
import { useForm, type Form } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { addQuestion, removeQuestion, tickQuestion } from '../../../lib/records/visits';
import type { LocalVisit } from '../../../lib/records/visits';
import { toastWithUndo } from '../../../lib/undo';
import { commonText } from '../../../locales/common';
import { visitText } from '../../../locales/visits';
import { IconButton } from '../../common/basics/Button';
import { Column, Inline, Section } from '../../common/basics/layout';
import { Rows } from '../../common/basics/Row';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';

/** A visit's questions, ticked off as they are answered. */
export function Questions({ visit }: { visit: LocalVisit }): ReactElement {
  const t = useText(visitText);
  const common = useText(commonText);

  const form: Form<{ text: string }> = useForm({
    schema: visitQuestion
      .pick({ text: true })
      .refine(({ text }) => !visit.questions.some((one) => one.text === text), {
        path: ['text'],
        error: 'question_exists',
      })
      .refine(() => visit.questions.length < MAX_VISIT_QUESTIONS, {
        path: ['text'],
        error: `too_many:${MAX_VISIT_QUESTIONS}`,
      }),
    draft: `question:${visit.id}`,
    initialValues: { text: '' },
    async onSubmit({ text }) {
      await addQuestion(visit, text);
      form.reset();
    },
  });

  const remove = async (id: string): Promise<void> =>
    toastWithUndo(common('deleted'), await removeQuestion(visit, id));

  return (
    <Section title={t('questions')}>
      {visit.questions.length > 0 && (
        <Rows>
          {listItems(visit.questions).map((one) => (
            <Inline key={one.id}>
              <Column grow>
                <Toggle
                  kind="checkbox"
                  label={one.text}
                  value={one.asked}
                  onChange={(asked) => tickQuestion(visit, one.id, asked)}
                />
              </Column>
              <IconButton
                bare
                icon="xmark"
                label={t('removeQuestion', { text: one.text })}
                onPress={() => remove(one.id)}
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
