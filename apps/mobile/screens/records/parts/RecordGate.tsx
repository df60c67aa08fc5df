import type { RecordKind } from '@rare/core/contract/records/kinds';
import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import type { Local } from '../../../lib/records/rows';
import { getRecord } from '../../../lib/records/store';
import { useRecords } from '../../../lib/records/use-records';
import { commonText } from '../../../locales/common';
import { problemText } from '../../../locales/problems';
import { goBack } from '../../../navigation/go';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { NoRecords } from './NoRecords';

interface Props<Kind extends RecordKind> {
  kind: Kind;
  id: string;
  /** The screen's title until the record is there. */
  title: string;
  /** For a form: it stays, with what was typed, when another device deletes its record. */
  staysOpen?: boolean;
  children(record: Local<Kind>): ReactElement;
}

/** The screen of one record, or its loading, failed or deleted state. */
export function RecordGate<Kind extends RecordKind>(props: Props<Kind>): ReactElement {
  const { kind, id, title, staysOpen, children } = props;
  const t = useText(commonText);
  const problem = useText(problemText);
  const query = useRecords([kind], ['record', id], () => getRecord(kind, id));
  const [last, setLast] = useState(query.data);
  if (query.data && query.data !== last) setLast(query.data);
  const record = query.data ?? (staysOpen && last?.id === id && last);
  if (record) return children(record);
  const back = { label: t('close'), onPress: goBack };
  return (
    <Screen title={title}>
      <Loaded query={query}>
        {() => (
          <NoRecords icon="circle-question" title={problem('error.not_found')} action={back} />
        )}
      </Loaded>
    </Screen>
  );
}
