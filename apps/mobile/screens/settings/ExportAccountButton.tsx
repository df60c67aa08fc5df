import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { exportAccount } from '../../lib/queries/settings';
import { settingsText } from '../../locales/settings';
import { Button } from '../common/basics/Button';

/** The server makes the file, so this device's newest records and photos are sent there first. */
async function syncAndExport(): Promise<void> {
  await (await import('../../lib/sync/service')).syncNow();
  await (await import('../../lib/photos/queue')).retryPictures();
  await exportAccount();
}

export function ExportAccountButton(): ReactElement {
  const t = useText(settingsText);
  return (
    <Button kind="outline" icon="file-export" label={t('exportAll')} onPress={syncAndExport} />
  );
}
