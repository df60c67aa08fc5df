import { type Profile } from '@rare/core/contract/account';
import { emailChange, profileChange } from '@rare/core/contract/settings';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { toast } from '../../../lib/feedback';
import { editing } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import {
  refetchProfile,
  changeEmail,
  changeProfile,
  sendConfirmation,
  useMailStatus,
} from '../../../lib/queries/settings';
import { accountText } from '../../../locales/account';
import { commonText } from '../../../locales/common';
import { settingsText } from '../../../locales/settings';
import { EmailField, PasswordField, PhoneField } from '../../account/fields';
import { Banner } from '../../common/basics/Banner';
import { Card } from '../../common/basics/Card';
import { Submit } from '../../common/forms/Submit';
import { Screen } from '../../frames/Screen';

const phoneOf = (member?: Profile) => ({ phone: member?.phone ?? '' });

function Confirmation(): ReactElement | null {
  const t = useText(settingsText);
  const account = useText(accountText);
  const mail = useMailStatus().data;
  if (!mail?.available) return null;
  if (mail.confirmed) return <Banner icon="circle-check" message={account('confirmed')} />;
  const onPress = (): Promise<void> => sendConfirmation().then(() => toast(t('confirmationSent')));
  return (
    <Banner message={account('confirmBody')} action={{ label: t('sendConfirmation'), onPress }} />
  );
}

export default function ContactDetailsScreen(): ReactElement {
  const t = useText(settingsText);
  const common = useText(commonText);
  const member = useMember();
  const saved = (): void => toast(common('saved'));
  const address = useForm({
    schema: emailChange,
    initialValues: { email: member?.email ?? '', currentPassword: '' },
    onSubmit: (change) => changeEmail(change).then(saved),
  });
  const phone = useForm({
    schema: profileChange,
    ...editing(member ?? undefined, phoneOf, refetchProfile, phoneOf()),
    onSubmit: (change, _values, { version }) => changeProfile({ ...change, version }).then(saved),
  });
  return (
    <Screen title={t('contact')}>
      <Confirmation />
      <Card>
        <EmailField {...address.field('email')} />
        <PasswordField label={t('yourPassword')} {...address.field('currentPassword')} />
        <Submit form={address} submitLabel={t('changeEmail')} />
      </Card>
      <Card>
        <PhoneField {...phone.field('phone')} />
        <Submit form={phone} />
      </Card>
    </Screen>
  );
}
