import type { ReactElement } from 'react';
import { setActivePerson, useActivePersonId } from '../../../lib/records/people';
import { PersonChips } from './PersonChips';

/** Says and switches whose records a screen shows. */
export function ActivePerson(): ReactElement {
  return <PersonChips hideLabel value={useActivePersonId()} onChange={setActivePerson} />;
}
