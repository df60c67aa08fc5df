import { currentName, type ListedSymptom } from '@rare/core/rules/symptoms/symptom-list';
import { excerpt } from '@rare/core/rules/text/text';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import type { Local } from '../../lib/records/rows';
import { symptomText } from '../../locales/symptoms';
import { go } from '../../navigation/go';
import { Row } from '../common/basics/Row';
import { SyncMark } from '../records/parts/SyncMark';

interface Props {
  entry: Local<'symptomEntry'>;
  symptoms: ListedSymptom[];
}

export function EntryRow({ entry, symptoms }: Props): ReactElement {
  const t = useText(symptomText);
  const formats = useFormats();
  const { severity, occurredAt, durationMin, triggers, note } = entry;
  const lasting = (minutes: number): string =>
    [
      minutes >= 60 && t('hours', { count: Math.floor(minutes / 60) }),
      minutes % 60 > 0 && t('minutes', { count: minutes % 60 }),
    ]
      .filter(Boolean)
      .join(' ')
      .replace(/ /g, '\u00a0');
  return (
    <Row
      figure={severity}
      title={currentName(symptoms, entry)}
      caption={dotted(
        t('severityOf', { severity }),
        formats.dayAndTime(occurredAt),
        durationMin !== null && lasting(durationMin),
        triggers.join(', '),
        note && excerpt(note, 60),
      )}
      marks={(entry.pending || entry.refused) && <SyncMark record={entry} />}
      onPress={() => go('SymptomEntry', { entryId: entry.id })}
    />
  );
}
