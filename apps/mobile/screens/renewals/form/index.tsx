import { day } from '@rare/core/contract/fields';
import { renewal as renewalBody } from '@rare/core/contract/records/renewals';
import { renewalReminders } from '@rare/core/rules/reminders/renewal-reminders';
import { nameKey } from '@rare/core/rules/text/text';
import type { ReactElement } from 'react';
import { useNow } from '../../../lib/clock';
import { useForm } from '../../../lib/forms/use-form';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { setActivePerson, useActivePersonId } from '../../../lib/records/people';
import { useListedPerson, useWhose } from '../../../lib/records/people';
import type { LocalRenewal } from '../../../lib/records/renewals';
import { saveRecords } from '../../../lib/records/store';
import { deleteWithUndo } from '../../../lib/records/undoable';
import { askForReminders } from '../../../lib/reminders/permission';
import { reminderSettings } from '../../../lib/reminders/settings';
import { commonText } from '../../../locales/common';
import { renewalText } from '../../../locales/renewals';
import { goBack } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
import { IconButton } from '../../common/basics/Button';
import { Column, Inline } from '../../common/basics/layout';
import { Chip } from '../../common/forms/Chips';
import { TextField } from '../../common/forms/TextField';
import { WhenField } from '../../common/forms/WhenField';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { PersonChips } from '../../records/parts/PersonChips';
import { RecordGate } from '../../records/parts/RecordGate';
import { ReviewBanner } from '../../records/parts/ReviewBanner';
import { WithHousehold } from '../../records/parts/WithHousehold';

const OFFERED = ['copayment', 'disability', 'support'] as const;

/** Says when each reminder will come, or that its day has passed. */
function ReminderDays({ endDate }: { endDate: string }): ReactElement {
  const t = useText(renewalText);
  const formats = useFormats();
  const now = useNow();
  if (!reminderSettings.useValue().renewals)
    return <Banner kind="warning" icon="bell-slash" message={t('remindersOff')} />;
  return (
    <Column gap="sm" aria-live="polite">
      {renewalReminders(endDate).map(({ lead, at }) => (
        <Banner
          key={lead}
          icon={at > now ? 'bell' : 'bell-slash'}
          message={dotted(t(lead, { date: formats.fullDate(at) }), at <= now && t('passed'))}
        />
      ))}
    </Column>
  );
}

function RenewalForm({ edited }: { edited?: LocalRenewal }): ReactElement {
  const t = useText(renewalText);
  const common = useText(commonText);
  const formats = useFormats();
  const whose = useWhose();
  const listed = useListedPerson();
  const activePersonId = useActivePersonId();
  const start = {
    personId: edited ? edited.personId : activePersonId,
    name: edited?.name ?? '',
    endDate: edited?.endDate ?? '',
    note: edited?.note ?? '',
  };
  const form = useForm({
    schema: renewalBody,
    ...(edited
      ? { stored: start, draft: `renewal:${edited.id}` }
      : { initialValues: start, draft: `renewals:${activePersonId}` }),
    describe: {
      personId: [common('whose'), (id) => whose(id) ?? ''],
      name: t('name'),
      endDate: [t('endDate'), (date) => date && formats.fullDate(date)],
      note: t('note'),
    },
    toInput: (values) => (edited ? values : { ...values, personId: listed(values.personId) }),
    async onSubmit(body, _values, { id, changed }) {
      const kind = 'renewal';
      await saveRecords([
        edited ? { kind, id: edited.id, from: edited, to: changed } : { kind, id, body },
      ]);
      if (renewalReminders(body.endDate).some(({ at }) => at > new Date())) void askForReminders();
      savedAndGoBack();
      setActivePerson(body.personId);
    },
  });
  const { values, field } = form;
  const remove = edited && (() => deleteWithUndo('renewal', edited).then(goBack));

  return (
    <FormScreen
      form={form}
      title={t(edited ? 'edit' : 'add')}
      actions={remove && <IconButton icon="trash" label={t('delete')} onPress={remove} />}
    >
      {edited && <ReviewBanner id={edited.id} />}
      <PersonChips hideLabel {...field('personId')} />
      <TextField
        label={t('name')}
        hint={nameKey(values.name).includes('산정특례') ? t('copaymentHint') : undefined}
        {...field('name')}
      />
      {values.name === '' && (
        <Inline wrap>
          {OFFERED.map((key) => (
            <Chip key={key} label={t(key)} onPress={() => form.set({ name: t(key) })} />
          ))}
        </Inline>
      )}
      <WhenField
        mode="date"
        label={t('endDate')}
        hint={edited && t('endDateHint')}
        {...field('endDate')}
      />
      {day.safeParse(values.endDate).success && <ReminderDays endDate={values.endDate} />}
      <TextField optional multiline label={t('note')} {...field('note')} />
    </FormScreen>
  );
}

export default function RenewalFormScreen({ renewalId }: { renewalId?: string }): ReactElement {
  const title = useText(renewalText)(renewalId ? 'edit' : 'add');
  if (!renewalId)
    return (
      <WithHousehold title={title}>
        <RenewalForm />
      </WithHousehold>
    );
  return (
    <RecordGate staysOpen kind="renewal" id={renewalId} title={title}>
      {(renewal) => <RenewalForm edited={renewal} />}
    </RecordGate>
  );
}
