import { dayIndexAt, layOutDayChart } from '@rare/core/rules/symptoms/day-chart';
import type { DayChartInput, DayMarker, DayValue } from '@rare/core/rules/symptoms/day-chart';
import { useState, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useTheme } from '../../../lib/theme/theme';
import { chartText } from '../../../locales/charts';
import { Column } from '../basics/layout';
import { Text } from '../basics/Text';
import { ChartFrame, WIDTH_BEFORE_LAYOUT } from './ChartFrame';

export interface LabelledMarker extends DayMarker {
  /** Said when its day is tapped. */
  label: string;
}

interface Props extends Pick<DayChartInput, 'kind' | 'values' | 'max'> {
  /** What the values are, for screen readers. Offer a `DayTable` of them too. */
  label: string;
  markers?: LabelledMarker[];
  height?: number;
  /** Each value is a month's, under its first day. */
  monthly?: boolean;
  /** Words a tapped day's value, such as "Severity 7". */
  describe?(value: number): string;
}

/** A line or bars over consecutive days. A tap says that day's value under the chart. */
export function DayChart(props: Props): ReactElement {
  const { label, values, markers = [], monthly, height = 150, describe = String } = props;
  const t = useText(chartText);
  const formats = useFormats();
  const { colors } = useTheme();
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const [tappedDay, setTappedDay] = useState<string>();
  const shape = layOutDayChart({ ...props, width, height });
  const { plot, step } = shape;
  const tappedIndex = values.findIndex(({ day }) => day === tappedDay);
  const tapped = values[tappedIndex];
  const wordDate = monthly ? formats.month : formats.date;
  const [from = '', to = from] = [values[0], values.at(-1)].map((end) => end && wordDate(end.day));

  const wordDay = ({ day, value }: DayValue): string =>
    dotted(
      wordDate(day),
      value === null ? t('nothing') : describe(value),
      ...markers.filter((marker) => marker.day === day).map((marker) => marker.label),
    );

  return (
    <Column gap="xs">
      <ChartFrame
        {...{ shape, width, height }}
        label={t('span', { label, from, to })}
        wordTick={monthly ? formats.shortMonth : formats.monthDay}
        onWidth={setWidth}
        onTap={(x) => setTappedDay(values[dayIndexAt(shape, x)]?.day)}
      >
        {tapped && (
          <Rect
            x={plot.left + tappedIndex * step}
            y={plot.top}
            width={step}
            height={plot.height}
            fill={colors.accent}
            fillOpacity={0.2}
          />
        )}
        <Path d={shape.grid} stroke={colors.hairline} />
        <Path d={shape.markerLines} stroke={colors.warning} strokeDasharray="3 3" />
        <Path d={shape.markerHeads} fill={colors.warning} />
        <Path
          d={shape.line}
          fill="none"
          stroke={colors.accent}
          strokeWidth={step < 6 ? 1.25 : 2}
          strokeLinejoin="round"
        />
        <Path d={shape.marks} fill={colors.accent} />
      </ChartFrame>
      {tapped && (
        <Text variant="caption" bold tone="text" aria-live="polite">
          {wordDay(tapped)}
        </Text>
      )}
    </Column>
  );
}
