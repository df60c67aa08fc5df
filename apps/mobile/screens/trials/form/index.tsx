import { trialInput, trialPhase, trialStatus, type Trial } from '@rare/core/contract/trials';
import type { ReactElement } from 'react';
import { editing } from '../../../lib/forms/options';
import { useForm, type FieldProps } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { deleteTrial, refetchTrial, saveTrial, useTrial } from '../../../lib/queries/trials';
import { commonText } from '../../../locales/common';
import { trialDeskText } from '../../../locales/trial-desk';
import { trialsText } from '../../../locales/trials';
import { DiseasePicker } from '../../catalogues/DiseasePicker';
import { IconButton } from '../../common/basics/Button';
import { Inline } from '../../common/basics/layout';
import { Chip, Chips } from '../../common/forms/Chips';
import { Field } from '../../common/forms/Field';
import { Select } from '../../common/forms/Select';
import { TextField } from '../../common/forms/TextField';
import { deleteAndGoBack, savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { useTrialWords } from '../use-trial-words';
import { inputOf, valuesOf } from './values';

function SitesField({ value, onChange, error }: FieldProps<Record<string, string>>): ReactElement {
  const t = useText(trialsText);
  const desk = useText(trialDeskText);
  const words = useTrialWords();
  const codes = Object.keys(value);
  const remove = (code: string): void =>
    onChange(Object.fromEntries(Object.entries(value).filter(([other]) => other !== code)));
  return (
    <Field optional label={desk('countries')} error={error}>
      <Inline wrap>
        {codes.map((code) => (
          <Chip
            key={code}
            icon="xmark"
            label={words.country(code)}
            spokenLabel={t('remove', { name: words.country(code) })}
            onPress={() => remove(code)}
          />
        ))}
        <Select
          label={desk('addCountry')}
          options={words.countries.filter((country) => !codes.includes(country.value))}
          value=""
          onChange={(code) => onChange({ ...value, [code]: '' })}
        />
      </Inline>
      {codes.map((code) => (
        <TextField
          key={code}
          multiline
          label={desk('sitesIn', { country: words.country(code) })}
          placeholder={desk('oneALine')}
          value={value[code] ?? ''}
          onChange={(lines) => onChange({ ...value, [code]: lines })}
        />
      ))}
    </Field>
  );
}

function TrialForm({ trial }: { trial?: Trial }): ReactElement {
  const t = useText(trialsText);
  const desk = useText(trialDeskText);
  const common = useText(commonText);
  const words = useTrialWords();
  const lastChange = [trial?.updatedAt ?? '', trial?.editedAt ?? ''].sort().at(-1) || null;
  const form = useForm({
    schema: trialInput,
    ...editing(trial, valuesOf, refetchTrial, valuesOf()),
    describe: {
      registryId: desk('registryId'),
      title: desk('title'),
      link: desk('sourceLink'),
      diseases: t('diseases'),
      intervention: t('intervention'),
      sponsor: t('sponsor'),
      enrolment: t('enrolment'),
      summary: t('summary'),
      status: [t('status'), words.status],
      phase: [t('phase'), (phase) => (phase ? words.phase(phase) : '')],
    },
    toInput: (values) => inputOf(values, valuesOf(trial)),
    draft: `trial:${trial?.id ?? 'new'}`,
    earlierDraft: { name: `trial:${trial?.id}:${lastChange}`, isCurrent: () => true },
    async onSubmit(input, _values, { id, version, typed }) {
      const locations = typed.sites && input.locations;
      await saveTrial(trial?.id ?? id, version, { ...input, locations });
      savedAndGoBack();
    },
  });
  const remove = (stored: Trial): Promise<void> =>
    deleteAndGoBack({ title: desk('deleteTitle'), body: desk('deleteBody') }, () =>
      deleteTrial(stored).then(form.reset),
    );
  const actions = trial && (
    <IconButton icon="trash" label={common('delete')} onPress={() => remove(trial)} />
  );
  return (
    <FormScreen wide form={form} title={desk(trial ? 'edit' : 'add')} actions={actions}>
      <TextField
        label={desk('registryId')}
        autoCapitalize="characters"
        {...form.field('registryId')}
      />
      <TextField label={desk('title')} {...form.field('title')} />
      <Chips
        label={t('status')}
        options={trialStatus.options.map((value) => ({ value, label: words.status(value) }))}
        {...form.field('status')}
      />
      <Chips
        optional
        label={t('phase')}
        options={trialPhase.options.map((value) => ({ value, label: words.phase(value) }))}
        {...form.field('phase')}
      />
      <DiseasePicker
        label={t('diseases')}
        {...form.field('diseases')}
        error={form.errorAt('diseaseIds')}
      />
      <TextField optional multiline label={t('intervention')} {...form.field('intervention')} />
      <TextField optional label={t('sponsor')} {...form.field('sponsor')} />
      <TextField optional label={t('enrolment')} inputMode="numeric" {...form.field('enrolment')} />
      <TextField optional multiline label={t('summary')} {...form.field('summary')} />
      <TextField
        optional
        label={desk('sourceLink')}
        inputMode="url"
        autoCapitalize="none"
        {...form.field('link')}
      />
      <SitesField {...form.field('sites')} error={form.errorAt('locations')} />
    </FormScreen>
  );
}

function StoredTrialForm({ trialId }: { trialId: string }): ReactElement {
  const t = useText(trialDeskText);
  return (
    <LoadedScreen title={t('edit')} query={useTrial(trialId)}>
      {(trial) => <TrialForm trial={trial} />}
    </LoadedScreen>
  );
}

export default function TrialFormScreen({ trialId }: { trialId?: string }): ReactElement {
  return trialId ? <StoredTrialForm trialId={trialId} /> : <TrialForm />;
}
