import { hasCode } from '@rare/core/contract/errors';
import { answers, type Question } from '@rare/core/contract/survey-questions';
import type { Survey } from '@rare/core/contract/surveys';
import { answersToSend, checkAnswers } from '@rare/core/rules/surveys/survey-answers';
import { useMemo, type ReactElement } from 'react';
import * as z from 'zod';
import { useForm } from '../../../lib/forms/use-form';
import { dotted } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { submitAnswers, useSurvey } from '../../../lib/queries/surveys';
import { activitiesText } from '../../../locales/activities';
import { surveyCodes } from '../../../locales/codes/surveys';
import { joiningText } from '../../../locales/joining';
import { surveysText } from '../../../locales/surveys';
import { replace } from '../../../navigation/go';
import { Refused } from '../../associations/gates';
import { savedAndGoBack } from '../../frames/endings';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { useJoining } from '../../associations/joining';
import { Card } from '../../common/basics/Card';
import { Text } from '../../common/basics/Text';
import { Toggle } from '../../common/forms/Toggle';
import { FieldError } from '../../common/forms/Field';
import { DraftNotice, Submit } from '../../common/forms/Submit';
import { Screen } from '../../frames/Screen';
import { Empty } from '../../common/loading/states';
import { Questionnaire, type Progress } from '../Questionnaire';
import { TermsList } from '../TermsList';

/** `agreedTo` holds the terms' version, so that a change in them unticks the box. */
const START: Progress & { agreedTo: string } = { answers: {}, step: 0, agreedTo: '' };

/** The server's own check of a response, as a form's schema. */
function responseTo(questions: Question[], termsVersion: string) {
  const agreedTo = z.literal(termsVersion, 'agree_to_terms');
  return z.object({ answers, agreedTo }).check(({ value, issues }) => {
    const { fields = {} } = checkAnswers(questions, value.answers);
    for (const [path, message] of Object.entries(fields)) {
      issues.push({ code: 'custom', message, path: path.split('.'), input: value });
    }
  });
}

function Answering({ survey }: { survey: Survey }): ReactElement {
  const { id, round, questions, questionsVersion, termsVersion, association } = survey;
  const t = useText(surveysText);
  const labels = useText(activitiesText);
  const title = dotted(survey.title, round > 1 && labels('round', { count: round }));
  const form = useForm({
    schema: useMemo(() => responseTo(questions, termsVersion), [questions, termsVersion]),
    initialValues: START,
    toInput: (values) => ({ ...values, answers: answersToSend(questions, values.answers) }),
    draft: `survey-answers:${id}`,
    async onSubmit(input) {
      try {
        await submitAnswers(id, { ...input, questionsVersion });
        savedAndGoBack(t('thanks'));
      } catch (error) {
        // The survey has been fetched again and says so, and the draft is of no more use.
        if (!hasCode(error, 'already_answered')) throw error;
      }
    },
  });
  const errorOf = (question: Question): string | undefined =>
    form.errorAt(`answers.${question.id}`);
  return (
    <Questionnaire
      {...{ title, questions, errorOf }}
      progress={form.values}
      onProgress={form.set}
      terms={
        <Card>
          <Text bold>{t('recipients')}</Text>
          <TermsList {...survey} associationName={association.name} />
          <Text variant="caption">{t('termsNote')}</Text>
          <Toggle
            kind="checkbox"
            label={t('agree')}
            value={form.values.agreedTo === termsVersion}
            onChange={(agrees) => form.set({ agreedTo: agrees ? termsVersion : '' })}
            error={form.errorAt('agreedTo')}
          />
        </Card>
      }
      finish={
        <>
          {!questions.some(errorOf) && <FieldError error={form.errorAt('answers')} />}
          <Submit form={form} submitLabel={t('submit')} />
        </>
      }
    >
      {!form.dirty && <DraftNotice form={form} />}
    </Questionnaire>
  );
}

export default function AnswerScreen({ surveyId }: { surveyId: string }): ReactElement {
  const t = useText(surveysText);
  const codes = useText(surveyCodes);
  const joining = useText(joiningText);
  const { asMember, sheet } = useJoining();

  const content = (survey: Survey): ReactElement => {
    const { title, status, answered, association } = survey;
    if (answered) {
      const action = { label: t('myAnswers'), onPress: () => replace('MyAnswers', { surveyId }) };
      return (
        <Screen title={title}>
          <Empty icon="circle-check" title={codes('error.already_answered')} action={action} />
        </Screen>
      );
    }
    if (status !== 'open') {
      const reason = codes(status === 'closed' ? 'error.survey_closed' : 'error.survey_not_open');
      return <Refused title={title} reason={reason} />;
    }
    if (association.myRole) return <Answering survey={survey} />;
    const action = { label: joining('join'), onPress: () => asMember(association) };
    return (
      <Screen title={title}>
        <Empty icon="people-group" title={joining('membersOnly')} action={action} />
        {sheet}
      </Screen>
    );
  };
  return (
    <LoadedScreen title={t('survey')} query={useSurvey(surveyId)}>
      {content}
    </LoadedScreen>
  );
}
