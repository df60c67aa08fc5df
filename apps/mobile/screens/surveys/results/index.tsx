import { choicesOf } from '@rare/core/contract/survey-questions';
import type { QuestionResult, SurveyResults } from '@rare/core/contract/surveys';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { exportResults, useSurvey, useSurveyResults } from '../../../lib/queries/surveys';
import { surveyResultsText } from '../../../locales/survey-results';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { Bar } from '../../associations/parts';
import { Button } from '../../common/basics/Button';
import { Card, Pill } from '../../common/basics/Card';
import { Column, Inline } from '../../common/basics/layout';
import { Screen } from '../../frames/Screen';
import { Text } from '../../common/basics/Text';
import { averageOf, countOf } from './figures';
import { Trend } from './Trend';

function Counts({ result }: { result: QuestionResult }): ReactElement {
  const t = useText(surveyResultsText);
  const formats = useFormats();
  if (result.question.type === 'text') {
    return (
      <>
        <Text variant="caption">{t(result.counts.length > 0 ? 'words' : 'noWords')}</Text>
        <Inline wrap>
          {result.counts.map(({ key, count }) => (
            <Pill key={key} label={dotted(key, formats.number(count))} />
          ))}
        </Inline>
      </>
    );
  }
  return (
    <>
      {choicesOf(result.question).map(({ id, label }) => {
        const count = countOf(result, id);
        const share = count / result.answerCount;
        const figure = dotted(formats.number(count), formats.percent(share));
        return <Bar key={id} {...{ label, figure, share }} />;
      })}
    </>
  );
}

function QuestionCard({ result, closed }: { result: QuestionResult; closed: boolean }) {
  const t = useText(surveyResultsText);
  const formats = useFormats();
  const { question, answerCount, trend } = result;
  const caption = dotted(
    t('answers', { figure: formats.number(answerCount) }),
    question.type === 'scale' && t('average', { figure: averageOf(result).toFixed(1) }),
    question.type === 'multiple' && t('several'),
    question.showIf && t('followUp'),
  );
  return (
    <Card>
      <Column gap="none">
        <Text bold role="heading" aria-level={3}>
          {question.title}
        </Text>
        <Text variant="caption">{answerCount > 0 ? caption : t(closed ? 'tooFew' : 'notYet')}</Text>
      </Column>
      {answerCount > 0 && <Counts result={result} />}
      {trend.length > 0 && <Trend result={result} />}
    </Card>
  );
}

function Headline({ results: { title, closed, responseCount } }: { results: SurveyResults }) {
  const t = useText(surveyResultsText);
  const formats = useFormats();
  const counted = t(closed ? 'responses' : 'atLeast', { figure: formats.number(responseCount) });
  return (
    <Card kind="hero">
      <Column gap="xs">
        <Text bold>{title}</Text>
        <Text variant="section">{responseCount > 0 ? counted : t('fewerThanFive')}</Text>
      </Column>
      <Text variant="caption">{t(closed ? 'closedRule' : 'openRule')}</Text>
    </Card>
  );
}

export default function ResultsScreen({ surveyId }: { surveyId: string }): ReactElement {
  const t = useText(surveyResultsText);
  const manager = Boolean(useSurvey(surveyId).data?.managing);
  return (
    <LoadedScreen title={t('results')} query={useSurveyResults(surveyId)}>
      {(results) => (
        <Screen wide={manager} title={t('results')}>
          <Headline results={results} />
          {results.questions.map((result) => (
            <QuestionCard key={result.question.id} result={result} closed={results.closed} />
          ))}
          {manager && (
            <Button
              kind="outline"
              icon="file-csv"
              label={t('exportCsv')}
              onPress={() => exportResults(surveyId)}
            />
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
