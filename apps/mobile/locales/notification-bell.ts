import { defineText } from '../lib/i18n/text';

export const bellText = defineText('notification-bell', {
  none: { en: 'Notifications', ko: '알림' },
  unread: { en: 'Notifications, {{count}} unread', ko: '알림, 읽지 않은 알림 {{count}}개' },
});
