import { firstOfMonth, type Episodes } from '@rare/core/rules/symptoms/episodes';
import type { Pattern } from '@rare/core/rules/symptoms/pattern';
import type { ReactElement } from 'react';
import { wordDuration } from '../../../lib/i18n/durations';
import { useText, useLanguage } from '../../../lib/i18n/text';
import { markersOf, type CareEvents } from '../../../lib/records/pattern';
import { patternText } from '../../../locales/pattern';
import { symptomText } from '../../../locales/symptoms';
import { Card, Pill, Stat } from '../../common/basics/Card';
import { DayChart } from '../../common/charts/DayChart';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import type { Series } from './series';

interface Props {
  name: string;
  /** Whose pattern it is, and its dates: a shared picture has nothing else around it. */
  caption: string;
  pattern: Pattern;
  episodes: Episodes;
  series: Series;
  events: CareEvents;
}

/** The largest unit in which the longest duration still reads well on an axis. */
function unitFor(longest: number): ['seconds' | 'minutes' | 'hours', number] {
  if (longest <= 120) return ['seconds', 1];
  return longest <= 3 * 3600 ? ['minutes', 60] : ['hours', 3600];
}

function Durations({ pattern, episodes, series }: Props): ReactElement | null {
  const t = useText(patternText);
  const symptom = useText(symptomText);
  const language = useLanguage();
  if (!episodes.durations) return null;
  const { entries, longest, median } = episodes.durations;
  const [unit, size] = unitFor(longest);
  const title = t('longestIn', { unit: symptom(`unit.${unit}`) });
  return (
    <Card>
      <Text bold>{title}</Text>
      <DayChart
        kind="bar"
        height={110}
        label={title}
        monthly={series.monthly}
        values={series.longest.map(({ day, value }) => ({ day, value: value && value / size }))}
        describe={(value) => wordDuration(Math.round(value * size), language)}
      />
      <Inline wrap align="stretch">
        <Stat value={wordDuration(longest, language)} label={t('longest')} />
        <Stat value={wordDuration(median, language)} label={t('median')} />
      </Inline>
      <Text variant="caption">
        {t('withDuration', { count: entries, entries: pattern.entries })}
      </Text>
    </Card>
  );
}

/** The finding in words, and the charts. */
export function Charts(props: Props): ReactElement {
  const { name, caption, pattern, episodes, series, events } = props;
  const { monthly, clustered } = series;
  const t = useText(patternText);
  const symptom = useText(symptomText);
  const { days, daysWithEntries: count, worst, average, commonestPart } = pattern;
  const markers = markersOf(events, useLanguage()).map((marker) =>
    monthly ? { ...marker, day: firstOfMonth(marker.day) } : marker,
  );
  const period = monthly ? 'month.' : '';
  const worstTitle = t(`${period}maxSeverity`);
  const countsTitle = t(`${period}${clustered ? 'episodesPerDay' : 'perDay'}`);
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
            <Stat value={String(episodes.total)} label={t(clustered ? 'episodes' : 'entries')} />
            {commonestPart ? (
              <Stat value={t(commonestPart)} label={t('mostOften')} />
            ) : (
              <Stat value={String(average)} label={t('average')} />
            )}
          </Inline>
        )}
      </Card>
      <Card>
        <Text bold>{worstTitle}</Text>
        <DayChart
          kind="line"
          max={10}
          label={worstTitle}
          monthly={monthly}
          values={series.worst}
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
        <Text bold>{countsTitle}</Text>
        <DayChart
          kind="bar"
          height={110}
          label={countsTitle}
          monthly={monthly}
          values={series.counts}
          describe={(total) => t(clustered ? 'episodeCount' : 'entryCount', { count: total })}
        />
      </Card>
      <Durations {...props} />
    </>
  );
}
