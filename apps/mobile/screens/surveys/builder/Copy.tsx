import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useSurvey } from '../../../lib/queries/surveys';
import { surveyBuilderText } from '../../../locales/survey-builder';
import { ManagerGate } from '../../associations/gates';
import { Builder } from './Builder';

/** A new survey that starts from another: as its next round, or as a copy that stands alone. */
export default function CopySurveyScreen(props: { surveyId: string; as?: 'round' }): ReactElement {
  const asRound = props.as === 'round';
  const heading = useText(surveyBuilderText)(asRound ? 'newRound' : 'newSurvey');
  return (
    <ManagerGate title={heading} query={useSurvey(props.surveyId)}>
      {(source) => (
        <Builder {...{ heading, source, asRound }} associationId={source.association.id} />
      )}
    </ManagerGate>
  );
}
