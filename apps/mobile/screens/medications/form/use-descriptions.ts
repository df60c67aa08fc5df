import type { Descriptions } from '../../../lib/forms/options';
import { useFormats } from '../../../lib/i18n/format';
import { wordRhythm } from '../../../lib/i18n/rhythms';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { useWhose } from '../../../lib/records/people';
import { medicationFormText } from '../../../locales/medication-form';
import { medicationText } from '../../../locales/medications';
import { describeTimes } from './times-values';
import type { MedicationValues } from './values';

/** How the form's fields read where another device has changed one that was typed in. */
export function useDescriptions(given: boolean): Descriptions<MedicationValues> {
  const t = useText(medicationFormText, given);
  const words = useText(medicationText);
  const formats = useFormats();
  const language = useLanguage();
  const whose = useWhose();
  const date = (day: string): string => day && formats.date(day);
  return {
    personId: [t('whose'), (personId) => whose(personId) ?? ''],
    medicine: [t('medicine'), ({ name }) => name],
    doseText: t('dose'),
    unitsPerDose: words('unitsPerDose'),
    route: [t('route'), (route) => t(`route.${route}`)],
    instructions: t('instructions'),
    hospitalName: t('hospital'),
    rhythm: [t('howOften'), (type) => t(`rhythm.${type}`)],
    days: [t('weekdays'), (days) => wordRhythm({ type: 'weekdays', days }, language)],
    every: t('every'),
    unit: [t('unit'), (unit) => t(`unit.${unit}`)],
    lateMovesNext: t('lateMovesNext'),
    daysOn: t('daysOn'),
    daysOff: t('daysOff'),
    anchor: [t('countedFrom'), date],
    startDate: [t('startDate'), date],
    endDate: [t('endDate'), date],
    leastGapHours: t('leastGap'),
    mostIn24Hours: t('mostIn24Hours'),
    mustNotMiss: t('mustNotMiss'),
    ...describeTimes(t),
  };
}
