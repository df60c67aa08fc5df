import type { DoseLog } from '@rare/core/contract/records/medications';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { useState, type ReactElement } from 'react';
import { dotted } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { markDoses } from '../../../lib/records/doses';
import { commonText } from '../../../locales/common';
import { doseText } from '../../../locales/doses';
import { medicationFormText } from '../../../locales/medication-form';
import { Button } from '../../common/basics/Button';
import { Chips } from '../../common/forms/Chips';
import { Sheet } from '../../common/overlays/Sheet';
import { Text } from '../../common/basics/Text';

const STATES = ['taken', 'skipped'] as const;

/** Asks about a new medication's doses that were due earlier today. */
export function EarlierDoses({ doses, onDone }: { doses: Dose[]; onDone(): void }): ReactElement {
  const t = useText(medicationFormText);
  const words = useText(doseText);
  const common = useText(commonText);
  const [answers, setAnswers] = useState<Record<string, DoseLog['state']>>({});
  const answer = async (dose: Dose, state: DoseLog['state']): Promise<void> => {
    await markDoses([dose], { state, at: dose.dueAt });
    setAnswers((given) => ({ ...given, [dose.id]: state }));
  };
  return (
    <Sheet title={t('earlierTitle')} onClose={onDone}>
      <Text>{t('earlierBody', { name: doses[0]?.name ?? '' })}</Text>
      {doses.map((dose) => (
        <Chips
          key={dose.id}
          label={dotted(dose.time, dose.doseText)}
          options={STATES.map((value) => ({ value, label: words(value) }))}
          value={answers[dose.id]}
          onChange={(state) => state && answer(dose, state)}
        />
      ))}
      <Button label={common('done')} onPress={onDone} />
    </Sheet>
  );
}
