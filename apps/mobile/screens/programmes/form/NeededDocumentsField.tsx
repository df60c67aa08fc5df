import {
  DOCUMENT_DAYS,
  MAX_DOCUMENTS,
  type NeededDocument,
} from '@rare/core/contract/applications';
import { useState, type ReactElement } from 'react';
import type { FieldProps } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { programmesText } from '../../../locales/programmes';
import { Button, IconButton } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Field } from '../../common/forms/Field';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';

interface Props extends FieldProps<NeededDocument[]> {
  errorAt(place: number): string | undefined;
}

export function NeededDocumentsField({ value, onChange, errorAt }: Props): ReactElement {
  const t = useText(programmesText);
  const change = (at: number, part: Partial<NeededDocument>): void =>
    onChange(value.map((document, place) => (place === at ? { ...document, ...part } : document)));
  // Cards are made anew after a removal, so that a double tap does not remove the one that moved up.
  const [removals, setRemovals] = useState(0);
  const remove = (at: number): void => {
    setRemovals(removals + 1);
    onChange(value.filter((_, place) => place !== at));
  };
  return (
    <Field
      optional
      label={t('documents')}
      hint={t('documentsHint', { days: DOCUMENT_DAYS.afterDecision })}
    >
      {value.map(({ name, required }, at) => (
        <Card key={`${removals} ${at}`}>
          <TextField
            label={t('documentNumber', { number: at + 1 })}
            placeholder={t('documentExample')}
            value={name}
            onChange={(typed) => change(at, { name: typed })}
            error={errorAt(at)}
            trailing={
              <IconButton
                bare
                icon="xmark"
                label={t('removeDocument', { number: at + 1 })}
                onPress={() => remove(at)}
              />
            }
          />
          <Toggle
            kind="checkbox"
            label={t('onlyIfItApplies')}
            value={!required}
            onChange={(optional) => change(at, { required: !optional })}
          />
        </Card>
      ))}
      {value.length < MAX_DOCUMENTS && (
        <Button
          kind="outline"
          icon="plus"
          label={t('addDocument')}
          onPress={() => onChange([...value, { name: '', required: true }])}
        />
      )}
    </Field>
  );
}
