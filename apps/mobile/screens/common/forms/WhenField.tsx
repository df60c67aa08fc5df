import { dayOf, momentOf, timeOf } from '@rare/core/rules/local-time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FieldProps } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { textRoom } from '../../../lib/theme/text-scale';
import { commonText } from '../../../locales/common';
import { IconButton } from '../basics/Button';
import { Field, type Labelled } from './Field';
import { Column, Inline } from '../basics/layout';
import { WhenInput, type WhenInputProps } from './WhenInput';

type Props = Labelled & FieldProps<string> & Pick<WhenInputProps, 'mode'>;

/** A day (`YYYY-MM-DD`) or a time (`HH:mm`). Its value is empty until one is chosen. */
export function WhenField({ mode, value, onChange, ...field }: Props): ReactElement {
  const t = useText(commonText);
  const { label, optional, error } = field;
  return (
    <Field {...field}>
      <Inline gap="none">
        <Column grow>
          <WhenInput {...{ mode, label, value, onChange }} invalid={Boolean(error)} />
        </Column>
        {optional && value !== '' && (
          <IconButton
            bare
            icon="xmark"
            label={t('clear', { label })}
            onPress={() => onChange('')}
          />
        )}
      </Inline>
    </Field>
  );
}

/** A moment as a form holds it, since either half may be missing while it is typed. */
export interface DayAndTime {
  day: string;
  time: string;
}

export function toDayAndTime(moment: Date | string): DayAndTime {
  return { day: dayOf(new Date(moment)), time: timeOf(new Date(moment)) };
}

/** For `toInput`: the ISO moment, or null while a half is missing. */
export function toInstant({ day, time }: DayAndTime): string | null {
  return day && time && day >= '1000' ? momentOf(day, time).toISOString() : null;
}

/** A day and a time side by side. Android has no picker for both at once. */
export function MomentField({
  value,
  onChange,
  ...field
}: Labelled & FieldProps<DayAndTime>): ReactElement {
  const t = useText(commonText);
  const { label, error } = field;
  const halves = [
    { mode: 'date', part: 'day', flexBasis: 150 },
    { mode: 'time', part: 'time', flexBasis: 136 },
  ] as const;
  return (
    <Field {...field}>
      <Inline wrap>
        {halves.map(({ mode, part, flexBasis }) => (
          <View key={mode} style={{ flexGrow: 1, flexShrink: 1, flexBasis: textRoom(flexBasis) }}>
            <WhenInput
              mode={mode}
              label={t(mode, { label })}
              value={value[part]}
              invalid={Boolean(error)}
              onChange={(chosen) => onChange({ ...value, [part]: chosen })}
            />
          </View>
        ))}
      </Inline>
    </Field>
  );
}
