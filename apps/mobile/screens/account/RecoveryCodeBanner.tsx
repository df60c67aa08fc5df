import type { ReactElement } from 'react';
import { useCodeUnkept } from '../../lib/account/recovery-code';
import { useMember } from '../../lib/account/session';
import { useText } from '../../lib/i18n/text';
import { recoveryText } from '../../locales/recovery-banner';
import { go } from '../../navigation/go';
import { Banner } from '../common/basics/Banner';

export function RecoveryCodeBanner(): ReactElement | null {
  const t = useText(recoveryText);
  if (!useCodeUnkept(useMember()?.id)) return null;
  const action = { label: t('renew'), onPress: () => go('Password', { only: 'code' }) };
  return <Banner kind="warning" icon="key" message={t('unkept')} action={action} />;
}
