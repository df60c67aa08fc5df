import { isGiven } from '@rare/core/rules/medications/given';
import { scheduleAt, type Regimen } from '@rare/core/rules/medications/regimen';
import { isTimed } from '@rare/core/rules/symptoms/starters';
import { dayOf } from '@rare/core/rules/local-time';
import { useState, type ReactElement } from 'react';
import type { FieldProps, Form } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { useStarters } from '../../../lib/queries/guides';
import type { SymptomChoices } from '../../../lib/records/symptoms';
import { doseText } from '../../../locales/doses';
import { symptomText } from '../../../locales/symptoms';
import { Inline } from '../../common/basics/layout';
import { Chip, Chips, MultiChips } from '../../common/forms/Chips';
import { TextField } from '../../common/forms/TextField';
import { DetailFields, NO_DETAILS } from '../../doses/DetailFields';
import { FoldedMoment } from './FoldedMoment';
import type { EntryValues } from './values';

const TRIGGERS = ['stress', 'sleep', 'exercise', 'food', 'heat', 'cold', 'illness'] as const;
const SITES = [
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
  'leftElbow',
  'rightElbow',
  'head',
  'hands',
  'feet',
] as const;
const RECENT_OFFERED = 6;

interface TagProps {
  label: string;
  otherLabel: string;
  chosen: FieldProps<string[]>;
  other: FieldProps<string>;
  recent: string[];
  usual: string[];
}

function TagFields({ label, otherLabel, chosen, other, recent, usual }: TagProps): ReactElement {
  const [first] = useState(chosen.value);
  const names = new Set([...first, ...recent.slice(0, RECENT_OFFERED), ...usual, ...chosen.value]);
  const options = [...names].map((name) => ({ value: name, label: name }));
  return (
    <>
      <MultiChips optional label={label} options={options} {...chosen} error={undefined} />
      <TextField optional label={otherLabel} {...other} error={chosen.error} />
    </>
  );
}

interface Props {
  form: Form<EntryValues>;
  /** The person's medicines in use. */
  medicines: Regimen[];
}

function TreatmentFields({ form, medicines }: Props): ReactElement {
  const { treatment, occurredAt } = form.values;
  const regimen = medicines.find(({ medication }) => medication.id === treatment?.medicationId);
  const given = isGiven(regimen?.medication ?? {});
  const t = useText(symptomText, given);
  const words = useText(doseText, given);
  const at = treatment?.at ?? occurredAt;
  const dueOf = (one: Regimen): ReturnType<typeof scheduleAt> =>
    scheduleAt(one, at?.day || dayOf(new Date()));
  // A second tap takes the choice back.
  const choose = (medicationId?: string): void =>
    form.set({
      treatment:
        medicationId && medicationId !== treatment?.medicationId
          ? { medicationId, at: null, details: NO_DETAILS }
          : null,
    });
  return (
    <>
      <Chips
        optional
        label={t('treated')}
        hint={regimen && t('savesDose')}
        options={medicines.map((one) => ({
          value: one.medication.id,
          label: `${one.medication.name} ${dueOf(one).doseText}`,
        }))}
        value={treatment?.medicationId}
        onChange={choose}
      />
      {treatment && regimen && (
        <>
          <FoldedMoment
            label={words('whenTaken')}
            value={at}
            onChange={(chosen) => form.set({ treatment: { ...treatment, at: chosen } })}
            error={form.errorAt('treatment.at')}
          />
          <DetailFields
            key={treatment.medicationId}
            medicine={{ medicationId: treatment.medicationId, route: regimen.medication.route }}
            due={dueOf(regimen)}
            value={treatment.details}
            onChange={(details) => form.set({ treatment: { ...treatment, details } })}
            errorAt={(name) => form.errorAt(`treatment.details.${name}`)}
          />
        </>
      )}
    </>
  );
}

type Part = 'sites' | 'count' | 'addTriggers' | 'treat';

/** What only some entries need. Each part opens on request, or because it holds something. */
export function ExtraFields({
  form,
  medicines,
  choices,
}: Props & { choices?: SymptomChoices }): ReactElement {
  const t = useText(symptomText);
  const { values, field } = form;
  const filled: Record<Part, boolean> = {
    sites: values.sites.length > 0 || values.otherSite !== '',
    count: values.count !== '',
    addTriggers: values.triggers.length > 0 || values.otherTrigger !== '',
    treat: values.treatment !== null,
  };
  const parts = (Object.keys(filled) as Part[]).filter(
    (part) => part !== 'treat' || medicines.length > 0,
  );
  // In the order of asking, so that a part opens where the finger is. One that is emptied stays.
  const [open, setOpen] = useState<Part[]>([]);
  const unopened = parts.filter((part) => filled[part] && !open.includes(part));
  if (unopened.length > 0) setOpen([...open, ...unopened]);
  const starters = useStarters().symptoms;
  const timed = values.timed ?? isTimed(choices?.symptoms ?? [], starters, values.symptomName);

  const fields: Record<Part, ReactElement> = {
    sites: (
      <TagFields
        key="sites"
        label={t('sites')}
        otherLabel={t('otherSite')}
        chosen={field('sites')}
        other={field('otherSite')}
        recent={choices?.sites ?? []}
        usual={SITES.map((key) => t(key))}
      />
    ),
    count: (
      <TextField
        key="count"
        optional
        inputMode="numeric"
        label={t('count')}
        hint={t('countHint')}
        {...field('count')}
      />
    ),
    addTriggers: (
      <TagFields
        key="triggers"
        label={t('triggers')}
        otherLabel={t('otherTrigger')}
        chosen={field('triggers')}
        other={field('otherTrigger')}
        recent={choices?.triggers ?? []}
        usual={TRIGGERS.map((key) => t(key))}
      />
    ),
    treat: <TreatmentFields key="treatment" {...{ form, medicines }} />,
  };
  return (
    <>
      {open.filter((part) => parts.includes(part)).map((part) => fields[part])}
      <Inline wrap>
        {parts
          .filter((part) => !open.includes(part))
          .map((part) => (
            <Chip key={part} icon="plus" label={t(part)} onPress={() => setOpen([...open, part])} />
          ))}
        <Chip
          role="checkbox"
          icon={timed ? 'check' : 'stopwatch'}
          label={t('timed')}
          checked={timed}
          onPress={() => form.set({ timed: !timed })}
        />
      </Inline>
    </>
  );
}
