import type { Schedule } from '@rare/core/contract/records/medications';
import { slotsInOrder } from '@rare/core/rules/medications/regimen';
import { typedNumber } from '../../../lib/forms/use-form';

export interface TypedAmount {
  doseText: string;
  unitsPerDose: string;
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
    amounts: slots.map(({ amount }) =>
      amount ? { ...amount, unitsPerDose: `${amount.unitsPerDose}` } : NO_AMOUNT,
    ),
  };
}

export function timesInput({ times, varies, amounts }: TimesValues): object {
  const own = (varies ? amounts : []).map(({ doseText, unitsPerDose }) =>
    doseText.trim() === '' ? null : { doseText, unitsPerDose: typedNumber(unitsPerDose) },
  );
  return { times, amounts: own };
}
