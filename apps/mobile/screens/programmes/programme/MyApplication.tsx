import { applicantMay, type Programme } from '@rare/core/contract/programmes';
import type { ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { agreeToManagers, withdrawApplication } from '../../../lib/queries/programmes';
import { commonText } from '../../../locales/common';
import { programmesText } from '../../../locales/programmes';
import { go } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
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
  const agree = async (): Promise<void> => {
    await agreeToManagers(mine.id);
    toast(t('agreed'));
  };
  const may = applicantMay(mine, open);
  const asked = mine.status === 'incomplete';
  return (
    <>
      {mine.awaitsAgreement && (
        <>
          <Banner kind="warning" icon="lock" message={t('newManager')} />
          <Button label={t('agree')} onPress={agree} />
        </>
      )}
      <ApplicationCard title={t('myApplication')} application={mine}>
        {may.withdraw && (
          <>
            {may.edit && (
              <Button
                grow
                kind={asked ? 'primary' : 'outline'}
                label={asked ? t('complete') : common('edit')}
                onPress={() => go('Apply', { programmeId })}
              />
            )}
            <Button grow kind="danger" label={t('withdraw')} onPress={withdraw} />
          </>
        )}
      </ApplicationCard>
    </>
  );
}
