import type { ReactElement } from 'react';
import { useMember } from '../../lib/account/session';
import { useText } from '../../lib/i18n/text';
import { useAssociation } from '../../lib/queries/associations';
import { associationsText } from '../../locales/associations';
import { associationCodes } from '../../locales/codes/associations';
import { commonText } from '../../locales/common';
import { joiningText } from '../../locales/joining';
import { ensureMember, go } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Card, Pill } from '../common/basics/Card';
import { Text } from '../common/basics/Text';
import { Loaded } from '../common/loading/states';
import { Screen } from '../frames/Screen';
import { JoinOffer, useJoining } from './joining';

interface Props {
  title: string;
  associationId: string;
}

/** For a link to something members-only. Whoever opens it may be a member who is signed out. */
export function MembersOnly({ title, associationId }: Props): ReactElement {
  const t = useText(joiningText);
  const page = useText(associationsText);
  const codes = useText(associationCodes);
  const common = useText(commonText);
  const signedIn = useMember() !== null;
  const { asMember, sheet } = useJoining();
  return (
    <Screen title={title}>
      <Loaded query={useAssociation(associationId)}>
        {(association) => (
          <>
            <Card kind="hero">
              <Pill bare icon="lock" label={codes('error.join_required')} />
              <Text variant="title" aria-level={2}>
                {association.name}
              </Text>
              {!signedIn && <Text>{t('signInOrJoin')}</Text>}
              <JoinOffer association={association} onJoin={() => asMember(association)} />
              {!signedIn && (
                <Button kind="outline" label={common('signIn')} onPress={() => ensureMember()} />
              )}
            </Card>
            <Button
              kind="plain"
              label={page('openPage')}
              onPress={() => go('Association', { associationId })}
            />
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}
