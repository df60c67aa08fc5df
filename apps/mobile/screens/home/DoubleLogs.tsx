import { dayOf } from '@rare/core/rules/local-time';
import { doubleLogs, type DoubleLog } from '@rare/core/rules/medications/double-logs';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { useText } from '../../lib/i18n/text';
import { recentFrom, useMedicationsWithStock } from '../../lib/records/use-medications';
import { accountValue } from '../../lib/storage/account-value';
import { doseText } from '../../locales/doses';
import { Button } from '../common/basics/Button';
import { Card, Pill } from '../common/basics/Card';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { BothLogsSheet } from '../doses/BothLogsSheet';
import { useDoseWords } from '../doses/use-dose-words';

/** Kept on the device, so that one caregiver's reading does not hide it from the other. */
const read = accountValue('read-double-logs', { keys: [] as string[] });

/** A further log makes it news again. */
const keyOf = ({ dose, logs }: DoubleLog): string => `${dose.id} ${logs.length}`;

/** Says that two devices each recorded one dose, since it may have been given twice. */
export function DoubleLogs(): ReactElement | null {
  const t = useText(doseText);
  const words = useDoseWords();
  const now = useNow();
  const today = dayOf(now);
  const regimens = useMedicationsWithStock(today).data?.regimens ?? [];
  const { keys } = read.useValue();
  const [opened, setOpened] = useState<DoubleLog>();
  const all = doubleLogs(regimens, recentFrom(today), today, now);
  const unread = all.filter((double) => !keys.includes(keyOf(double)));
  if (unread.length === 0) return null;
  return (
    <Card role="alert">
      <Pill bare icon="triangle-exclamation" tone="warning" label={t('twoDevices')} />
      {unread.map((double) => (
        <Inline key={keyOf(double)} wrap spread>
          <Column gap="none" style={{ flexShrink: 1 }}>
            <Text bold>{words.spoken(double.dose)}</Text>
            <Text variant="caption">
              {double.logs.map((log) => words.account(log, double.dose)).join('\n')}
            </Text>
          </Column>
          <Button
            small
            kind="outline"
            label={t('seeBoth')}
            spokenLabel={`${t('seeBoth')}: ${words.spoken(double.dose)}`}
            onPress={() => setOpened(double)}
          />
        </Inline>
      ))}
      <Text variant="caption">{t('bothKept')}</Text>
      <Button
        small
        kind="outline"
        label={t('keepBoth')}
        onPress={() => read.set({ keys: all.map(keyOf) })}
      />
      {opened && <BothLogsSheet {...opened} onClose={() => setOpened(undefined)} />}
    </Card>
  );
}
