import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useSurvey } from '../../../lib/queries/surveys';
import { surveyBuilderText } from '../../../locales/survey-builder';
import { ManagerGate } from '../../associations/gates';
import { Builder } from './Builder';

export default function EditSurveyScreen({ surveyId }: { surveyId: string }): ReactElement {
  const heading = useText(surveyBuilderText)('editSurvey');
  return (
    <ManagerGate title={heading} query={useSurvey(surveyId)}>
      {(survey) => (
        <Builder heading={heading} associationId={survey.association.id} existing={survey} />
      )}
    </ManagerGate>
  );
}
