import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useUnsettledIds } from '../../../lib/sync/status';
import { syncText } from '../../../locales/sync';
import { go } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';

/** Leads to what two devices did without seeing each other: to any record, or to the one named. */
export function ReviewBanner({ id }: { id?: string }): ReactElement | null {
  const t = useText(syncText);
  const ids = useUnsettledIds();
  if (id === undefined ? ids.length === 0 : !ids.includes(id)) return null;
  const action = { label: t('compare'), onPress: () => go('RecordReview') };
  const message = t(id === undefined ? 'unsettled' : 'unsettledHere');
  return <Banner kind="warning" icon="code-compare" message={message} action={action} />;
}
