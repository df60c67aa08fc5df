import type { Language } from '@rare/core/contract/fields';
import type { Step } from '@rare/core/contract/records/medications';
import { isGiven } from '@rare/core/rules/medications/given';
import { idOfStep } from '@rare/core/rules/medications/plan-diff';
import { amountsOf, doseTextOf, timesOf } from '@rare/core/rules/medications/regimen';
import type { Regimen, Version } from '@rare/core/rules/medications/regimen';
import { clashText } from '../../locales/schedule-clash';
import { dotted, FORMATS } from './format';
import { wordDosing, wordRhythm } from './rhythms';

export function wordStep(step: Step, language: Language): string {
  const { slots } = step;
  const times = slots && amountsOf(step).length === 1 && timesOf({ slots }).join(', ');
  const date = FORMATS[language].date(step.fromDate);
  return clashText.in(language)('step', { date, dose: dotted(doseTextOf(step), times) });
}

/** What the author of one version changed, a line for each part. */
export function wordEdits(
  { medication, schedules }: Regimen,
  version: Version,
  language: Language,
): string[] {
  const given = isGiven(medication);
  const t = clashText.in(language, given);
  const { date, number } = FORMATS[language];
  if (!version.changed)
    return [
      dotted(
        version.state !== 'active' && t(`state.${version.state}`),
        wordDosing(version, language, given),
      ),
    ];

  const { state, doseText, unitsPerDose, rhythm, startDate, endDate, slots, steps } =
    version.changed;
  // A time or step that the other device removed is found in an earlier version.
  const known = schedules.slice(0, schedules.indexOf(version) + 1).reverse();
  const timeOfSlot = (name: string): string =>
    known.flatMap((one) => one.slots).find(({ slot }) => slot === name)?.time ?? name;
  const stepOf = (id: string): Step | undefined =>
    known.flatMap((one) => one.steps).find((step) => idOfStep(step) === id);
  const counted = rhythm && 'anchor' in rhythm && t('countedFrom', { date: date(rhythm.anchor) });

  return [
    state && t(`state.${state}`),
    doseText && t('dose', { dose: doseText }),
    unitsPerDose && t('units', { units: number(unitsPerDose) }),
    rhythm && t('rhythm', { rhythm: dotted(wordRhythm(rhythm, language, given), counted) }),
    startDate && t('startDate', { date: date(startDate) }),
    endDate === null ? t('noEndDate') : endDate && t('endDate', { date: date(endDate) }),
    ...(slots?.removed ?? []).map((slot) => t('timeRemoved', { time: timeOfSlot(slot) })),
    ...(slots?.added ?? []).map(({ time, amount }) =>
      dotted(t('timeAdded', { time }), amount?.doseText),
    ),
    ...(slots?.edited ?? []).flatMap(({ slot, time, amount }) => [
      time && t('timeMoved', { time }),
      amount !== undefined &&
        t('doseAt', { time: time ?? timeOfSlot(slot), dose: (amount ?? version).doseText }),
    ]),
    ...(steps?.removed ?? [])
      .map(stepOf)
      .map((step) => step && t('stepRemoved', { date: date(step.fromDate) })),
    ...(steps?.added ?? []).map((step) => wordStep(step, language)),
    ...(steps?.edited ?? []).map((edit) => {
      const step = stepOf(edit.id);
      return step && wordStep({ ...step, ...edit }, language);
    }),
  ].filter((line) => typeof line === 'string');
}
