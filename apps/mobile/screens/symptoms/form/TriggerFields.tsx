import { useState, type ReactElement } from 'react';
import type { FieldProps } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { symptomText } from '../../../locales/symptoms';
import { Button } from '../../common/basics/Button';
import { MultiChips } from '../../common/forms/Chips';
import { TextField } from '../../common/forms/TextField';

const COMMON = ['stress', 'sleep', 'exercise', 'food', 'heat', 'cold', 'illness'] as const;
const RECENT_OFFERED = 6;

interface Props {
  chosen: FieldProps<string[]>;
  other: FieldProps<string>;
  recent: string[];
}

/** What the member thinks set it off. It opens on request. */
export function TriggerFields({ chosen, other, recent }: Props): ReactElement {
  const t = useText(symptomText);
  const [first] = useState(chosen.value);
  const [open, setOpen] = useState(first.length > 0 || other.value !== '');
  if (!open) {
    return (
      <Button kind="plain" icon="plus" label={t('addTriggers')} onPress={() => setOpen(true)} />
    );
  }
  const common = COMMON.map((key) => t(key));
  const names = new Set([...first, ...recent.slice(0, RECENT_OFFERED), ...common, ...chosen.value]);
  const options = [...names].map((name) => ({ value: name, label: name }));
  return (
    <>
      <MultiChips optional label={t('triggers')} options={options} {...chosen} error={undefined} />
      <TextField optional label={t('otherTrigger')} {...other} error={chosen.error} />
    </>
  );
}
