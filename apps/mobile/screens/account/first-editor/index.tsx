import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { claimEditor } from '../../../lib/queries/settings';
import { accountText } from '../../../locales/account';
import { ensureMember, replace } from '../../../navigation/go';
import { Screen } from '../../frames/Screen';
import { Empty } from '../../common/loading/states';

export default function FirstEditorScreen({ token }: { token: string }): ReactElement {
  const t = useText(accountText);
  const onPress = async (): Promise<void> => {
    if (!(await ensureMember({ newcomer: true }))) return;
    await claimEditor(token);
    replace('Console');
  };
  return (
    <Screen title={t('firstEditorTitle')}>
      <Empty
        icon="user-pen"
        title={t('firstEditorBody')}
        action={{ label: t('becomeEditor'), onPress }}
      />
    </Screen>
  );
}
