import type { OwnShare } from '@rare/core/contract/shares';
import type { ReactElement } from 'react';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useMyShares } from '../../../lib/queries/shares';
import { shareText } from '../../../locales/shares';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Inline } from '../../common/basics/layout';
import { ListScreen } from '../../frames/ListScreen';
import { Text } from '../../common/basics/Text';
import { askAndRevoke } from '../revoking';
import { ShareCard } from '../ShareCard';

function MyShare({ share }: { share: OwnShare }): ReactElement {
  const t = useText(shareText);
  const formats = useFormats();
  const revoke = (): Promise<void> => askAndRevoke(share.id);
  const writePost = (): void => go('Compose', { kind: 'peer', shareId: share.id });
  return (
    <Card>
      <Inline spread wrap>
        <Text bold>{formats.span(share.fromDate, share.toDate)}</Text>
        <Text variant="caption">{t('madeOn', { date: formats.date(share.createdAt) })}</Text>
      </Inline>
      <ShareCard compact share={share} />
      {share.snapshot && (
        <Inline wrap>
          <Button small grow kind="outline" label={t('writePost')} onPress={writePost} />
          <Button small grow kind="danger" label={t('revoke')} onPress={revoke} />
        </Inline>
      )}
    </Card>
  );
}

export default function MySharesScreen(): ReactElement {
  const t = useText(shareText);
  return (
    <ListScreen
      title={t('mine')}
      query={useMyShares()}
      renderItem={(share) => <MyShare share={share} />}
      empty={{ icon: 'chart-line', title: t('none'), body: t('noneBody') }}
      footer={<Button icon="plus" label={t('newTitle')} onPress={() => go('NewShare')} />}
    />
  );
}
