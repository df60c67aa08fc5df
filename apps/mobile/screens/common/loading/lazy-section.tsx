import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Boundary } from './Boundary';
import { OnDemand, type Load } from './OnDemand';

/**
 * A part whose code loads on demand, and which can fail and be retried without the rest.
 * An `optional` one is simply left out when it fails. `waiting` shows until the code has come.
 */
export function lazySection(
  loadPart: () => Promise<ComponentType>,
  { optional, waiting }: { optional?: boolean; waiting?: ReactNode } = {},
): ComponentType {
  const load: Load<object> = async () => ({ default: await loadPart() });
  return function LazySection(): ReactElement {
    return (
      <Boundary frame={optional ? () => null : undefined}>
        <OnDemand load={load} props={{}}>
          {waiting}
        </OnDemand>
      </Boundary>
    );
  };
}
