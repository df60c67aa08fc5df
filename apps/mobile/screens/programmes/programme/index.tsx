import type { Programme } from '@rare/core/contract/programmes';
import type { ReactElement } from 'react';
import { shareLink } from '../../../lib/files/share-link';
import { useText } from '../../../lib/i18n/text';
import { removeProgramme, useProgramme } from '../../../lib/queries/programmes';
import { activitiesText } from '../../../locales/activities';
import { commonText } from '../../../locales/common';
import { programmesText } from '../../../locales/programmes';
import { go } from '../../../navigation/go';
import { useJoining } from '../../associations/joining';
import { Fact, HostLink } from '../../associations/parts';
import { useZonedTime } from '../../associations/zoned-time';
import { Banner } from '../../common/Banner';
import { Button, IconButton } from '../../common/Button';
import { Card, Pill } from '../../common/Card';
import { deleteAndGoBack } from '../../common/endings';
import { Inline } from '../../common/layout';
import { Row, Rows } from '../../common/Row';
import { Screen } from '../../common/Screen';
import { Loaded } from '../../common/states';
import { Text } from '../../common/Text';
import { MyApplication } from './MyApplication';

function Summary({ programme }: { programme: Programme }): ReactElement {
  const [t, labels, zoned] = [useText(programmesText), useText(activitiesText), useZonedTime()];
  const { open, places, acceptedCount } = programme;
  return (
    <Card kind="hero">
      <Inline wrap>
        <Pill tone={open ? 'accent' : 'soft'} label={labels(open ? 'open' : 'closed')} />
        {places !== null && (
          <Pill label={labels('placesLeft', { count: places - acceptedCount, places })} />
        )}
      </Inline>
      <Text variant="title" aria-level={2}>
        {programme.title}
      </Text>
      <Card kind="tile">
        <Fact label={t('deadline')}>{zoned.full(programme.deadline)}</Fact>
      </Card>
    </Card>
  );
}

function Managing({ programme }: { programme: Programme }): ReactElement | null {
  const [t, common] = [useText(programmesText), useText(commonText)];
  const { id: programmeId, applicationCount: count, acceptedCount: accepted } = programme;
  if (count === null) return null;
  const remove = (): Promise<void> =>
    deleteAndGoBack({ title: t('deleteTitle') }, () => removeProgramme(programmeId));
  return (
    <Rows>
      <Row
        icon="inbox"
        title={t('review')}
        caption={t('received', { count, accepted })}
        onPress={() => go('ReviewApplications', { programmeId })}
      />
      <Row
        icon="pen"
        title={t('editProgramme')}
        onPress={() => go('EditProgramme', { programmeId })}
      />
      {count === 0 && <Row destructive icon="trash" title={common('delete')} onPress={remove} />}
    </Rows>
  );
}

export default function ProgrammeScreen({ programmeId }: { programmeId: string }): ReactElement {
  const [t, common] = [useText(programmesText), useText(commonText)];
  const query = useProgramme(programmeId);
  const { asMember, sheet } = useJoining();
  const inviting = query.data?.open && !query.data.myApplication ? query.data : undefined;
  const share = (): Promise<void> => shareLink(`/programmes/${programmeId}`);
  const apply = (): void => go('Apply', { programmeId });
  return (
    <Screen
      title={t('programme')}
      actions={<IconButton icon="share-nodes" label={common('share')} onPress={share} />}
      footer={
        inviting && (
          <Button label={t('apply')} onPress={() => asMember(inviting.association, apply)} />
        )
      }
    >
      <Loaded query={query}>
        {(programme) => (
          <>
            <Summary programme={programme} />
            {inviting && inviting.places === inviting.acceptedCount && (
              <Banner message={t('full')} />
            )}
            <MyApplication programme={programme} />
            <Managing programme={programme} />
            <Card>
              <Fact label={t('eligibility')}>{programme.eligibility}</Fact>
              <Fact label={t('benefit')}>{programme.benefit}</Fact>
            </Card>
            <HostLink host={programme.association} />
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}
