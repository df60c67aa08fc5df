import { applicationStatus } from '@rare/core/contract/applications';
import type { ApplicationStatus } from '@rare/core/contract/applications';
import type { Programme } from '@rare/core/contract/programmes';
import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { exportApplications } from '../../../lib/queries/programmes';
import { useProgramme, useReceivedApplications } from '../../../lib/queries/programmes';
import { activitiesText } from '../../../locales/activities';
import { commonText } from '../../../locales/common';
import { programmesText } from '../../../locales/programmes';
import { ManagerGate } from '../../associations/gates';
import { Banner } from '../../common/basics/Banner';
import { IconButton } from '../../common/basics/Button';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Select } from '../../common/forms/Select';
import { ListScreen } from '../../frames/ListScreen';
import { DecisionSheet, ReceivedCard, type Decision } from './ReceivedCard';

function Review({ programme }: { programme: Programme }): ReactElement {
  const t = useText(programmesText);
  const labels = useText(activitiesText);
  const common = useText(commonText);
  const [shown, setShown] = useState<ApplicationStatus>();
  const [decision, setDecision] = useState<Decision>();
  const { id, places, applicationCount, closedCount, acceptedCount: accepted } = programme;

  const count = applicationCount ?? 0;
  const filters = applicationStatus.options.map((value) => ({ value, label: labels(value) }));
  return (
    <>
      <ListScreen
        wide
        title={t('review')}
        actions={
          <IconButton
            icon="download"
            label={t('exportCsv')}
            onPress={() => exportApplications(id)}
          />
        }
        query={useReceivedApplications(id, shown)}
        renderItem={(application) => (
          <ReceivedCard application={application} onDecide={setDecision} />
        )}
        empty={{ icon: 'inbox', title: t('noneReceived') }}
      >
        <Column gap="none">
          <Text bold>{programme.title}</Text>
          <Text variant="caption">
            {places === null
              ? t('received', { count, accepted })
              : t('receivedForPlaces', { count, accepted, places, left: places - accepted })}
          </Text>
        </Column>
        {closedCount > 0 && (
          <Banner icon="lock" message={t('closedCount', { count: closedCount })} />
        )}
        <Inline>
          <Select
            filter
            label={t('status')}
            options={[{ value: undefined, label: common('all') }, ...filters]}
            value={shown}
            onChange={setShown}
          />
        </Inline>
      </ListScreen>
      {decision && <DecisionSheet decision={decision} onClose={() => setDecision(undefined)} />}
    </>
  );
}

export default function ReviewScreen({ programmeId }: { programmeId: string }): ReactElement {
  return (
    <ManagerGate title={useText(programmesText)('review')} query={useProgramme(programmeId)}>
      {(programme) => <Review programme={programme} />}
    </ManagerGate>
  );
}
