import type { Guide } from './guide';

export const managerGuides: Guide[] = [
  {
    id: 'register',
    title: {
      en: 'Register an association and invite members',
      ko: '환우회 등록하고 회원 초대하기',
    },
    steps: [
      {
        en: 'In **Associations**, tap **Register an association**. When an editor approves it, you are its manager.',
        ko: '**환우회** 탭에서 **환우회 등록하기**를 눌러요. 편집자가 승인하면 운영자가 돼요.',
      },
      {
        en: 'On its page, tap **Joining** and choose **Join at once** or **A manager approves each join**.',
        ko: '환우회 페이지의 **가입 방식**에서 **바로 가입**이나 **운영자 승인 후 가입**을 골라요.',
      },
      {
        en: 'Tap **Invite** for a link and a QR code.',
        ko: '**초대하기**에서 링크와 QR 코드를 받아 나눠 주세요.',
      },
      {
        en: 'If you approve joins, the page says how many are waiting. Tap that to **Approve** or **Decline** each.',
        ko: '승인 후 가입이라면 페이지에 기다리는 인원이 나와요. 그 줄을 눌러 **승인**하거나 **거절**해요.',
      },
    ],
    notes: [
      {
        en: '**New invitation** makes a link that skips approval, for people you already know.',
        ko: '이미 아는 분들에게는 **초대장 만들기**로 승인 없이 가입하는 링크를 보낼 수 있어요.',
      },
      {
        en: 'Tap **Members** to appoint a manager or remove someone. The last manager appoints another before leaving.',
        ko: '**회원** 버튼을 눌러 운영자를 지정하거나 회원을 강제 탈퇴시킬 수 있어요. 마지막 운영자는 다른 운영자를 지정한 뒤에 탈퇴할 수 있어요.',
      },
    ],
  },
  {
    id: 'notices',
    title: { en: 'Publish a notice or campaign', ko: '공지와 캠페인 올리기' },
    steps: [
      {
        en: 'Under **Notices**, tap **New notice**. Write it, and add any photos or PDFs.',
        ko: '**공지**에서 **공지 쓰기**를 눌러 내용을 쓰고, 필요하면 사진이나 PDF를 첨부해요.',
      },
      {
        en: 'Turn off **Members only** if anyone may read it. **Make it a campaign** lets members add their support.',
        ko: '누구나 읽게 하려면 **회원 전용**을 꺼요. **캠페인으로 올리기**를 켜면 회원의 지지를 모을 수 있어요.',
      },
      { en: 'Tap **Publish and notify members**.', ko: '**올리고 회원에게 알리기**를 눌러요.' },
    ],
    notes: [
      {
        en: 'An edit notifies nobody. Of a campaign’s supporters you see only the number.',
        ko: '공지를 고칠 때는 알림이 가지 않아요. 캠페인은 지지한 인원수만 볼 수 있어요.',
      },
    ],
  },
  {
    id: 'surveys',
    title: { en: 'Run a survey', ko: '설문 진행하기' },
    steps: [
      {
        en: 'Under **Surveys**, tap **New survey**. Use a template, or write your own questions.',
        ko: '**설문**에서 **설문 만들기**를 눌러요. 템플릿으로 시작하거나 질문을 직접 써요.',
      },
      {
        en: 'Under **Who receives the results**, name everyone outside the association who will.',
        ko: '환우회 밖에 결과를 전달한다면 **결과를 받는 곳**에 모두 적어요.',
      },
      {
        en: 'Try it with **Preview**, then tap **Save draft** and **Publish**.',
        ko: '**미리 보기**로 확인하고 **초안 저장**을 누른 뒤 **설문 게시**를 눌러요.',
      },
      {
        en: 'Once it has closed, tap **Publish results to members**. **See results** leads to a report and a CSV file.',
        ko: '마감한 뒤 **회원에게 결과 공개**를 눌러요. **결과 보기**에서 보고서와 CSV 파일을 받을 수 있어요.',
      },
    ],
    notes: [
      {
        en: 'Questions and recipients cannot change after the first response.',
        ko: '첫 응답이 들어오면 질문과 결과를 받는 곳은 고칠 수 없어요.',
      },
      {
        en: 'To protect members, a question needs five answers to be shown, and many figures wait until closing.',
        ko: '회원을 보호하려고 응답이 5건 이상인 질문만 보여 주고, 일부 결과는 마감 뒤에야 나와요.',
      },
      {
        en: '**Repeat as a new round** shows a trend for the questions that you leave unchanged.',
        ko: '**다음 회차 만들기**로 반복하면 그대로 둔 질문의 추이를 볼 수 있어요.',
      },
    ],
  },
  {
    id: 'programmes',
    title: { en: 'Run a support programme', ko: '지원 사업 운영하기' },
    steps: [
      {
        en: 'Under **Programmes**, tap **New programme**. Say who can apply, what is offered, the deadline and any documents.',
        ko: '**지원 사업**에서 **지원 사업 올리기**를 눌러 신청 자격, 지원 내용, 신청 기한, 제출 서류를 적어요.',
      },
      { en: 'Tap **Publish and notify members**.', ko: '**올리고 회원에게 알리기**를 눌러요.' },
      {
        en: 'Open **Review applications**, and choose **Accept**, **Decline** or **Ask for more**. The applicant is notified.',
        ko: '**신청서 검토**에서 **선정**, **미선정**, **보완 요청** 중 하나를 고르면 신청자에게 알림이 가요.',
      },
    ],
    notes: [
      {
        en: 'To end applications early, move the deadline.',
        ko: '신청을 일찍 마감하려면 신청 기한을 앞당겨요.',
      },
      {
        en: 'Documents are erased 90 days after your decision. Copies that you save are yours to protect and delete.',
        ko: '서류는 결과가 나온 지 90일 뒤에 지워져요. 따로 저장한 사본은 직접 안전하게 보관하고 지워 주세요.',
      },
    ],
  },
];
