import { startersToOffer } from '@rare/core/rules/symptoms/starters';
import type { ListedSymptom } from '@rare/core/rules/symptoms/symptom-list';
import { useState, type ReactElement } from 'react';
import type { FieldProps } from '../../../lib/forms/use-form';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { useStarters } from '../../../lib/queries/guides';
import { symptomText } from '../../../locales/symptoms';
import { Chip, Chips } from '../../common/forms/Chips';
import { Column } from '../../common/basics/layout';
import { TextField } from '../../common/forms/TextField';

/** With more than this many on show, the severity scale would need a scroll. */
const FIRST_FEW = 4;

interface Props extends FieldProps<string> {
  symptoms: ListedSymptom[];
  startTyping: boolean;
}

/** A symptom's name, chosen from the person's list or typed. */
export function SymptomField({ symptoms, startTyping, ...field }: Props): ReactElement {
  const t = useText(symptomText);
  const language = useLanguage();
  const starters = startersToOffer(symptoms, useStarters().symptoms);
  const [asked, setAsked] = useState(startTyping);
  const [all, setAll] = useState(false);
  const { value, onChange } = field;
  const names = [
    ...symptoms.filter(({ hidden, name }) => !hidden || name === value).map(({ name }) => name),
    ...starters.map((starter) => starter[language]),
  ];
  const offered = names.filter((name, index) => all || index < FIRST_FEW || name === value);
  const typing = asked || (value === '' ? symptoms.length === 0 : !names.includes(value));
  const change = (typed: boolean) => (name: string) => {
    setAsked(typed);
    onChange(name);
  };
  return (
    <Column gap="sm">
      <Chips
        label={t('symptom')}
        options={offered.map((name) => ({ value: name, label: name }))}
        value={typing ? '' : value}
        onChange={change(false)}
        error={typing ? undefined : field.error}
      >
        {offered.length < names.length && (
          <Chip icon="ellipsis" label={t('more')} onPress={() => setAll(true)} />
        )}
        {!typing && <Chip icon="plus" label={t('new')} onPress={() => change(true)('')} />}
      </Chips>
      {typing && (
        <TextField
          {...field}
          hideLabel
          label={t('name')}
          placeholder={t('name')}
          autoFocus={asked}
          onChange={change(true)}
        />
      )}
    </Column>
  );
}
