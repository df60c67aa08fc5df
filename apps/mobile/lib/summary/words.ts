import type { Language } from '@rare/core/contract/fields';
import type { DoseChange } from '@rare/core/rules/medications/dose-changes';
import { isGiven } from '@rare/core/rules/medications/given';
import {
  comingSteps,
  currentSchedule,
  doseTextOf,
  statusOf,
} from '@rare/core/rules/medications/regimen';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import { lastTaken } from '@rare/core/rules/medications/schedule';
import { summaryText } from '../../locales/summary';
import { dotted, FORMATS } from '../i18n/format';
import { wordStatus } from '../i18n/medication-status';
import { wordChange, wordDosing, wordTimingAfter } from '../i18n/rhythms';

/** How a medicine is taken today, for a clinician: `10 mg · Daily · 08:00 · from 9 Jun: 5 mg`. */
export function wordRegimen(
  regimen: Regimen,
  today: string,
  language: Language,
  maxSteps = 1,
): string {
  const { date } = FORMATS[language];
  const schedule = currentSchedule(regimen, today);
  const status = statusOf(regimen, today);
  const steps = status === 'active' ? comingSteps(schedule).slice(0, maxSteps) : [];
  return dotted(
    status !== 'active' && wordStatus(regimen, today, language),
    wordDosing(schedule, language, isGiven(regimen.medication)),
    ...steps.map((step) =>
      summaryText.in(language)('planned', { date: date(step.fromDate), dose: doseTextOf(step) }),
    ),
  );
}

/** When an infusion or as-needed medicine was last taken. The regimen's logs must reach today. */
export function wordLastTaken(regimen: Regimen, today: string, language: Language): string | null {
  const { type } = currentSchedule(regimen, today).rhythm;
  const log = type === 'interval' || type === 'asNeeded' ? lastTaken(regimen) : null;
  const { date, time } = FORMATS[language];
  return log && summaryText.in(language)('lastTaken', { when: `${date(log.at)} ${time(log.at)}` });
}

/** A change with the timing that it led to, where the medicine goes on. */
export function wordChangeInFull(change: DoseChange, language: Language): string {
  return dotted(wordChange(change, language), wordTimingAfter(change, language));
}
