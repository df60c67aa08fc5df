import { dayOf } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import { currentSchedule, statusOf } from '@rare/core/rules/medications/regimen';
import type { Plan, Regimen } from '@rare/core/rules/medications/regimen';
import { openDoses } from '@rare/core/rules/medications/schedule';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { wordStatus } from '../../../lib/i18n/medication-status';
import { wordDosing } from '../../../lib/i18n/rhythms';
import { currentLanguage, useLanguage, useText } from '../../../lib/i18n/text';
import { setMedicationState } from '../../../lib/records/medications';
import { toastWithUndo } from '../../../lib/undo';
import { commonText } from '../../../locales/common';
import { medicationFormText } from '../../../locales/medication-form';
import { medicationText } from '../../../locales/medications';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Card, Pill } from '../../common/basics/Card';
import { Column, Inline } from '../../common/basics/layout';
import { SyncMark } from '../../records/parts/SyncMark';
import { Text } from '../../common/basics/Text';
import { AsNeededTile, isAsNeeded } from '../../doses/AsNeededTile';
import { syncStateOf } from '../MedicationRow';
import type { MedicationProps } from '../WithMedication';

export async function setState({ medication }: Regimen, state: Plan['state']): Promise<void> {
  const undo = await setMedicationState(medication.id, state);
  toastWithUndo(medicationText.in(currentLanguage(), isGiven(medication))(`did.${state}`), undo);
}

export function Overview({ regimen, now }: MedicationProps): ReactElement {
  const t = useText(medicationText, isGiven(regimen.medication));
  const fields = useText(medicationFormText);
  const common = useText(commonText);
  const formats = useFormats();
  const language = useLanguage();
  const today = dayOf(now);
  const { id: medicationId, name, hospitalName: hospital } = regimen.medication;
  const schedule = currentSchedule(regimen, today);
  const status = statusOf(regimen, today);
  const isRunning = status === 'active' || status === 'upcoming';
  const [next] = openDoses(regimen, now);
  const period = dotted(
    t('from', { date: formats.date(schedule.startDate) }),
    schedule.endDate && t('until', { date: formats.date(schedule.endDate) }),
    hospital && t('prescribedBy', { hospital }),
  );
  const { leastGapMinutes: gap, mostIn24Hours: most, mustNotMiss } = regimen.medication;
  const { route, instructions } = regimen.medication;
  const directions = dotted(route && fields(`route.${route}`), instructions);
  const limits = dotted(
    gap
      ? gap % 30 === 0 && gap >= 60
        ? t('gapHours', { hours: gap / 60 })
        : t('gapMinutes', { minutes: gap })
      : null,
    most ? t('mostIn24Hours', { count: most }) : null,
  );
  return (
    <Card kind="hero">
      <Inline spread wrap>
        <Pill
          label={wordStatus(regimen, today, language)}
          tone={isRunning ? 'accent' : 'warning'}
        />
        {mustNotMiss && <Pill icon="bell" tone="warning" label={fields('mustNotMiss')} />}
        <SyncMark record={syncStateOf(regimen)} />
      </Inline>
      <Column gap="xs">
        <Text variant="title" aria-level={2}>
          {name}
        </Text>
        <Text>{wordDosing(schedule, language, isGiven(regimen.medication))}</Text>
        {directions !== '' && <Text bold>{directions}</Text>}
        {limits !== '' && <Text>{limits}</Text>}
        <Text variant="caption">{period}</Text>
      </Column>
      {isAsNeeded(regimen, today) && <AsNeededTile regimen={regimen} />}
      {next && (
        <Card kind="tile" style={{ gap: 0 }}>
          <Text variant="caption">{t('nextDose')}</Text>
          <Text bold>{dotted(formats.dayAndTime(next.dueAt), next.doseText)}</Text>
        </Card>
      )}
      <Inline wrap>
        <Button
          grow
          kind="outline"
          icon="pen"
          label={common('edit')}
          onPress={() => go('EditMedication', { medicationId })}
        />
        <Button
          grow
          kind={isRunning ? 'outline' : 'primary'}
          icon={isRunning ? 'pause' : 'play'}
          label={t(isRunning ? 'pause' : status === 'paused' ? 'resume' : 'restart')}
          onPress={() => setState(regimen, isRunning ? 'paused' : 'active')}
        />
      </Inline>
    </Card>
  );
}
