import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useProgramme } from '../../../lib/queries/programmes';
import { programmesText } from '../../../locales/programmes';
import { ManagerGate } from '../../associations/gates';
import { ProgrammeForm } from './ProgrammeForm';

export default function EditProgrammeScreen({
  programmeId,
}: {
  programmeId: string;
}): ReactElement {
  return (
    <ManagerGate title={useText(programmesText)('editProgramme')} query={useProgramme(programmeId)}>
      {(programme) => (
        <ProgrammeForm associationId={programme.association.id} programme={programme} />
      )}
    </ManagerGate>
  );
}
