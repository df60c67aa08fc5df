import { authRoutes, recoverInput } from '@rare/core/contract/auth';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../../lib/account/session';
import { callAuth } from '../../../lib/api/tokens';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { sendResetMail, useMailStatus } from '../../../lib/queries/settings';
import { accountText } from '../../../locales/account';
import type { TabName } from '../../../navigation/tabs';
import { Button } from '../../common/basics/Button';
import { TextField } from '../../common/forms/TextField';
import { FormScreen } from '../../frames/FormScreen';
import { EmailField, PasswordField } from '../fields';
import { useEntry, type Enter } from '../use-entry';
import { Credentials } from './Credentials';
import { Onboarding } from './Onboarding';

interface RecoverProps {
  email: string;
  enter: Enter;
  onBack(): void;
}

function Recover({ email, enter, onBack }: RecoverProps): ReactElement {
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

interface Props {
  tab?: TabName;
  /** Opens on signing up. */
  newcomer?: boolean;
}

/** Whatever stands between this device and being a member. It shows in place of what needs one. */
export default function AccountFlow({ tab, newcomer }: Props): ReactElement {
  const { profile, expired } = useSession();
  const [recovering, setRecovering] = useState<string>();
  const { enter, codeStep } = useEntry(() => setRecovering(undefined));
  if (codeStep) return codeStep;
  if (profile && !expired) return <Onboarding accountId={profile.id} />;
  if (recovering === undefined)
    return <Credentials {...{ tab, newcomer, enter }} onForgot={setRecovering} />;
  return <Recover email={recovering} enter={enter} onBack={() => setRecovering(undefined)} />;
}
