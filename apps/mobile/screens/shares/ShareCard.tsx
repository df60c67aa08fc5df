import type { ShareView, Snapshot } from '@rare/core/contract/shares';
import { takenShare } from '@rare/core/rules/medications/adherence';
import type { DayValue } from '@rare/core/rules/symptoms/day-chart';
import { daysBetween } from '@rare/core/rules/local-time';
import { totalOf } from '@rare/core/rules/records/share-snapshot';
import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { shareText } from '../../locales/shares';
import { Card, Pill } from '../common/basics/Card';
import { DayChart } from '../common/charts/DayChart';
import { DayTable, type DayColumn } from '../common/charts/DayTable';
import { Chips } from '../common/forms/Chips';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';

/** In dark mode a bare tile would vanish into the page. */
const OUTLINED = { borderWidth: 1 };

type Series = DayColumn & { kind: 'line' | 'bar'; max?: number };

function valuesOf<Day extends { date: string }>(
  days: string[],
  figures: Day[],
  read: (figure?: Day) => number | null,
): DayValue[] {
  const byDay = new Map(figures.map((figure) => [figure.date, figure]));
  return days.map((day) => ({ day, value: read(byDay.get(day)) }));
}

function useSeries(days: string[], { symptoms, adherence }: Snapshot, chosen: number): Series[] {
  const t = useText(shareText);
  const series: Series[] = [];
  const logged = symptoms?.[chosen]?.days;
  if (logged) {
    const worst = valuesOf(days, logged, (day) => day?.maxSeverity ?? null);
    const counts = valuesOf(days, logged, (day) => day?.count ?? 0);
    series.push({ kind: 'line', label: t('severity'), values: worst, max: 10 });
    series.push({ kind: 'bar', label: t('entries'), values: counts });
  }
  if (adherence?.length) {
    const values = valuesOf(days, adherence, (day) => {
      const share = day ? takenShare(day) : null;
      return share === null ? null : Math.round(share * 100);
    });
    const describe = (percent: number): string => `${percent}%`;
    series.push({ kind: 'bar', label: t('dosesTaken'), values, max: 100, describe });
  }
  return series;
}

interface Props {
  share: Pick<ShareView, 'fromDate' | 'toDate' | 'snapshot'>;
  /** For a list: one small chart, and nothing to tap. */
  compact?: boolean;
}

function Figures({ share, compact, snapshot }: Props & { snapshot: Snapshot }): ReactElement {
  const t = useText(shareText);
  const formats = useFormats();
  const [chosenName, choose] = useState('');
  const { symptoms = [], adherence = [] } = snapshot;
  const chosen = Math.max(
    0,
    symptoms.findIndex(({ name }) => name === chosenName),
  );
  const days = daysBetween(share.fromDate, share.toDate);
  const series = useSeries(days, snapshot, chosen);
  const symptom = symptoms[chosen];
  const doses = totalOf(adherence);
  const count = days.length;

  return (
    <Card kind="tile" style={OUTLINED}>
      <Inline spread wrap>
        <Text variant="caption" bold tone="accent">
          {t('heading', { count })}
        </Text>
        {adherence.length > 0 && (
          <Text variant="caption" bold>
            {t('adherenceOf', { percent: formats.percent(takenShare(doses)) })}
          </Text>
        )}
      </Inline>
      {!compact && symptoms.length > 1 && (
        <Chips
          hideLabel
          label={t('symptom')}
          options={symptoms.map(({ name }) => ({ value: name, label: name }))}
          value={symptom?.name ?? ''}
          onChange={choose}
        />
      )}
      {symptom && (
        <Text bold={!compact} variant={compact ? 'caption' : 'body'}>
          {t('finding', { name: symptom.name, days: symptom.days.length, count })}
        </Text>
      )}
      {series.slice(0, compact ? 1 : undefined).map((chart) => (
        <Column key={chart.label} gap="xs" style={compact && { pointerEvents: 'none' }}>
          <Text variant={compact ? 'small' : 'caption'}>{chart.label}</Text>
          <DayChart {...chart} height={compact ? 92 : 120} />
        </Column>
      ))}
      {!compact && (
        <>
          {adherence.length > 0 && <Text variant="caption">{t('doseTotals', doses)}</Text>}
          <Text variant="caption">
            {dotted(formats.span(share.fromDate, share.toDate), t('readOnly'))}
          </Text>
          <DayTable label={t('healthShare')} columns={series} />
        </>
      )}
    </Card>
  );
}

/** A health share as other members see it. The preview is this same card. */
export function ShareCard(props: Props): ReactElement {
  const t = useText(shareText);
  const { snapshot } = props.share;
  if (snapshot) return <Figures {...props} snapshot={snapshot} />;
  return (
    <Card kind="tile" style={OUTLINED}>
      <Pill bare icon="eye-slash" tone="soft" label={t('withdrawn')} />
    </Card>
  );
}
