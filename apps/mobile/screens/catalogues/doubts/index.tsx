import type { DiseaseDoubt } from '@rare/core/contract/diseases';
import type { ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { decideDoubt, useDiseaseDoubts } from '../../../lib/queries/catalogues';
import { toastWithUndo } from '../../../lib/undo';
import { diseaseDeskText } from '../../../locales/disease-desk';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { ListScreen } from '../../frames/ListScreen';

function Named({ disease }: { disease: DiseaseDoubt['other'] }): ReactElement {
  const name = useFormats().disease(disease);
  const others = [disease.nameKo, disease.nameEn].filter((other) => other !== name);
  const codes = disease.codes.filter((code) => code.startsWith('KCD '));
  return (
    <Column gap="none">
      <Text bold>{name}</Text>
      <Text variant="caption">{dotted(...others, ...codes)}</Text>
    </Column>
  );
}

function Doubt({ doubt }: { doubt: DiseaseDoubt }): ReactElement {
  const t = useText(diseaseDeskText);
  const formats = useFormats();
  const name = formats.disease(doubt);
  const merge = async (): Promise<void> => {
    const question = {
      title: t('mergeQuestion', { kept: formats.disease(doubt.other) }),
      body: t('mergeBody', { name }),
    };
    if (!(await confirm({ ...question, confirmLabel: t('merge'), destructive: true }))) return;
    await decideDoubt(doubt, 'merge');
    toast(t('done.merge'));
  };
  const place = async (decision: 'subtype' | 'apart'): Promise<void> => {
    await decideDoubt(doubt, decision);
    toastWithUndo(t(`done.${decision}`), () => decideDoubt(doubt, 'undo'));
  };
  return (
    <Card>
      <Named disease={doubt} />
      <Card kind="tile">
        <Text variant="caption" bold tone="accent">
          {t(`reason.${doubt.reason}`)}
        </Text>
        <Named disease={doubt.other} />
      </Card>
      <Inline wrap>
        {(['subtype', 'merge', 'apart'] as const).map((decision) => (
          <Button
            key={decision}
            small
            kind={decision === 'apart' ? 'plain' : 'outline'}
            label={t(decision)}
            spokenLabel={`${t(decision)}: ${name}`}
            onPress={() => (decision === 'merge' ? merge() : place(decision))}
          />
        ))}
      </Inline>
    </Card>
  );
}

export default function DiseaseDoubtsScreen(): ReactElement {
  const t = useText(diseaseDeskText);
  const doubts = useDiseaseDoubts();
  return (
    <ListScreen
      wide
      title={t('doubts')}
      query={doubts}
      renderItem={(doubt) => <Doubt key={doubt.id} doubt={doubt} />}
      empty={{
        icon: 'circle-check',
        title: t('noDoubts'),
        body: t('noDoubtsBody'),
        action: { label: t('importList'), onPress: () => go('Import', { kind: 'diseases' }) },
      }}
    >
      {Boolean(doubts.data?.length) && <Text variant="caption">{t('doubtsIntro')}</Text>}
    </ListScreen>
  );
}
