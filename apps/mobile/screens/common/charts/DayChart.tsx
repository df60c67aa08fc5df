import { dayIndexAt, layOutDayChart } from '@rare/core/rules/symptoms/day-chart';
import type { DayChartInput, DayMarker, DayValue } from '@rare/core/rules/symptoms/day-chart';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { FONT } from '../../../lib/theme/fonts';
import { useTheme } from '../../../lib/theme/theme';
import { TYPE } from '../../../lib/theme/tokens';
import { chartText } from '../../../locales/charts';
import { Column } from '../basics/layout';
import { Text } from '../basics/Text';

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

const WIDTH_BEFORE_LAYOUT = 240;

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
      <View
        accessible
        role="img"
        aria-label={t('span', { label, from, to })}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          setTappedDay(values[dayIndexAt(shape, nativeEvent.locationX)]?.day)
        }
      >
        <View aria-hidden style={{ position: 'absolute', pointerEvents: 'none' }}>
          <Svg width={width} height={height}>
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
            <G
              fill={colors.soft}
              fontSize={TYPE.small.fontSize}
              fontFamily={FONT.regular.fontFamily}
            >
              {shape.valueTicks.map(({ value, x, y }) => (
                <SvgText key={value} x={x} y={y} textAnchor="end">
                  {value}
                </SvgText>
              ))}
              {shape.dayTicks.map(({ day, x, y, anchor }) => (
                <SvgText key={day} x={x} y={y} textAnchor={anchor}>
                  {monthly ? formats.shortMonth(day) : formats.monthDay(day)}
                </SvgText>
              ))}
            </G>
          </Svg>
        </View>
      </View>
      {tapped && (
        <Text variant="caption" bold tone="text" aria-live="polite">
          {wordDay(tapped)}
        </Text>
      )}
    </Column>
  );
}
