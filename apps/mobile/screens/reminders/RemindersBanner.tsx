import { useEffect, type ReactElement } from 'react';
import { useRecordsAccount } from '../../lib/account/session';
import { onForeground } from '../../lib/clock';
import { useText } from '../../lib/i18n/text';
import { askForReminders, refreshPermission, usePermission } from '../../lib/reminders/permission';
import { useReminderStatus } from '../../lib/reminders/status';
import { openNotificationSettings } from '../../lib/reminders/system-permission';
import { remindersBannerText } from '../../locales/reminders-banner';
import { Banner } from '../common/Banner';

/** Says what stands between the member and their reminders. For Home and Records. */
export function RemindersBanner(): ReactElement | null {
  const t = useText(remindersBannerText);
  const account = useRecordsAccount();
  const { permission } = usePermission();
  const { wanted } = useReminderStatus();
  useEffect(() => {
    const refresh = (): void => void refreshPermission().catch(() => undefined);
    refresh();
    return onForeground(refresh);
  }, []);

  if (!account) return null;
  if (permission === 'denied') {
    const action = openNotificationSettings && {
      label: t('turnOn'),
      onPress: openNotificationSettings,
    };
    return <Banner kind="warning" icon="bell-slash" message={t('denied')} action={action} />;
  }
  if (permission === 'unasked' && wanted) {
    const action = { label: t('turnOn'), onPress: askForReminders };
    return <Banner kind="warning" icon="bell" message={t('unasked')} action={action} />;
  }
  return null;
}
