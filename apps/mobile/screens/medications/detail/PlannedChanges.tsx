import { MAX_STEPS, type Step } from '@rare/core/contract/records/medications';
import { dayOf } from '@rare/core/rules/local-time';
import {
  comingSteps,
  currentSchedule,
  doseTextOf,
  timesOf,
} from '@rare/core/rules/medications/regimen';
import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { removeStep } from '../../../lib/records/medications';
import { toastWithUndo } from '../../../lib/undo';
import { medicationText } from '../../../locales/medications';
import { IconButton } from '../../common/basics/Button';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import type { MedicationProps } from '../WithMedication';
import { StepSheet } from './StepSheet';

export function PlannedChanges(props: MedicationProps): ReactElement {
  const t = useText(medicationText);
  const formats = useFormats();
  const [editing, setEditing] = useState<{ step?: Step }>();
  const plan = currentSchedule(props.regimen, dayOf(props.now));
  const { steps } = plan;
  const coming = comingSteps(plan);
  const remove = async (step: Step): Promise<void> =>
    toastWithUndo(t('stepRemoved'), await removeStep(props.regimen.medication.id, step));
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
                props.stock &&
                  !step.unitsGuessed &&
                  t('uses', { units: formats.number(step.unitsPerDose) }),
                !coming.includes(step) && t('afterEnd'),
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
