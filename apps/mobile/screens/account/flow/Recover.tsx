import { authRoutes, recoverInput } from '@rare/core/contract/auth';
import type { ReactElement } from 'react';
import { callAuth } from '../../../lib/api/tokens';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { sendResetMail, useMailStatus } from '../../../lib/queries/settings';
import { accountText } from '../../../locales/account';
import { Button } from '../../common/basics/Button';
import { FormScreen } from '../../frames/FormScreen';
import { TextField } from '../../common/forms/TextField';
import { EmailField, PasswordField } from '../fields';
import type { Enter } from '../use-entry';

interface Props {
  email: string;
  enter: Enter;
  onBack(): void;
}

export function Recover({ email, enter, onBack }: Props): ReactElement {
  const t = useText(accountText);
  const mail = useMailStatus().data;
  const form = useForm({
    schema: recoverInput,
    initialValues: { email, recoveryCode: '', password: '' },
    onSubmit: async (body) => enter(await callAuth(authRoutes.recover, { body })),
  });
  const mailLink = async (): Promise<void> => {
    if (!recoverInput.shape.email.safeParse(form.values.email).success) return form.submit();
    await sendResetMail(form.values.email);
    toast(t('mailSent'));
  };

  return (
    <FormScreen form={form} title={t('resetTitle')} submitLabel={t('setPassword')} onBack={onBack}>
      <EmailField {...form.field('email')} />
      <TextField
        label={t('recoveryCode')}
        hint={t('recoverHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('recoveryCode')}
      />
      <PasswordField fresh label={t('newPassword')} {...form.field('password')} />
      {mail?.available && (
        <Button kind="outline" icon="envelope" label={t('mailLink')} onPress={mailLink} />
      )}
    </FormScreen>
  );
}
