import { applicationStatus, decisionInput } from '@rare/core/contract/programmes';
import type { ApplicationStatus, Programme } from '@rare/core/contract/programmes';
import type { ReceivedApplication } from '@rare/core/contract/programmes';
import { useState, type ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { dotted } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { decide, exportApplications } from '../../../lib/queries/programmes';
import { useProgramme, useReceivedApplications } from '../../../lib/queries/programmes';
import { activitiesText } from '../../../locales/activities';
import { commonText } from '../../../locales/common';
import { programmesText } from '../../../locales/programmes';
import { ManagerGate } from '../../associations/gates';
import { Button, IconButton } from '../../common/basics/Button';
import { Segmented } from '../../common/forms/Chips';
import { Submit } from '../../common/forms/Submit';
import { Column } from '../../common/basics/layout';
import { ListScreen } from '../../frames/ListScreen';
import { Sheet } from '../../common/overlays/Sheet';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { closeIfStale } from '../../frames/endings';
import { ApplicationCard } from '../ApplicationCard';

const OUTCOMES = decisionInput.shape.status.options;

interface Decision {
  applicationId: string;
  /** Of the application as the manager read it. */
  version: number;
  status: (typeof OUTCOMES)[number];
  title: string;
}

function DecisionSheet({ decision, onClose }: { decision: Decision; onClose(): void }) {
  const t = useText(programmesText);
  const { applicationId, version, status, title } = decision;
  const form = useForm({
    schema: decisionInput,
    initialValues: { status, message: '' },
    draft: `decision:${applicationId}:${status}`,
    async onSubmit(input) {
      await decide(applicationId, { ...input, version }).catch(closeIfStale(onClose));
      onClose();
      toast(t('decided'));
    },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField multiline optional label={t('message')} {...form.field('message')} />
      <Submit form={form} submitLabel={t('sendDecision')} />
    </Sheet>
  );
}

function Review({ programme }: { programme: Programme }): ReactElement {
  const t = useText(programmesText);
  const labels = useText(activitiesText);
  const common = useText(commonText);
  const [shown, setShown] = useState<ApplicationStatus>();
  const [decision, setDecision] = useState<Decision>();
  const { id, places, applicationCount, acceptedCount: accepted } = programme;

  const card = (application: ReceivedApplication): ReactElement => {
    const nickname = application.nickname ?? common('withdrawnMember');
    return (
      <ApplicationCard title={nickname} application={application}>
        {OUTCOMES.filter((status) => status !== application.status).map((status) => {
          const title = t(`decide.${status}`, { nickname });
          return (
            <Button
              key={status}
              grow
              kind={
                status === 'accepted' && application.status === 'submitted' ? 'primary' : 'outline'
              }
              label={t(`to.${status}`)}
              spokenLabel={title}
              onPress={() =>
                setDecision({
                  applicationId: application.id,
                  version: application.version,
                  status,
                  title,
                })
              }
            />
          );
        })}
      </ApplicationCard>
    );
  };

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
        renderItem={card}
        empty={{ icon: 'inbox', title: t('noneReceived') }}
      >
        <Column gap="none">
          <Text bold>{programme.title}</Text>
          <Text variant="caption">
            {dotted(
              t('received', { count: applicationCount ?? 0, accepted }),
              places !== null && labels('placesLeft', { count: places - accepted, places }),
            )}
          </Text>
        </Column>
        <Segmented
          label={t('status')}
          options={[{ value: undefined, label: common('all') }, ...filters]}
          value={shown}
          onChange={setShown}
        />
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
