import type { DiseaseName } from '@rare/core/contract/diseases';
import type { DiseaseIntroduction } from '@rare/core/contract/guides';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { dotted, FORMATS, useFormats } from '../../../lib/i18n/format';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { useDiseaseIntroduction } from '../../../lib/queries/guides';
import { contentText } from '../../../locales/content';
import { diseaseGuideText } from '../../../locales/disease-guide';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Column } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Failure } from '../../common/loading/states';

function Checked({
  text,
  shownFor,
}: {
  text: DiseaseIntroduction;
  shownFor: string;
}): ReactElement {
  const t = useText(diseaseGuideText);
  const content = useText(contentText);
  const formats = useFormats();
  const { disease, textKo, textEn, reviewerCredential, checkedAt, modelWritten } = text;
  const words = useLanguage() === 'ko' ? textKo || textEn : textEn || textKo;
  return (
    <Column gap="sm">
      {disease.id !== shownFor && (
        <Text bold>{t('about', { name: formats.disease(disease) })}</Text>
      )}
      <Text selectable>{words}</Text>
      <Text variant="caption">
        {dotted(
          content('reviewedBy', { credential: reviewerCredential ?? '' }),
          checkedAt && formats.date(checkedAt),
          modelWritten && t('fromModel'),
        )}
      </Text>
    </Column>
  );
}

/** The disease's name, and what it is in the words that an editor has published. */
export function Introduction({ disease }: { disease: DiseaseName }): ReactElement {
  const t = useText(diseaseGuideText);
  const name = useFormats().disease(disease);
  const otherName = FORMATS[useLanguage() === 'ko' ? 'en' : 'ko'].disease(disease);
  const isEditor = useMember()?.role === 'editor';
  const { data, error, refetch } = useDiseaseIntroduction(disease.id);
  return (
    <Card kind="hero">
      <Column gap="none">
        <Text variant="title" aria-level={2}>
          {name}
        </Text>
        {otherName !== name && <Text tone="soft">{otherName}</Text>}
      </Column>
      {data?.introduction && <Checked text={data.introduction} shownFor={disease.id} />}
      {data?.introduction === null && <Text variant="caption">{t('noIntroduction')}</Text>}
      {!data && error && <Failure error={error} retry={() => refetch()} />}
      {isEditor && (
        <Button
          kind="outline"
          icon="pen"
          label={t('edit')}
          onPress={() => go('CheckIntroduction', { diseaseId: disease.id })}
        />
      )}
    </Card>
  );
}
