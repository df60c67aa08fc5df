import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { programmesText } from '../../../locales/programmes';
import { NewThingGate } from '../../associations/gates';
import { ProgrammeForm } from './ProgrammeForm';

export default function NewProgrammeScreen(props: { associationId: string }): ReactElement {
  return (
    <NewThingGate title={useText(programmesText)('newProgramme')} {...props}>
      <ProgrammeForm associationId={props.associationId} />
    </NewThingGate>
  );
}
