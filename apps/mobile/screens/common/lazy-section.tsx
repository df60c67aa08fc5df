import { lazy, Suspense, useState, type ComponentType, type ReactElement } from 'react';
import { Boundary } from './Boundary';

/** A part whose code loads on demand, and which can fail and be retried without the rest. */
export function lazySection(load: () => Promise<ComponentType>): ComponentType {
  const create = (): ComponentType => lazy(async () => ({ default: await load() }));
  let Content = create();

  return function LazySection(): ReactElement {
    const [, setAttempt] = useState(0);
    const loadAgain = (): void => {
      Content = create();
      setAttempt((attempt) => attempt + 1);
    };
    return (
      <Boundary onRetry={loadAgain}>
        <Suspense>
          <Content />
        </Suspense>
      </Boundary>
    );
  };
}
