import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { useUnreadCount } from '../../lib/queries/notifications';
import { reminderHistory } from '../../lib/reminders/history';
import { bellText } from '../../locales/notification-bell';
import { go } from '../../navigation/go';
import { IconButton } from '../common/basics/Button';

export function NotificationBell(): ReactElement {
  const t = useText(bellText);
  const count =
    useUnreadCount() + reminderHistory.useValue().past.filter((one) => !one.read).length;
  return (
    <IconButton
      icon="bell"
      label={t(count > 0 ? 'unread' : 'none', { count })}
      badge={count}
      onPress={() => go('Notifications')}
    />
  );
}
