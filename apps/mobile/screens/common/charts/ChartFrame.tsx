import type { DayChartShape } from '@rare/core/rules/symptoms/day-chart';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Text as SvgText } from 'react-native-svg';
import { FONT } from '../../../lib/theme/fonts';
import { useTheme } from '../../../lib/theme/theme';
import { TYPE } from '../../../lib/theme/tokens';

export const WIDTH_BEFORE_LAYOUT = 240;

interface Props {
  label: string;
  shape: Pick<DayChartShape, 'valueTicks' | 'dayTicks'>;
  width: number;
  height: number;
  wordTick(day: string): string;
  onWidth(width: number): void;
  onTap(x: number): void;
  children: ReactNode;
}

/** What every chart has around its drawing: one name for screen readers, taps and axis labels. */
export function ChartFrame(props: Props): ReactElement {
  const { label, shape, width, height, wordTick, onWidth, onTap, children } = props;
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => onWidth(nativeEvent.layout.width || width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => onTap(nativeEvent.locationX)}
    >
      <View aria-hidden style={{ position: 'absolute', pointerEvents: 'none' }}>
        <Svg width={width} height={height}>
          {children}
          <G fill={colors.soft} fontSize={TYPE.small.fontSize} fontFamily={FONT.regular.fontFamily}>
            {shape.valueTicks.map(({ value, x, y }, at) => (
              <SvgText key={at} x={x} y={y} textAnchor="end">
                {value}
              </SvgText>
            ))}
            {shape.dayTicks.map(({ day, x, y, anchor }, at) => (
              <SvgText key={at} x={x} y={y} textAnchor={anchor}>
                {wordTick(day)}
              </SvgText>
            ))}
          </G>
        </Svg>
      </View>
    </View>
  );
}
