import { dayOf } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import { currentSchedule, type Regimen } from '@rare/core/rules/medications/regimen';
import { twinsAmong, type Twins } from '@rare/core/rules/medications/twins';
import type { ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { dotted, useFormats } from '../../lib/i18n/format';
import { wordDosing } from '../../lib/i18n/rhythms';
import { useLanguage, useText } from '../../lib/i18n/text';
import { setMedicationState } from '../../lib/records/medications';
import { useWhose } from '../../lib/records/people';
import { useMedicationsWithStock } from '../../lib/records/use-medications';
import { accountValue } from '../../lib/storage/account-value';
import { toastWithUndo } from '../../lib/undo';
import { clashText } from '../../locales/schedule-clash';
import { Button } from '../common/basics/Button';
import { Card } from '../common/basics/Card';
import { Icon } from '../common/basics/Icon';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';

/** Kept on the device, so that one caregiver's answer does not hide it from the other. */
const kept = accountValue('kept-twins', { keys: [] as string[] });

const keyOf = (twins: Twins): string => twins.map(({ medication }) => medication.id).join();

function Twin({ regimen, today }: { regimen: Regimen; today: string }): ReactElement {
  const t = useText(clashText);
  const { medication } = regimen;
  const dosing = wordDosing(currentSchedule(regimen, today), useLanguage(), isGiven(medication));
  const added = t('addedOn', { date: useFormats().fullDate(medication.enteredOn) });
  const stop = async (): Promise<void> =>
    toastWithUndo(t('twinStopped'), await setMedicationState(medication.id, 'stopped'));
  return (
    <Card kind="tile">
      <Inline wrap spread>
        <Column gap="none" style={{ flexShrink: 1 }}>
          <Text bold>{dosing}</Text>
          <Text variant="caption">{added}</Text>
        </Column>
        <Button
          small
          kind="outline"
          label={t('stopTwin')}
          spokenLabel={`${t('stopTwin')}: ${dotted(dosing, added)}`}
          onPress={stop}
        />
      </Inline>
    </Card>
  );
}

/** Asks about a medicine that is in use twice, one pair at a time. */
export function ListedTwice(): ReactElement | null {
  const t = useText(clashText);
  const whose = useWhose();
  const now = useNow();
  const today = dayOf(now);
  const regimens = useMedicationsWithStock(today).data?.regimens ?? [];
  const { keys } = kept.useValue();
  const twins = twinsAmong(regimens, now).find((pair) => !keys.includes(keyOf(pair)));
  if (!twins) return null;
  const { name, personId } = twins[0].medication;
  return (
    <Card key={keyOf(twins)} role="alert">
      <Inline gap="md" align="flex-start">
        <Icon name="triangle-exclamation" tone="warning" />
        <Column gap="xs" grow>
          <Text bold tone="warning">
            {t('listedTwice', { name: dotted(whose(personId), name) })}
          </Text>
          <Text variant="caption">{t('listedTwiceBody')}</Text>
        </Column>
      </Inline>
      {twins.map((regimen) => (
        <Twin key={regimen.medication.id} regimen={regimen} today={today} />
      ))}
      <Button
        small
        kind="outline"
        label={t('keepTwins')}
        onPress={() => kept.set({ keys: [...keys, keyOf(twins)] })}
      />
    </Card>
  );
}
