import { authRoutes, signInInput, signUpInput } from '@rare/core/contract/auth';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../../lib/account/session';
import { callAuth } from '../../../lib/api/tokens';
import { useForm } from '../../../lib/forms/use-form';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { accountText } from '../../../locales/account';
import { commonText } from '../../../locales/common';
import type { TabName } from '../../../navigation/tabs';
import { go } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { Segmented } from '../../common/forms/Chips';
import { FormScreen } from '../../frames/FormScreen';
import { Text } from '../../common/basics/Text';
import { EmailField, PasswordField, PhoneField } from '../fields';
import type { Enter } from '../use-entry';

const MODES = ['signIn', 'signUp'] as const;

interface Props {
  tab?: TabName;
  newcomer?: boolean;
  enter: Enter;
  onForgot(email: string): void;
}

export function Credentials({ tab, newcomer, enter, onForgot }: Props): ReactElement {
  const t = useText(accountText);
  const common = useText(commonText);
  const locale = useLanguage();
  const { profile, expired } = useSession();
  const [mode, setMode] = useState<(typeof MODES)[number]>(
    newcomer && !expired ? 'signUp' : 'signIn',
  );
  const joining = mode === 'signUp';
  const form = useForm({
    schema: joining ? signUpInput : signInInput,
    initialValues: { email: profile?.email ?? '', password: '', phone: '' },
    onSubmit: async (body) =>
      enter(
        await (joining
          ? callAuth(authRoutes.signUp, { body: { ...body, locale } })
          : callAuth(authRoutes.signIn, { body })),
      ),
  });

  return (
    <FormScreen
      form={form}
      tab={Boolean(tab)}
      title={tab ? common(tab) : t(mode)}
      submitLabel={t(joining ? 'createAccount' : 'signIn')}
    >
      {expired ? (
        <Banner
          kind="warning"
          message={t('expired')}
          action={{ label: t('emergencyCard'), onPress: () => go('EmergencyCard') }}
        />
      ) : (
        <Text>{t('why')}</Text>
      )}
      <Segmented
        label={t('signInOrUp')}
        options={MODES.map((value) => ({ value, label: t(value) }))}
        value={mode}
        onChange={setMode}
      />
      <EmailField {...form.field('email')} />
      <PasswordField
        label={t('password')}
        fresh={joining}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      {joining ? (
        <>
          <PhoneField {...form.field('phone')} />
          <Text variant="caption">{t('secondAccount')}</Text>
        </>
      ) : (
        <Button kind="plain" label={t('forgot')} onPress={() => onForgot(form.values.email)} />
      )}
    </FormScreen>
  );
}
