import type { Language } from '@rare/core/contract/fields';
import { symptomText } from '../../locales/symptoms';

/** `45 s`, `2 min 10 s` or `3 h 5 min`, kept on one line. */
export function wordDuration(seconds: number, language: Language): string {
  const t = symptomText.in(language);
  const parts = [
    ['hours', Math.floor(seconds / 3600)],
    ['minutes', Math.floor(seconds / 60) % 60],
    ['seconds', seconds % 60],
  ] as const;
  const said = parts.filter(([, count]) => count > 0).map(([unit, count]) => t(unit, { count }));
  return (said.join(' ') || t('seconds', { count: 0 })).replace(/ /g, '\u00a0');
}
