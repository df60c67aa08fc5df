import {
  notificationRoutes as routes,
  type NotificationToggles,
  type NotificationType,
  type ServerNotification,
  type ServerType,
} from '@rare/core/contract/notifications';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMember } from '../account/session';
import { call } from '../api/call';
import { currentLanguage } from '../i18n/text';
import { useApiList, useApiQuery } from './api-query';
import type { ListResult } from './api-query';

/** The server's notifications, newest first. `{type: 'trial', limit: 3}` narrows them. */
export function useNotifications(
  query: { type?: NotificationType; limit?: number } = {},
): ListResult<ServerNotification> {
  return useApiList(routes.list, { query }, { enabled: useMember() !== null });
}

export function useUnreadCount(): number {
  return useApiQuery(routes.unreadCount, {}, { enabled: useMember() !== null }).data?.count ?? 0;
}

/** Never fails: if the server does not hear of it, the notification stays unread. */
export async function markNotificationRead(id: string): Promise<void> {
  await call(routes.markRead, { params: { id } }).catch(() => undefined);
}

export async function markAllNotificationsRead(): Promise<void> {
  await call(routes.markAllRead);
}

export function useNotificationToggles(): UseQueryResult<NotificationToggles> {
  return useApiQuery(routes.toggles, {});
}

export async function setNotificationToggle(type: ServerType, enabled: boolean): Promise<void> {
  await call(routes.setToggle, { params: { type }, body: { enabled } });
}

export async function sendServerTest(): Promise<void> {
  await call(routes.sendTest, { body: { language: currentLanguage() } });
}
