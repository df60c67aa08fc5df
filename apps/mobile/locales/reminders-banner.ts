import { defineText } from '../lib/i18n/text';

export const remindersBannerText = defineText('reminders-banner', {
  denied: {
    en: 'Reminders are off — enable notifications in settings.',
    ko: '알림이 꺼져 있어요. 설정에서 알림을 켜 주세요.',
  },
  unasked: {
    en: 'Allow notifications to be reminded of doses and visits.',
    ko: '알림을 허용하면 복약과 진료 시간을 알려 드려요.',
  },
  unsupported: {
    en: 'This browser cannot show notifications. Reminders appear only inside this page.',
    ko: '이 브라우저는 알림을 지원하지 않아요. 알림은 이 화면 안에서만 보여요.',
  },
  turnOn: { en: 'Turn on', ko: '알림 켜기' },
});
