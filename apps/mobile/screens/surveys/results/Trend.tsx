import { hasOptions, type Question } from '@rare/core/contract/survey-questions';
import type { QuestionResult } from '@rare/core/contract/surveys';
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { CHART_HEIGHT, mostChosen, trendChart, trendPoints } from '../../../lib/surveys/findings';
import { trendTitle, type TrendPoint } from '../../../lib/surveys/findings';
import { FONT } from '../../../lib/theme/fonts';
import { useTheme } from '../../../lib/theme/theme';
import { TYPE } from '../../../lib/theme/tokens';
import { activitiesText } from '../../../locales/activities';
import { surveyResultsText } from '../../../locales/survey-results';
import { Card } from '../../common/basics/Card';
import { Icon } from '../../common/basics/Icon';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Select } from '../../common/forms/Select';

/** A line, so that it is not taken for the bars of options. The rows under it give its figures. */
function Line({ question, points }: { question: Question; points: TrendPoint[] }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { line, marks, grid } = trendChart(question, points, width, useLanguage());
  const axis = {
    fill: colors.soft,
    fontSize: TYPE.small.fontSize,
    fontFamily: FONT.regular.fontFamily,
  };
  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {grid.map(({ y, label }) => (
          <Fragment key={y}>
            <Path d={`M0 ${y}H${width}`} stroke={colors.hairline} />
            <SvgText {...axis} y={y - 4}>
              {label}
            </SvgText>
          </Fragment>
        ))}
        <Path d={line} fill="none" stroke={colors.accent} strokeWidth={2} />
        {marks.map(({ round, x, y, range }) => (
          <Fragment key={round}>
            <Path d={range} stroke={colors.accent} strokeWidth={8} strokeOpacity={0.3} />
            <Circle cx={x} cy={y} r={5} fill={colors.accent} />
            <SvgText {...axis} x={x} y={CHART_HEIGHT - 6} textAnchor="middle">
              {round}
            </SvgText>
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

export function Trend({ result }: { result: QuestionResult }): ReactElement {
  const t = useText(surveyResultsText);
  const labels = useText(activitiesText);
  const { question } = result;
  const options = question.options.map(({ id, label }) => ({ value: id, label }));
  const [option, setOption] = useState(mostChosen(result)?.key ?? options[0]?.value ?? '');
  const points = trendPoints(result, option, useLanguage());
  return (
    <Card kind="tile">
      <Inline spread wrap>
        <Inline style={{ flexShrink: 1 }}>
          <Icon name="chart-line" tone="accent" />
          <Text bold>{t(trendTitle(question))}</Text>
        </Inline>
        {hasOptions(question.type) && (
          <Select label={t('trendOf')} options={options} value={option} onChange={setOption} />
        )}
      </Inline>
      <Line question={question} points={points} />
      {points.map(({ round, figure, note, detail }) => (
        <Column key={round} gap="none">
          <Inline spread wrap>
            <Text>{labels('round', { count: round })}</Text>
            <Text bold>{figure}</Text>
          </Inline>
          <Inline spread wrap gap="xs">
            <Text variant="caption">{note}</Text>
            {detail && <Text variant="caption">{detail}</Text>}
          </Inline>
        </Column>
      ))}
    </Card>
  );
}
