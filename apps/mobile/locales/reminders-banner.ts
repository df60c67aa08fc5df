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
  frozenPage: {
    en: 'A phone pauses this page soon after you leave it, and reminders stop. Your calendar can ring instead.',
    ko: '휴대폰에서는 이 화면을 벗어나면 곧 알림이 멈춰요. 대신 캘린더로 알림을 받을 수 있어요.',
  },
  seeHow: { en: 'See how', ko: '방법 보기' },
  calendarOutdated: {
    en: 'Your calendar no longer has the right dose times. Delete the old dose events there, then add the new ones.',
    ko: '캘린더의 복약 시간이 지금 일정과 달라요. 예전 복약 일정을 지우고 새로 추가해 주세요.',
  },
  renew: { en: 'Get the new times', ko: '새 시간 받기' },
  noDoseTimes: {
    en: 'There are no dose times to add.',
    ko: '추가할 복약 시간이 없어요.',
  },
  openTheFile: {
    en: 'Open the file with your calendar, and check that the events have an alert.',
    ko: '받은 파일을 캘린더로 열고, 일정에 알림이 켜져 있는지 확인해 주세요.',
  },
  installAsk: {
    en: 'Add this app to your Home Screen. It opens faster, and the browser is less likely to clear your records.',
    ko: '홈 화면에 추가하면 바로 열 수 있고, 브라우저가 기록을 지울 위험도 줄어요.',
  },
  installFromMenu: {
    en: 'Choose “Add to Home screen” in the browser’s menu. The browser is then less likely to clear your records.',
    ko: '브라우저 메뉴에서 ‘홈 화면에 추가’를 선택해 주세요. 브라우저가 기록을 지울 위험이 줄어요.',
  },
  installOnIos: {
    en: 'Safari can clear unsent records after a week without a visit. Tap Share, then “Add to Home Screen”, and sign in there once your records have synced.',
    ko: 'Safari는 일주일 동안 열지 않으면 보내지 못한 기록을 지울 수 있어요. 공유 › ‘홈 화면에 추가’를 누르고, 기록이 동기화된 뒤 그 앱에서 로그인해 주세요.',
  },
  install: { en: 'Add to Home Screen', ko: '홈 화면에 추가' },
  exactAlarms: {
    en: 'Allow “Alarms & reminders”. Without it reminders can be an hour late, and drop to one a day if you leave the app unused.',
    ko: '‘알람 및 리마인더’를 허용해 주세요. 그렇지 않으면 알림이 1시간까지 늦고, 앱을 한동안 쓰지 않으면 하루 한 번만 올 수도 있어요.',
  },
  zone: {
    en: 'Your time zone changed. Reminders now follow local time.',
    ko: '시간대가 바뀌었어요. 이제 현지 시각에 맞춰 알려 드려요.',
  },
  shortGap: {
    en: '{{name}} at {{time}} comes {{gap}} h after the dose before, instead of {{usual}} h.',
    ko: '{{name}} {{time}} 복약은 이전 복약 후 {{gap}}시간 만이에요(평소 {{usual}}시간).',
  },
  longGap: {
    en: '{{name}}: the next dose ({{when}}) comes {{gap}} h after the dose before, instead of {{usual}} h.',
    ko: '{{name}}: 다음 복약({{when}})은 이전 복약 후 {{gap}}시간 만이에요(평소 {{usual}}시간).',
  },
  askPharmacist: {
    en: 'If unsure, ask your doctor or pharmacist.',
    ko: '걱정되면 의사나 약사에게 물어보세요.',
  },
  gotIt: { en: 'Got it', ko: '확인' },
  openSetting: { en: 'Open setting', ko: '설정 열기' },
  turnOn: { en: 'Turn on', ko: '알림 켜기' },
});
