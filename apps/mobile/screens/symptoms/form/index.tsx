import { symptomEntryInput } from '@rare/core/contract/records/symptoms';
import { currentName, symptomNamed, symptomWithId } from '@rare/core/rules/symptoms/symptom-list';
import type { ListedSymptom } from '@rare/core/rules/symptoms/symptom-list';
import { isBlank, tidyText } from '@rare/core/rules/text/text';
import { readNumber } from '@rare/core/rules/text/numbers';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../../lib/clock';
import { same } from '../../../lib/forms/edits';
import { useForm } from '../../../lib/forms/use-form';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import {
  setActivePerson,
  useActivePersonId,
  useListedPerson,
  useWhose,
} from '../../../lib/records/people';
import type { Local } from '../../../lib/records/rows';
import { saveEntry, useLastEntry, useSymptomChoices } from '../../../lib/records/symptoms';
import { deleteWithUndo } from '../../../lib/records/undoable';
import { commonText } from '../../../locales/common';
import { STARTER_SYMPTOMS, symptomText } from '../../../locales/symptoms';
import { goBack } from '../../../navigation/go';
import { IconButton } from '../../common/basics/Button';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { PersonChips } from '../../records/parts/PersonChips';
import { RecordGate } from '../../records/parts/RecordGate';
import { TextField } from '../../common/forms/TextField';
import {
  MomentField,
  toDayAndTime,
  toInstant,
  type DayAndTime,
} from '../../common/forms/WhenField';
import { draftOf, passOnStrayDraft } from './drafts';
import { SeverityField } from './SeverityField';
import { SymptomField } from './SymptomField';
import { TriggerFields } from './TriggerFields';

interface StartProps {
  entry?: Local<'symptomEntry'>;
  symptom?: string;
}

interface FormProps extends StartProps {
  title: string;
  personId: string | null;
  name: string;
  list: ListedSymptom[];
}

function EntryForm({ entry, symptom, title, personId, name, list }: FormProps): ReactElement {
  const t = useText(symptomText);
  const common = useText(commonText);
  const now = useNow();
  const formats = useFormats();
  const whose = useWhose();
  const listed = useListedPerson();
  // Once, before the form reads its draft.
  useState(() => !entry && passOnStrayDraft(personId, symptom, name, list));
  const start = {
    personId,
    symptomName: name,
    severity: String(entry?.severity ?? ''),
    // Null is the moment of saving.
    occurredAt: entry ? toDayAndTime(entry.occurredAt) : null,
    durationMin: String(entry?.durationMin ?? ''),
    note: entry?.note ?? '',
    triggers: entry?.triggers ?? [],
    otherTrigger: '',
  };
  const momentOf = (chosen: DayAndTime | null): string | null => {
    if (!chosen) return new Date().toISOString();
    // The field shows minutes, and the entry keeps its seconds.
    return entry && same(chosen, start.occurredAt) ? entry.occurredAt : toInstant(chosen);
  };
  const form = useForm({
    schema: symptomEntryInput(() => new Date(), entry?.occurredAt),
    ...(entry ? { stored: start } : { initialValues: start, draft: draftOf(personId, symptom) }),
    describe: {
      personId: [common('whose'), (id) => whose(id) ?? ''],
      symptomName: t('symptom'),
      severity: t('severity'),
      occurredAt: [t('when'), (at) => dotted(at?.day && formats.date(at.day), at?.time)],
      durationMin: t('duration'),
      note: t('note'),
      triggers: [t('triggers'), (all) => all.join(', ')],
    },
    toInput: ({ occurredAt, triggers, otherTrigger, ...values }) => ({
      ...values,
      personId: entry ? values.personId : listed(values.personId),
      severity: readNumber(values.severity, 'whole'),
      durationMin: readNumber(values.durationMin, 'whole'),
      occurredAt: momentOf(occurredAt),
      triggers: [...new Set([...triggers, tidyText(otherTrigger)])].filter((one) => !isBlank(one)),
    }),
    async onSubmit(input, _values, { id }) {
      await saveEntry(entry?.id ?? id, input, entry);
      savedAndGoBack(entry ? common('saved') : t('logged', { name: input.symptomName }));
      setActivePerson(input.personId);
    },
  });
  const { values, field } = form;
  const { symptoms = [], triggers = [] } = useSymptomChoices(values.personId).data ?? {};
  const last = useLastEntry(symptomNamed(symptoms, values.symptomName), entry?.occurredAt);
  const remove = entry && (() => deleteWithUndo('symptomEntry', entry).then(goBack));

  return (
    <FormScreen
      form={form}
      title={title}
      actions={remove && <IconButton icon="trash" label={t('deleteEntry')} onPress={remove} />}
    >
      <PersonChips hideLabel {...field('personId')} />
      <SymptomField symptoms={symptoms} startTyping={symptom === 'new'} {...field('symptomName')} />
      <SeverityField last={last?.severity} {...field('severity')} />
      <MomentField
        label={t('when')}
        {...field('occurredAt')}
        value={values.occurredAt ?? toDayAndTime(now)}
      />
      <TextField optional label={t('duration')} inputMode="numeric" {...field('durationMin')} />
      <TextField optional multiline label={t('note')} {...field('note')} />
      <TriggerFields chosen={field('triggers')} other={field('otherTrigger')} recent={triggers} />
    </FormScreen>
  );
}

/** Waits for the person's list, which gives the form its first name. */
function Start({ entry, symptom }: StartProps): ReactElement {
  const t = useText(symptomText);
  const [personId] = useState(useActivePersonId());
  const owner = entry ? entry.personId : personId;
  const choices = useSymptomChoices(owner);
  const title = t(entry ? 'editEntry' : 'log');
  const starter = STARTER_SYMPTOMS.find((key) => key === symptom);
  return (
    <LoadedScreen query={choices} title={title}>
      {({ symptoms }) => {
        const asked = starter ? t(starter) : symptomWithId(symptoms, symptom)?.name;
        const name = entry ? currentName(symptoms, entry) : (asked ?? '');
        return <EntryForm {...{ entry, symptom, title, name }} personId={owner} list={symptoms} />;
      }}
    </LoadedScreen>
  );
}

export default function SymptomFormScreen(props: {
  entryId?: string;
  symptom?: string;
}): ReactElement {
  const t = useText(symptomText);
  if (!props.entryId) return <Start symptom={props.symptom} />;
  return (
    <RecordGate staysOpen kind="symptomEntry" id={props.entryId} title={t('editEntry')}>
      {(entry) => <Start entry={entry} />}
    </RecordGate>
  );
}
