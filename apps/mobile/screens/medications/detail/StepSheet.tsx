import { errors } from '@rare/core/contract/errors';
import { stepInput } from '@rare/core/contract/records/medication-forms';
import type { Step } from '@rare/core/contract/records/medications';
import { dayOf } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import { isDoseUnused } from '@rare/core/rules/medications/medication-edits';
import { idOfStep } from '@rare/core/rules/medications/plan-diff';
import { currentSchedule, scheduleOn } from '@rare/core/rules/medications/regimen';
import { likelyStepDate } from '@rare/core/rules/medications/steps';
import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { planStep } from '../../../lib/records/medications';
import { commonText } from '../../../locales/common';
import { medicationFormText } from '../../../locales/medication-form';
import { medicationText } from '../../../locales/medications';
import { Submit } from '../../common/forms/Submit';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { WhenField } from '../../common/forms/WhenField';
import { Sheet } from '../../common/overlays/Sheet';
import { TimesField } from '../form/TimesField';
import { describeTimes, timesInput, timesValues, usualAmount } from '../form/times-values';
import type { MedicationProps } from '../WithMedication';

/** Plans a step, or changes one. */
export function StepSheet(props: MedicationProps & { step?: Step; onClose(): void }): ReactElement {
  const { regimen, stock, now, step: opened, onClose } = props;
  const t = useText(medicationText, isGiven(regimen.medication));
  const fields = useText(medicationFormText, isGiven(regimen.medication));
  const common = useText(commonText);
  const formats = useFormats();
  const today = dayOf(now);
  const plan = currentSchedule(regimen, today);
  const step = opened && (plan.steps.find((one) => idOfStep(one) === idOfStep(opened)) ?? opened);
  const fromDate = step?.fromDate ?? likelyStepDate(plan, today);
  const dosing = scheduleOn({ ...plan, endDate: null }, fromDate);
  const timing = timesValues(dosing);
  const values = {
    fromDate,
    doseText: step?.doseText ?? '',
    // What a new amount uses is asked for, never carried over from the one before.
    unitsPerDose: step && !step.unitsGuessed ? `${step.unitsPerDose}` : '',
    changesTimes: plan.rhythm.type !== 'asNeeded' && (Boolean(step?.slots) || timing.varies),
    ...timing,
  };
  const form = useForm({
    schema: stepInput,
    ...(step ? { stored: values } : { initialValues: values }),
    describe: {
      fromDate: [t('fromDate'), formats.date],
      doseText: t('newDose'),
      unitsPerDose: t('unitsPerDose'),
      changesTimes: t('changeTimes'),
      ...describeTimes(fields),
    },
    toInput(typed) {
      const { doseText, unitsPerDose } = usualAmount(typed, typed.changesTimes);
      return {
        fromDate: typed.fromDate,
        doseText,
        unitsPerDose: stock ? (unitsPerDose ?? undefined) : null,
        ...(typed.changesTimes ? timesInput(typed) : { times: null, amounts: [] }),
      };
    },
    async onSubmit(input, typed) {
      if (typed.doseText.trim() !== '' && isDoseUnused(input, { ...dosing, ...values }))
        throw errors.invalid_input({ doseText: 'dose_unused' });
      await planStep(regimen.medication.id, input, step);
      onClose();
      toast(common('saved'));
    },
  });
  return (
    <Sheet title={t('plan')} onClose={onClose}>
      <WhenField mode="date" label={t('fromDate')} {...form.field('fromDate')} />
      <TextField label={t('newDose')} {...form.field('doseText')} />
      {stock && (
        <TextField
          inputMode="decimal"
          label={t('unitsPerDose')}
          hint={t('unitsHint')}
          {...form.field('unitsPerDose')}
        />
      )}
      {plan.rhythm.type !== 'asNeeded' && (
        <Toggle kind="checkbox" label={t('changeTimes')} {...form.field('changesTimes')} />
      )}
      {form.values.changesTimes && (
        <TimesField given={isGiven(regimen.medication)} form={form} counted={Boolean(stock)} />
      )}
      <Submit form={form} />
    </Sheet>
  );
}
