import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useTrials } from '../../../lib/queries/trials';
import { useSettled } from '../../../lib/use-settled';
import { commonText } from '../../../locales/common';
import { trialDeskText } from '../../../locales/trial-desk';
import { trialsText } from '../../../locales/trials';
import { go } from '../../../navigation/go';
import { Button, IconButton } from '../../common/basics/Button';
import { ListScreen } from '../../frames/ListScreen';
import { Row, Rows } from '../../common/basics/Row';
import { SearchField } from '../../common/forms/TextField';
import { TrialRow } from '../TrialRow';

export default function TrialDeskScreen(): ReactElement {
  const t = useText(trialsText);
  const desk = useText(trialDeskText);
  const common = useText(commonText);
  const [q, setQ] = useState('');
  return (
    <ListScreen
      wide
      title={common('Trials')}
      actions={
        <IconButton
          icon="file-import"
          label={desk('import')}
          onPress={() => go('Import', { kind: 'trials' })}
        />
      }
      footer={<Button icon="plus" label={desk('add')} onPress={() => go('TrialForm')} />}
      query={useTrials({ q: useSettled(q.trim()) || undefined })}
      renderItem={(trial) => (
        <Rows>
          <TrialRow trial={trial} onPress={() => go('TrialForm', { trialId: trial.id })} />
        </Rows>
      )}
      empty={{ icon: 'flask', title: t('emptyTitle') }}
    >
      <Rows>
        <Row icon="link" title={desk('unlinked')} onPress={() => go('UnlinkedConditions')} />
        <Row icon="list-check" title={desk('links')} onPress={() => go('LinkedConditions')} />
      </Rows>
      <SearchField label={t('search')} value={q} onChange={setQ} />
    </ListScreen>
  );
}
