import type { Terms } from '@rare/core/contract/surveys';
import type { ReactElement } from 'react';
import { Fact } from '../common/basics/Fact';

/** Each receiver of a survey's results, with its reason. The association comes first. */
export function TermsList({
  associationName,
  purpose,
  recipients,
}: Terms & { associationName: string }): ReactElement {
  return (
    <>
      {[{ name: associationName, purpose }, ...recipients].map((recipient, at) => (
        <Fact key={at} label={recipient.name}>
          {recipient.purpose}
        </Fact>
      ))}
    </>
  );
}
