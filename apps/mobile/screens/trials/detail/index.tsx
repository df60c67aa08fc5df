import type { Trial } from '@rare/core/contract/trials';
import { useState, type ReactElement } from 'react';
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
import { Text } from '../../common/basics/Text';
import { Loaded } from '../../common/loading/states';
import { Screen } from '../../frames/Screen';
import { placesIn } from '../places';
import { StatusPill } from '../TrialRow';
import { HOME_COUNTRY, useTrialWords } from '../use-trial-words';

const AT_FIRST = { countries: 5, places: 5 };

/** The sites by country, Korea's first. */
function Locations({ trial }: { trial: Trial }): ReactElement {
  const t = useText(trialsText);
  const words = useTrialWords();
  const [whole, setWhole] = useState(false);
  const codes = [...trial.countries].sort(
    (a, b) => Number(b === HOME_COUNTRY) - Number(a === HOME_COUNTRY),
  );
  const groups = [...codes, null]
    .map((code) => ({ code, places: placesIn(trial.locations, code) }))
    .filter(({ code, places }) => code !== null || places.length > 0);
  const long =
    groups.length > AT_FIRST.countries ||
    groups.some(({ places }) => places.length > AT_FIRST.places);
  const cut = <Item,>(items: Item[], limit: number): Item[] =>
    whole ? items : items.slice(0, limit);
  return (
    <Section title={t('locations')}>
      {groups.length === 0 ? (
        <Text variant="caption">{t('notGiven')}</Text>
      ) : (
        <Rows>
          {cut(groups, AT_FIRST.countries).map(({ code, places }) => (
            <Row
              key={code}
              title={code ? words.country(code) : t('otherPlaces')}
              caption={cut(places, AT_FIRST.places).join('\n')}
            />
          ))}
        </Rows>
      )}
      {long && !whole && (
        <Button
          kind="plain"
          label={t('allLocations', { count: Math.max(trial.locations.length, groups.length) })}
          onPress={() => setWhole(true)}
        />
      )}
    </Section>
  );
}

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
