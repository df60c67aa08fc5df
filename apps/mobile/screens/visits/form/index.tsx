import { visit as visitBody, type LeadTime } from '@rare/core/contract/records/visits';
import { dayOf } from '@rare/core/rules/local-time';
import { visitReminders } from '@rare/core/rules/reminders/visit-reminders';
import { addWeeks } from 'date-fns/addWeeks';
import type { ReactElement } from 'react';
import { useNow } from '../../../lib/clock';
import { useForm } from '../../../lib/forms/use-form';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import {
  setActivePerson,
  useActivePersonId,
  useListedPerson,
  useWhose,
} from '../../../lib/records/people';
import { addVisit, editVisit, hasPassed, type LocalVisit } from '../../../lib/records/visits';
import { askForReminders } from '../../../lib/reminders/permission';
import { commonText } from '../../../locales/common';
import { visitText } from '../../../locales/visits';
import { HospitalField } from '../../catalogues/HospitalField';
import { Banner } from '../../common/basics/Banner';
import { Column } from '../../common/basics/layout';
import { Chips, MultiChips } from '../../common/forms/Chips';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { MomentField, toDayAndTime, toInstant } from '../../common/forms/WhenField';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { PersonChips } from '../../records/parts/PersonChips';
import { RecordGate } from '../../records/parts/RecordGate';
import { AlreadyBooked } from '../FollowingVisit';

const LEAD_TIMES: LeadTime[] = ['1d', '1h'];

/** In whole weeks, since a clinic is held on the same weekday. */
const GAPS = [2, 4, 12, 26];

interface ReminderTimesProps {
  at: string;
  leadTimes: LeadTime[];
}

/** Says when each chosen reminder will come, or that its time has passed. */
function ReminderTimes({ at, leadTimes }: ReminderTimesProps): ReactElement {
  const t = useText(visitText);
  const formats = useFormats();
  const now = useNow();
  const coming = visitReminders({ at, leadTimes, done: false }, now);
  const passed = leadTimes.filter((chosen) => !coming.some(({ lead }) => lead === chosen));
  const warnings =
    new Date(at) <= now ? [t('inPast')] : passed.map((lead) => t(`${lead}Passed` as const));
  return (
    <Column gap="sm" aria-live="polite">
      {warnings.map((message) => (
        <Banner key={message} kind="warning" message={message} />
      ))}
      {coming.map((reminder) => (
        <Banner
          key={reminder.lead}
          icon="bell"
          message={t('reminderAt', { when: formats.dayAndTime(reminder.at) })}
        />
      ))}
    </Column>
  );
}

interface Props {
  /** The moment of the visit that this one follows. */
  after: string;
  day: string;
  onChange(day: string): void;
}

function UsualGaps({ after, day, onChange }: Props): ReactElement | null {
  const t = useText(visitText);
  const options = GAPS.map((count) => ({
    value: dayOf(addWeeks(new Date(after), count)),
    label: t('weeks', { count }),
  })).filter(({ value }) => value >= dayOf(new Date()));
  if (options.length === 0) return null;
  return <Chips label={t('afterLast')} options={options} value={day} onChange={onChange} />;
}

interface FormProps {
  edited?: LocalVisit;
  /** The visit that a new one follows. */
  previous?: LocalVisit;
}

function VisitForm({ edited, previous }: FormProps): ReactElement {
  const t = useText(visitText);
  const activePersonId = useActivePersonId();
  const common = useText(commonText);
  const formats = useFormats();
  const whose = useWhose();
  const model = edited ?? previous;
  const unanswered = (previous?.questions ?? []).flatMap(({ text, asked }) =>
    asked ? [] : { text, asked },
  );
  const listed = useListedPerson();
  const start = {
    personId: model ? model.personId : activePersonId,
    hospitalName: model?.hospitalName ?? '',
    department: model?.department ?? '',
    at: {
      day: edited ? toDayAndTime(edited.at).day : '',
      time: model ? toDayAndTime(model.at).time : '',
    },
    leadTimes: model?.leadTimes ?? (['1d'] as LeadTime[]),
    carryOver: true,
  };
  const form = useForm({
    schema: visitBody,
    ...(edited
      ? { stored: start }
      : { initialValues: start, draft: `visit:${previous?.id ?? activePersonId}` }),
    describe: {
      personId: [common('whose'), (id) => whose(id) ?? ''],
      hospitalName: t('hospital'),
      department: t('department'),
      at: [t('when'), ({ day, time }) => dotted(day && formats.date(day), time)],
      leadTimes: [t('remind'), (all) => dotted(...all.map((one) => t(one))) || t('noReminder')],
    },
    toInput: ({ carryOver, at, ...values }) => ({
      ...values,
      done: false,
      follows: previous?.id,
      questions: carryOver ? unanswered : [],
      personId: edited ? values.personId : listed(values.personId),
      at: toInstant(at),
    }),
    async onSubmit(visit, _values, { id, changed }) {
      const passed = hasPassed(visit, new Date());
      // A visit moved into the future is one to be reminded of again.
      if (edited) await editVisit(edited, passed ? changed : { ...changed, done: false });
      else await addVisit(id, visit);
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
      {previous && <AlreadyBooked after={previous} />}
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
    <RecordGate staysOpen kind="visit" id={id} title={t(props.visitId ? 'edit' : 'add')}>
      {(visit) => (props.visitId ? <VisitForm edited={visit} /> : <VisitForm previous={visit} />)}
    </RecordGate>
  );
}
