// What the chart shows, in words. These are also its form for screen readers.
import type { DoseChange } from '@rare/core/rules/medications/dose-changes';
import { excerpt } from '@rare/core/rules/text/text';
import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { wordValue } from '../../../lib/i18n/measurements';
import { wordChange } from '../../../lib/i18n/rhythms';
import { useLanguage, useText } from '../../../lib/i18n/text';
import type { LocalMeasurement } from '../../../lib/records/measurements';
import { commonText } from '../../../locales/common';
import { measurementText } from '../../../locales/measurements';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { SyncMark } from '../../records/parts/SyncMark';

const CHANGES_AT_FIRST = 5;

export function ValueRows(props: {
  records: LocalMeasurement[];
  onMore: (() => void) | false;
}): ReactElement {
  const { records, onMore } = props;
  const t = useText(measurementText);
  const common = useText(commonText);
  const formats = useFormats();
  return (
    <Section title={t('values')}>
      <Rows>
        {records.map((record) => (
          <Row
            key={record.id}
            title={wordValue(record)}
            caption={dotted(
              formats.dayAndTime(record.at),
              record.referenceRange && t('rangeOf', { range: record.referenceRange }),
              record.note && excerpt(record.note, 60),
            )}
            marks={(record.pending || record.refused) && <SyncMark record={record} />}
            onPress={() => go('EditMeasurement', { measurementId: record.id })}
          />
        ))}
      </Rows>
      {onMore && <Button kind="plain" label={common('showMore')} onPress={onMore} />}
    </Section>
  );
}

export function ChangeRows({ changes }: { changes: DoseChange[] }): ReactElement | null {
  const t = useText(measurementText);
  const language = useLanguage();
  const formats = useFormats();
  const [showsAll, setShowsAll] = useState(false);
  if (changes.length === 0) return null;
  const shown = changes.slice(showsAll ? 0 : -CHANGES_AT_FIRST).reverse();
  return (
    <Section title={t('changes')}>
      <Rows>
        {shown.map((change, place) => (
          <Row
            key={place}
            title={change.name}
            caption={dotted(formats.date(change.date), wordChange(change, language))}
          />
        ))}
      </Rows>
      {shown.length < changes.length && (
        <Button kind="plain" label={t('allChanges')} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
