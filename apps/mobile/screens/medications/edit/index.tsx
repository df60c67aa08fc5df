import { errors } from '@rare/core/contract/errors';
import { medicationInput } from '@rare/core/contract/records/medication-forms';
import { check } from '@rare/core/contract/validate';
import { dayOf } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import { editedRegimen, isDoseUnused } from '@rare/core/rules/medications/medication-edits';
import { currentSchedule, latestSchedule } from '@rare/core/rules/medications/regimen';
import { openDoses } from '@rare/core/rules/medications/schedule';
import type { ReactElement } from 'react';
import type { EarlierDraft } from '../../../lib/forms/drafts';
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
import { useDescriptions } from '../form/use-descriptions';
import { toMedicationInput, valuesOf, type MedicationValues } from '../form/values';
import { WithMedication, type MedicationProps } from '../WithMedication';

/** A draft of format 1 was named after the version that it was typed over, and held the next dose's day. */
function earlierDraftOf({ regimen, now }: MedicationProps): EarlierDraft<MedicationValues> {
  const { changedAt, steps, rhythm } = latestSchedule(regimen);
  const stepsReached = steps.length - currentSchedule(regimen, dayOf(now)).steps.length;
  return {
    name: `medication:${regimen.medication.id}:${changedAt}:${stepsReached}`,
    read(kept) {
      const [next] = rhythm.type === 'interval' ? openDoses(regimen, now) : [];
      const amounts = kept.amounts.map((amount, at) => ({ ...amount, time: kept.times[at] }));
      return { ...kept, amounts, anchor: kept.anchor === next?.date ? '' : kept.anchor };
    },
  };
}

function EditForm(props: MedicationProps): ReactElement {
  const { regimen, stock, now } = props;
  const t = useText(medicationFormText);
  const words = useText(medicationText, isGiven(regimen.medication));
  const listed = useListedPerson();
  const whose = useWhose();
  const stored = valuesOf(regimen, now);
  const toInput = ({ personId: chosen, ...values }: MedicationValues): object => {
    const personId = listed(chosen) === chosen ? chosen : stored.personId;
    return toMedicationInput({ ...values, personId }, { regimen, now });
  };
  const form = useForm({
    schema: medicationInput,
    draft: `medication:${regimen.medication.id}`,
    earlierDraft: earlierDraftOf(props),
    stored,
    describe: useDescriptions(isGiven(regimen.medication)),
    toInput,
    async onSubmit(input, { doseText }) {
      if (doseText.trim() !== '' && isDoseUnused(input, currentSchedule(regimen, dayOf(now))))
        throw errors.invalid_input({ doseText: 'dose_unused' });
      await editMedication(regimen, input);
      if (input.personId !== stored.personId) setActivePerson(input.personId);
      void askForReminders();
      savedAndGoBack();
    },
  });
  const input = check(medicationInput, toInput(form.values)).value;
  const edited = input && editedRegimen(regimen, input, now);
  const [next] =
    form.values.rhythm === 'interval' && stored.rhythm === 'interval'
      ? openDoses(edited ?? regimen, now)
      : [];
  const isMoved = form.values.personId !== stored.personId;
  const units = stock && (
    <TextField
      inputMode="decimal"
      label={words('unitsPerDose')}
      hint={words('unitsHint')}
      {...form.field('unitsPerDose')}
    />
  );
  return (
    <FormScreen title={t('editTitle')} eyebrow={whose(form.values.personId)} form={form}>
      <PersonChips {...form.field('personId')} hint={isMoved ? t('movesHistory') : undefined} />
      <MedicationFields
        form={form}
        counted={Boolean(stock)}
        nextOn={next?.date}
        underDose={units}
        underTimes={
          edited && form.values.rhythm !== 'asNeeded' && <LeftToday regimen={edited} now={now} />
        }
      />
    </FormScreen>
  );
}

export default function EditMedicationScreen(params: { medicationId: string }): ReactElement {
  return <WithMedication {...params}>{(found) => <EditForm {...found} />}</WithMedication>;
}
