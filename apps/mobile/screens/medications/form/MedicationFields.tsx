import { isGiven } from '@rare/core/rules/medications/given';
import type { ReactElement, ReactNode } from 'react';
import type { Form } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { medicationFormText } from '../../../locales/medication-form';
import { HospitalField } from '../../catalogues/HospitalField';
import { MedicineField } from '../../catalogues/MedicineField';
import { Inline } from '../../common/basics/layout';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { WhenField } from '../../common/forms/WhenField';
import { DirectionFields } from './DirectionFields';
import { LimitFields } from './LimitFields';
import { RhythmFields } from './RhythmFields';
import { TimesField } from './TimesField';
import type { MedicationValues } from './values';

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
