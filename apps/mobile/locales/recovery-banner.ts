import { defineText } from '../lib/i18n/text';

export const recoveryText = defineText('recovery-banner', {
  unkept: {
    en: 'You left before keeping your recovery code. Without it, a forgotten password can lock you out.',
    ko: '복구 코드를 아직 보관하지 않았어요. 비밀번호를 잊으면 계정을 되찾기 어려워요.',
  },
  renew: { en: 'Get a new code', ko: '새 코드 받기' },
});
