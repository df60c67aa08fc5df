import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { openQuestions } from '../../../lib/records/visits';
import type { Summary } from '../../../lib/summary/load';
import { summaryText } from '../../../locales/summary';
import { go } from '../../../navigation/go';
import { Card, Stat } from '../../common/basics/Card';
import { Inline } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Text } from '../../common/basics/Text';

/** What the PDF will hold, and the way to add what it lacks. */
export function Contents({ summary }: { summary: Summary }): ReactElement {
  const t = useText(summaryText);
  const formats = useFormats();
  const { range, medicines, adherence, events, entries, series, visit, name, card } = summary;
  const questions = visit ? openQuestions(visit).length : 0;
  return (
    <>
      <Card kind="hero">
        <Text bold>{formats.fullSpan(range.from, range.to)}</Text>
        <Inline wrap align="stretch">
          <Stat value={String(medicines.length)} label={t('medicines')} />
          <Stat value={formats.percent(adherence.share)} label={t('adherence')} />
          <Stat value={String(events.changes.length)} label={t('changeCount')} />
          <Stat value={formats.number(entries.length)} label={t('symptomEntries')} />
          <Stat value={String(series.length)} label={t('measurements')} />
          <Stat value={String(questions)} label={t('questionCount')} />
        </Inline>
      </Card>
      <Rows>
        <Row
          icon="circle-question"
          title={t('addQuestions')}
          caption={visit ? dotted(formats.dayAndTime(visit.at), visit.hospitalName) : t('noVisit')}
          onPress={() => (visit ? go('Visit', { visitId: visit.id }) : go('NewVisit'))}
        />
        <Row
          icon="id-card"
          title={t('identity')}
          caption={dotted(name, card?.diagnosis) || t('fromCard')}
          onPress={() => go('EditEmergencyCard')}
        />
      </Rows>
    </>
  );
}
