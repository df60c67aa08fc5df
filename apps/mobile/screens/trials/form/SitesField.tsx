import type { ReactElement } from 'react';
import type { FieldProps } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { trialDeskText } from '../../../locales/trial-desk';
import { trialsText } from '../../../locales/trials';
import { Chip } from '../../common/forms/Chips';
import { Field } from '../../common/forms/Field';
import { Inline } from '../../common/basics/layout';
import { Select } from '../../common/forms/Select';
import { TextField } from '../../common/forms/TextField';
import { useTrialWords } from '../use-trial-words';

export function SitesField({
  value,
  onChange,
  error,
}: FieldProps<Record<string, string>>): ReactElement {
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
