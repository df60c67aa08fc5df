import { requestInput, type AssociationRequest } from '@rare/core/contract/associations';
import { errors, hasCode } from '@rare/core/contract/errors';
import { type ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { confirm } from '../../../lib/feedback';
import { editing } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { refetchRequest, askToRegister, useMyRequests } from '../../../lib/queries/associations';
import { associationAdminText } from '../../../locales/association-admin';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { usePageLabels, PageFields, pageInput, pageValues } from '../PageFields';

const valuesOf = (request: Partial<AssociationRequest>) => ({
  ...pageValues(request),
  note: request.note ?? '',
});

function RequestForm({ declined }: { declined?: AssociationRequest }): ReactElement {
  const t = useText(associationAdminText);
  const diseases = useMember()?.diseases.slice(0, 1);
  const form = useForm({
    schema: requestInput,
    ...editing(declined, valuesOf, refetchRequest, valuesOf({ diseases })),
    describe: { ...usePageLabels(), note: t('note') },
    toInput: (values) => pageInput(values),
    draft: `association-request:${declined?.id ?? 'new'}`,
    async onSubmit(input, _values, sending) {
      const id = declined?.id ?? sending.id;
      await askToRegister({ ...input, id, version: sending.version }).catch(
        async (error: unknown) => {
          // An earlier try of this draft has been approved since, which has spent its id.
          if (!declined && hasCode(error, 'request_decided')) throw errors.id_taken();
          if (!hasCode(error, 'id_taken')) throw error;
          const first = await refetchRequest({ id });
          const question = {
            title: t('arrivedTitle'),
            body: t('arrivedBody', { name: first.name }),
          };
          if (!(await confirm({ ...question, confirmLabel: t('replaceRequest') }))) throw error;
          await askToRegister({ ...input, id, version: first.version });
        },
      );
      savedAndGoBack(t('sent'));
    },
  });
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
