import { visit as visitBody, type LeadTime } from '@rare/core/contract/records/visits';
import { useState, type ReactElement } from 'react';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { newId } from '../../../lib/ids';
import { setActivePerson, useActivePersonId, useListedPerson } from '../../../lib/records/people';
import { hasPassed, saveVisit, type LocalVisit } from '../../../lib/records/visits';
import { askForReminders } from '../../../lib/reminders/permission';
import { visitText } from '../../../locales/visits';
import { HospitalField } from '../../catalogues/HospitalField';
import { MultiChips } from '../../common/forms/Chips';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { PersonChips } from '../../records/parts/PersonChips';
import { RecordGate } from '../../records/parts/RecordGate';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { MomentField, toDayAndTime, toInstant } from '../../common/forms/WhenField';
import { ReminderTimes } from './ReminderTimes';
import { UsualGaps } from './UsualGaps';

const LEAD_TIMES: LeadTime[] = ['1d', '1h'];

interface FormProps {
  edited?: LocalVisit;
  /** The visit that a new one follows. */
  previous?: LocalVisit;
}

function VisitForm({ edited, previous }: FormProps): ReactElement {
  const t = useText(visitText);
  const activePersonId = useActivePersonId();
  const [id] = useState(() => edited?.id ?? newId());
  const model = edited ?? previous;
  const unanswered = previous?.questions.filter(({ asked }) => !asked) ?? [];
  const listed = useListedPerson();
  const form = useForm({
    schema: visitBody,
    draft: edited ? undefined : `visit:${previous?.id ?? activePersonId}`,
    initialValues: {
      personId: model ? model.personId : activePersonId,
      hospitalName: model?.hospitalName ?? '',
      department: model?.department ?? '',
      at: {
        day: edited ? toDayAndTime(edited.at).day : '',
        time: model ? toDayAndTime(model.at).time : '',
      },
      leadTimes: model?.leadTimes ?? (['1d'] as LeadTime[]),
      carryOver: true,
    },
    toInput: ({ carryOver, at, ...values }) => ({
      ...(edited ?? { done: false, questions: carryOver ? unanswered : [] }),
      ...values,
      personId: edited ? values.personId : listed(values.personId),
      at: toInstant(at),
    }),
    async onSubmit(visit) {
      const passed = hasPassed(visit, new Date());
      // A visit moved into the future is one to be reminded of again.
      await saveVisit(id, { ...visit, done: visit.done && passed });
      if (!passed && visit.leadTimes.length > 0) void askForReminders();
      savedAndGoBack();
      setActivePerson(visit.personId);
    },
  });
  const { values, field } = form;
  const at = toInstant(values.at);
  const options = LEAD_TIMES.map((value) => ({ value, label: t(value) }));

  return (
    <FormScreen form={form} title={t(edited ? 'edit' : 'add')}>
      <PersonChips hideLabel {...field('personId')} />
      <HospitalField label={t('hospital')} {...field('hospitalName')} />
      <TextField optional label={t('department')} {...field('department')} />
      {previous && (
        <UsualGaps
          after={previous.at}
          day={values.at.day}
          onChange={(day) => form.set({ at: { ...values.at, day } })}
        />
      )}
      <MomentField label={t('when')} {...field('at')} />
      <MultiChips label={t('remind')} options={options} {...field('leadTimes')} />
      {at !== null && <ReminderTimes at={at} leadTimes={values.leadTimes} />}
      {unanswered.length > 0 && (
        <Toggle
          kind="checkbox"
          label={t('carryOver', { count: unanswered.length })}
          {...field('carryOver')}
        />
      )}
    </FormScreen>
  );
}

export default function VisitFormScreen(props: { visitId?: string; after?: string }): ReactElement {
  const t = useText(visitText);
  const id = props.visitId ?? props.after;
  if (!id) return <VisitForm />;
  return (
    <RecordGate kind="visit" id={id} title={t(props.visitId ? 'edit' : 'add')}>
      {(visit) => (props.visitId ? <VisitForm edited={visit} /> : <VisitForm previous={visit} />)}
    </RecordGate>
  );
}
