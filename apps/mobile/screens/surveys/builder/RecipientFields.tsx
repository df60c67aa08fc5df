import { MAX_RECIPIENTS, type Terms } from '@rare/core/contract/surveys';
import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { surveyBuilderText } from '../../../locales/survey-builder';
import { Button, IconButton } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';

type Recipients = Terms['recipients'];

interface Props {
  recipients: Recipients;
  onChange(recipients: Recipients): void;
  errorAt(path: string): string | undefined;
}

export function RecipientFields({ recipients, onChange, errorAt }: Props): ReactElement {
  const t = useText(surveyBuilderText);
  const fieldOf = (at: number, name: 'name' | 'purpose') => ({
    value: recipients[at]?.[name] ?? '',
    onChange: (typed: string) =>
      onChange(recipients.map((one, place) => (place === at ? { ...one, [name]: typed } : one))),
    error: errorAt(`recipients.${at}.${name}`),
  });
  return (
    <>
      <Text variant="caption">{t('recipientsHint')}</Text>
      {recipients.map((_, at) => (
        <Card key={`${at} of ${recipients.length}`}>
          <TextField
            label={t('recipient', { count: at + 1 })}
            {...fieldOf(at, 'name')}
            trailing={
              <IconButton
                bare
                icon="xmark"
                label={t('removeRecipient', { count: at + 1 })}
                onPress={() => onChange(recipients.filter((_one, place) => place !== at))}
              />
            }
          />
          <TextField label={t('recipientPurpose', { count: at + 1 })} {...fieldOf(at, 'purpose')} />
        </Card>
      ))}
      {recipients.length < MAX_RECIPIENTS && (
        <Button
          kind="outline"
          icon="plus"
          label={t('addRecipient')}
          onPress={() => onChange([...recipients, { name: '', purpose: '' }])}
        />
      )}
    </>
  );
}
