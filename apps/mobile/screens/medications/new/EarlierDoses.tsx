import type { DoseLog } from '@rare/core/contract/records/medications';
import { groupBy } from '@rare/core/rules/groups';
import { isGiven } from '@rare/core/rules/medications/given';
import type { Dose } from '@rare/core/rules/medications/schedule';
import type { Round } from '@rare/core/rules/medications/today';
import { useState, type ReactElement } from 'react';
import { dotted } from '../../../lib/i18n/format';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { markDoses } from '../../../lib/records/doses';
import { commonText } from '../../../locales/common';
import { doseText } from '../../../locales/doses';
import { medicationFormText } from '../../../locales/medication-form';
import { Button } from '../../common/basics/Button';
import { Chips } from '../../common/forms/Chips';
import { Sheet } from '../../common/overlays/Sheet';
import { Text } from '../../common/basics/Text';
import { namesOf } from '../../doses/wording';

const STATES = ['taken', 'skipped'] as const;

/** Asks about the doses of new medications that were due earlier today, a time at once. */
export function EarlierDoses({ doses, onDone }: { doses: Dose[]; onDone(): void }): ReactElement {
  const t = useText(medicationFormText, isGiven(...doses));
  const common = useText(commonText);
  const language = useLanguage();
  const [answers, setAnswers] = useState<Record<string, DoseLog['state']>>({});
  const count = new Set(doses.map(({ medicationId }) => medicationId)).size;
  const answer = async (round: Round, state: DoseLog['state']): Promise<void> => {
    await markDoses(round, { state, at: round[0].dueAt });
    setAnswers((given) => ({ ...given, [round[0].time]: state }));
  };
  return (
    <Sheet title={t('earlierTitle')} onClose={onDone}>
      <Text>{t('earlierBody', { name: namesOf(doses), count })}</Text>
      {[...groupBy(doses, ({ time }) => time)].map(([time, round]) => {
        const words = doseText.in(language, isGiven(...round));
        return (
          <Chips
            key={time}
            label={dotted(time, count > 1 ? namesOf(round) : round[0].doseText)}
            options={STATES.map((value) => ({ value, label: words(value) }))}
            value={answers[time]}
            onChange={(state) => state && answer(round, state)}
          />
        );
      })}
      <Button label={common('done')} onPress={onDone} />
    </Sheet>
  );
}
