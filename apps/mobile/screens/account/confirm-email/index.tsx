import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { confirmEmail } from '../../../lib/queries/settings';
import { accountText } from '../../../locales/account';
import { goToTab } from '../../../navigation/go';
import { Screen } from '../../frames/Screen';
import { Empty } from '../../common/loading/states';

/** It waits for a tap, since mail scanners open links. */
export default function ConfirmEmailScreen({ token }: { token: string }): ReactElement {
  const t = useText(accountText);
  const onPress = async (): Promise<void> => {
    await confirmEmail(token);
    toast(t('confirmed'));
    goToTab('Home');
  };
  return (
    <Screen title={t('confirmTitle')}>
      <Empty icon="envelope" title={t('confirmBody')} action={{ label: t('confirm'), onPress }} />
    </Screen>
  );
}
