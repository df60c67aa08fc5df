import { defineText } from '../lib/i18n/text';

export const rhythmText = defineText('rhythms', {
  daily: { en: 'Daily', ko: '매일' },
  asNeeded: { en: 'As needed', ko: '필요할 때' },
  'every.day': { en: 'Every {{count}} days', enOne: 'Daily', ko: '{{count}}일마다' },
  'every.week': { en: 'Every {{count}} weeks', enOne: 'Weekly', ko: '{{count}}주마다' },
  'every.month': { en: 'Every {{count}} months', enOne: 'Monthly', ko: '{{count}}개월마다' },
  cycle: {
    en: '{{count}} days on, {{off}} off',
    enOne: '1 day on, {{off}} off',
    ko: '{{count}}일 복용, {{off}}일 휴약',
    koGiven: '{{count}}일 투여, {{off}}일 휴약',
  },
  'change.started': {
    en: 'Started at {{dose}}',
    ko: '복용 시작: {{dose}}',
    koGiven: '투여 시작: {{dose}}',
  },
  'change.dose': { en: '{{before}} → {{dose}}', ko: '{{before}} → {{dose}}' },
  'change.timing': { en: 'Schedule changed', ko: '일정 변경' },
  'change.paused': { en: 'Paused', ko: '일시 중지' },
  'change.resumed': { en: 'Resumed at {{dose}}', ko: '다시 시작: {{dose}}' },
  'change.stopped': { en: 'Stopped', ko: '복용 중단', koGiven: '투여 중단' },
  'change.ended': { en: 'Last day', ko: '마지막 복용일', koGiven: '마지막 투여일' },
});
