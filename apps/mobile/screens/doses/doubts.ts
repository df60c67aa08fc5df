import { dayOf } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import { latestSchedule } from '@rare/core/rules/medications/regimen';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { timeDoubt } from '@rare/core/rules/medications/which-dose';
import { FORMATS } from '../../lib/i18n/format';
import { currentLanguage } from '../../lib/i18n/text';
import { loadDosesAround } from '../../lib/records/doses';
import { doseText } from '../../locales/doses';
import { loadForLimits } from './actions';
import { wordPassedLimits, wordSpan } from './wording';

export interface Doubts {
  sentences: string[];
  /** An unrecorded dose that the time could be saved on instead. */
  likelier?: Dose;
}

async function aboutUnplanned(dose: Dose, at: Date): Promise<string[]> {
  const language = currentLanguage();
  const regimen = await loadForLimits(dose.medicationId, at);
  const logs = regimen.logs.filter(({ date, slot }) => date !== dose.date || slot !== dose.slot);
  const { startDate } = latestSchedule(regimen);
  const beforeStart = doseText.in(language)('beforeStart', {
    date: FORMATS[language].date(startDate),
  });
  return [
    ...(dayOf(at) < startDate ? [beforeStart] : []),
    ...wordPassedLimits({ ...regimen, logs }, at),
  ];
}

/** What to ask before saving that a dose was taken at a typed time. */
export async function doubtsAbout(dose: Dose, at: Date): Promise<Doubts> {
  const language = currentLanguage();
  const t = doseText.in(language, isGiven(dose));
  const { dayAndTime } = FORMATS[language];
  // An unplanned dose has no time of its own, so its neighbours are those of the typed one.
  const placed = dose.asNeeded ? { ...dose, date: dayOf(at) } : dose;
  const doubt = timeDoubt(dose, await loadDosesAround([placed], at), at);
  const likelier = dose.log ? undefined : doubt.likelier;
  const sentences = dose.asNeeded ? await aboutUnplanned(dose, at) : [];
  if (doubt.offMs !== undefined) {
    const values = { span: wordSpan(doubt.offMs), when: dayAndTime(dose.dueAt) };
    sentences.unshift(t(doubt.offMs < 0 ? 'longBefore' : 'longAfter', values));
  }
  if (likelier) sentences.push(t('otherUnrecorded', { when: dayAndTime(likelier.dueAt) }));
  return { sentences, likelier };
}
