import { errors } from '@rare/core/contract/errors';
import { prescriptionInput } from '@rare/core/contract/records/medication-forms';
import { dayOf } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import { isDoseUnused } from '@rare/core/rules/medications/medication-edits';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { dosesBetween } from '@rare/core/rules/medications/schedule';
import { useState, type ReactElement } from 'react';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { addMedications } from '../../../lib/records/medications';
import {
  setActivePerson,
  useActivePersonId,
  useHousehold,
  useListedPerson,
} from '../../../lib/records/people';
import { askForReminders } from '../../../lib/reminders/permission';
import { medicationText } from '../../../locales/medications';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { Inline } from '../../common/basics/layout';
import { PersonChips } from '../../records/parts/PersonChips';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { MedicationFields } from '../form/MedicationFields';
import { EarlierDoses } from './EarlierDoses';
import { MoreMedicines, TimesByMedicine } from './MoreMedicines';
import { blankPrescription, toPrescriptionInput, withSkipsKept } from './prescription';

function NewMedicationForm(): ReactElement {
  const t = useText(medicationText);
  const personId = useActivePersonId();
  const listed = useListedPerson();
  const [earlier, setEarlier] = useState<Dose[]>();
  const finish = (): void => {
    setEarlier(undefined);
    void askForReminders();
    savedAndGoBack();
  };
  const typed = useForm({
    schema: prescriptionInput,
    draft: `new-medication:${personId ?? 'me'}`,
    earlierDraft: {
      name: 'medication',
      read: (kept) => (listed(kept.personId) === personId ? kept : undefined),
    },
    initialValues: blankPrescription(personId, dayOf(new Date())),
    toInput: (values) => toPrescriptionInput({ ...values, personId: listed(values.personId) }),
    async onSubmit({ more, ...input }, { doseText }) {
      if (doseText.trim() !== '' && isDoseUnused(input))
        throw errors.invalid_input({ doseText: 'dose_unused' });
      const regimens = await addMedications([input, ...more.flatMap((one) => one ?? [])]);
      setActivePerson(input.personId);
      const now = new Date();
      const today = dayOf(now);
      const passed = dosesBetween(regimens, today, today, now).filter(({ dueAt }) => dueAt < now);
      if (passed.length > 0) setEarlier(passed);
      else finish();
    },
  });
  const form: typeof typed = {
    ...typed,
    set: (change) => typed.set(withSkipsKept(typed.values, change)),
  };
  const words = useText(medicationText, isGiven(form.values));
  const amount = { grow: true, inputMode: 'decimal' } as const;
  return (
    <FormScreen title={t('add')} form={form}>
      <PersonChips {...form.field('personId')} />
      <MedicationFields
        quick
        form={form}
        counted={form.values.tracksStock}
        underDose={<MoreMedicines form={form} />}
        underTimes={<TimesByMedicine form={form} />}
      />
      <Toggle
        kind="checkbox"
        label={t('trackStock')}
        caption={t('trackStockCaption')}
        {...form.field('tracksStock')}
      />
      {form.values.tracksStock && (
        <Inline wrap align="flex-start">
          <TextField
            {...amount}
            label={t('leftNow')}
            hint={t('leftHint')}
            {...form.field('stock')}
          />
          <TextField
            {...amount}
            label={t('unitsPerDose')}
            hint={words('unitsHint')}
            {...form.field('unitsPerDose')}
          />
        </Inline>
      )}
      {earlier && <EarlierDoses doses={earlier} onDone={finish} />}
    </FormScreen>
  );
}

/** The form waits to know whose it is, since its draft belongs to that person. */
export default function NewMedicationScreen(): ReactElement {
  const t = useText(medicationText);
  const household = useHousehold();
  if (household.data) return <NewMedicationForm />;
  return (
    <Screen title={t('add')}>
      <Loaded query={household}>{() => null}</Loaded>
    </Screen>
  );
}
