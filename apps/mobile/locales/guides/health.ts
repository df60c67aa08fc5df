import type { Guide } from './guide';

export const healthGuides: Guide[] = [
  {
    id: 'symptoms',
    title: { en: 'Log a symptom', ko: '증상 기록하기' },
    steps: [
      {
        en: 'Tap the symptom on **Home**, or **Log a symptom** in **Records › Symptoms**.',
        ko: '**홈**에서 증상을 누르거나, **기록 › 증상**에서 **증상 기록**을 눌러요.',
      },
      {
        en: 'Choose a **Severity** from 1 to 10. Change the time if it happened earlier.',
        ko: '**심한 정도**를 1부터 10 사이에서 골라요. 지난 일이라면 시각을 바꿔요.',
      },
      {
        en: 'Add a duration, triggers, a photo or a medicine given if you like, and tap **Save**.',
        ko: '필요하면 지속 시간, 유발 요인, 사진, 사용한 약을 더하고 **저장**을 눌러요.',
      },
    ],
    notes: [
      {
        en: 'To time a seizure or attack, turn on **Timer on Home** for it in the **Symptom list**. The timer sounds no alarm.',
        ko: '발작처럼 시간을 재야 하는 증상은 **증상 목록**에서 **홈에 타이머 두기**를 켜 두세요. 타이머는 경보를 울리지 않아요.',
      },
      {
        en: '**Pattern** charts 30 days to 12 months. It shows what you logged, and not a cause.',
        ko: '**증상 패턴**에서 30일부터 12개월까지의 그래프를 볼 수 있어요. 기록을 정리해 보여 줄 뿐, 원인을 알려 주지는 않아요.',
      },
    ],
  },
  {
    id: 'visits',
    title: { en: 'Prepare for a visit', ko: '진료 준비하기' },
    steps: [
      {
        en: 'In **Records › Visits**, tap **Add visit**. Enter the hospital and time, and choose when to be reminded.',
        ko: '**기록 › 진료**에서 **진료 일정 추가**를 눌러 병원과 일시를 적고, 언제 알림을 받을지 골라요.',
      },
      {
        en: 'Open the visit and write your **Questions to ask** as they come to you.',
        ko: '궁금한 것이 생길 때마다 진료를 열어 **물어볼 것**에 적어 둬요.',
      },
      {
        en: 'Before you go, open **Summary for my doctor** and tap **Create PDF**.',
        ko: '병원에 가기 전에 **진료용 요약**에서 **PDF 만들기**를 눌러요.',
      },
      {
        en: 'Afterwards tap **Mark done**, add your notes, and **Book the next one**.',
        ko: '다녀온 뒤에는 **진료 완료**를 누르고 메모를 남긴 다음 **다음 진료 추가**를 눌러요.',
      },
    ],
    notes: [
      {
        en: 'The PDF can be in Korean or English. It is made on your device, and goes only where you send it.',
        ko: 'PDF는 한국어나 영어로 만들 수 있어요. 이 기기에서 만들어지고, 직접 보내기 전에는 어디에도 전달되지 않아요.',
      },
      {
        en: 'This does not make an appointment with the hospital.',
        ko: '앱에 일정을 추가해도 병원에 예약되지는 않아요.',
      },
    ],
  },
  {
    id: 'measurements',
    title: { en: 'Keep test results and renewal dates', ko: '검사 수치와 갱신일 적어 두기' },
    steps: [
      {
        en: 'In **Records › Measurements**, tap **Add a measurement**.',
        ko: '**기록 › 측정·검사 수치**에서 **측정값 추가**를 눌러요.',
      },
      {
        en: 'Copy the value and unit from your report. **Add another result** takes more from the same day.',
        ko: '결과지의 값과 단위를 그대로 옮겨요. 여러 항목은 **같은 날 수치 더 추가**로 이어서 적어요.',
      },
      {
        en: 'For 산정특례 or anything else that runs out, open **Records › Renewals** and tap **Add a renewal**.',
        ko: '산정특례처럼 기한이 있는 것은 **기록 › 갱신·재등록**에서 **갱신 일정 추가**를 눌러 종료일을 적어요.',
      },
    ],
    notes: [
      {
        en: 'You are reminded of a renewal 3 months, 30 days and 7 days before its end.',
        ko: '갱신 일정은 종료 3개월, 30일, 7일 전에 알려 드려요.',
      },
      {
        en: '**Records › Timeline** shows doses, symptoms, results and visits by day, and searches your notes.',
        ko: '**기록 › 타임라인**에서 복약, 증상, 수치, 진료를 날짜별로 보고 메모를 검색할 수 있어요.',
      },
    ],
  },
  {
    id: 'emergency',
    title: { en: 'Fill in the emergency card', ko: '응급 카드 만들기' },
    steps: [
      {
        en: 'Open **Records › Emergency card** and tap **Fill in the card**.',
        ko: '**기록 › 응급 카드**에서 **카드 작성하기**를 눌러요.',
      },
      {
        en: 'Write the diagnosis, allergies, cautions and whom to call, then tap **Save**.',
        ko: '진단명, 알레르기, 주의 사항, 비상 연락처를 적고 **저장**을 눌러요.',
      },
    ],
    notes: [
      {
        en: 'Its medicines come from your medication list. It opens offline, but not from the lock screen.',
        ko: '사용 중인 약은 약 목록에서 자동으로 가져와요. 인터넷이 없어도 열리지만 잠금 화면에서는 열 수 없어요.',
      },
      {
        en: 'In an emergency, call the emergency services first: 119 in Korea.',
        ko: '응급 상황에는 먼저 119에 연락하세요.',
      },
    ],
  },
];
