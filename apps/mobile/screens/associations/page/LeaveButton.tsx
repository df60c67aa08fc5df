import type { Association } from '@rare/core/contract/associations';
import { hasCode } from '@rare/core/contract/errors';
import type { ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { leaveAssociation } from '../../../lib/queries/memberships';
import { associationsText } from '../../../locales/associations';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';

export function LeaveButton({ association }: { association: Association }): ReactElement {
  const t = useText(associationsText);
  const { id, name, myRole, memberCount } = association;

  const offerHandOver = async (): Promise<void> => {
    const question = { title: t('handOver'), body: t('handOverBody') };
    if (await confirm({ ...question, confirmLabel: t('chooseManager') })) {
      go('AssociationMembers', { associationId: id });
    }
  };
  const leave = async (): Promise<void> => {
    const toEditors = myRole === 'manager' && memberCount === 1;
    const body = t(toEditors ? 'leaveToEditors' : 'leaveBody');
    const question = { title: t('leaveTitle', { name }), body, confirmLabel: t('leave') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    try {
      await leaveAssociation(id, toEditors);
      toast(t('left'));
    } catch (error) {
      if (!hasCode(error, 'last_manager')) throw error;
      await offerHandOver();
    }
  };
  return <Button small kind="plain" icon="right-from-bracket" label={t('leave')} onPress={leave} />;
}
