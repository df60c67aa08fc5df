import { dayOf, MINUTE_MS, momentOf, timeOf } from '@rare/core/rules/local-time';
import { isGiven, isInjected } from '@rare/core/rules/medications/given';
import { countIn24Hours } from '@rare/core/rules/medications/limits';
import { currentSchedule, statusOf, type Regimen } from '@rare/core/rules/medications/regimen';
import { lastTaken, type Dose } from '@rare/core/rules/medications/schedule';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { dotted } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { newUnplannedDose } from '../../lib/records/doses';
import { textRoom } from '../../lib/theme/text-scale';
import { doseText } from '../../locales/doses';
import { Button } from '../common/basics/Button';
import { Card } from '../common/basics/Card';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { takeAsNeeded } from './actions';
import { DoseSheet } from './DoseSheet';
import { useDoseWords } from './use-dose-words';
import { wordLogTime, wordSpan } from './wording';

export function isAsNeeded(regimen: Regimen, today: string): boolean {
  const { rhythm } = currentSchedule(regimen, today);
  return rhythm.type === 'asNeeded' && statusOf(regimen, today) === 'active';
}

export function useLastTaken(regimen: Regimen): string {
  const t = useText(doseText, isGiven(regimen.medication));
  const last = lastTaken(regimen);
  return last ? t('lastTaken', { when: wordLogTime(last) }) : t('neverTaken');
}

interface Props {
  regimen: Regimen;
  /** A tile inside a hero, unless it is a card on the page. */
  kind?: 'tile' | 'card';
  /** A past day to record a dose on, by way of `onOpen`. Without it a tap takes one now. */
  earlier?: { date: string; onOpen(dose: Dose): void };
}

export function AsNeededTile({ regimen, kind = 'tile', earlier }: Props): ReactElement {
  const t = useText(doseText, isGiven(regimen.medication));
  const words = useDoseWords();
  const last = useLastTaken(regimen);
  const now = useNow();
  const [opened, setOpened] = useState<Dose>();
  const { id, name, personId, leastGapMinutes, mostIn24Hours: most } = regimen.medication;
  const { instructions } = regimen.medication;
  const count = countIn24Hours(regimen, now);
  const usage = most ? t('countOfMost', { count, most }) : t('countIn24Hours', { count });
  const gap = leastGapMinutes ? wordSpan(leastGapMinutes * MINUTE_MS) : undefined;
  const isAtMost = count >= (most ?? Infinity);
  const label = t(earlier ? 'record' : 'takeNow');
  const press = (): unknown =>
    earlier
      ? earlier.onOpen(newUnplannedDose(regimen, momentOf(earlier.date, timeOf(now))))
      : takeAsNeeded(id, { whose: words.who(personId) });
  return (
    <Card kind={kind}>
      <Inline wrap>
        <Column gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: textRoom(150) }}>
          <Text bold numberOfLines={2}>
            {dotted(
              words.who(personId),
              `${name} ${currentSchedule(regimen, dayOf(now)).doseText}`,
            )}
          </Text>
          {!earlier && (
            <>
              {instructions ? <Text>{instructions}</Text> : null}
              <Text variant="caption">{last}</Text>
              <Text variant="caption" bold={isAtMost} tone={isAtMost ? 'warning' : 'soft'}>
                {usage}
              </Text>
              {gap !== undefined && <Text variant="caption">{t('leastGap', { gap })}</Text>}
            </>
          )}
        </Column>
        <Button
          small
          kind="outline"
          label={label}
          spokenLabel={`${label}: ${dotted(words.who(personId), name)}`}
          onPress={press}
        />
      </Inline>
      {!earlier && isInjected(regimen.medication) && (
        <Button
          small
          kind="plain"
          label={t('withDetails')}
          spokenLabel={`${t('withDetails')}: ${dotted(words.who(personId), name)}`}
          onPress={() => setOpened(newUnplannedDose(regimen, new Date()))}
        />
      )}
      {opened && <DoseSheet dose={opened} onClose={() => setOpened(undefined)} />}
    </Card>
  );
}
