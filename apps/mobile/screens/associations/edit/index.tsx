import { associationInput, type Association } from '@rare/core/contract/associations';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { editAssociation, useAssociation } from '../../../lib/queries/associations';
import { associationAdminText } from '../../../locales/association-admin';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { Fresh } from '../../frames/Fresh';
import { EditGate } from '../gates';
import { PageFields, pageInput, pageValues } from '../PageFields';

function EditForm({ association }: { association: Association }): ReactElement {
  const t = useText(associationAdminText);
  const form = useForm({
    schema: associationInput,
    initialValues: pageValues(association),
    toInput: pageInput,
    draft: `association:${association.id}`,
    async onSubmit(input) {
      await editAssociation(association.id, input);
      savedAndGoBack();
    },
  });
  return (
    <FormScreen title={t('editPage')} form={form}>
      <PageFields form={form} />
    </FormScreen>
  );
}

export default function EditScreen({ associationId }: { associationId: string }): ReactElement {
  const t = useText(associationAdminText);
  const query = useAssociation(associationId);
  const standsIn = useMember()?.role === 'editor' && query.data?.withEditors;
  const Guard = standsIn ? Fresh<Association> : EditGate<Association>;
  return (
    <Guard title={t('editPage')} query={query}>
      {(association) => <EditForm association={association} />}
    </Guard>
  );
}
