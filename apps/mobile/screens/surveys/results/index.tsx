import { hasCode } from '@rare/core/contract/errors';
import type { QuestionResult, SurveyResults } from '@rare/core/contract/surveys';
import { labelledCounts, responseRate } from '@rare/core/rules/surveys/survey-report';
import type { ReactElement } from 'react';
import { PDF_BY_PRINT_DIALOG, sharePdf } from '../../../lib/files/share-pdf';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { exportResults, useSurvey, useSurveyResults } from '../../../lib/queries/surveys';
import { findingOf, wordPeople, wordShare } from '../../../lib/surveys/findings';
import { reportPage } from '../../../lib/surveys/report';
import { activitiesText } from '../../../locales/activities';
import { surveyResultsText } from '../../../locales/survey-results';
import { MembersOnly } from '../../associations/MembersOnly';
import { Bar } from '../../associations/parts';
import { Button } from '../../common/basics/Button';
import { Card, Meter, Pill } from '../../common/basics/Card';
import { Column, Inline, Section } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { Screen } from '../../frames/Screen';
import { Trend } from './Trend';

function Counts({ result }: { result: QuestionResult }): ReactElement {
  const language = useLanguage();
  const counts = labelledCounts(result.question, result, language);
  if (result.question.type === 'text') {
    return (
      <Inline wrap>
        {counts.map((word) => (
          <Pill key={word.key} label={dotted(word.label, wordPeople(word, language))} />
        ))}
      </Inline>
    );
  }
  return (
    <>
      {counts.map((count) => (
        <Bar
          key={count.key}
          label={count.label}
          figure={wordShare(count, result)}
          note={wordPeople(count, language)}
          share={count.count / result.answerCount}
        />
      ))}
    </>
  );
}

function QuestionCard({ results, result }: { results: SurveyResults; result: QuestionResult }) {
  const { headline, detail, note } = findingOf(result, results, useLanguage());
  const { question, counts, trend } = result;
  const isFigure = question.type !== 'text';
  return (
    <Card>
      <Column gap="none">
        <Text bold role="heading" aria-level={3}>
          {`${results.questions.indexOf(result) + 1}. ${question.title}`}
        </Text>
        <Text variant="caption">{note}</Text>
      </Column>
      {headline && (
        <Column gap="none">
          <Text variant={isFigure ? 'figure' : 'body'} tone="accent" bold={isFigure}>
            {headline}
          </Text>
          {detail && <Text>{detail}</Text>}
        </Column>
      )}
      {counts.length > 0 && <Counts result={result} />}
      {trend.length > 0 && <Trend result={result} />}
    </Card>
  );
}

function Turnout({ results }: { results: SurveyResults }): ReactElement {
  const t = useText(surveyResultsText);
  const labels = useText(activitiesText);
  const formats = useFormats();
  const { title, round, closed, responseCount, memberCount } = results;
  const counted = t(closed ? 'responses' : 'atLeast', { figure: formats.number(responseCount) });
  const percent = responseRate(results);
  const members = formats.number(memberCount ?? 0);
  const rate = percent !== null && t(closed ? 'rate' : 'rateSoFar', { percent, members });
  return (
    <Card kind="hero">
      <Column gap="none">
        <Text bold>{title}</Text>
        <Text variant="caption">
          {dotted(
            labels('round', { count: round }),
            formats.span(results.opensAt, results.closesAt),
            t(closed ? 'final' : 'provisional'),
          )}
        </Text>
      </Column>
      <Text variant="title" aria-level={2}>
        {responseCount > 0 ? counted : t('fewerThanFive')}
      </Text>
      {rate && (
        <Column gap="xs">
          <Meter share={(percent ?? 0) / 100} label={rate} />
          <Text>{rate}</Text>
        </Column>
      )}
    </Card>
  );
}

export default function ResultsScreen({ surveyId }: { surveyId: string }): ReactElement {
  const t = useText(surveyResultsText);
  const language = useLanguage();
  const survey = useSurvey(surveyId).data;
  const query = useSurveyResults(surveyId);
  if (survey && hasCode(query.error, 'join_required')) {
    return <MembersOnly title={t('results')} associationId={survey.association.id} />;
  }
  const exports = (results: SurveyResults): ReactElement => (
    <Inline wrap>
      <Button
        grow
        label={t(PDF_BY_PRINT_DIALOG ? 'printReport' : 'shareReport')}
        onPress={() => sharePdf('survey-report', reportPage(results, language))}
      />
      <Button grow kind="outline" label={t('exportCsv')} onPress={() => exportResults(surveyId)} />
    </Inline>
  );
  return (
    <LoadedScreen title={t('results')} query={query}>
      {(results) => (
        <Screen title={t('results')} footer={survey?.managing && exports(results)}>
          <Turnout results={results} />
          {results.questions.map((result) => (
            <QuestionCard key={result.question.id} {...{ results, result }} />
          ))}
          <Section title={t('protection')}>
            <Text variant="caption">{t(results.closed ? 'closedRule' : 'openRule')}</Text>
            <Text variant="caption">{t('rangeRule')}</Text>
          </Section>
        </Screen>
      )}
    </LoadedScreen>
  );
}
