import { diseaseInput, type DiseaseFacts } from '@rare/core/contract/diseases';
import { type ReactElement } from 'react';
import { editing } from '../../../lib/forms/options';
import { typedLines, typedWords } from '../../../lib/forms/typed-list';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { saveDisease } from '../../../lib/queries/catalogues';
import { refetchDiseaseFacts, useDiseaseFacts } from '../../../lib/queries/diseases';
import { diseaseDeskText } from '../../../locales/disease-desk';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { DiseasePicker } from '../DiseasePicker';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, optional: true } as const;

const valuesOf = (facts?: DiseaseFacts) => ({
  nameKo: facts?.nameKo ?? '',
  nameEn: facts?.nameEn ?? '',
  aliases: facts?.aliases.join('\n') ?? '',
  parent: facts?.parent ? [facts.parent] : [],
  orphaCode: facts?.orphaCode ?? '',
  efoId: facts?.efoId?.replace('_', ':') ?? '',
  genes: facts?.genes.join(', ') ?? '',
});

function DiseaseForm({ facts }: { facts?: DiseaseFacts }): ReactElement {
  const t = useText(diseaseDeskText);
  const form = useForm({
    schema: diseaseInput,
    ...editing(facts, valuesOf, refetchDiseaseFacts, valuesOf()),
    describe: {
      nameKo: t('nameKo'),
      nameEn: t('nameEn'),
      aliases: t('aliases'),
      parent: t('parent'),
      orphaCode: t('orphaCode'),
      efoId: t('mondoId'),
      genes: t('genes'),
    },
    draft: `disease:${facts?.id ?? 'new'}`,
    toInput: (values) => ({
      ...values,
      aliases: typedLines(values.aliases),
      genes: typedWords(values.genes),
      parentId: values.parent[0]?.id ?? null,
    }),
    async onSubmit(input, _values, { id, version }) {
      await saveDisease(facts?.id ?? id, { ...input, version });
      savedAndGoBack();
    },
  });
  return (
    <FormScreen wide title={t(facts ? 'editDisease' : 'newDisease')} form={form}>
      <TextField label={t('nameKo')} hint={t('nameHint')} {...form.field('nameKo')} />
      <TextField label={t('nameEn')} {...form.field('nameEn')} />
      <TextField
        {...AS_TYPED}
        multiline
        label={t('aliases')}
        hint={t('aliasesHint')}
        {...form.field('aliases')}
      />
      {facts && facts.synonyms.length > 0 && (
        <Text variant="caption">{t('synonyms', { names: facts.synonyms.join(' · ') })}</Text>
      )}
      <DiseasePicker
        optional
        label={t('parent')}
        hint={t('parentHint')}
        value={form.values.parent}
        onChange={(chosen) => form.set({ parent: chosen.slice(-1) })}
        error={form.errorAt('parentId')}
      />
      <Inline wrap gap="md" align="flex-start">
        <TextField
          {...AS_TYPED}
          grow
          inputMode="numeric"
          label={t('orphaCode')}
          {...form.field('orphaCode')}
        />
        <TextField {...AS_TYPED} grow label={t('mondoId')} {...form.field('efoId')} />
      </Inline>
      <TextField {...AS_TYPED} label={t('genes')} {...form.field('genes')} />
    </FormScreen>
  );
}

function Stored({ id }: { id: string }): ReactElement {
  const t = useText(diseaseDeskText);
  return (
    <LoadedScreen title={t('editDisease')} query={useDiseaseFacts(id)}>
      {(facts) => <DiseaseForm facts={facts} />}
    </LoadedScreen>
  );
}

export default function DiseaseEditorScreen({ diseaseId }: { diseaseId?: string }): ReactElement {
  return diseaseId ? <Stored key={diseaseId} id={diseaseId} /> : <DiseaseForm />;
}
