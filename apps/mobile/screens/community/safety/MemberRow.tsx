import type { ReactElement } from 'react';
import type { Action } from '../../../lib/feedback';
import { Button } from '../../common/basics/Button';
import { Row, Rows } from '../../common/basics/Row';

interface Props extends Action {
  name: string;
  caption?: string;
}

/** A blocked or suspended member, with the button that ends it. */
export function MemberRow({ name, caption, ...action }: Props): ReactElement {
  const spokenLabel = `${action.label}: ${name}`;
  const button = <Button small kind="outline" spokenLabel={spokenLabel} {...action} />;
  return (
    <Rows>
      <Row title={name} caption={caption} trailing={button} />
    </Rows>
  );
}
