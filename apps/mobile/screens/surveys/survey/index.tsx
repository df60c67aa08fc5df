import type { Survey } from '@rare/core/contract/surveys';
import type { ReactElement } from 'react';
import { shareLink } from '../../../lib/files/share-link';
import { dotted } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useSurvey } from '../../../lib/queries/surveys';
import { activitiesText } from '../../../locales/activities';
import { commonText } from '../../../locales/common';
import { surveysText } from '../../../locales/surveys';
import { go } from '../../../navigation/go';
import { useJoining } from '../../associations/joining';
import { SurveyMarks } from '../../associations/marks';
import { HostLink } from '../../associations/parts';
import { useZonedTime } from '../../associations/zoned-time';
import { Banner } from '../../common/basics/Banner';
import { Button, IconButton } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Fact } from '../../common/basics/Fact';
import { LinkedText } from '../../common/basics/LinkedText';
import { Inline } from '../../common/basics/layout';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { Text } from '../../common/basics/Text';
import { askAndTake, Managing } from './Managing';

function Summary({ survey }: { survey: Survey }): ReactElement {
  const t = useText(surveysText);
  const labels = useText(activitiesText);
  const zoned = useZonedTime();
  const { status, round, questionCount } = survey;
  return (
    <Card kind="hero">
      <Inline wrap>
        <SurveyMarks survey={survey} />
      </Inline>
      <Text variant="title" aria-level={2}>
        {survey.title}
      </Text>
      <Text variant="caption">
        {dotted(
          round > 1 && labels('round', { count: round }),
          labels('questions', { count: questionCount }),
        )}
      </Text>
      <LinkedText>{survey.purpose}</LinkedText>
      <Card kind="tile">
        {(status === 'draft' || status === 'scheduled') && (
          <Fact label={t('opens')}>{zoned.full(survey.opensAt)}</Fact>
        )}
        <Fact label={t('closes')}>{zoned.full(survey.closesAt)}</Fact>
      </Card>
    </Card>
  );
}

export default function SurveyScreen({ surveyId }: { surveyId: string }): ReactElement {
  const t = useText(surveysText);
  const common = useText(commonText);
  const query = useSurvey(surveyId);
  const { asMember, sheet } = useJoining();

  const actionsOf = (survey: Survey) => {
    const { association, status, answered, resultsPublished, managing } = survey;
    const open = (screen: 'AnswerSurvey' | 'SurveyResults') => () =>
      asMember(association, () => go(screen, { surveyId }));
    const myAnswers = (): void => go('MyAnswers', { surveyId });
    const seesResults = managing ? status === 'open' || status === 'closed' : resultsPublished;
    const answering = status === 'open' && !answered;
    if (status !== 'draft' && !answering && !seesResults && !answered) return null;
    return (
      <Inline wrap>
        {status === 'draft' && (
          <Button grow label={t('publish')} onPress={() => askAndTake(survey, 'publish')} />
        )}
        {answering && (
          <Button
            grow
            kind={managing ? 'outline' : 'primary'}
            label={t('answer')}
            onPress={open('AnswerSurvey')}
          />
        )}
        {answered && <Button grow kind="outline" label={t('myAnswers')} onPress={myAnswers} />}
        {seesResults && <Button grow label={t('results')} onPress={open('SurveyResults')} />}
      </Inline>
    );
  };
  const share = (): Promise<void> => shareLink(`/surveys/${surveyId}`);

  return (
    <Screen
      title={t('survey')}
      actions={
        query.data?.status !== 'draft' && (
          <IconButton icon="share-nodes" label={common('share')} onPress={share} />
        )
      }
      footer={query.data && actionsOf(query.data)}
    >
      <Loaded query={query}>
        {(survey) => (
          <>
            {survey.status === 'draft' && <Banner message={t('draftHint')} />}
            <Summary survey={survey} />
            <Managing survey={survey} />
            <Card>
              <Text bold>{t('whoSees')}</Text>
              <Text>{t('whoSeesBody')}</Text>
              {survey.recipients.length > 0 && <Text bold>{t('alsoReceived')}</Text>}
              {survey.recipients.map(({ name, purpose }, at) => (
                <Fact key={at} label={name}>
                  {purpose}
                </Fact>
              ))}
              <Text variant="caption">{t('whoSeesAfter')}</Text>
            </Card>
            <HostLink host={survey.association} />
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}
