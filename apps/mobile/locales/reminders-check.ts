import { defineText } from '../lib/i18n/text';

export const checkRemindersText = defineText('reminders-check', {
  title: { en: 'Check my reminders', ko: '알림 점검' },
  scheduled: {
    en: '{{count}} reminders scheduled',
    enOne: '1 reminder scheduled',
    ko: '알림 {{count}}개가 예약되어 있어요',
  },
  none: { en: 'Nothing is scheduled', ko: '예약된 알림이 없어요' },
  noneBody: {
    en: 'Add a medication or a visit in Records, and its reminders appear here.',
    ko: '기록에서 약이나 진료를 추가하면 알림이 여기에 보여요.',
  },
  turnedOff: {
    en: 'Dose or visit reminders are turned off on this device.',
    ko: '이 기기에서 복약 또는 진료 알림이 꺼져 있어요.',
  },
  change: { en: 'Change', ko: '변경' },
  until: {
    en: 'They run out at {{time}} on {{day}}. Each time you open the app, it schedules more.',
    ko: '{{day}} {{time}} 전까지 예약되어 있어요. 앱을 열 때마다 이어서 예약해요.',
  },
  someUntil: {
    en: 'Some repeat with no end date. The rest run out at {{time}} on {{day}}, unless you open the app before then.',
    ko: '일부는 계속 반복돼요. 나머지는 {{day}} {{time}} 전까지 예약되어 있고, 앱을 열면 이어서 예약해요.',
  },
  forEver: {
    en: 'Doses repeat with no end date, even if you never open the app. The coming week is listed below.',
    ko: '앱을 열지 않아도 복약 알림이 계속 반복돼요. 아래는 앞으로 일주일의 알림이에요.',
  },
  complete: {
    en: 'That is all of them. The last is at {{time}} on {{day}}.',
    ko: '모든 알림이 예약되었어요. 마지막 알림은 {{day}} {{time}}에 와요.',
  },
  followUps: {
    en: 'Plus {{count}} follow-ups, which ring only for a dose not yet recorded.',
    enOne: 'Plus 1 follow-up, which rings only if the dose is not yet recorded.',
    ko: '기록이 없을 때만 울리는 ‘한 번 더 알림’도 {{count}}개 있어요.',
  },
  sendTest: { en: 'Send a test reminder', ko: '테스트 알림 보내기' },
  testSent: { en: 'It arrives in {{count}} seconds.', ko: '{{count}}초 뒤에 도착해요.' },
  testBlocked: { en: 'Allow notifications first.', ko: '먼저 알림을 허용해 주세요.' },

  inTheWay: { en: 'What can get in the way', ko: '알림이 안 올 때' },
  permission: { en: 'Notification permission', ko: '알림 권한' },
  granted: { en: 'Allowed', ko: '허용됨' },
  unasked: {
    en: 'Not allowed yet. Tap to allow.',
    ko: '아직 허용하지 않았어요. 눌러서 허용해 주세요.',
  },
  denied: { en: 'Off. Tap to open settings.', ko: '꺼져 있어요. 눌러서 설정을 열어 주세요.' },
  deniedInBrowser: {
    en: 'Blocked. Allow notifications from the icon beside the address bar.',
    ko: '차단되어 있어요. 주소창 옆 아이콘에서 알림을 허용해 주세요.',
  },
  unsupported: {
    en: 'This browser has no notifications. Reminders appear inside the page.',
    ko: '이 브라우저는 알림을 지원하지 않아 화면 안에서만 보여요.',
  },
  exactAlarms: { en: 'Alarms & reminders', ko: '알람 및 리마인더' },
  exactAlarmsBody: {
    en: 'Unless this is allowed, a reminder can be an hour late, and an unused app may get only one a day.',
    ko: '허용하지 않으면 알림이 1시간까지 늦고, 앱을 한동안 쓰지 않으면 하루 한 번만 올 수도 있어요.',
  },
  battery: { en: 'Battery saving', ko: '배터리 최적화' },
  batteryBody: {
    en: 'Set this app to unrestricted, so that the phone does not put it to sleep.',
    ko: '앱이 절전 상태가 되지 않도록 ‘제한 없음’으로 설정해 주세요.',
  },
  focus: { en: 'Focus modes', ko: '집중 모드' },
  focusBody: {
    en: 'Allow Time Sensitive Notifications, so that reminders get through.',
    ko: '‘긴급한 알림’을 허용하면 집중 모드에서도 알림이 와요.',
  },
  backgroundRefresh: { en: 'Background App Refresh', ko: '백그라운드 앱 새로 고침' },
  backgroundRefreshBody: {
    en: 'Reminders ring without it. With it, iOS may let the app sync and fetch replies in the background.',
    ko: '꺼져 있어도 복약·진료 알림은 와요. 켜 두면 백그라운드에서 동기화하고 새 댓글을 가져올 수 있어요.',
  },
  frozenPage: { en: 'Only while this page is on screen', ko: '이 화면을 보고 있을 때만 울려요' },
  frozenPageBody: {
    en: 'A phone pauses the page soon after you leave it or lock the screen, even from the Home Screen.',
    ko: '다른 앱으로 가거나 화면을 잠그면 곧 멈춰요. 홈 화면에 추가해도 마찬가지예요.',
  },
  whenClosed: { en: 'When this page is closed', ko: '이 화면을 닫아도' },
  calendar: { en: 'Put dose times in my calendar', ko: '복약 시간을 캘린더에 넣기' },
  calendarBody: {
    en: 'Repeating alarms that name no medicine or amount. They ring even for a dose you have recorded.',
    ko: '약 이름과 용량 없이 시간만 반복해서 알려요. 이미 기록한 복약도 울려요.',
  },
  openTab: { en: 'Keep this tab open', ko: '이 탭을 열어 두세요' },
  openTabBody: {
    en: 'A browser reminds you only while a tab is open. The phone app also does when it is closed.',
    ko: '브라우저는 탭이 열려 있을 때만 알려요. 휴대폰 앱은 닫혀 있어도 알려 드려요.',
  },
  comingUp: { en: 'Scheduled on this device', ko: '이 기기에 예약된 알림' },
});
