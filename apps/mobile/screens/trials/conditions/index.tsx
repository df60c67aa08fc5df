import type { DiseaseName } from '@rare/core/contract/diseases';
import { useState, type ReactElement } from 'react';
import { confirm, toast, toastError } from '../../../lib/feedback';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { linkCondition, useUnlinkedConditions } from '../../../lib/queries/trials';
import { useSettled } from '../../../lib/use-settled';
import { trialDeskText } from '../../../locales/trial-desk';
import { DiseaseSearch } from '../../catalogues/DiseasePicker';
import { ListScreen } from '../../frames/ListScreen';
import { Row, Rows } from '../../common/basics/Row';
import { Sheet } from '../../common/overlays/Sheet';
import { Text } from '../../common/basics/Text';
import { SearchField } from '../../common/forms/TextField';

export default function UnlinkedConditionsScreen(): ReactElement {
  const t = useText(trialDeskText);
  const formats = useFormats();
  const [q, setQ] = useState('');
  const [linking, setLinking] = useState<string>();
  const link = async (name: string, disease: DiseaseName): Promise<void> => {
    setLinking(undefined);
    const title = t('linkQuestion', { name, disease: formats.disease(disease) });
    if (!(await confirm({ title, confirmLabel: t('link') }))) return;
    await linkCondition(name, disease.id).then(() => toast(t('linked')), toastError);
  };
  return (
    <ListScreen
      wide
      title={t('unlinked')}
      query={useUnlinkedConditions(useSettled(q.trim()))}
      renderItem={({ name, trials }) => (
        <Rows>
          <Row
            title={name}
            caption={t('trialCount', { count: trials })}
            onPress={() => setLinking(name)}
          />
        </Rows>
      )}
      empty={{ icon: 'link', title: t('noneUnlinked') }}
    >
      <Text variant="caption">{t('unlinkedBody')}</Text>
      <SearchField label={t('searchConditions')} value={q} onChange={setQ} />
      {linking !== undefined && (
        <Sheet title={linking} onClose={() => setLinking(undefined)}>
          <DiseaseSearch onPick={(disease) => link(linking, disease)} />
        </Sheet>
      )}
    </ListScreen>
  );
}
