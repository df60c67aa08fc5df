import type { ServerNotification } from '@rare/core/contract/notifications';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useOnline } from '../../../lib/api/connection';
import { useText } from '../../../lib/i18n/text';
import {
  markAllNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '../../../lib/queries/notifications';
import {
  markRemindersRead,
  reminderHistory,
  type PastReminder,
} from '../../../lib/reminders/history';
import { notificationsText } from '../../../locales/notifications';
import { go } from '../../../navigation/go';
import { Button, IconButton } from '../../common/basics/Button';
import { Inline } from '../../common/basics/layout';
import { Rows } from '../../common/basics/Row';
import { Failure } from '../../common/loading/states';
import { ListScreen } from '../../frames/ListScreen';
import { NotificationRow, ReminderRow } from '../NotificationRow';

type CenterItem = PastReminder | ServerNotification;

const momentOf = (item: CenterItem): number =>
  'at' in item ? item.at : Date.parse(item.createdAt);

/** Newest first. While the server has more pages, older reminders wait, so that no row moves. */
export function mergeByTime(
  reminders: PastReminder[],
  fromServer: ServerNotification[],
  serverHasMore: boolean,
): CenterItem[] {
  const last = fromServer[fromServer.length - 1];
  const oldest = serverHasMore && last ? momentOf(last) : -Infinity;
  return [...reminders.filter(({ at }) => at >= oldest), ...fromServer].sort(
    (a, b) => momentOf(b) - momentOf(a),
  );
}

export default function NotificationsScreen(): ReactElement {
  const t = useText(notificationsText);
  const member = useMember();
  const online = useOnline();
  const server = useNotifications();
  const unreadOnServer = useUnreadCount() > 0 && member !== null;
  const { past } = reminderHistory.useValue();
  const openSettings = (): void => go('NotificationSettings');

  // Reminders are on the device, so they show whether or not the server answers.
  const items = mergeByTime(past, server.data ?? [], server.hasNextPage);
  const waiting = member !== null && server.data === undefined && items.length === 0;
  const markAllRead = async (): Promise<void> => {
    markRemindersRead();
    if (unreadOnServer) await markAllNotificationsRead();
  };

  return (
    <ListScreen
      title={t('title')}
      actions={<IconButton icon="sliders" label={t('settings')} onPress={openSettings} />}
      query={{ ...server, data: waiting ? undefined : items }}
      renderItem={(item) => (
        <Rows>{'at' in item ? <ReminderRow item={item} /> : <NotificationRow item={item} />}</Rows>
      )}
      empty={{
        icon: 'bell',
        title: t('empty'),
        body: t('emptyBody'),
        action: { label: t('settings'), onPress: openSettings },
      }}
    >
      {online && !waiting && server.error && (
        <Failure error={server.error} retry={() => server.refetch()} />
      )}
      {(unreadOnServer || past.some(({ read }) => !read)) && (
        <Inline style={{ justifyContent: 'flex-end' }}>
          <Button
            small
            kind="plain"
            icon="check-double"
            label={t('markAllRead')}
            onPress={markAllRead}
          />
        </Inline>
      )}
    </ListScreen>
  );
}
