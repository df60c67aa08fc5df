import type { ReactElement } from 'react';
import { shareLink } from '../../../lib/files/share-link';
import { useText } from '../../../lib/i18n/text';
import { shareableLink } from '../../../lib/links';
import { useAssociation } from '../../../lib/queries/associations';
import { associationsText } from '../../../locales/associations';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { Text } from '../../common/basics/Text';
import { QrCode } from './QrCode';

export default function InviteScreen({ associationId }: { associationId: string }): ReactElement {
  const t = useText(associationsText);
  const path = `/associations/${associationId}/join`;
  return (
    <Screen title={t('invite')}>
      <Loaded query={useAssociation(associationId)}>
        {({ name }) => (
          <>
            <Card kind="hero">
              <Text variant="section" center>
                {name}
              </Text>
              <QrCode text={shareableLink(path)} label={t('qrCode')} />
              <Text center>{t('inviteHint')}</Text>
            </Card>
            <Card kind="tile">
              <Text variant="caption" selectable>
                {shareableLink(path)}
              </Text>
            </Card>
            <Button
              icon="share-nodes"
              label={t('shareInvitation')}
              onPress={() => shareLink(path)}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
