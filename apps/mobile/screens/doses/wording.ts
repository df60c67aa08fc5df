// Phrases about doses that are also needed outside components.
import type { DoseLog } from '@rare/core/contract/records/medications';
import { MINUTE_MS } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import { passedLimits } from '@rare/core/rules/medications/limits';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { excerpt } from '@rare/core/rules/text/text';
import { dotted, FORMATS } from '../../lib/i18n/format';
import { currentLanguage, type KeyOf, type Translate } from '../../lib/i18n/text';
import { doseText } from '../../locales/doses';

const t: Translate<KeyOf<typeof doseText>> = (key, values) =>
  doseText.in(currentLanguage())(key, values);

/** The medicines of some doses, each once. */
export function namesOf(doses: Dose[]): string {
  return [...new Set(doses.map(({ name }) => name))].join(', ');
}

/** `2 h 49 min`, or whole days from three on. */
export function wordSpan(ms: number): string {
  const total = Math.round(Math.abs(ms) / MINUTE_MS);
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours >= 72) return t('days', { count: Math.round(hours / 24) });
  const parts = [
    hours > 0 && t('hours', { count: hours }),
    (minutes > 0 || hours === 0) && t('minutes', { count: minutes }),
  ];
  return parts.filter(Boolean).join(' ');
}

/** When a log was made, and on which device if that has a name. */
export function wordLogTime({ at, deviceName }: DoseLog): string {
  return dotted(FORMATS[currentLanguage()].dayAndTime(at), deviceName);
}

/** A dose's amount, and what its log adds: `1500 IU instead of 2000 IU · Lot A12 · Left arm`. */
export function wordGiven({ doseText: given, log }: Dose): string {
  const { planned, lot, site, note } = log ?? {};
  return dotted(
    planned ? t('insteadOf', { given, due: planned.doseText }) : given,
    lot && t('lotIs', { lot }),
    site,
    note && excerpt(note, 60),
  );
}

/** A sentence for each limit that one more dose would pass. */
export function wordPassedLimits(regimen: Regimen, at: Date): string[] {
  const t = doseText.in(currentLanguage(), isGiven(regimen.medication));
  const { leastGapMinutes, mostIn24Hours } = regimen.medication;
  const { near, count } = passedLimits(regimen, at);
  return [
    near && t('alreadyRecordedAt', { when: wordLogTime(near) }),
    near && leastGapMinutes && t('underGap', { gap: wordSpan(leastGapMinutes * MINUTE_MS) }),
    count && mostIn24Hours && t('overMost', { count, most: mostIn24Hours }),
  ].filter((sentence) => typeof sentence === 'string');
}
