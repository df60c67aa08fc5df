import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { syncNow } from '../../../lib/sync/service';
import { useFirstSync } from '../../../lib/sync/status';
import { commonText } from '../../../locales/common';
import { syncText } from '../../../locales/sync';
import { Empty, type EmptyProps } from '../../common/loading/states';

/** What to say in place of "there are none", until a new device has finished its first sync. */
export function useOnTheirWay(): EmptyProps | undefined {
  const t = useText(syncText);
  const common = useText(commonText);
  const firstSync = useFirstSync();
  if (!firstSync) return undefined;
  const said = { icon: 'cloud-arrow-down', title: t('onTheirWay') } as const;
  if (firstSync === 'running') return said;
  return { ...said, body: t('notReached'), action: { label: common('retry'), onPress: syncNow } };
}

/** The empty state of a screen of records. */
export function NoRecords(props: EmptyProps): ReactElement {
  return <Empty {...(useOnTheirWay() ?? props)} />;
}

/** In place of doses whose logs have yet to arrive, which would all read as missed. */
export function OlderOnTheirWay(): ReactElement {
  return <Empty icon="cloud-arrow-down" title={useText(syncText)('onTheirWay')} />;
}
