import type { ReactElement } from 'react';
import type { FieldProps } from '../../lib/forms/use-form';
import { useLanguage, useText } from '../../lib/i18n/text';
import { useHospitalSuggestions } from '../../lib/queries/catalogues';
import { suggestionText } from '../../locales/suggestions';
import type { Labelled } from '../common/forms/Field';
import { SuggestField } from './SuggestField';

/** A hospital's name, from the catalogue or as typed. */
export function HospitalField(props: Labelled & FieldProps<string>): ReactElement {
  const t = useText(suggestionText);
  const english = useLanguage() === 'en';
  return (
    <SuggestField
      {...props}
      placeholder={t('hospitalHint')}
      useSuggestions={useHospitalSuggestions}
      describe={({ nameKo, nameEn, address }) =>
        english && nameEn ? { name: nameEn, caption: nameKo } : { name: nameKo, caption: address }
      }
      onPick={(name) => props.onChange(name)}
    />
  );
}
