import { useState, type ReactElement } from 'react';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useIntroductionDesk } from '../../../lib/queries/guides';
import { diseaseGuideText } from '../../../locales/disease-guide';
import { go } from '../../../navigation/go';
import { Row, Rows } from '../../common/basics/Row';
import { Segmented } from '../../common/forms/Chips';
import { ListScreen } from '../../frames/ListScreen';

const STATUSES = ['draft', 'published'] as const;

export default function IntroductionDeskScreen(): ReactElement {
  const t = useText(diseaseGuideText);
  const formats = useFormats();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('draft');
  const { data, error, refetch } = useIntroductionDesk();
  const other = status === 'draft' ? 'published' : 'draft';
  return (
    <ListScreen
      wide
      title={t('desk')}
      query={{ data: data?.items.filter((item) => item.status === status), error, refetch }}
      renderItem={(disease) => (
        <Rows>
          <Row
            title={formats.disease(disease)}
            caption={disease.wanted ? t('wanted') : null}
            onPress={() => go('CheckIntroduction', { diseaseId: disease.id })}
          />
        </Rows>
      )}
      empty={{
        icon: 'book-medical',
        title: t(`none.${status}`),
        action: { label: t(`see.${other}`), onPress: () => setStatus(other) },
      }}
    >
      <Segmented
        label={t('desk')}
        options={STATUSES.map((value) => ({ value, label: t(value) }))}
        value={status}
        onChange={setStatus}
      />
    </ListScreen>
  );
}
