import { secondsOf } from '@rare/core/rules/symptoms/episodes';
import { currentName, type ListedSymptom } from '@rare/core/rules/symptoms/symptom-list';
import { excerpt } from '@rare/core/rules/text/text';
import type { ReactElement } from 'react';
import { wordDuration } from '../../lib/i18n/durations';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useLanguage, useText } from '../../lib/i18n/text';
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
  const language = useLanguage();
  const { severity, occurredAt, count, sites, triggers, note } = entry;
  const seconds = secondsOf(entry);
  return (
    <Row
      figure={severity}
      title={currentName(symptoms, entry)}
      caption={dotted(
        t('severityOf', { severity }),
        formats.dayAndTime(occurredAt),
        seconds !== null && wordDuration(seconds, language),
        (count ?? 1) > 1 && t('times', { count: count ?? 1 }),
        sites?.join(', '),
        triggers.join(', '),
        note && excerpt(note, 60),
      )}
      marks={(entry.pending || entry.refused) && <SyncMark record={entry} />}
      onPress={() => go('SymptomEntry', { entryId: entry.id })}
    />
  );
}
