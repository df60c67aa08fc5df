import { hasCode } from '@rare/core/contract/errors';
import type { ReactElement } from 'react';
import { useRecordsAccount, useSession } from '../../lib/account/session';
import { wordError } from '../../lib/i18n/problems';
import { useText } from '../../lib/i18n/text';
import { useStorageProblem } from '../../lib/records/database';
import { syncNow, useSyncStatus } from '../../lib/sync/service';
import { reopenRecords, useIsCatchingUp, useFirstSync, useRefused } from '../../lib/sync/status';
import { commonText } from '../../locales/common';
import { syncText } from '../../locales/sync';
import { go } from '../../navigation/go';
import { Banner } from '../common/basics/Banner';
import { ReviewBanner } from './parts/ReviewBanner';

/** Failures that waiting does not mend. */
const LASTING = [
  'app_outdated',
  'server_outdated',
  'unreadable_reply',
  'records_full',
  'server_full',
];

function MostPressing(): ReactElement | null {
  const t = useText(syncText);
  const common = useText(commonText);
  const storage = useStorageProblem(({ problem }) => problem);
  const expired = useSession((session) => session.expired);
  const failure = useSyncStatus(({ problem }) => problem);
  const count = useRefused().data?.length ?? 0;
  const behind = useIsCatchingUp();
  const firstSync = useFirstSync();

  if (hasCode(storage, 'records_elsewhere')) {
    const action = { label: t('useHere'), onPress: reopenRecords };
    return <Banner kind="warning" icon="clone" message={wordError(storage)} action={action} />;
  }
  if (storage) {
    const retry = { label: common('retry'), onPress: reopenRecords };
    const action = hasCode(storage, 'records_unavailable') ? retry : undefined;
    return <Banner kind="danger" message={wordError(storage)} action={action} />;
  }
  if (expired) {
    const action = { label: common('signIn'), onPress: () => go('SignIn') };
    return <Banner kind="warning" message={t('expired')} action={action} />;
  }
  if (hasCode(failure, ...LASTING)) return <Banner kind="warning" message={wordError(failure)} />;
  if (count > 0) {
    const action = { label: t('review'), onPress: () => go('RefusedRecords') };
    return <Banner kind="danger" message={t('refusedCount', { count })} action={action} />;
  }
  if (firstSync === 'failing' && !behind) {
    const retry = { label: common('retry'), onPress: syncNow };
    return <Banner kind="warning" message={t('notArrived')} action={retry} />;
  }
  return behind ? <Banner icon="cloud-arrow-down" message={t('behind')} /> : null;
}

/** Says what stands between the member and their records. Nothing, when all is well. */
export function SyncBanner(): ReactElement | null {
  return useRecordsAccount() ? (
    <>
      <MostPressing />
      <ReviewBanner />
    </>
  ) : null;
}
