import type { Schedule } from '@rare/core/contract/records/medications';
import { slotsInOrder } from '@rare/core/rules/medications/regimen';
import { readNumber } from '@rare/core/rules/text/numbers';
import type { Descriptions } from '../../../lib/forms/options';
import { dotted } from '../../../lib/i18n/format';

export interface TypedAmount {
  doseText: string;
  unitsPerDose: string;
  /** The stored time that it belongs to, so that a form notices when the times are reordered under it. */
  time?: string;
}

export const NO_AMOUNT: TypedAmount = { doseText: '', unitsPerDose: '1' };

/** The times of day as typed. */
export interface TimesValues {
  times: string[];
  /** The member has asked to give some times an amount of their own. */
  varies: boolean;
  /** In the order of `times`. One that is missing or empty is the usual dose. */
  amounts: TypedAmount[];
}

export function timesValues(schedule: Schedule): TimesValues {
  const slots = slotsInOrder(schedule);
  return {
    times: slots.map(({ time }) => time),
    varies: slots.some(({ amount }) => amount),
    amounts: slots.map(({ amount, time }) => ({
      ...(amount ? { ...amount, unitsPerDose: `${amount.unitsPerDose}` } : NO_AMOUNT),
      time,
    })),
  };
}

export function timesInput({ times, varies, amounts }: TimesValues): object {
  const own = (varies ? amounts : []).map(({ doseText, unitsPerDose }) =>
    doseText.trim() === '' ? null : { doseText, unitsPerDose: readNumber(unitsPerDose) },
  );
  return { times, amounts: own };
}

/** The usual dose. It may be left empty where every time has its own, and is then the first of them. */
export function usualAmount(
  values: TimesValues & TypedAmount,
  hasTimes: boolean,
): { doseText: string; unitsPerDose: ReturnType<typeof readNumber> } {
  const isTyped = (amount?: TypedAmount): boolean => Boolean(amount?.doseText.trim());
  const isSpare =
    hasTimes && values.varies && values.times.every((_, at) => isTyped(values.amounts[at]));
  const { doseText, unitsPerDose } = (isSpare && !isTyped(values) && values.amounts[0]) || values;
  return { doseText, unitsPerDose: readNumber(unitsPerDose) };
}

export function describeTimes(t: (key: 'times' | 'varies') => string): Descriptions<TimesValues> {
  const wordAmount = ({ time, doseText }: TypedAmount): string => dotted(time, doseText || '–');
  return {
    times: t('times'),
    varies: t('varies'),
    amounts: [t('varies'), (amounts) => amounts.map(wordAmount).join('\n')],
  };
}
