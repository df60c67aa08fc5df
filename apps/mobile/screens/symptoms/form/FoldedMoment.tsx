import { useState, type ReactElement } from 'react';
import { useNow } from '../../../lib/clock';
import type { FieldProps } from '../../../lib/forms/use-form';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { symptomText } from '../../../locales/symptoms';
import { Icon } from '../../common/basics/Icon';
import { Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Touch } from '../../common/basics/Touch';
import { Field, useInputStyles } from '../../common/forms/Field';
import {
  MomentField,
  toDayAndTime,
  toInstant,
  type DayAndTime,
} from '../../common/forms/WhenField';

interface Props extends FieldProps<DayAndTime | null> {
  label: string;
}

/** A moment in words, such as "Now, 13:05" for null. A tap opens its day and time. */
export function FoldedMoment({ label, value, onChange, error }: Props): ReactElement {
  const t = useText(symptomText);
  const formats = useFormats();
  const { box } = useInputStyles();
  const now = useNow();
  const [open, setOpen] = useState(false);
  const moment = value && toInstant(value);
  if (open || error || (value && !moment)) {
    const change = (chosen: DayAndTime): void => {
      setOpen(true);
      onChange(chosen);
    };
    return (
      <MomentField {...{ label, error }} value={value ?? toDayAndTime(now)} onChange={change} />
    );
  }
  const said = moment ? formats.dayAndTime(moment) : t('nowAt', { time: formats.time(now) });
  return (
    <Field label={label}>
      <Touch label={`${label}: ${said}`} expanded={false} onPress={() => setOpen(true)} style={box}>
        <Inline>
          <Text grow>{said}</Text>
          <Icon name="pen" size={13} tone="soft" />
        </Inline>
      </Touch>
    </Field>
  );
}
