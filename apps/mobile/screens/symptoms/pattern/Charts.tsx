import { seriesOf, type Pattern } from '@rare/core/rules/symptoms/pattern';
import type { ReactElement } from 'react';
import { useText, useLanguage } from '../../../lib/i18n/text';
import { markersOf, type CareEvents } from '../../../lib/records/pattern';
import { patternText } from '../../../locales/pattern';
import { symptomText } from '../../../locales/symptoms';
import { Card, Pill, Stat } from '../../common/basics/Card';
import { DayChart } from '../../common/charts/DayChart';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';

interface Props {
  name: string;
  /** Whose pattern it is, and its dates: a shared picture has nothing else around it. */
  caption: string;
  pattern: Pattern;
  events: CareEvents;
}

/** The finding in words, and the two charts. */
export function Charts({ name, caption, pattern, events }: Props): ReactElement {
  const t = useText(patternText);
  const symptom = useText(symptomText);
  const { days, daysWithEntries: count, entries, worst, average, commonestPart } = pattern;
  const markers = markersOf(events, useLanguage());
  return (
    <>
      <Card kind="hero">
        <Column gap="none">
          <Text variant="section">
            {t(count > 0 ? 'finding' : 'noFinding', { name, count, days: days.length })}
          </Text>
          <Text variant="caption">{caption}</Text>
        </Column>
        {count > 0 && (
          <Inline wrap align="stretch">
            <Stat value={String(worst)} label={t('worst')} />
            <Stat value={String(entries)} label={t('entries')} />
            {commonestPart ? (
              <Stat value={t(commonestPart)} label={t('mostOften')} />
            ) : (
              <Stat value={String(average)} label={t('average')} />
            )}
          </Inline>
        )}
      </Card>
      <Card>
        <Text bold>{t('maxSeverity')}</Text>
        <DayChart
          kind="line"
          max={10}
          label={t('maxSeverity')}
          values={seriesOf(days, 'max')}
          markers={markers}
          describe={(severity) => symptom('severityOf', { severity })}
        />
        {markers.length > 0 && (
          <Inline wrap gap="lg">
            {events.changes.length > 0 && (
              <Pill bare tone="warning" label={`▼ ${t('doseChanged')}`} />
            )}
            {events.visits.length > 0 && <Pill bare tone="warning" label={`■ ${t('visit')}`} />}
          </Inline>
        )}
      </Card>
      <Card>
        <Text bold>{t('perDay')}</Text>
        <DayChart
          kind="bar"
          height={110}
          label={t('perDay')}
          values={seriesOf(days, 'count')}
          describe={(total) => t('entryCount', { count: total })}
        />
      </Card>
    </>
  );
}
