import { authRoutes } from '@rare/core/contract/auth';
import type { ReactElement } from 'react';
import { callAuth } from '../../../lib/api/tokens';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { accountText } from '../../../locales/account';
import { goToTab } from '../../../navigation/go';
import { FormScreen } from '../../frames/FormScreen';
import { PasswordField } from '../fields';
import { useEntry } from '../use-entry';

export default function ResetScreen({ token }: { token: string }): ReactElement {
  const t = useText(accountText);
  const { enter, codeStep } = useEntry(() => goToTab('Home'));
  const form = useForm({
    schema: authRoutes.reset.body.pick({ password: true }),
    initialValues: { password: '' },
    onSubmit: async ({ password }) =>
      enter(await callAuth(authRoutes.reset, { body: { token, password } })),
  });
  return (
    codeStep ?? (
      <FormScreen form={form} title={t('resetTitle')} submitLabel={t('setPassword')}>
        <PasswordField
          fresh
          label={t('newPassword')}
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
      </FormScreen>
    )
  );
}
