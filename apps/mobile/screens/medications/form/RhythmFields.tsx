import { isGiven } from '@rare/core/rules/medications/given';
import type { ReactElement } from 'react';
import type { Form } from '../../../lib/forms/use-form';
import { WEEK_ORDER, wordWeekday } from '../../../lib/i18n/rhythms';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { medicationFormText } from '../../../locales/medication-form';
import { Chips, MultiChips } from '../../common/forms/Chips';
import { Inline } from '../../common/basics/layout';
import { Select } from '../../common/forms/Select';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { WhenField } from '../../common/forms/WhenField';
import { anchorOf, type MedicationValues } from './values';

const TYPES = ['daily', 'weekdays', 'interval', 'cycle', 'asNeeded'] as const;
const UNITS = ['day', 'week', 'month'] as const;

interface Props {
  form: Form<MedicationValues>;
  /** The next dose of a series that is under way. */
  nextOn?: string;
}

/** "Every day" in one line. Any other rhythm opens its own fields. */
export function RhythmFields({ form, nextOn }: Props): ReactElement {
  const t = useText(medicationFormText, isGiven(form.values));
  const language = useLanguage();
  const { rhythm } = form.values;
  const types = TYPES.map((value) => ({ value, label: t(`rhythm.${value}`) }));
  const units = UNITS.map((value) => ({ value, label: t(`unit.${value}`) }));
  const weekdays = WEEK_ORDER[language].map((value) => ({
    value,
    label: wordWeekday(value, language),
  }));
  const count = (name: 'every' | 'daysOn' | 'daysOff'): ReactElement => (
    <TextField
      grow
      inputMode="numeric"
      label={t(name)}
      {...form.field(name)}
      error={form.errorAt(`rhythm.${name}`)}
    />
  );
  const anchor = (label: string): ReactElement => (
    <WhenField
      mode="date"
      label={label}
      {...form.field('anchor')}
      value={form.values.anchor || (nextOn ?? anchorOf(form.values))}
      error={form.errorAt('rhythm.anchor')}
    />
  );
  return (
    <>
      <Inline spread wrap>
        <Text bold>{t('howOften')}</Text>
        <Select label={t('howOften')} options={types} {...form.field('rhythm')} />
      </Inline>
      {rhythm === 'weekdays' && (
        <MultiChips
          hideLabel
          label={t('weekdays')}
          options={weekdays}
          {...form.field('days')}
          error={form.errorAt('rhythm.days')}
        />
      )}
      {rhythm === 'interval' && (
        <>
          <Inline>{count('every')}</Inline>
          <Chips hideLabel label={t('unit')} options={units} {...form.field('unit')} />
          {anchor(t('nextOn'))}
          <Toggle
            kind="checkbox"
            label={t('lateMovesNext')}
            caption={t('lateMovesNextCaption')}
            {...form.field('lateMovesNext')}
          />
        </>
      )}
      {rhythm === 'cycle' && (
        <>
          <Inline wrap align="flex-start">
            {count('daysOn')}
            {count('daysOff')}
          </Inline>
          {anchor(t('cycleStart'))}
        </>
      )}
    </>
  );
}
