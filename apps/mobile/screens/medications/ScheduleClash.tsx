import { dayOf } from '@rare/core/rules/local-time';
import { clashOf } from '@rare/core/rules/medications/clashes';
import { isGiven } from '@rare/core/rules/medications/given';
import { comingSteps, currentSchedule, statusOf } from '@rare/core/rules/medications/regimen';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import type { ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { dotted, useFormats } from '../../lib/i18n/format';
import { wordStatus } from '../../lib/i18n/medication-status';
import { wordDosing } from '../../lib/i18n/rhythms';
import { wordEdits, wordStep } from '../../lib/i18n/schedule-changes';
import { useLanguage, useText } from '../../lib/i18n/text';
import { confirmSchedule } from '../../lib/records/medications';
import { useMedicationsWithStock } from '../../lib/records/use-medications';
import { toastWithUndo } from '../../lib/undo';
import { clashText } from '../../locales/schedule-clash';
import { go } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Card } from '../common/basics/Card';
import { Icon } from '../common/basics/Icon';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { useDoseWords } from '../doses/use-dose-words';

interface Props {
  regimen: Regimen;
  today: string;
  /** Where the member corrects it: the form, or the page that also pauses, stops and plans. */
  correctOn: 'EditMedication' | 'Medication';
}

/** Changes made without seeing each other, and what they add up to, until someone says it is right. */
export function ScheduleClash({ regimen, today, correctOn }: Props): ReactElement | null {
  const t = useText(clashText);
  const formats = useFormats();
  const language = useLanguage();
  const words = useDoseWords();
  const clash = clashOf(regimen);
  if (clash.length === 0) return null;
  const { id: medicationId, name, personId } = regimen.medication;
  const schedule = currentSchedule(regimen, today);
  const status = statusOf(regimen, today);
  const subject = dotted(words.who(personId), name);
  const confirm = async (): Promise<void> =>
    toastWithUndo(t('confirmed'), await confirmSchedule(regimen));
  return (
    <Card>
      <Inline gap="md" align="flex-start">
        <Icon name="triangle-exclamation" tone="warning" />
        <Column gap="xs" grow>
          <Text bold tone="warning">
            {t('title', { name: subject })}
          </Text>
          <Text variant="caption">{t('body')}</Text>
        </Column>
      </Inline>
      {clash.map((version) => (
        <Column key={version.id} gap="none">
          <Text variant="caption">{formats.dayAndTime(version.changedAt)}</Text>
          <Text>{wordEdits(regimen, version, language).join('\n')}</Text>
        </Column>
      ))}
      <Card kind="tile" style={{ gap: 0 }}>
        <Text variant="caption">{t('result')}</Text>
        <Text bold>
          {dotted(
            status !== 'active' && wordStatus(regimen, today, language),
            wordDosing(schedule, language, isGiven(regimen.medication)),
            status !== 'ended' &&
              schedule.endDate &&
              t('until', { date: formats.date(schedule.endDate) }),
          )}
        </Text>
        {comingSteps(schedule).map((step) => (
          <Text key={step.fromDate}>{wordStep(step, language)}</Text>
        ))}
      </Card>
      <Inline wrap>
        <Button
          grow
          kind="outline"
          label={t('correct')}
          spokenLabel={`${t('correct')}: ${subject}`}
          onPress={() => go(correctOn, { medicationId })}
        />
        <Button
          grow
          kind="outline"
          label={t('confirm')}
          spokenLabel={`${t('confirm')}: ${subject}`}
          onPress={confirm}
        />
      </Inline>
    </Card>
  );
}

/** For Home: everyone's, stopped medicines too. */
export function ScheduleClashes(): ReactElement {
  const today = dayOf(useNow());
  const { regimens = [] } = useMedicationsWithStock(today).data ?? {};
  return (
    <>
      {regimens.map((regimen) => (
        <ScheduleClash key={regimen.medication.id} {...{ regimen, today }} correctOn="Medication" />
      ))}
    </>
  );
}
