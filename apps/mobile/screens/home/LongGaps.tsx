import { isGiven } from '@rare/core/rules/medications/given';
import type { LongGap } from '@rare/core/rules/medications/long-gaps';
import type { Dose } from '@rare/core/rules/medications/schedule';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { newUnplannedDose } from '../../lib/records/doses';
import { doseText } from '../../locales/doses';
import { Button } from '../common/basics/Button';
import { Card, Pill } from '../common/basics/Card';
import { Column } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { useDoseWords } from '../doses/use-dose-words';
import { wordLogTime, wordSpan } from '../doses/wording';

interface Props {
  gaps: LongGap[];
  onOpen(dose: Dose): void;
}

/** The medicines that are in a far longer gap than usual, as after flying west. */
export function LongGaps({ gaps, onOpen }: Props): ReactElement {
  const t = useText(doseText, isGiven(...gaps.map(({ next }) => next)));
  const formats = useFormats();
  const words = useDoseWords();
  return (
    <Card kind="tile">
      <Pill bare icon="hourglass-half" tone="warning" label={t('longGap')} />
      {gaps.map(({ regimen, last, next, gapMs, usualMs }) => {
        const name = dotted(words.who(next.personId), next.name);
        return (
          <Column key={next.id} gap="sm">
            <Column gap="none">
              <Text bold>{name}</Text>
              <Text>{t('gapIs', { gap: wordSpan(gapMs), usual: wordSpan(usualMs) })}</Text>
              <Text variant="caption">{t('lastTaken', { when: wordLogTime(last) })}</Text>
              <Text variant="caption">{t('nextIs', { what: formats.dayAndTime(next.dueAt) })}</Text>
            </Column>
            <Button
              small
              kind="outline"
              label={t('recordBetween')}
              spokenLabel={`${t('recordBetween')}: ${name}`}
              onPress={() => onOpen(newUnplannedDose(regimen, new Date()))}
            />
          </Column>
        );
      })}
    </Card>
  );
}
