import { errors } from '@rare/core/contract/errors';
import { prescriptionInput } from '@rare/core/contract/records/medication-forms';
import type { DoseLog } from '@rare/core/contract/records/medications';
import { groupBy } from '@rare/core/rules/groups';
import { dayOf } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import { isDoseUnused } from '@rare/core/rules/medications/medication-edits';
import { dosesBetween, type Dose } from '@rare/core/rules/medications/schedule';
import type { Round } from '@rare/core/rules/medications/today';
import { useState, type ReactElement } from 'react';
import { useForm } from '../../../lib/forms/use-form';
import { dotted } from '../../../lib/i18n/format';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { markDoses } from '../../../lib/records/doses';
import { addMedications } from '../../../lib/records/medications';
import {
  setActivePerson,
  useActivePersonId,
  useHousehold,
  useListedPerson,
} from '../../../lib/records/people';
import { askForReminders } from '../../../lib/reminders/permission';
import { commonText } from '../../../locales/common';
import { doseText } from '../../../locales/doses';
import { medicationFormText } from '../../../locales/medication-form';
import { medicationText } from '../../../locales/medications';
import { Button } from '../../common/basics/Button';
import { Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Chips } from '../../common/forms/Chips';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { Loaded } from '../../common/loading/states';
import { Sheet } from '../../common/overlays/Sheet';
import { namesOf } from '../../doses/wording';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { Screen } from '../../frames/Screen';
import { PersonChips } from '../../records/parts/PersonChips';
import { MedicationFields } from '../form/MedicationFields';
import { MoreMedicines, TimesByMedicine } from './MoreMedicines';
import { blankPrescription, toPrescriptionInput, withSkipsKept } from './prescription';

const STATES = ['taken', 'skipped'] as const;

/** Asks about the doses of new medications that were due earlier today, a time at once. */
function EarlierDoses({ doses, onDone }: { doses: Dose[]; onDone(): void }): ReactElement {
  const t = useText(medicationFormText, isGiven(...doses));
  const common = useText(commonText);
  const language = useLanguage();
  const [answers, setAnswers] = useState<Record<string, DoseLog['state']>>({});
  const count = new Set(doses.map(({ medicationId }) => medicationId)).size;
  const answer = async (round: Round, state: DoseLog['state']): Promise<void> => {
    await markDoses(round, { state, at: round[0].dueAt });
    setAnswers((given) => ({ ...given, [round[0].time]: state }));
  };
  return (
    <Sheet title={t('earlierTitle')} onClose={onDone}>
      <Text>{t('earlierBody', { name: namesOf(doses), count })}</Text>
      {[...groupBy(doses, ({ time }) => time)].map(([time, round]) => {
        const words = doseText.in(language, isGiven(...round));
        return (
          <Chips
            key={time}
            label={dotted(time, count > 1 ? namesOf(round) : round[0].doseText)}
            options={STATES.map((value) => ({ value, label: words(value) }))}
            value={answers[time]}
            onChange={(state) => state && answer(round, state)}
          />
        );
      })}
      <Button label={common('done')} onPress={onDone} />
    </Sheet>
  );
}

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
