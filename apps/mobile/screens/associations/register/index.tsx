import { requestInput, type AssociationRequest } from '@rare/core/contract/associations';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useForm } from '../../../lib/forms/use-form';
import { useUnspentId } from '../../../lib/forms/use-unspent-id';
import { useText } from '../../../lib/i18n/text';
import { newId } from '../../../lib/ids';
import { cachedRequests, askToRegister, useMyRequests } from '../../../lib/queries/associations';
import { associationAdminText } from '../../../locales/association-admin';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { PageFields, pageInput, pageValues } from '../PageFields';

function RequestForm({ declined }: { declined?: AssociationRequest }): ReactElement {
  const t = useText(associationAdminText);
  const diseases = useMember()?.diseases.slice(0, 1);
  const [id] = useState(() => declined?.id ?? newId());
  const form = useForm({
    schema: requestInput,
    initialValues: { ...pageValues(declined ?? { diseases }), id, note: declined?.note ?? '' },
    toInput: (values) => pageInput(values),
    draft: `association-request:${declined?.id ?? 'new'}`,
    async onSubmit(input) {
      await askToRegister(input);
      savedAndGoBack(t('sent'));
    },
  });
  useUnspentId(form, declined ? undefined : cachedRequests);
  return (
    <FormScreen title={t('register')} form={form} submitLabel={t('send')}>
      <Text tone="soft">{t('registerIntro')}</Text>
      <PageFields form={form} />
      <TextField multiline label={t('note')} hint={t('noteHint')} {...form.field('note')} />
    </FormScreen>
  );
}

export default function RegisterScreen({ requestId }: { requestId?: string }): ReactElement {
  const t = useText(associationAdminText);
  const requests = useMyRequests(Boolean(requestId));
  if (!requestId) return <RequestForm />;
  return (
    <LoadedScreen title={t('register')} query={requests}>
      {(mine) => <RequestForm declined={mine.find(({ id }) => id === requestId)} />}
    </LoadedScreen>
  );
}
