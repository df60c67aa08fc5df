import type { Guide } from './guide';

export const communityGuides: Guide[] = [
  {
    id: 'posts',
    title: { en: 'Ask a question or tell your story', ko: '질문하고 이야기 나누기' },
    steps: [
      {
        en: 'In **Community**, choose **Q&A** or **Peer posts** and tap **Write**.',
        ko: '**커뮤니티**에서 **묻고 답하기**나 **환우 이야기**를 고르고 **글쓰기**를 눌러요.',
      },
      {
        en: 'Write it, add up to four photos, and tap **Post**.',
        ko: '내용을 쓰고 **올리기**를 눌러요. 사진은 4장까지 넣을 수 있어요.',
      },
      {
        en: 'When an answer helps, tap **Mark answer accepted**.',
        ko: '도움이 된 답변이 있으면 **답변 채택**을 눌러요.',
      },
    ],
    notes: [
      {
        en: 'Every signed-in member can read it, with your nickname and its disease. Leave out real names and numbers.',
        ko: '글은 닉네임, 질환 이름과 함께 로그인한 모든 회원에게 보여요. 실명과 연락처는 쓰지 마세요.',
      },
      {
        en: '**Follow** tells you of new replies to someone else’s post. Its menu has **Report**, and can block the author.',
        ko: '다른 회원의 글을 **구독**하면 새 댓글을 알려 드려요. 글 메뉴에서 **신고**하거나 글쓴이를 차단할 수 있어요.',
      },
    ],
  },
  {
    id: 'shares',
    title: { en: 'Show your records in a post', ko: '건강 기록을 글에 첨부하기' },
    steps: [
      {
        en: 'While writing a post, tap **Attach a health share**.',
        ko: '글을 쓰면서 **건강 기록 첨부**를 눌러요.',
      },
      {
        en: 'Choose 7 to 90 days and what to include, and check **What others will see**.',
        ko: '7일에서 90일 사이의 기간과 포함할 기록을 고르고, **다른 회원에게 보이는 모습**을 확인해요.',
      },
      { en: 'Tap **Create and attach**.', ko: '**만들어서 첨부**를 눌러요.' },
    ],
    notes: [
      {
        en: 'It is a copy of daily figures, with no notes, medicine names or hospitals.',
        ko: '하루 단위 수치의 사본만 공유돼요. 메모, 약 이름, 병원은 들어가지 않아요.',
      },
      {
        en: 'To take it back, open **Settings › My shares** and tap **Revoke**.',
        ko: '공유를 거두려면 **설정 › 내 건강 기록 공유**에서 **철회**를 눌러요.',
      },
    ],
  },
  {
    id: 'news',
    title: { en: 'Follow news and trials', ko: '뉴스와 임상시험 소식 받기' },
    steps: [
      {
        en: 'Open **Content › News summaries**. Each summary says what kind of evidence it rests on.',
        ko: '**정보 › 뉴스 요약**을 열어요. 요약마다 어떤 근거에서 나온 소식인지 적혀 있어요.',
      },
      {
        en: 'Tap **Bookmark** to read one offline. If your disease has no news yet, you can ask for it there.',
        ko: '**북마크**하면 오프라인에서도 읽을 수 있어요. 내 질환의 뉴스가 아직 없다면 그 화면에서 요청할 수 있어요.',
      },
      {
        en: 'In **Trials**, open a trial and tap **Follow**, to be told when its status changes.',
        ko: '**임상시험**에서 시험을 열고 **관심 등록**을 누르면 상태가 바뀔 때 알려 드려요.',
      },
    ],
    notes: [
      {
        en: 'Choose what you hear of in **Settings › Notifications**. While the app is closed, these can come hours late.',
        ko: '받을 소식은 **설정 › 알림 설정**에서 골라요. 앱이 닫혀 있으면 몇 시간 늦게 올 수 있어요.',
      },
      {
        en: 'Talk to your care team before you change a treatment or join a trial.',
        ko: '치료를 바꾸거나 임상시험에 참여하기 전에는 담당 의료진과 상의해 주세요.',
      },
    ],
  },
  {
    id: 'joining',
    title: {
      en: 'Join an association and answer its surveys',
      ko: '환우회에 가입하고 설문에 답하기',
    },
    steps: [
      {
        en: 'Open one in **Associations** and tap **Join**. Where a manager approves each member, tap **Ask to join**.',
        ko: '**환우회** 탭에서 환우회를 열고 **가입하기**를 눌러요. 승인이 필요한 곳은 **가입 신청하기**를 눌러요.',
      },
      {
        en: 'Under **Surveys**, open a survey and tap **Answer**.',
        ko: '**설문**에서 설문을 열고 **응답하기**를 눌러요.',
      },
      {
        en: 'Check your answers, agree to their use, and tap **Submit**. They cannot be changed afterwards.',
        ko: '응답을 확인하고 이용에 동의한 뒤 **제출하기**를 눌러요. 제출하면 고칠 수 없어요.',
      },
    ],
    notes: [
      {
        en: 'Managers see your nickname, and survey totals for five or more people. They never see your answers, diseases or records.',
        ko: '운영자는 내 닉네임과 5명 이상을 묶은 설문 집계를 봐요. 내 응답, 질환, 건강 기록은 볼 수 없어요.',
      },
      {
        en: 'You can leave at any time. Answers that you sent stay in the totals.',
        ko: '언제든 탈퇴할 수 있어요. 이미 낸 응답은 집계에 남아요.',
      },
    ],
  },
  {
    id: 'applying',
    title: { en: 'Apply to a support programme', ko: '지원 사업 신청하기' },
    steps: [
      {
        en: 'On your association’s page, open one under **Programmes** and tap **Apply**.',
        ko: '환우회 페이지의 **지원 사업**에서 사업을 열고 **신청하기**를 눌러요.',
      },
      {
        en: 'Write your application, attach the documents, agree, and tap **Send application**.',
        ko: '신청 내용을 쓰고 서류를 첨부한 뒤, 동의하고 **신청서 보내기**를 눌러요.',
      },
      {
        en: 'You are notified of the decision. It is also in **Settings › My applications**.',
        ko: '결과는 알림으로 와요. **설정 › 내 신청 내역**에서도 볼 수 있어요.',
      },
    ],
    notes: [
      {
        en: 'Only you and the managers can open the documents. They are erased when you withdraw, or 90 days after the decision.',
        ko: '서류는 나와 운영자만 열 수 있어요. 신청을 취소하거나 결과가 나온 지 90일이 지나면 지워져요.',
      },
    ],
  },
];
