import type { DiseaseName } from '@rare/core/contract/diseases';
import { profileChange } from '@rare/core/contract/settings';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { changeProfile } from '../../../lib/queries/settings';
import { accountText } from '../../../locales/account';
import { commonText } from '../../../locales/common';
import { settingsText } from '../../../locales/settings';
import { goBack } from '../../../navigation/go';
import { NicknameField } from '../../account/fields';
import { DiseasePicker } from '../../common/DiseasePicker';
import { FormScreen } from '../../common/FormScreen';

export default function ProfileScreen(): ReactElement {
  const [t, account, common] = [useText(settingsText), useText(accountText), useText(commonText)];
  const member = useMember();
  const form = useForm({
    schema: profileChange,
    initialValues: {
      nickname: member?.nickname ?? '',
      diseases: (member?.diseases ?? []) as DiseaseName[],
    },
    toInput: ({ nickname, diseases }) => ({ nickname, diseaseIds: diseases.map(({ id }) => id) }),
    async onSubmit(change) {
      await changeProfile(change);
      toast(common('saved'));
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('profile')}>
      <NicknameField {...form.field('nickname')} />
      <DiseasePicker
        label={account('diseases')}
        hint={account('diseasesBody')}
        {...form.field('diseases')}
        error={form.errorAt('diseaseIds')}
      />
    </FormScreen>
  );
}
