import { medicationInput } from '@rare/core/contract/records/medication-forms';
import { check } from '@rare/core/contract/validate';
import { dayOf } from '@rare/core/rules/local-time';
import { editedRegimen } from '@rare/core/rules/medications/medication-edits';
import { currentSchedule, latestSchedule } from '@rare/core/rules/medications/regimen';
import { useState, type ReactElement } from 'react';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { editMedication } from '../../../lib/records/medications';
import { setActivePerson, useListedPerson, useWhose } from '../../../lib/records/people';
import { askForReminders } from '../../../lib/reminders/permission';
import { medicationFormText } from '../../../locales/medication-form';
import { medicationText } from '../../../locales/medications';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { PersonChips } from '../../records/parts/PersonChips';
import { TextField } from '../../common/forms/TextField';
import { LeftToday } from '../form/LeftToday';
import { MedicationFields } from '../form/MedicationFields';
import { toMedicationInput, valuesOf } from '../form/values';
import { WithMedication, type MedicationProps } from '../WithMedication';

/**
 * Changes with the dose, as when another device edits it or a planned step comes round. A form or
 * draft from before would undo that change on being saved.
 */
function editionOf({ regimen, now }: MedicationProps): string {
  const { changedAt, steps } = latestSchedule(regimen);
  const stepsReached = steps.length - currentSchedule(regimen, dayOf(now)).steps.length;
  return `${regimen.medication.id}:${changedAt}:${stepsReached}`;
}

function EditForm(props: MedicationProps): ReactElement {
  const { regimen, stock, now } = props;
  const t = useText(medicationFormText);
  const words = useText(medicationText);
  const listed = useListedPerson();
  const whose = useWhose();
  const { rhythm } = latestSchedule(regimen);
  const [before] = useState(() => ({ values: valuesOf(regimen, now), rhythm }));
  const form = useForm({
    schema: medicationInput,
    draft: `medication:${editionOf(props)}`,
    initialValues: before.values,
    toInput({ personId: chosen, ...values }) {
      const personId = listed(chosen) === chosen ? chosen : before.values.personId;
      return toMedicationInput({ ...values, personId }, before);
    },
    async onSubmit(input) {
      await editMedication(regimen, input);
      if (input.personId !== before.values.personId) setActivePerson(input.personId);
      void askForReminders();
      savedAndGoBack();
    },
  });
  const input = check(medicationInput, toMedicationInput(form.values, before)).value;
  const isMoved = form.values.personId !== before.values.personId;
  const units = stock && (
    <TextField
      inputMode="decimal"
      label={words('unitsPerDose')}
      hint={words('unitsHint')}
      {...form.field('unitsPerDose')}
    />
  );
  const preview = input && input.rhythm.type !== 'asNeeded' && (
    <LeftToday regimen={editedRegimen(regimen, input, now)} now={now} />
  );
  return (
    <FormScreen title={t('editTitle')} eyebrow={whose(form.values.personId)} form={form}>
      <PersonChips {...form.field('personId')} hint={isMoved ? t('movesHistory') : undefined} />
      <MedicationFields
        form={form}
        counted={Boolean(stock)}
        underDose={units}
        underTimes={preview}
      />
    </FormScreen>
  );
}

export default function EditMedicationScreen(params: { medicationId: string }): ReactElement {
  return (
    <WithMedication {...params}>
      {(found) => <EditForm key={editionOf(found)} {...found} />}
    </WithMedication>
  );
}
