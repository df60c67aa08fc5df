import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** The browser animates this itself, which keeps Reanimated out of the web build. */
export function Appear(props: ViewProps): ReactElement {
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
    const element = view.current as unknown as HTMLElement;
    element.animate({ opacity: [0, 1], translate: ['0 12px', '0 0'] }, 160);
  }, []);
  return <View ref={view} {...props} />;
}
