import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useMyResponse } from '../../../lib/queries/surveys';
import { activitiesText } from '../../../locales/activities';
import { surveysText } from '../../../locales/surveys';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { Card } from '../../common/basics/Card';
import { Text } from '../../common/basics/Text';
import { AnswerList } from '../AnswerList';
import { TermsList } from '../TermsList';

export default function MyAnswersScreen({ surveyId }: { surveyId: string }): ReactElement {
  const t = useText(surveysText);
  const labels = useText(activitiesText);
  const formats = useFormats();
  return (
    <Screen title={t('myAnswers')}>
      <Loaded query={useMyResponse(surveyId)}>
        {(response) => (
          <>
            <Text variant="section">
              {dotted(
                response.title,
                response.round > 1 && labels('round', { count: response.round }),
              )}
            </Text>
            <Text variant="caption">
              {t('sentOn', { date: formats.date(response.submittedAt) })}
            </Text>
            <AnswerList questions={response.questions} answers={response.answers} />
            {response.agreed && (
              <Card>
                <Text bold>{t('agreedRecipients')}</Text>
                <TermsList {...response} />
              </Card>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
