import type { ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { withdrawSupport } from '../../../lib/queries/notices';
import { noticesText } from '../../../locales/notices';
import { Button } from '../../common/basics/Button';

/** For a former member, who can no longer open the members-only campaigns that they support. */
export function WithdrawSupport({ associationId }: { associationId: string }): ReactElement {
  const t = useText(noticesText);
  const withdraw = async (): Promise<void> => {
    const question = { title: t('withdrawAll'), body: t('withdrawAllBody') };
    if (!(await confirm({ ...question, confirmLabel: t('takeBack'), destructive: true }))) return;
    await withdrawSupport(associationId);
    toast(t('takenBack'));
  };
  return <Button small kind="outline" label={t('withdrawAll')} onPress={withdraw} />;
}
