import { screen } from '../screen';

export const notificationsScreens = {
  Notifications: screen({
    path: 'notifications',
    access: 'records',
    load: () => import('../../screens/notifications/center'),
  }),
  NotificationSettings: screen({
    path: 'settings/notifications',
    access: 'records',
    load: () => import('../../screens/notifications/settings'),
  }),
};
