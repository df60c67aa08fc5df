import type { Language } from '@rare/core/contract/fields';
import type { Rhythm, Schedule } from '@rare/core/contract/records/medications';
import type { DoseChange } from '@rare/core/rules/medications/dose-changes';
import { shiftDay } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import { amountsOf, doseTextOf, timesOf } from '@rare/core/rules/medications/regimen';
import { rhythmText } from '../../locales/rhythms';
import { dotted, FORMATS } from './format';

const A_SUNDAY = '2023-01-01';

/** Sunday is 0. Korean calendars begin on Sunday and British ones on Monday. */
export const WEEK_ORDER: Record<Language, number[]> = {
  ko: [0, 1, 2, 3, 4, 5, 6],
  en: [1, 2, 3, 4, 5, 6, 0],
};

export function wordWeekday(weekday: number, language: Language): string {
  return FORMATS[language].weekday(shiftDay(A_SUNDAY, weekday));
}

export function wordRhythm(rhythm: Rhythm, language: Language, given?: boolean): string {
  const t = rhythmText.in(language, given);
  switch (rhythm.type) {
    case 'weekdays':
      return WEEK_ORDER[language]
        .filter((weekday) => rhythm.days.includes(weekday))
        .map((weekday) => wordWeekday(weekday, language))
        .join(', ');
    case 'interval':
      return t(`every.${rhythm.unit}`, { count: rhythm.every });
    case 'cycle':
      return t('cycle', { count: rhythm.daysOn, off: rhythm.daysOff });
    default:
      return t(rhythm.type);
  }
}

/** `Daily · 08:00, 20:00` */
export function wordTiming(
  rhythm: Rhythm,
  times: string[],
  language: Language,
  given?: boolean,
): string {
  return dotted(
    wordRhythm(rhythm, language, given),
    rhythm.type !== 'asNeeded' && times.join(', '),
  );
}

/** Keeps each number on one line with its unit. */
export const unbroken = (amount: string): string => amount.replace(/(\d) /g, '$1\u00a0');

/** `5 mg · Daily · 08:00`. Amounts that differ by time name their times themselves. */
export function wordDosing(schedule: Schedule, language: Language, given?: boolean): string {
  const times = amountsOf(schedule).length > 1 ? [] : timesOf(schedule);
  return dotted(
    unbroken(doseTextOf(schedule)),
    wordTiming(schedule.rhythm, times, language, given),
  );
}

export function wordChange(change: DoseChange, language: Language): string {
  const values = { dose: change.doseText, before: change.previousDoseText ?? '' };
  return rhythmText.in(language, isGiven(change))(`change.${change.kind}`, values);
}

/** The timing that a change led to, where the medicine goes on. */
export function wordTimingAfter(change: DoseChange, language: Language): string | false {
  const goesOn = !['paused', 'stopped', 'ended'].includes(change.kind);
  // Amounts that differ by time have already named them.
  const times = change.times.filter((time) => !change.doseText.includes(`(${time})`));
  return goesOn && wordTiming(change.rhythm, times, language, isGiven(change));
}
