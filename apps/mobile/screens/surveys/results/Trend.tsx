import { SCALE_POINTS } from '@rare/core/contract/survey-questions';
import type { QuestionResult } from '@rare/core/contract/surveys';
import { useState, type ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { activitiesText } from '../../../locales/activities';
import { surveyResultsText } from '../../../locales/survey-results';
import { Bar } from '../../associations/parts';
import { Card } from '../../common/basics/Card';
import { Inline } from '../../common/basics/layout';
import { Select } from '../../common/forms/Select';
import { Text } from '../../common/basics/Text';
import { averageOf, countOf } from './figures';

/** A scale's average, or one option's share, in each closed round. */
export function Trend({ result: { question, trend } }: { result: QuestionResult }): ReactElement {
  const t = useText(surveyResultsText);
  const labels = useText(activitiesText);
  const formats = useFormats();
  const options = question.options.map(({ id, label }) => ({ value: id, label }));
  const [option, setOption] = useState(options[0]?.value ?? '');
  const scale = question.type === 'scale';
  return (
    <Card kind="tile">
      <Inline spread wrap>
        <Text bold>{t(scale ? 'trendAverage' : 'trend')}</Text>
        {!scale && (
          <Select label={t('trendOf')} options={options} value={option} onChange={setOption} />
        )}
      </Inline>
      {trend.map((round) => {
        const share = scale
          ? averageOf(round) / SCALE_POINTS.length
          : countOf(round, option) / round.answerCount;
        const label = labels('round', { count: round.round });
        const note = dotted(
          formats.date(round.closesAt),
          t('answers', { figure: formats.number(round.answerCount) }),
        );
        const figure = scale ? averageOf(round).toFixed(1) : formats.percent(share);
        return <Bar key={round.round} {...{ label, note, figure, share }} />;
      })}
    </Card>
  );
}
