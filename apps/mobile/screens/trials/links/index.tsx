import type { ConditionLink } from '@rare/core/contract/trials';
import { useState, type ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { unlinkCondition, useConditionLinks } from '../../../lib/queries/trials';
import { useSettled } from '../../../lib/use-settled';
import { trialDeskText } from '../../../locales/trial-desk';
import { Row, Rows } from '../../common/basics/Row';
import { Text } from '../../common/basics/Text';
import { SearchField } from '../../common/forms/TextField';
import { ListScreen } from '../../frames/ListScreen';

export default function LinkedConditionsScreen(): ReactElement {
  const t = useText(trialDeskText);
  const formats = useFormats();
  const [q, setQ] = useState('');
  const unlink = async (link: ConditionLink): Promise<void> => {
    const title = t('unlinkQuestion', { name: link.name, disease: formats.disease(link.disease) });
    const question = { title, body: t('unlinkBody'), confirmLabel: t('unlink'), destructive: true };
    if (!(await confirm(question))) return;
    await unlinkCondition(link);
    toast(t('wasUnlinked'));
  };
  return (
    <ListScreen
      wide
      title={t('links')}
      query={useConditionLinks(useSettled(q.trim()))}
      renderItem={(link) => (
        <Rows>
          <Row
            title={link.name}
            caption={formats.disease(link.disease)}
            onPress={() => unlink(link)}
          />
        </Rows>
      )}
      empty={{ icon: 'link', title: t('noLinks') }}
    >
      <Text variant="caption">{t('linksBody')}</Text>
      <SearchField label={t('searchConditions')} value={q} onChange={setQ} />
    </ListScreen>
  );
}
