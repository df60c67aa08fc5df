import type { Programme } from '@rare/core/contract/programmes';
import type { ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { withdrawApplication } from '../../../lib/queries/programmes';
import { commonText } from '../../../locales/common';
import { programmesText } from '../../../locales/programmes';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { ApplicationCard } from '../ApplicationCard';

export function MyApplication({ programme }: { programme: Programme }): ReactElement | null {
  const t = useText(programmesText);
  const common = useText(commonText);
  const { id: programmeId, open, myApplication: mine } = programme;
  if (!mine) return null;
  const withdraw = async (): Promise<void> => {
    const question = { title: t('withdrawTitle'), body: t('withdrawBody') };
    if (!(await confirm({ ...question, confirmLabel: t('withdraw'), destructive: true }))) return;
    await withdrawApplication(mine.id);
    toast(t('withdrawn'));
  };
  return (
    <ApplicationCard title={t('myApplication')} application={mine}>
      {open && mine.status !== 'declined' && (
        <>
          {mine.status === 'submitted' && (
            <Button
              grow
              kind="outline"
              label={common('edit')}
              onPress={() => go('Apply', { programmeId })}
            />
          )}
          <Button grow kind="danger" label={t('withdraw')} onPress={withdraw} />
        </>
      )}
    </ApplicationCard>
  );
}
