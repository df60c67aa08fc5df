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
  failed: { en: 'Reminders could not be scheduled.', ko: '알림을 예약하지 못했어요.' },
  openTab: {
    en: 'In a browser, reminders arrive only while this tab is open.',
    ko: '브라우저에서는 이 탭이 열려 있을 때만 알림이 와요.',
  },
  exactAlarms: {
    en: 'Allow “Alarms & reminders”, or Android may remind you up to an hour late.',
    ko: '‘알람 및 리마인더’를 허용해 주세요. 그렇지 않으면 알림이 최대 1시간 늦을 수 있어요.',
  },
  zone: {
    en: 'Your time zone changed. Reminders now follow local time.',
    ko: '시간대가 바뀌었어요. 이제 현지 시각에 맞춰 알려 드려요.',
  },
  shortGap: {
    en: '{{name}} at {{time}} comes {{gap}} h after the dose before, instead of {{usual}} h.',
    ko: '{{name}} {{time}} 복약은 이전 복약 후 {{gap}}시간 만이에요(평소 {{usual}}시간).',
  },
  askPharmacist: {
    en: 'If unsure, ask your doctor or pharmacist.',
    ko: '걱정되면 의사나 약사에게 물어보세요.',
  },
  gotIt: { en: 'Got it', ko: '확인' },
  openSetting: { en: 'Open setting', ko: '설정 열기' },
  turnOn: { en: 'Turn on', ko: '알림 켜기' },
});
