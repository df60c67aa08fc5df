import { newSurvey, type Survey, type Terms } from '@rare/core/contract/surveys';
import { dayOf, shiftDay } from '@rare/core/rules/local-time';
import { useState, type ReactElement } from 'react';
import { editing } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { refetchSurvey, createSurvey, editSurvey } from '../../../lib/queries/surveys';
import { surveyCodes } from '../../../locales/codes/surveys';
import { surveyBuilderText } from '../../../locales/survey-builder';
import { replace } from '../../../navigation/go';
import { useZonedTime } from '../../associations/zoned-time';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { Chip } from '../../common/forms/Chips';
import { savedAndGoBack } from '../../frames/endings';
import { Field } from '../../common/forms/Field';
import { FormScreen } from '../../frames/FormScreen';
import { Inline, Section } from '../../common/basics/layout';
import { TextField } from '../../common/forms/TextField';
import { MomentField, toDayAndTime, toInstant } from '../../common/forms/WhenField';
import { Questionnaire, type Progress } from '../Questionnaire';
import { questionToSend } from './editing';
import { QuestionList } from './QuestionList';
import { RecipientFields } from './RecipientFields';
import { templatesIn, type Template } from './templates';

const USUAL_DAYS_OPEN = 14;
const BLANK: Template = { title: '', purpose: '', questions: [] };

interface Props {
  heading: string;
  associationId: string;
  /** The survey that is being edited. */
  existing?: Survey;
  /** Or the one that a new survey starts from, and whether as its next round. */
  source?: Survey;
  asRound?: boolean;
}

const valuesOf = ({ title, purpose, recipients, questions, opensAt, closesAt }: Survey) => ({
  title,
  purpose,
  recipients,
  questions,
  opensAt: toDayAndTime(opensAt),
  closesAt: toDayAndTime(closesAt),
});

function startingFrom({ title, purpose, recipients = [], questions }: Template & Partial<Terms>) {
  const closesAt = { day: shiftDay(dayOf(new Date()), USUAL_DAYS_OPEN), time: '23:59' };
  return { title, purpose, recipients, questions, opensAt: toDayAndTime(new Date()), closesAt };
}

function draftNameOf({ associationId, existing, source, asRound }: Props): string {
  if (source) return `${asRound ? 'survey-round' : 'survey-copy'}:${source.id}`;
  return `survey:${existing?.id ?? associationId}`;
}

const inWords = (questions: Survey['questions']): string =>
  questions
    .map(({ title, options }, at) =>
      [`${at + 1}. ${title}`, ...options.map(({ label }) => label)].join('\n· '),
    )
    .join('\n');

export function Builder(props: Props): ReactElement {
  const { heading, associationId, existing, source, asRound } = props;
  const t = useText(surveyBuilderText);
  const codes = useText(surveyCodes);
  const language = useLanguage();
  const zoned = useZonedTime();
  const [preview, setPreview] = useState<Progress>();
  const opened = existing?.status === 'open' ? existing : undefined;
  const frozen = existing?.managing?.frozen ? existing : undefined;
  const form = useForm({
    schema: newSurvey,
    ...editing(existing, valuesOf, refetchSurvey, startingFrom(source ?? BLANK)),
    describe: {
      title: t('title'),
      purpose: t('purpose'),
      recipients: [
        t('recipients'),
        (all) => all.map((one) => `${one.name}: ${one.purpose}`).join('\n'),
      ],
      opensAt: t('opensAt'),
      closesAt: t('closesAt'),
      questions: [t('questions'), inWords],
    },
    toInput: (values) => ({
      ...values,
      recipients: frozen?.recipients ?? values.recipients,
      questions: frozen?.questions ?? values.questions.map(questionToSend),
      opensAt: opened?.opensAt ?? toInstant(values.opensAt),
      closesAt: toInstant(values.closesAt),
      repeats: asRound ? source?.id : undefined,
    }),
    draft: draftNameOf(props),
    async onSubmit(input, _values, { id, version }) {
      if (existing)
        return editSurvey(existing.id, { ...input, version }).then(() => savedAndGoBack());
      replace('Survey', { surveyId: (await createSurvey(associationId, { ...input, id })).id });
    },
  });
  const { title, purpose, closesAt } = form.values;
  const { questions } = frozen ?? form.values;

  if (preview) {
    const end = (): void => setPreview(undefined);
    return (
      <Questionnaire
        title={title || t('preview')}
        questions={questions}
        progress={preview}
        onProgress={(change) => setPreview({ ...preview, ...change })}
        finish={<Button label={t('endPreview')} onPress={end} />}
        onBack={end}
      >
        <Banner
          icon="eye"
          message={t('previewHint')}
          action={{ label: t('endPreview'), onPress: end }}
        />
      </Questionnaire>
    );
  }

  const startFrom = (template: Template): void =>
    form.set({ ...template, title: title || template.title, purpose: purpose || template.purpose });
  const startPreview = (): void => setPreview({ answers: {}, step: 0 });
  return (
    <FormScreen title={heading} form={form} submitLabel={existing ? undefined : t('saveDraft')}>
      {asRound && <Banner icon="repeat" message={t('roundHint')} />}
      {questions.length === 0 && (
        <Field label={t('templates')}>
          <Inline wrap>
            {templatesIn(language).map((template) => (
              <Chip
                key={template.title}
                label={template.title}
                onPress={() => startFrom(template)}
              />
            ))}
          </Inline>
        </Field>
      )}
      <TextField label={t('title')} {...form.field('title')} />
      <TextField
        multiline
        label={t('purpose')}
        hint={t('purposeHint')}
        {...form.field('purpose')}
      />
      {!opened && <MomentField label={t('opensAt')} {...form.field('opensAt')} />}
      <MomentField
        label={t('closesAt')}
        hint={zoned.hint(toInstant(closesAt))}
        {...form.field('closesAt')}
      />
      <Section
        title={t('questions')}
        aside={
          questions.length > 0 && (
            <Button small kind="plain" icon="eye" label={t('preview')} onPress={startPreview} />
          )
        }
      >
        {frozen ? (
          <Banner icon="lock" message={codes('error.questions_frozen')} />
        ) : (
          <QuestionList
            questions={questions}
            onChange={(changed) => form.set({ questions: changed })}
            errorAt={form.errorAt}
          />
        )}
      </Section>
      <Section title={t('recipients')}>
        {frozen ? (
          <Banner icon="lock" message={codes('error.terms_frozen')} />
        ) : (
          <RecipientFields
            recipients={form.values.recipients}
            onChange={(recipients) => form.set({ recipients })}
            errorAt={form.errorAt}
          />
        )}
      </Section>
    </FormScreen>
  );
}
