import type { ReactElement } from 'react';
import { shareLink } from '../../../lib/files/share-link';
import { useText } from '../../../lib/i18n/text';
import { shareableLink } from '../../../lib/links';
import { associationsText } from '../../../locales/associations';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Text } from '../../common/basics/Text';
import { QrCode } from './QrCode';

interface Props {
  title: string;
  path: string;
  hint: string;
}

/** A link to hand out: as a QR code, as text, and to share. */
export function LinkCard({ title, path, hint }: Props): ReactElement {
  const t = useText(associationsText);
  return (
    <>
      <Card kind="hero">
        <Text variant="section" center>
          {title}
        </Text>
        <QrCode text={shareableLink(path)} label={t('qrCode')} />
        <Text center>{hint}</Text>
      </Card>
      <Card kind="tile">
        <Text variant="caption" selectable>
          {shareableLink(path)}
        </Text>
      </Card>
      <Button icon="share-nodes" label={t('shareInvitation')} onPress={() => shareLink(path)} />
    </>
  );
}
