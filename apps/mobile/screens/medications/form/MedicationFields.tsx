import { MAX_GAP_HOURS } from '@rare/core/contract/records/medications';
import { isGiven } from '@rare/core/rules/medications/given';
import { readNumber } from '@rare/core/rules/text/numbers';
import type { ReactElement, ReactNode } from 'react';
import type { Form } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { medicationFormText } from '../../../locales/medication-form';
import { HospitalField } from '../../catalogues/HospitalField';
import { MedicineField } from '../../catalogues/MedicineField';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { WhenField } from '../../common/forms/WhenField';
import { DirectionFields } from './DirectionFields';
import { RhythmFields } from './RhythmFields';
import { TimesField } from './TimesField';
import type { MedicationValues } from './values';

/** What the prescription allows of an as-needed medicine. */
function LimitFields({ form }: { form: Form<MedicationValues> }): ReactElement {
  const t = useText(medicationFormText);
  // The gap is stored in minutes, so the schema's own words for its range would mislead.
  const gapError = form.errorAt('leastGapMinutes');
  const isNumber = typeof readNumber(form.values.leastGapHours) === 'number';
  return (
    <Column gap="xs">
      <Inline wrap align="flex-start">
        <TextField
          grow
          optional
          inputMode="decimal"
          label={t('leastGap')}
          {...form.field('leastGapHours')}
          error={gapError && isNumber ? t('gapRange', { most: MAX_GAP_HOURS }) : gapError}
        />
        <TextField
          grow
          optional
          inputMode="numeric"
          label={t('mostIn24Hours')}
          {...form.field('mostIn24Hours')}
        />
      </Inline>
      <Text variant="caption">{t('limitsHint')}</Text>
    </Column>
  );
}

interface Props {
  form: Form<MedicationValues>;
  /** Its stock is tracked. */
  counted: boolean;
  nextOn?: string;
  /** Offers the usual sets of times. */
  quick?: boolean;
  underDose?: ReactNode;
  underTimes?: ReactNode;
}

/** The fields that adding and editing share. */
export function MedicationFields(props: Props): ReactElement {
  const { form, counted, nextOn, quick, underDose, underTimes } = props;
  const asNeeded = form.values.rhythm === 'asNeeded';
  const t = useText(medicationFormText);
  return (
    <>
      <MedicineField
        label={t('medicine')}
        {...form.field('medicine')}
        error={form.errorAt('name')}
      />
      <TextField label={t('dose')} placeholder={t('doseExample')} {...form.field('doseText')} />
      <DirectionFields values={form.values} set={form.set} error={form.errorAt('instructions')} />
      {underDose}
      <RhythmFields form={form} nextOn={nextOn} />
      {asNeeded ? (
        <LimitFields form={form} />
      ) : (
        <TimesField {...{ form, counted, quick }} given={isGiven(form.values)} />
      )}
      {underTimes}
      <Inline wrap align="flex-start">
        <WhenField grow mode="date" label={t('startDate')} {...form.field('startDate')} />
        <WhenField grow optional mode="date" label={t('endDate')} {...form.field('endDate')} />
      </Inline>
      <HospitalField optional label={t('hospital')} {...form.field('hospitalName')} />
      {!asNeeded && (
        <Toggle
          kind="checkbox"
          label={t('mustNotMiss')}
          caption={form.values.mustNotMiss ? t('mustNotMissCaption') : undefined}
          {...form.field('mustNotMiss')}
        />
      )}
    </>
  );
}
