import type { Language } from '@rare/core/contract/fields';
import { daysApart } from '@rare/core/rules/local-time';
import { dotted, FORMATS } from '../../lib/i18n/format';
import { renewalText } from '../../locales/renewals';

/** Past this, a count of days says less than the date. */
export const DAYS_COUNTED = 92;

/** `Ends 5 Mar 2027 · 58 days left` */
export function wordEnd(endDate: string, today: string, language: Language): string {
  const t = renewalText.in(language);
  const count = daysApart(today, endDate);
  const date = FORMATS[language].fullDate(endDate);
  if (count < 0) return t('ended', { date });
  const left = count === 0 ? t('lastDay') : t('daysLeft', { count });
  return dotted(t('ends', { date }), count <= DAYS_COUNTED && left);
}
