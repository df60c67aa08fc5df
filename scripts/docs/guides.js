import { GUIDE_GROUPS } from '../../apps/mobile/locales/guides';

const OPENING = {
  en: ['# Guide', 'The app shows these guides under Settings › Help. [한국어](guide.ko.md)'],
  ko: ['# 사용 안내', '앱의 설정 › 도움말에서도 볼 수 있어요. [English](guide.md)'],
};

/** The app's Help as one page. */
export function guidePage(language) {
  const blocksOf = ({ title, steps, notes }) => [
    `### ${title[language]}`,
    steps.map((step, index) => `${index + 1}. ${step[language]}`).join('\n'),
    ...notes.map((note) => note[language]),
  ];
  return [
    ...OPENING[language],
    ...GUIDE_GROUPS.flatMap(({ title, guides }) => [
      `## ${title[language]}`,
      ...guides.flatMap(blocksOf),
    ]),
  ];
}
