import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

export type Load<Props> = () => Promise<{ default: ComponentType<Props> }>;

const loaded = new WeakMap<object, unknown>();

/** A `load` for a component that is in the first download, and so is shown with no wait. */
export function alreadyLoaded<Props>(component: ComponentType<Props>): Load<Props> {
  const load: Load<Props> = async () => ({ default: component });
  loaded.set(load, component);
  return load;
}

interface OnDemandProps<Props> {
  load: Load<Props>;
  props: Props;
  /** Shown while the code is on its way. */
  children?: ReactNode;
}

/**
 * A component whose code loads when it is first shown. A failed download goes to the nearest
 * `Boundary`, and is tried again on the next mount. `React.lazy` would remember the failure, and
 * Suspense holds content back for 300 ms after a fallback even when the code is at hand.
 */
export function OnDemand<Props extends object>({
  load,
  props,
  children,
}: OnDemandProps<Props>): ReactNode {
  const Content = loaded.get(load) as ComponentType<Props> | undefined;
  const [outcome, setOutcome] = useState<{ error?: unknown }>({});
  useEffect(() => {
    if (Content) return undefined;
    let wanted = true;
    load().then(
      (module) => {
        loaded.set(load, module.default);
        setOutcome({});
      },
      (error: unknown) => wanted && setOutcome({ error }),
    );
    return () => void (wanted = false);
  }, [load, Content]);
  if ('error' in outcome) throw outcome.error;
  return Content ? <Content {...props} /> : children;
}
