import { associationInput, type Association } from '@rare/core/contract/associations';
import type { ReactElement } from 'react';
import { editing } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { refetchAssociation, editAssociation } from '../../../lib/queries/associations';
import { associationAdminText } from '../../../locales/association-admin';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { KeeperGate } from '../gates';
import { usePageLabels, PageFields, pageInput, pageValues } from '../PageFields';

function EditForm({ association }: { association: Association }): ReactElement {
  const t = useText(associationAdminText);
  const form = useForm({
    schema: associationInput,
    ...editing(association, pageValues, refetchAssociation),
    describe: usePageLabels(),
    toInput: pageInput,
    draft: `association:${association.id}`,
    async onSubmit(input, _values, { version }) {
      await editAssociation(association.id, { ...input, version });
      savedAndGoBack();
    },
  });
  return (
    <FormScreen title={t('editPage')} form={form}>
      <PageFields form={form} />
    </FormScreen>
  );
}

export default function EditScreen(props: { associationId: string }): ReactElement {
  return (
    <KeeperGate title={useText(associationAdminText)('editPage')} {...props}>
      {(association) => <EditForm association={association} />}
    </KeeperGate>
  );
}
