import { errors } from '@rare/core/contract/errors';
import { medicationInput } from '@rare/core/contract/records/medication-forms';
import { dayOf } from '@rare/core/rules/local-time';
import { isDoseUnused } from '@rare/core/rules/medications/medication-edits';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { dosesBetween } from '@rare/core/rules/medications/schedule';
import { useState, type ReactElement } from 'react';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { addMedication } from '../../../lib/records/medications';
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
import { blankValues, toMedicationInput } from '../form/values';
import { EarlierDoses } from './EarlierDoses';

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
  const form = useForm({
    schema: medicationInput,
    draft: `new-medication:${personId ?? 'me'}`,
    earlierDraft: {
      name: 'medication',
      read: (kept) => (listed(kept.personId) === personId ? kept : undefined),
    },
    initialValues: blankValues(personId, dayOf(new Date())),
    toInput: (values) => toMedicationInput({ ...values, personId: listed(values.personId) }),
    async onSubmit(input, { doseText }) {
      if (doseText.trim() !== '' && isDoseUnused(input))
        throw errors.invalid_input({ doseText: 'dose_unused' });
      const regimen = await addMedication(input);
      setActivePerson(input.personId);
      const now = new Date();
      const today = regimen.medication.enteredOn;
      const passed = dosesBetween([regimen], today, today, now).filter(({ dueAt }) => dueAt < now);
      if (passed.length > 0) setEarlier(passed);
      else finish();
    },
  });
  const amount = { grow: true, inputMode: 'decimal' } as const;
  return (
    <FormScreen title={t('add')} form={form}>
      <PersonChips {...form.field('personId')} />
      <MedicationFields form={form} counted={form.values.tracksStock} />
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
            hint={t('unitsHint')}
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
