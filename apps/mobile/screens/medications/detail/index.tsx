import { dayOf } from '@rare/core/rules/local-time';
import { doseChanges } from '@rare/core/rules/medications/dose-changes';
import { isGiven } from '@rare/core/rules/medications/given';
import {
  currentSchedule,
  isArchived,
  stateSince,
  type Regimen,
} from '@rare/core/rules/medications/regimen';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { wordChange, wordTimingAfter } from '../../../lib/i18n/rhythms';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { newUnplannedDose } from '../../../lib/records/doses';
import { deleteMedication } from '../../../lib/records/medications';
import { commonText } from '../../../locales/common';
import { doseText } from '../../../locales/doses';
import { medicationText } from '../../../locales/medications';
import { Button } from '../../common/basics/Button';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { AdherenceByRange } from '../../doses/AdherenceByRange';
import { DoseSheet } from '../../doses/DoseSheet';
import { useDoseWords } from '../../doses/use-dose-words';
import { deleteAndGoBack } from '../../frames/endings';
import { Screen } from '../../frames/Screen';
import { RecordPhotos } from '../../records/photos/RecordPhotos';
import { ScheduleClash } from '../ScheduleClash';
import { WithMedication, type MedicationProps } from '../WithMedication';
import { Overview, setState } from './Overview';
import { PlannedChanges } from './PlannedChanges';
import { StockSection } from './StockSection';

const PAGE = 5;

function History({ regimen, today }: { regimen: Regimen; today: string }): ReactElement | null {
  const t = useText(medicationText);
  const common = useText(commonText);
  const formats = useFormats();
  const language = useLanguage();
  const [shown, setShown] = useState(PAGE);
  const changes = doseChanges([regimen])
    .filter(({ date }) => date <= today)
    .reverse();
  if (changes.length === 0) return null;
  return (
    <Section title={t('history')}>
      <Rows>
        {changes.slice(0, shown).map((change, index) => (
          <Row
            key={index}
            title={wordChange(change, language)}
            caption={dotted(formats.date(change.date), wordTimingAfter(change, language))}
          />
        ))}
      </Rows>
      {changes.length > shown && (
        <Button kind="plain" label={common('showMore')} onPress={() => setShown(shown * 4)} />
      )}
    </Section>
  );
}

function Detail(props: MedicationProps): ReactElement {
  const { regimen, now } = props;
  const t = useText(medicationText, isGiven(regimen.medication));
  const words = useText(doseText);
  const [extra, setExtra] = useState<Dose>();
  const { id, name, personId } = regimen.medication;
  const today = dayOf(now);
  const inUse = !isArchived(regimen, today);
  const { rhythm, state, endDate } = currentSchedule(regimen, today);
  const lastDay = state === 'stopped' ? stateSince(regimen) : (endDate ?? today);
  const isScheduled = rhythm.type !== 'asNeeded';

  const warning = { title: t('removeTitle', { name }), body: t('removeBody') };
  const remove = (): Promise<void> => deleteAndGoBack(warning, () => deleteMedication(id));
  return (
    <Screen title={t('medication')} eyebrow={useDoseWords().who(personId)}>
      <ScheduleClash regimen={regimen} today={today} correctOn="EditMedication" />
      <Overview {...props} />
      {inUse && <StockSection {...props} />}
      {isScheduled && (
        <Section title={words('adherence')}>
          <AdherenceByRange medicationId={id} until={inUse ? undefined : lastDay} />
        </Section>
      )}
      {inUse && <PlannedChanges {...props} />}
      <RecordPhotos kind="medication" id={id} />
      <History regimen={regimen} today={today} />
      <Rows>
        {inUse && (
          <Row
            icon="clock-rotate-left"
            title={t(isScheduled ? 'recordExtra' : 'recordEarlier')}
            onPress={() => setExtra(newUnplannedDose(regimen, new Date()))}
          />
        )}
        {inUse && (
          <Row
            icon="box-archive"
            title={t('stop')}
            caption={t('stopCaption')}
            onPress={() => setState(regimen, 'stopped')}
          />
        )}
        <Row destructive icon="trash-can" title={t('remove')} onPress={remove} />
      </Rows>
      {extra && <DoseSheet dose={extra} onClose={() => setExtra(undefined)} />}
    </Screen>
  );
}

export default function MedicationScreen(params: { medicationId: string }): ReactElement {
  return <WithMedication {...params}>{(found) => <Detail {...found} />}</WithMedication>;
}
