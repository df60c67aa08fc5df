import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { commonText } from '../../locales/common';
import { goToTab } from '../../navigation/go';
import { Screen } from '../frames/Screen';
import { Empty } from '../common/loading/states';

export default function NotFoundScreen({
  reason = 'notFound',
}: {
  reason?: 'notFound' | 'editorsOnly';
}): ReactElement {
  const t = useText(commonText);
  return (
    <Screen title={t('appName')}>
      <Empty
        icon="compass"
        title={t(reason)}
        action={{ label: t('goHome'), onPress: () => goToTab('Home') }}
      />
    </Screen>
  );
}
