import { deletionInput } from '@rare/core/contract/settings';
import type { ReactElement } from 'react';
import { useMember, useSession } from '../../../lib/account/session';
import { confirm, toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { refetchTeam } from '../../../lib/queries/news-desk';
import { deleteAccount } from '../../../lib/queries/settings';
import { settingsText } from '../../../locales/settings';
import { goToTab } from '../../../navigation/go';
import { PasswordField } from '../../account/fields';
import AccountFlow from '../../account/flow';
import { Submit } from '../../common/forms/Submit';
import { Screen } from '../../frames/Screen';
import { Text } from '../../common/basics/Text';
import { Toggle } from '../../common/forms/Toggle';
import { ExportAccountButton } from '../ExportAccountButton';

function DeletionForm({ accountId }: { accountId: string }): ReactElement {
  const t = useText(settingsText);
  const isEditor = useMember()?.role === 'editor';
  const form = useForm({
    schema: deletionInput,
    initialValues: { currentPassword: '', erasePosts: false },
    async onSubmit(input) {
      const question = { title: t('deleteQuestion'), confirmLabel: t('deleteForGood') };
      const onlyEditor = isEditor && (await refetchTeam()).colleagues.length === 0;
      const body = onlyEditor ? t('onlyEditor') : undefined;
      if (!(await confirm({ ...question, body, destructive: true }))) return false;
      await deleteAccount(accountId, input);
      toast(t('accountDeleted'));
      return goToTab('Home');
    },
  });
  return (
    <Screen title={t('deleteAccount')}>
      <Text>{t('deleteBody')}</Text>
      <ExportAccountButton />
      <Toggle
        kind="checkbox"
        label={t('erasePosts')}
        caption={t('erasePostsHint')}
        {...form.field('erasePosts')}
      />
      <PasswordField label={t('yourPassword')} {...form.field('currentPassword')} />
      <Submit danger form={form} submitLabel={t('deleteAccount')} />
    </Screen>
  );
}

/** Open to someone who never gave consent, too. */
export default function DeleteAccountScreen(): ReactElement {
  const { profile, expired } = useSession();
  return profile && !expired ? <DeletionForm accountId={profile.id} /> : <AccountFlow />;
}
