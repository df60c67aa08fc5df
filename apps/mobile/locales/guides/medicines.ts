import type { Guide } from './guide';

export const medicineGuides: Guide[] = [
  {
    id: 'medicines',
    title: { en: 'Add a medicine', ko: '약 등록하기' },
    steps: [
      {
        en: 'Open **Records › Medications** and tap **Add medication**.',
        ko: '**기록 › 복약**에서 **약 추가**를 눌러요.',
      },
      {
        en: 'Search for the medicine or type any name, then enter the **Dose**.',
        ko: '약을 검색하거나 이름을 직접 쓰고 **1회 용량**을 적어요.',
      },
      {
        en: 'Choose **How often**, and up to six times of day. For a rescue medicine choose **As needed**.',
        ko: '**복용 주기**와 시간을 정해요. 시간은 하루 6번까지예요. 응급약은 **필요할 때만**을 골라요.',
      },
      {
        en: 'Tap **Save**, and allow notifications if you are asked.',
        ko: '**저장**을 누르고, 알림을 허용할지 물으면 허용해 주세요.',
      },
    ],
    notes: [
      {
        en: '**Add another medicine** enters a whole prescription in one form.',
        ko: '**같은 처방의 약 추가**를 누르면 여러 약을 한 번에 등록할 수 있어요.',
      },
      {
        en: 'Records work without a connection. One that is marked **Pending** is sent when you are back online.',
        ko: '인터넷이 없어도 기록할 수 있어요. **동기화 대기** 표시가 있는 기록은 연결되면 자동으로 보내요.',
      },
    ],
  },
  {
    id: 'doses',
    title: { en: 'Record or correct a dose', ko: '복약 기록하고 고치기' },
    steps: [
      {
        en: 'On **Home**, tap **Taken** or **Skip**. If that was a slip, tap **Undo**.',
        ko: '**홈**에서 **복용함**이나 **건너뛰기**를 눌러요. 주사는 **투여함**으로 나와요. 잘못 눌렀다면 **되돌리기**를 눌러요.',
      },
      {
        en: 'For another day, tap that day in **Records › Medications**, then the dose.',
        ko: '다른 날의 기록은 **기록 › 복약**에서 그 날짜를 누른 뒤 복약을 골라요.',
      },
      {
        en: 'Set what happened and when. **Add amount, lot or note** keeps what was really given.',
        ko: '복용 여부와 시각을 고쳐요. **실제 용량·제조번호·메모 추가**에 자세히 남길 수도 있어요.',
      },
    ],
    notes: [
      {
        en: 'A dose with no record is **Missed** two hours after its time. You can still record it later.',
        ko: '예정 시각에서 2시간이 지나도록 기록이 없으면 **놓침**이 돼요. 나중에라도 기록할 수 있어요.',
      },
      {
        en: 'The app never tells you whether to take a late dose. Ask your doctor or pharmacist.',
        ko: '늦은 약을 먹어도 되는지는 앱이 알려 주지 않아요. 의사나 약사에게 물어보세요.',
      },
    ],
  },
  {
    id: 'changes',
    title: { en: 'Change, pause or stop a medicine', ko: '약 바꾸기, 쉬기, 중단하기' },
    steps: [
      {
        en: 'In **Records › Medications**, tap the medicine.',
        ko: '**기록 › 복약**에서 약을 눌러요.',
      },
      {
        en: '**Edit** changes it from the next unrecorded dose. **Plan a dose change** sets a new dose from a later day.',
        ko: '**수정**은 아직 기록하지 않은 다음 복약부터 적용돼요. 앞으로 바뀔 용량은 **용량 변경 예약**에 넣어요.',
      },
      {
        en: '**Pause** stops its reminders until you resume. **Stop taking** moves it to **Past medications**.',
        ko: '**일시 중지**하면 다시 시작할 때까지 알림이 멈춰요. **복용 중단**하면 **지난 약**으로 옮겨져요.',
      },
    ],
    notes: [
      {
        en: 'Stopping keeps the history. **Delete medication** erases it on every device, for good.',
        ko: '중단해도 기록은 남아요. **약 삭제**는 모든 기기에서 기록까지 지우고, 되돌릴 수 없어요.',
      },
      {
        en: '**Track stock** reminds you before the medicine runs out.',
        ko: '**남은 약 관리**를 켜면 약이 떨어지기 전에 알려 드려요.',
      },
    ],
  },
  {
    id: 'reminders',
    title: { en: 'Make sure that reminders ring', ko: '알림이 잘 오는지 확인하기' },
    steps: [
      {
        en: 'Open **Settings › Check my reminders**. It lists what is scheduled on this device.',
        ko: '**설정 › 알림 점검**에서 이 기기에 예약된 알림을 확인해요.',
      },
      { en: 'Tap **Send a test reminder**.', ko: '**테스트 알림 보내기**를 눌러요.' },
      {
        en: 'If none comes, go through **What can get in the way**. On Android, allow **Alarms & reminders**.',
        ko: '알림이 오지 않으면 **알림이 안 올 때**의 항목을 차례로 확인해요. 안드로이드에서는 **알람 및 리마인더**를 허용해 주세요.',
      },
    ],
    notes: [
      {
        en: 'A browser reminds you only while its tab is open, and on a phone only while the page is on screen. There, use **Put dose times in my calendar**.',
        ko: '브라우저에서는 탭이 열려 있을 때만, 휴대폰 브라우저에서는 화면을 보고 있을 때만 알림이 와요. 이럴 때는 **복약 시간을 캘린더에 넣기**를 이용해 주세요.',
      },
      {
        en: 'Open the app after you change time zones, so that every reminder follows local time.',
        ko: '시간대가 다른 곳에 도착하면 앱을 한 번 열어 주세요. 모든 알림이 현지 시각에 맞춰져요.',
      },
      {
        en: 'Reminders name no medicine until you turn on **Show names on the lock screen** in **Settings › Notifications**.',
        ko: '**설정 › 알림 설정**에서 **잠금 화면에 이름 표시**를 켜기 전에는 알림에 약 이름이 나오지 않아요.',
      },
    ],
  },
  {
    id: 'family',
    title: { en: 'Keep records for a child or relative', ko: '가족의 기록 관리하기' },
    steps: [
      {
        en: 'Open **Settings › People in my care** and tap **Add a person**.',
        ko: '**설정 › 돌보는 가족**에서 **가족 추가**를 눌러요.',
      },
      {
        en: 'In **Records**, choose whose records to see or add. Home shows everyone’s doses.',
        ko: '**기록**에서 누구의 기록을 보고 쓸지 골라요. 홈에는 가족 모두의 복약이 나와요.',
      },
      {
        en: 'To share the care, sign in to the same account on each phone.',
        ko: '여럿이 함께 돌본다면 각자의 휴대폰에서 같은 계정으로 로그인해요.',
      },
      {
        en: 'On each, open **Settings › Signed-in devices** and tap **Name this device**. Doses then say who recorded them.',
        ko: '휴대폰마다 **설정 › 로그인한 기기**에서 **이 기기 이름 정하기**를 해 두면 누가 기록했는지 알 수 있어요.',
      },
    ],
    notes: [
      {
        en: 'A phone that is offline does not know what another has recorded, and may still ring.',
        ko: '오프라인인 휴대폰은 다른 기기의 기록을 받지 못해서, 이미 기록한 약의 알림이 울릴 수 있어요.',
      },
      {
        en: 'If two phones change the same thing, the app shows both versions and asks which to keep.',
        ko: '두 기기에서 같은 내용을 다르게 고치면 둘 다 보여 드리고 어느 쪽을 남길지 물어요.',
      },
    ],
  },
];
