import type { Profile } from '@rare/core/contract/account';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../lib/account/session';
import type { FieldProps } from '../../lib/forms/use-form';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { useDiseaseFacts } from '../../lib/queries/diseases';
import { diseasePickerText } from '../../locales/disease-picker';
import { Chip } from '../common/forms/Chips';
import { DiseaseSearch } from './DiseasePicker';
import { Column } from '../common/basics/layout';
import { Sheet } from '../common/overlays/Sheet';
import { Toggle } from '../common/forms/Toggle';

/** A filter's value is a disease id, this, or undefined for the member's own diseases. */
export const ALL_DISEASES = 'all';

/** The ids that a filter's value stands for. Undefined is every disease, as it is for a guest. */
export function diseaseFilterIds(
  value: string | undefined,
  member: Profile | null,
): string[] | undefined {
  if (value === undefined) return member?.diseaseIds;
  return value === ALL_DISEASES ? undefined : [value];
}

/** A chip that narrows a list to the member's diseases, one of them, any other, or all. */
export function DiseaseFilter({ value, onChange }: FieldProps<string | undefined>): ReactElement {
  const t = useText(diseasePickerText);
  const formats = useFormats();
  const member = useMember();
  const [open, setOpen] = useState(false);
  const own = member?.diseases ?? [];
  const options = [
    ...(member ? [{ id: undefined, label: t('mine') }] : []),
    ...(own.length > 1
      ? own.map((disease) => ({ id: disease.id, label: formats.disease(disease) }))
      : []),
    { id: ALL_DISEASES, label: t('all') },
  ];
  const chosen = member ? value : (value ?? ALL_DISEASES);
  const listed = options.find(({ id }) => id === chosen);
  const other = useDiseaseFacts(listed ? undefined : chosen).data;
  const label = listed?.label ?? (other ? formats.disease(other) : t('disease'));
  const choose = (id: string | undefined): void => {
    setOpen(false);
    onChange(id);
  };
  return (
    <>
      <Chip
        opens
        label={label}
        spokenLabel={`${t('disease')}: ${label}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('disease')} onClose={() => setOpen(false)}>
          <Column gap="none" role="radiogroup" aria-label={t('disease')}>
            {options.map((option) => (
              <Toggle
                key={option.label}
                kind="radio"
                label={option.label}
                value={option === listed}
                onChange={() => choose(option.id)}
              />
            ))}
          </Column>
          <DiseaseSearch onPick={({ id }) => choose(id)} />
        </Sheet>
      )}
    </>
  );
}
