import type { Announcement, DevicePlatform } from '@rare/core/contract/notifications';
import { perContext } from '../context';
import { saveDeviceToken } from '../modules/notifications/devices.service';
import { addToLists } from '../modules/notifications/notifications.service';

/** The one way that a notification leaves the server. Calls join the current transaction. */
export interface PushGateway {
  registerToken(userId: string, token: string, platform: DevicePlatform): Promise<void>;
  send(userId: string, title: string, body: string, targetId: string): Promise<void>;
  /** `send` for many members at once, with an event that each app words in its own language. */
  announce(userIds: string[], announcement: Announcement): Promise<void>;
}

/**
 * The local gateway, which uses no vendor. It writes straight to the notification list: open apps
 * hear of that on their socket, and closed ones fetch it in their background task.
 */
export const pushGateway = perContext((ctx): PushGateway => ({
  registerToken: (userId, token, platform) => saveDeviceToken(ctx, userId, token, platform),
  send: (userId, title, body, targetId) =>
    addToLists(ctx, [userId], {
      event: 'message',
      targetId,
      link: '/notifications',
      title,
      details: { body },
    }),
  announce: (userIds, announcement) => addToLists(ctx, userIds, announcement),
}));
