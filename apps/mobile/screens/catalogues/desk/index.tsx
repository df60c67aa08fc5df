import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useDiseaseDoubts } from '../../../lib/queries/catalogues';
import { useDiseaseSearch } from '../../../lib/queries/diseases';
import { useSettled } from '../../../lib/use-settled';
import { diseaseDeskText } from '../../../locales/disease-desk';
import { diseasePickerText } from '../../../locales/disease-picker';
import { go } from '../../../navigation/go';
import { Button, IconButton } from '../../common/basics/Button';
import { ListScreen } from '../../frames/ListScreen';
import { Row, Rows } from '../../common/basics/Row';
import { SearchField } from '../../common/forms/TextField';

const PAGE_SIZE = 20;

export default function DiseaseDeskScreen(): ReactElement {
  const t = useText(diseaseDeskText);
  const picker = useText(diseasePickerText);
  const formats = useFormats();
  const [q, setQ] = useState('');
  const results = useDiseaseSearch(useSettled(q.trim()), PAGE_SIZE);
  const hasDoubts = Boolean(useDiseaseDoubts().data?.length);
  const importList = (): void => go('Import', { kind: 'diseases' });
  return (
    <ListScreen
      wide
      title={t('desk')}
      actions={<IconButton icon="file-import" label={t('importList')} onPress={importList} />}
      query={results}
      renderItem={(disease) => {
        const name = formats.disease(disease);
        const others = [disease.nameKo, disease.nameEn].filter((other) => other !== name);
        return (
          <Rows>
            <Row
              title={name}
              caption={dotted(...others, disease.efoId?.replace('_', ':'))}
              onPress={() => go('EditDisease', { diseaseId: disease.id })}
            />
          </Rows>
        );
      }}
      empty={{ icon: 'magnifying-glass', title: t('noMatch'), body: t('noMatchBody') }}
      footer={<Button icon="plus" label={t('newDisease')} onPress={() => go('NewDisease')} />}
    >
      <SearchField label={picker('search')} value={q} onChange={setQ} />
      {hasDoubts && q === '' && (
        <Rows>
          <Row
            icon="code-merge"
            title={t('doubts')}
            caption={t('doubtsCaption')}
            onPress={() => go('DiseaseDoubts')}
          />
        </Rows>
      )}
    </ListScreen>
  );
}
