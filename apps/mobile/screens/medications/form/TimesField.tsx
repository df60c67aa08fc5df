import { MAX_TIMES_PER_DAY } from '@rare/core/contract/records/medications';
import { HOURLY_GAPS, MEAL_TIMES, timesEvery } from '@rare/core/rules/medications/usual-times';
import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { medicationFormText } from '../../../locales/medication-form';
import { Button, IconButton } from '../../common/basics/Button';
import { Field } from '../../common/forms/Field';
import { Column, Inline } from '../../common/basics/layout';
import { Chips } from '../../common/forms/Chips';
import { WhenInput } from '../../common/forms/WhenInput';
import { AmountsField, type TimesProps } from './AmountsField';
import { NO_AMOUNT } from './times-values';

/** Each added time is the likeliest that is still free. */
const USUAL_TIMES = ['08:00', '20:00', '13:00', '22:00', '17:00', '10:00'];

/** The usual sets of times, one tap each. A gap is counted from the first time. */
function QuickTimes({ form }: Pick<TimesProps, 'form'>): ReactElement {
  const t = useText(medicationFormText);
  const { times, amounts } = form.values;
  const meals = Object.keys(MEAL_TIMES) as (keyof typeof MEAL_TIMES)[];
  const options = [
    ...meals.map((name) => ({ label: t(`quick.${name}`), value: MEAL_TIMES[name].join() })),
    ...HOURLY_GAPS.map((count) => ({
      label: t('everyHours', { count }),
      value: timesEvery(count, times[0] || '08:00').join(),
    })),
  ];
  const fill = (chosen: string): void => {
    const filled = chosen.split(',');
    form.set({
      times: filled,
      amounts: filled.map((time) => amounts[times.indexOf(time)] ?? NO_AMOUNT),
    });
  };
  return (
    <Chips
      hideLabel
      label={t('quickTimes')}
      options={options}
      value={times.join()}
      onChange={fill}
    />
  );
}

export function TimesField({ quick, ...props }: TimesProps & { quick?: boolean }): ReactElement {
  const { form, given } = props;
  const t = useText(medicationFormText, given);
  const { times: value, amounts } = form.values;
  // Rows are made anew after a removal, so that a double tap does not remove the one that moved up.
  const [removals, setRemovals] = useState(0);
  const error = form.errorAt('times');
  const onChange = (times: string[]): void => form.set({ times });
  const remove = (index: number): void => {
    setRemovals(removals + 1);
    const isKept = (_: unknown, at: number): boolean => at !== index;
    form.set({ times: value.filter(isKept), amounts: amounts.filter(isKept) });
  };
  const add = (): void =>
    onChange([...value, USUAL_TIMES.find((time) => !value.includes(time)) ?? '']);
  const isWrong = (time: string, index: number): boolean =>
    Boolean(error) && (time === '' || value.indexOf(time) < index);
  return (
    <>
      <Field label={t('times')} error={error}>
        {quick && <QuickTimes form={form} />}
        <Inline wrap>
          {value.map((time, index) => (
            <Inline
              key={`${removals} ${index}`}
              gap="none"
              style={{ flexGrow: 1, flexBasis: value.length > 1 ? '100%' : 140 }}
            >
              <Column grow>
                <WhenInput
                  mode="time"
                  label={t('time', { number: index + 1 })}
                  value={time}
                  invalid={isWrong(time, index)}
                  onChange={(chosen) =>
                    onChange(value.map((was, at) => (at === index ? chosen : was)))
                  }
                />
              </Column>
              {value.length > 1 && (
                <IconButton
                  bare
                  icon="xmark"
                  label={t('removeTime', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              )}
            </Inline>
          ))}
          {value.length < MAX_TIMES_PER_DAY && (
            <Button small kind="plain" icon="plus" label={t('addTime')} onPress={add} />
          )}
        </Inline>
      </Field>
      <AmountsField {...props} />
    </>
  );
}
