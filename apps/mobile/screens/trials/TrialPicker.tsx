import type { TrialSummary } from '@rare/core/contract/trials';
import { useState, type ReactElement } from 'react';
import type { FieldProps } from '../../lib/forms/use-form';
import { useText } from '../../lib/i18n/text';
import { useTrials } from '../../lib/queries/trials';
import { useSettled } from '../../lib/use-settled';
import { trialsText } from '../../locales/trials';
import { Chip } from '../common/forms/Chips';
import { Field, type Labelled } from '../common/forms/Field';
import { Inline } from '../common/basics/layout';
import { Rows } from '../common/basics/Row';
import { Sheet } from '../common/overlays/Sheet';
import { Loaded } from '../common/loading/states';
import { Text } from '../common/basics/Text';
import { SearchField } from '../common/forms/TextField';
import { TrialRow } from './TrialRow';

function TrialSearch({ onPick }: { onPick(trial: TrialSummary): void }): ReactElement {
  const t = useText(trialsText);
  const [q, setQ] = useState('');
  return (
    <>
      <SearchField label={t('search')} value={q} onChange={setQ} />
      <Loaded query={useTrials({ q: useSettled(q.trim()) || undefined })}>
        {(trials) =>
          trials.length === 0 ? (
            <Text variant="caption">{t('emptyTitle')}</Text>
          ) : (
            <Rows>
              {trials.map((trial) => (
                <TrialRow key={trial.id} trial={trial} onPress={() => onPick(trial)} />
              ))}
            </Rows>
          )
        }
      </Loaded>
    </>
  );
}

/** Any number of trials, found by search. */
export function TrialPicker({
  value,
  onChange,
  ...field
}: Labelled & FieldProps<TrialSummary[]>): ReactElement {
  const t = useText(trialsText);
  const [searching, setSearching] = useState(false);
  const without = (trial: TrialSummary): TrialSummary[] =>
    value.filter(({ id }) => id !== trial.id);
  const add = (trial: TrialSummary): void => {
    setSearching(false);
    onChange([...without(trial), trial]);
  };
  return (
    <Field {...field}>
      <Inline wrap>
        {value.map((trial) => (
          <Chip
            key={trial.id}
            icon="xmark"
            label={trial.registryId}
            spokenLabel={t('remove', { name: trial.title })}
            onPress={() => onChange(without(trial))}
          />
        ))}
        <Chip icon="plus" label={t('addRelated')} onPress={() => setSearching(true)} />
      </Inline>
      {searching && (
        <Sheet title={field.label} onClose={() => setSearching(false)}>
          <TrialSearch onPick={add} />
        </Sheet>
      )}
    </Field>
  );
}
