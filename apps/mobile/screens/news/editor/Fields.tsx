import { evidenceKind, sourceRegion } from '@rare/core/contract/news';
import { readWholeDate } from '@rare/core/rules/text/dates';
import type { ReactElement } from 'react';
import { type Descriptions } from '../../../lib/forms/options';
import type { Form } from '../../../lib/forms/use-form';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { switchNews, useDeskCoverage } from '../../../lib/queries/news-desk';
import { newsText } from '../../../locales/news';
import { newsDeskText } from '../../../locales/news-desk';
import { Banner } from '../../common/basics/Banner';
import { Chips } from '../../common/forms/Chips';
import { DiseasePicker } from '../../catalogues/DiseasePicker';
import { Column, Inline, Section } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { MomentField } from '../../common/forms/WhenField';
import { Toggle } from '../../common/forms/Toggle';
import { formatSourceDate } from '../SummaryText';
import { TrialPicker } from '../../trials/TrialPicker';
import type { Notes, Values } from './values';

const LANGUAGES = [
  ['ko', 'Ko'],
  ['en', 'En'],
] as const;

/** Two columns stand side by side where there is room. */
export const HALF = { flexGrow: 1, flexShrink: 1, flexBasis: 320 };

interface Props {
  form: Form<Values>;
}

export function useFieldLabels(): Descriptions<Values> {
  const t = useText(newsDeskText);
  const reader = useText(newsText);
  const labels = { title: t('titleField'), summary: reader('inBrief'), meaning: reader('meaning') };
  const texts = LANGUAGES.flatMap(([language, suffix]) =>
    Object.entries(labels).map(([part, label]) => [
      part + suffix,
      t('inLanguage', { label, language: t(language) }),
    ]),
  );
  return {
    ...(Object.fromEntries(texts) as Descriptions<Values>),
    diseases: t('diseases'),
    allDiseases: [t('diseases'), (all) => (all ? t('allDiseases') : '')],
    sourceRegion: [reader('region'), (region) => (region ? reader(region) : '')],
    evidence: [reader('evidence'), (kind) => (kind ? reader(kind) : '')],
    trials: [reader('relatedTrials'), (trials) => trials.map(({ title }) => title).join('\n')],
    sourceName: t('sourceName'),
    sourceDate: t('sourceDate'),
    sourceLink: t('sourceLink'),
    reviewerCredential: t('credential'),
    when: [t('when'), (when) => t(when)],
    publishAt: t('publishAt'),
  };
}

export function TextFields({ form }: Props): ReactElement {
  const t = useText(newsDeskText);
  const labels = useFieldLabels();
  return (
    <Column>
      <Text variant="caption">{t('languagesHint')}</Text>
      <Inline wrap gap="xl" align="flex-start">
        {LANGUAGES.map(([language, suffix]) => (
          <Column key={language} gap="lg" style={HALF}>
            {(['title', 'summary', 'meaning'] as const).map((part) => (
              <TextField
                key={part}
                label={labels[`${part}${suffix}`] as string}
                multiline={part !== 'title'}
                {...form.field(`${part}${suffix}`)}
              />
            ))}
          </Column>
        ))}
      </Inline>
    </Column>
  );
}

export function SubjectFields({ form }: Props): ReactElement {
  const t = useText(newsDeskText);
  const reader = useText(newsText);
  const formats = useFormats();
  const enabled = useDeskCoverage().data?.enabled;
  const { diseases, allDiseases, evidence } = form.values;
  const off = diseases.filter(
    ({ id }) => !allDiseases && enabled?.every(({ disease }) => disease.id !== id),
  );
  return (
    <Section title={t('about')}>
      <Toggle
        kind="checkbox"
        label={t('allDiseases')}
        caption={t('allDiseasesHint')}
        {...form.field('allDiseases')}
      />
      {!allDiseases && (
        <DiseasePicker
          label={t('diseases')}
          {...form.field('diseases')}
          error={form.errorAt('diseaseIds')}
        />
      )}
      {off.map((disease) => (
        <Banner
          key={disease.id}
          kind="warning"
          message={t('newsIsOff', { name: formats.disease(disease) })}
          action={{ label: t('switchOn'), onPress: () => switchNews(disease.id, true) }}
        />
      ))}
      <Chips
        label={reader('region')}
        options={sourceRegion.options.map((value) => ({ value, label: reader(value) }))}
        {...form.field('sourceRegion')}
      />
      <Chips
        label={reader('evidence')}
        hint={evidence ? reader(`about.${evidence}`) : undefined}
        options={evidenceKind.options.map((value) => ({ value, label: reader(value) }))}
        {...form.field('evidence')}
      />
      <TrialPicker
        optional
        label={reader('relatedTrials')}
        {...form.field('trials')}
        error={form.errorAt('trialIds')}
      />
    </Section>
  );
}

export function SourceFields({ form }: Props): ReactElement {
  const t = useText(newsDeskText);
  const formats = useFormats();
  const readAs = formatSourceDate(formats, readWholeDate(form.values.sourceDate) ?? null);
  return (
    <Section title={t('source')}>
      <TextField label={t('sourceName')} {...form.field('sourceName')} />
      <TextField
        label={t('sourceDate')}
        hint={readAs ?? t('sourceDateHint')}
        keyboardType="numbers-and-punctuation"
        {...form.field('sourceDate')}
      />
      <TextField
        label={t('sourceLink')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('sourceLink')}
      />
      <TextField
        label={t('credential')}
        hint={t('credentialHint')}
        {...form.field('reviewerCredential')}
      />
    </Section>
  );
}

export function TimingFields({ form }: Props): ReactElement {
  const t = useText(newsDeskText);
  const options = (['now', 'later'] as const).map((value) => ({ value, label: t(value) }));
  return (
    <Section title={t('when')}>
      <Chips hideLabel label={t('when')} options={options} {...form.field('when')} />
      {form.values.when === 'later' && (
        <MomentField hideLabel label={t('publishAt')} {...form.field('publishAt')} />
      )}
    </Section>
  );
}

/** What readers are told of a correction or a retraction. */
export function NoteFields(props: {
  form: Pick<Form<Notes>, 'field'>;
  label: string;
}): ReactElement[] {
  const t = useText(newsDeskText);
  return LANGUAGES.map(([language, suffix]) => (
    <TextField
      key={language}
      label={t('inLanguage', { label: props.label, language: t(language) })}
      {...props.form.field(`note${suffix}`)}
    />
  ));
}
