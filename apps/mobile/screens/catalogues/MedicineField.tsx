import type { Medicine } from '@rare/core/contract/catalogues';
import type { ReactElement } from 'react';
import type { FieldProps } from '../../lib/forms/use-form';
import { dotted } from '../../lib/i18n/format';
import { useLanguage, useText } from '../../lib/i18n/text';
import { useMedicineSuggestions } from '../../lib/queries/catalogues';
import { suggestionText } from '../../locales/suggestions';
import type { Labelled } from '../common/forms/Field';
import { SuggestField } from './SuggestField';

export interface MedicineChoice {
  name: string;
  /** Null for free text. */
  catalogueId: string | null;
}

/** A medicine from the catalogue, or any name. Changing a picked name makes it free text. */
export function MedicineField(
  props: Labelled & FieldProps<MedicineChoice> & { autoFocus?: boolean },
): ReactElement {
  const { value, onChange, ...field } = props;
  const t = useText(suggestionText);
  const korean = useLanguage() === 'ko';
  const describe = (item: Medicine): { name: string; caption: string } => {
    const [name = '', otherName] = (
      korean ? [item.nameKo, item.nameEn] : [item.nameEn, item.nameKo]
    ).filter(Boolean);
    const ingredient = (korean && item.ingredientKo) || item.ingredientEn;
    const isNamedByIngredient = ingredient.toLowerCase() === name.toLowerCase();
    const caption = dotted(!isNamedByIngredient && ingredient, otherName, item.pack, item.maker);
    return { name, caption };
  };
  return (
    <SuggestField
      {...field}
      placeholder={t('medicineHint')}
      value={value.name}
      onChange={(name) => onChange({ name, catalogueId: null })}
      useSuggestions={useMedicineSuggestions}
      describe={describe}
      onPick={(name, { id }) => onChange({ name, catalogueId: id })}
    />
  );
}
