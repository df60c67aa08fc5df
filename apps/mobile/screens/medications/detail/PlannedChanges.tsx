import { errors } from '@rare/core/contract/errors';
import { stepInput } from '@rare/core/contract/records/medication-forms';
import { MAX_STEPS, type Step } from '@rare/core/contract/records/medications';
import { dayOf, shiftDay } from '@rare/core/rules/local-time';
import { stepsCrossMidnight, stepsWith } from '@rare/core/rules/medications/medication-edits';
import {
  currentSchedule,
  doseTextOf,
  scheduleOn,
  timesOf,
} from '@rare/core/rules/medications/regimen';
import { useState, type ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { typedNumber, useForm } from '../../../lib/forms/use-form';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { changePlan } from '../../../lib/records/medications';
import { toastWithUndo } from '../../../lib/undo';
import { commonText } from '../../../locales/common';
import { medicationText } from '../../../locales/medications';
import { IconButton } from '../../common/basics/Button';
import { Submit } from '../../common/forms/Submit';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Sheet } from '../../common/overlays/Sheet';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { WhenField } from '../../common/forms/WhenField';
import { TimesField } from '../form/TimesField';
import { timesInput, timesValues } from '../form/times-values';
import type { MedicationProps } from '../WithMedication';

/** Tapers are mostly stepped by the week. */
const USUAL_STEP_DAYS = 7;

function StepSheet(props: MedicationProps & { step?: Step; onClose(): void }): ReactElement {
  const { regimen, stock, now, step, onClose } = props;
  const t = useText(medicationText);
  const common = useText(commonText);
  const today = dayOf(now);
  const plan = currentSchedule(regimen, today);
  const lastDate = plan.steps[plan.steps.length - 1]?.fromDate ?? today;
  const last = scheduleOn(plan, step?.fromDate ?? lastDate);
  const timing = timesValues(last);
  const form = useForm({
    schema: stepInput
      .refine(({ fromDate }) => fromDate > today, { path: ['fromDate'], error: 'step_not_ahead' })
      .refine(({ fromDate }) => fromDate <= (plan.endDate ?? fromDate), {
        path: ['fromDate'],
        error: 'step_after_end',
      }),
    initialValues: {
      fromDate: step?.fromDate ?? shiftDay(lastDate, USUAL_STEP_DAYS),
      doseText: step?.doseText ?? '',
      unitsPerDose: `${last.unitsPerDose}`,
      changesTimes: Boolean(step?.slots) || timing.varies,
      ...timing,
    },
    toInput: (values) => ({
      ...values,
      unitsPerDose: typedNumber(values.unitsPerDose),
      ...(values.changesTimes ? timesInput(values) : { times: null, amounts: [] }),
    }),
    async onSubmit(input) {
      const others = plan.steps.filter(({ fromDate }) => fromDate !== step?.fromDate);
      const steps = stepsWith({ ...plan, steps: others }, input);
      if (input.times && stepsCrossMidnight({ ...plan, steps }))
        throw errors.invalid_input({ times: 'step_across_midnight' });
      await changePlan(regimen, { steps });
      onClose();
      toast(common('saved'));
    },
  });
  return (
    <Sheet title={t('plan')} onClose={onClose}>
      <WhenField mode="date" label={t('fromDate')} {...form.field('fromDate')} />
      <TextField label={t('newDose')} {...form.field('doseText')} />
      {stock && (
        <TextField inputMode="decimal" label={t('unitsPerDose')} {...form.field('unitsPerDose')} />
      )}
      {plan.rhythm.type !== 'asNeeded' && (
        <Toggle kind="checkbox" label={t('changeTimes')} {...form.field('changesTimes')} />
      )}
      {form.values.changesTimes && <TimesField form={form} counted={Boolean(stock)} />}
      <Submit form={form} />
    </Sheet>
  );
}

export function PlannedChanges(props: MedicationProps): ReactElement {
  const t = useText(medicationText);
  const formats = useFormats();
  const [editing, setEditing] = useState<{ step?: Step }>();
  const { steps } = currentSchedule(props.regimen, dayOf(props.now));
  const remove = async (step: Step): Promise<void> => {
    const undo = await changePlan(props.regimen, { steps: steps.filter((one) => one !== step) });
    toastWithUndo(t('stepRemoved'), undo);
  };
  return (
    <Section title={t('planned')}>
      <Rows>
        {steps.map((step) => {
          const date = formats.date(step.fromDate);
          const { slots } = step;
          return (
            <Row
              key={step.fromDate}
              icon="stairs"
              title={doseTextOf(step)}
              caption={dotted(
                t('from', { date }),
                slots && timesOf({ slots }).join(', '),
                props.stock && t('uses', { units: step.unitsPerDose }),
              )}
              onPress={() => setEditing({ step })}
              trailing={
                <IconButton
                  bare
                  icon="xmark"
                  label={t('removeStep', { date })}
                  onPress={() => remove(step)}
                />
              }
            />
          );
        })}
        {steps.length < MAX_STEPS && (
          <Row
            icon="plus"
            title={t('plan')}
            caption={steps.length === 0 ? t('planCaption') : null}
            onPress={() => setEditing({})}
          />
        )}
      </Rows>
      {editing && <StepSheet {...props} {...editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
