import type { ReactElement } from 'react';
import type { Form } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { medicationFormText } from '../../../locales/medication-form';
import { medicationText } from '../../../locales/medications';
import { Inline } from '../../common/basics/layout';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { NO_AMOUNT, type TimesValues } from './times-values';

export interface TimesProps {
  form: Pick<Form<TimesValues & { doseText: string }>, 'values' | 'set' | 'errorAt'>;
  /** The medicine's stock is tracked, so an amount also says how much of it is used. */
  counted: boolean;
  given: boolean;
}

/** Morning 10 mg, evening 5 mg. It opens on request, once there are two times. */
export function AmountsField({ form, counted, given }: TimesProps): ReactElement | null {
  const t = useText(medicationFormText);
  const words = useText(medicationText, given);
  const { times, varies, doseText } = form.values;
  if (times.length < 2 && !varies) return null;
  const rows = times.map((time, index) => ({
    time,
    amount: form.values.amounts[index] ?? NO_AMOUNT,
  }));
  const bind = (index: number, part: 'doseText' | 'unitsPerDose') => ({
    error: form.errorAt(`amounts.${index}.${part}`),
    onChange: (typed: string) =>
      form.set({
        amounts: rows.map(({ amount }, at) =>
          at === index ? { ...amount, [part]: typed } : amount,
        ),
      }),
  });
  return (
    <>
      <Toggle
        kind="checkbox"
        label={t('varies')}
        caption={varies ? t('variesCaption') : undefined}
        value={varies}
        onChange={(chosen) => form.set({ varies: chosen })}
      />
      {varies &&
        rows.map(({ time, amount }, index) => (
          <Inline key={index} wrap align="flex-start">
            <TextField
              grow
              label={t('doseAt', { time })}
              placeholder={doseText}
              value={amount.doseText}
              {...bind(index, 'doseText')}
            />
            {counted && amount.doseText.trim() !== '' && (
              <TextField
                grow
                inputMode="decimal"
                label={words('unitsAt', { time })}
                hint={words('unitsHint')}
                value={amount.unitsPerDose}
                {...bind(index, 'unitsPerDose')}
              />
            )}
          </Inline>
        ))}
    </>
  );
}
