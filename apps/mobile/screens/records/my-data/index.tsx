import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useNow } from '../../../lib/clock';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { retryPictures } from '../../../lib/photos/queue';
import { syncNow, useSyncStatus } from '../../../lib/sync/service';
import { useIsCatchingUp, useUnsentCount } from '../../../lib/sync/status';
import { myDataText } from '../../../locales/my-data';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Icon } from '../../common/basics/Icon';
import { Column, Inline } from '../../common/basics/layout';
import { Screen } from '../../frames/Screen';
import { Text } from '../../common/basics/Text';
import { SyncBanner } from '../SyncBanner';
import { ExportSection } from './ExportSection';
import { ImportSection } from './ImportSection';

async function syncOrSayWhy(): Promise<void> {
  await syncNow();
  const { problem } = useSyncStatus.getState();
  if (problem) throw problem;
  void retryPictures();
}

function SyncStatus(): ReactElement | null {
  const t = useText(myDataText);
  const formats = useFormats();
  const member = useMember();
  const { syncedAt, problem } = useSyncStatus();
  const count = useUnsentCount();
  const behind = useIsCatchingUp();
  // Keeps "2 min ago" true.
  useNow();
  if (count === undefined) return null;
  const level = count === 0 && member && syncedAt && !problem && !behind;
  return (
    <Card kind="hero">
      <Inline gap="md">
        <Icon name={level ? 'circle-check' : 'cloud-arrow-up'} size={24} tone="accent" />
        <Column gap="none" grow aria-live="polite">
          <Text bold>
            {t(level ? 'synced' : count > 0 ? 'unsent' : 'nothingUnsent', { count })}
          </Text>
          <Text variant="caption">
            {syncedAt ? t('lastSynced', { when: formats.ago(syncedAt) }) : t('neverSynced')}
          </Text>
        </Column>
      </Inline>
      {member && (
        <Button kind="outline" icon="rotate" label={t('syncNow')} onPress={syncOrSayWhy} />
      )}
    </Card>
  );
}

export default function MyDataScreen(): ReactElement {
  const t = useText(myDataText);
  return (
    <Screen title={t('title')}>
      <SyncBanner />
      <SyncStatus />
      <ExportSection />
      <ImportSection />
    </Screen>
  );
}
