import { defineText } from '../lib/i18n/text';

export const firstStepText = defineText('firstSteps', {
  title: { en: 'First steps', ko: '이렇게 시작해 보세요' },
  hide: { en: 'Hide', ko: '숨기기' },
  person: { en: 'Add the person you care for', ko: '돌보는 가족 추가하기' },
  personCaption: { en: 'Their records stay apart from yours', ko: '내 기록과 따로 관리돼요' },
  timer: { en: 'Put a timer on Home', ko: '홈에 타이머 두기' },
  timerCaption: {
    en: '{{name}}: one tap starts timing it',
    ko: '한 번만 누르면 {{name}} 시간을 잴 수 있어요',
  },
  timerAdded: { en: 'The timer is at the top of Home', ko: '홈 맨 위에 타이머를 두었어요' },
  help: { en: 'See what help there is', ko: '받을 수 있는 도움 알아보기' },
  helpCaption: { en: 'The disease, and help with costs', ko: '질환 정보와 의료비 지원' },
  peers: { en: 'Meet others like you', ko: '같은 질환을 겪는 사람들 만나기' },
  peersCaption: { en: 'Read their questions, or ask yours', ko: '질문을 읽거나 직접 물어보세요' },
  card: { en: 'Fill in an emergency card', ko: '응급 카드 작성하기' },
  cardCaption: {
    en: 'For staff who do not know the disease',
    ko: '질환을 모르는 의료진에게 보여 줘요',
  },
});
