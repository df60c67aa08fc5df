import type { Trial } from '@rare/core/contract/trials';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { shareLink } from '../../../lib/files/share-link';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { openWebLink } from '../../../lib/links';
import { setFollowingTrial, useTrial } from '../../../lib/queries/trials';
import { commonText } from '../../../locales/common';
import { trialsText } from '../../../locales/trials';
import { ensureMember, go } from '../../../navigation/go';
import { Button, IconButton } from '../../common/basics/Button';
import { Card, Pill } from '../../common/basics/Card';
import { Fact } from '../../common/basics/Fact';
import { Inline, Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { Text } from '../../common/basics/Text';
import { StatusPill } from '../TrialRow';
import { useTrialWords } from '../use-trial-words';
import { Locations } from './Locations';

function Hero({ trial }: { trial: Trial }): ReactElement {
  const t = useText(trialsText);
  const words = useTrialWords();
  const toggle = async (): Promise<void> => {
    if (await ensureMember()) await setFollowingTrial(trial.id, !trial.following);
  };
  return (
    <Card kind="hero">
      <Inline wrap>
        <StatusPill status={trial.status} />
        {trial.phase && <Pill label={words.phase(trial.phase)} />}
      </Inline>
      <Text variant="section" selectable>
        {trial.title}
      </Text>
      <Button
        kind={trial.following ? 'outline' : 'primary'}
        icon="star"
        label={t(trial.following ? 'unfollow' : 'follow')}
        onPress={toggle}
      />
      <Text variant="caption">{t(trial.following ? 'followingHint' : 'followHint')}</Text>
    </Card>
  );
}

function Facts({ trial }: { trial: Trial }): ReactElement {
  const t = useText(trialsText);
  const formats = useFormats();
  const { link, importedAt, editedAt, enrolment, updatedAt } = trial;
  const facts = [
    ['intervention', trial.intervention],
    ['sponsor', trial.sponsor],
    [
      'conditions',
      (trial.conditions.length > 0 ? trial.conditions : trial.diseases.map(formats.disease)).join(
        ' · ',
      ),
    ],
    ['enrolment', enrolment !== null && formats.number(enrolment)],
    ['updated', updatedAt && formats.fullDate(updatedAt)],
  ] as const;
  const source = importedAt
    ? [
        t('fromRegistry', { date: formats.fullDate(importedAt) }),
        editedAt ? t('changedByEditor', { date: formats.fullDate(editedAt) }) : '',
      ]
    : [t('fromEditor')];
  return (
    <>
      <Card>
        {facts.map(([name, value]) => (
          <Fact key={name} label={t(name)}>
            {value || t('notGiven')}
          </Fact>
        ))}
      </Card>
      {link && (
        <Rows>
          <Row
            icon="arrow-up-right-from-square"
            title={t('openSource')}
            caption={trial.registryId}
            onPress={() => openWebLink(link)}
          />
        </Rows>
      )}
      {trial.summary && (
        <Section title={t('summary')}>
          <Text selectable>{trial.summary}</Text>
        </Section>
      )}
      <Locations trial={trial} />
      <Text variant="caption">{[...source, t('askCareTeam')].filter(Boolean).join(' ')}</Text>
    </>
  );
}

export default function TrialScreen({ trialId }: { trialId: string }): ReactElement {
  const t = useText(trialsText);
  const common = useText(commonText);
  const actions = (
    <>
      {useMember()?.role === 'editor' && (
        <IconButton
          icon="pen"
          label={common('edit')}
          onPress={() => go('TrialForm', { trialId })}
        />
      )}
      <IconButton
        icon="share-nodes"
        label={common('share')}
        onPress={() => shareLink(`/trials/${trialId}`)}
      />
    </>
  );
  return (
    <Screen title={t('trial')} actions={actions}>
      <Loaded query={useTrial(trialId)}>
        {(trial) => (
          <>
            <Hero trial={trial} />
            <Facts trial={trial} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
