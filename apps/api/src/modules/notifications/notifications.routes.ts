import { notificationRoutes as routes } from '@rare/core/contract/notifications';
import { DAY_MS } from '@rare/core/rules/local-time';
import { handle, type Module } from '../../module';
import { enqueue } from '../../services/tasks';
import { eraseFromBroadcasts } from './broadcast.service';
import { devicesOf } from './devices.service';
import {
  allNotificationsOf,
  countUnread,
  listNotifications,
  markAllRead,
  markRead,
  pruneNotifications,
  setToggle,
  togglesOf,
} from './notifications.service';
import { pushGateway } from './notify.service';
import { moveDiseaseNotifications } from './revising.service';

const TEST = {
  en: { title: 'Test notification', body: 'The server can reach you.' },
  ko: { title: '테스트 알림', body: '서버 알림이 잘 도착했어요.' },
};

export const notificationsModule: Module = {
  name: 'notifications',
  handlers: [
    handle(routes.list, (ctx, { viewer, query }) => listNotifications(ctx, viewer.id, query)),
    handle(routes.unreadCount, (ctx, { viewer }) => countUnread(ctx, viewer.id)),
    handle(routes.markRead, (ctx, { viewer, params }) => markRead(ctx, viewer.id, params.id)),
    handle(routes.markAllRead, (ctx, { viewer }) => markAllRead(ctx, viewer.id)),
    handle(routes.toggles, (ctx, { viewer }) => togglesOf(ctx, viewer.id)),
    handle(routes.setToggle, (ctx, { viewer, params, body }) =>
      setToggle(ctx, viewer.id, params.type, body.enabled),
    ),
    handle(routes.registerDevice, (ctx, { viewer, body }) =>
      pushGateway(ctx).registerToken(viewer.id, body.token, body.platform),
    ),
    handle(routes.sendTest, (ctx, { viewer, body: { language } }) =>
      pushGateway(ctx).send(viewer.id, TEST[language].title, TEST[language].body, 'test'),
    ),
  ],
  tasks: [pruneNotifications],
  chores: [
    {
      name: 'queue-notification-pruning',
      everyMs: DAY_MS,
      run: (ctx) => enqueue(ctx, pruneNotifications, {}, { key: 'all' }),
    },
  ],
  addSamples: (ctx, { member }) =>
    pushGateway(ctx).send(
      member.id,
      'Sample: welcome / 예시: 환영해요',
      'Reminders, replies and alerts gather here. / 복약, 댓글, 소식 알림이 여기에 모여요.',
      'welcome',
    ),
  eraseAccount: eraseFromBroadcasts,
  exportAccount: async (ctx, userId) => ({
    notifications: await allNotificationsOf(ctx, userId),
    notificationSettings: await togglesOf(ctx, userId),
    devices: await devicesOf(ctx, userId),
  }),
  moveDisease: moveDiseaseNotifications,
};
