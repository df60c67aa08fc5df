import { layOutValueChart, nearestTo } from '@rare/core/rules/measurements/chart';
import type { Reading, ValueChartInput } from '@rare/core/rules/measurements/chart';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { wordChartKey, wordValue } from '../../../lib/i18n/measurements';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { FONT } from '../../../lib/theme/fonts';
import { useTheme } from '../../../lib/theme/theme';
import { TYPE } from '../../../lib/theme/tokens';
import { chartText } from '../../../locales/charts';
import { measurementText } from '../../../locales/measurements';
import { Text } from '../../common/basics/Text';

interface Props {
  label: string;
  unit: string | null;
  input: Omit<ValueChartInput, 'width' | 'height'>;
}

const HEIGHT = 200;
const WIDTH_BEFORE_LAYOUT = 240;

/** One series over time. A tap says the nearest value under the chart. */
export function ValueChart({ label, unit, input }: Props): ReactElement {
  const t = useText(measurementText);
  const charts = useText(chartText);
  const language = useLanguage();
  const { fullDate, time } = useFormats();
  const { colors } = useTheme();
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const [chosen, setChosen] = useState<Reading>();
  const shape = useMemo(
    () => layOutValueChart({ ...input, width, height: HEIGHT }),
    [input, width],
  );
  if (!shape) return <Text variant="caption">{t('nothingToChart')}</Text>;
  const tapped = chosen && shape.placed.find(({ reading }) => reading === chosen);
  const key = wordChartKey(shape, input.range, language);
  const { from, to } = input.days;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={charts('span', { label, from: fullDate(from), to: fullDate(to) })}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          setChosen(nearestTo(shape, nativeEvent.locationX).reading)
        }
      >
        <View aria-hidden style={{ position: 'absolute', pointerEvents: 'none' }}>
          <Svg width={width} height={HEIGHT}>
            <Path d={shape.band} fill={colors.accent} fillOpacity={0.12} />
            <Path d={shape.grid} stroke={colors.hairline} />
            {tapped && (
              <Path
                d={`M${tapped.x} ${shape.plot.top}v${shape.plot.height}`}
                stroke={colors.accent}
                strokeOpacity={0.25}
                strokeWidth={8}
              />
            )}
            <Path d={shape.markerLines} stroke={colors.warning} strokeDasharray="3 3" />
            <Path d={shape.markerHeads} fill={colors.warning} />
            <G stroke={colors.accent} strokeWidth={1.75} strokeLinejoin="round">
              <Path d={shape.line} fill="none" />
              <Path d={shape.bounds} fill={colors.card} />
            </G>
            <Path d={shape.marks} fill={colors.accent} />
            <G
              fill={colors.soft}
              fontSize={TYPE.small.fontSize}
              fontFamily={FONT.regular.fontFamily}
            >
              {shape.valueTicks.map(({ value, x, y }) => (
                <SvgText key={y} x={x} y={y} textAnchor="end">
                  {value}
                </SvgText>
              ))}
              {shape.dayTicks.map(({ day, x, y, anchor }) => (
                <SvgText key={anchor} x={x} y={y} textAnchor={anchor}>
                  {fullDate(day)}
                </SvgText>
              ))}
            </G>
          </Svg>
        </View>
      </View>
      {tapped && (
        <Text variant="caption" bold tone="text" aria-live="polite">
          {dotted(fullDate(chosen.at), time(chosen.at), wordValue({ value: chosen.value, unit }))}
        </Text>
      )}
      {key !== '' && <Text variant="caption">{key}</Text>}
    </>
  );
}
