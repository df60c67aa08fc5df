import { filingOf } from '@rare/core/contract/records/kinds';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useWordIssue } from '../../../lib/i18n/problems';
import { useText } from '../../../lib/i18n/text';
import type { RefusedRecord } from '../../../lib/sync/ledger';
import { resendRefused, useRefused } from '../../../lib/sync/status';
import { syncText } from '../../../locales/sync';
import { Button } from '../../common/basics/Button';
import { FieldError } from '../../common/forms/Field';
import { ListScreen } from '../../frames/ListScreen';
import { Row, Rows } from '../../common/basics/Row';
import { Text } from '../../common/basics/Text';
import { openRecord, titleOf } from '../kinds';

function RefusedRow({ record }: { record: RefusedRecord }): ReactElement {
  const wordIssue = useWordIssue();
  const t = useText(syncText);
  const formats = useFormats();
  const when = filingOf(record).time ?? record.updatedAt;
  const reasons = new Set(Object.values(record.fields).map(wordIssue));
  return (
    <Rows>
      <Row
        title={titleOf(record) ?? t(record.kind)}
        caption={dotted(t(record.kind), !Number.isNaN(Date.parse(when)) && formats.date(when))}
        marks={<FieldError error={dotted(...reasons)} />}
        onPress={() => openRecord(record)}
      />
    </Rows>
  );
}

export default function RefusedRecordsScreen(): ReactElement {
  const t = useText(syncText);
  const refused = useRefused();
  const any = Boolean(refused.data?.length);
  return (
    <ListScreen
      title={t('refusedTitle')}
      query={refused}
      renderItem={(record) => <RefusedRow record={record} />}
      empty={{ icon: 'circle-check', title: t('noneRefused') }}
      footer={any && <Button kind="outline" label={t('sendAgain')} onPress={resendRefused} />}
    >
      {any && <Text variant="caption">{t('refusedHelp')}</Text>}
    </ListScreen>
  );
}
