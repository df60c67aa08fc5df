import { dayOf, momentOf, timeOf } from '@rare/core/rules/local-time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useFormats } from '../../../lib/i18n/format';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { pick, useTheme } from '../../../lib/theme/theme';
import { commonText } from '../../../locales/common';
import { Button } from '../basics/Button';
import { useInputStyles } from './Field';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../basics/Text';
import { Touch } from '../basics/Touch';

export interface WhenInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, or empty. */
  value: string;
  onChange(value: string): void;
  invalid?: boolean;
}

/**
 * A day with no clock change, on which every time exists. It is of this year, since Hermes and the
 * picker disagree about the past of a zone that has changed its offset.
 */
const plainDay = (): string => `${new Date().getFullYear()}-01-15`;

/** The system's own date or time picker. */
export function WhenInput({ mode, label, value, onChange, invalid }: WhenInputProps): ReactElement {
  const t = useText(commonText);
  const formats = useFormats();
  const language = useLanguage();
  const styles = useInputStyles();
  const { dark } = useTheme();
  const [spinning, setSpinning] = useState<Date>();
  const isDate = mode === 'date';
  const choose = (moment: Date): void => onChange(isDate ? dayOf(moment) : timeOf(moment));
  const shown = value === '' ? t('choose') : isDate ? formats.fullDate(value) : value;

  const open = (): void => {
    Keyboard.dismiss();
    const start =
      value === '' ? new Date() : isDate ? momentOf(value, '12:00') : momentOf(plainDay(), value);
    if (Platform.OS === 'ios') return setSpinning(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      onValueChange: (_event, moment) => choose(moment),
    });
  };

  return (
    <>
      <Touch label={`${label}, ${shown}`} onPress={open} style={pick(styles, 'box', { invalid })}>
        <Text tone={value === '' ? 'soft' : 'text'}>{shown}</Text>
      </Touch>
      {spinning && (
        <Sheet title={label} onClose={() => setSpinning(undefined)}>
          <DateTimePicker
            mode={mode}
            value={spinning}
            display={isDate ? 'inline' : 'spinner'}
            locale={language}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_event, moment) => setSpinning(moment)}
          />
          <Button
            label={t('done')}
            onPress={() => {
              choose(spinning);
              setSpinning(undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
