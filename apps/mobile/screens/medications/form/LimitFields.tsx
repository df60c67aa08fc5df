import { MAX_GAP_HOURS } from '@rare/core/contract/records/medications';
import { readNumber } from '@rare/core/rules/text/numbers';
import type { ReactElement } from 'react';
import type { Form } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { medicationFormText } from '../../../locales/medication-form';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import type { MedicationValues } from './values';

/** What the prescription allows of an as-needed medicine. */
export function LimitFields({ form }: { form: Form<MedicationValues> }): ReactElement {
  const t = useText(medicationFormText);
  // The gap is stored in minutes, so the schema's own words for its range would mislead.
  const gapError = form.errorAt('leastGapMinutes');
  const isNumber = typeof readNumber(form.values.leastGapHours) === 'number';
  return (
    <Column gap="xs">
      <Inline wrap align="flex-start">
        <TextField
          grow
          optional
          inputMode="decimal"
          label={t('leastGap')}
          {...form.field('leastGapHours')}
          error={gapError && isNumber ? t('gapRange', { most: MAX_GAP_HOURS }) : gapError}
        />
        <TextField
          grow
          optional
          inputMode="numeric"
          label={t('mostIn24Hours')}
          {...form.field('mostIn24Hours')}
        />
      </Inline>
      <Text variant="caption">{t('limitsHint')}</Text>
    </Column>
  );
}
