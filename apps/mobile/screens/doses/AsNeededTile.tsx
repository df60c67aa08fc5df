import { dayOf, timeOf, momentOf } from '@rare/core/rules/local-time';
import { currentSchedule, statusOf, type Regimen } from '@rare/core/rules/medications/regimen';
import { lastTaken, type Dose } from '@rare/core/rules/medications/schedule';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { newUnplannedDose } from '../../lib/records/doses';
import { doseText } from '../../locales/doses';
import { Button } from '../common/basics/Button';
import { Card } from '../common/basics/Card';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { steadily, takeAsNeeded } from './actions';
import { useDoseWords } from './use-dose-words';

export function isAsNeeded(regimen: Regimen, today: string): boolean {
  const { rhythm } = currentSchedule(regimen, today);
  return rhythm.type === 'asNeeded' && statusOf(regimen, today) === 'active';
}

export function useLastTaken(regimen: Regimen): string {
  const t = useText(doseText);
  const formats = useFormats();
  const last = lastTaken(regimen);
  return last ? t('lastTaken', { when: formats.dayAndTime(last.at) }) : t('neverTaken');
}

interface Props {
  regimen: Regimen;
  /** A tile inside a hero, unless it is a card on the page. */
  kind?: 'tile' | 'card';
  /** A past day to record a dose on, by way of `onOpen`. Without it a tap takes one now. */
  earlier?: { date: string; onOpen(dose: Dose): void };
}

export function AsNeededTile({ regimen, kind = 'tile', earlier }: Props): ReactElement {
  const t = useText(doseText);
  const words = useDoseWords();
  const last = useLastTaken(regimen);
  const { name, personId } = regimen.medication;
  const now = new Date();
  const label = t(earlier ? 'record' : 'takeNow');
  const press = (): unknown =>
    earlier
      ? earlier.onOpen(newUnplannedDose(regimen, momentOf(earlier.date, timeOf(now))))
      : steadily(takeAsNeeded(regimen, words.who(personId)));
  return (
    <Card kind={kind}>
      <Inline wrap>
        <Column gap="none" grow style={{ minWidth: 120 }}>
          <Text bold numberOfLines={2}>
            {dotted(
              words.who(personId),
              `${name} ${currentSchedule(regimen, dayOf(now)).doseText}`,
            )}
          </Text>
          {!earlier && <Text variant="caption">{last}</Text>}
        </Column>
        <Button
          small
          kind="outline"
          label={label}
          spokenLabel={`${label}: ${name}`}
          onPress={press}
        />
      </Inline>
    </Card>
  );
}
