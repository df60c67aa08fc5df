import { applicantMay } from '@rare/core/contract/applications';
import type { Programme } from '@rare/core/contract/programmes';
import type { ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { shareLink } from '../../../lib/files/share-link';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import {
  agreeToManagers,
  removeProgramme,
  useProgramme,
  withdrawApplication,
} from '../../../lib/queries/programmes';
import { activitiesText } from '../../../locales/activities';
import { commonText } from '../../../locales/common';
import { programmesText } from '../../../locales/programmes';
import { go } from '../../../navigation/go';
import { useJoining } from '../../associations/joining';
import { HostLink } from '../../associations/parts';
import { useZonedTime } from '../../associations/zoned-time';
import { Banner } from '../../common/basics/Banner';
import { Button, IconButton } from '../../common/basics/Button';
import { Card, Pill, Stat } from '../../common/basics/Card';
import { Fact } from '../../common/basics/Fact';
import { Inline } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Text } from '../../common/basics/Text';
import { Loaded } from '../../common/loading/states';
import { deleteAndGoBack } from '../../frames/endings';
import { Screen } from '../../frames/Screen';
import { ApplicationCard } from '../ApplicationCard';
import { useDocumentWords } from '../Documents';

function MyApplication({ programme }: { programme: Programme }): ReactElement | null {
  const t = useText(programmesText);
  const common = useText(commonText);
  const { id: programmeId, open, myApplication: mine } = programme;
  if (!mine) return null;
  const withdraw = async (): Promise<void> => {
    const question = { title: t('withdrawTitle'), body: t('withdrawBody') };
    if (!(await confirm({ ...question, confirmLabel: t('withdraw'), destructive: true }))) return;
    await withdrawApplication(mine.id);
    toast(t('withdrawn'));
  };
  const agree = async (): Promise<void> => {
    await agreeToManagers(mine.id);
    toast(t('agreed'));
  };
  const may = applicantMay(mine, open);
  const asked = mine.status === 'incomplete';
  return (
    <>
      {mine.awaitsAgreement && (
        <>
          <Banner kind="warning" icon="lock" message={t('newManager')} />
          <Button label={t('agree')} onPress={agree} />
        </>
      )}
      <ApplicationCard title={t('myApplication')} application={mine}>
        {may.withdraw && (
          <>
            {may.edit && (
              <Button
                grow
                kind={asked ? 'primary' : 'outline'}
                label={asked ? t('complete') : common('edit')}
                onPress={() => go('Apply', { programmeId })}
              />
            )}
            <Button grow kind="danger" label={t('withdraw')} onPress={withdraw} />
          </>
        )}
      </ApplicationCard>
    </>
  );
}

function Summary({ programme }: { programme: Programme }): ReactElement {
  const t = useText(programmesText);
  const labels = useText(activitiesText);
  const zoned = useZonedTime();
  const formats = useFormats();
  const { open, places, applicationCount, acceptedCount } = programme;
  return (
    <Card kind="hero">
      <Inline wrap>
        <Pill tone={open ? 'accent' : 'soft'} label={labels(open ? 'open' : 'closed')} />
        {places !== null && (
          <Pill
            label={labels('placesLeft', {
              count: places - acceptedCount,
              accepted: acceptedCount,
              places,
            })}
          />
        )}
      </Inline>
      <Text variant="title" aria-level={2}>
        {programme.title}
      </Text>
      <Card kind="tile">
        <Fact label={t('deadline')}>{zoned.full(programme.deadline)}</Fact>
      </Card>
      {applicationCount !== null && (
        <Inline wrap align="stretch">
          <Stat value={formats.number(applicationCount)} label={t('applications')} />
          <Stat value={formats.number(acceptedCount)} label={labels('accepted')} />
        </Inline>
      )}
    </Card>
  );
}

function Managing({
  programme,
  onApply,
}: {
  programme: Programme;
  onApply?(): unknown;
}): ReactElement {
  const t = useText(programmesText);
  const common = useText(commonText);
  const { id: programmeId, applicationCount } = programme;
  const remove = (): Promise<void> =>
    deleteAndGoBack({ title: t('deleteTitle') }, () => removeProgramme(programmeId));
  return (
    <Rows>
      <Row
        icon="pen"
        title={t('editProgramme')}
        onPress={() => go('EditProgramme', { programmeId })}
      />
      {onApply && <Row icon="file-lines" title={t('applyMyself')} onPress={onApply} />}
      {applicationCount === 0 && (
        <Row destructive icon="trash" title={common('delete')} onPress={remove} />
      )}
    </Rows>
  );
}

export default function ProgrammeScreen({ programmeId }: { programmeId: string }): ReactElement {
  const t = useText(programmesText);
  const common = useText(commonText);
  const wordDocument = useDocumentWords();
  const query = useProgramme(programmeId);
  const { asMember, sheet } = useJoining();
  const inviting = query.data?.open && !query.data.myApplication ? query.data : undefined;
  const share = (): Promise<void> => shareLink(`/programmes/${programmeId}`);
  const managing = query.data?.association.myRole === 'manager';
  const apply =
    inviting && (() => asMember(inviting.association, () => go('Apply', { programmeId })));
  const review = (): void => go('ReviewApplications', { programmeId });
  return (
    <Screen
      title={t('programme')}
      actions={<IconButton icon="share-nodes" label={common('share')} onPress={share} />}
      footer={
        managing ? (
          <Button label={t('review')} onPress={review} />
        ) : (
          apply && <Button label={t('apply')} onPress={apply} />
        )
      }
    >
      <Loaded query={query}>
        {(programme) => (
          <>
            <Summary programme={programme} />
            {!managing && inviting && inviting.places === inviting.acceptedCount && (
              <Banner message={t('full')} />
            )}
            <MyApplication programme={programme} />
            <Card>
              <Fact label={t('eligibility')}>{programme.eligibility}</Fact>
              <Fact label={t('benefit')}>{programme.benefit}</Fact>
              {programme.documents.length > 0 && (
                <Fact label={t('documents')}>
                  {programme.documents.map(wordDocument).join('\n')}
                </Fact>
              )}
            </Card>
            {managing && <Managing programme={programme} onApply={apply} />}
            <HostLink host={programme.association} />
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}
