import { passwordChange, passwordProof } from '@rare/core/contract/settings';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { changePassword, renewRecoveryCode } from '../../../lib/queries/settings';
import { accountText } from '../../../locales/account';
import { settingsText } from '../../../locales/settings';
import { goBack } from '../../../navigation/go';
import { PasswordField } from '../../account/fields';
import { RecoveryCodeStep } from '../../account/RecoveryCodeStep';
import { Card } from '../../common/basics/Card';
import { savedAndGoBack } from '../../frames/endings';
import { Submit } from '../../common/forms/Submit';
import { Section } from '../../common/basics/layout';
import { Screen } from '../../frames/Screen';
import { Text } from '../../common/basics/Text';

export default function PasswordScreen({ only }: { only?: 'code' }): ReactElement {
  const accountId = useMember()?.id;
  const t = useText(settingsText);
  const account = useText(accountText);
  const [code, setCode] = useState<string>();
  const change = useForm({
    schema: passwordChange,
    initialValues: { currentPassword: '', password: '' },
    async onSubmit(input) {
      await changePassword(input);
      savedAndGoBack(t('passwordChanged'));
    },
  });
  const renewal = useForm({
    schema: passwordProof,
    initialValues: { currentPassword: '' },
    onSubmit: ({ currentPassword }) => renewRecoveryCode(currentPassword).then(setCode),
  });
  if (code && accountId) return <RecoveryCodeStep {...{ accountId, code }} onLeave={goBack} />;
  return (
    <Screen title={t('password')}>
      {only !== 'code' && (
        <Card>
          <PasswordField label={account('currentPassword')} {...change.field('currentPassword')} />
          <PasswordField fresh label={account('newPassword')} {...change.field('password')} />
          <Submit form={change} submitLabel={t('changePassword')} />
        </Card>
      )}
      <Section title={account('recoveryCode')}>
        <Card>
          <Text>{t('renewCodeBody')}</Text>
          <PasswordField label={t('yourPassword')} {...renewal.field('currentPassword')} />
          <Submit form={renewal} submitLabel={t('renewCode')} />
        </Card>
      </Section>
    </Screen>
  );
}
