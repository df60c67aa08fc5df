import type { DiseaseName } from '@rare/core/contract/diseases';
import { useState, type ReactElement } from 'react';
import type { FieldProps } from '../../lib/forms/use-form';
import { FORMATS, useFormats } from '../../lib/i18n/format';
import { useLanguage, useText } from '../../lib/i18n/text';
import { useDiseaseSearch } from '../../lib/queries/diseases';
import { useSettled } from '../../lib/use-settled';
import { diseasePickerText } from '../../locales/disease-picker';
import { Chip, toggled } from '../common/forms/Chips';
import { Field, FieldError, type Labelled } from '../common/forms/Field';
import { Column, Inline } from '../common/basics/layout';
import { ShowMore } from '../frames/ListScreen';
import { Row, Rows } from '../common/basics/Row';
import { Sheet } from '../common/overlays/Sheet';
import { Loaded } from '../common/loading/states';
import { Text } from '../common/basics/Text';
import { SearchField } from '../common/forms/TextField';
import { Toggle } from '../common/forms/Toggle';

interface SearchProps {
  /** Makes the results checkboxes. Without it they are rows, of which one is picked. */
  chosen?: DiseaseName[];
  onPick(disease: DiseaseName): void;
}

/** A search over the disease catalogue, with its results. */
export function DiseaseSearch({ chosen, onPick }: SearchProps): ReactElement {
  const t = useText(diseasePickerText);
  const formats = useFormats();
  const otherLanguage = FORMATS[useLanguage() === 'ko' ? 'en' : 'ko'];
  const [q, setQ] = useState('');
  const results = useDiseaseSearch(useSettled(q.trim()));
  const result = (disease: DiseaseName): ReactElement => {
    const name = formats.disease(disease);
    const caption = otherLanguage.disease(disease);
    const pick = (): void => onPick(disease);
    if (!chosen) return <Row key={disease.id} title={name} caption={caption} onPress={pick} />;
    const value = chosen.some(({ id }) => id === disease.id);
    return (
      <Toggle
        key={disease.id}
        kind="checkbox"
        label={name}
        {...{ caption, value }}
        onChange={pick}
      />
    );
  };
  return (
    <Column>
      <SearchField label={t('search')} value={q} onChange={setQ} />
      <Loaded query={results}>
        {(diseases) =>
          diseases.length === 0 ? (
            <Text variant="caption">{t('noMatch')}</Text>
          ) : (
            <Rows>{diseases.map(result)}</Rows>
          )
        }
      </Loaded>
      <ShowMore query={results} />
    </Column>
  );
}

interface Props extends Labelled, FieldProps<DiseaseName[]> {
  /** Shows the search in place, where choosing is the screen's whole job. */
  inline?: boolean;
}

/** Any number of diseases from the catalogue. */
export function DiseasePicker({ value, onChange, inline, error, ...field }: Props): ReactElement {
  const t = useText(diseasePickerText);
  const formats = useFormats();
  const [searching, setSearching] = useState(false);
  const toggle = (disease: DiseaseName): void => {
    setSearching(false);
    onChange(toggled(value, value.find(({ id }) => id === disease.id) ?? disease));
  };
  const search = <DiseaseSearch chosen={value} onPick={toggle} />;
  return (
    <Field {...field}>
      <Inline wrap>
        {value.map((disease) => {
          const name = formats.disease(disease);
          return (
            <Chip
              key={disease.id}
              icon="xmark"
              label={name}
              spokenLabel={t('remove', { name })}
              onPress={() => toggle(disease)}
            />
          );
        })}
        {!inline && <Chip icon="plus" label={t('add')} onPress={() => setSearching(true)} />}
      </Inline>
      <FieldError error={error} />
      {inline && search}
      {searching && (
        <Sheet title={field.label} onClose={() => setSearching(false)}>
          {search}
        </Sheet>
      )}
    </Field>
  );
}
