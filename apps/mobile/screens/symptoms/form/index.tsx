import { treatmentInput } from '@rare/core/contract/records/medication-forms';
import { symptomEntryInput } from '@rare/core/contract/records/symptoms';
import { GENERAL_STARTERS, isTimed } from '@rare/core/rules/symptoms/starters';
import { currentName, symptomNamed, symptomWithId } from '@rare/core/rules/symptoms/symptom-list';
import type { ListedSymptom } from '@rare/core/rules/symptoms/symptom-list';
import { useState, type ReactElement } from 'react';
import { useForm, type Form } from '../../../lib/forms/use-form';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { useStarters } from '../../../lib/queries/guides';
import {
  setActivePerson,
  useActivePersonId,
  useListedPerson,
  useWhose,
} from '../../../lib/records/people';
import type { Local } from '../../../lib/records/rows';
import { saveRecords } from '../../../lib/records/store';
import { entryWrites, useLastEntry, useSymptomChoices } from '../../../lib/records/symptoms';
import { photoWrites } from '../../../lib/photos/photos';
import { deleteWithUndo } from '../../../lib/records/undoable';
import { commonText } from '../../../locales/common';
import { symptomText } from '../../../locales/symptoms';
import { goBack } from '../../../navigation/go';
import { IconButton } from '../../common/basics/Button';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Field } from '../../common/forms/Field';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { PersonChips } from '../../records/parts/PersonChips';
import { NewPhotosField, RecordPhotos } from '../../records/photos/RecordPhotos';
import { RecordGate } from '../../records/parts/RecordGate';
import { TextField } from '../../common/forms/TextField';
import { takeAsNeeded } from '../../doses/actions';
import { Treatments, useTreatable } from '../Treatments';
import { draftOf, passOnStrayDraft } from './drafts';
import { ExtraFields } from './ExtraFields';
import { FoldedMoment } from './FoldedMoment';
import { SeverityField } from './SeverityField';
import { SymptomField } from './SymptomField';
import { toEntryInput, valuesOf, type EntryValues } from './values';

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

function DurationFields({ form }: { form: Form<EntryValues> }): ReactElement {
  const t = useText(symptomText);
  const halves = [
    ['durationMin', 'unit.minutes'],
    ['durationSec', 'unit.seconds'],
  ] as const;
  const error = form.errorAt('durationMin') ?? form.errorAt('durationSec');
  return (
    <Field optional label={t('duration')} error={error}>
      <Inline>
        {halves.map(([name, unit]) => (
          <Inline key={name} style={{ flex: 1 }}>
            <Column grow>
              <TextField
                hideLabel
                inputMode="numeric"
                label={t(name)}
                {...form.field(name)}
                error={undefined}
                aria-invalid={Boolean(form.errorAt(name))}
              />
            </Column>
            <Text aria-hidden tone="soft" style={{ flexShrink: 0 }}>
              {t(unit)}
            </Text>
          </Inline>
        ))}
      </Inline>
    </Field>
  );
}

function EntryForm({ entry, symptom, title, personId, name, list }: FormProps): ReactElement {
  const t = useText(symptomText);
  const common = useText(commonText);
  const formats = useFormats();
  const whose = useWhose();
  const listed = useListedPerson();
  const starters = useStarters().symptoms;
  // Once, before the form reads its draft.
  useState(() => !entry && passOnStrayDraft(personId, symptom, name, list));
  const start = valuesOf(personId, name, entry);
  const form: Form<EntryValues> = useForm({
    schema: symptomEntryInput(() => new Date(), entry?.occurredAt).and(treatmentInput),
    ...(entry ? { stored: start } : { initialValues: start, draft: draftOf(personId, symptom) }),
    describe: {
      personId: [common('whose'), (id) => whose(id) ?? ''],
      symptomName: t('symptom'),
      severity: t('severity'),
      occurredAt: [t('when'), (at) => dotted(at?.day && formats.date(at.day), at?.time)],
      durationMin: t('durationMin'),
      durationSec: t('durationSec'),
      count: t('count'),
      note: t('note'),
      sites: [t('sites'), (all) => all.join(', ')],
      triggers: [t('triggers'), (all) => all.join(', ')],
    },
    toInput(values) {
      // A medicine that is no longer on show, such as another person's, is not recorded unseen.
      const isShown = medicines.some(
        ({ medication }) => medication.id === values.treatment?.medicationId,
      );
      const owner = entry ? values.personId : listed(values.personId);
      return toEntryInput(
        { ...values, personId: owner, treatment: isShown ? values.treatment : null },
        entry,
      );
    },
    async onSubmit({ treatment, ...input }, { timed, photos }, sending) {
      const entryId = entry?.id ?? sending.id;
      const writes = await entryWrites(entryId, input, {
        stored: entry,
        timed: timed ?? isTimed(symptoms, starters, input.symptomName),
      });
      writes.push(...photoWrites({ kind: 'symptomEntry', id: entryId }, photos));
      const message = entry ? common('saved') : t('logged', { name: input.symptomName });
      if (treatment) {
        const dose = await takeAsNeeded(treatment.medicationId, {
          at: new Date(treatment.at),
          details: treatment.details,
          entryId,
          whose: whose(input.personId),
          alongWith: { writes, message },
        });
        if (!dose) return false;
        goBack();
      } else {
        await saveRecords(writes);
        savedAndGoBack(message);
      }
      setActivePerson(input.personId);
      return true;
    },
  });
  const { values, field } = form;
  const medicines = useTreatable(values.personId);
  const choices = useSymptomChoices(values.personId).data;
  const symptoms = choices?.symptoms ?? [];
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
      <FoldedMoment label={t('when')} {...field('occurredAt')} />
      <DurationFields form={form} />
      <TextField optional multiline short label={t('note')} {...field('note')} />
      {entry && (
        <Treatments entryId={entry.id} personId={entry.personId} occurredAt={entry.occurredAt} />
      )}
      <ExtraFields {...{ form, medicines, choices }} />
      {entry ? (
        <RecordPhotos kind="symptomEntry" id={entry.id} />
      ) : (
        <NewPhotosField kind="symptomEntry" {...field('photos')} />
      )}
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
  const language = useLanguage();
  const starter = [...useStarters().symptoms, ...GENERAL_STARTERS].find(
    ({ key }) => key === symptom,
  );
  return (
    <LoadedScreen query={choices} title={title}>
      {({ symptoms }) => {
        const asked = starter?.[language] ?? symptomWithId(symptoms, symptom)?.name;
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
