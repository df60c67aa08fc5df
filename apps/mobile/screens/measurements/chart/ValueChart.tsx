import { layOutValueChart, nearestTo } from '@rare/core/rules/measurements/chart';
import type { Reading, ValueChartInput } from '@rare/core/rules/measurements/chart';
import { useMemo, useState, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { wordChartKey, wordValue } from '../../../lib/i18n/measurements';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { useTheme } from '../../../lib/theme/theme';
import { chartText } from '../../../locales/charts';
import { measurementText } from '../../../locales/measurements';
import { Text } from '../../common/basics/Text';
import { ChartFrame, WIDTH_BEFORE_LAYOUT } from '../../common/charts/ChartFrame';

interface Props {
  label: string;
  unit: string | null;
  input: Omit<ValueChartInput, 'width' | 'height'>;
}

const HEIGHT = 200;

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
      <ChartFrame
        {...{ shape, width }}
        height={HEIGHT}
        label={charts('span', { label, from: fullDate(from), to: fullDate(to) })}
        wordTick={fullDate}
        onWidth={setWidth}
        onTap={(x) => setChosen(nearestTo(shape, x).reading)}
      >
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
      </ChartFrame>
      {tapped && (
        <Text variant="caption" bold tone="text" aria-live="polite">
          {dotted(fullDate(chosen.at), time(chosen.at), wordValue({ value: chosen.value, unit }))}
        </Text>
      )}
      {key !== '' && <Text variant="caption">{key}</Text>}
    </>
  );
}
