import { type Profile } from '@rare/core/contract/account';
import type { DiseaseName } from '@rare/core/contract/diseases';
import { profileChange } from '@rare/core/contract/settings';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { editing } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { refetchProfile, changeProfile } from '../../../lib/queries/settings';
import { accountText } from '../../../locales/account';
import { settingsText } from '../../../locales/settings';
import { NicknameField } from '../../account/fields';
import { DiseasePicker } from '../../catalogues/DiseasePicker';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';

const valuesOf = (member?: Profile) => ({
  nickname: member?.nickname ?? '',
  diseases: (member?.diseases ?? []) as DiseaseName[],
});

export default function ProfileScreen(): ReactElement {
  const t = useText(settingsText);
  const account = useText(accountText);
  const member = useMember();
  const form = useForm({
    schema: profileChange,
    ...editing(member ?? undefined, valuesOf, refetchProfile, valuesOf()),
    describe: { nickname: account('nickname'), diseases: account('diseases') },
    toInput: ({ nickname, diseases }) => ({ nickname, diseaseIds: diseases.map(({ id }) => id) }),
    async onSubmit(_input, _values, { changed, version }) {
      await changeProfile({ ...changed, version });
      savedAndGoBack();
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
