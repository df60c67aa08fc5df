import { diseaseIntroductionInput, type OpenIntroduction } from '@rare/core/contract/guides';
import type { ReactElement } from 'react';
import { editing } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { refetchOpenIntroduction, saveDiseaseIntroduction } from '../../../lib/queries/guides';
import { useOpenIntroduction } from '../../../lib/queries/guides';
import { articleDeskText } from '../../../locales/article-desk';
import { commonText } from '../../../locales/common';
import { diseaseGuideText } from '../../../locales/disease-guide';
import { Banner } from '../../common/basics/Banner';
import { Column, Inline } from '../../common/basics/layout';
import { Chip } from '../../common/forms/Chips';
import { TextField } from '../../common/forms/TextField';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { LoadedScreen } from '../../frames/LoadedScreen';

type Values = Pick<OpenIntroduction, 'textKo' | 'textEn' | 'status'> & {
  reviewerCredential: string;
};

function valuesOf({ textKo, textEn, status, reviewerCredential }: OpenIntroduction): Values {
  return { textKo, textEn, status, reviewerCredential: reviewerCredential ?? '' };
}

function IntroductionForm({ stored }: { stored: OpenIntroduction }): ReactElement {
  const t = useText(diseaseGuideText);
  const desk = useText(articleDeskText);
  const common = useText(commonText);
  const formats = useFormats();
  const { disease, lastCredential } = stored;
  const form = useForm({
    schema: diseaseIntroductionInput,
    ...editing(stored, valuesOf, refetchOpenIntroduction),
    draft: `disease-introduction:${disease.id}`,
    describe: { textKo: t('textKo'), textEn: t('textEn'), reviewerCredential: desk('credential') },
    async onSubmit(input, _values, { version }) {
      await saveDiseaseIntroduction(disease.id, { ...input, version });
      savedAndGoBack(desk(input.status === 'published' ? 'wasPublished' : 'savedAsDraft'));
    },
  });
  const submitAs = (status: Values['status']) => (): Promise<void> => {
    form.set({ status });
    return form.submit();
  };
  const isPublished = stored.status === 'published';
  return (
    <FormScreen
      eyebrow={t('check')}
      title={formats.disease(disease)}
      form={{ ...form, submit: submitAs('published') }}
      submitLabel={isPublished ? common('save') : desk('publish')}
      otherWay={{
        label: desk(isPublished ? 'unpublish' : 'saveDraft'),
        onPress: submitAs('draft'),
      }}
    >
      {stored.modelWritten && !isPublished && <Banner kind="warning" message={t('modelWritten')} />}
      <TextField
        multiline
        numberOfLines={6}
        label={t('textKo')}
        hint={t('textHint')}
        {...form.field('textKo')}
      />
      <TextField multiline numberOfLines={7} label={t('textEn')} {...form.field('textEn')} />
      <Column gap="sm">
        <TextField
          label={desk('credential')}
          hint={desk('credentialHint')}
          {...form.field('reviewerCredential')}
        />
        {lastCredential !== null && form.values.reviewerCredential === '' && (
          <Inline wrap>
            <Chip
              label={t('sameCredential', { credential: lastCredential })}
              onPress={() => form.set({ reviewerCredential: lastCredential })}
            />
          </Inline>
        )}
      </Column>
    </FormScreen>
  );
}

export default function CheckIntroductionScreen({
  diseaseId,
}: {
  diseaseId: string;
}): ReactElement {
  const t = useText(diseaseGuideText);
  return (
    <LoadedScreen query={useOpenIntroduction(diseaseId)} title={t('check')}>
      {(stored) => <IntroductionForm stored={stored} />}
    </LoadedScreen>
  );
}
