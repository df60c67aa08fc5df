import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useTrials } from '../../../lib/queries/trials';
import { useSettled } from '../../../lib/use-settled';
import { commonText } from '../../../locales/common';
import { trialDeskText } from '../../../locales/trial-desk';
import { trialsText } from '../../../locales/trials';
import { go } from '../../../navigation/go';
import { Button } from '../../common/Button';
import { Inline } from '../../common/layout';
import { ListScreen } from '../../common/ListScreen';
import { Rows } from '../../common/Row';
import { SearchField } from '../../common/TextField';
import { TrialRow } from '../TrialRow';

export default function TrialDeskScreen(): ReactElement {
  const [t, desk, common] = [useText(trialsText), useText(trialDeskText), useText(commonText)];
  const [q, setQ] = useState('');
  return (
    <ListScreen
      wide
      title={common('Trials')}
      eyebrow={common('console')}
      query={useTrials({ q: useSettled(q.trim()) || undefined })}
      renderItem={(trial) => (
        <Rows>
          <TrialRow trial={trial} onPress={() => go('TrialForm', { trialId: trial.id })} />
        </Rows>
      )}
      empty={{ icon: 'flask', title: t('emptyTitle') }}
    >
      <Inline wrap>
        <Button icon="plus" label={desk('add')} onPress={() => go('TrialForm')} />
        <Button
          kind="outline"
          icon="file-import"
          label={desk('import')}
          onPress={() => go('Import', { kind: 'trials' })}
        />
        <Button
          kind="outline"
          icon="link"
          label={desk('unlinked')}
          onPress={() => go('UnlinkedConditions')}
        />
      </Inline>
      <SearchField label={t('search')} value={q} onChange={setQ} />
    </ListScreen>
  );
}
