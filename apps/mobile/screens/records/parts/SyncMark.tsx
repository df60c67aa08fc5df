import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { commonText } from '../../../locales/common';
import { Pill } from '../../common/basics/Card';

interface Props {
  record: { pending: boolean; refused: string | null };
}

/** Marks a record that is on this device only. */
export function SyncMark({ record }: Props): ReactElement | null {
  const t = useText(commonText);
  if (record.refused)
    return <Pill bare icon="circle-exclamation" tone="danger" label={t('refused')} />;
  return record.pending ? (
    <Pill bare icon="cloud-arrow-up" tone="warning" label={t('pending')} />
  ) : null;
}
