import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { surveyBuilderText } from '../../../locales/survey-builder';
import { NewThingGate } from '../../associations/gates';
import { Builder } from './Builder';

export default function NewSurveyScreen({
  associationId,
}: {
  associationId: string;
}): ReactElement {
  const heading = useText(surveyBuilderText)('newSurvey');
  return (
    <NewThingGate title={heading} associationId={associationId}>
      <Builder heading={heading} associationId={associationId} />
    </NewThingGate>
  );
}
