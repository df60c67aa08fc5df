import type { ReactElement } from 'react';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useMyResponse } from '../../../lib/queries/surveys';
import { surveysText } from '../../../locales/surveys';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { Text } from '../../common/basics/Text';
import { AnswerList } from '../AnswerList';

export default function MyAnswersScreen({ surveyId }: { surveyId: string }): ReactElement {
  const t = useText(surveysText);
  const formats = useFormats();
  return (
    <Screen title={t('myAnswers')}>
      <Loaded query={useMyResponse(surveyId)}>
        {({ title, submittedAt, questions, answers }) => (
          <>
            <Text variant="section">{title}</Text>
            <Text variant="caption">{t('sentOn', { date: formats.date(submittedAt) })}</Text>
            <AnswerList questions={questions} answers={answers} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
