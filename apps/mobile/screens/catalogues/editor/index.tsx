import { diseaseInput, type DiseaseFacts } from '@rare/core/contract/diseases';
import { useState, type ReactElement } from 'react';
import { typedLines, typedWords } from '../../../lib/forms/typed-list';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { newId } from '../../../lib/ids';
import { saveDisease } from '../../../lib/queries/catalogues';
import { useDiseaseFacts } from '../../../lib/queries/diseases';
import { diseaseDeskText } from '../../../locales/disease-desk';
import { DiseasePicker } from '../DiseasePicker';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { Fresh } from '../../frames/Fresh';
import { Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, optional: true } as const;

function DiseaseForm({ facts }: { facts?: DiseaseFacts }): ReactElement {
  const t = useText(diseaseDeskText);
  const [initialValues] = useState(() => ({
    id: facts?.id ?? newId(),
    nameKo: facts?.nameKo ?? '',
    nameEn: facts?.nameEn ?? '',
    aliases: facts?.aliases.join('\n') ?? '',
    parent: facts?.parent ? [facts.parent] : [],
    orphaCode: facts?.orphaCode ?? '',
    efoId: facts?.efoId?.replace('_', ':') ?? '',
    genes: facts?.genes.join(', ') ?? '',
  }));
  const form = useForm({
    schema: diseaseInput,
    initialValues,
    draft: `disease:${facts?.id ?? 'new'}`,
    toInput: (values) => ({
      ...values,
      aliases: typedLines(values.aliases),
      genes: typedWords(values.genes),
      parentId: values.parent[0]?.id ?? null,
    }),
    async onSubmit(input, { id }) {
      await saveDisease(id, input);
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
    <Fresh title={t('editDisease')} query={useDiseaseFacts(id)}>
      {(facts) => <DiseaseForm facts={facts} />}
    </Fresh>
  );
}

export default function DiseaseEditorScreen({ diseaseId }: { diseaseId?: string }): ReactElement {
  return diseaseId ? <Stored key={diseaseId} id={diseaseId} /> : <DiseaseForm />;
}
