import type { Language } from '@rare/core/contract/fields';
import { isGiven } from '@rare/core/rules/medications/given';
import { currentSchedule, stateSince, statusOf } from '@rare/core/rules/medications/regimen';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import { medicationText } from '../../locales/medications';
import { FORMATS } from './format';

/** `Paused`, `Starts 8 Feb`, `Stopped 3 Jan`… */
export function wordStatus(regimen: Regimen, today: string, language: Language): string {
  const status = statusOf(regimen, today);
  const { startDate, endDate } = currentSchedule(regimen, today);
  const date =
    status === 'upcoming' ? startDate : (status === 'ended' && endDate) || stateSince(regimen);
  return medicationText.in(language, isGiven(regimen.medication))(`status.${status}`, {
    date: FORMATS[language].date(date),
  });
}
