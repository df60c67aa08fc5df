import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { useLargeText } from '../../lib/theme/theme';
import { commonText } from '../../locales/common';
import { measurementText } from '../../locales/measurements';
import { medicationText } from '../../locales/medications';
import { timelineText } from '../../locales/timeline';
import { go, setParams } from '../../navigation/go';
import { ActivePerson } from './parts/ActivePerson';
import { IconButton } from '../common/basics/Button';
import { Segmented } from '../common/forms/Chips';
import { lazySection } from '../common/loading/lazy-section';
import { Row, Rows } from '../common/basics/Row';
import { Screen } from '../frames/Screen';
import { Loading } from '../common/loading/states';
import { MedicationsView } from '../medications/MedicationsView';
import { RemindersBanner } from '../reminders/RemindersBanner';
import { RenewalsRow } from '../renewals/RenewalsRow';
import { SyncBanner } from './SyncBanner';

const WAITING = { waiting: <Loading /> };
const VIEWS = {
  medications: MedicationsView,
  visits: lazySection(async () => (await import('../visits/VisitsView')).VisitsView, WAITING),
  symptoms: lazySection(
    async () => (await import('../symptoms/SymptomsView')).SymptomsView,
    WAITING,
  ),
};
const NAMES = ['medications', 'visits', 'symptoms'] as const;

export default function RecordsScreen(params: { view?: keyof typeof VIEWS }): ReactElement {
  const t = useText(medicationText);
  const common = useText(commonText);
  const timeline = useText(timelineText);
  const measurements = useText(measurementText);
  const view = NAMES.find((name) => name === params.view) ?? 'medications';
  const View = VIEWS[view];
  // In an emergency there is no time to scroll to its row. Large text needs the header's room.
  const emergency = !useLargeText() && (
    <IconButton
      icon="truck-medical"
      label={t('openEmergency')}
      onPress={() => go('EmergencyCard')}
    />
  );
  return (
    <Screen tab title={common('Records')} eyebrow={t('myRecords')} actions={emergency}>
      <Segmented
        label={t('myRecords')}
        options={NAMES.map((value) => ({ value, label: t(value) }))}
        value={view}
        onChange={(chosen) => setParams({ view: chosen })}
      />
      <ActivePerson />
      <SyncBanner />
      <RemindersBanner />
      <View />
      <Rows>
        <Row icon="timeline" title={timeline('title')} onPress={() => go('Timeline')} />
        <Row icon="ruler" title={measurements('title')} onPress={() => go('Measurements')} />
        <RenewalsRow />
      </Rows>
      <Rows>
        <Row
          icon="file-medical"
          title={t('summary')}
          caption={t('summaryCaption')}
          onPress={() => go('DoctorSummary')}
        />
        <Row
          icon="truck-medical"
          title={t('emergency')}
          caption={t('emergencyCaption')}
          onPress={() => go('EmergencyCard')}
        />
      </Rows>
    </Screen>
  );
}
