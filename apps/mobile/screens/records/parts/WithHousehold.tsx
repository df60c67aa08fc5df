import type { ReactElement } from 'react';
import { useHousehold } from '../../../lib/records/people';
import { LoadedScreen } from '../../frames/LoadedScreen';

/** Holds back a new record's form until it is known whose records this device usually keeps. */
export function WithHousehold(props: { title: string; children: ReactElement }): ReactElement {
  return (
    <LoadedScreen query={useHousehold()} title={props.title}>
      {() => props.children}
    </LoadedScreen>
  );
}
